import { bboxCenter } from '@tarnway/core/geo/bbox';
import { ringAreaM2, ringContains } from '@tarnway/core/geo/polygon';

// Google draws each edge the shorter way round the globe, and reads 180° east as 180° west.
// So the world is covered by several strips, each under 180° wide.
const LAST_LON = 179.9999;
const LAST_LAT = 85;
const MIDDLE_STRIP_REACH_DEG = 85;

const strip = (west, east) => [
  [west, -LAST_LAT],
  [east, -LAST_LAT],
  [east, LAST_LAT],
  [west, LAST_LAT],
];

function plainStrips(west, east) {
  const middle = (west + east) / 2;
  const outlines = west < east ? [strip(west, middle), strip(middle, east)] : [];
  return outlines.map((outline) => ({ outline, holes: [] }));
}

/** Rings don't cross, but they may touch, so three corners vote. */
function liesWithin(ring, outer) {
  const corners = [0, 1, 2].map((third) => ring[Math.floor((third * ring.length) / 3)]);
  return corners.filter(([lon, lat]) => ringContains(outer, { lat, lon })).length >= 2;
}

/**
 * Areas that together cover everything but a shape, and nothing twice.
 *
 * @param {import('./createShapeFocus').FocusedShape} shape
 * @returns {{outline: number[][], holes: number[][][]}[]}
 */
export function maskAround({ polygons, bbox }) {
  const { lon } = bboxCenter(bbox);
  const west = Math.max(lon - MIDDLE_STRIP_REACH_DEG, -LAST_LON);
  const east = Math.min(lon + MIDDLE_STRIP_REACH_DEG, LAST_LON);
  const surroundings = { outline: strip(west, east), holes: [] };
  const gaps = polygons
    .flatMap((polygon) => polygon.slice(1))
    .map((outline) => ({ outline, holes: [], areaM2: ringAreaM2(outline) }))
    .sort((a, b) => a.areaM2 - b.areaM2);

  // A part that lies in a gap of another, as a pond on a lake's island does, is cut from that gap.
  for (const [part] of polygons) {
    const partM2 = ringAreaM2(part);
    const gap = gaps.find(({ outline, areaM2 }) => areaM2 > partM2 && liesWithin(part, outline));
    (gap ?? surroundings).holes.push(part);
  }
  return [surroundings, ...gaps, ...plainStrips(-LAST_LON, west), ...plainStrips(east, LAST_LON)];
}
