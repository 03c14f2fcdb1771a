// Lines are drawn by each pixel's distance from their middle. That gives round joins for nothing,
// lets a road and its casing share one pass, and makes a pixel the same whichever tile it is in.
// The canvas takes several times as long over the same roads.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import * as pixelMaths from './pixels.js';

const { atLeastZero, blend, FULL, isPositive, shareOf } = pixelMaths;

/**
 * @typedef {Int32Array} Trace The pixels that some lines cover. The low `DEPTH_BITS` of each say
 *   how far inside the lines' edge it lies, `FULL` to a pixel; the rest is its place in the tile.
 */

const DEPTH_BITS = 14;
const DEPTH_MASK = (1 << DEPTH_BITS) - 1;
const SIZE = TILE_PIXELS;
const DASH_STEPS_PER_PIXEL = 4;

const depthAt = new Uint16Array(SIZE * SIZE);
const touched = new Int32Array(SIZE * SIZE + 1);
let touchedCount = 0;

/** Turns `[dash, gap, …]` in pixels into how far inside a dash each step of the pattern lies. */
export function compileDashes(lengths) {
  const depths = lengths.flatMap((length, index) => {
    const steps = Math.round(length * DASH_STEPS_PER_PIXEL);
    const side = index % 2 === 0 ? 1 : -1;
    return Array.from({ length: steps }, (_, step) => {
      const toEnd = Math.min(step + 0.5, steps - step - 0.5) / DASH_STEPS_PER_PIXEL;
      return (0.5 + side * toEnd) * FULL;
    });
  });
  return Int32Array.from(depths);
}

function traceSegment(xy, at, reach, dashes, travelled) {
  // Half a pixel is taken off, so that whole numbers are the middles of pixels.
  const startX = xy[at] - 0.5;
  const startY = xy[at + 1] - 0.5;
  const dx = xy[at + 2] - xy[at];
  const dy = xy[at + 3] - xy[at + 1];
  const length = Math.sqrt(dx * dx + dy * dy);
  const cos = dx / length;
  const sin = dy / length;
  // Within a line, the round end of the segment before already covers what lies behind the start.
  const backX = at === 0 ? reach : reach * Math.abs(sin);
  const backY = at === 0 ? reach : reach * Math.abs(cos);
  const left = Math.max(startX + Math.min(dx - reach, -backX), 0);
  const right = Math.min(startX + Math.max(dx + reach, backX), SIZE - 1);
  const top = Math.ceil(Math.max(startY + Math.min(dy - reach, -backY), 0)) | 0;
  const bottom = Math.min(startY + Math.max(dy + reach, backY), SIZE - 1) | 0;
  const shiftPerRow = dy === 0 ? 0 : dx / dy;
  const halfSpan = reach / Math.abs(sin);
  let count = touchedCount;

  for (let y = top; y <= bottom; y++) {
    const down = y - startY;
    const middle = startX + down * shiftPerRow;
    const last = Math.floor(Math.min(middle + halfSpan, right)) | 0;
    for (let x = Math.ceil(Math.max(middle - halfSpan, left)) | 0; x <= last; x++) {
      const along = (x - startX) * cos + down * sin;
      const across = (x - startX) * sin - down * cos;
      const pastEnd = along < 0 ? -along : along - length;
      const gap = pastEnd > 0 ? Math.sqrt(across * across + pastEnd * pastEnd) : Math.abs(across);
      let depth = ((reach - gap) * FULL) | 0;
      if (dashes !== null) {
        const step = (Math.abs(travelled + along) * DASH_STEPS_PER_PIXEL) | 0;
        depth = Math.min(depth, dashes[step % dashes.length]);
      }
      const place = y * SIZE + x;
      const before = depthAt[place];
      const after = before + atLeastZero(depth - before);
      depthAt[place] = after;
      touched[count] = place;
      count += isPositive(after) - isPositive(before);
    }
  }
  touchedCount = count;
}

const missesTile = (from, to, reach) =>
  (from < -reach && to < -reach) || (from > SIZE + reach && to > SIZE + reach);

function traceLine(xy, reach, dashes) {
  let travelled = 0;
  for (let at = 0; at + 2 < xy.length; at += 2) {
    const dx = xy[at + 2] - xy[at];
    const dy = xy[at + 3] - xy[at + 1];
    const length = Math.sqrt(dx * dx + dy * dy);
    const misses =
      missesTile(xy[at], xy[at + 2], reach) || missesTile(xy[at + 1], xy[at + 3], reach);
    if (length > 0 && !misses) traceSegment(xy, at, reach, dashes, travelled);
    travelled += length;
  }
}

/**
 * @param {number[][]} lines Each is `[x0, y0, x1, y1, …]` in the tile's pixels.
 * @param {number} width
 * @param {Int32Array | null} [dashes] From `compileDashes`.
 * @returns {Trace}
 */
export function traceLines(lines, width, dashes = null) {
  touchedCount = 0;
  for (const xy of lines) traceLine(xy, width / 2 + 0.5, dashes);
  for (let i = 0; i < touchedCount; i++) {
    const place = touched[i];
    touched[i] = (place << DEPTH_BITS) | depthAt[place];
    depthAt[place] = 0;
  }
  return touched.slice(0, touchedCount);
}

/** Colours a trace, but for `inset` pixels along each of its edges. */
export function inkTrace(pixels, trace, { color, strength }, inset = 0) {
  const insetDepth = Math.round(inset * FULL) | 0;
  for (let i = 0; i < trace.length; i++) {
    const place = trace[i] >>> DEPTH_BITS;
    const depth = (trace[i] & DEPTH_MASK) - insetDepth;
    const cover = atLeastZero(depth) - atLeastZero(depth - FULL);
    pixels[place] = blend(pixels[place], color, shareOf(cover, strength));
  }
}
