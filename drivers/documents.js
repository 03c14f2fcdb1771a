import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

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

function removeCacheFolder(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

async function readRange(file, start, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.min(length, handle.size - start));
  } finally {
    handle.close();
  }
}

/** The receiving app may read a file long after the sheet has closed, so it stays until the next. */
function replaceOutgoingFile(name) {
  removeCacheFolder(OUTGOING);
  const file = new File(Paths.cache, OUTGOING, name);
  file.create({ intermediates: true });
  return file;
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
      readRange: (start, length) => readRange(file, start, length),
      discard: async () => file.delete(),
    };
  },

  async share({ name, mimeType }, write) {
    const file = replaceOutgoingFile(name);
    await Promise.all([write((chunk) => file.write(chunk, { append: true })), afterTransition()]);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  removeCopies: async () => [INCOMING, OUTGOING].forEach(removeCacheFolder),
};
