import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * Files that come from other apps, or go to them.
 *
 * @typedef {object} DocumentsDriver
 * @property {() => Promise<PickedDocument | null>} pick Null if the user chose none.
 * @property {(label: {name: string, mimeType: string}, write: DocumentWriter) => Promise<void>} share
 *   Opens the share sheet once `write` has finished. If that rejects, nothing is shared.
 *
 * @typedef {{name: string, size: number, readBytes: () => Promise<Uint8Array>}} PickedDocument
 * @typedef {(append: (chunk: string | Uint8Array) => void) => Promise<void>} DocumentWriter
 */

/** The receiving app may read a file long after the sheet has closed, so it stays until the next. */
function replaceOutgoingFile(name) {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  file.create({ intermediates: true });
  return file;
}

/** @type {DocumentsDriver} */
export const documents = {
  async pick() {
    // Phones know no MIME type for GPX, so a filter would grey those files out.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },

  async share({ name, mimeType }, write) {
    const file = replaceOutgoingFile(name);
    await write((chunk) => file.write(chunk, { append: true }));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
