import { MOVING_SPEED_MS } from '../figures/paceMeter.js';
import { longitudeScale, METRES_PER_DEGREE, placeGapM } from '../geo/distance.js';
import { squaredGapToSegment } from '../geo/segment.js';

/** No usable fix is wrong by more than this, so a longer step is taken as it is. */
const SURE_STEP_M = 30;

/** Rest begins after this long within this distance: slower than the steepest walking. */
const REST_AFTER_MS = 20_000;
const PROGRESS_M = 4;
/** It also begins when calm fixes suddenly scatter, as they do when a receiver stands still. */
const SCATTER_M = 2;
const SCATTER_PER_WOBBLE = 6;
/** It ends when several fixes in a row lie outside this radius, widened by their wobble. */
const REST_RADIUS_M = 10;
const REST_RADIUS_PER_WOBBLE = 3;
const FIXES_TO_LEAVE = 4;

const WOBBLE_SAMPLES = 21;
const SLACK_PER_WOBBLE = 9;
const MAX_SLACK_M = 10;
/** Above this speed noise adds next to nothing, and wobble is real: bends and ski turns. */
const FAST_SPEED_MS = 4;

/** How far a fix lies from the straight line between its neighbours. */
function wobbleM(before, fix, after) {
  const scale = longitudeScale(fix.lat);
  const flat = ({ lon, lat }) => [lon * scale, lat];
  const squared = squaredGapToSegment(...flat(fix), ...flat(before), ...flat(after));
  return Math.sqrt(squared) * METRES_PER_DEGREE;
}

/** Measures the noise in the fixes. The usual wobble is a median, so corners are not noise. */
function createWobbleGauge() {
  let fixes = [];
  let samples = [];
  return function gauge(fix) {
    const usualM = [...samples].sort((a, b) => a - b)[(samples.length - 1) >> 1] ?? 0;
    fixes = [...fixes.slice(-2), fix];
    const latestM = fixes.length === 3 ? wobbleM(...fixes) : 0;
    samples = [...samples.slice(1 - WOBBLE_SAMPLES), latestM];
    return { usualM, isScattering: latestM > Math.max(SCATTER_M, SCATTER_PER_WOBBLE * usualM) };
  };
}

/** Where a place ends up when it is towed towards a fix on a rope. */
function towed(place, fix, slackM) {
  const gapM = placeGapM(place, fix);
  if (gapM <= slackM) return place;
  const behind = slackM / gapM;
  const crossesDateLine = Math.abs(place.lon - fix.lon) > 180;
  return {
    lat: fix.lat + (place.lat - fix.lat) * behind,
    lon: crossesDateLine ? fix.lon : fix.lon + (place.lon - fix.lon) * behind,
  };
}

/**
 * Keeps receiver noise out of a track's distance. On the move, the stored position trails the
 * fixes on a rope as long as their noise, so clean fixes pass unchanged. At rest it is held.
 *
 * @param {import('./fixCleaner.js').Fix} start
 * @returns {(fix: import('./fixCleaner.js').Fix) => {lat: number, lon: number}} Where to store it.
 */
export function createSteadier(start) {
  const gauge = createWobbleGauge();
  let place = start;
  let progress = { place, timeMs: start.timeMs };
  let isResting = false;
  let fixesOutside = 0;
  gauge(start);

  function moveOn(to, timeMs) {
    place = to;
    progress = { place, timeMs };
    isResting = false;
    fixesOutside = 0;
  }

  function rest(fix, wobble, slackM) {
    const radiusM = REST_RADIUS_M + REST_RADIUS_PER_WOBBLE * wobble.usualM;
    fixesOutside = placeGapM(place, fix) > radiusM && !wobble.isScattering ? fixesOutside + 1 : 0;
    if (fixesOutside === FIXES_TO_LEAVE) moveOn(towed(place, fix, slackM), fix.timeMs);
  }

  function follow(fix, slackM) {
    place = towed(place, fix, slackM);
    if (placeGapM(progress.place, place) > PROGRESS_M) moveOn(place, fix.timeMs);
    else isResting = fix.timeMs - progress.timeMs >= REST_AFTER_MS;
  }

  return function steady(fix) {
    const wobble = gauge(fix);
    const isFast = fix.speedMs > FAST_SPEED_MS;
    const slackM = isFast ? 0 : Math.min(SLACK_PER_WOBBLE * wobble.usualM, MAX_SLACK_M);
    if (placeGapM(place, fix) > SURE_STEP_M) moveOn(fix, fix.timeMs);
    else if (isResting) rest(fix, wobble, slackM);
    else if (wobble.isScattering && !(fix.speedMs > MOVING_SPEED_MS)) isResting = true;
    else follow(fix, slackM);
    return place;
  };
}
