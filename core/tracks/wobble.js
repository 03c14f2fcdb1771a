import { MOVING_SPEED_MS } from '../figures/paceMeter.js';
import { longitudeScale, METRES_PER_DEGREE, placeGapM } from '../geo/distance.js';
import { squaredGapToSegment } from '../geo/segment.js';

const SAMPLES = 21;
const SCATTER = { leastM: 2, timesUsual: 6, firstStepMs: 3 };

/** How far a fix lies from the straight line between its neighbours. */
function wobbleM(before, fix, after) {
  const scale = longitudeScale(fix.lat);
  const flat = ({ lon, lat }) => [lon * scale, lat];
  const squared = squaredGapToSegment(...flat(fix), ...flat(before), ...flat(after));
  return Math.sqrt(squared) * METRES_PER_DEGREE;
}

const reportsRest = ({ speedMs }) => speedMs != null && speedMs >= 0 && speedMs <= MOVING_SPEED_MS;

/** Fixes scatter when their receiver stops. Without a reported speed, only a sudden leap shows it. */
function scatterLimitM(fix, usualM) {
  if (fix.speedMs > MOVING_SPEED_MS) return Infinity;
  return Math.max(SCATTER.leastM, reportsRest(fix) ? 0 : SCATTER.timesUsual * usualM);
}

/** Two fixes have no wobble yet, but a brisk step from a receiver at rest is scatter too. */
function startsByScattering(first, second) {
  const stepS = (second.timeMs - first.timeMs) / 1000;
  return reportsRest(second) && placeGapM(first, second) > SCATTER.firstStepMs * stepS;
}

/** Measures the noise in a stream of fixes. The usual wobble is a median, so corners are no noise. */
export function createWobbleGauge(firstFix) {
  let fixes = [firstFix];
  let samples = [0];
  return function gauge(fix) {
    fixes = [...fixes.slice(-2), fix];
    if (fixes.length === 2) return { usualM: 0, isScattering: startsByScattering(...fixes) };
    const usualM = [...samples].sort((a, b) => a - b)[Math.ceil(samples.length / 2) - 1];
    samples = [...samples.slice(1 - SAMPLES), wobbleM(...fixes)];
    return { usualM, isScattering: samples.at(-1) > scatterLimitM(fix, usualM) };
  };
}
