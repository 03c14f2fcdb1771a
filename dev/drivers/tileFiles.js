import { sumBy } from '@tarnway/core/numbers';
import { openDB } from 'idb';

const SCHEME = 'tile-file:';
const FILES = 'files';
const opening = openDB('tarnway-tiles', 1, { upgrade: (db) => db.createObjectStore(FILES) });

const under = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
const read = async (path) => (await opening).get(FILES, path);

/** For the stand-in map, which reads these addresses as a phone's map reads `file://` ones. */
export const isTileFile = (uri) => uri.startsWith(SCHEME);
export const readTileFile = async (uri) => (await read(uri.slice(SCHEME.length)))?.content;

async function list(folder) {
  const paths = await (await opening).getAllKeys(FILES, under(folder));
  return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
}

/** @type {import('../../drivers/binaryFiles').BinaryFilesDriver} */
export const tileFiles = {
  uriOf: (path) => SCHEME + path,

  async describe(path) {
    const file = await read(path);
    return file ? { bytes: file.content.length, savedAtMs: file.savedAtMs } : null;
  },

  async write(path, content) {
    await (await opening).put(FILES, { content, savedAtMs: Date.now() }, path);
  },

  async sizeOf(folder) {
    const files = await (await opening).getAll(FILES, under(folder));
    return sumBy(files, ({ content }) => content.length);
  },

  list,
  listFolders: list,
  remove: async (path) => (await opening).delete(FILES, path),
  removeFolder: async (folder) => (await opening).delete(FILES, under(folder)),
};
