import Papa from 'papaparse';
import { ABSENCE_TEXTS, LIGHT_ABSENCE_TEXTS } from './passage.js';
import { pointsEvery } from './paths.js';

const COLUMNS = [
  'section',
  'item',
  'value',
  'local_time',
  'time_zone',
  'azimuth_deg',
  'altitude_deg',
  'horizon_deg',
  'bare_horizon_deg',
  'visible',
  'ridge_distance_m',
  'forest',
  'terrain_complete',
];
const PATH_STEP_MINUTES = 5;
/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_START = /^\s*[=+\-@]/;

const rounded = (value, digits) => (value == null ? 'unknown' : Number(value.toFixed(digits)));
const inMinutes = (seconds) => rounded(seconds && seconds / 60, 0);
const yesOrNo = (answer) => ({ true: 'yes', false: 'no' })[answer] ?? 'unknown';
const timeCells = (clock, atMs) => ({
  local_time: clock.stampText(atMs),
  time_zone: clock.offsetText(atMs),
});
const factRows = (section, facts) =>
  Object.entries(facts).map(([item, value]) => ({ section, item, value }));

/** A spreadsheet that splits at semicolons or tabs would start a new cell, and a formula, there. */
const inOneCell = (text) => text.replace(/[;\s]+/g, ' ');

function summaryRows({ place, elevationM }, { date, directSunS, trees, phase }) {
  return [
    ...factRows('place', {
      name: inOneCell(place.name),
      latitude: rounded(place.lat, 5),
      longitude: rounded(place.lon, 5),
      elevation_m: rounded(elevationM, 1),
    }),
    ...factRows('day', {
      date,
      direct_sun_min: inMinutes(directSunS),
      forest_on_hill: yesOrNo(trees?.forestHill),
      lost_to_trees_min: inMinutes(trees?.costS),
      moon_phase: phase.name,
      moon_lit_pct: rounded(phase.litShare * 100, 0),
    }),
  ];
}

function timeRows({ clock }, day) {
  function eventRow(item, event, texts = ABSENCE_TEXTS) {
    if (!event) return { section: 'times', item, value: 'unknown' };
    const cells = event.absence ? { value: texts[event.absence] } : timeCells(clock, event.atMs);
    return { section: 'times', item, ...cells };
  }

  const bodyRows = (body) => [
    ...['plain', 'terrain'].flatMap((kind) => [
      eventRow(`${kind}_${body}rise`, day[body][kind]?.rise),
      eventRow(`${kind}_${body}set`, day[body][kind]?.set),
    ]),
    ...(day[body].terrain?.breaks ?? []).flatMap(([fromMs, toMs]) => [
      eventRow(`${body}_goes_behind_peak`, { atMs: fromMs }),
      eventRow(`${body}_returns`, { atMs: toMs }),
    ]),
  ];
  return [
    eventRow('first_light', day.light.rise, LIGHT_ABSENCE_TEXTS),
    ...bodyRows('sun'),
    eventRow('last_light', day.light.set, LIGHT_ABSENCE_TEXTS),
    ...bodyRows('moon'),
  ];
}

const ridgeRow = (ridge) => ({
  section: 'horizon',
  azimuth_deg: ridge.azimuth,
  horizon_deg: ridge.altitudeDeg,
  bare_horizon_deg: ridge.bareAltitudeDeg,
  ridge_distance_m: ridge.distanceM,
  forest: yesOrNo(ridge.forest),
  terrain_complete: yesOrNo(!ridge.isPartial),
});

function pathRows({ clock, skyline }, day, body) {
  return pointsEvery(PATH_STEP_MINUTES, day[body].path).map(({ atMs, azimuth, altitudeDeg }) => ({
    section: `${body}_path`,
    ...timeCells(clock, atMs),
    azimuth_deg: rounded(azimuth, 2),
    altitude_deg: rounded(altitudeDeg, 2),
    ...(skyline && {
      horizon_deg: rounded(skyline.altitudeAt(azimuth), 2),
      bare_horizon_deg: rounded(skyline.bareAltitudeAt(azimuth), 2),
      visible: yesOrNo(altitudeDeg > skyline.altitudeAt(azimuth)),
    }),
  }));
}

/** A SkyDay at an Outlook as one table: the times, and the horizon and paths that they come from. */
export function writeSkyCsv(outlook, day) {
  const rows = [
    ...summaryRows(outlook, day),
    ...timeRows(outlook, day),
    ...(outlook.skyline?.ridges.map(ridgeRow) ?? []),
    ...pathRows(outlook, day, 'sun'),
    ...pathRows(outlook, day, 'moon'),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(rows, { columns: COLUMNS, escapeFormulae: FORMULA_START });
}
