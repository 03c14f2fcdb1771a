import { gridSpacingM, NO_HEIGHT } from '@tarnway/core/terrain/terrain';

/** Marks a sample that its tile lacks, apart from those of a missing tile, which stay unknown. */
export const VOID = NO_HEIGHT + 1;

/** Farther than this from any measured height, a filled one would be a mere guess. */
const MAX_REACH_M = 5000;
const SMOOTHING_PASSES = 20;

function neighboursOf(at, { columns, heights }) {
  const neighbours = [];
  if (at % columns > 0) neighbours.push(at - 1);
  if (at % columns < columns - 1) neighbours.push(at + 1);
  if (at >= columns) neighbours.push(at - columns);
  if (at + columns < heights.length) neighbours.push(at + columns);
  return neighbours;
}

/** The mean of the known neighbours, or NaN if there is none. */
function meanAround(at, grid) {
  let sum = 0;
  let count = 0;
  for (const neighbour of neighboursOf(at, grid)) {
    if (grid.heights[neighbour] <= VOID) continue;
    sum += grid.heights[neighbour];
    count++;
  }
  return Math.round(sum / count);
}

/**
 * Fills each void from its rim inwards, then smooths the patch so that no crease shows.
 * @returns {number} How many samples were filled.
 */
export function fillVoids(grid) {
  const { heights } = grid;
  let rim = [];
  for (let at = heights.indexOf(VOID); at >= 0; at = heights.indexOf(VOID, at + 1)) {
    if (!Number.isNaN(meanAround(at, grid))) rim.push(at);
  }

  const layers = [];
  while (rim.length > 0 && layers.length * gridSpacingM(grid) < MAX_REACH_M) {
    const means = rim.map((at) => meanAround(at, grid));
    rim.forEach((at, i) => (heights[at] = means[i]));
    layers.push(rim);
    const around = rim.flatMap((at) => neighboursOf(at, grid));
    rim = [...new Set(around.filter((at) => heights[at] === VOID))];
  }

  const filled = layers.flat();
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) {
    for (const at of filled) heights[at] = meanAround(at, grid);
  }
  for (let at = 0; at < heights.length; at++) if (heights[at] === VOID) heights[at] = NO_HEIGHT;
  return filled.length;
}
