// Areas are filled by signed cover: each edge notes in the pixels it crosses how much the cover
// changes there, and a running sum along the row gives every pixel its exact share.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { blend, FULL, shareOf } from './pixels.js';

/** The side of a texture. It divides a tile's, so textures run on from one tile to the next. */
export const TEXTURE_PIXELS = 128;

const SIZE = TILE_PIXELS;
/** Two spare columns take what edges on the tile's right side note. */
const STRIDE = SIZE + 2;

const coverChanges = new Float32Array(STRIDE * SIZE);
const firstChanged = new Int32Array(SIZE).fill(STRIDE);
const lastChanged = new Int32Array(SIZE).fill(-1);
let topRow = SIZE;
let bottomRow = -1;

const clampToTile = (value) => (value < 0 ? 0 : value > SIZE ? SIZE : value);

function noteChange(row, x, change) {
  const column = x | 0;
  const nextShare = x - column;
  coverChanges[row * STRIDE + column] += change * (1 - nextShare);
  coverChanges[row * STRIDE + column + 1] += change * nextShare;
  if (column < firstChanged[row]) firstChanged[row] = column;
  if (column >= lastChanged[row]) lastChanged[row] = column + 1;
}

/** Shares out the part of an edge that lies in one row among the pixels from `left` to `right`. */
function noteCrossing(row, left, right, change) {
  const from = clampToTile(left);
  const to = clampToTile(right);
  if ((from | 0) === (to | 0) && (left >= 0 || right <= 0)) {
    noteChange(row, (from + to) / 2, change);
    return;
  }
  const changePerPixel = change / (right - left);
  if (left < 0) noteChange(row, 0, -left * changePerPixel);
  if (right > SIZE) noteChange(row, SIZE, (right - SIZE) * changePerPixel);
  for (let x = from; x < to;) {
    const next = Math.min((x | 0) + 1, to);
    noteChange(row, (x + next) / 2, (next - x) * changePerPixel);
    x = next;
  }
}

function noteEdge(xy, upper, lower, sign) {
  const top = clampToTile(xy[upper + 1]);
  const bottom = clampToTile(xy[lower + 1]);
  if (top === bottom) return;
  const shiftPerRow = (xy[lower] - xy[upper]) / (xy[lower + 1] - xy[upper + 1]);
  let x = xy[upper] + (top - xy[upper + 1]) * shiftPerRow;
  let row = top | 0;
  if (row < topRow) topRow = row;
  for (let y = top; y < bottom; y = ++row) {
    const height = Math.min(row + 1, bottom) - y;
    const nextX = x + height * shiftPerRow;
    if (x < nextX) noteCrossing(row, x, nextX, sign * height);
    else noteCrossing(row, nextX, x, sign * height);
    x = nextX;
  }
  if (row - 1 > bottomRow) bottomRow = row - 1;
}

function noteRing(xy) {
  for (let to = 0, from = xy.length - 2; to < xy.length; from = to, to += 2) {
    if (xy[from + 1] < xy[to + 1]) noteEdge(xy, from, to, 1);
    else noteEdge(xy, to, from, -1);
  }
}

function inkRun(pixels, start, end, color, share) {
  if (share === FULL) for (let place = start; place < end; place++) pixels[place] = color;
  else
    for (let place = start; place < end; place++)
      pixels[place] = blend(pixels[place], color, share);
}

function textureRun(pixels, start, end, { mask, color }, share) {
  const maskRow = (((start / SIZE) | 0) % TEXTURE_PIXELS) * TEXTURE_PIXELS;
  const columnBits = TEXTURE_PIXELS - 1;
  for (let place = start; place < end; place++) {
    const mark = mask[maskRow + (place & columnBits)];
    if (mark !== 0) pixels[place] = blend(pixels[place], color, shareOf(mark, share));
  }
}

function inkRow(pixels, row, { color, strength }, texture) {
  const end = Math.min(lastChanged[row], SIZE);
  let cover = 0;
  for (let x = firstChanged[row], runEnd = x; x < end; x = runEnd) {
    cover += coverChanges[row * STRIDE + x];
    coverChanges[row * STRIDE + x] = 0;
    while (runEnd < end && coverChanges[row * STRIDE + runEnd] === 0) runEnd++;
    const share = shareOf(Math.min((Math.abs(cover) * FULL + 0.5) | 0, FULL), strength);
    if (share === 0) continue;
    inkRun(pixels, row * SIZE + x, row * SIZE + runEnd, color, share);
    if (texture !== null) textureRun(pixels, row * SIZE + x, row * SIZE + runEnd, texture, share);
  }
  for (let x = Math.max(end, 0); x <= lastChanged[row]; x++) coverChanges[row * STRIDE + x] = 0;
  firstChanged[row] = STRIDE;
  lastChanged[row] = -1;
}

/**
 * @param {import('./pixels.js').Pixels} pixels
 * @param {number[][]} rings Each is `[x0, y0, x1, y1, …]`. Holes turn against their outlines.
 * @param {import('./pixels.js').Ink} ink
 * @param {{mask: Uint8Array, color: number} | null} [texture] Marks strewn over the ink.
 */
export function fillRings(pixels, rings, ink, texture = null) {
  topRow = SIZE;
  bottomRow = -1;
  for (const ring of rings) noteRing(ring);
  for (let row = topRow; row <= bottomRow; row++) inkRow(pixels, row, ink, texture);
}
