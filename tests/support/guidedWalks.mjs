import { prepareCourse } from '../../core/following/course.js';
import { beginFollowing, follow } from '../../core/following/follow.js';
import { placeAlong } from '../../core/geo/along.js';
import { distancesAlong, longitudeScale, METRES_PER_DEGREE } from '../../core/geo/distance.js';
import { finishJob } from '../../core/jobs/runInSlices.js';
import { noise, placeAt, START_MS } from './simulatedFixes.mjs';

/** A line through corners such as `0,0 400,0 400,40`, in metres east and north. */
export function lineThrough(text, spacingM = 10) {
  const corners = text.split(' ').map((corner) => corner.split(',').map(Number));
  const points = corners.slice(1).flatMap(([east, north], i) => {
    const [fromEast, fromNorth] = corners[i];
    const count = Math.ceil(Math.hypot(east - fromEast, north - fromNorth) / spacingM);
    return Array.from({ length: count }, (_, k) => [
      fromEast + ((east - fromEast) * (k + 1)) / count,
      fromNorth + ((north - fromNorth) * (k + 1)) / count,
    ]);
  });
  return [corners[0], ...points]
    .map((point) => placeAt(...point))
    .map(({ lon, lat }) => [lon, lat]);
}

/** A hike through corners, as the router might answer it. */
export function answerThrough(corners) {
  const geometry = lineThrough(corners);
  const waypoints = [geometry[0], geometry.at(-1)].map(([lon, lat]) => ({ lat, lon }));
  const legs = [{ startIndex: 0, endIndex: geometry.length - 1 }];
  return { name: 'Test', activity: 'hike', geometry, waypoints, legs, steps: [], warnings: [] };
}

export const courseOf = (route) => finishJob(prepareCourse({ activity: 'hike', ...route }));

/** A fix each second along a line. Each also tells in `trueM` how far along it really is. */
export function fixesOn(line, options) {
  const { speedMs = 1.4, noiseM = 0, memoryS = 0, seed = 1, restS = 0, ...fields } = options ?? {};
  const path = { line, distances: distancesAlong(line) };
  const lengthM = path.distances.at(-1);
  const [east, north] = [0, 1].map((axis) => noise(7919 * (2 * seed + axis), noiseM, memoryS));
  return Array.from({ length: Math.ceil(lengthM / speedMs) + 1 + restS }, (_, second) => {
    const trueM = Math.min(second * speedMs, lengthM);
    const { lat, lon } = placeAlong(path, trueM);
    return {
      lat: lat + north() / METRES_PER_DEGREE,
      lon: lon + east() / METRES_PER_DEGREE / longitudeScale(lat),
      timeMs: START_MS + second * 1000,
      speedMs: null,
      // A phone reports the radius that holds two fixes in three.
      accuracyM: Math.max(1.5 * noiseM, 5),
      trueM,
      ...fields,
    };
  });
}

/** Follows a course. `events` each hold their `fix`, and `trail` is the progress after each fix. */
export function followAll(course, fixes, progress = beginFollowing(course)) {
  const [events, trail] = [[], []];
  for (const fix of fixes) {
    const result = follow(course, progress, fix);
    progress = result.progress;
    trail.push(progress);
    events.push(...result.events.map((event) => ({ ...event, fix })));
  }
  const news = events.map(({ type }) => type).filter((type) => type !== 'turn');
  return { progress, events, trail, news };
}
