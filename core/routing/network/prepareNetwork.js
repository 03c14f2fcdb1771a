import { groupByKey } from '../groupByKey.js';
import { buildHierarchy } from '../hierarchy/buildHierarchy.js';
import { PROFILES } from '../profiles/profiles.js';
import { rateWays } from '../profiles/rateWays.js';
import { DEFAULT_OPTIONS } from '../routeRequest.js';
import { junctionArcs } from './arcs.js';
import { priceJunctions, priceLanes } from './costs.js';
import { findCircuits, findIslands } from './groups.js';
import { turnArcs } from './turnArcs.js';

/**
 * The graph as one activity sees it under one choice of options. Like the graph, it is plain data.
 *
 * @typedef {object} Network
 * @property {NetworkChoice} choice
 * @property {Int32Array} laneCosts
 * @property {Int32Array} laneEnds The vertex reached by setting out on each open lane.
 * @property {{starts: Uint32Array, vertices: Uint32Array, costs: Uint32Array}} entrances By lane,
 *   the vertices from which it can be entered, with the cost of getting onto it.
 * @property {import('../hierarchy/buildHierarchy.js').Hierarchy} hierarchy
 * @property {import('./groups.js').Groups} islands
 * @property {import('./groups.js').Groups} circuits
 *
 * @typedef {Required<Pick<import('../routeRequest.js').RouteRequest, 'activity' | 'options'>>}
 *   NetworkChoice
 */

/**
 * Which network a request needs. Requests that need the same one give the same JSON.
 * @returns {NetworkChoice}
 */
export function chooseNetwork({ activity, options }) {
  const defaults = Object.entries(DEFAULT_OPTIONS[activity]);
  const chosen = defaults.map(([name, usual]) => [name, options?.[name] ?? usual]);
  return { activity, options: Object.fromEntries(chosen) };
}

/** What each lane, junction and turn costs: the whole problem, before anything makes it fast. */
export function priceGraph(graph, { activity, options }) {
  const profile = PROFILES[activity];
  const ratingOf = rateWays(graph, profile, options);
  const laneCosts = priceLanes(graph, profile, ratingOf);
  const junctionCost = priceJunctions(graph, profile);
  const pricing = { graph, profile, ratingOf, laneCosts, junctionCost };
  return { ...pricing, arcs: profile.turnsS ? turnArcs(pricing) : junctionArcs(pricing) };
}

function listEntrances({ tails, lanes, costs }, laneCosts) {
  const { starts, items } = groupByKey(lanes, laneCosts.length);
  return {
    starts,
    vertices: items.map((arc) => tails[arc]),
    costs: items.map((arc) => costs[arc] - laneCosts[lanes[arc]]),
  };
}

/** @type {(graph: import('../graph.js').Graph, choice: NetworkChoice) => Network} */
export function prepareNetwork(graph, choice) {
  const pricing = priceGraph(graph, choice);
  const { arcs, laneCosts } = pricing;
  const hierarchy = buildHierarchy(arcs);
  return {
    choice,
    laneCosts,
    laneEnds: arcs.laneEnds,
    entrances: listEntrances(arcs, laneCosts),
    hierarchy,
    islands: findIslands(pricing),
    circuits: findCircuits(pricing, arcs, hierarchy),
  };
}
