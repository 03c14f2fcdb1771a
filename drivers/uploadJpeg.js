import { File, UploadType } from 'expo-file-system';

/**
 * Posts a multipart form of text `fields` and the JPEG at `uri`, which is streamed from the disk as
 * `image`. It resolves with any answer, and rejects when none comes or `signal` aborts it.
 *
 * @param {object} upload
 * @param {string} upload.url
 * @param {string} upload.uri
 * @param {Record<string, string>} upload.fields
 * @param {AbortSignal} upload.signal
 * @param {(share: number) => void} upload.onProgress
 * @returns {Promise<{status: number, body: string}>}
 */
export function uploadJpeg({ url, uri, fields, signal, onProgress }) {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'image',
    mimeType: 'image/jpeg',
    parameters: fields,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}
