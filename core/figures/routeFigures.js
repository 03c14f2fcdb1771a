import { estimateTimeS } from '../activities.js';
import { finishJob, inBatches } from '../jobs/runInSlices.js';
import { createLineMeter } from './lineMeter.js';

const POINTS_PER_BATCH = 2000;

function* measureLineJob(line) {
  const meter = createLineMeter();
  yield* inBatches(line.length, POINTS_PER_BATCH, (start, end) => {
    for (let i = start; i < end; i++) meter.add(line[i][0], line[i][1], line[i][2]);
  });
  return meter.read();
}

/** `measureRoute` as a job, for geometry of any length. */
export function* measureRouteJob(activity, geometry) {
  const figures = yield* measureLineJob(geometry);
  return { ...figures, estTimeS: estimateTimeS(activity, figures.distanceM, figures.ascentM) };
}

/**
 * @param {import('../geo/coordinates.js').LinePoint[]} line
 * @returns {{distanceM: number, ascentM: number, descentM: number}}
 */
export function measureLine(line) {
  return finishJob(measureLineJob(line));
}

/** The four figures of a route, the same on the server and on the phone. */
export function measureRoute(activity, geometry) {
  return finishJob(measureRouteJob(activity, geometry));
}
