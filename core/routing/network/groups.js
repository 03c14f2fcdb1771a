import { edgeOf, forwardLane, NONE, oppositeLane } from '../graph.js';
import { CLOSED } from '../hierarchy/buildHierarchy.js';

/**
 * Edges, grouped by what they connect to.
 *
 * @typedef {object} Groups
 * @property {Int32Array} ids Each edge's group, or NONE.
 * @property {Float32Array} lengthsM The length of all the edges in each group.
 * @property {number} longestM
 */

function measureGroups({ edgeLengthsM }, ids, groupCount) {
  const lengthsM = new Float32Array(groupCount);
  for (let edge = 0; edge < ids.length; edge++) {
    if (ids[edge] !== NONE) lengthsM[ids[edge]] += edgeLengthsM[edge];
  }
  return { ids, lengthsM, longestM: lengthsM.reduce((a, b) => Math.max(a, b), 0) };
}

/** @returns {Groups} The edges that hang together, whatever their direction and difficulty. */
export function findIslands({ graph, ratingOf, junctionCost }) {
  const { exitStarts, exits, laneOrigins } = graph;
  const ids = new Int32Array(graph.edgeWays.length).fill(NONE);
  const isUsable = new Uint8Array(ids.length);
  for (let lane = 0; lane < laneOrigins.length; lane++) {
    const { isOpen, isTooHard } = ratingOf(lane);
    if (isOpen || isTooHard) isUsable[edgeOf(lane)] = 1;
  }
  const isPassed = new Uint8Array(exitStarts.length);
  const waiting = [];
  let islandCount = 0;

  function claim(edge) {
    if (ids[edge] !== NONE || !isUsable[edge]) return;
    ids[edge] = islandCount;
    const lane = forwardLane(edge);
    waiting.push(laneOrigins[lane], laneOrigins[oppositeLane(lane)]);
  }

  function pass(junction) {
    if (isPassed[junction] || junctionCost(junction) === CLOSED) return;
    isPassed[junction] = 1;
    for (let at = exitStarts[junction]; at < exitStarts[junction + 1]; at++) {
      claim(edgeOf(exits[at]));
    }
  }

  for (let edge = 0; edge < ids.length; edge++) {
    claim(edge);
    if (waiting.length === 0) continue;
    while (waiting.length > 0) pass(waiting.pop());
    islandCount++;
  }
  return measureGroups(graph, ids, islandCount);
}

/**
 * The strongly connected components. From the top down, a vertex joins the component that it both
 * links to and is linked from, or else starts a new one.
 */
function findVertexCircuits({ linkStarts, linkTops, upCosts, downCosts }) {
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

  for (let vertex = circuits.length - 1; vertex >= 0; vertex--) {
    circuits[vertex] = circuitOf(vertex);
  }
  return { circuits, count };
}

/** @returns {Groups} The edges from which one can travel to each other and back. */
export function findCircuits({ graph, laneCosts }, { laneEnds }, hierarchy) {
  const { circuits, count } = findVertexCircuits(hierarchy);
  const vertexCounts = new Uint32Array(count);
  for (let vertex = 0; vertex < circuits.length; vertex++) vertexCounts[circuits[vertex]]++;

  // An edge that ends at a barrier leads to two circuits, and belongs to the larger one.
  const ids = new Int32Array(graph.edgeWays.length).fill(NONE);
  for (let lane = 0; lane < laneCosts.length; lane++) {
    if (laneCosts[lane] === CLOSED) continue;
    const edge = edgeOf(lane);
    const circuit = circuits[laneEnds[lane]];
    if (ids[edge] === NONE || vertexCounts[circuit] > vertexCounts[ids[edge]]) ids[edge] = circuit;
  }
  return measureGroups(graph, ids, count);
}
