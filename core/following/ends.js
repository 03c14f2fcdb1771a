import { placeGapM } from '../geo/distance.js';
import { placeAlong } from './course.js';
import { atEndWithinM, OFF_ROUTE_M } from './doubt.js';

const ARRIVAL_WITHIN_S = 2;
/** Where a line hooks round at its end, it is enough to come closer than usual from farther back. */
const HOOK = { alongShare: 3, gapShare: 2 / 3 };
const FINISH_M = 100;
/** A round trip is not over until this much of it was followed. */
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

export function isAtEnd(course, { atM, speedMs, fix, place, called }) {
  const leftM = course.lengthM - atM;
  const withinM = atEndWithinM(fix);
  if (leftM <= Math.max(withinM, ARRIVAL_WITHIN_S * speedMs)) return true;
  const isPastLastTurn = called.turn >= course.steps.length - 2;
  return (
    isPastLastTurn &&
    leftM <= HOOK.alongShare * withinM &&
    placeGapM(place, endOf(course)) <= HOOK.gapShare * withinM
  );
}

/** Whoever comes to the start of a round trip along its last stretch has not finished it. */
export const isYetToSetOff = (course, { followedM }) =>
  !isTiny(course) &&
  followedM < Math.min(course.lengthM * ROUND_TRIP.leastShare, ROUND_TRIP.enoughM) &&
  placeGapM(placeAlong(course, 0), endOf(course)) <= ROUND_TRIP.endsWithinM;
