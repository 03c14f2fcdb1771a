import { FileMode } from 'expo-file-system';

// `File.write` is unsafe on a full phone: an append ends the app on iOS, and Android may store only
// the first of the bytes without an error. A handle throws on both.

function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

function store(file, mode, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  if (!file.exists) file.create({ intermediates: true });
  withHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

/** These two take text or a Uint8Array, and make a missing file with its folders. */
export const writeTo = (file, content) => store(file, FileMode.Truncate, content);
export const appendTo = (file, content) => store(file, FileMode.Append, content);

export const readRange = (file, start, length) =>
  withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = start;
    return handle.readBytes(length);
  });
