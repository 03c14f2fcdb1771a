import { createSetting } from './createSetting.js';
import { createSearch } from './hierarchy/createSearch.js';
import { drawRoute } from './plan/drawRoute.js';
import { courseOf, poseLegs } from './plan/poseLegs.js';
import { createSnapper } from './plan/snapWaypoints.js';

const countUnrouted = (legs) => legs.filter(({ remark }) => remark?.unrouted).length;

/**
 * Plans routes for one activity under one choice of options. Keep it for as long as those stay.
 *
 * @example
 * const network = finishJob(prepareNetwork(graph, chooseNetwork(request)));
 * const answer = createRouter({ graph, network, terrain }).plan(request.waypoints);
 */
export function createRouter({ graph, network, terrain, outline }) {
  const { choice, hierarchy, islands, circuits } = network;
  const setting = createSetting(graph, choice);
  const { snap, leaveTraps } = createSnapper(setting);
  const search = createSearch(hierarchy);

  function whyNoCourse(fromSpot, toSpot) {
    const hasHarderWays = setting.profile.rules.some((rule) => rule.tooHard);
    const isSameIsland = islands.ids[fromSpot.edge] === islands.ids[toSpot.edge];
    return hasHarderWays && isSameIsland ? 'tooDifficult' : 'noConnection';
  }

  const solveVia = (waypoints, spots) =>
    poseLegs(setting, waypoints, spots, outline).map(({ task, remark }, i) => {
      if (!task) return { remark };
      const course = courseOf(task, search(task));
      return course ? { course } : { remark: { unrouted: whyNoCourse(spots[i], spots[i + 1]) } };
    });

  function solveLegs(waypoints) {
    const spots = snap(waypoints, islands);
    const first = solveVia(waypoints, spots);
    if (countUnrouted(first) === 0) return first;
    const second = solveVia(waypoints, leaveTraps(waypoints, spots, circuits));
    return countUnrouted(second) < countUnrouted(first) ? second : first;
  }

  return {
    /**
     * @param {import('./routeRequest.js').Waypoint[]} waypoints
     * @returns {import('./routeAnswer.js').RouteAnswer}
     */
    plan: (waypoints) => drawRoute(setting, terrain, waypoints, solveLegs(waypoints)),
  };
}
