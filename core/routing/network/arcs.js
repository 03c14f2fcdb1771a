import { junctionAfter } from '../graph.js';
import { CLOSED } from '../hierarchy/buildHierarchy.js';

/**
 * The directed graph that is searched. Each arc passes a junction and then travels one whole lane.
 *
 * @typedef {object} Arcs
 * @property {number} vertexCount Vertices are numbered from the least to the most important.
 * @property {Int32Array} laneEnds The vertex reached by setting out on each open lane.
 * @property {Int32Array} tails The vertex that each arc leaves.
 * @property {Int32Array} heads The vertex that it reaches.
 * @property {Int32Array} lanes
 * @property {Int32Array} costs
 */

export function createArcList() {
  const [tails, heads, lanes, costs] = [[], [], [], []];
  return {
    add(tail, head, lane, cost) {
      if (cost >= CLOSED) return;
      tails.push(tail);
      heads.push(head);
      lanes.push(lane);
      costs.push(cost);
    },
    finish: () => ({
      tails: new Int32Array(tails),
      heads: new Int32Array(heads),
      lanes: new Int32Array(lanes),
      costs: new Int32Array(costs),
    }),
  };
}

/** @returns {Arcs} A vertex for each junction, for activities that may turn as they like. */
export function junctionArcs({ graph, laneCosts, junctionCost }) {
  const arcs = createArcList();
  const laneEnds = new Int32Array(laneCosts.length);
  for (let lane = 0; lane < laneCosts.length; lane++) {
    const origin = graph.laneOrigins[lane];
    laneEnds[lane] = junctionAfter(graph, lane);
    arcs.add(origin, laneEnds[lane], lane, junctionCost(origin) + laneCosts[lane]);
  }
  return { vertexCount: graph.junctionHurdles.length, laneEnds, ...arcs.finish() };
}
