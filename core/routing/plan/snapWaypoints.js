import { bboxContains } from '../../geo/bbox.js';
import { forwardLane, NONE, oppositeLane } from '../graph.js';
import { createSpotFinder } from './nearestSpot.js';

const USUAL_REACH_M = 1000;

/** Ways that cross the region's border go on beyond it, but little around them is known. */
const REACH_OUTSIDE_M = 100;

/** A group of ways is a stray piece when one that is this many times longer lies close by. */
const STRAY_RATIO = 3;
const STRAY_SLACK_M = 400;

/** Any further, and a route would quietly stop short of a summit that is too hard to reach. */
const TOO_HARD_SLACK_M = 50;

const shareGroup = ({ ids }, a, b) => ids[a.edge] !== NONE && ids[a.edge] === ids[b.edge];

/**
 * @param {import('../createRouter.js').Setting} setting
 * @returns {(waypoints: object[]) => (import('./nearestSpot.js').Spot | null)[]}
 */
export function createSnapper({ graph, network, profile, ratingOf }) {
  const nearestSpot = createSpotFinder(graph);

  function handicapM(edge) {
    if (network.islands.ids[edge] === NONE) return Infinity;
    const lane = forwardLane(edge);
    return Math.max(ratingOf(lane).snapHandicapM, ratingOf(oppositeLane(lane)).snapHandicapM);
  }

  function leaveStray(waypoint, nearest, { ids, lengthsM }, slackM) {
    const groupLengthM = (edge) => (ids[edge] === NONE ? 0 : lengthsM[ids[edge]]);
    let spot = nearest;
    for (;;) {
      const neededM = groupLengthM(spot.edge) * STRAY_RATIO;
      const better = nearestSpot(waypoint, nearest.gapM + slackM, (edge) =>
        groupLengthM(edge) > neededM ? handicapM(edge) : Infinity,
      );
      if (!better) return spot;
      spot = better;
    }
  }

  /** A route that lies wholly on one small group of ways stays on it. */
  function leaveStrays(waypoints, spots, groups, slackM) {
    const found = spots.filter(Boolean);
    if (found.every((spot) => shareGroup(groups, spot, found[0]))) return spots;
    return spots.map((spot, i) => spot && leaveStray(waypoints[i], spot, groups, slackM));
  }

  return (waypoints) => {
    const nearest = waypoints.map((waypoint) => {
      const isInside = bboxContains(graph.bbox, waypoint);
      const reachM = isInside ? (profile.reachM ?? USUAL_REACH_M) : REACH_OUTSIDE_M;
      return nearestSpot(waypoint, reachM, handicapM);
    });
    const connected = leaveStrays(waypoints, nearest, network.islands, STRAY_SLACK_M);
    if (profile.flowsOneWay) return connected;
    // What is left is cut off by difficulty or, where nothing is graded, by one-way roads.
    const slackM = profile.scale ? TOO_HARD_SLACK_M : STRAY_SLACK_M;
    return leaveStrays(waypoints, connected, network.circuits, slackM);
  };
}
