import { estimateTimeS } from '../activities.js';
import { heightAlong, placeAlong } from '../geo/along.js';
import { distancesAlong } from '../geo/distance.js';
import { sumBy } from '../numbers.js';
import { MINUTE_MS } from '../units.js';
import { DAY_MINUTES } from './clock.js';
import { DARK_BELOW_DEG, skyPointOf } from './paths.js';

/**
 * @typedef {{lat: number, lon: number, afterS: number}} Stop
 *
 * @typedef {object} LightRun A stretch of a route in one light.
 * @property {import('./sunlight.js').Light | 'later'} light
 * @property {number} share Of the route's length.
 * @property {number} afterS When it begins, from the start.
 * @property {number} durationS
 */

const STOP_COUNT = 241;
const MORNING_START_MINUTES = 8 * 60;
const START_STEP_MINUTES = 5;
/** With rests, more than this is seldom done in one day. */
const LONGEST_DAY_S = 10 * 3600;

const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;

function evenPoints(geometry) {
  const line = geometry.length === 1 ? [geometry[0], geometry[0]] : geometry;
  const distances = distancesAlong(line);
  return Array.from({ length: STOP_COUNT }, (_, index) => {
    const atM = (distances[line.length - 1] * index) / (STOP_COUNT - 1);
    const { lat, lon } = placeAlong({ line, distances }, atM);
    return [lon, lat, heightAlong({ line, distances }, atM) ?? NaN];
  });
}

/**
 * Evenly spaced places on a route, and when each is reached. The route's time for climbing is
 * spent where it climbs.
 *
 * @returns {Stop[]}
 */
export function scheduleStops({ geometry, distanceM, estTimeS, climbTimeS = 0 }, activity) {
  const points = evenPoints(geometry);
  let ascentM = 0;
  const ascentsM = points.map((point, index) => {
    const gainM = point[2] - points[index - 1]?.[2];
    if (gainM > 0) ascentM += gainM;
    return ascentM;
  });
  const totalS = estTimeS + climbTimeS;
  const levelS = ascentM > 0 ? Math.min(estimateTimeS(activity, distanceM, 0), totalS) : totalS;
  return points.map(([lon, lat], index) => {
    const climbedS = ((totalS - levelS) * ascentsM[index]) / (ascentM || 1);
    const afterS = Math.round((levelS * index) / (STOP_COUNT - 1) + climbedS);
    return { lat: toMetre(lat), lon: toMetre(lon), afterS };
  });
}

/** @returns {LightRun[]} The way from one stop to the next is in the light of the next. */
export function lightRuns(stops, lights) {
  const runs = [];
  for (let i = 1; i < stops.length; i++) {
    const { afterS } = stops[i - 1];
    if (lights[i] !== runs.at(-1)?.light) {
      runs.push({ light: lights[i], share: 0, afterS, durationS: 0 });
    }
    runs.at(-1).share += 1 / (stops.length - 1);
    runs.at(-1).durationS += stops[i].afterS - afterS;
  }
  return runs;
}

/** A long tour stops for the night, so all that follows its first nightfall is one `later` run. */
export function untilNightfall(runs) {
  const nightfall = runs.findIndex(({ light }, index) => light === 'dark' && index > 0);
  const durationOf = (some) => sumBy(some, (run) => run.durationS);
  if (nightfall < 0 || durationOf(runs) <= LONGEST_DAY_S) return runs;
  const rest = runs.slice(nightfall);
  const share = sumBy(rest, (run) => run.share);
  const later = { light: 'later', share, afterS: rest[0].afterS, durationS: durationOf(rest) };
  return [...runs.slice(0, nightfall), later];
}

/** Whoever plans by day likely means now, and whoever plans in the dark means the morning. */
export function likelyStartMs(place, clock, nowMs) {
  const stepMs = START_STEP_MINUTES * MINUTE_MS;
  if (skyPointOf('sun', place, nowMs).altitudeDeg > DARK_BELOW_DEG) {
    return Math.ceil(nowMs / stepMs) * stepMs;
  }
  const isPast = clock.minutesAt(nowMs) > MORNING_START_MINUTES;
  return clock.instantOf(clock.dateAt(nowMs), MORNING_START_MINUTES + (isPast ? DAY_MINUTES : 0));
}
