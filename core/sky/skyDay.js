import { getMoonIllumination } from 'suncalc';
import { passageOver } from './passage.js';
import { DARK_BELOW_DEG, PLAIN_HORIZON_DEG, secondsIn, skyPointOf, tracePath } from './paths.js';

/**
 * One local day at one place. Whatever needs the skyline is null without one.
 *
 * @typedef {object} SkyDay
 * @property {string} date
 * @property {import('./clock.js').Span} span
 * @property {Course} sun
 * @property {Course} moon
 * @property {Passage} light It rises at first light, and sets at last light.
 * @property {number | null} directSunS
 * @property {Trees | null} trees
 * @property {{name: string, litShare: number, isWaxing: boolean}} phase The moon's, at midday.
 *
 * @typedef {import('./passage.js').Passage} Passage
 * @typedef {{path: import('./paths.js').SkyPoint[], plain: Passage, terrain: Passage | null}} Course
 *
 * @typedef {object} Trees
 * @property {boolean | null} forestHill Whether the sun rises or sets over forest, or would but
 *   for its trees. Null if unknown.
 * @property {number} costS The direct sun that trees take from the whole day.
 * @property {TreeCost | null} rise
 * @property {TreeCost | null} set
 *
 * @typedef {{ridge: import('./horizon.js').Ridge, costS: number}} TreeCost
 */

/** A position of the moon takes ten times as long to work out. */
const STEP_MINUTES = { sun: 1, moon: 5 };

const QUARTERS = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const AFTER_QUARTERS = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];

function courseOf(body, place, span, skyline) {
  const path = tracePath(body, place, span, STEP_MINUTES[body]);
  return {
    path,
    plain: passageOver(path, () => PLAIN_HORIZON_DEG),
    terrain: skyline && passageOver(path, skyline.altitudeAt),
  };
}

/** As in a calendar, a quarter gives its name to the one day on which it falls. */
function phaseDuring(span) {
  const [first, last] = span.map((ms) => Math.floor(getMoonIllumination(new Date(ms)).phase * 4));
  const { fraction, waxing } = getMoonIllumination(new Date((span[0] + span[1]) / 2));
  const name = first === last ? AFTER_QUARTERS[first] : QUARTERS[last];
  return { name, litShare: fraction, isWaxing: waxing };
}

function weighTrees(place, { path, terrain }, skyline) {
  const bare = passageOver(path, skyline.bareAltitudeAt);
  const [rise, set] = ['rise', 'set'].map((event) => {
    const { atMs } = terrain[event];
    if (atMs === undefined) return null;
    const ridge = skyline.ridgeAt(skyPointOf('sun', place, atMs).azimuth);
    return { ridge, costS: Math.abs(atMs - (bare[event].atMs ?? atMs)) / 1000 };
  });
  const covers = [rise, set].map((cost) => cost?.ridge.forest);
  const costS = secondsIn(bare.spans) - secondsIn(terrain.spans);
  const isWooded = covers.includes(true) || (terrain.spans.length === 0 && costS > 0);
  return { forestHill: isWooded || (covers.includes(null) ? null : false), costS, rise, set };
}

/**
 * @typedef {object} Outlook A place, and what is needed to tell its times.
 * @property {{lat: number, lon: number, name: string}} place
 * @property {number | null} elevationM
 * @property {import('./clock.js').Clock} clock
 * @property {import('./skyline.js').Skyline | null} skyline
 *
 * @type {(outlook: Outlook, date: string) => SkyDay}
 */
export function skyDayAt({ place, clock, skyline }, date) {
  const span = clock.daySpan(date);
  const sun = courseOf('sun', place, span, skyline);
  return {
    date,
    span,
    sun,
    moon: courseOf('moon', place, span, skyline),
    light: passageOver(sun.path, () => DARK_BELOW_DEG),
    directSunS: skyline && secondsIn(sun.terrain.spans),
    trees: skyline && weighTrees(place, sun, skyline),
    phase: phaseDuring(span),
  };
}

/**
 * Where a body stands at one instant. It is `up` when the terrain that may hide it is unknown.
 *
 * @returns {import('./paths.js').SkyPoint & {body: string, isShining: boolean,
 *   standing: 'inView' | 'behindTerrain' | 'up' | 'down'}} A Sighting.
 */
export function sightingOf({ place, skyline }, body, atMs) {
  const point = skyPointOf(body, place, atMs);
  const as = (standing, isShining) => ({ ...point, body, standing, isShining });
  if (skyline && point.altitudeDeg > skyline.altitudeAt(point.azimuth)) return as('inView', true);
  if (point.altitudeDeg <= PLAIN_HORIZON_DEG) return as('down', false);
  return skyline ? as('behindTerrain', false) : as('up', true);
}
