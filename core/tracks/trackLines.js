import { measureRouteJob } from '../figures/routeFigures.js';
import { pointToPlace } from '../geo/coordinates.js';
import { asStage, finishJob } from '../jobs/runInSlices.js';
import { asLinePoint, visitPoints } from './trackPoints.js';

/** `trackLines` as a job, for a track of any length. */
export function* trackLinesJob(segments) {
  const lines = [];
  yield* visitPoints(segments, (point, previous) => {
    if (!previous) lines.push([]);
    lines[lines.length - 1].push(asLinePoint(point));
  });
  return lines;
}

/** A line of `[lon, lat, ele]` for each segment that has points. */
export const trackLines = (segments) => finishJob(trackLinesJob(segments));

/**
 * A job that makes a route of a track with at least one point: `{activity, waypoints, geometry}`
 * and a route's figures. A route is unbroken, so it crosses each pause in a straight line.
 */
export function* trackAsRoute(activity, segments) {
  const geometry = [];
  const joining = visitPoints(segments, (point) => geometry.push(asLinePoint(point)));
  yield* asStage(joining, 0, 0.2);
  const figures = yield* asStage(measureRouteJob(activity, geometry), 0.2, 1);
  const waypoints = [geometry[0], geometry.at(-1)].map(pointToPlace);
  return { activity, waypoints, geometry, ...figures };
}
