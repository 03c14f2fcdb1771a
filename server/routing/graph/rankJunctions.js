import { oppositeLane } from '@tarnway/core/routing/graph';
import { createCutter } from './createCutter.js';

/** A junction with no more neighbours than this is taken out at once, at the lowest rank. */
const MINOR_DEGREE = 3;

/** The share of a cell, at either end, that a cut has to keep apart. */
const END_SHARE = 0.25;
const SMALLEST_CELL = 4;

/** The directions, as `[east, north]`, along which a cell is tried for a cut. */
const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
];

function listNeighbours(junctionCount, laneOrigins) {
  const neighbours = Array.from({ length: junctionCount }, () => []);
  laneOrigins.forEach((from, lane) => {
    const to = laneOrigins[oppositeLane(lane)];
    if (to !== from && !neighbours[from].includes(to)) neighbours[from].push(to);
  });
  return neighbours;
}

/** Takes a junction out, and makes neighbours of its neighbours. */
function bypass(neighbours, junction) {
  for (const neighbour of neighbours[junction]) {
    const theirs = neighbours[neighbour];
    theirs[theirs.indexOf(junction)] = theirs.at(-1);
    theirs.pop();
    for (const other of neighbours[junction]) {
      if (other !== neighbour && !theirs.includes(other)) theirs.push(other);
    }
  }
  neighbours[junction] = null;
}

/** Takes out dead ends, bends and simple forks, which leaves a far smaller graph to cut up. */
function peelMinorJunctions(neighbours) {
  const peeled = [];
  for (let degree = 1; degree <= MINOR_DEGREE; degree++) {
    const waiting = [...neighbours.keys()];
    for (const junction of waiting) {
      if (!neighbours[junction] || neighbours[junction].length > degree) continue;
      waiting.push(...neighbours[junction]);
      bypass(neighbours, junction);
      peeled.push(junction);
    }
  }
  return peeled;
}

/** The junctions that are left, renumbered from 0 in the order given. */
function packGraph(neighbours, junctions) {
  const vertices = new Uint32Array(neighbours.length);
  const starts = new Int32Array(junctions.length + 1);
  junctions.forEach((junction, vertex) => {
    vertices[junction] = vertex;
    starts[vertex + 1] = starts[vertex] + neighbours[junction].length;
  });
  const packed = new Int32Array(starts.at(-1));
  junctions.forEach((junction, vertex) => packed.set(neighbours[junction], starts[vertex]));
  return { starts, neighbours: packed.map((junction) => vertices[junction]) };
}

/** Inertial flow (Schild and Sommer, 2015): the halves of each cell come before its smallest cut. */
function dissect(graph, points) {
  const cutter = createCutter(graph);
  const sides = new Int8Array(points.length);
  const order = [];

  /** @param {number[][]} sortings The cell's vertices, once along each of the directions. */
  function orderCell(sortings) {
    const [cell] = sortings;
    if (cell.length <= SMALLEST_CELL) {
      order.push(...cell);
      return;
    }
    const endSize = Math.ceil(cell.length * END_SHARE);
    let smallest = Infinity;
    for (const sorted of sortings) {
      const [sources, sinks] = [sorted.slice(0, endSize), sorted.slice(-endSize)];
      const size = cutter.cut(cell, sources, sinks, smallest);
      if (size >= smallest) continue;
      smallest = size;
      for (const vertex of cell) sides[vertex] = cutter.sideOf(vertex);
    }
    const onSide = (side) => (vertex) => sides[vertex] === side;
    const cut = cell.filter(onSide(0));
    cut.forEach(cutter.remove);
    const halves = [-1, 1].map((side) => sortings.map((sorted) => sorted.filter(onSide(side))));
    halves.forEach(orderCell);
    order.push(...cut);
  }

  orderCell(
    DIRECTIONS.map(([east, north]) => {
      const positions = points.map((point) => point[0] * east + point[1] * north);
      return [...points.keys()].sort((a, b) => positions[a] - positions[b]);
    }),
  );
  return order;
}

/**
 * Orders the junctions by nested dissection: those that split the map into halves, such as bridges
 * and passes, come last. The order suits every activity, since it looks at no costs.
 *
 * @param {number[][]} points Each junction's `[lon, lat]`.
 * @returns {number[]} The junctions, from the least to the most important.
 */
export function rankJunctions(points, laneOrigins) {
  const neighbours = listNeighbours(points.length, laneOrigins);
  const minor = peelMinorJunctions(neighbours);
  const major = [...neighbours.keys()].filter((junction) => neighbours[junction]);
  const majorPoints = major.map((junction) => points[junction]);
  const order = dissect(packGraph(neighbours, major), majorPoints);
  return minor.concat(order.map((vertex) => major[vertex]));
}
