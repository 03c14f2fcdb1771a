import { placeAlong } from '../geo/along.js';
import { placeGapM } from '../geo/distance.js';
import { atEndWithinM, OFF_ROUTE_M } from './doubt.js';

const ARRIVAL_WITHIN_S = 2;
/**
 * Where a line hooks round at its end, it is enough to come closer than usual from farther back.
 * And whoever comes to rest near the end is there, though the receiver may have drifted.
 */
const HOOK = { alongShare: 3, gapShare: 2 / 3 };
const AT_REST = { alongShare: 3, gapShare: 1.5, belowMs: 0.3 };
const FINISH_M = 100;
/** By way of the end, a stride may be this much longer than straight on. That allows a right angle. */
const PASSING = { detourShare: 1.5, longestM: 500 };
/** A round trip that was joined on the way is not over until this much of it was followed. */
const ROUND_TRIP = { endsWithinM: 80, leastShare: 0.25, enoughM: 1000 };

const isTiny = ({ lengthM }) => lengthM <= 2 * FINISH_M;
const endOf = (course) => placeAlong(course, course.lengthM);

/** Whether the user is yet to come to a route that starts somewhere else. */
export const isBeforeStart = ({ status, slackM }) => status === 'joining' && slackM === null;

/** The nearest of the spots. But whoever stands at the finish means the start. */
export function spotToJoin(course, place, spots) {
  const isFinish = ({ atM }) => atM > course.lengthM - FINISH_M;
  if (isTiny(course) || !isFinish(spots[0])) return spots[0];
  const other = spots.find((spot) => !isFinish(spot) && spot.gapM <= OFF_ROUTE_M);
  return other ?? { atM: 0, gapM: placeGapM(place, placeAlong(course, 0)) };
}

export const isAtStart = (atM, fix) => atM <= 2 * atEndWithinM(fix);

export function isAtEnd(course, { atM, speedMs, fix, place, called }) {
  const leftM = course.lengthM - atM;
  const withinM = atEndWithinM(fix);
  if (leftM <= Math.max(withinM, ARRIVAL_WITHIN_S * speedMs)) return true;
  const isPastLastTurn = called.turn >= course.steps.length - 2;
  const { alongShare, gapShare } = Math.abs(speedMs) < AT_REST.belowMs ? AT_REST : HOOK;
  return (
    isPastLastTurn &&
    leftM <= alongShare * withinM &&
    placeGapM(place, endOf(course)) <= Math.min(gapShare * withinM, OFF_ROUTE_M)
  );
}

/**
 * With fixes far apart, the end can be reached between two of them: on the way from one to the
 * other, or by a last hook where both lie beside it.
 */
export function hasReachedEnd(course, before, { place, movedM, reachM }) {
  const leftM = course.lengthM - before.atM;
  if (before.status !== 'following' || leftM > Math.min(reachM, PASSING.longestM)) return false;
  const [earlierGapM, gapM] = [before.place, place].map((one) => placeGapM(one, endOf(course)));
  const hasPassed = leftM <= movedM && leftM + gapM <= PASSING.detourShare * movedM;
  return hasPassed || Math.max(earlierGapM, gapM) <= OFF_ROUTE_M;
}

/** Whoever comes to the start of a round trip along its last stretch has not finished it. */
export function isYetToSetOff(course, { followedM, wasAtStart }) {
  const enoughM = wasAtStart ? 2 * FINISH_M : ROUND_TRIP.enoughM;
  return (
    !isTiny(course) &&
    followedM < Math.min(course.lengthM * ROUND_TRIP.leastShare, enoughM) &&
    placeGapM(placeAlong(course, 0), endOf(course)) <= ROUND_TRIP.endsWithinM
  );
}
