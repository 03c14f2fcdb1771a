// Lines are drawn by each pixel's distance from their middle. That gives round joins for nothing,
// lets a road and its casing share one pass, and makes a pixel the same whichever tile it is in.
// The canvas takes several times as long over the same roads.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { clamp } from '@tarnway/core/numbers';
import * as pixelMaths from './pixels.js';
import { DEPTHS_PER_PIXEL, trace, traceLines } from './tracing.js';

const { alphaOf, blend, FULL, shareOf } = pixelMaths;
const { depthAt, touched } = trace;

/**
 * @typedef {object} Stroke Its lengths are in pixels.
 * @property {import('./pixels.js').Ink} ink
 * @property {number} width With the casing.
 * @property {Int32Array} [dashes] From `compileDashes`.
 * @property {{ink: import('./pixels.js').Ink, width: number}} [casing] A rim on both sides.
 */

export const NO_INK = { color: 0, strength: 0 };
const NO_CASING = { ink: NO_INK, width: 0 };

/** How much of each pixel the lines of this level have covered, up to 255. */
const inkedAt = new Uint8Array(TILE_PIXELS * TILE_PIXELS);
/** What a stroke puts on a clear pixel at each depth, with its casing and without. */
const casedTones = new Int32Array(2 ** 16);
const plainTones = new Int32Array(2 ** 16);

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
  const count = traceLines(lines, reach, dashes);
  if (count === 0) return;
  mixTones(ink, casing, reach);
  inkTouched(pixels, count);
}
