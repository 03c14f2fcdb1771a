/** A shade is stored as its red, green, blue and alpha, and then how many pixels have it. */
export const SHADE_FIELDS = 5;
export const COUNT = 4;

/** Pixels count as one shade when they agree in all but the last two bits of each colour. */
const COLOR_BITS = 18;
/** Alpha is told apart in sixteenths, and wholly clear pixels from all others. */
const ALPHA_STEPS = 17;

/** For each key, one more than the number of its shade in the tile at hand. */
const shadeByKey = new Int32Array(ALPHA_STEPS << COLOR_BITS);

function keyOf(pixel) {
  const color = ((pixel >> 2) & 0x3f) | ((pixel >> 4) & 0xfc0) | ((pixel >> 6) & 0x3f000);
  return ((((pixel >>> 24) + 15) >> 4) << COLOR_BITS) | color;
}

/**
 * Finds the shades in a tile, and replaces each pixel with the number of its own.
 * @param {import('../raster/pixels.js').Pixels} pixels
 * @returns {Float64Array} `SHADE_FIELDS` numbers for each shade.
 */
export function countShades(pixels) {
  const keys = [];
  const sums = [];
  for (let start = 0, end = 0; start < pixels.length; start = end) {
    const pixel = pixels[start];
    const key = keyOf(pixel);
    if (shadeByKey[key] === 0) {
      shadeByKey[key] = keys.push(key);
      sums.push(0, 0, 0, 0, 0);
    }
    const shade = shadeByKey[key] - 1;
    while (end < pixels.length && pixels[end] === pixel) pixels[end++] = shade;
    const run = end - start;
    const at = shade * SHADE_FIELDS;
    sums[at] += (pixel & 0xff) * run;
    sums[at + 1] += ((pixel >> 8) & 0xff) * run;
    sums[at + 2] += ((pixel >> 16) & 0xff) * run;
    sums[at + 3] += (pixel >>> 24) * run;
    sums[at + COUNT] += run;
  }
  for (const key of keys) shadeByKey[key] = 0;

  const shades = new Float64Array(sums);
  for (let at = 0; at < shades.length; at += SHADE_FIELDS) {
    for (let channel = 0; channel < COUNT; channel++) shades[at + channel] /= shades[at + COUNT];
  }
  return shades;
}
