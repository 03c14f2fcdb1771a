import { Directory, File, Paths } from 'expo-file-system';
import { writeTo } from './fileBytes';

/**
 * Files that the map can read. Paths are relative. The library parses a URL for each File, which is
 * slow on Hermes, so ask about whole folders where that will do.
 *
 * @typedef {{bytes: number, savedAtMs: number}} FileFacts
 *
 * @typedef {object} BinaryFilesDriver
 * @property {(path: string) => string} uriOf An address for the map driver.
 * @property {(path: string) => Promise<FileFacts | null>} describe
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} write Whole, or not at all.
 * @property {(folder: string) => Promise<string[]>} list The names in a folder of files.
 * @property {(folder: string) => Promise<string[]>} listFolders The names in a folder of folders.
 * @property {(folder: string) => Promise<number>} sizeOf To these three, a missing folder is empty.
 * @property {(path: string) => Promise<void>} remove Does nothing if there is no such file.
 * @property {(folder: string) => Promise<void>} removeFolder With all that is in it.
 */

async function discard(entry) {
  if (entry.exists) entry.delete();
}

async function askFolder(root, path, question, ifMissing) {
  const folder = new Directory(root, path);
  return folder.exists ? question(folder) : ifMissing;
}

const nameOf = (entry) => entry.name;

/** @type {(root: Directory) => BinaryFilesDriver} */
export const binaryFilesIn = (root) => ({
  uriOf: (path) => Paths.join(root, path),

  async describe(path) {
    const file = new File(root, path);
    return file.exists ? { bytes: file.size, savedAtMs: file.lastModified } : null;
  },

  // The map reads from other threads, so a file gets its name only once it is whole.
  async write(path, bytes) {
    const draft = new File(root, `${path}.part`);
    writeTo(draft, bytes);
    draft.moveSync(new File(root, path), { overwrite: true });
  },

  list: (path) => askFolder(root, path, (folder) => folder.info().files, []),
  listFolders: (path) => askFolder(root, path, (folder) => folder.list().map(nameOf), []),
  sizeOf: (path) => askFolder(root, path, (folder) => folder.size, 0),
  remove: (path) => discard(new File(root, path)),
  removeFolder: (path) => discard(new Directory(root, path)),
});

/** Files that can be fetched or made again, and so stay out of the phone's backups. */
export const cacheFiles = binaryFilesIn(Paths.cache);
