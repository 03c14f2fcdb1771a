import { estimateTimeS } from '../activities.js';
import { placeAlong } from '../geo/along.js';
import { bearingDeg, placeGapM } from '../geo/distance.js';
import { isUsableFix } from '../tracks/fix.js';
import { calledBefore, giveCues, NONE_CALLED } from './cues.js';
import { directionAt, forwardsFrom, isBackwards, isWrongWay } from './direction.js';
import { OFF_ROUTE_M, steadyPlace } from './doubt.js';
import {
  hasReachedEnd,
  isAtEnd,
  isAtStart,
  isBeforeStart,
  isYetToSetOff,
  spotToJoin,
} from './ends.js';
import { guessAgain } from './guesses.js';
import { spotsNear } from './spots.js';

/**
 * @typedef {object} Progress All that following remembers. It is plain JSON.
 * @property {'joining' | 'following' | 'offRoute' | 'arrived'} status `joining` lasts until the user
 *   first reaches the line.
 * @property {number | null} slackM See `beginFollowing`.
 * @property {object | null} fix The latest good one.
 * @property {{lat: number, lon: number} | null} place The fixes, steadied.
 * @property {number} speedMs
 * @property {number} atM
 * @property {number} nearestM Where the line is nearest, be it ahead or behind.
 * @property {import('./guesses.js').Guess[]} guesses
 * @property {{fromM: number, toM: number} | null} leap A jump along the line that may yet turn out
 *   to be a mere crossing of it.
 * @property {number} followedM The distance gone along the line, less the leaps.
 * @property {boolean} wasAtStart
 * @property {import('./direction.js').Direction} direction
 * @property {number | null} doubtS For how long the fixes have contradicted `status`.
 * @property {{turn: number, early: number, atM: number}} called The last steps that were cued.
 * @property {string[]} warnedIds
 *
 * @typedef {object} GuidanceEvent
 * @property {'started' | 'away' | 'turn' | 'hazard' | 'wrongWay' | 'offRoute' | 'backOnRoute'
 *   | 'arrived'} type
 * @property {import('./course.js').Step} [step] Of a turn, and `after` if another follows at once.
 * @property {import('./course.js').Hazard} [hazard]
 * @property {number} [inM] How far ahead the turn or hazard is. 0 means now.
 * @property {ReturnType<typeof wayBackOf>} [wayBack] With `away` and `offRoute`.
 */

const OFF_ROUTE_S = 10;
const SURELY_BACK_M = 25;
/** One stray fix on each side of a tunnel is not ten seconds off the route. It takes a third. */
const SILENCE = { longerThanS: 30, countsAsS: 5 };
const LEAP = { leastM: 200, provenAfterM: 100 };
const SPEED_MEMORY_S = { reported: 3, derived: 15 };

const usualSpeedMs = ({ activity }) => 1 / estimateTimeS(activity, 1, 0);

/**
 * @param {import('./course.js').Course} course
 * @param {number | null} [slackM] For a route that was planned from where the user stands: how far
 *   that is from its line. Without it, nobody is off a route that they have not yet reached.
 * @returns {Progress}
 */
export const beginFollowing = (course, slackM = null) => ({
  status: 'joining',
  slackM,
  fix: null,
  place: null,
  speedMs: usualSpeedMs(course),
  atM: 0,
  nearestM: 0,
  guesses: [{ index: 0, atM: 0, cost: 0 }],
  leap: null,
  followedM: 0,
  wasAtStart: false,
  direction: forwardsFrom(0),
  doubtS: null,
  called: NONE_CALLED,
  warnedIds: [],
});

/** The straight line from the user to the nearest place on the route. */
export function wayBackOf(course, progress) {
  const { fix, nearestM } = progress;
  const place = placeAlong(course, nearestM);
  const directionDeg = bearingDeg(fix.lon, fix.lat, place.lon, place.lat);
  const goal = nearestM === 0 && isBeforeStart(progress) ? 'start' : 'route';
  return { goal, place, distanceM: placeGapM(fix, place), directionDeg };
}

function strideTo(course, { fix: last, place: from, speedMs }, fix) {
  if (!last) return { place: fix, movedM: 1, elapsedS: 1, reachM: 0 };
  const elapsedS = (fix.timeMs - last.timeMs) / 1000;
  const likelyM = Math.max(speedMs, usualSpeedMs(course)) * elapsedS;
  const place = steadyPlace(from, fix, likelyM);
  return { place, movedM: placeGapM(from, place), elapsedS, reachM: 2 * likelyM };
}

function isAway({ status, slackM }, gapM) {
  const allowedM = status === 'joining' ? (slackM ?? Infinity) : 0;
  return gapM > allowedM + OFF_ROUTE_M;
}

function judgeStatus(progress, gapM, { elapsedS }) {
  const { status } = progress;
  const isOff = status === 'offRoute';
  if (gapM <= (isOff ? SURELY_BACK_M : OFF_ROUTE_M)) return { status: 'following', doubtS: null };
  const isInDoubt = isOff ? gapM <= OFF_ROUTE_M : isAway(progress, gapM);
  if (!isInDoubt) return { status, doubtS: null };
  const countedS = elapsedS > SILENCE.longerThanS ? SILENCE.countsAsS : elapsedS;
  const doubtS = progress.doubtS === null ? 0 : progress.doubtS + countedS;
  if (doubtS < OFF_ROUTE_S) return { status, doubtS };
  return { status: isOff ? 'following' : 'offRoute', doubtS: null };
}

function speedAfter({ speedMs, fix }, alongM, { elapsedS, movedM }) {
  const isReported = fix.speedMs != null;
  const latestMs = isReported
    ? fix.speedMs
    : (Math.sign(alongM) * Math.min(Math.abs(alongM), movedM)) / elapsedS;
  const memoryS = SPEED_MEMORY_S[isReported ? 'reported' : 'derived'];
  return speedMs + (latestMs - speedMs) * Math.min(elapsedS / memoryS, 1);
}

function moveAlong(progress, spots, stride, lastStatus) {
  const guesses = guessAgain(progress.guesses, spots, stride);
  const { atM } = guesses[0];
  const hasLeapt = Math.abs(atM - progress.atM) > LEAP.leastM + stride.reachM;
  const leap = hasLeapt ? { fromM: progress.atM, ...progress.leap, toM: atM } : progress.leap;
  const isOnward = lastStatus === 'following' && !hasLeapt;
  const alongM = isOnward ? atM - progress.atM : 0;
  return {
    ...progress,
    guesses,
    atM,
    leap: leap && atM < leap.toM + LEAP.provenAfterM ? leap : null,
    followedM: progress.followedM + alongM,
    wasAtStart: progress.wasAtStart || isAtStart(atM, progress.fix),
    direction: isOnward ? directionAt(progress.direction, atM) : forwardsFrom(atM),
    speedMs: speedAfter(progress, alongM, stride),
  };
}

function whileAway(course, before, progress) {
  const tell = (type) => [{ type, wayBack: wayBackOf(course, progress) }];
  if (progress.status === before.status)
    return { progress, events: before.fix ? [] : tell('away') };
  const atM = progress.leap?.fromM ?? progress.atM;
  const guesses = [{ ...progress.guesses[0], atM }];
  return { progress: { ...progress, atM, guesses, leap: null }, events: tell('offRoute') };
}

function whileOnLine(course, before, progress) {
  if (before.status !== 'following') {
    const { atM, fix } = progress;
    const called = isAtStart(atM, fix) ? NONE_CALLED : calledBefore(course, atM);
    const cued = giveCues(course, { ...progress, called });
    const type = before.status === 'joining' ? 'started' : 'backOnRoute';
    return { ...cued, events: [{ type }, ...cued.events] };
  }
  const fixEveryS = (progress.fix.timeMs - before.fix.timeMs) / 1000;
  if (!isBackwards(progress.direction)) return giveCues(course, progress, fixEveryS);
  const isNews = isWrongWay(progress.direction) && !isWrongWay(before.direction);
  return { progress, events: isNews ? [{ type: 'wrongWay' }] : [] };
}

function atEnd(course, before, progress) {
  if (isYetToSetOff(course, progress)) {
    const { status, fix, place } = progress;
    return whileOnLine(course, before, { ...beginFollowing(course), status, fix, place });
  }
  return {
    progress: { ...progress, status: 'arrived', atM: course.lengthM },
    events: [{ type: 'arrived' }],
  };
}

const isWorthTaking = (fix, last) => isUsableFix(fix) && !(fix.timeMs <= last?.timeMs);

/**
 * Takes one fix. A vague one, or one that is no newer than the last, changes nothing.
 *
 * @param {import('./course.js').Course} course
 * @param {Progress} before
 * @param {import('../tracks/fix.js').Fix} fix
 * @returns {{progress: Progress, events: GuidanceEvent[]}}
 */
export function follow(course, before, fix) {
  if (before.status === 'arrived' || !isWorthTaking(fix, before.fix)) {
    return { progress: before, events: [] };
  }
  const stride = strideTo(course, before, fix);
  const { place } = stride;
  const spotsAround = (centre) => spotsNear(course, centre, before.guesses[0].index);
  const spots = spotsAround(fix);
  const { gapM, atM: nearestM } = isBeforeStart(before) ? spotToJoin(course, fix, spots) : spots[0];
  const progress = { ...before, ...judgeStatus(before, gapM, stride), fix, place, nearestM };
  if (progress.status !== 'following') return whileAway(course, before, progress);
  if (hasReachedEnd(course, before, stride)) return atEnd(course, before, progress);
  if (gapM > OFF_ROUTE_M) return { progress, events: [] };

  const steadySpots = place === fix ? spots : spotsAround(place);
  const moved = moveAlong(progress, steadySpots, stride, before.status);
  return (isAtEnd(course, moved) ? atEnd : whileOnLine)(course, before, moved);
}
