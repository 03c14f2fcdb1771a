import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { cacheFiles } from './binaryFiles';
import { appendTo, readRange } from './fileBytes';

/**
 * Files that come from other apps, or go to them.
 *
 * @typedef {object} DocumentsDriver
 * @property {() => Promise<PickedDocument | null>} pick Null if the user chose none.
 * @property {(label: {name: string, mimeType: string}, write: DocumentWriter) => Promise<void>} share
 *   Opens the share sheet once `write` has finished. If that rejects, nothing is shared.
 * @property {() => Promise<void>} removeCopies Of all that was picked or shared.
 *
 * @typedef {object} PickedDocument The app's own copy of the chosen file.
 * @property {string} name
 * @property {number} size
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {(start: number, length: number) => Promise<Uint8Array>} readRange Less at the end.
 * @property {() => Promise<void>} discard
 *
 * @typedef {(append: (chunk: string | Uint8Array) => void) => Promise<void>} DocumentWriter
 */

const OUTGOING = 'outgoing';
/** Where expo-document-picker puts its copies. */
const INCOMING = 'DocumentPicker';

const IOS_TRANSITION_MS = 500;

/** iOS silently drops a sheet or a dialog that opens while another is still coming or going. */
async function afterTransition() {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_TRANSITION_MS));
}

/** @type {DocumentsDriver} */
export const documents = {
  async pick() {
    // Phones know no MIME type for GPX, so a filter would grey those files out.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    await afterTransition();
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      size: file.size,
      readBytes: () => file.bytes(),
      readRange: async (start, length) => readRange(file, start, length),
      discard: async () => file.delete(),
    };
  },

  async share({ name, mimeType }, write) {
    // The receiving app may read a file long after the sheet has closed, so it stays until the next.
    await cacheFiles.removeFolder(OUTGOING);
    const file = new File(Paths.cache, OUTGOING, name);
    await Promise.all([write((chunk) => appendTo(file, chunk)), afterTransition()]);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async removeCopies() {
    await Promise.all([INCOMING, OUTGOING].map(cacheFiles.removeFolder));
  },
};
