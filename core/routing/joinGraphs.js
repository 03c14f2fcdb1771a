import { bboxOfBoxes } from '../geo/bbox.js';
import { sumBy } from '../numbers.js';
import { forEachIndex } from './forEachIndex.js';
import { edgeOf, forwardLane, NUMBERED } from './graph.js';
import { groupByKey } from './groupByKey.js';

/** Merges ascending lists. `places` says where each list's numbers come, among `count` in all. */
function* interleave(lists) {
  const places = lists.map(({ length }) => new Uint32Array(length));
  const taken = lists.map(() => 0);
  const nextOf = (list) => lists[list][taken[list]] ?? Infinity;
  const total = sumBy(lists, ({ length }) => length);
  let [count, last] = [0, -1];
  yield* forEachIndex(total, () => {
    let least = 0;
    for (let list = 1; list < lists.length; list++) if (nextOf(list) < nextOf(least)) least = list;
    if (nextOf(least) > last) count += 1;
    last = nextOf(least);
    places[least][taken[least]++] = count - 1;
  });
  return { places, count };
}

const blankGraph = ({ edges, junctions, ways, names, hurdles }) => ({
  ways: new Array(ways),
  names: new Array(names),
  hurdles: new Array(hurdles),
  bans: [],
  edgeWays: new Uint32Array(edges),
  edgeNames: new Uint32Array(edges),
  edgeLengthsCm: new Uint32Array(edges),
  pointStarts: new Uint32Array(edges + 1),
  laneOrigins: new Uint32Array(2 * edges),
  laneBearings: new Uint8Array(2 * edges),
  laneAscentsCm: new Uint32Array(2 * edges),
  junctionHurdles: new Uint8Array(junctions),
});

/** Copies all but the points, and leaves each edge's count of those in `pointStarts`. */
function* copyPart(joined, part) {
  const { edges, junctions, ways, names, hurdles } = part.places;
  const joinedLane = (lane) => forwardLane(edges[edgeOf(lane)]) + (lane % 2);
  for (const table of ['ways', 'names', 'hurdles']) {
    part[table].forEach((entry, i) => (joined[table][part.places[table][i]] = entry));
  }
  for (const ban of part.bans) joined.bans.push(ban.map(joinedLane));
  yield* forEachIndex(edges.length, (edge) => {
    joined.edgeWays[edges[edge]] = ways[part.edgeWays[edge]];
    joined.edgeNames[edges[edge]] = names[part.edgeNames[edge]];
    joined.edgeLengthsCm[edges[edge]] = part.edgeLengthsCm[edge];
    joined.pointStarts[edges[edge] + 1] = part.pointStarts[edge + 1] - part.pointStarts[edge];
  });
  yield* forEachIndex(2 * edges.length, (lane) => {
    const to = joinedLane(lane);
    joined.laneOrigins[to] = junctions[part.laneOrigins[lane]];
    joined.laneBearings[to] = part.laneBearings[lane];
    joined.laneAscentsCm[to] = part.laneAscentsCm[lane];
  });
  yield* forEachIndex(junctions.length, (junction) => {
    joined.junctionHurdles[junctions[junction]] = hurdles[part.junctionHurdles[junction]];
  });
}

function* copyPoints(joined, parts) {
  const starts = joined.pointStarts;
  yield* forEachIndex(starts.length - 1, (edge) => (starts[edge + 1] += starts[edge]));
  for (const column of ['lons', 'lats', 'heightsDm']) {
    joined[column] = new Int32Array(starts[starts.length - 1]);
    for (const { [column]: values, pointStarts, places } of parts) {
      yield* forEachIndex(places.edges.length, (edge) => {
        const points = values.subarray(pointStarts[edge], pointStarts[edge + 1]);
        joined[column].set(points, starts[places.edges[edge]]);
      });
    }
  }
}

/**
 * A job that joins parts of one region's graph, to the graph that a cut of them all would give.
 *
 * @param {import('./graph.js').Graph[]} graphs
 * @returns {import('../jobs/runInSlices.js').Job<import('./graph.js').Graph>}
 */
export function* joinGraphs(graphs) {
  if (graphs.length === 1) return graphs[0];
  const parts = graphs.map((graph) => ({ ...graph, places: {} }));
  const counts = {};
  for (const kind of NUMBERED) {
    const { places, count } = yield* interleave(parts.map((part) => part.numbersInRegion[kind]));
    parts.forEach((part, i) => (part.places[kind] = places[i]));
    counts[kind] = count;
  }
  const joined = blankGraph(counts);
  for (const part of parts) yield* copyPart(joined, part);
  yield* copyPoints(joined, parts);
  const { starts, items } = yield* groupByKey(joined.laneOrigins, counts.junctions);
  return {
    ...joined,
    exitStarts: starts,
    exits: items,
    bbox: bboxOfBoxes(parts.map(({ bbox }) => bbox)),
    parts: parts.map(({ edgeBoxes, places }) => ({ edgeBoxes, edges: places.edges })),
  };
}
