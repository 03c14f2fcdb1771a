import { atZoom } from '../paint/rules.js';
import { inkOf } from '../raster/pixels.js';
import { remember } from '../remember.js';
import { PIXELS_PER_POINT } from '../tileView.js';
import { createTypesetter } from './lettering.js';
import { shieldSign, symbolSign } from './signs.js';

/**
 * Lengths are in points. A size or padding may be `{zoom: points, …}`.
 *
 * @typedef {import('../paint/rules.js').Rule} LabelRule
 * @property {string} color
 * @property {number} [size] Without one, only the symbol is drawn.
 * @property {import('./fonts.js').Face} [face]
 * @property {number} [spacing] Added between letters.
 * @property {number} [padding] Kept clear of other labels.
 * @property {{name: string, size: number, clearance?: number}} [symbol] `clearance` is how far from
 *   its middle all lettering stays.
 * @property {string} [shield] The colour of a plate behind the text.
 * @property {number} [lift] How far above a line its name runs.
 * @property {number} [every] How often it is repeated along a line.
 * @property {number} [apart] The least distance between two labels with the same words.
 */

const USUAL = { face: 'medium', size: 0, spacing: 0, padding: 2, lift: 0, every: 220, apart: 0 };
const SYMBOL_GAP = 1;
const NOTE_SCALE = 0.88;
const SHIELD_HEIGHT = 1.4;

const shieldsOfHeight = remember((height) => remember((width) => shieldSign(width, height)));

/** A label rule at one zoom: in pixels, with its inks and type made ready. */
export function lookOf(givenRule, order, halo, zoom) {
  const rule = { ...USUAL, ...givenRule };
  const pixelsOf = (points) => atZoom(points, zoom) * PIXELS_PER_POINT;
  const size = Math.round(pixelsOf(rule.size));
  const type = {
    face: rule.face,
    size,
    haloWidth: pixelsOf(halo.width),
    spacing: pixelsOf(rule.spacing),
  };
  const haloInk = inkOf(halo.color, halo.opacity);
  const inks = { body: inkOf(rule.color), halo: rule.shield ? null : haloInk };
  const shieldHeight = 2 * Math.round((size * SHIELD_HEIGHT) / 2);

  return {
    order,
    inks,
    set: size > 0 && createTypesetter(type),
    setNote: size > 0 && createTypesetter({ ...type, size: Math.round(size * NOTE_SCALE) }),
    padding: pixelsOf(rule.padding),
    lift: pixelsOf(rule.lift),
    every: pixelsOf(rule.every),
    apart: pixelsOf(rule.apart),
    symbol: rule.symbol && {
      inks,
      sign: symbolSign(rule.symbol.name, pixelsOf(rule.symbol.size), type.haloWidth / 2),
      size: pixelsOf(rule.symbol.size),
      clearance: pixelsOf(rule.symbol.clearance ?? rule.symbol.size / 2 + SYMBOL_GAP),
    },
    shield: rule.shield && {
      inks: { body: inkOf(rule.shield), halo: inkOf(rule.color) },
      signOf: shieldsOfHeight(shieldHeight),
      height: shieldHeight,
    },
  };
}
