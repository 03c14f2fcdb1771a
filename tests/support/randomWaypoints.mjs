import { randomInt, randomLcg } from 'd3-random';
import { bboxContains } from '@tarnway/core/geo/bbox';
import { GRAPH_UNITS_PER_DEGREE } from '@tarnway/core/routing/graph';

/** About 10 m, as a finger misses a way. */
const MISS_DEG = 0.0001;

/** @returns {() => {lat: number, lon: number}} Seeded places beside the ways within a region. */
export function randomWaypoints({ lons, lats, bbox }, seed) {
  const anyPoint = randomInt.source(randomLcg(seed))(lons.length);
  return function next() {
    const point = anyPoint();
    const lon = lons[point] / GRAPH_UNITS_PER_DEGREE + MISS_DEG;
    const place = { lat: lats[point] / GRAPH_UNITS_PER_DEGREE + MISS_DEG, lon };
    return bboxContains(bbox, place) ? place : next();
  };
}
