import { asStage } from '../../jobs/runInSlices.js';
import { forEachIndex } from '../forEachIndex.js';
import { groupByKey } from '../groupByKey.js';

/**
 * Every move, as a directed graph. Its vertices are the states in the order of their junctions,
 * which is from the least to the most important.
 *
 * @typedef {object} Arcs
 * @property {number} vertexCount
 * @property {Int32Array} vertices The vertex of each state.
 * @property {Int32Array} tails The vertex that each arc leaves.
 * @property {Int32Array} heads The vertex that it reaches.
 * @property {Int32Array} lanes
 * @property {Int32Array} costs
 */

function* orderStates({ graph: { exitStarts }, turns: { stateCount, junctionOf } }) {
  const junctions = new Int32Array(stateCount);
  yield* forEachIndex(stateCount, (state) => (junctions[state] = junctionOf(state)));
  const { items: states } = yield* groupByKey(junctions, exitStarts.length - 1);
  const vertices = new Int32Array(stateCount);
  let mostMoves = 0;
  yield* forEachIndex(states.length, (vertex) => {
    const junction = junctions[states[vertex]];
    vertices[states[vertex]] = vertex;
    mostMoves += exitStarts[junction + 1] - exitStarts[junction];
  });
  return { states, vertices, mostMoves };
}

/**
 * @param {import('../createSetting.js').Setting} setting
 * @returns {import('../../jobs/runInSlices.js').Job<Arcs>}
 */
export function* listArcs(setting) {
  const { states, vertices, mostMoves } = yield* asStage(orderStates(setting), 0, 0.2);
  const column = () => new Int32Array(mostMoves);
  const [tails, heads, lanes, costs] = [column(), column(), column(), column()];
  let count = 0;
  function addArc(state, nextState, lane, cost) {
    tails[count] = vertices[state];
    heads[count] = vertices[nextState];
    lanes[count] = lane;
    costs[count++] = cost;
  }
  const addArcsFrom = (vertex) => setting.forEachMove(states[vertex], addArc);
  yield* asStage(forEachIndex(states.length, addArcsFrom), 0.2, 1);
  return {
    vertexCount: states.length,
    vertices,
    tails: tails.subarray(0, count),
    heads: heads.subarray(0, count),
    lanes: lanes.subarray(0, count),
    costs: costs.subarray(0, count),
  };
}
