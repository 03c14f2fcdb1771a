import { placeGapM } from '../geo/distance.js';
import { visitPoints } from './trackPoints.js';

/** Sums of the same steps differ in their last digits, which must not cost a track its end. */
export const ROUNDING_M = 0.001;

/**
 * A job that answers the segments between two distances along a track. It keeps stored points
 * only, and makes up none at the cuts.
 */
export function* trimTrack(segments, fromM, toM) {
  const kept = [];
  let alongM = 0;
  yield* visitPoints(segments, (point, previous) => {
    if (previous) alongM += placeGapM(previous, point);
    if (alongM < fromM - ROUNDING_M || alongM > toM + ROUNDING_M) return;
    if (!previous || kept.length === 0) kept.push([]);
    kept.at(-1).push(point);
  });
  return kept;
}
