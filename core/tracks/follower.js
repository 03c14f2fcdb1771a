import { placeGapM } from '../geo/distance.js';
import { createMotionGauge } from './motionGauge.js';

/** Jitter above `fromMs` is averaged over so many seconds for each further m/s. */
const AVERAGING = { fromMs: 0.5, secondsPerMs: 1.5 };
const LEAD = { wobbles: 35, longestM: 15, shortensAboveMs: 1.6 };
/** A step that falls short of the pace is made up for later, up to this much. */
const MOST_SAVED_M = 2;
const NO_LAG_M = 0.001;
/** A pace below this is noise. */
const STILL_MS = 0.25;

export const secondsBetween = (from, to) => (to.timeMs - from.timeMs) / 1000;

/** The fix `to`, moved back to `share` of the way from `from`. Across the date line it stays. */
export function partWay(from, to, share) {
  if (share === 1 || Math.abs(to.lon - from.lon) > 180) return to;
  const blend = (axis) => from[axis] + (to[axis] - from[axis]) * share;
  return { ...to, lat: blend('lat'), lon: blend('lon') };
}

/** At speed, noise adds little and wobble is real: bends and ski turns. */
function leadM(wobbleM, paceMs) {
  const haste = Math.max(paceMs / LEAD.shortensAboveMs, 1) ** 3;
  return Math.min((LEAD.wobbles * wobbleM) / haste, LEAD.longestM);
}

/**
 * Walks after the fixes at the user's own pace, like a dog on a lead. A plain average would cut
 * every bend short. This loses on a bend only the lag that it has built up, so switchbacks keep
 * their length. The lead is as long as the noise needs, so clean fixes pass unchanged.
 */
export function createFollower(start) {
  const gauge = createMotionGauge(start);
  let target = start;
  let stepS, wobbleM, paceMs;
  let savedM = 0;
  let hasSpeeds = false;

  return {
    /** Takes every fix, also at rest, and answers the pace. Averaging turns jitter into drift. */
    watch(fix, jitterMs) {
      stepS = secondsBetween(target, fix);
      const averagingS = AVERAGING.secondsPerMs * Math.max(jitterMs - AVERAGING.fromMs, 0);
      target = partWay(target, fix, stepS / (stepS + averagingS));
      ({ wobbleM, paceMs } = gauge(target));
      // Drift does not touch a receiver's own speed. Should that fail, the lead still pulls.
      hasSpeeds ||= fix.speedMs > 0;
      if (hasSpeeds) paceMs = fix.speedMs ?? 0;
      if (paceMs < STILL_MS) paceMs = 0;
      return paceMs;
    },

    /** One step from `place` towards the latest fix. */
    stepFrom(place) {
      const gapM = placeGapM(place, target);
      const dueM = savedM + paceMs * stepS;
      const lagM = Math.min(Math.max(gapM - dueM, wobbleM), leadM(wobbleM, paceMs), gapM);
      savedM = Math.min(Math.max(dueM - (gapM - lagM), 0), MOST_SAVED_M);
      return lagM < NO_LAG_M ? target : partWay(place, target, 1 - lagM / gapM);
    },
  };
}
