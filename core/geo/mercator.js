import { longitudeScale, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance.js';

// Web Mercator on the unit square, with (0, 0) in the north-west. Multiply by 2^zoom for tiles.

export const lonToWorldX = (lon) => lon / 360 + 0.5;

export const worldXToLon = (x) => (x - 0.5) * 360;

export function latToWorldY(lat) {
  const y = 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return Math.min(Math.max(y, 0), 1);
}

export function worldYToLat(y) {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

export const worldPoint = ({ lat, lon }) => ({ x: lonToWorldX(lon), y: latToWorldY(lat) });

/** How many screen points wide the world is at a zoom. */
export const worldSize = (zoom) => 256 * 2 ** zoom;

/** The ground that one screen point covers. */
export function metresPerPoint(lat, zoom) {
  return (360 * METRES_PER_DEGREE * longitudeScale(lat)) / worldSize(zoom);
}
