import { asStage } from '../../jobs/runInSlices.js';
import { forEachIndex } from '../forEachIndex.js';
import { CM_PER_M, edgeOf, forwardLane, NONE, oppositeLane } from '../graph.js';
import { CLOSED } from './costs.js';

/**
 * Edges, grouped by what they connect to.
 *
 * @typedef {object} Groups
 * @property {Int32Array} ids Each edge's group, or NONE.
 * @property {Float32Array} lengthsM The length of all the edges in each group.
 * @property {number} longestM
 */

function* measureGroups({ edgeLengthsCm }, ids, groupCount) {
  const lengthsM = new Float32Array(groupCount);
  let longestM = 0;
  yield* forEachIndex(ids.length, (edge) => {
    if (ids[edge] === NONE) return;
    lengthsM[ids[edge]] += edgeLengthsCm[edge] / CM_PER_M;
    longestM = Math.max(longestM, lengthsM[ids[edge]]);
  });
  return { ids, lengthsM, longestM };
}

const isUsable = ({ isOpen, isTooHard }) => isOpen || isTooHard;

/** A job that groups the edges that hang together, whatever their direction and difficulty. */
export function* findIslands({ graph, ratingOf, junctionCost }) {
  const { exitStarts, exits } = graph;
  // A disjoint-set forest: each usable edge points to another of its island, and the root to itself.
  const ids = new Int32Array(graph.edgeWays.length).fill(NONE);

  function plant(edge) {
    const lane = forwardLane(edge);
    if (isUsable(ratingOf(lane)) || isUsable(ratingOf(oppositeLane(lane)))) ids[edge] = edge;
  }

  function rootOf(edge) {
    let at = edge;
    while (ids[at] !== at) at = ids[at] = ids[ids[at]];
    return at;
  }

  function joinAt(junction) {
    if (junctionCost(junction) === CLOSED) return;
    let root = NONE;
    for (let at = exitStarts[junction]; at < exitStarts[junction + 1]; at++) {
      const edge = edgeOf(exits[at]);
      if (ids[edge] === NONE) continue;
      if (root === NONE) root = rootOf(edge);
      else ids[rootOf(edge)] = root;
    }
  }

  function settle(edge) {
    if (ids[edge] !== NONE) ids[edge] = rootOf(edge);
  }

  yield* asStage(forEachIndex(ids.length, plant), 0, 0.3);
  yield* asStage(forEachIndex(exitStarts.length - 1, joinAt), 0.3, 0.8);
  yield* asStage(forEachIndex(ids.length, settle), 0.8, 0.9);
  return yield* asStage(measureGroups(graph, ids, ids.length), 0.9, 1);
}

/**
 * The strongly connected components. From the top down, a vertex joins the component that it both
 * links to and is linked from, or else starts a new one.
 */
function* findVertexCircuits({ linkStarts, linkTops, upCosts, downCosts }) {
  const circuits = new Int32Array(linkStarts.length - 1);
  const lastReachedFrom = new Int32Array(circuits.length).fill(NONE);
  let count = 0;

  function circuitOf(vertex) {
    const end = linkStarts[vertex + 1];
    for (let link = linkStarts[vertex]; link < end; link++) {
      if (upCosts[link] < CLOSED) lastReachedFrom[circuits[linkTops[link]]] = vertex;
    }
    for (let link = linkStarts[vertex]; link < end; link++) {
      const circuit = circuits[linkTops[link]];
      if (downCosts[link] < CLOSED && lastReachedFrom[circuit] === vertex) return circuit;
    }
    return count++;
  }

  yield* forEachIndex(circuits.length, (fromTop) => {
    const vertex = circuits.length - 1 - fromTop;
    circuits[vertex] = circuitOf(vertex);
  });
  return { circuits, count };
}

/** A job that groups the edges from which one can travel to each other and back. */
export function* findCircuits({ graph, ratingOf, turns }, hierarchy) {
  const { circuits, count } = yield* asStage(findVertexCircuits(hierarchy), 0, 0.5);
  const vertexCounts = new Uint32Array(count);
  for (let vertex = 0; vertex < circuits.length; vertex++) vertexCounts[circuits[vertex]]++;

  // An edge that ends at a barrier leads to two circuits, and belongs to the larger one.
  const ids = new Int32Array(graph.edgeWays.length).fill(NONE);
  function assign(lane) {
    if (!ratingOf(lane).isOpen) return;
    const edge = edgeOf(lane);
    const circuit = circuits[hierarchy.vertices[turns.stateAfter(lane)]];
    if (ids[edge] === NONE || vertexCounts[circuit] > vertexCounts[ids[edge]]) ids[edge] = circuit;
  }
  yield* asStage(forEachIndex(graph.exits.length, assign), 0.5, 0.9);
  return yield* asStage(measureGroups(graph, ids, count), 0.9, 1);
}
