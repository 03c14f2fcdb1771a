import axios from 'axios';

/** @type {typeof import('../../drivers/uploadJpeg').uploadJpeg} */
export async function uploadJpeg({ url, uri, fields, signal, onProgress }) {
  const image = await (await fetch(uri)).blob();
  const { status, data } = await axios.postForm(
    url,
    { ...fields, image },
    {
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress),
    },
  );
  return { status, body: data };
}
