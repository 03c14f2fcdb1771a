import { COVER, coverAt } from '../terrain/land.js';
import { ridgeToward } from './horizon.js';
import { DARK_BELOW_DEG, PLAIN_HORIZON_DEG, skyPointOf } from './paths.js';
import { seaHorizonDeg } from './skyline.js';

/**
 * @typedef {'sun' | 'trees' | 'shade' | 'daylight' | 'twilight' | 'dark'} Light `trees` is within a
 *   wood that the sun shines on. In `daylight` it is up, and the terrain that may hide it is unknown.
 * @typedef {{startAt: string, stops: {lat: number, lon: number, afterS: number}[]}} SunlightRequest
 */

function lightAt(land, place, atMs) {
  const { azimuth, altitudeDeg } = skyPointOf('sun', place, atMs);
  if (altitudeDeg <= DARK_BELOW_DEG) return 'dark';
  const ifUp = (light) => (altitudeDeg > PLAIN_HORIZON_DEG ? light : 'twilight');
  const ridge = ridgeToward(land, place, azimuth);
  if (ridge.altitudeDeg === null) return ifUp('daylight');
  const lowestDeg = seaHorizonDeg(land.terrain.heightAt(place.lon, place.lat));
  if (altitudeDeg <= Math.max(ridge.bareAltitudeDeg, lowestDeg)) return ifUp('shade');
  if (coverAt(land, place) === COVER.forest) return ifUp('trees');
  if (altitudeDeg <= ridge.altitudeDeg) return ifUp('shade');
  return ridge.isPartial ? ifUp('daylight') : 'sun';
}

/**
 * What `POST /sunlight` answers: the light at each stop, at the time that it is reached.
 * @type {(land: import('../terrain/land.js').Land, request: SunlightRequest) => {lights: Light[]}}
 */
export function traceSunlight(land, { startAt, stops }) {
  const startMs = Date.parse(startAt);
  return { lights: stops.map((stop) => lightAt(land, stop, startMs + stop.afterS * 1000)) };
}
