import { offsetLine } from '../raster/offsetLine.js';
import { inkOf } from '../raster/pixels.js';
import { beginLevel, drawLines, NO_INK } from '../raster/strokes.js';
import { compileDashes } from '../raster/tracing.js';
import { boxOfView, PIXELS_PER_POINT } from '../tileView.js';
import { atZoom, ruleApplies } from './rules.js';

/**
 * Lengths are in points, and are multiplied by `growth` at the tile's zoom.
 *
 * @typedef {import('./rules.js').Rule} LineRule
 * @property {string} color
 * @property {number} width
 * @property {number | Record<number, number>} [growth]
 * @property {number} [opacity]
 * @property {number[]} [dash]
 * @property {number} [offset] To the right of the line's direction.
 * @property {string} [casing] The colour of a rim on both sides.
 * @property {number} [casingOpacity]
 * @property {string} [parapet] The colour of a bridge's sides.
 */

export const CASING_PX = { 9: 0.6, 13: 1, 16: 1.3, 18: 1.6 };
const PARAPET_PX = 1.5;
const FIRST_PARAPET_ZOOM = 14;
const TUNNEL_OPACITY = 0.4;
const TUNNEL_WALL_DASHES = compileDashes([7, 5]);

/** A line thinner than a pixel is drawn one pixel wide, and fainter. */
function plainStroke({ color, width, opacity = 1, offset = 0, dashes }) {
  const ink = inkOf(color, opacity * Math.min(width, 1));
  return { ink, width: Math.max(width, 1), offset, dashes };
}

function bothSides(line, side) {
  const offset = (line.width + side.width) / 2;
  return [plainStroke({ ...side, offset }), plainStroke({ ...side, offset: -offset })];
}

function casedStrokes(line, { casing, casingOpacity }, casingWidth) {
  if (!casing) return [plainStroke(line)];
  const width = Math.max(line.width, 1) + 2 * casingWidth;
  const rim = { ink: inkOf(casing, casingOpacity), width: casingWidth };
  const cased = { ...plainStroke(line), width, casing: rim };
  // The casing runs on through the gaps between dashes.
  return line.dashes ? [{ ...cased, ink: NO_INK, dashes: undefined }, plainStroke(line)] : [cased];
}

function tunnelStrokes(line, { casing }, casingWidth) {
  const wall = { color: casing, width: casingWidth, dashes: TUNNEL_WALL_DASHES };
  const faded = plainStroke({ ...line, opacity: line.opacity * TUNNEL_OPACITY });
  return casing && !line.dashes ? [faded, ...bothSides(line, wall)] : [faded];
}

function lineAtZoom({ color, width, growth = 1, opacity = 1, offset = 0, dash }, zoom) {
  const scale = atZoom(growth, zoom) * PIXELS_PER_POINT;
  const dashes = dash && compileDashes(dash.map((length) => length * scale));
  return { color, opacity, dashes, width: width * scale, offset: atZoom(offset, zoom) * scale };
}

function strokesOf(rule, level, zoom) {
  const line = lineAtZoom(rule, zoom);
  const casingWidth = atZoom(CASING_PX, zoom);
  if (level < 0) return tunnelStrokes(line, rule, casingWidth);
  if (level === 0 || !rule.parapet) return casedStrokes(line, rule, casingWidth);
  const parapet = { color: rule.parapet, opacity: rule.casingOpacity, width: PARAPET_PX };
  if (!line.dashes) return [...bothSides(line, parapet), plainStroke(line)];
  const deck = { color: '#FFFFFF', width: line.width + 2 * casingWidth };
  return [...bothSides(deck, parapet), plainStroke(deck), plainStroke(line)];
}

/** A pen draws one rule on one level. */
function preparePens(rules, zoom, allTraits) {
  const pens = [];
  const pensByTraits = new Map(allTraits.map((traits) => [traits, []]));
  for (const rule of rules) {
    const penByLevel = new Map();
    for (const traits of allTraits.filter((each) => ruleApplies(rule, each, zoom))) {
      const level = zoom < FIRST_PARAPET_ZOOM ? Math.min(traits.level, 0) : traits.level;
      if (!penByLevel.has(level)) {
        penByLevel.set(level, { level, strokes: strokesOf(rule, level, zoom) });
      }
      pensByTraits.get(traits).push(penByLevel.get(level));
    }
    pens.push(...penByLevel.values());
  }
  return { pens, pensByTraits };
}

function drawWithPen(pixels, { strokes }, middles) {
  for (const stroke of strokes) {
    const lines = stroke.offset ? middles.map((xy) => offsetLine(xy, stroke.offset)) : middles;
    drawLines(pixels, lines, stroke);
  }
}

/** Draws tunnels, then the ground, then bridges; and on each level its rules in their order. */
export function lineCoat({ rules }, { zoom, features }) {
  const { pens, pensByTraits } = preparePens(rules, zoom, features.allTraits);
  const levels = [...new Set(pens.map((pen) => pen.level))].sort((a, b) => a - b);
  const reaches = pens
    .flatMap((pen) => pen.strokes)
    .map(({ width, offset }) => width / 2 + 2 * Math.abs(offset));
  const margin = Math.ceil(Math.max(0, ...reaches)) + 1;
  const linesIn = features.select('lines', (traits) => pensByTraits.get(traits).length > 0);

  return ({ pixels, view }) => {
    const linesByPen = new Map(pens.map((pen) => [pen, []]));
    for (const { traits, parts } of linesIn(boxOfView(view, margin), view)) {
      for (const pen of pensByTraits.get(traits)) linesByPen.get(pen).push(parts[0]);
    }
    for (const level of levels) {
      const used = pens.filter((pen) => pen.level === level && linesByPen.get(pen).length > 0);
      if (used.length > 0) beginLevel();
      for (const pen of used) drawWithPen(pixels, pen, linesByPen.get(pen));
    }
  };
}
