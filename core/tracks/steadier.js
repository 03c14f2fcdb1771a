import { longitudeScale, placeGapM } from '../geo/distance.js';
import { createWobbleGauge } from './wobble.js';

/** No usable fix is wrong by more than this, so a longer step is taken as it is. */
const SURE_STEP_M = 30;
/** Noise can add this many wobbles to a gap. */
const DOUBT_PER_WOBBLE = 3;

/**
 * Rest begins after 20 s within 4 m, which is slower than the steepest walking, or when the fixes
 * scatter. It ends when four fixes in a row lie over 10 m away, or 20 m if they report a speed of 0.
 */
const REST = { afterMs: 20_000, withinM: 4, fixesToLeave: 4, radiusM: 10, stillRadiusM: 20 };

/** How far the stored position trails the fixes. Wobble at speed is real: bends and ski turns. */
const LAG = { perWobble: 12, longestM: 11, noneAboveMs: 4 };

/** The speed by which a lag in metres becomes one in seconds. */
const PACE = { firstMs: 1, slowestMs: 0.3, memoryFixes: 20 };
/** The share of its speed that the weight keeps when it has swung past the fix. */
const BRAKING = 0.5;
/** Longitudes leap from 180 to -180 here, so they cannot be averaged. */
const BY_THE_DATE_LINE_DEG = 179.99;

/**
 * Follows fixes like a weight on a damped spring. A plain average would cut every bend short; the
 * weight swings through it, so switchbacks keep their length.
 */
function createFollower(start) {
  let place = start;
  let lastFix = start;
  let paceMs = PACE.firstMs;
  let step = { lat: 0, lon: 0 };

  function swingTowards(fix, pull) {
    const ahead = { lat: fix.lat - place.lat, lon: fix.lon - place.lon };
    const isLeaving =
      ahead.lat * step.lat + ahead.lon * step.lon * longitudeScale(fix.lat) ** 2 < 0;
    const kept = (1 - pull) * (isLeaving ? BRAKING : 1);
    step = {
      lat: step.lat * kept + ahead.lat * pull * pull,
      lon: step.lon * kept + ahead.lon * pull * pull,
    };
    return pull === 1 ? fix : { lat: place.lat + step.lat, lon: place.lon + step.lon };
  }

  return function follow(fix, wobbleM) {
    const stepS = (fix.timeMs - lastFix.timeMs) / 1000;
    const sureSpeedMs = (placeGapM(lastFix, fix) - 2 * DOUBT_PER_WOBBLE * wobbleM) / stepS;
    const isFast = Math.max(fix.speedMs ?? 0, sureSpeedMs) > LAG.noneAboveMs;
    const lagM = isFast ? 0 : Math.min(LAG.perWobble * wobbleM, LAG.longestM);
    const pull = Math.min((stepS * Math.max(paceMs, PACE.slowestMs)) / lagM, 1);
    const next = swingTowards(fix, Math.abs(fix.lon) > BY_THE_DATE_LINE_DEG ? 1 : pull);
    paceMs += (placeGapM(place, next) / stepS - paceMs) / PACE.memoryFixes;
    place = next;
    lastFix = fix;
    return place;
  };
}

/**
 * Keeps receiver noise out of a track's distance. On the move, fixes are smoothed as much as they
 * wobble, so clean ones pass unchanged. At rest, the position is held.
 *
 * @param {import('./fixCleaner.js').Fix} start
 * @returns {(fix: import('./fixCleaner.js').Fix) => {lat: number, lon: number}} Where to store it.
 */
export function createSteadier(start) {
  const gauge = createWobbleGauge(start);
  let place, follow, lastProgress, isResting, fixesOutside;

  function setOffFrom(fix) {
    place = fix;
    follow = createFollower(fix);
    lastProgress = { place, timeMs: fix.timeMs };
    isResting = false;
    fixesOutside = 0;
  }

  function rest(fix, gapM, isScattering) {
    const radiusM = fix.speedMs === 0 ? REST.stillRadiusM : REST.radiusM;
    fixesOutside = gapM > radiusM && !isScattering ? fixesOutside + 1 : 0;
    if (fixesOutside === REST.fixesToLeave) setOffFrom(fix);
  }

  function move(fix, wobbleM) {
    place = follow(fix, wobbleM);
    if (placeGapM(lastProgress.place, place) > REST.withinM) {
      lastProgress = { place, timeMs: fix.timeMs };
    }
    isResting = fix.timeMs - lastProgress.timeMs >= REST.afterMs;
  }

  setOffFrom(start);
  return function steady(fix) {
    const { usualM, isScattering } = gauge(fix);
    const sureGapM = placeGapM(place, fix) - Math.min(DOUBT_PER_WOBBLE * usualM, SURE_STEP_M);
    if (sureGapM > SURE_STEP_M) setOffFrom(fix);
    else if (isResting) rest(fix, sureGapM, isScattering);
    else if (isScattering) isResting = true;
    else move(fix, usualM);
    return place;
  };
}
