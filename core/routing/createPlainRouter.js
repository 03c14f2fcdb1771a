import { createSetting } from './createSetting.js';
import { findIslands } from './network/groups.js';
import { drawRoute } from './plan/drawRoute.js';
import { courseOf, poseLegs } from './plan/poseLegs.js';
import { createSnapper } from './plan/snapWaypoints.js';
import { searchPlainly } from './searchPlainly.js';

/** After this many, it would have been about as quick to prepare the network. */
const MOST_VISITS_PER_JUNCTION = 3;

/**
 * Plans without a prepared network, which gives a first route far sooner. Its answers are those of
 * `createRouter`. It declines when a leg has no way through, and once it has searched for too long.
 *
 * @returns {(waypoints: import('./routeRequest.js').Waypoint[]) =>
 *   import('../jobs/runInSlices.js').Job<import('./routeAnswer.js').RouteAnswer | null>}
 */
export function createPlainRouter({ graph, choice, terrain }) {
  const setting = createSetting(graph, choice);
  const { snap } = createSnapper(setting);
  let islands;
  let visitsLeft = MOST_VISITS_PER_JUNCTION * graph.junctionHurdles.length;

  function* findCourse(task) {
    if (visitsLeft < 0) return null;
    const { path, visits } = yield* searchPlainly(setting, task);
    visitsLeft -= visits;
    return courseOf(task, path);
  }

  return function* plan(waypoints) {
    islands ??= yield* findIslands(setting);
    const solved = [];
    for (const { task, remark } of poseLegs(setting, waypoints, snap(waypoints, islands))) {
      const course = task && (yield* findCourse(task));
      if (task && !course) return null;
      solved.push({ course, remark });
    }
    return drawRoute(setting, terrain, waypoints, solved);
  };
}
