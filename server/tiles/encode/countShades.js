import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import * as pixelMaths from '../raster/pixels.js';

const { isPositive } = pixelMaths;

/**
 * The colours in a tile, with those that hardly differ taken together. Clear pixels have none.
 * The next tile's shades reuse the same memory.
 *
 * @typedef {object} Shades
 * @property {Int32Array} counts How many pixels have each shade.
 * @property {Float64Array[]} channels Each shade's mean red, green, blue and alpha.
 * @property {Int32Array} places The pixels that are not clear.
 * @property {Int32Array} shadeOfPlace In the same order.
 */

const PIXEL_COUNT = TILE_PIXELS * TILE_PIXELS;
const COLOR_BITS = 18;
const ALPHA_BITS = 4;

/** One more than the shade's number, so that 0 means "not seen yet". */
const shadeByKey = new Int32Array(1 << (COLOR_BITS + ALPHA_BITS));
const keys = new Int32Array(PIXEL_COUNT);
const counts = new Int32Array(PIXEL_COUNT);
const places = new Int32Array(PIXEL_COUNT);
const shadeOfPlace = new Int32Array(PIXEL_COUNT);
const channelSums = Array.from({ length: 4 }, () => new Int32Array(PIXEL_COUNT));
const [reds, greens, blues, alphas] = channelSums;

/**
 * The first six bits of each colour, and the first four of alpha. The coarse half of all colours
 * comes before the fine half, so that like shades lie close together in memory.
 */
function keyOf(pixel) {
  const coarse = ((pixel >> 5) & 0o7) | ((pixel >> 10) & 0o70) | ((pixel >> 15) & 0o700);
  const fine = ((pixel >> 2) & 0o7) | ((pixel >> 7) & 0o70) | ((pixel >> 12) & 0o700);
  return ((pixel >>> (32 - ALPHA_BITS)) << COLOR_BITS) | (coarse << (COLOR_BITS / 2)) | fine;
}

/** Most of an overlay is clear, so it is passed over four pixels at a time. */
function listPlaces(pixels) {
  let count = 0;
  for (let at = 0; at < PIXEL_COUNT; at += 4) {
    if ((pixels[at] | pixels[at + 1] | pixels[at + 2] | pixels[at + 3]) === 0) continue;
    for (let place = at; place < at + 4; place++) {
      places[count] = place;
      count += isPositive(pixels[place] >>> 24);
    }
  }
  return count;
}

function sumByShade(pixels, placeCount) {
  let shadeCount = 0;
  for (let i = 0; i < placeCount; i++) {
    const pixel = pixels[places[i]];
    const key = keyOf(pixel);
    let shade = shadeByKey[key] - 1;
    if (shade < 0) {
      shade = shadeCount++;
      keys[shade] = key;
      shadeByKey[key] = shadeCount;
    }
    shadeOfPlace[i] = shade;
    reds[shade] += pixel & 0xff;
    greens[shade] += (pixel >> 8) & 0xff;
    blues[shade] += (pixel >> 16) & 0xff;
    alphas[shade] += pixel >>> 24;
    counts[shade]++;
  }
  return shadeCount;
}

function takeMeans(sums, shadeCount) {
  const means = new Float64Array(shadeCount);
  for (let shade = 0; shade < shadeCount; shade++) means[shade] = sums[shade] / counts[shade];
  sums.fill(0, 0, shadeCount);
  return means;
}

/** @type {(pixels: import('../raster/pixels.js').Pixels) => Shades} */
export function countShades(pixels) {
  const placeCount = listPlaces(pixels);
  const shadeCount = sumByShade(pixels, placeCount);
  const shades = {
    counts: counts.slice(0, shadeCount),
    channels: channelSums.map((sums) => takeMeans(sums, shadeCount)),
    places: places.subarray(0, placeCount),
    shadeOfPlace,
  };
  counts.fill(0, 0, shadeCount);
  for (let shade = 0; shade < shadeCount; shade++) shadeByKey[keys[shade]] = 0;
  return shades;
}
