import { longitudeScale, METRES_PER_DEGREE } from '../../geo/distance.js';
import { nearestFraction, squaredGapToSegment } from '../../geo/segment.js';
import {
  edgeOf,
  GRAPH_UNITS_PER_DEGREE,
  isBackward,
  openEdgeIndex,
  originPoint,
} from '../graph.js';

/**
 * @typedef {object} Spot A position on an edge.
 * @property {number} edge
 * @property {number} at An index into the graph's points, with a fraction between two of them.
 * @property {number} share How much of the edge's length lies before it, from 0 to 1.
 * @property {number} [gapM] How far it is from the place asked for, multiplied by its `snapTimes`.
 */

const METRES_PER_UNIT = METRES_PER_DEGREE / GRAPH_UNITS_PER_DEGREE;
const FIRST_RADIUS_M = 60;
const RADIUS_GROWTH = 3;

/** @returns {Spot} The end of an edge at which one of its lanes starts. */
export function spotAtOrigin(graph, lane) {
  return { edge: edgeOf(lane), at: originPoint(graph, lane), share: isBackward(lane) ? 1 : 0 };
}

/** Ties go to the first edge, so that a part of the graph chooses as the whole does. */
const isNearer = (a, b) => a.gapM < b.gapM || (a.gapM === b.gapM && a.edge < b.edge);

/** Measures edges on a flat map in metres, which has the place at its origin. */
function viewFrom({ lons, lats, pointStarts }, place) {
  const lon = Math.round(place.lon * GRAPH_UNITS_PER_DEGREE);
  const lat = Math.round(place.lat * GRAPH_UNITS_PER_DEGREE);
  const metresPerLonUnit = METRES_PER_UNIT * longitudeScale(place.lat);
  const x = (point) => (lons[point] - lon) * metresPerLonUnit;
  const y = (point) => (lats[point] - lat) * METRES_PER_UNIT;

  function boxAround(radiusM) {
    const across = radiusM / metresPerLonUnit;
    const up = radiusM / METRES_PER_UNIT;
    return [lon - across, lat - up, lon + across, lat + up];
  }

  function nearestSegment(edge) {
    let least = Infinity;
    let nearest = 0;
    for (let point = pointStarts[edge]; point < pointStarts[edge + 1] - 1; point++) {
      const squared = squaredGapToSegment(0, 0, x(point), y(point), x(point + 1), y(point + 1));
      if (squared >= least) continue;
      least = squared;
      nearest = point;
    }
    return { edge, start: nearest, gapM: Math.sqrt(least) };
  }

  function spotOn({ edge, start, gapM }) {
    const fraction = nearestFraction(0, 0, x(start), y(start), x(start + 1), y(start + 1));
    let lengthM = 0;
    let beforeM = 0;
    for (let point = pointStarts[edge]; point < pointStarts[edge + 1] - 1; point++) {
      const stepM = Math.hypot(x(point + 1) - x(point), y(point + 1) - y(point));
      if (point === start) beforeM = lengthM + stepM * fraction;
      lengthM += stepM;
    }
    return { edge, at: start + fraction, share: lengthM > 0 ? beforeM / lengthM : 0, gapM };
  }

  return { boxAround, nearestSegment, spotOn };
}

/**
 * @param {import('../graph.js').Graph} graph
 * @returns {(place: object, reachM: number, snapTimes: (edge: number) => number) => Spot | null}
 *   `snapTimes` multiplies each edge's distance. Infinity rules the edge out.
 */
export function createSpotFinder(graph) {
  const edgesIn = openEdgeIndex(graph);

  function nearestWithin(view, radiusM, snapTimes) {
    let best = null;
    for (const edge of edgesIn(view.boxAround(radiusM))) {
      const times = snapTimes(edge);
      if (times === Infinity) continue;
      const segment = view.nearestSegment(edge);
      segment.gapM *= times;
      if (best ? isNearer(segment, best) : segment.gapM <= radiusM) best = segment;
    }
    return best && view.spotOn(best);
  }

  return (place, reachM, snapTimes) => {
    const view = viewFrom(graph, place);
    for (let radiusM = FIRST_RADIUS_M; radiusM < reachM; radiusM *= RADIUS_GROWTH) {
      const spot = nearestWithin(view, radiusM, snapTimes);
      if (spot) return spot;
    }
    return nearestWithin(view, reachM, snapTimes);
  };
}
