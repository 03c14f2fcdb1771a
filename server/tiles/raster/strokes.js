// Lines are drawn by each pixel's distance from their middle. That gives round joins for nothing,
// lets a road and its casing share one pass, and makes a pixel the same whichever tile it is in.
// The canvas takes several times as long over the same roads.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { clamp } from '@tarnway/core/numbers';
import * as pixelMaths from './pixels.js';

const { alphaOf, atLeastZero, blend, FULL, isPositive, shareOf } = pixelMaths;

/**
 * @typedef {object} Stroke Its lengths are in pixels.
 * @property {import('./pixels.js').Ink} ink
 * @property {number} width With the casing.
 * @property {Int32Array} [dashes] From `compileDashes`.
 * @property {{ink: import('./pixels.js').Ink, width: number}} [casing] A rim on both sides.
 */

export const NO_INK = { color: 0, strength: 0 };
const NO_CASING = { ink: NO_INK, width: 0 };
const SIZE = TILE_PIXELS;
const DEPTHS_PER_PIXEL = 64;
const DASH_STEPS_PER_PIXEL = 4;

/** How far inside the edge of the traced lines each pixel lies. */
const depthAt = new Uint16Array(SIZE * SIZE);
/** The pixels that have a depth. */
const touched = new Int32Array(SIZE * SIZE + 1);
let touchedCount = 0;
/** How much of each pixel the lines of this level have covered, up to 255. */
const inkedAt = new Uint8Array(SIZE * SIZE);
/** What a stroke puts on a clear pixel at each depth, with its casing and without. */
const casedTones = new Int32Array(2 ** 16);
const plainTones = new Int32Array(2 ** 16);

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
  dashes[((Math.abs(along) * (DASH_STEPS_PER_PIXEL / DEPTHS_PER_PIXEL)) | 0) % dashes.length];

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
  // In a nested loop, V8 would look these up again for each pixel.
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

const coverAt = (depth) => clamp(depth, 0, DEPTHS_PER_PIXEL) * (FULL / DEPTHS_PER_PIXEL);

const inkOver = (under, { color, strength }, depth) =>
  blend(under, color, shareOf(coverAt(depth), strength));

function mixTones(ink, casing, reach) {
  const casingDepth = Math.round(casing.width * DEPTHS_PER_PIXEL);
  const solid = casingDepth + DEPTHS_PER_PIXEL;
  for (let depth = 0; depth <= solid; depth++) {
    plainTones[depth] = inkOver(0, ink, depth - casingDepth);
    casedTones[depth] = inkOver(inkOver(0, casing.ink, depth), ink, depth - casingDepth);
  }
  for (const tones of [plainTones, casedTones]) {
    tones.fill(tones[solid], solid, reach * DEPTHS_PER_PIXEL + 1);
  }
}

function inkTouched(pixels, count) {
  for (let i = 0; i < count; i++) {
    const place = touched[i];
    const depth = depthAt[place];
    const cover = alphaOf(plainTones[depth]);
    depthAt[place] = 0;
    // On an overlay there is mostly nothing to blend with.
    if (pixels[place] === 0) {
      pixels[place] = casedTones[depth];
      inkedAt[place] = cover;
      continue;
    }
    const inked = inkedAt[place];
    const tone = blend(casedTones[depth], plainTones[depth], inked);
    pixels[place] = tone + blend(pixels[place], 0, alphaOf(tone));
    inkedAt[place] = cover + shareOf(inked, FULL - cover);
  }
}

/** A casing stays off the lines drawn since this call, so that the roads of a level join up. */
export function beginLevel() {
  inkedAt.fill(0);
}

/**
 * @param {import('./pixels.js').Pixels} pixels
 * @param {number[][]} lines Each is `[x0, y0, x1, y1, …]` in the tile's pixels.
 * @param {Stroke} stroke
 */
export function drawLines(pixels, lines, { ink, width, dashes = null, casing = NO_CASING }) {
  const reach = width / 2 + 0.5;
  touchedCount = 0;
  for (const xy of lines) traceLine(xy, reach, dashes);
  if (touchedCount === 0) return;
  mixTones(ink, casing, reach);
  inkTouched(pixels, touchedCount);
}
