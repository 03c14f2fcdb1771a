// The terrain grid is far coarser than the pixels. A cubic B-spline through it has no creases, so
// neither the shading nor the contours give the grid away.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { worldPixels } from '../tileView.js';
import { createKnots } from './createKnots.js';

/** A height field has a pixel to spare on each side, for the slopes at the tile's edge. */
export const FIELD_SIZE = TILE_PIXELS + 2;

/**
 * @typedef {object} HeightField
 * @property {Float64Array} heights `FIELD_SIZE` squared, NaN where unknown. The next field reuses it.
 * @property {number[]} metresPerPixel For each of its rows.
 */

/** Closer knots than this would show as noise. */
const LEAST_KNOT_SPACING_PX = 1.5;

const heights = new Float64Array(FIELD_SIZE * FIELD_SIZE);

/** The first of the four knots that bear on a position, and how much each one does. */
function spanAt(position) {
  const past = position - Math.floor(position);
  const ahead = 1 - past;
  const inner = (gap) => (gap * gap * (gap - 2)) / 2 + 2 / 3;
  const weights = [
    (ahead * ahead * ahead) / 6,
    inner(past),
    inner(ahead),
    (past * past * past) / 6,
  ];
  return { first: Math.floor(position) - 1, weights };
}

function spreadRow(knotAt, row, columnSpans) {
  const firstColumn = columnSpans[0].first;
  const knots = new Float64Array(columnSpans.at(-1).first + 4 - firstColumn);
  for (let at = 0; at < knots.length; at++) knots[at] = knotAt(firstColumn + at, row);
  const spread = new Float64Array(FIELD_SIZE);
  for (let x = 0; x < FIELD_SIZE; x++) {
    const { first, weights } = columnSpans[x];
    for (let i = 0; i < 4; i++) spread[x] += weights[i] * knots[first - firstColumn + i];
  }
  return spread;
}

function mixRows([first, second, third, fourth], weights, start) {
  const [ofFirst, ofSecond, ofThird, ofFourth] = weights;
  for (let x = 0; x < FIELD_SIZE; x++) {
    heights[start + x] =
      ofFirst * first[x] + ofSecond * second[x] + ofThird * third[x] + ofFourth * fourth[x];
  }
}

/**
 * The ground as it is drawn at one zoom. Positions are in world pixels.
 * @param {import('@tarnway/core/terrain/terrain').TerrainGrid} grid
 */
export function createSurface(grid, zoom) {
  const world = worldPixels(zoom);
  const samplesPerPixel = (360 * grid.samplesPerDegree) / world;
  const stride = Math.ceil(LEAST_KNOT_SPACING_PX * samplesPerPixel);
  const knotAt = createKnots(grid, stride);
  const spanAtDegrees = (degrees) =>
    spanAt((degrees * grid.samplesPerDegree - (stride - 1) / 2) / stride);
  const columnSpanAt = (x) => spanAtDegrees(worldXToLon(x / world) - grid.west);
  const rowSpanAt = (y) => spanAtDegrees(grid.north - worldYToLat(y / world));
  const metresPerPixelAt = (y) =>
    (360 * METRES_PER_DEGREE * longitudeScale(worldYToLat(y / world))) / world;

  return {
    heightAt(x, y) {
      const columns = columnSpanAt(x);
      const rows = rowSpanAt(y);
      let height = 0;
      for (let down = 0; down < 4; down++) {
        for (let across = 0; across < 4; across++) {
          const weight = rows.weights[down] * columns.weights[across];
          height += weight * knotAt(columns.first + across, rows.first + down);
        }
      }
      return height;
    },

    /** @type {(view: import('../tileView.js').TileView) => HeightField} */
    fieldOf({ left, top }) {
      const middlesFrom = (start) => Array.from({ length: FIELD_SIZE }, (_, i) => start + i - 0.5);
      const columnSpans = middlesFrom(left).map(columnSpanAt);
      const rowSpans = middlesFrom(top).map(rowSpanAt);
      const firstRow = rowSpans[0].first;
      const rows = Array.from({ length: rowSpans.at(-1).first + 4 - firstRow }, (_, i) =>
        spreadRow(knotAt, firstRow + i, columnSpans),
      );
      rowSpans.forEach(({ first, weights }, y) => {
        mixRows(rows.slice(first - firstRow, first - firstRow + 4), weights, y * FIELD_SIZE);
      });
      return { heights, metresPerPixel: middlesFrom(top).map(metresPerPixelAt) };
    },
  };
}
