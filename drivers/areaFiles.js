import { digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { binaryFilesIn } from './binaryFiles';
import { files } from './files';

/**
 * The files of offline areas. They lie among the app's own, which the system never purges.
 *
 * @typedef {import('./binaryFiles').BinaryFilesDriver & MoreForAreas} AreaFilesDriver
 *
 * @typedef {object} MoreForAreas
 * @property {(path: string) => Promise<Uint8Array>} read Rejects if there is no such file.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} append Makes a missing file.
 * @property {() => Promise<number>} freeBytes
 * @property {(algorithm: 'SHA-256', bytes: Uint8Array) => Promise<ArrayBuffer>} digest
 */

/** @type {AreaFilesDriver} */
export const areaFiles = {
  ...binaryFilesIn(Paths.document),
  read: async (path) => new File(Paths.document, path).bytes(),
  append: files.append,
  freeBytes: async () => Paths.availableDiskSpace,
  digest,
};
