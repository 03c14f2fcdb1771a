/**
 * Two coordinate shapes exist in Tarnway.
 *
 * @typedef {{lat: number, lon: number}} Place A single place, in degrees.
 * @typedef {[number, number, (number | null)?]} LinePoint `[lon, lat, ele]`; `ele` is metres above
 *   sea level, and is missing or null where it is unknown.
 */

/** @type {(place: Place) => LinePoint} */
export const placeToPoint = ({ lon, lat }) => [lon, lat];

/** @type {(point: LinePoint) => Place} */
export const pointToPlace = ([lon, lat]) => ({ lat, lon });

/** @type {(line: LinePoint[]) => boolean} */
export const hasHeights = (line) => line.some((point) => point[2] != null);
