import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { inBatches } from '../jobs/runInSlices.js';
import { sumBy } from '../numbers.js';

const BYTES_PER_LINE = 24_000;

/** A job that turns bytes into lines of JSON, each a string of base64. */
export function* toBase64Lines(bytes) {
  const lines = [];
  yield* inBatches(bytes.length, BYTES_PER_LINE, (start, end) =>
    lines.push(`"${toBase64(bytes.subarray(start, end))}"`),
  );
  return lines;
}

export function* fromBase64Lines(lines) {
  const bytes = new Uint8Array(sumBy(lines, (line) => line.length));
  let length = 0;
  yield* inBatches(lines.length, 1, (index) => {
    const piece = fromBase64(lines[index].slice(1, -1));
    bytes.set(piece, length);
    length += piece.length;
  });
  return bytes.slice(0, length);
}
