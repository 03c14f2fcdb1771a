import { walkAlong } from './paths.js';

const REACH_M = 50;
const FINEST_STRIDE_M = 0.05;
const MAX_STRIDES = 500_000;

/**
 * A job that answers the percentage of a route's length that has a track point within 50 m.
 *
 * Where the nearest track point is 10 m away, the next 40 m are surely covered; where it is 300 m
 * away, the next 250 m surely are not. So the route is walked in strides that skip no edge.
 */
export function* measureCoverage(routePath, gapToTrackM) {
  const { lengthM } = routePath;
  const spotAlong = walkAlong(routePath);
  if (lengthM === 0) return gapToTrackM(spotAlong(0)) <= REACH_M ? 100 : 0;
  const finestM = Math.max(FINEST_STRIDE_M, lengthM / MAX_STRIDES);
  let coveredM = 0;
  for (let alongM = 0; alongM < lengthM;) {
    const spareM = REACH_M - gapToTrackM(spotAlong(alongM));
    const nextM = Math.min(alongM + Math.max(Math.abs(spareM), finestM), lengthM);
    if (spareM >= 0) coveredM += nextM - alongM;
    alongM = nextM;
    yield alongM / lengthM;
  }
  return Math.min(coveredM / lengthM, 1) * 100;
}
