import { priceJunctions, priceLanes } from './network/costs.js';
import { freeTurns, listMoves } from './network/moves.js';
import { ruledTurns } from './network/ruledTurns.js';
import { PROFILES } from './profiles/profiles.js';
import { rateWays } from './profiles/rateWays.js';

/**
 * The graph as one activity sees it under one choice of options. It is quick to make, since it
 * prices a lane only when it is asked to.
 *
 * @typedef {object} Setting
 * @property {import('./graph.js').Graph} graph
 * @property {import('./routeRequest.js').RoutingActivity} activity
 * @property {import('./profiles/profiles.js').Profile} profile
 * @property {(lane: number) => import('./profiles/rateWays.js').Rating} ratingOf
 * @property {(lane: number) => number} laneCost
 * @property {(junction: number) => number} junctionCost
 * @property {import('./network/moves.js').Turns} turns
 * @property {ReturnType<typeof listMoves>} forEachMove
 */

/**
 * @param {import('./graph.js').Graph} graph
 * @param {import('./network/choices.js').NetworkChoice} choice
 * @returns {Setting}
 */
export function createSetting(graph, { activity, options }) {
  const profile = PROFILES[activity];
  const ratingOf = rateWays(graph, profile, options);
  const laneCost = priceLanes(graph, profile, ratingOf);
  const junctionCost = priceJunctions(graph, profile);
  const turns = (profile.turnsS ? ruledTurns : freeTurns)({
    graph,
    profile,
    ratingOf,
    junctionCost,
  });
  const forEachMove = listMoves(graph, laneCost, turns);
  return { graph, activity, profile, ratingOf, laneCost, junctionCost, turns, forEachMove };
}
