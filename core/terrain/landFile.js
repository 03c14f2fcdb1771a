import { UNKNOWN_LAND } from './land.js';
import { createTerrain } from './terrain.js';

/** Land as one run of bytes: its format version, the grid's layout, the heights, and the cover. */
const FORMAT_VERSION = 1;
const HEADER_NUMBERS = 6;
const HEADER_BYTES = HEADER_NUMBERS * Float64Array.BYTES_PER_ELEMENT;

const NO_GRID = { west: 0, north: 0, samplesPerDegree: 0, columns: 0, rows: 0, heights: [] };

const coverStart = (count) => HEADER_BYTES + count * Int16Array.BYTES_PER_ELEMENT;

/** @type {(land: import('./land.js').Land) => Uint8Array} */
export function encodeLand({ terrain, cover }) {
  const { west, north, samplesPerDegree, columns, rows, heights } = terrain.grid ?? NO_GRID;
  const header = [FORMAT_VERSION, west, north, samplesPerDegree, columns, rows];
  const count = columns * rows;
  const bytes = new Uint8Array(coverStart(count) + count);
  new Float64Array(bytes.buffer, 0, HEADER_NUMBERS).set(header);
  new Int16Array(bytes.buffer, HEADER_BYTES, count).set(heights);
  bytes.set(cover ?? [], coverStart(count));
  return bytes;
}

/**
 * @param {Uint8Array} bytes They must start at a multiple of 8 in their buffer, and are not copied.
 * @returns {import('./land.js').Land}
 */
export function decodeLand(bytes) {
  const header = new Float64Array(bytes.buffer, bytes.byteOffset, HEADER_NUMBERS);
  const [version, west, north, samplesPerDegree, columns, rows] = header;
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `The terrain has format ${version}, and this Tarnway reads format ${FORMAT_VERSION}.`,
    );
  }
  const count = columns * rows;
  if (bytes.length !== coverStart(count) + count) throw new Error('The terrain is incomplete.');
  if (count === 0) return UNKNOWN_LAND;
  const heights = new Int16Array(bytes.buffer, bytes.byteOffset + HEADER_BYTES, count);
  return {
    terrain: createTerrain({ west, north, samplesPerDegree, columns, rows, heights }),
    cover: bytes.subarray(coverStart(count)),
  };
}
