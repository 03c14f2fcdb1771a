/**
 * @typedef {Int32Array} Pixels A tile, row by row. A pixel's bytes are red, green, blue and alpha,
 *   with the colours premultiplied by alpha.
 * @typedef {{color: number, strength: number}} Ink An opaque pixel, and how much of it covers what
 *   lies below, from 0 to `FULL`.
 */

/** Shares are whole numbers out of this, so that blending shifts instead of dividing. */
export const FULL = 256;
export const FULL_BITS = 8;

const RED_AND_BLUE = 0x00ff00ff;
const OPAQUE = 255;

/** @returns {Ink} From `#RRGGBB` and an opacity from 0 to 1. */
export function inkOf(hex, opacity = 1) {
  const color = Buffer.from(`${hex.slice(1)}ff`, 'hex').readInt32LE();
  return { color, strength: Math.round(opacity * FULL) };
}

/** Lays `share` of a colour over a pixel, two channels to a multiplication. */
export function blend(under, color, share) {
  const rest = FULL - share;
  const redBlue = Math.imul(color & RED_AND_BLUE, share) + Math.imul(under & RED_AND_BLUE, rest);
  const greenAlpha =
    Math.imul((color >>> 8) & RED_AND_BLUE, share) + Math.imul((under >>> 8) & RED_AND_BLUE, rest);
  return ((redBlue >>> FULL_BITS) & RED_AND_BLUE) | (greenAlpha & ~RED_AND_BLUE);
}

/** Undoes the premultiplication in place, and returns the same memory as image files want it. */
export function toStraightRgba(pixels) {
  const bytes = new Uint8ClampedArray(pixels.buffer);
  for (let at = 0; at < bytes.length; at += 4) {
    const alpha = bytes[at + 3];
    if (alpha === 0 || alpha === OPAQUE) continue;
    const gain = OPAQUE / alpha;
    bytes[at] *= gain;
    bytes[at + 1] *= gain;
    bytes[at + 2] *= gain;
  }
  return bytes;
}
