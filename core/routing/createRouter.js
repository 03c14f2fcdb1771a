import { bboxRing } from '../geo/bbox.js';
import { placeToPoint } from '../geo/coordinates.js';
import { polygonsContain } from '../geo/polygon.js';
import { createSearch } from './hierarchy/createSearch.js';
import { describeRoute } from './plan/describeRoute.js';
import { findCourse } from './plan/findCourse.js';
import { createSnapper } from './plan/snapWaypoints.js';
import { extendStraight } from './plan/straightLine.js';
import { courseEnd, traceCourse } from './plan/traceCourse.js';
import { PROFILES } from './profiles/profiles.js';
import { rateWays } from './profiles/rateWays.js';

/**
 * @typedef {object} Setting What each stage of planning works with.
 * @property {import('./graph.js').Graph} graph
 * @property {import('./network/prepareNetwork.js').Network} network
 * @property {import('./routeRequest.js').RoutingActivity} activity
 * @property {import('./profiles/profiles.js').Profile} profile
 * @property {(lane: number) => import('./profiles/rateWays.js').Rating} ratingOf
 */

const countUnrouted = (legs) => legs.filter(({ remark }) => remark?.unrouted).length;

/**
 * Plans routes for one activity under one choice of options. Keep it for as long as those stay.
 *
 * @example
 * const network = finishJob(prepareNetwork(graph, chooseNetwork(request)));
 * const answer = createRouter({ graph, network, terrain }).plan(request.waypoints);
 */
export function createRouter({ graph, network, terrain, outline = [[bboxRing(graph.bbox)]] }) {
  const { activity, options } = network.choice;
  const profile = PROFILES[activity];
  const ratingOf = rateWays(graph, profile, options);
  const setting = { graph, network, activity, profile, ratingOf };
  const { snap, leaveTraps } = createSnapper(setting);
  const search = createSearch(network.hierarchy);

  function whyNoCourse(fromSpot, toSpot) {
    const { ids } = network.islands;
    const hasHarderWays = profile.rules.some((rule) => rule.tooHard);
    const isSameIsland = ids[fromSpot.edge] === ids[toSpot.edge];
    return hasHarderWays && isSameIsland ? 'tooDifficult' : 'noConnection';
  }

  /** @returns {{course?: object, start?: number[], end?: number[], remark?: object}} */
  function solveLeg(from, to, fromSpot, toSpot) {
    if (to.straight) return { remark: { straight: true } };
    if (!fromSpot || !toSpot) {
      const lost = [!fromSpot && from, !toSpot && to].filter(Boolean);
      const isInside = lost.every((waypoint) => polygonsContain(outline, waypoint));
      return { remark: { unrouted: isInside ? 'tooFarFromWay' : 'outsideRegion' } };
    }
    const course = findCourse(setting, search, fromSpot, toSpot);
    if (!course) return { remark: { unrouted: whyNoCourse(fromSpot, toSpot) } };
    const { lanes, fromAt, toAt } = course;
    const start = courseEnd(graph, lanes[0], fromAt, from);
    return { course, start, end: courseEnd(graph, lanes[lanes.length - 1], toAt, to) };
  }

  function solveLegs(waypoints) {
    const solveVia = (spots) =>
      waypoints.slice(1).map((to, i) => solveLeg(waypoints[i], to, spots[i], spots[i + 1]));
    const spots = snap(waypoints);
    const first = solveVia(spots);
    if (countUnrouted(first) === 0) return first;
    const second = solveVia(leaveTraps(waypoints, spots));
    return countUnrouted(second) < countUnrouted(first) ? second : first;
  }

  /**
   * @param {import('./routeRequest.js').Waypoint[]} waypoints
   * @returns {import('./routeAnswer.js').RouteAnswer}
   */
  function plan(waypoints) {
    const solved = solveLegs(waypoints);
    const geometry = solved[0].start ? [solved[0].start] : [];

    /** A straight leg runs through its own waypoints, and joins up with the ways beside them. */
    function drawStraight(i) {
      const corners = waypoints.slice(i, i + 2).map(placeToPoint);
      if (solved[i + 1]?.start) corners.push(solved[i + 1].start);
      for (const corner of corners) extendStraight(geometry, corner, terrain.heightAt);
      return [];
    }

    const legs = solved.map(({ course, end, remark }, i) => {
      const startIndex = Math.max(geometry.length - 1, 0);
      const stretches = course ? traceCourse(graph, geometry, course, end) : drawStraight(i);
      // A leg that goes nowhere is still a line.
      if (geometry.length - 1 === startIndex) geometry.push([...geometry[startIndex]]);
      return { startIndex, endIndex: geometry.length - 1, ...remark, stretches };
    });
    return describeRoute(setting, waypoints, geometry, legs);
  }

  return { plan };
}
