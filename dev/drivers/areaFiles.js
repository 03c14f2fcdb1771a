import { digest } from 'expo-crypto';
import { devices } from '../devices';
import { readTileFile, tileFiles } from './tileFiles';

const contentOf = (path) => readTileFile(tileFiles.uriOf(path));

async function write(path, bytes) {
  if (devices.disk.getState().isFull) throw new Error('There is no space left.');
  await tileFiles.write(path, bytes);
}

/** @type {import('../../drivers/areaFiles').AreaFilesDriver} */
export const areaFiles = {
  ...tileFiles,
  write,
  digest,

  async read(path) {
    const content = await contentOf(path);
    if (!content) throw new Error(`There is no file ${path}.`);
    return content;
  },

  async append(path, bytes) {
    const whole = new Blob([(await contentOf(path)) ?? '', bytes]);
    await write(path, new Uint8Array(await whole.arrayBuffer()));
  },

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return devices.disk.getState().isFull ? 0 : quota - usage;
  },
};
