import { sumBy } from '@tarnway/core/numbers';
import { openDB } from 'idb';
import { devices } from '../devices';

const BLOBS = 'blobs';
const opening = openDB('tarnway-photos', 1, { upgrade: (db) => db.createObjectStore(BLOBS) });

const read = async (name) => (await opening).get(BLOBS, name);

async function write(name, content) {
  if (devices.disk.getState().isFull) throw new Error('There is no space left.');
  await (await opening).put(BLOBS, new Blob([content], { type: 'image/jpeg' }), name);
}

/** @type {import('../../drivers/photoFiles').PhotoFilesDriver} */
export const photoFiles = {
  copyIn: async (name, uri) => write(name, await (await fetch(uri)).blob()),

  async uriOf(name) {
    const blob = await read(name);
    return blob ? URL.createObjectURL(blob) : null;
  },

  readBytes: async (name) => new Uint8Array(await (await read(name)).arrayBuffer()),
  writeBytes: write,
  list: async () => (await opening).getAllKeys(BLOBS),
  size: async () => sumBy(await (await opening).getAll(BLOBS), ({ size }) => size),
  remove: async (name) => (await opening).delete(BLOBS, name),
};
