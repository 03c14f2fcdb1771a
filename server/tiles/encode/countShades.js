import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

/**
 * The colours in a tile, with those that hardly differ taken together. Clear pixels have none.
 * The next tile's shades reuse the same memory.
 *
 * @typedef {object} Shades
 * @property {Int32Array} counts How many pixels have each shade.
 * @property {Float64Array[]} channels Each shade's mean red, green, blue and alpha.
 * @property {Int32Array} runStarts Where each run of equal pixels within a row starts.
 * @property {Int32Array} shadeOfRun Negative for a clear one.
 */

const SIZE = TILE_PIXELS;
const PIXEL_COUNT = SIZE * SIZE;
const NO_SHADE = -1;
const COLOR_BITS = 18;
const ALPHA_BITS = 4;

/** One more than the shade's number, so that 0 means "not seen yet". */
const shadeByKey = new Int32Array(1 << (COLOR_BITS + ALPHA_BITS));
const keys = new Int32Array(PIXEL_COUNT);
const counts = new Int32Array(PIXEL_COUNT);
const runStarts = new Int32Array(PIXEL_COUNT + 1);
const shadeOfRun = new Int32Array(PIXEL_COUNT);
const channelSums = Array.from({ length: 4 }, () => new Int32Array(PIXEL_COUNT));
const [reds, greens, blues, alphas] = channelSums;

/** The first six bits of each colour, and the first four of alpha. */
function keyOf(pixel) {
  const color = ((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);
  return ((pixel >>> (32 - ALPHA_BITS)) << COLOR_BITS) | color;
}

function listRunsInRow(pixels, rowStart, runsBefore) {
  let runCount = runsBefore;
  let previous = ~pixels[rowStart];
  for (let place = rowStart; place < rowStart + SIZE; place++) {
    const pixel = pixels[place];
    if (pixel !== previous) runStarts[runCount++] = place;
    previous = pixel;
  }
  return runCount;
}

function listRuns(pixels) {
  let runCount = 0;
  for (let row = 0; row < SIZE; row++) runCount = listRunsInRow(pixels, row * SIZE, runCount);
  runStarts[runCount] = PIXEL_COUNT;
  return runCount;
}

function sumByShade(pixels, runCount) {
  let shadeCount = 0;
  for (let run = 0; run < runCount; run++) {
    const pixel = pixels[runStarts[run]];
    shadeOfRun[run] = NO_SHADE;
    if (pixel === 0) continue;
    const key = keyOf(pixel);
    if (shadeByKey[key] === 0) {
      keys[shadeCount++] = key;
      shadeByKey[key] = shadeCount;
    }
    const shade = shadeByKey[key] - 1;
    const length = runStarts[run + 1] - runStarts[run];
    shadeOfRun[run] = shade;
    reds[shade] += (pixel & 0xff) * length;
    greens[shade] += ((pixel >> 8) & 0xff) * length;
    blues[shade] += ((pixel >> 16) & 0xff) * length;
    alphas[shade] += (pixel >>> 24) * length;
    counts[shade] += length;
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
  const runCount = listRuns(pixels);
  const shadeCount = sumByShade(pixels, runCount);
  const shades = {
    counts: counts.slice(0, shadeCount),
    channels: channelSums.map((sums) => takeMeans(sums, shadeCount)),
    runStarts,
    shadeOfRun: shadeOfRun.subarray(0, runCount),
  };
  counts.fill(0, 0, shadeCount);
  for (let shade = 0; shade < shadeCount; shade++) shadeByKey[keys[shade]] = 0;
  return shades;
}
