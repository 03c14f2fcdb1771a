import { bboxOfBoxes, growBbox, sharedBbox } from '@tarnway/core/geo/bbox';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import {
  edgeOf,
  forwardLane,
  GRAPH_UNITS_PER_DEGREE,
  openEdgeIndex,
  oppositeLane,
} from '@tarnway/core/routing/graph';
import { groupByKey } from '@tarnway/core/routing/groupByKey';
import { indexEdges } from './graph/indexEdges.js';

/** A waypoint near the area's edge must see the same ways around it as it does on the server. */
const MARGIN_M = 1000;

const pick = (values, indexes) => values.constructor.from(indexes, (index) => values[index]);

/** Numbers those of `count` things that are in use from 0, in their old order. */
function renumber(count, uses) {
  const isUsed = new Uint8Array(count);
  for (const indexes of uses) for (const index of indexes) isUsed[index] = 1;
  const kept = [];
  const numbers = new Uint32Array(count);
  for (let old = 0; old < count; old++) if (isUsed[old]) numbers[old] = kept.push(old) - 1;
  return { kept, numbers, isUsed };
}

function* findEdges(graph, boxes) {
  const edgesIn = openEdgeIndex(graph);
  for (const box of boxes) {
    yield edgesIn(growBbox(box, MARGIN_M).map((degrees) => degrees * GRAPH_UNITS_PER_DEGREE));
  }
}

function cutPoints(graph, edges) {
  const points = [];
  const pointStarts = new Uint32Array(edges.length + 1);
  edges.forEach((edge, i) => {
    for (let at = graph.pointStarts[edge]; at < graph.pointStarts[edge + 1]; at++) points.push(at);
    pointStarts[i + 1] = points.length;
  });
  const shapes = { pointStarts, lons: pick(graph.lons, points), lats: pick(graph.lats, points) };
  return { ...shapes, heightsDm: pick(graph.heightsDm, points), edgeBoxes: indexEdges(shapes) };
}

/** The entries of a table that are still in use, and the new indexes. The first always stays. */
function cutTable(table, indexes) {
  const { kept, numbers } = renumber(table.length, [[0], indexes]);
  return { kept, entries: pick(table, kept), indexes: indexes.map((index) => numbers[index]) };
}

/**
 * The part of a graph that serves an area. Edges stay whole and everything keeps its order, so a
 * route that lies within the area comes out as it does on the whole graph.
 *
 * @param {import('@tarnway/core/routing/graph').Graph} graph
 * @param {import('@tarnway/core/geo/bbox').Bbox[]} boxes One or more, which cover the area.
 * @returns {import('@tarnway/core/routing/graph').Graph}
 */
export function cutGraph(graph, boxes) {
  const edges = renumber(graph.edgeWays.length, findEdges(graph, boxes));
  const lanes = edges.kept.map(forwardLane).flatMap((lane) => [lane, oppositeLane(lane)]);
  const isKept = (lane) => edges.isUsed[edgeOf(lane)];
  const newLane = (lane) => forwardLane(edges.numbers[edgeOf(lane)]) + (lane % 2);

  const oldOrigins = pick(graph.laneOrigins, lanes);
  const junctions = renumber(graph.junctionHurdles.length, [oldOrigins]);
  const laneOrigins = pick(junctions.numbers, oldOrigins);
  const { starts: exitStarts, items: exits } = finishJob(
    groupByKey(laneOrigins, junctions.kept.length),
  );

  const ways = cutTable(graph.ways, pick(graph.edgeWays, edges.kept));
  const names = cutTable(graph.names, pick(graph.edgeNames, edges.kept));
  const oldHurdles = pick(graph.junctionHurdles, junctions.kept);
  const hurdles = cutTable(graph.hurdles, oldHurdles);
  return {
    bbox: sharedBbox(bboxOfBoxes(boxes), graph.bbox),
    ways: ways.entries,
    names: names.entries,
    hurdles: hurdles.entries,
    bans: graph.bans.filter((ban) => ban.every(isKept)).map((ban) => ban.map(newLane)),
    edgeWays: ways.indexes,
    edgeNames: names.indexes,
    edgeLengthsCm: pick(graph.edgeLengthsCm, edges.kept),
    ...cutPoints(graph, edges.kept),
    laneOrigins,
    laneBearings: pick(graph.laneBearings, lanes),
    laneAscentsCm: pick(graph.laneAscentsCm, lanes),
    exitStarts,
    exits,
    junctionHurdles: hurdles.indexes,
    numbersInRegion: {
      edges: edges.kept,
      junctions: junctions.kept,
      ways: ways.kept,
      names: names.kept,
      hurdles: hurdles.kept,
    },
  };
}
