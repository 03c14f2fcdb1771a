import { getMoonPosition, getPosition } from 'suncalc';
import { sumBy } from '../numbers.js';
import { MINUTE_MS } from '../units.js';

/**
 * @typedef {'sun' | 'moon'} Body
 * @typedef {{atMs: number, azimuth: number, altitudeDeg: number}} SkyPoint Its refracted centre.
 */

/** What suncalc adds for refraction to every altitude below 0°. */
const LOW_REFRACTION_DEG = 0.484;
/** The upper limb of the sun or the moon touches a level horizon (Meeus, chapter 15). */
export const PLAIN_HORIZON_DEG = -0.833 + LOW_REFRACTION_DEG;
/** Civil twilight ends. With the sun any lower, a walker needs a lamp. */
export const DARK_BELOW_DEG = -6 + LOW_REFRACTION_DEG;

const POSITIONS = { sun: getPosition, moon: getMoonPosition };

/** @type {(body: Body, place: {lat: number, lon: number}, atMs: number) => SkyPoint} */
export function skyPointOf(body, { lat, lon }, atMs) {
  const { azimuth, altitude } = POSITIONS[body](new Date(atMs), lat, lon);
  return { atMs, azimuth, altitudeDeg: altitude };
}

/** The SkyPoints from one end of a span to the other. */
export function tracePath(body, place, [fromMs, toMs], stepMinutes) {
  const path = [];
  for (let atMs = fromMs; atMs <= toMs; atMs += stepMinutes * MINUTE_MS) {
    path.push(skyPointOf(body, place, atMs));
  }
  return path;
}

export const pointsEvery = (minutes, path) =>
  path.filter(({ atMs }) => (atMs - path[0].atMs) % (minutes * MINUTE_MS) === 0);

/** The spans in which a path runs above the line `altitudeAt(azimuth)`. */
export function spansAbove(path, altitudeAt) {
  const spans = [];
  let clearanceBefore = path[0].altitudeDeg - altitudeAt(path[0].azimuth);
  let sinceMs = path[0].atMs;
  for (let i = 1; i < path.length; i++) {
    const { atMs, azimuth, altitudeDeg } = path[i];
    const clearance = altitudeDeg - altitudeAt(azimuth);
    if (clearance > 0 !== clearanceBefore > 0) {
      const shareAfter = clearance / (clearance - clearanceBefore);
      const crossingMs = Math.round(atMs - (atMs - path[i - 1].atMs) * shareAfter);
      if (clearance > 0) sinceMs = crossingMs;
      else spans.push([sinceMs, crossingMs]);
    }
    clearanceBefore = clearance;
  }
  if (clearanceBefore > 0) spans.push([sinceMs, path.at(-1).atMs]);
  return spans;
}

export const secondsIn = (spans) => sumBy(spans, ([from, to]) => (to - from) / 1000);
