import { polygonsContain } from '../../geo/polygon.js';
import { staysInside } from '../../geo/crossings.js';
import {
  DM_PER_M,
  edgeOf,
  GRAPH_UNITS_PER_DEGREE,
  NO_HEIGHT,
  oppositeLane,
  originPoint,
  wayOfLane,
} from '../graph.js';
import { extendStraight, roundDegrees } from './straightLine.js';

/**
 * @typedef {object} Stretch The part of a route's geometry that follows one lane, or crosses a lake.
 * @property {number} lane
 * @property {import('../profiles/way.js').Way} way
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {boolean} isFromJunction False where a leg starts part of the way along the lane.
 */

function wholePoint({ lons, lats, heightsDm }, point) {
  return [
    lons[point] / GRAPH_UNITS_PER_DEGREE,
    lats[point] / GRAPH_UNITS_PER_DEGREE,
    heightsDm[point] === NO_HEIGHT ? null : heightsDm[point] / DM_PER_M,
  ];
}

/** `at` may lie between two of the graph's points. */
function pointAt(graph, at) {
  const point = Math.floor(at);
  if (point === at) return wholePoint(graph, point);
  const hasHeight = !graph.heightsDm.subarray(point, point + 2).includes(NO_HEIGHT);
  const mix = (values) => values[point] + (values[point + 1] - values[point]) * (at - point);
  return [
    Math.round(mix(graph.lons)) / GRAPH_UNITS_PER_DEGREE,
    Math.round(mix(graph.lats)) / GRAPH_UNITS_PER_DEGREE,
    hasHeight ? Math.round(mix(graph.heightsDm)) / DM_PER_M : null,
  ];
}

/** Extends a line along as much of one lane as the course travels. */
function followLane(graph, line, { lanes, fromAt, toAt }, i) {
  const from = i === 0 ? fromAt : originPoint(graph, lanes[i]);
  const to = i === lanes.length - 1 ? toAt : originPoint(graph, oppositeLane(lanes[i]));
  if (from === to || graph.edgeLengthsCm[edgeOf(lanes[i])] === 0) return;
  if (from < to) {
    for (let point = Math.floor(from) + 1; point < to; point++) line.push(wholePoint(graph, point));
  } else {
    for (let point = Math.ceil(from) - 1; point > to; point--) line.push(wholePoint(graph, point));
  }
  line.push(pointAt(graph, to));
}

/** Each look costs a walk round the whole shore, so the line is searched by halves. */
function lastInSight(line, from, shore) {
  let seen = from + 1;
  let hidden = line.length;
  for (let to = hidden - 1; to > seen; to = (seen + hidden) >> 1) {
    if (staysInside(shore, line[from], line[to])) seen = to;
    else hidden = to;
  }
  return seen;
}

/** Pulls a line across a lake taut, so that it bends only at headlands and islands. */
function crossLake(geometry, line, shore) {
  const levelM = line[line.length - 1][2];
  for (let from = 0; from < line.length - 1;) {
    const to = lastInSight(line, from, shore);
    extendStraight(geometry, line[to], () => levelM);
    from = to;
  }
}

/** Where a course starts or ends: on its lane, or at the waypoint itself on open water. */
function courseEnd(graph, lane, at, waypoint) {
  const { shore } = wayOfLane(graph, lane);
  const onLane = pointAt(graph, at);
  if (!shore || !polygonsContain([shore], waypoint)) return onLane;
  return [roundDegrees(waypoint.lon), roundDegrees(waypoint.lat), onLane[2]];
}

export const courseEnds = (graph, { lanes, fromAt, toAt }, [from, to]) => ({
  start: courseEnd(graph, lanes[0], fromAt, from),
  end: courseEnd(graph, lanes[lanes.length - 1], toAt, to),
});

/**
 * Extends the geometry, which ends where the course starts, along the course to the point `end`.
 * @returns {Stretch[]}
 */
export function traceCourse(graph, geometry, course, end) {
  const { lanes } = course;
  const stretches = [];

  /** @returns {number} Which of the lanes is the first beyond the lake. */
  function followLake(first, shore) {
    const line = [geometry[geometry.length - 1]];
    let i = first;
    for (; i < lanes.length && wayOfLane(graph, lanes[i]).shore === shore; i++) {
      followLane(graph, line, course, i);
    }
    crossLake(geometry, i === lanes.length ? [...line, end] : line, shore);
    return i;
  }

  for (let i = 0; i < lanes.length;) {
    const lane = lanes[i];
    const way = wayOfLane(graph, lane);
    const startIndex = geometry.length - 1;
    const isFromJunction = i > 0 || course.fromAt === originPoint(graph, lane);
    if (way.shore) i = followLake(i, way.shore);
    else followLane(graph, geometry, course, i++);
    const endIndex = geometry.length - 1;
    if (endIndex > startIndex) stretches.push({ lane, way, startIndex, endIndex, isFromJunction });
  }
  return stretches;
}
