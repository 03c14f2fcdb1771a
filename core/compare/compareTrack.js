import { asStage, inBatches } from '../jobs/runInSlices.js';
import { measureCoverage } from './coverage.js';
import { cutIntoRuns } from './deviationRuns.js';
import { pathOfRoute, pathOfTrack } from './paths.js';
import { overGroundM, spotAt } from './space.js';
import { indexSegments, indexSpots } from './stripTree.js';
import { traceTimeline } from './timeline.js';

/**
 * @typedef {object} TrackComparison
 * @property {number} meanDevM
 * @property {number} maxDevM
 * @property {number} coveragePct
 * @property {number | null} timeDeltaS Moving time less estimated time; null without times.
 * @property {Float64Array} deviationsM One for each point, through all the segments.
 * @property {{level: number, line: import('../geo/coordinates.js').LinePoint[]}[]} runs
 * @property {{distanceM: number, deltaS: number}[]} timeline
 */

/** Few, because one search is long where a route passes the same place many times. */
const SEARCHES_PER_BATCH = 16;

function* measureDeviations(spots, gapToRouteM) {
  const deviationsM = new Float64Array(spots.count);
  let sumM = 0;
  let maxDevM = 0;
  yield* inBatches(spots.count, SEARCHES_PER_BATCH, (start, end) => {
    for (let i = start; i < end; i++) {
      deviationsM[i] = overGroundM(gapToRouteM(spotAt(spots, i)));
      sumM += deviationsM[i];
      if (deviationsM[i] > maxDevM) maxDevM = deviationsM[i];
    }
  });
  return { deviationsM, meanDevM: sumM / spots.count, maxDevM };
}

/**
 * Compares a track with a route, each of at least one point. See docs/figures.md.
 *
 * @param {{segments: import('../tracks/trackPoints.js').TrackPoint[][]}} track
 * @param {{geometry: number[][], activity: string, estTimeS: number}} route
 * @returns {import('../jobs/runInSlices.js').Job<TrackComparison>}
 */
export function* compareTrack({ segments }, route) {
  const trackPath = yield* asStage(pathOfTrack(segments), 0, 0.1);
  const routePath = yield* asStage(pathOfRoute(route.geometry), 0.1, 0.12);
  const gapToRouteM = yield* asStage(indexSegments(routePath.spots), 0.12, 0.15);
  const deviations = yield* asStage(measureDeviations(trackPath.spots, gapToRouteM), 0.15, 0.75);
  const gapToTrackM = yield* asStage(indexSpots(trackPath.spots), 0.75, 0.8);
  const coveragePct = yield* asStage(measureCoverage(routePath, gapToTrackM), 0.8, 0.9);
  const runs = yield* asStage(cutIntoRuns(segments, deviations.deviationsM, trackPath), 0.9, 0.95);
  const timeline = yield* asStage(traceTimeline(trackPath, routePath, route), 0.95, 1);
  const timeDeltaS = trackPath.movingS === null ? null : trackPath.movingS - route.estTimeS;
  return { ...deviations, coveragePct, timeDeltaS, runs, timeline };
}
