import { bboxContains } from '../../geo/bbox.js';
import { forwardLane, NONE, oppositeLane, wayOfLane } from '../graph.js';
import { createSpotFinder, spotAtOrigin } from './nearestSpot.js';

/**
 * @typedef {object} Snapping
 * @property {number} reachM How far a waypoint may be from a way.
 * @property {number} straySlackM How much further it moves to get off ways that join nothing.
 * @property {number} trapSlackM And to get off ways that are too hard, or have no way in or out.
 */

/** With more slack for traps, a route would quietly stop short of a summit that is too hard. */
const USUAL_SNAPPING = { reachM: 1000, straySlackM: 400, trapSlackM: 50 };

/** Ways that cross the region's border go on beyond it, but little around them is known. */
const REACH_OUTSIDE_M = 100;

/** A group of ways is a stray piece when one that is this many times longer lies close by. */
const STRAY_RATIO = 3;

const shareGroup = ({ ids }, a, b) => ids[a.edge] !== NONE && ids[a.edge] === ids[b.edge];

/** @param {import('../createSetting.js').Setting} setting */
export function createSnapper({ graph, profile, ratingOf }) {
  const nearestSpot = createSpotFinder(graph);
  const { reachM, straySlackM, trapSlackM } = { ...USUAL_SNAPPING, ...profile.snapping };

  function snapTimes(edge) {
    const lane = forwardLane(edge);
    return Math.min(ratingOf(lane).snapTimes, ratingOf(oppositeLane(lane)).snapTimes);
  }

  function leaveStray(waypoint, nearest, { ids, lengthsM, longestM }, slackM) {
    const groupLengthM = (edge) => (ids[edge] === NONE ? 0 : lengthsM[ids[edge]]);
    let spot = nearest;
    while (groupLengthM(spot.edge) * STRAY_RATIO < longestM) {
      const neededM = groupLengthM(spot.edge) * STRAY_RATIO;
      const better = nearestSpot(waypoint, nearest.gapM + slackM, (edge) =>
        groupLengthM(edge) > neededM ? snapTimes(edge) : Infinity,
      );
      if (!better) break;
      spot = better;
    }
    return spot;
  }

  /** Nobody boards or leaves a lift between its stations. */
  function keepToStations(spot) {
    if (!spot) return null;
    const lane = forwardLane(spot.edge);
    if (wayOfLane(graph, lane).type !== 'lift') return spot;
    return { ...spot, ...spotAtOrigin(graph, spot.share < 0.5 ? lane : oppositeLane(lane)) };
  }

  /** A route that lies wholly on one small group of ways stays on it. */
  function leaveStrays(waypoints, spots, groups, slackM) {
    const found = spots.filter(Boolean);
    if (found.every((spot) => shareGroup(groups, spot, found[0]))) return spots;
    return spots.map((spot, i) => spot && leaveStray(waypoints[i], spot, groups, slackM));
  }

  return {
    /** @returns {(import('./nearestSpot.js').Spot | null)[]} */
    snap(waypoints, islands) {
      const nearest = waypoints.map((waypoint) => {
        const isInside = bboxContains(graph.bbox, waypoint);
        return nearestSpot(waypoint, isInside ? reachM : REACH_OUTSIDE_M, snapTimes);
      });
      return leaveStrays(waypoints, nearest, islands, straySlackM).map(keepToStations);
    },

    /** Other spots to try, when no course joins the first ones. */
    leaveTraps: (waypoints, spots, circuits) =>
      leaveStrays(waypoints, spots, circuits, trapSlackM).map(keepToStations),
  };
}
