import { longitudeScale, METRES_PER_DEGREE } from '../geo/distance.js';
import { nearestFraction } from '../geo/segment.js';

/**
 * @typedef {object} Spot Where the line is nearer to a place than it is just before and after.
 * @property {number} index The point at which its segment starts.
 * @property {number} atM
 * @property {number} gapM From the place.
 */

// Only so much of the line is looked at, whatever its length.
const POINTS_AROUND_PROGRESS = 24;
const NEAREST_STRETCHES = 6;

function stretchesToSearch({ line, index }, place, progressIndex) {
  const aroundProgress = {
    first: Math.max(progressIndex - POINTS_AROUND_PROGRESS, 0),
    last: Math.min(progressIndex + POINTS_AROUND_PROGRESS, line.length - 1),
  };
  const stretches = [aroundProgress, ...index.stretchesNearest(place, NEAREST_STRETCHES)];
  const joined = [];
  for (const stretch of stretches.sort((a, b) => a.first - b.first)) {
    const before = joined[joined.length - 1];
    if (before?.last >= stretch.first) before.last = Math.max(before.last, stretch.last);
    else joined.push(stretch);
  }
  return joined;
}

function spotsOn({ line, distances }, { lat, lon }, { first, last }) {
  const metresPerLon = METRES_PER_DEGREE * longitudeScale(lat);
  const spots = [];
  let ax = (line[first][0] - lon) * metresPerLon;
  let ay = (line[first][1] - lat) * METRES_PER_DEGREE;
  let wasClosing = true;
  for (let index = first; index < last; index++) {
    const bx = (line[index + 1][0] - lon) * metresPerLon;
    const by = (line[index + 1][1] - lat) * METRES_PER_DEGREE;
    const share = nearestFraction(0, 0, ax, ay, bx, by);
    const isSpot = share === 1 ? index === last - 1 : share > 0 || wasClosing;
    if (isSpot) {
      spots.push({
        index,
        atM: distances[index] + (distances[index + 1] - distances[index]) * share,
        gapM: Math.hypot(ax + (bx - ax) * share, ay + (by - ay) * share),
      });
    }
    wasClosing = share === 1;
    ax = bx;
    ay = by;
  }
  return spots;
}

/**
 * Each leg of a hairpin has its own spot, and so has each direction of an out-and-back.
 *
 * @returns {Spot[]} At least one, nearest first.
 */
export function spotsNear(course, place, progressIndex) {
  return stretchesToSearch(course, place, progressIndex)
    .flatMap((stretch) => spotsOn(course, place, stretch))
    .sort((a, b) => a.gapM - b.gapM);
}
