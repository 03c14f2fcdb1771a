import { AZIMUTH_STEP_DEG, EYE_HEIGHT_M } from './horizon.js';

/**
 * A horizon, read at any azimuth.
 *
 * @typedef {object} Skyline
 * @property {import('./horizon.js').Ridge[]} ridges
 * @property {(azimuth: number) => number} altitudeAt
 * @property {(azimuth: number) => number} bareAltitudeAt
 * @property {(azimuth: number) => import('./horizon.js').Ridge} ridgeAt The nearest one.
 */

/**
 * From a summit, all within reach may lie far below, but the earth beyond still hides the sun.
 * This is the navigator's dip of the sea horizon: 1.76′ × √metres.
 */
export function seaHorizonDeg(elevationM) {
  return (-1.76 / 60) * Math.sqrt(Math.max(elevationM, 0) + EYE_HEIGHT_M);
}

/** @type {(answer: import('./horizon.js').HorizonAnswer) => Skyline | null} Null if unknown. */
export function skylineOf({ elevationM, horizon: ridges }) {
  if (ridges.some((ridge) => ridge.altitudeDeg === null)) return null;
  const lowestDeg = seaHorizonDeg(elevationM);

  function readerOf(field) {
    const altitudes = [...ridges, ridges[0]].map((ridge) => Math.max(ridge[field], lowestDeg));
    return (azimuth) => {
      const position = (azimuth % 360) / AZIMUTH_STEP_DEG;
      const index = position | 0;
      return altitudes[index] + (altitudes[index + 1] - altitudes[index]) * (position - index);
    };
  }

  return {
    ridges,
    altitudeAt: readerOf('altitudeDeg'),
    bareAltitudeAt: readerOf('bareAltitudeDeg'),
    ridgeAt: (azimuth) => ridges[Math.round(azimuth / AZIMUTH_STEP_DEG) % ridges.length],
  };
}
