import { longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';

/**
 * The valley is laid out on a flat plane.
 * @typedef {[number, number]} Point Metres east and north of the valley's middle.
 */

/** In Bavaria, and far enough inside one terrain tile for a 20 km horizon from anywhere. */
export const MIDDLE = { lat: 47.65, lon: 11.45 };

/** From the middle to the edge of the map. */
export const MAP_REACH_M = 7500;

const METRES_PER_LON = METRES_PER_DEGREE * longitudeScale(MIDDLE.lat);

export const lonToEastM = (lon) => (lon - MIDDLE.lon) * METRES_PER_LON;

export const latToNorthM = (lat) => (lat - MIDDLE.lat) * METRES_PER_DEGREE;

/** The inverse of `at`. */
export const pointOf = ({ lat, lon }) => [lonToEastM(lon), latToNorthM(lat)];

export const toLonLat = ([x, y]) => [
  MIDDLE.lon + x / METRES_PER_LON,
  MIDDLE.lat + y / METRES_PER_DEGREE,
];

/** The `{lat, lon}` of a point, to about a metre. */
export function at(eastM, northM) {
  const [lon, lat] = toLonLat([eastM, northM]).map((degrees) => Number(degrees.toFixed(5)));
  return { lat, lon };
}
