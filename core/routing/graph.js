import Flatbush from 'flatbush';

/**
 * Every way that any activity can use. It is plain data, so it can be stored, downloaded and posted
 * to a worker.
 *
 * An edge runs from one junction to the next. A lane is an edge in one direction: lane `2 * edge`
 * runs as the way is drawn, and lane `2 * edge + 1` runs against it. Junctions are numbered from
 * the least to the most important, which is all that the search needs to be fast. Any part of the
 * graph that keeps this order is a valid graph too.
 *
 * @typedef {object} Graph
 * @property {import('../geo/bbox.js').Bbox} bbox
 * @property {import('./profiles/way.js').Way[]} ways Each distinct description, once.
 * @property {import('./profiles/way.js').Hurdle[]} hurdles The first stands for none.
 * @property {string[]} names The first is empty.
 * @property {number[][]} bans Sequences of lanes that cars may not drive one after the other.
 * @property {Uint32Array} edgeWays Indexes into `ways`.
 * @property {Uint32Array} edgeNames Indexes into `names`.
 * @property {Uint32Array} edgeLengthsCm
 * @property {Uint8Array} edgeBoxes A Flatbush index of the edges.
 * @property {Uint32Array} pointStarts Where each edge's points start. They include both its ends.
 * @property {Int32Array} lons In GRAPH_UNITS_PER_DEGREE, like `lats`.
 * @property {Int32Array} lats
 * @property {Int32Array} heightsDm NO_HEIGHT where unknown.
 * @property {Uint32Array} laneOrigins The junction that each lane leaves.
 * @property {Uint8Array} laneBearings The direction in which it leaves, in BEARING_STEP_DEG.
 * @property {Uint32Array} laneAscentsCm
 * @property {Uint32Array} exitStarts Where each junction's exits start.
 * @property {Uint32Array} exits The lanes that leave each junction.
 * @property {Uint8Array} junctionHurdles Indexes into `hurdles`.
 * @property {Record<string, ArrayLike<number>>} [numbersInRegion] In a part of a region's graph: for
 *   each kind in NUMBERED, the number that each has in the whole.
 * @property {{edgeBoxes: Uint8Array, edges: Uint32Array}[]} [parts] In joined parts, in place of
 *   `edgeBoxes`: each one's index, and the numbers that its edges now have.
 */

export const NUMBERED = ['edges', 'junctions', 'ways', 'names', 'hurdles'];

/** About 10 cm. */
export const GRAPH_UNITS_PER_DEGREE = 1e6;
export const BEARING_STEP_DEG = 2;
export const CM_PER_M = 100;
export const DM_PER_M = 10;
export const NO_HEIGHT = -(2 ** 20);

/** Where there is terrain, points are at most this far apart: 30 m, less room for rounding. */
export const POINT_SPACING_M = 29.5;

/** Stands for no vertex, lane or group. */
export const NONE = -1;

export const edgeOf = (lane) => lane >> 1;
export const forwardLane = (edge) => edge * 2;
export const oppositeLane = (lane) => lane ^ 1;
export const isBackward = (lane) => (lane & 1) === 1;

export const wayOfLane = (graph, lane) => graph.ways[graph.edgeWays[edgeOf(lane)]];
export const junctionAfter = (graph, lane) => graph.laneOrigins[oppositeLane(lane)];
export const hurdleAt = (graph, junction) => graph.hurdles[graph.junctionHurdles[junction]];

export function exitsOf({ exitStarts, exits }, junction) {
  return exits.subarray(exitStarts[junction], exitStarts[junction + 1]);
}

/** The index of the point where a lane starts. */
export function originPoint({ pointStarts }, lane) {
  return isBackward(lane) ? pointStarts[edgeOf(lane) + 1] - 1 : pointStarts[edgeOf(lane)];
}

/** How far one turns between two lanes: 0 is straight on, -90 is left and 90 is right. */
export function turnDeg({ laneBearings }, fromLane, toLane) {
  const steps = laneBearings[toLane] - laneBearings[oppositeLane(fromLane)];
  return ((steps * BEARING_STEP_DEG + 360) % 360) - 180;
}

/** @returns {(box: number[]) => number[]} Finds the edges that may touch a box in graph units. */
export function openEdgeIndex({ edgeBoxes, parts }) {
  if (parts) {
    const indexes = parts.map(openEdgeIndex);
    return (box) => parts.flatMap(({ edges }, i) => indexes[i](box).map((edge) => edges[edge]));
  }
  if (edgeBoxes.length === 0) return () => [];
  const index = Flatbush.from(edgeBoxes.buffer);
  return (box) => index.search(...box);
}
