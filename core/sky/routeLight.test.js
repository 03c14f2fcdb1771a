import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { madeUpLand, ORIGIN } from '../../tests/support/madeUpLand.mjs';
import { measureRoute } from '../figures/routeFigures.js';
import { METRES_PER_DEGREE } from '../geo/distance.js';
import { COVER, UNKNOWN_LAND } from '../terrain/land.js';
import { createClock } from './clock.js';
import { traceHorizon } from './horizon.js';
import { lightRuns, likelyStartMs, scheduleStops, untilNightfall } from './routeLight.js';
import { skyDayAt } from './skyDay.js';
import { skylineOf } from './skyline.js';
import { traceSunlight } from './sunlight.js';

const clock = createClock('Europe/Vienna', ORIGIN.lon);

/** A route due north, with 4.5 km from one height to the next. */
function routeOver(activity, ...heights) {
  const geometry = heights.map((ele, i) => [11, 47 + (i * 4500) / METRES_PER_DEGREE, ele]);
  return { geometry, ...measureRoute(activity, geometry) };
}

test('the time for climbing is spent on the climb, also on skis', () => {
  const hike = routeOver('hike', 1000, 1600, 1000);
  const stops = scheduleStops(hike, 'hike');
  assertNear(stops[120].afterS, 2 * 3600, 60);
  assertNear(stops.at(-1).afterS, hike.estTimeS, 1);

  const tour = { ...routeOver('ski', 1000, 1400, 1000), climbTimeS: 3600 };
  assertNear(scheduleStops(tour, 'ski')[120].afterS, 1.45 * 3600, 1);
});

test('a route without heights, or without length, still has its times', () => {
  assertNear(scheduleStops(routeOver('hike', null, 900, null), 'hike')[120].afterS, 3600, 1);
  const spot = { geometry: Array(2).fill([11, 47, 5]), distanceM: 0, estTimeS: 0 };
  assert.deepEqual(scheduleStops(spot, 'hike').at(-1), { ...ORIGIN, afterS: 0 });
});

test('with no terrain, an evening walk still meets the dark at last light', () => {
  const stops = scheduleStops(routeOver('hike', 500, 500, 500), 'hike');
  const startAt = '2027-12-21T16:00:00+01:00';
  const runs = lightRuns(stops, traceSunlight(UNKNOWN_LAND, { startAt, stops }).lights);
  assert.deepEqual(
    runs.map((run) => run.light),
    ['daylight', 'twilight', 'dark'],
  );
  const { light } = skyDayAt({ place: stops[120], clock, skyline: null }, '2027-12-21');
  assertNear(runs[2].afterS, (light.set.atMs - Date.parse(startAt)) / 1000, 35);
  assertNear(runs[2].share, runs[2].durationS / 7200, 0.001);
});

test('a tour of several days is judged until its first nightfall, and a day’s walk to its end', () => {
  function runsOf(hours, startAt) {
    const stops = scheduleStops(routeOver('hike', ...Array(hours + 1).fill(500)), 'hike');
    return untilNightfall(lightRuns(stops, traceSunlight(UNKNOWN_LAND, { startAt, stops }).lights));
  }
  // Walked without a night, this one would end in daylight.
  const tour = runsOf(30, '2027-03-20T05:00+01:00');
  assert.deepEqual(
    tour.map((run) => run.light),
    ['dark', 'twilight', 'daylight', 'twilight', 'later'],
  );
  assertNear(tour[4].afterS, 14 * 3600, 600);
  assertNear(tour[4].share, 16 / 30, 0.01);
  assert.equal(runsOf(9, '2027-03-20T12:00+01:00').at(-1).light, 'dark');
});

test('standing still, one is in the sun between the terrain sunrise and sunset', () => {
  const land = madeUpLand((east) => 500 + Math.min(Math.abs(east) * 15, 900));
  const skyline = skylineOf(traceHorizon(land, ORIGIN));
  const { rise, set } = skyDayAt({ place: ORIGIN, clock, skyline }, '2027-03-20').sun.terrain;
  const stops = Array.from({ length: 1440 }, (_, minute) => ({ ...ORIGIN, afterS: minute * 60 }));
  const { lights } = traceSunlight(land, { startAt: '2027-03-20T00:00:00+01:00', stops });
  assertNear(lights.indexOf('sun'), clock.minutesAt(rise.atMs), 1);
  assertNear(lights.lastIndexOf('sun'), clock.minutesAt(set.atMs), 1);
});

test('a path through a wood is under trees, however high the sun', () => {
  const land = madeUpLand(
    () => 500,
    (_east, north) => (north > 0 ? COVER.forest : COVER.open),
  );
  const stops = [46.99, 47.01].map((lat) => ({ lat, lon: 11, afterS: 0 }));
  const lightsAt = (time) => traceSunlight(land, { startAt: `2027-06-21T${time}Z`, stops }).lights;
  assert.deepEqual(lightsAt('11:00'), ['sun', 'trees']);
  assert.deepEqual(lightsAt('23:00'), ['dark', 'dark']);
});

test('a plan made by day starts now, and one made in the dark starts in the morning', () => {
  const startFor = (now) => clock.stampText(likelyStartMs(ORIGIN, clock, Date.parse(now)));
  assert.equal(startFor('2027-03-27T14:02+01:00'), '2027-03-27 14:05:00');
  assert.equal(startFor('2027-03-27T21:00+01:00'), '2027-03-28 08:00:00');
  assert.equal(startFor('2027-03-28T01:00+01:00'), '2027-03-28 08:00:00');
});
