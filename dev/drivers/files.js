import { sumBy } from '@tarnway/core/numbers';
import { openDB } from 'idb';
import { devices } from '../devices';

// A file is the run of chunks that were written to its path, so an append costs the same at any size.
const CHUNKS = 'chunks';
const opening = openDB('tarnway-files', 1, {
  upgrade: (db) => db.createObjectStore(CHUNKS, { keyPath: ['path', 'order'] }),
});

const chunksOf = (path) => IDBKeyRange.bound([path, 0], [path, Infinity]);
const chunksIn = (folder) => IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

async function change(edit) {
  const { store, done } = (await opening).transaction(CHUNKS, 'readwrite');
  await Promise.all([edit(store), done]);
}

async function fill(edit) {
  if (devices.disk.getState().isFull) throw new Error('There is no space left.');
  await change(edit);
}

/** @type {import('../../drivers/files').FilesDriver} */
export const files = {
  async readText(path) {
    const chunks = await (await opening).getAll(CHUNKS, chunksOf(path));
    if (chunks.length === 0) throw new Error(`There is no file ${path}.`);
    return chunks.map((chunk) => chunk.text).join('');
  },

  write: (path, text) =>
    fill((store) =>
      Promise.all([store.delete(chunksOf(path)), store.add({ path, order: 0, text })]),
    ),

  append: (path, text) =>
    fill(async (store) => {
      const last = await store.openKeyCursor(chunksOf(path), 'prev');
      await store.add({ path, order: last ? last.key[1] + 1 : 0, text });
    }),

  async list(folder) {
    const keys = await (await opening).getAllKeys(CHUNKS, chunksIn(folder));
    return [...new Set(keys.map(([path]) => path.slice(folder.length + 1)))];
  },

  async sizeOf(folder) {
    const chunks = await (await opening).getAll(CHUNKS, chunksIn(folder));
    return sumBy(chunks, (chunk) => chunk.text.length);
  },

  removeFolder: (folder) => change((store) => store.delete(chunksIn(folder))),
  remove: (path) => change((store) => store.delete(chunksOf(path))),
};
