import { exitsOf, junctionAfter, NONE, oppositeLane, turnDeg, wayOfLane } from '../graph.js';
import { METRES_PER_SECOND } from '../profiles/rateWays.js';
import { CLOSED, toCost } from './costs.js';
import { trackBans } from './trackBans.js';

function priceTurns({ graph, profile: { turnsS }, junctionCost }, isOpen) {
  const { exitStarts, exits } = graph;
  const roadCounts = new Uint8Array(graph.junctionHurdles.length);
  const costOf = (seconds) => toCost(seconds * METRES_PER_SECOND);
  const isDestinationOnly = (lane) => wayOfLane(graph, lane).car === 'destination';

  /** Footpaths and the like are left out. */
  function countRoads(junction) {
    let count = 0;
    for (let at = exitStarts[junction]; at < exitStarts[junction + 1]; at++) {
      if (isOpen(exits[at]) || isOpen(oppositeLane(exits[at]))) count++;
    }
    return count;
  }

  function uTurnCost(junction, roadCount) {
    const isDeadEnd = roadCount === 1 || junctionCost(junction) === CLOSED;
    if (isDeadEnd) return costOf(turnsS.atDeadEnd);
    return roadCount > 2 ? costOf(turnsS.uTurn) : CLOSED;
  }

  return (from, to) => {
    const junction = graph.laneOrigins[to];
    const roadCount = (roadCounts[junction] ||= countRoads(junction));
    if (to === oppositeLane(from)) return uTurnCost(junction, roadCount);
    const rightAngles = roadCount > 2 ? turnDeg(graph, from, to) / 90 : 0;
    const isEntering = isDestinationOnly(to) && !isDestinationOnly(from);
    const enteringS = isEntering ? turnsS.intoDestinationOnly : 0;
    return junctionCost(junction) + costOf(turnsS.rightAngle * rightAngles ** 2 + enteringS);
  };
}

/** @returns {import('./moves.js').Turns} For drivers: each turn has its own cost, or is banned. */
export function ruledTurns(pricing) {
  const { graph, ratingOf } = pricing;
  const isOpen = (lane) => ratingOf(lane).isOpen;
  const turnCost = priceTurns(pricing, isOpen);
  const { stateCount, laneOf, statesAfter, stateAfter } = trackBans(graph.bans, graph.exits.length);
  return {
    stateCount,
    statesAt: (junction) =>
      Array.from(exitsOf(graph, junction), oppositeLane).filter(isOpen).flatMap(statesAfter),
    junctionOf: (state) => (isOpen(laneOf(state)) ? junctionAfter(graph, laneOf(state)) : NONE),
    entryCost: (lane, state) =>
      stateAfter(lane, state) === NONE ? CLOSED : turnCost(laneOf(state), lane),
    stateAfter,
  };
}
