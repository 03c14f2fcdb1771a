import { longitudeScale, METRES_PER_DEGREE } from './distance.js';

/** @typedef {[number, number, number, number]} Bbox `[west, south, east, north]` */

/** The box around a line of at least one point. */
export function bboxOfLine(line) {
  let [west, south] = line[0];
  let [east, north] = line[0];
  for (let i = 1; i < line.length; i++) {
    const lon = line[i][0];
    const lat = line[i][1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

/** The box around one or more others. */
export const bboxOfBoxes = (boxes) =>
  bboxOfLine(boxes.flatMap((box) => [box.slice(0, 2), box.slice(2)]));

export function bboxCenter([west, south, east, north]) {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** The closed `[lon, lat]` outline of a box, from its south-west corner. */
export const bboxRing = ([west, south, east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export function bboxContains([west, south, east, north], { lat, lon }) {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function bboxesOverlap(a, b) {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** What two boxes that overlap have in common. */
export const sharedBbox = (a, b) => a.map((side, i) => (i < 2 ? Math.max : Math.min)(side, b[i]));

/** The box with a margin on every side. */
export function growBbox([west, south, east, north], marginM) {
  const latMargin = marginM / METRES_PER_DEGREE;
  const lonMargin = latMargin / longitudeScale(Math.max(Math.abs(south), Math.abs(north)));
  return [
    Math.max(west - lonMargin, -180),
    Math.max(south - latMargin, -90),
    Math.min(east + lonMargin, 180),
    Math.min(north + latMargin, 90),
  ];
}

export const isOnEarth = (point) => Math.abs(point[0]) <= 180 && Math.abs(point[1]) <= 90;
