import { Directory, File, Paths } from 'expo-file-system';
import { writeTo } from './fileBytes';
import { files } from './files';

/**
 * The images that wait for their upload, by file name. Store only names: the folder's address
 * changes when iOS updates the app.
 *
 * @typedef {object} PhotoFilesDriver
 * @property {(name: string, uri: string) => Promise<void>} copyIn Takes a file out of the cache.
 * @property {(name: string) => Promise<string | null>} uriOf Null if there is no such file.
 * @property {(name: string) => Promise<Uint8Array>} readBytes
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} writeBytes
 * @property {() => Promise<string[]>} list
 * @property {() => Promise<number>} size The bytes of them all.
 * @property {(name: string) => Promise<void>} remove Does nothing if there is no such file.
 */

const FOLDER = 'photos';

const fileNamed = (name) => new File(Paths.document, FOLDER, name);

/** @type {PhotoFilesDriver} */
export const photoFiles = {
  async copyIn(name, uri) {
    new Directory(Paths.document, FOLDER).create({ idempotent: true });
    await new File(uri).copy(fileNamed(name));
  },

  async uriOf(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },

  readBytes: async (name) => fileNamed(name).bytes(),
  writeBytes: async (name, bytes) => writeTo(fileNamed(name), bytes),
  list: () => files.list(FOLDER),
  size: () => files.sizeOf(FOLDER),
  remove: (name) => files.remove(`${FOLDER}/${name}`),
};
