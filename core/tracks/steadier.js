import { MOVING_SPEED_MS } from '../figures/paceMeter.js';
import { placeGapM } from '../geo/distance.js';
import { createFollower, partWay, secondsBetween } from './follower.js';
import { createMotionGauge, UNKNOWN_MOTION } from './motionGauge.js';

/** No usable fix is wrong by more than this, so a longer step is taken as it is. */
const SURE_STEP_M = 30;
/** Noise can add this many wobbles to a gap. */
const DOUBT_PER_WOBBLE = 3;

/** Rest begins without progress for a while. With pace, that may be a hairpin, so it takes longer. */
const PROGRESS = { leastM: 3, stillS: 30, longestS: 45 };
/** A rest ends when enough fixes in a row lie outside a circle about its first ones. */
const REST = { fixesForMiddle: 10, fixesToLeave: 4, radiusM: 13, heightM: 15 };
const SCATTER = { leastMs: 2, firstStepsMs: 3, timesWobble: 6, timesPace: 1.5, samplesToKnow: 8 };

const reportsMotion = (fix) => fix.speedMs > MOVING_SPEED_MS;

/** Fixes scatter when their receiver stops: a leap that neither the usual noise nor a bend explains. */
function scatters(last, fix, usual, { lastWobbleM }) {
  if (reportsMotion(fix)) return false;
  const stepS = secondsBetween(last, fix);
  const isLeap = lastWobbleM > SCATTER.leastMs * stepS;
  if (usual.sampleCount < SCATTER.samplesToKnow) {
    return isLeap || placeGapM(last, fix) > SCATTER.firstStepsMs * stepS;
  }
  const bendM = SCATTER.timesPace * usual.paceMs * stepS;
  return isLeap && lastWobbleM > Math.max(SCATTER.timesWobble * usual.wobbleM, bendM);
}

function createRest(firstFix) {
  let middle = firstFix;
  let fixCount = 0;
  let outsideCount = 0;
  return {
    endsWith(fix, doubtM) {
      if (++fixCount <= REST.fixesForMiddle) middle = partWay(middle, fix, 1 / fixCount);
      const radiusM = reportsMotion(fix) ? PROGRESS.leastM : REST.radiusM;
      outsideCount = placeGapM(middle, fix) - doubtM > radiusM ? outsideCount + 1 : 0;
      return outsideCount === REST.fixesToLeave;
    },
  };
}

/**
 * Keeps receiver noise out of a track's figures. On the move, fixes are smoothed as much as they
 * wobble. At rest, the position and the height are held. A reported speed of 0 counts for nothing,
 * since Android gives it for an unknown one.
 *
 * @param {import('./fixCleaner.js').Fix} start
 * @returns {(fix: import('./fixCleaner.js').Fix) => {lat: number, lon: number, ele?: number}}
 */
export function createSteadier(start) {
  const gauge = createMotionGauge(start);
  const follower = createFollower(start);
  let [lastFix, place, lastProgress] = [start, start, start];
  let usual = UNKNOWN_MOTION;
  let rest = null;

  function hold({ ele }) {
    // A ladder or a tower is climbed on the spot.
    if (place.ele == null || Math.abs(ele - place.ele) > REST.heightM) place = { ...place, ele };
  }

  function setOff(from, { timeMs }) {
    rest = null;
    place = from;
    lastProgress = { ...from, timeMs };
  }

  function move(fix, paceMs) {
    place = follower.stepFrom(place);
    if (placeGapM(lastProgress, place) > PROGRESS.leastM) lastProgress = place;
    const patienceS = paceMs === 0 ? PROGRESS.stillS : PROGRESS.longestS;
    if (secondsBetween(lastProgress, fix) >= patienceS) rest = createRest(fix);
  }

  return function steady(fix) {
    const motion = gauge(fix);
    const doubtM = Math.min(DOUBT_PER_WOBBLE * motion.wobbleM, SURE_STEP_M);
    const isSure = placeGapM(place, fix) - doubtM > SURE_STEP_M;
    const paceMs = follower.watch(fix, isSure ? 0 : motion.jitterMs);
    if (!rest && scatters(lastFix, fix, usual, motion)) rest = createRest(fix);
    [lastFix, usual] = [fix, motion];

    if (isSure) setOff(fix, fix);
    else if (rest?.endsWith(fix, doubtM)) setOff(place, fix);
    if (rest) hold(fix);
    else move(fix, paceMs);
    return place;
  };
}
