// Loops over pixels copy what they use from here into constants of their own, because V8 looks an
// import up again at each use.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';

/**
 * @typedef {Int32Array} Pixels A tile, row by row. A pixel's bytes are red, green, blue and alpha,
 *   with the colours premultiplied by alpha.
 * @typedef {{color: number, strength: number}} Ink An opaque pixel, and how much of it covers what
 *   lies below, from 0 to `FULL`.
 */

const SHARE_BITS = 8;
/** Shares are whole numbers out of this, so that blending shifts instead of dividing. */
export const FULL = 1 << SHARE_BITS;

/** A share of a share. */
export const shareOf = (cover, strength) => Math.imul(cover, strength) >> SHARE_BITS;

/** `Math.max(whole, 0)` without a branch, which the processor would guess wrong at every edge. */
export const atLeastZero = (whole) => whole & ~(whole >> 31);

/** 1 for a whole number above zero, else 0, and likewise without a branch. */
export const isPositive = (whole) => -whole >>> 31;

export const alphaOf = (pixel) => pixel >>> 24;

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
  const rest = (1 << SHARE_BITS) - share;
  const redBlue = Math.imul(color & RED_AND_BLUE, share) + Math.imul(under & RED_AND_BLUE, rest);
  const greenAlpha =
    Math.imul((color >>> 8) & RED_AND_BLUE, share) + Math.imul((under >>> 8) & RED_AND_BLUE, rest);
  return ((redBlue >>> 8) & RED_AND_BLUE) | (greenAlpha & ~RED_AND_BLUE);
}
