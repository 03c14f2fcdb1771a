import { bboxOfLine } from '../geo/bbox.js';
import { haversineM, placeGapM } from '../geo/distance.js';

/**
 * Sums over all earlier fixes, which give the mean place and the length of any stretch at once.
 *
 * @typedef {{lat: number, lon: number, wayM: number}} Totals
 */

const QUARTERS = [0, 1, 2, 3];
/** The steepest walk gains ground faster. Over a shorter time, drift can cancel what it gains. */
const CREEPING = { belowMs: 0.02, leastS: 240 };
/** No path winds so much: switchbacks are about four times as long as the ground that they gain. */
const TANGLED = { wayPerM: 15, leastS: 30 };
/** Each stretch that is tried is this much shorter than the one before. */
const SHORTENING = 0.1;

/**
 * The way is that of the damped places, or jitter would make slow switchbacks look tangled.
 *
 * @returns {Totals} Those of a step, from the one before it.
 */
export function totalsAfter(before, { place }) {
  if (!before) return { lat: 0, lon: 0, wayM: 0 };
  return {
    lat: before.totals.lat + before.fix.lat,
    lon: before.totals.lon + before.fix.lon,
    wayM: before.totals.wayM + placeGapM(before.place, place),
  };
}

/** How far apart the mean places of a stretch's four quarters lie. Jitter adds little to that. */
function displacementM(steps, first, last) {
  const means = QUARTERS.map((quarter) => {
    const from = first + (((last - first) * quarter) >> 2);
    const to = first + (((last - first) * (quarter + 1)) >> 2);
    const mean = (axis) => (steps[to].totals[axis] - steps[from].totals[axis]) / (to - from);
    return [mean('lon'), mean('lat')];
  });
  return haversineM(...bboxOfLine(means));
}

/** Whether the steps between two indexes went nowhere, for the time or the way that they took. */
export function isStandstill(steps, first, last) {
  const spanS = (steps[last].fix.timeMs - steps[first].fix.timeMs) / 1000;
  if (last - first < QUARTERS.length || spanS < TANGLED.leastS) return false;
  const movedM = displacementM(steps, first, last);
  const wayM = steps[last].totals.wayM - steps[first].totals.wayM;
  const creeps = spanS >= CREEPING.leastS && movedM < CREEPING.belowMs * spanS;
  return creeps || wayM > TANGLED.wayPerM * movedM;
}

/** The longest standstill that ends with the last of the steps, or null. */
export function longestStandstill(steps) {
  const last = steps.length - 1;
  for (let first = 0; first < last; first += Math.ceil((last - first) * SHORTENING)) {
    if (isStandstill(steps, first, last)) return steps.slice(first);
  }
  return null;
}
