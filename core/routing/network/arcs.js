import { forEachIndex } from '../forEachIndex.js';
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

/** @param {number} capacity The most arcs that may be added. */
export function createArcList(capacity) {
  const column = () => new Int32Array(capacity);
  const [tails, heads, lanes, costs] = [column(), column(), column(), column()];
  let count = 0;
  return {
    add(tail, head, lane, cost) {
      if (cost >= CLOSED) return;
      tails[count] = tail;
      heads[count] = head;
      lanes[count] = lane;
      costs[count++] = cost;
    },
    finish: () => ({
      tails: tails.subarray(0, count),
      heads: heads.subarray(0, count),
      lanes: lanes.subarray(0, count),
      costs: costs.subarray(0, count),
    }),
  };
}

/** A job that gives Arcs with a vertex for each junction, for those who may turn as they like. */
export function* junctionArcs({ graph, laneCosts, junctionCost }) {
  const arcs = createArcList(laneCosts.length);
  const laneEnds = new Int32Array(laneCosts.length);
  yield* forEachIndex(laneCosts.length, (lane) => {
    if (laneCosts[lane] === CLOSED) return;
    const origin = graph.laneOrigins[lane];
    laneEnds[lane] = junctionAfter(graph, lane);
    arcs.add(origin, laneEnds[lane], lane, junctionCost(origin) + laneCosts[lane]);
  });
  return { vertexCount: graph.junctionHurdles.length, laneEnds, ...arcs.finish() };
}
