import { clamp } from '../numbers.js';
import { bearingDeg } from './distance.js';

/**
 * A line of two or more points, with the distance from its start to each.
 *
 * @typedef {{line: number[][], distances: ArrayLike<number>}} MeasuredLine
 */

/** The first index below `count` at which `isPast` holds, or `count`. It holds from there on. */
export function firstWhere(count, isPast) {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The value `valueOf(index)` that each point has, at a distance between two of them. */
export function valueAlong(distances, atM, valueOf) {
  const from = firstWhere(distances.length - 2, (i) => distances[i + 1] > atM);
  const share = (atM - distances[from]) / (distances[from + 1] - distances[from]) || 0;
  return valueOf(from) + (valueOf(from + 1) - valueOf(from)) * clamp(share, 0, 1);
}

/** @type {(path: MeasuredLine, atM: number) => import('./coordinates.js').Place} */
export const placeAlong = ({ line, distances }, atM) => ({
  lat: valueAlong(distances, atM, (i) => line[i][1]),
  lon: valueAlong(distances, atM, (i) => line[i][0]),
});

/** @type {(path: MeasuredLine, atM: number) => number | null} Null beside an unknown height. */
export function heightAlong({ line, distances }, atM) {
  const heightM = valueAlong(distances, atM, (i) => line[i][2] ?? NaN);
  return Number.isNaN(heightM) ? null : heightM;
}

export function bearingAlongDeg(path, fromM, toM) {
  const [from, to] = [placeAlong(path, fromM), placeAlong(path, toM)];
  return bearingDeg(from.lon, from.lat, to.lon, to.lat);
}
