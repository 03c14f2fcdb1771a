import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geo/distance.js';

/**
 * Lines are compared in space, as metres from the earth's centre. Unlike on a flat map, the nearest
 * place there is the nearest on the ground, however far away, also at the poles and the date line.
 *
 * @typedef {{x: number, y: number, z: number}} Spot
 * @typedef {{xs: Float64Array, ys: Float64Array, zs: Float64Array, count: number}} Spots
 */

/** @returns {Spots} */
export function createSpots(count) {
  const axis = () => new Float64Array(count);
  return { xs: axis(), ys: axis(), zs: axis(), count };
}

export const spotAt = ({ xs, ys, zs }, index) => ({ x: xs[index], y: ys[index], z: zs[index] });

export function setSpot({ xs, ys, zs }, index, { x, y, z }) {
  xs[index] = x;
  ys[index] = y;
  zs[index] = z;
}

export function spotOf(lon, lat) {
  const fromAxisM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxisM * Math.cos(lon * RADIANS_PER_DEGREE),
    y: fromAxisM * Math.sin(lon * RADIANS_PER_DEGREE),
    z: EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** The spot `alongM` into the great circle from one spot to another that lies `lengthM` away. */
export function spotBetween(from, to, alongM, lengthM) {
  if (alongM <= 0) return from;
  if (alongM >= lengthM) return to;
  const whole = Math.sin(lengthM / EARTH_RADIUS_M);
  const ofFrom = Math.sin((lengthM - alongM) / EARTH_RADIUS_M) / whole;
  const ofTo = Math.sin(alongM / EARTH_RADIUS_M) / whole;
  return {
    x: from.x * ofFrom + to.x * ofTo,
    y: from.y * ofFrom + to.y * ofTo,
    z: from.z * ofFrom + to.z * ofTo,
  };
}

export function gapBetween(a, b) {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** The straight distance from a spot to the chord between two others, which may be the same. */
export function gapToChord(spot, { xs, ys, zs }, first, last) {
  const chordX = xs[last] - xs[first];
  const chordY = ys[last] - ys[first];
  const chordZ = zs[last] - zs[first];
  let x = spot.x - xs[first];
  let y = spot.y - ys[first];
  let z = spot.z - zs[first];
  const reach = x * chordX + y * chordY + z * chordZ;
  if (reach > 0) {
    const lengthSquared = chordX * chordX + chordY * chordY + chordZ * chordZ;
    const fraction = reach < lengthSquared ? reach / lengthSquared : 1;
    x -= chordX * fraction;
    y -= chordY * fraction;
    z -= chordZ * fraction;
  }
  return Math.sqrt(x * x + y * y + z * z);
}

/** The distance over the ground that belongs to a straight one. */
export function overGroundM(straightM) {
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(straightM / (2 * EARTH_RADIUS_M), 1));
}
