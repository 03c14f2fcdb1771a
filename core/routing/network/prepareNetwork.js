import { asStage } from '../../jobs/runInSlices.js';
import { forEachIndex } from '../forEachIndex.js';
import { groupByKey } from '../groupByKey.js';
import { buildHierarchy } from '../hierarchy/buildHierarchy.js';
import { PROFILES } from '../profiles/profiles.js';
import { rateWays } from '../profiles/rateWays.js';
import { junctionArcs } from './arcs.js';
import { priceJunctions, priceLanes } from './costs.js';
import { findCircuits, findIslands } from './groups.js';
import { turnArcs } from './turnArcs.js';

/**
 * The graph as one activity sees it under one choice of options. Like the graph, it is plain data.
 *
 * @typedef {object} Network
 * @property {import('./choices.js').NetworkChoice} choice
 * @property {Int32Array} laneCosts
 * @property {Int32Array} laneEnds The vertex reached by setting out on each open lane.
 * @property {{starts: Uint32Array, vertices: Uint32Array, costs: Uint32Array}} entrances By lane,
 *   the vertices from which it can be entered, with the cost of getting onto it.
 * @property {import('../hierarchy/buildHierarchy.js').Hierarchy} hierarchy
 * @property {import('./groups.js').Groups} islands
 * @property {import('./groups.js').Groups} circuits
 */

/** A job that prices each lane, junction and turn: the whole problem, before it is made fast. */
export function* priceGraph(graph, { activity, options }) {
  const profile = PROFILES[activity];
  const ratingOf = rateWays(graph, profile, options);
  const laneCosts = yield* asStage(priceLanes(graph, profile, ratingOf), 0, 0.5);
  const junctionCost = priceJunctions(graph, profile);
  const pricing = { graph, profile, ratingOf, laneCosts, junctionCost };
  const listArcs = profile.turnsS ? turnArcs : junctionArcs;
  return { ...pricing, arcs: yield* asStage(listArcs(pricing), 0.5, 1) };
}

function* listEntrances(arcs, laneCosts) {
  const { starts, items } = yield* groupByKey(arcs.lanes, laneCosts.length);
  const vertices = new Uint32Array(items.length);
  const costs = new Uint32Array(items.length);
  yield* forEachIndex(items.length, (entrance) => {
    const arc = items[entrance];
    vertices[entrance] = arcs.tails[arc];
    costs[entrance] = arcs.costs[arc] - laneCosts[arcs.lanes[arc]];
  });
  return { starts, vertices, costs };
}

/**
 * @param {import('../graph.js').Graph} graph
 * @param {import('./choices.js').NetworkChoice} choice
 * @returns {import('../../jobs/runInSlices.js').Job<Network>}
 */
export function* prepareNetwork(graph, choice) {
  const pricing = yield* asStage(priceGraph(graph, choice), 0, 0.2);
  const { arcs, laneCosts } = pricing;
  const hierarchy = yield* asStage(buildHierarchy(arcs), 0.2, 0.8);
  return {
    choice,
    laneCosts,
    laneEnds: arcs.laneEnds,
    hierarchy,
    entrances: yield* asStage(listEntrances(arcs, laneCosts), 0.8, 0.85),
    islands: yield* asStage(findIslands(pricing), 0.85, 0.95),
    circuits: yield* asStage(findCircuits(pricing, arcs, hierarchy), 0.95, 1),
  };
}
