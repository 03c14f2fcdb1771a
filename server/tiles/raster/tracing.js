// Finds the pixels that lines cover, and how deep inside them each one lies.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import * as pixelMaths from './pixels.js';

const { atLeastZero, isPositive } = pixelMaths;

export const DEPTHS_PER_PIXEL = 64;
const DASH_STEPS_PER_PIXEL = 4;
const DASH_STEPS_PER_DEPTH = DASH_STEPS_PER_PIXEL / DEPTHS_PER_PIXEL;
const SIZE = TILE_PIXELS;

/** How far inside the lines' edge each pixel lies. Whoever reads a depth sets it back to zero. */
const depthAt = new Uint16Array(SIZE * SIZE);
/** Begins with the places of the pixels that have a depth. */
const touched = new Int32Array(SIZE * SIZE + 1);
let touchedCount = 0;

/** Where `traceLines` leaves its result. */
export const trace = { depthAt, touched };

/** Turns `[dash, gap, …]` in pixels into how far inside a dash each step of the pattern lies. */
export function compileDashes(lengths) {
  const depths = lengths.flatMap((length, index) => {
    const steps = Math.round(length * DASH_STEPS_PER_PIXEL);
    const side = index % 2 === 0 ? 1 : -1;
    return Array.from({ length: steps }, (_, step) => {
      const toEnd = Math.min(step + 0.5, steps - step - 0.5) / DASH_STEPS_PER_PIXEL;
      return (0.5 + side * toEnd) * DEPTHS_PER_PIXEL;
    });
  });
  return Int32Array.from(depths);
}

const depthInDash = (dashes, along) =>
  dashes[((Math.abs(along) * DASH_STEPS_PER_DEPTH) | 0) % dashes.length];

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
  // From here on, distances are in depths, and are measured from the middle of the segment.
  const alongStep = cos * DEPTHS_PER_PIXEL;
  const acrossStep = sin * DEPTHS_PER_PIXEL;
  const halfLength = (length / 2) * DEPTHS_PER_PIXEL;
  const deepest = reach * DEPTHS_PER_PIXEL;
  const fromLineStart = travelled * DEPTHS_PER_PIXEL + halfLength;
  // V8 would otherwise look these up again for each pixel.
  const depths = depthAt;
  const places = touched;
  let count = touchedCount | 0;

  for (let y = top; y <= bottom; y++) {
    const down = y - startY;
    const middle = startX + down * shiftPerRow;
    const first = Math.ceil(Math.max(middle - halfSpan, left)) | 0;
    const last = Math.floor(Math.min(middle + halfSpan, right)) | 0;
    const rowStart = y * SIZE;
    let along = (first - startX) * alongStep + down * acrossStep - halfLength;
    let across = (first - startX) * acrossStep - down * alongStep;
    for (let place = rowStart + first; place <= rowStart + last; place++) {
      const pastEnd = Math.abs(along) - halfLength;
      const gap = pastEnd > 0 ? Math.sqrt(across * across + pastEnd * pastEnd) : Math.abs(across);
      let depth = (deepest - gap) | 0;
      if (dashes !== null) depth = Math.min(depth, depthInDash(dashes, fromLineStart + along));
      const before = depths[place];
      const after = before + atLeastZero(depth - before);
      depths[place] = after;
      places[count] = place;
      count += isPositive(after) - isPositive(before);
      along += alongStep;
      across += acrossStep;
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

/** @returns {number} How many pixels the lines have `touched`. */
export function traceLines(lines, reach, dashes) {
  touchedCount = 0;
  for (const xy of lines) traceLine(xy, reach, dashes);
  return touchedCount;
}
