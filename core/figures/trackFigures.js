import { visitPoints } from '../tracks/trackPoints.js';
import { createLineMeter } from './lineMeter.js';
import { createPaceMeter } from './paceMeter.js';

/**
 * The times and speeds are null for a track without enough times.
 *
 * @typedef {object} TrackFigures
 * @property {number} distanceM
 * @property {number} ascentM
 * @property {number} descentM
 * @property {number | null} durationS Pauses are left out.
 * @property {number | null} movingS
 * @property {number | null} maxSpeedMs
 * @property {string | null} startedAt The first time, in ISO form.
 * @property {number} pointCount
 */

/** Measures a track as it grows, at a constant cost for each call. */
export function createTrackMeter() {
  const pace = createPaceMeter();
  let line = createLineMeter();
  let earlier = { distanceM: 0, ascentM: 0, descentM: 0 };
  let pointCount = 0;

  function sumOfSegments() {
    const current = line.read();
    return {
      distanceM: earlier.distanceM + current.distanceM,
      ascentM: earlier.ascentM + current.ascentM,
      descentM: earlier.descentM + current.descentM,
    };
  }

  return {
    /** Nothing is counted between the last point and the next. */
    startSegment() {
      earlier = sumOfSegments();
      line = createLineMeter();
      pace.startSegment();
    },
    /** @param {import('../tracks/trackPoints.js').TrackPoint} point */
    add(point) {
      pace.add(point, line.add(point.lon, point.lat, point.ele));
      pointCount++;
    },
    /** @returns {TrackFigures & {speedMs: number | null}} `speedMs` is that of the last step. */
    read() {
      const sum = sumOfSegments();
      return { ...sum, ...pace.read(sum.distanceM), pointCount };
    },
  };
}

/** @returns {import('../jobs/runInSlices.js').Job<TrackFigures>} */
export function* measureTrack(segments) {
  const meter = createTrackMeter();
  yield* visitPoints(segments, (point, previous) => {
    if (!previous) meter.startSegment();
    meter.add(point);
  });
  const { speedMs, ...figures } = meter.read();
  return figures;
}
