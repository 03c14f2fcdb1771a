import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMoonTimes, getTimes } from 'suncalc';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { madeUpSkyline } from '../../tests/support/madeUpLand.mjs';
import { finishJob } from '../jobs/runInSlices.js';
import { MINUTE_MS } from '../units.js';
import { createClock, shiftDate } from './clock.js';
import { skyPointOf } from './paths.js';
import { skyDayAt } from './skyDay.js';
import { sunYearJob } from './sunYear.js';

// No answer may depend on the phone's own zone.
process.env.TZ = 'Pacific/Auckland';

const outlookAt = (lat, lon, zone) => ({
  place: { lat, lon },
  clock: createClock(zone, lon),
  skyline: null,
});
const ALPS = outlookAt(47, 11, 'Europe/Vienna');
const FINNMARK = outlookAt(70.51708, 26.99096, 'Europe/Oslo');
const behind = (ridgeAt) => ({ ...ALPS, skyline: madeUpSkyline(ridgeAt) });

test('in Indiana the sun rises and sets on the day that was asked for', () => {
  const indiana = outlookAt(40.01717, -85.49978, 'America/Indiana/Indianapolis');
  const { rise, set } = skyDayAt(indiana, '2019-02-11').sun.plain;
  assertNear(rise.atMs, Date.parse('2019-02-11T12:40Z'), MINUTE_MS);
  assertNear(set.atMs, Date.parse('2019-02-11T23:13Z'), MINUTE_MS);
});

test('as polar day ends, each rise and set has its own day, and a day without one says why', () => {
  const hourOf = ({ atMs, absence }) => absence ?? FINNMARK.clock.stampText(atMs).slice(5, 13);
  const days = [27, 28, 29, 30, 31].map((day) => {
    const { rise, set } = skyDayAt(FINNMARK, `2024-07-${day}`).sun.plain;
    return [rise, set].map(hourOf);
  });
  assert.deepEqual(days, [
    ['upAllDay', 'upAllDay'],
    ['upAllDay', 'upAllDay'],
    // At its lowest that night the sun stands at 70.52° + 18.70° − 90° = −0.78°: just up.
    ['alreadyUp', '07-29 23'],
    ['07-30 00', '07-30 23'],
    ['07-31 01', '07-31 23'],
  ]);
});

test('in polar night the sun is down all day, with or without mountains, yet it gets light', () => {
  const skyline = madeUpSkyline(() => ({ altitudeDeg: 5 }));
  const { sun, light } = skyDayAt({ ...FINNMARK, skyline }, '2024-12-21');
  assert.deepEqual([sun.plain.rise.absence, sun.terrain.set.absence], ['downAllDay', 'downAllDay']);
  assert.ok(light.rise.atMs < light.set.atMs);
});

test('twilight and the moon agree with suncalc’s own search for a month', () => {
  const absences = [];
  for (let date = '2027-01-01'; date < '2027-01-30'; date = shiftDate(date, 1)) {
    const { light, moon } = skyDayAt(ALPS, date);
    const noon = new Date(`${date}T11:00Z`);
    const expected = { ...getTimes(noon, 47, 11), ...getMoonTimes(noon, 47, 11, 60) };
    const found = { dawn: light.rise, dusk: light.set, rise: moon.plain.rise, set: moon.plain.set };
    for (const [name, { atMs, absence }] of Object.entries(found)) {
      if (expected[name]) assertNear(atMs, expected[name].getTime(), MINUTE_MS / 2);
      else absences.push(absence);
    }
  }
  assert.deepEqual(absences.sort(), ['alreadyUp', 'stillUp']);
});

test('the phases fall on the days of known eclipses', () => {
  const nameOn = (date) => skyDayAt(ALPS, date).phase.name;
  assert.deepEqual(['2024-04-07', '2024-04-08', '2024-04-09', '2025-09-07'].map(nameOn), [
    'Waning crescent',
    'New moon',
    'Waxing crescent',
    'Full moon',
  ]);
});

test('each time behind a peak is listed, and is neither a sunset nor direct sun', () => {
  const peaks = behind((azimuth) => [150, 152, 210].includes(azimuth) && { altitudeDeg: 40 });
  const { sun, directSunS } = skyDayAt(peaks, '2027-12-21');
  const { rise, set, breaks } = sun.terrain;
  const azimuths = breaks.flat().map((atMs) => skyPointOf('sun', ALPS.place, atMs).azimuth);
  assert.deepEqual(azimuths.map(Math.round), [149, 153, 209, 211]);
  assertNear(rise.atMs, sun.plain.rise.atMs, 3 * MINUTE_MS);
  assertNear(set.atMs, sun.plain.set.atMs, 3 * MINUTE_MS);
  const hiddenMs = breaks.reduce((sum, [from, to]) => sum + to - from, 0);
  assertNear(directSunS * 1000, set.atMs - rise.atMs - hiddenMs, 1);
});

test('a sun that never clears the ridge is hidden by terrain', () => {
  const gorge = behind(() => ({ altitudeDeg: 25 }));
  const { sun, directSunS, trees } = skyDayAt(gorge, '2027-12-21');
  assert.deepEqual(
    [sun.terrain.rise.absence, directSunS, trees.forestHill],
    ['hiddenByTerrain', 0, false],
  );
});

test('trees that hide the sun all day are forest on the hill', () => {
  const wood = behind(() => ({ altitudeDeg: 21, bareAltitudeDeg: 19, forest: true }));
  const { directSunS, trees } = skyDayAt(wood, '2027-12-21');
  assert.deepEqual([directSunS, trees.forestHill, trees.costS > 3600], [0, true, true]);
});

test('trees cost the minutes that the sun takes to climb over them', () => {
  const wooded = { altitudeDeg: 12, bareAltitudeDeg: 10, forest: true };
  const treesWith = (east) =>
    skyDayAt(
      behind((azimuth) => azimuth < 180 && east),
      '2027-03-20',
    ).trees;
  const { forestHill, costS, rise, set } = treesWith(wooded);
  assert.equal(forestHill, true);
  // It climbs 15° × cos(47°) × sin(102°) = 10° an hour there.
  assertNear(rise.costS, 12 * 60, 15);
  assertNear(costS, rise.costS, 0.01);
  assert.equal(set.costS, 0);
  assert.equal(treesWith({ forest: false }).forestHill, false);
  assert.equal(treesWith({ forest: null }).forestHill, null);
});

test('the year has each day’s direct sun, at the time on the clock', () => {
  const outlook = behind(() => ({ altitudeDeg: 22 }));
  const days = finishJob(sunYearJob({ outlook, year: 2028 }));
  assert.equal(days.length, 366);
  assert.equal(days[0].directSunS, 0);
  const [before, after] = days.filter(({ date }) => ['2028-03-25', '2028-03-26'].includes(date));
  assertNear(after.direct[0][0] - before.direct[0][0], 58, 2);
  assertNear(after.directSunS, skyDayAt(outlook, after.date).directSunS, 30);
});
