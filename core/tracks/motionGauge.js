import { longitudeScale, METRES_PER_DEGREE } from '../geo/distance.js';
import { squaredGapToSegment } from '../geo/segment.js';

const SAMPLES = 21;
const FEWEST_FOR_A_MEDIAN = 3;

/**
 * @typedef {object} Motion
 * @property {number} sampleCount
 * @property {number} lastWobbleM How far a fix lies from the line between its neighbours.
 * @property {number} wobbleM The usual one. It is a median, so that corners are no noise.
 * @property {number} paceMs The speed without the noise.
 * @property {number} jitterMs How hard the fixes bounce to and fro.
 */
export const UNKNOWN_MOTION = {
  sampleCount: 0,
  lastWobbleM: 0,
  wobbleM: 0,
  paceMs: 0,
  jitterMs: 0,
};

function offsetM(from, to) {
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  const northDeg = to.lat - from.lat;
  return [eastDeg * longitudeScale(from.lat) * METRES_PER_DEGREE, northDeg * METRES_PER_DEGREE];
}

/**
 * `agreement` is the dot product of the velocities into a fix and out of it. On average, travel
 * gives the square of its speed, drift gives nothing, and jitter, which bounces back, takes away.
 */
function sampleAt(before, fix, after) {
  const [back, on] = [offsetM(fix, before), offsetM(fix, after)];
  const squaredS = ((fix.timeMs - before.timeMs) * (after.timeMs - fix.timeMs)) / 1e6;
  return {
    wobbleM: Math.sqrt(squaredGapToSegment(0, 0, ...back, ...on)),
    agreement: -(back[0] * on[0] + back[1] * on[1]) / squaredS,
  };
}

/** Tells travel from noise in the latest fixes. @returns {(fix: object) => Motion} */
export function createMotionGauge(firstFix) {
  let fixes = [firstFix];
  let samples = [];
  return function gauge(fix) {
    fixes = [...fixes.slice(-2), fix];
    if (fixes.length < 3) return UNKNOWN_MOTION;
    samples = [...samples.slice(1 - SAMPLES), sampleAt(...fixes)];
    const wobbles = new Float64Array(samples.map(({ wobbleM }) => wobbleM)).sort();
    const agreement = samples.reduce((sum, sample) => sum + sample.agreement, 0) / samples.length;
    return {
      sampleCount: samples.length,
      lastWobbleM: samples.at(-1).wobbleM,
      wobbleM: samples.length < FEWEST_FOR_A_MEDIAN ? 0 : wobbles[(samples.length - 1) >> 1],
      paceMs: Math.sqrt(Math.max(agreement, 0)),
      jitterMs: Math.sqrt(Math.max(-agreement, 0)),
    };
  };
}
