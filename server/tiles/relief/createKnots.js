import { gridSpacingM, NO_HEIGHT } from '@tarnway/core/terrain/terrain';

/**
 * A B-spline rounds off ridges, which would understate how steep their sides are. Moving a knot
 * this share of the way away from its neighbours' mean brings the surface back to the samples.
 */
const SHARPENING = 2 / 3;
/** On level ground the bumps are radar noise and roofs, so knots move toward their neighbours. */
const SMOOTHING = -0.8;
/** The rise over run from which ground counts as wholly steep. */
const STEEP = 0.2;
const MOST_SAMPLES_ACROSS = 4;

/**
 * @param {import('@tarnway/core/terrain/terrain').TerrainGrid} grid
 * @param {number} stride How many samples lie between knots.
 * @returns {(column: number, row: number) => number} A knot's height, or NaN.
 */
export function createKnots(grid, stride) {
  const { heights, columns, rows } = grid;
  const steepRise = STEEP * 2 * gridSpacingM(grid);
  const step = Math.ceil(stride / MOST_SAMPLES_ACROSS);

  function sampleAt(column, row) {
    const inRow = Math.min(Math.max(row, 0), rows - 1);
    const height = heights[inRow * columns + Math.min(Math.max(column, 0), columns - 1)];
    return height === NO_HEIGHT ? NaN : height;
  }

  function adjustedSample(column, row) {
    const own = sampleAt(column, row);
    const west = sampleAt(column - 1, row);
    const east = sampleAt(column + 1, row);
    const north = sampleAt(column, row - 1);
    const south = sampleAt(column, row + 1);
    const rise = Math.max(own, west, east, north, south) - Math.min(own, west, east, north, south);
    const push = SMOOTHING + (SHARPENING - SMOOTHING) * Math.min(rise / steepRise, 1) ** 2;
    return own + push * (own - (west + east + north + south) / 4);
  }

  function blockMean(column, row) {
    let sum = 0;
    let count = 0;
    for (let down = 0; down < stride; down += step) {
      for (let across = 0; across < stride; across += step) {
        sum += sampleAt(column * stride + across, row * stride + down);
        count++;
      }
    }
    return sum / count;
  }

  return stride === 1 ? adjustedSample : blockMean;
}
