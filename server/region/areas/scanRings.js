import { clamp } from '@tarnway/core/numbers';

/** For each row of the grid, the columns at which the rings cross it. */
function crossingsByRow(rings, rows) {
  const crossings = new Map();
  for (const xy of rings) {
    for (let at = 0; at + 2 < xy.length; at += 2) {
      const [fromX, fromY, toX, toY] = [xy[at], xy[at + 1], xy[at + 2], xy[at + 3]];
      const endRow = Math.min(Math.max(fromY, toY), rows);
      for (let row = Math.max(Math.ceil(Math.min(fromY, toY)), 0); row < endRow; row++) {
        if (!crossings.has(row)) crossings.set(row, []);
        crossings.get(row).push(fromX + ((toX - fromX) * (row - fromY)) / (toY - fromY));
      }
    }
  }
  return crossings;
}

/**
 * Finds the points of a grid that lie inside an odd number of rings.
 *
 * @param {number[][]} rings Closed, each `[x0, y0, x1, y1, …]` in columns and rows.
 * @param {{columns: number, rows: number}} grid
 * @returns {[start: number, end: number][]} Runs of points, which are numbered row by row.
 */
export function scanRings(rings, { columns, rows }) {
  const runs = [];
  for (const [row, xs] of crossingsByRow(rings, rows)) {
    const numberOf = (x) => row * columns + clamp(Math.ceil(x), 0, columns);
    xs.sort((a, b) => a - b);
    for (let i = 0; i < xs.length; i += 2) runs.push([numberOf(xs[i]), numberOf(xs[i + 1])]);
  }
  return runs;
}
