import { junctionAfter } from '../graph.js';
import { CLOSED } from './costs.js';

/**
 * How one gets from lane to lane. A state is all that matters about a traveller at a junction: for
 * a walker just the junction, and for a driver also the way there.
 *
 * @typedef {object} Turns
 * @property {number} stateCount
 * @property {(junction: number) => number[]} statesAt
 * @property {(state: number) => number} junctionOf NONE for a state that nobody can be in.
 * @property {(lane: number, state: number) => number} entryCost Of getting onto a lane, or CLOSED.
 * @property {(lane: number, state?: number) => number} stateAfter At the lane's end. One who sets
 *   out on the lane was in no state before.
 */

/** @returns {Turns} For those who may turn as they like. */
export const freeTurns = ({ graph, junctionCost }) => ({
  stateCount: graph.junctionHurdles.length,
  statesAt: (junction) => [junction],
  junctionOf: (state) => state,
  entryCost: (_lane, state) => junctionCost(state),
  stateAfter: (lane) => junctionAfter(graph, lane),
});

/**
 * A move passes a junction and then travels one whole lane.
 *
 * @param {Turns} turns
 * @returns {(state: number, visit: (state, nextState, lane, cost) => void) => void}
 */
export function listMoves({ exitStarts, exits }, laneCost, { junctionOf, entryCost, stateAfter }) {
  return (state, visit) => {
    const junction = junctionOf(state);
    const end = exitStarts[junction + 1];
    for (let at = exitStarts[junction]; at < end; at++) {
      const lane = exits[at];
      let cost = laneCost(lane);
      if (cost < CLOSED) cost += entryCost(lane, state);
      if (cost < CLOSED) visit(state, stateAfter(lane, state), lane, cost);
    }
  };
}
