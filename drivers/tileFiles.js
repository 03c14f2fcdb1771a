import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files that can be fetched again, and so stay out of the phone's backups. Paths are relative.
 *
 * @typedef {{bytes: number, savedAtMs: number}} FileFacts
 *
 * @typedef {object} TileFilesDriver
 * @property {(path: string) => string} uriOf An address that the map driver can read.
 * @property {(path: string) => Promise<FileFacts | null>} describe
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} write Whole, or not at all.
 * @property {(folder: string) => Promise<string[]>} list Names; none for a missing folder.
 * @property {(path: string) => Promise<void>} remove Does nothing if there is no such file.
 * @property {(folder: string) => Promise<void>} removeFolder With all that is in it.
 */

const fileAt = (path) => new File(Paths.cache, path);
const folderAt = (path) => new Directory(Paths.cache, path);

async function discard(entry) {
  if (entry.exists) entry.delete();
}

/** @type {TileFilesDriver} */
export const tileFiles = {
  uriOf: (path) => Paths.join(Paths.cache, path),

  async describe(path) {
    const file = fileAt(path);
    return file.exists ? { bytes: file.size, savedAtMs: file.lastModified } : null;
  },

  // The map reads from other threads, so a file gets its name only once it is whole.
  async write(path, bytes) {
    const draft = fileAt(`${path}.part`);
    draft.create({ intermediates: true, overwrite: true });
    draft.write(bytes);
    draft.moveSync(fileAt(path), { overwrite: true });
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  remove: (path) => discard(fileAt(path)),
  removeFolder: (path) => discard(folderAt(path)),
};
