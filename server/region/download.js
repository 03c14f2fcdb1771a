import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { RegionError } from './RegionError.js';

export const isUrl = (source) => /^https?:\/\//i.test(source);

/**
 * Saves an address as a file.
 * @returns {Promise<boolean>} False if the server has no such file.
 */
export async function download(url, file, onProgress) {
  try {
    const response = await fetch(url, { headers: { 'User-Agent': 'Tarnway region import' } });
    if (!response.ok) {
      await response.body?.cancel();
      if (response.status === 404) return false;
      throw new Error(`the server answered ${response.status}`);
    }
    const size = Number(response.headers.get('content-length'));
    const output = createWriteStream(file);
    if (size > 0) output.on('drain', () => onProgress?.(Math.min(output.bytesWritten / size, 1)));
    await pipeline(response.body, output);
    return true;
  } catch (error) {
    const reason = error.cause?.message || error.message;
    throw new RegionError(`Cannot download ${url}: ${reason}.`, { cause: error });
  }
}
