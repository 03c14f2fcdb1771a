import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

/**
 * @typedef {Int32Array} Pixels A tile, row by row. A pixel's bytes are red, green, blue and alpha,
 *   with the colours premultiplied by alpha.
 * @typedef {{color: number, strength: number}} Ink An opaque pixel, and how much of it covers what
 *   lies below, from 0 to `FULL`.
 */

/** Shares are whole numbers out of this, so that blending shifts instead of dividing. */
export const FULL = 256;

/** A share of a share. */
export const shareOf = (cover, strength) => (cover * strength) >> 8;

const RED_AND_BLUE = 0x00ff00ff;

/** @returns {Pixels} */
export const clearPixels = () => new Int32Array(TILE_PIXELS * TILE_PIXELS);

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
  return ((redBlue >>> 8) & RED_AND_BLUE) | (greenAlpha & ~RED_AND_BLUE);
}
