import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

/**
 * The colours in a tile, with those that hardly differ taken together. Clear pixels have none.
 * The next tile's shades reuse the same memory.
 *
 * @typedef {object} Shades
 * @property {Int32Array} counts How many of the sampled pixels have each shade.
 * @property {Float64Array[]} channels Each shade's mean red, green, blue and alpha.
 * @property {Int32Array} places The pixels that are not clear.
 * @property {Int32Array} shadeOfPlace In the same order.
 */

const PIXEL_COUNT = TILE_PIXELS * TILE_PIXELS;
const COLOR_BITS = 18;
const ALPHA_BITS = 4;
/** A shade's weight and colour come from its first pixel, and from one in so many of them all. */
const SAMPLE_EVERY = 5;

/** One more than the shade's number, so that 0 means "not seen yet". */
const shadeByKey = new Int32Array(1 << (COLOR_BITS + ALPHA_BITS));
const keys = new Int32Array(PIXEL_COUNT);
const counts = new Int32Array(PIXEL_COUNT);
const places = new Int32Array(PIXEL_COUNT);
const shadeOfPlace = new Int32Array(PIXEL_COUNT);
const channelSums = Array.from({ length: 4 }, () => new Int32Array(PIXEL_COUNT));
const [reds, greens, blues, alphas] = channelSums;

/** The first six bits of each colour, and the first four of alpha. */
const keyOf = (pixel) =>
  ((pixel >> 2) & 0o77) |
  ((pixel >> 4) & 0o7700) |
  ((pixel >> 6) & 0o770000) |
  ((pixel >>> (32 - ALPHA_BITS)) << COLOR_BITS);

/** @returns {number} The new count. A clear pixel's place is overwritten, which spares a branch. */
function addPlace(count, place, pixel) {
  places[count] = place;
  return count + +(pixel !== 0);
}

/** Most of an overlay is clear, so it is passed over four pixels at a time. */
function listPlaces(pixels) {
  let count = 0;
  for (let at = 0; at < PIXEL_COUNT; at += 4) {
    const first = pixels[at];
    const second = pixels[at + 1];
    const third = pixels[at + 2];
    const fourth = pixels[at + 3];
    if ((first | second | third | fourth) === 0) continue;
    count = addPlace(count, at, first);
    count = addPlace(count, at + 1, second);
    count = addPlace(count, at + 2, third);
    count = addPlace(count, at + 3, fourth);
  }
  return count;
}

function addToShade(shade, pixel) {
  reds[shade] += pixel & 0xff;
  greens[shade] += (pixel >> 8) & 0xff;
  blues[shade] += (pixel >> 16) & 0xff;
  alphas[shade] += pixel >>> 24;
  counts[shade]++;
}

function findShades(pixels, placeCount) {
  let shadeCount = 0;
  for (let i = 0; i < placeCount; i++) {
    const pixel = pixels[places[i]];
    const key = keyOf(pixel);
    let shade = shadeByKey[key] - 1;
    if (shade < 0) {
      shade = shadeCount++;
      keys[shade] = key;
      shadeByKey[key] = shadeCount;
      addToShade(shade, pixel);
    }
    shadeOfPlace[i] = shade;
  }
  return shadeCount;
}

function sampleShades(pixels, placeCount) {
  for (let i = 0; i < placeCount; i += SAMPLE_EVERY) addToShade(shadeOfPlace[i], pixels[places[i]]);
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
  const shadeCount = findShades(pixels, placeCount);
  sampleShades(pixels, placeCount);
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
