import { File, UploadType } from 'expo-file-system';
import { AppState } from 'react-native';

/** A phone counts what it has put in its send buffer, which can hold most of a photo. */
const PROGRESS_AHEAD_MS = 50_000;

/**
 * Posts a multipart form of text `fields` and the JPEG at `uri`, which is streamed from the disk as
 * `image`. It resolves with any answer, and rejects when none comes or `signal` aborts it.
 *
 * @param {object} upload
 * @param {string} upload.url
 * @param {string} upload.uri
 * @param {Record<string, string>} upload.fields
 * @param {AbortSignal} upload.signal
 * @param {(share: number, aheadMs?: number) => void} upload.onProgress On a weak signal, that share
 *   may take `aheadMs` more to arrive.
 * @returns {Promise<{status: number, body: string}>}
 */
export function uploadJpeg({ url, uri, fields, signal, onProgress }) {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'image',
    mimeType: 'image/jpeg',
    parameters: fields,
    // iOS finishes a background upload after the app is left, but puts off one that begins there.
    sessionType: AppState.currentState === 'active' ? 'background' : 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(bytesSent / totalBytes, PROGRESS_AHEAD_MS),
  });
}
