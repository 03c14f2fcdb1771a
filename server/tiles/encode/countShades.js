// Most of an overlay is clear, so a tile is read in fours of pixels, and clear fours are passed over.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

/**
 * The colours in a tile, with those that hardly differ taken together. Shade 0 is clear.
 * The next tile's shades reuse the same memory.
 *
 * @typedef {object} Shades
 * @property {Int32Array} counts How many of the sampled pixels have each shade.
 * @property {Float64Array[]} channels Each shade's mean red, green, blue and alpha.
 * @property {Int32Array} fours Where each four starts that is not all clear.
 * @property {Int32Array} shadesInFours Their pixels' shades, in the same order.
 */

const PIXEL_COUNT = TILE_PIXELS * TILE_PIXELS;
const MOST_SHADES = PIXEL_COUNT + 1;
const COLOR_BITS = 18;
const ALPHA_BITS = 4;
/** A shade's weight and colour come from its first pixel, and from one in so many of them all. */
const SAMPLE_EVERY = 5;

/** One more than the shade's number, so that 0 means "not seen yet". */
const shadeByKey = new Int32Array(1 << (COLOR_BITS + ALPHA_BITS));
const firstPixels = new Int32Array(MOST_SHADES);
const counts = new Int32Array(MOST_SHADES);
const channelSums = Array.from({ length: 4 }, () => new Int32Array(MOST_SHADES));
const [reds, greens, blues, alphas] = channelSums;
const fours = new Int32Array(PIXEL_COUNT / 4);
const shadesInFours = new Int32Array(PIXEL_COUNT);
let shadeCount = 0;

/** The first six bits of each colour, and the first four of alpha. */
const keyOf = (pixel) =>
  ((pixel >> 2) & 0o77) |
  ((pixel >> 4) & 0o7700) |
  ((pixel >> 6) & 0o770000) |
  ((pixel >>> (32 - ALPHA_BITS)) << COLOR_BITS);

function shadeOf(pixel) {
  const key = keyOf(pixel);
  if (shadeByKey[key] === 0) {
    firstPixels[shadeCount++] = pixel;
    shadeByKey[key] = shadeCount;
  }
  return shadeByKey[key] - 1;
}

function findShades(pixels) {
  let fourCount = 0;
  for (let place = 0; place < PIXEL_COUNT; place += 4) {
    const first = pixels[place];
    const second = pixels[place + 1];
    const third = pixels[place + 2];
    const fourth = pixels[place + 3];
    if ((first | second | third | fourth) === 0) continue;
    const at = 4 * fourCount;
    shadesInFours[at] = shadeOf(first);
    shadesInFours[at + 1] = shadeOf(second);
    shadesInFours[at + 2] = shadeOf(third);
    shadesInFours[at + 3] = shadeOf(fourth);
    fours[fourCount++] = place;
  }
  return fourCount;
}

function addToShade(shade, pixel) {
  reds[shade] += pixel & 0xff;
  greens[shade] += (pixel >> 8) & 0xff;
  blues[shade] += (pixel >> 16) & 0xff;
  alphas[shade] += pixel >>> 24;
  counts[shade]++;
}

function sampleShades(pixels, fourCount) {
  for (let shade = 0; shade < shadeCount; shade++) addToShade(shade, firstPixels[shade]);
  for (let at = 0; at < 4 * fourCount; at += SAMPLE_EVERY) {
    addToShade(shadesInFours[at], pixels[fours[at >> 2] + (at & 3)]);
  }
}

function meansOf(sums) {
  const means = new Float64Array(shadeCount);
  for (let shade = 0; shade < shadeCount; shade++) means[shade] = sums[shade] / counts[shade];
  return means;
}

function forgetShades() {
  for (let shade = 0; shade < shadeCount; shade++) shadeByKey[keyOf(firstPixels[shade])] = 0;
  for (const sums of [counts, ...channelSums]) sums.fill(0, 0, shadeCount);
  shadeCount = 0;
}

/** @type {(pixels: import('../raster/pixels.js').Pixels) => Shades} */
export function countShades(pixels) {
  forgetShades();
  shadeOf(0);
  const fourCount = findShades(pixels);
  sampleShades(pixels, fourCount);
  return {
    counts: counts.subarray(0, shadeCount),
    channels: channelSums.map(meansOf),
    fours: fours.subarray(0, fourCount),
    shadesInFours,
  };
}
