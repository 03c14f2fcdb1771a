import { asStage } from '../../jobs/runInSlices.js';
import { createSetting } from '../createSetting.js';
import { buildHierarchy } from '../hierarchy/buildHierarchy.js';
import { listArcs } from './arcs.js';
import { findCircuits, findIslands } from './groups.js';

/**
 * What makes routing fast under one choice of options. Like the graph, it is plain data.
 *
 * @typedef {object} Network
 * @property {import('./choices.js').NetworkChoice} choice
 * @property {import('../hierarchy/buildHierarchy.js').Hierarchy} hierarchy
 * @property {import('./groups.js').Groups} islands
 * @property {import('./groups.js').Groups} circuits
 */

/**
 * @param {import('../graph.js').Graph} graph
 * @param {import('./choices.js').NetworkChoice} choice
 * @returns {import('../../jobs/runInSlices.js').Job<Network>}
 */
export function* prepareNetwork(graph, choice) {
  const setting = createSetting(graph, choice);
  const arcs = yield* asStage(listArcs(setting), 0, 0.15);
  const hierarchy = yield* asStage(buildHierarchy(arcs), 0.15, 0.9);
  return {
    choice,
    hierarchy,
    islands: yield* asStage(findIslands(setting), 0.9, 0.95),
    circuits: yield* asStage(findCircuits(setting, hierarchy), 0.95, 1),
  };
}
