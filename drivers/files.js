import { File, Paths } from 'expo-file-system';
import { binaryFilesIn } from './binaryFiles';
import { appendTo, writeTo } from './fileBytes';

/**
 * The app's own files. A path such as `routes/a.jsonl` is relative to its private folder.
 * A write is not atomic: a kill or a full disk can leave part of it.
 *
 * @typedef {object} FilesDriver
 * @property {(path: string) => Promise<string>} readText Rejects if there is no such file.
 * @property {(path: string, text: string) => Promise<void>} write Makes missing folders.
 * @property {(path: string, text: string) => Promise<void>} append Makes a missing file.
 * @property {(folder: string) => Promise<string[]>} list File names; none for a missing folder.
 * @property {(path: string) => Promise<void>} remove Does nothing if there is no such file.
 * @property {(folder: string) => Promise<number>} sizeOf The bytes in it; 0 for a missing folder.
 * @property {(folder: string) => Promise<void>} removeFolder With all that is in it.
 */

const root = Paths.document;
const { list, remove, removeFolder, sizeOf } = binaryFilesIn(root);
const fileAt = (path) => new File(root, path);

/** @type {FilesDriver} */
export const files = {
  readText: async (path) => fileAt(path).text(),
  write: async (path, text) => writeTo(fileAt(path), text),
  append: async (path, text) => appendTo(fileAt(path), text),
  list,
  remove,
  removeFolder,
  sizeOf,
};
