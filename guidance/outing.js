import { prepareCourse } from '@tarnway/core/following/course';
import { beginFollowing, follow } from '@tarnway/core/following/follow';
import { detourRequest, withDetour } from '@tarnway/core/following/rejoin';
import { placeAlong } from '@tarnway/core/geo/along';
import { placeGapM } from '@tarnway/core/geo/distance';
import { finishJob, runInSlices } from '@tarnway/core/jobs/runInSlices';
import { hazardsOf } from './hazards';

/**
 * @typedef {object} Outing One route, while it is followed.
 * @property {import('./createGuide').GuidedRoute} route
 * @property {import('@tarnway/core/following/course').Course} course
 * @property {import('@tarnway/core/following/follow').Progress} progress
 * @property {number} sinceMs When the user started it.
 * @property {boolean} [isSimulated]
 */

/** A fix from this long before the start comes from the phone's cache, and may be far away. */
const CACHED_BEFORE_MS = 60_000;

/** A job that makes an Outing. `from` is where the user stood, if the route was planned from there. */
export function* openOuting(route, from) {
  const course = { ...(yield* prepareCourse(route)), hazards: hazardsOf(route) };
  const progress = beginFollowing(course, from ? placeGapM(from, placeAlong(course, 0)) : null);
  return { route, course, progress, sinceMs: 0 };
}

/** Runs `openOuting`. A car's phone may be locked, with no timer to run it in slices. */
export async function beginOuting(route, from) {
  return (route.activity === 'car' ? finishJob : runInSlices)(openOuting(route, from));
}

/** Moves an outing on, and answers what happened. Each event has the `timeMs` of its fix. */
export function advance(outing, fixes) {
  return fixes
    .filter(({ timeMs }) => timeMs >= outing.sinceMs - CACHED_BEFORE_MS)
    .flatMap((fix) => {
      const { progress, events } = follow(outing.course, outing.progress, fix);
      outing.progress = progress;
      return events.map((event) => ({ ...event, timeMs: fix.timeMs }));
    });
}

/** @returns {Promise<{found?: Outing, failure?: 'offline' | 'noWay'}>} */
export async function findDetour(api, { route, course, progress }) {
  let detour;
  try {
    detour = await api.post('/route', detourRequest(route, course, progress));
  } catch (error) {
    return { failure: error.code === 'offline' ? 'offline' : 'noWay' };
  }
  if (detour.legs.some((leg) => leg.unrouted === 'notInArea')) return { failure: 'offline' };
  // A straight line in place of a way could lead over a cliff.
  if (detour.legs.some((leg) => leg.unrouted)) return { failure: 'noWay' };
  const joined = withDetour(route, course, progress, detour);
  return { found: await beginOuting(joined, progress.fix) };
}
