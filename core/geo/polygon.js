import { bboxCenter } from './bbox.js';
import { longitudeScale, METRES_PER_DEGREE } from './distance.js';

/**
 * @typedef {[number, number][]} Ring `[lon, lat]` corners in either direction. The first may be
 *   repeated at the end.
 * @typedef {Ring[]} Polygon The outline, then its holes.
 */

/** Counts the edges that a ray to the east crosses. */
export function ringContains(ring, { lat, lon }) {
  let isInside = false;
  let from = ring[ring.length - 1];
  for (const to of ring) {
    if (from[1] > lat !== to[1] > lat) {
      const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
      if (crossingLon > lon) isInside = !isInside;
    }
    from = to;
  }
  return isInside;
}

/** @type {(polygons: Polygon[], place: {lat: number, lon: number}) => boolean} */
export function polygonsContain(polygons, place) {
  return polygons.some(
    ([outline, ...holes]) =>
      ringContains(outline, place) && !holes.some((hole) => ringContains(hole, place)),
  );
}

/** The shoelace formula on a sinusoidal projection, which keeps areas true. */
export function ringAreaM2(ring) {
  const [originLon, originLat] = ring[0];
  let twiceArea = 0;
  let fromX = 0;
  let fromY = 0;
  for (const corner of ring) {
    const x = (corner[0] - originLon) * longitudeScale(corner[1]);
    const y = corner[1] - originLat;
    twiceArea += fromX * y - x * fromY;
    fromX = x;
    fromY = y;
  }
  return (Math.abs(twiceArea) / 2) * METRES_PER_DEGREE ** 2;
}

/** @type {(polygons: Polygon[]) => number} */
export function polygonsAreaM2(polygons) {
  let areaM2 = 0;
  for (const [outline, ...holes] of polygons) {
    areaM2 += holes.reduce((rest, hole) => rest - ringAreaM2(hole), ringAreaM2(outline));
  }
  return areaM2;
}

function edgeMeetsBox([ax, ay], [bx, by], [west, south, east, north]) {
  if (Math.max(ax, bx) <= west || Math.min(ax, bx) >= east) return false;
  if (Math.max(ay, by) <= south || Math.min(ay, by) >= north) return false;
  const sideOf = (x, y) => Math.sign((bx - ax) * (y - ay) - (by - ay) * (x - ax));
  return sideOf(west, south) !== sideOf(east, north) || sideOf(west, north) !== sideOf(east, south);
}

function crossBox(polygons, bbox) {
  const meetsBox = (ring) =>
    ring.some((to, i) => edgeMeetsBox(ring[(i || ring.length) - 1], to, bbox));
  return polygons.flat().some(meetsBox);
}

/** Whether a box lies wholly inside. */
export const polygonsEnclose = (polygons, bbox) =>
  polygonsContain(polygons, bboxCenter(bbox)) && !crossBox(polygons, bbox);

/** Whether any of a box lies inside. */
export const polygonsTouch = (polygons, bbox) =>
  polygonsContain(polygons, bboxCenter(bbox)) || crossBox(polygons, bbox);
