import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

export const LIMITS = { timeoutMs: 30_000, maxBytes: 32 * 2 ** 20 };

/** Finland asks its callers to name themselves in a header of its own. */
const WHO_WE_ARE = { 'User-Agent': 'Tarnway server', 'Digitraffic-User': 'Tarnway' };

const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

async function readAtMost(body, maxBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new Error(`It is larger than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  return isGzip(bytes) ? promisify(gunzip)(bytes, { maxOutputLength: maxBytes }) : bytes;
}

function conditionsFrom(headers) {
  if (headers.has('etag')) return { 'If-None-Match': headers.get('etag') };
  return headers.has('last-modified') ? { 'If-Modified-Since': headers.get('last-modified') } : {};
}

async function download(url, { conditions, maxBytes, signal }) {
  const request = { headers: { ...WHO_WE_ARE, ...conditions }, signal };
  const { ok, status, headers, body } = await fetch(url, request);
  if (ok) return { bytes: await readAtMost(body, maxBytes), conditions: conditionsFrom(headers) };
  await body?.cancel();
  if (status === 304 && conditions) return null;
  throw Object.assign(new Error(`It answered ${status}`), { status });
}

/**
 * Downloads a document and unpacks it, if it is a gzip file. Given the `conditions` of an earlier
 * download, it answers null when nothing has changed. A refusal's error has its `status`.
 *
 * @returns {Promise<{bytes: Buffer, conditions: object} | null>}
 */
export async function fetchDocument(url, { conditions, limits: { timeoutMs, maxBytes }, signal }) {
  // Not AbortSignal.any: on Node 20 it lets a timeout signal be collected before it has fired.
  const call = new AbortController();
  const abort = () => call.abort(new Error(`It took longer than ${timeoutMs} ms`));
  signal.throwIfAborted();
  signal.addEventListener('abort', abort);
  const timer = setTimeout(abort, timeoutMs);
  try {
    return await download(url, { conditions, maxBytes, signal: call.signal });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
