import { bboxRing } from '../../geo/bbox.js';
import { polygonsContain } from '../../geo/polygon.js';
import { exitsOf, forwardLane, oppositeLane } from '../graph.js';
import { CLOSED } from '../network/costs.js';
import { spotAtOrigin } from './nearestSpot.js';

/**
 * @typedef {object} Task What a search has to solve.
 * @property {Seed[]} sources
 * @property {Seed[]} targets
 * @property {Course | null} withinLane The course that passes no junction, if there is one.
 * @property {number} limit Only a path that costs less than this is of use.
 *
 * @typedef {{state: number, cost: number}} Seed A state in which a path may start or end, at a cost.
 * @typedef {{cost: number, source: Seed, target: Seed, lanes: number[]}} Path
 *
 * @typedef {object} Course The cheapest way between two spots.
 * @property {number[]} lanes The first and the last are travelled only in part.
 * @property {number} fromAt Where on the first lane it starts, as in a spot.
 * @property {number} toAt Where on the last lane it ends.
 */

/** A spot as it lies on each of its edge's two lanes. `share` is how much of the lane is behind. */
function onBothLanes({ edge, at, share }) {
  const lane = forwardLane(edge);
  return [
    { lane, at, share },
    { lane: oppositeLane(lane), at, share: 1 - share },
  ];
}

/** A spot that is right on an open junction lies on every edge that meets there. */
function onAllLanes({ graph, junctionCost }, spot) {
  const own = onBothLanes(spot);
  const atOrigin = own.find(({ share }) => share === 0);
  if (!atOrigin) return own;
  const junction = graph.laneOrigins[atOrigin.lane];
  if (junctionCost(junction) === CLOSED) return own;
  return [...exitsOf(graph, junction)].flatMap((lane) => onBothLanes(spotAtOrigin(graph, lane)));
}

/** @returns {Task} */
function taskBetween(setting, spots) {
  const { graph, laneCost, turns } = setting;
  const costOf = (lane, share) => Math.round(laneCost(lane) * share);
  const [starts, ends] = spots.map((spot) =>
    onAllLanes(setting, spot).filter(({ lane }) => laneCost(lane) < CLOSED),
  );

  const sources = starts.map(({ lane, at, share }) => {
    return { state: turns.stateAfter(lane), cost: costOf(lane, 1 - share), lane, at };
  });
  const targets = [];
  const withinLanes = [];
  for (const { lane, at, share } of ends) {
    for (const state of turns.statesAt(graph.laneOrigins[lane])) {
      const cost = turns.entryCost(lane, state) + costOf(lane, share);
      if (cost < CLOSED) targets.push({ state, cost, lane, at });
    }
    for (const start of starts.filter((other) => other.lane === lane && other.share <= share)) {
      const cost = costOf(lane, share - start.share);
      withinLanes.push({ cost, lanes: [lane], fromAt: start.at, toAt: at });
    }
  }
  const [withinLane = null] = withinLanes.sort((a, b) => a.cost - b.cost);
  return { sources, targets, withinLane, limit: withinLane?.cost ?? CLOSED };
}

/**
 * @param {import('../createSetting.js').Setting} setting
 * @param {(import('./nearestSpot.js').Spot | null)[]} spots One for each waypoint.
 * @returns {({task: Task} | {remark: object})[]} For each leg what to search for, or else why not.
 */
export function poseLegs(setting, waypoints, spots, outline = [[bboxRing(setting.graph.bbox)]]) {
  return waypoints.slice(1).map(({ straight }, leg) => {
    if (straight) return { remark: { straight } };
    const lost = [leg, leg + 1].filter((i) => !spots[i]);
    if (lost.length === 0) return { task: taskBetween(setting, spots.slice(leg, leg + 2)) };
    const isInside = lost.every((i) => polygonsContain(outline, waypoints[i]));
    return { remark: { unrouted: isInside ? 'tooFarFromWay' : 'outsideRegion' } };
  });
}

/** @type {(task: Task, path: Path | null) => Course | null} */
export function courseOf({ withinLane }, path) {
  if (!path) return withinLane;
  const { source, lanes, target } = path;
  return { lanes: [source.lane].concat(lanes, target.lane), fromAt: source.at, toAt: target.at };
}
