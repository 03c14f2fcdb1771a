import { edgeOf, isBackward } from '../graph.js';

/**
 * What a profile makes of a way in one direction.
 *
 * @typedef {object} Rating
 * @property {boolean} isOpen
 * @property {boolean} isTooHard
 * @property {boolean} isTempting Someone who gets no directions might take it by mistake.
 * @property {number} effort The cost of a metre.
 * @property {number} climbTimes
 * @property {number} snapTimes
 * @property {string[]} warnings
 */

/** Where cost follows time, a second costs as much as this many metres. */
export const METRES_PER_SECOND = 10;
const KMH_PER_METRE_PER_SECOND = 3.6;

/** From here on, a way means pushing the bike or carrying the skis. */
const LAST_RESORT_EFFORT = 4;

const blankRating = () => ({
  isOpen: false,
  isTooHard: false,
  isTempting: false,
  effort: Infinity,
  climbTimes: 1,
  snapTimes: 1,
  warnings: [],
});

const CLOSED_RATING = Object.assign(blankRating(), { snapTimes: Infinity });

function applyRule(rating, { tooHard = false, times = 1, climbTimes = 1, snapTimes = 1, warn }) {
  rating.isTooHard ||= tooHard;
  rating.effort *= times;
  rating.climbTimes *= climbTimes;
  rating.snapTimes *= snapTimes;
  if (warn && !rating.warnings.includes(warn)) rating.warnings.push(warn);
}

function rateWay(profile, way, trip) {
  if (!(way.kind in profile.effort)) return CLOSED_RATING;
  const rating = blankRating();
  rating.effort = profile.effort[way.kind];
  for (const rule of profile.rules) {
    if (!rule.when(way, trip)) continue;
    if (rule.closed) return CLOSED_RATING;
    applyRule(rating, rule);
  }
  rating.isTempting = rating.effort < LAST_RESORT_EFFORT;
  if (profile.speedKmh) {
    rating.effort *= (METRES_PER_SECOND * KMH_PER_METRE_PER_SECOND) / profile.speedKmh(way);
  }
  rating.isOpen = !rating.isTooHard;
  return rating;
}

/**
 * @param {import('../graph.js').Graph} graph
 * @param {import('./profiles.js').Profile} profile
 * @param {import('../routeRequest.js').RouteOptions} options
 * @returns {(lane: number) => Rating}
 */
export function rateWays({ ways, edgeWays }, profile, options) {
  const [forward, backward] = [1, -1].map((direction) => {
    const trip = { ...options, direction };
    return ways.map((way) => rateWay(profile, way, trip));
  });
  return (lane) => (isBackward(lane) ? backward : forward)[edgeWays[edgeOf(lane)]];
}
