import FlatQueue from 'flatqueue';
import { longitudeScale, METRES_PER_DEGREE } from './distance.js';
import { squaredGapToSegment } from './segment.js';

/** `thinLine` looks at no more than this many points for each one that it keeps. */
const CANDIDATES_PER_POINT = 10;

function farthestBetween(xy, first, last) {
  const ax = xy[2 * first];
  const ay = xy[2 * first + 1];
  const bx = xy[2 * last];
  const by = xy[2 * last + 1];
  let index = first;
  let squaredGap = 0;
  for (let i = first + 1; i < last; i++) {
    const candidate = squaredGapToSegment(xy[2 * i], xy[2 * i + 1], ax, ay, bx, by);
    if (candidate > squaredGap) {
      index = i;
      squaredGap = candidate;
    }
  }
  return { first, index, last, squaredGap };
}

/**
 * Douglas–Peucker on a flat plane, largest bends first.
 *
 * @param {ArrayLike<number>} xy `[x0, y0, x1, y1, …]`
 * @param {number} tolerance How far a dropped point may lie from the result, in the units of `xy`.
 * @param {number} [maxPoints] Stops at this many, even if the tolerance is not yet met.
 * @returns {number[]} The indexes of the points to keep, in order.
 */
export function simplifiedIndexes(xy, tolerance, maxPoints = Infinity) {
  const count = xy.length / 2;
  if (count <= 2) return Array.from({ length: count }, (_, index) => index);
  const kept = [0, count - 1];
  const bends = new FlatQueue();
  const examine = (first, last) => {
    const bend = farthestBetween(xy, first, last);
    if (bend.squaredGap > tolerance * tolerance) bends.push(bend, -bend.squaredGap);
  };
  examine(0, count - 1);
  while (bends.length > 0 && kept.length < maxPoints) {
    const { first, index, last } = bends.pop();
    kept.push(index);
    examine(first, index);
    examine(index, last);
  }
  return kept.sort((a, b) => a - b);
}

/** A `[lon, lat, ele]` line with fewer points, for drawing. Figures come from the whole line. */
export function simplifyLine(line, toleranceM, maxPoints = Infinity) {
  if (line.length <= 2) return line;
  const metresPerLon = METRES_PER_DEGREE * longitudeScale(line[0][1]);
  const xy = new Float64Array(2 * line.length);
  for (let i = 0; i < line.length; i++) {
    xy[2 * i] = line[i][0] * metresPerLon;
    xy[2 * i + 1] = line[i][1] * METRES_PER_DEGREE;
  }
  return simplifiedIndexes(xy, toleranceM, maxPoints).map((index) => line[index]);
}

/** The shape of a line in at most `maxPoints`, at a cost that does not grow with the line. */
export function thinLine(line, maxPoints) {
  if (line.length <= maxPoints) return line;
  const stride = Math.ceil(line.length / (maxPoints * CANDIDATES_PER_POINT));
  const candidates = [];
  for (let i = 0; i < line.length - 1; i += stride) candidates.push(line[i]);
  candidates.push(line[line.length - 1]);
  return simplifyLine(candidates, 0, maxPoints);
}
