import { placeGapM } from '../geo/distance.js';
import { median } from '../numbers.js';

const FIXES_JUDGED = 21;
/** Fixes further apart in time, or faster, zigzag because the way does. */
const DENSE_WALK = { longestStepS: 1.5, fastestMs: 2.5 };
const AVERAGING = { fromDetourM: 0.015, secondsPerM: 25, longestS: 12 };
/** No usable fix is wrong by more than this. */
const SURE_STEP_M = 30;

/** How much longer the way gets by passing through `via`. It is 0 along a straight line. */
const detourM = (from, via, to) => placeGapM(from, via) + placeGapM(via, to) - placeGapM(from, to);

/** A corner makes one detour and jitter makes one at every fix, so the median tells them apart. */
function averagingS(fixes) {
  if (fixes.length < FIXES_JUDGED / 3) return 0;
  const spanS = (fixes.at(-1).timeMs - fixes[0].timeMs) / 1000;
  const isDense = spanS <= DENSE_WALK.longestStepS * (fixes.length - 1);
  if (!isDense || placeGapM(fixes[0], fixes.at(-1)) > DENSE_WALK.fastestMs * spanS) return 0;
  const usualM = median(fixes.slice(2).map((fix, at) => detourM(fixes[at], fixes[at + 1], fix)));
  return Math.min((usualM - AVERAGING.fromDetourM) * AVERAGING.secondsPerM, AVERAGING.longestS);
}

/**
 * Makes a function that answers the position of each fix in turn. That is the fix's own, unless
 * the fixes of a walk jitter so much that they would lengthen it.
 */
export function createJitterDamper() {
  let fixes = [];
  let place;
  return function damp(fix) {
    fixes = [...fixes.slice(1 - FIXES_JUDGED), fix];
    const overS = averagingS(fixes);
    const isNear = () => placeGapM(place, fix) < SURE_STEP_M && Math.abs(fix.lon - place.lon) < 180;
    const blend = (axis) => (place[axis] * overS + fix[axis]) / (overS + 1);
    place = overS > 0 && isNear() ? { ...fix, lat: blend('lat'), lon: blend('lon') } : fix;
    return place;
  };
}
