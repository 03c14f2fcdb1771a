import { sumBy } from '../numbers.js';

/**
 * A track's points are `TrackPoint[][]`: a segment for each stretch between pauses. What is not
 * known about a point is absent.
 *
 * @typedef {object} TrackPoint
 * @property {number} lat
 * @property {number} lon
 * @property {number} [ele] Metres above sea level.
 * @property {string} [t] ISO time in UTC.
 * @property {number} [speedMs] As the receiver reported it.
 * @property {number} [accuracyM]
 */

const POINTS_PER_BATCH = 250;

export function countPoints(segments) {
  return sumBy(segments, (segment) => segment.length);
}

/**
 * A job that calls `visit(point, previous, index)` for every point. `previous` is undefined at the
 * start of a segment, and `index` runs on through the whole track.
 */
export function* visitPoints(segments, visit, batchSize = POINTS_PER_BATCH) {
  const count = countPoints(segments);
  let index = 0;
  for (const segment of segments) {
    let previous;
    for (let i = 0; i < segment.length; i++) {
      visit(segment[i], previous, index++);
      previous = segment[i];
      if (index % batchSize === 0) yield index / count;
    }
  }
}

/** @type {(point: TrackPoint) => import('../geo/coordinates.js').LinePoint} */
export const asLinePoint = (point) => [point.lon, point.lat, point.ele ?? null];
