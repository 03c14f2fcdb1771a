import { Directory, File, Paths } from 'expo-file-system';
import { writeTo } from './fileBytes';

/**
 * Files that the map can read. Paths are relative.
 *
 * @typedef {{bytes: number, savedAtMs: number}} FileFacts
 *
 * @typedef {object} BinaryFilesDriver
 * @property {(path: string) => string} uriOf An address for the map driver.
 * @property {(path: string) => Promise<FileFacts | null>} describe
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} write Whole, or not at all.
 * @property {(folder: string) => Promise<string[]>} list Names; none for a missing folder.
 * @property {(path: string) => Promise<void>} remove Does nothing if there is no such file.
 * @property {(folder: string) => Promise<void>} removeFolder With all that is in it.
 */

async function discard(entry) {
  if (entry.exists) entry.delete();
}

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

  async list(path) {
    const folder = new Directory(root, path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  remove: (path) => discard(new File(root, path)),
  removeFolder: (path) => discard(new Directory(root, path)),
});

/** Files that can be fetched or made again, and so stay out of the phone's backups. */
export const cacheFiles = binaryFilesIn(Paths.cache);
