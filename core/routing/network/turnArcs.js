import { asStage } from '../../jobs/runInSlices.js';
import { forEachIndex } from '../forEachIndex.js';
import { junctionAfter, NONE, oppositeLane, turnDeg, wayOfLane } from '../graph.js';
import { groupByKey } from '../groupByKey.js';
import { CLOSED } from '../hierarchy/buildHierarchy.js';
import { METRES_PER_SECOND } from '../profiles/rateWays.js';
import { createArcList } from './arcs.js';
import { toCost } from './costs.js';
import { trackBans } from './trackBans.js';

/** How many roads meet at each junction, leaving out footpaths and the like. */
function countRoads(graph, laneCosts) {
  const counts = new Uint8Array(graph.junctionHurdles.length);
  for (let lane = 0; lane < laneCosts.length; lane++) {
    const isRoad = laneCosts[lane] < CLOSED || laneCosts[oppositeLane(lane)] < CLOSED;
    if (isRoad) counts[graph.laneOrigins[lane]]++;
  }
  return counts;
}

function priceTurns({ graph, profile: { turnsS }, laneCosts, junctionCost }) {
  const roadCounts = countRoads(graph, laneCosts);
  const costOf = (seconds) => toCost(seconds * METRES_PER_SECOND);
  const isDestinationOnly = (lane) => wayOfLane(graph, lane).car === 'destination';

  function uTurnCost(junction) {
    const isDeadEnd = roadCounts[junction] === 1 || junctionCost(junction) === CLOSED;
    if (isDeadEnd) return costOf(turnsS.atDeadEnd);
    return roadCounts[junction] > 2 ? costOf(turnsS.uTurn) : CLOSED;
  }

  return (from, to) => {
    const junction = graph.laneOrigins[to];
    if (to === oppositeLane(from)) return uTurnCost(junction);
    const rightAngles = roadCounts[junction] > 2 ? turnDeg(graph, from, to) / 90 : 0;
    const isEntering = isDestinationOnly(to) && !isDestinationOnly(from);
    const enteringS = isEntering ? turnsS.intoDestinationOnly : 0;
    return junctionCost(junction) + costOf(turnsS.rightAngle * rightAngles ** 2 + enteringS);
  };
}

/**
 * A vertex for each way of arriving at a junction, so that each turn has its own cost or is banned.
 * A vertex is as important as its junction.
 *
 * @returns {import('../../jobs/runInSlices.js').Job<import('./arcs.js').Arcs>}
 */
export function* turnArcs(pricing) {
  const { graph, laneCosts } = pricing;
  const { exitStarts, exits } = graph;
  const { extraStateLanes, stateAfter } = trackBans(graph.bans, laneCosts.length);
  const laneOf = (state) =>
    state < laneCosts.length ? state : extraStateLanes[state - laneCosts.length];
  const stateJunctions = new Int32Array(laneCosts.length + extraStateLanes.length).fill(NONE);
  let turnCount = 0;
  function placeState(state) {
    if (laneCosts[laneOf(state)] === CLOSED) return;
    const junction = junctionAfter(graph, laneOf(state));
    stateJunctions[state] = junction;
    turnCount += exitStarts[junction + 1] - exitStarts[junction];
  }
  yield* asStage(forEachIndex(stateJunctions.length, placeState), 0, 0.2);
  const { items: states } = yield* groupByKey(stateJunctions, graph.junctionHurdles.length);
  const vertices = new Int32Array(stateJunctions.length).fill(NONE);
  states.forEach((state, vertex) => (vertices[state] = vertex));

  const turnCost = priceTurns(pricing);
  const arcs = createArcList(turnCount);
  function addTurnsFrom(vertex) {
    const state = states[vertex];
    const junction = stateJunctions[state];
    for (let at = exitStarts[junction]; at < exitStarts[junction + 1]; at++) {
      const lane = exits[at];
      const next = laneCosts[lane] < CLOSED ? stateAfter(state, lane) : NONE;
      if (next === NONE) continue;
      arcs.add(vertex, vertices[next], lane, turnCost(laneOf(state), lane) + laneCosts[lane]);
    }
  }
  yield* asStage(forEachIndex(states.length, addTurnsFrom), 0.2, 1);
  return { vertexCount: states.length, laneEnds: vertices, ...arcs.finish() };
}
