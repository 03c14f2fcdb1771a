import { decodePack, manifestSchema } from '@tarnway/core/areas/areaFiles';
import { sumBy } from '@tarnway/core/numbers';
import { ApiError, isFinalRefusal, offlineError } from '../../services/api';
import { untilSilent } from '../../services/untilSilent';

/** Longer than other calls get, since the server draws a whole pack before it sends a byte. */
const LONGEST_SILENCE_MS = 30_000;

async function readBytes(response, onProgress) {
  // A Wi-Fi sign-in page answers 200 too.
  if (response.headers.get('Content-Type') !== 'application/octet-stream') throw offlineError();
  const reader = response.body.getReader();
  const chunks = [];
  for (let step = await reader.read(); !step.done; step = await reader.read()) {
    chunks.push(step.value);
    onProgress();
  }
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let filled = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}

/**
 * The server's calls for areas. They use `fetch`, because axios would bring every megabyte through
 * the phone's thread as base64. Each rejects with an ApiError.
 */
export function createAreaCalls(server) {
  function post(url, body, signal, read) {
    async function transfer(callSignal, expectMore) {
      const response = await fetch(server.urlOf(url), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal: callSignal,
      });
      if (response.ok) return read(response, expectMore);
      const { error } = await response.json();
      throw isFinalRefusal(response.status) ? new ApiError(error) : offlineError();
    }
    return untilSilent(signal, LONGEST_SILENCE_MS, transfer).catch((error) => {
      throw error instanceof ApiError ? error : offlineError();
    });
  }

  return {
    async manifest({ cells, layers }, signal) {
      const answer = await post('/areas/manifest', { cells, layers }, signal, (got) => got.json());
      const { data } = manifestSchema.safeParse(answer);
      if (!data) throw new ApiError({ code: 'otherFormat', message: 'It has another format.' });
      return data;
    },
    piece: (request, signal) => post('/areas/file', request, signal, readBytes),
    tiles: async (request, signal) =>
      decodePack(await post('/areas/tiles', request, signal, readBytes)),
  };
}
