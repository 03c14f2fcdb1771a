export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance. It takes bare numbers, so that loops over typed arrays allocate nothing. */
export function haversineM(lonA, latA, lonB, latB) {
  const sinLat = Math.sin(((latB - latA) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((lonB - lonA) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(latA * RADIANS_PER_DEGREE) * Math.cos(latB * RADIANS_PER_DEGREE);
  const chord = Math.sqrt(sinLat * sinLat + cosines * sinLon * sinLon);
  return 2 * EARTH_RADIUS_M * Math.asin(chord < 1 ? chord : 1);
}

/** @type {(a: Place, b: Place) => number} */
export function placeGapM(a, b) {
  return haversineM(a.lon, a.lat, b.lon, b.lat);
}

/** @type {(a: LinePoint, b: LinePoint) => number} */
export function pointGapM(a, b) {
  return haversineM(a[0], a[1], b[0], b[1]);
}

/** The distance from the start of a line to each of its points. */
export function distancesAlong(line) {
  const distances = new Float64Array(line.length);
  for (let i = 1; i < line.length; i++) {
    const from = line[i - 1];
    const to = line[i];
    distances[i] = distances[i - 1] + haversineM(from[0], from[1], to[0], to[1]);
  }
  return distances;
}

export function lineLengthM(line) {
  return distancesAlong(line)[line.length - 1] ?? 0;
}

/** The initial great-circle bearing, clockwise from north, from 0 up to 360. */
export function bearingDeg(lonA, latA, lonB, latB) {
  const from = latA * RADIANS_PER_DEGREE;
  const to = latB * RADIANS_PER_DEGREE;
  const across = (lonB - lonA) * RADIANS_PER_DEGREE;
  const east = Math.sin(across) * Math.cos(to);
  const north = Math.cos(from) * Math.sin(to) - Math.sin(from) * Math.cos(to) * Math.cos(across);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The turn from one direction into another: up to 180 to the right, or to −180 to the left. */
export const turnBetweenDeg = (fromDeg, toDeg) => ((toDeg - fromDeg + 540) % 360) - 180;

/** The place that lies a few kilometres away at most, on a bearing clockwise from north. */
export function placeToward({ lat, lon }, headingDeg, distanceM) {
  const degrees = distanceM / METRES_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(headingDeg * RADIANS_PER_DEGREE),
    lon: lon + (degrees * Math.sin(headingDeg * RADIANS_PER_DEGREE)) / longitudeScale(lat),
  };
}

/** How long a degree of longitude is at a latitude, compared with a degree of latitude. */
export function longitudeScale(lat) {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}
