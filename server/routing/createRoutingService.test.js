import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { measureRoute } from '@tarnway/core/figures/routeFigures';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { holdWorkers } from '../../tests/support/holdWorkers.mjs';
import { assertWellFormed } from '../../tests/support/routeChecks.mjs';
import { inMetres, MAP_BBOX, waypointsAt } from '../../tests/support/routingMap.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';
import { MOST_WAITING_TASKS } from './createRoutingService.js';

const server = await serveTestRegion({
  bbox: MAP_BBOX,
  heightAt: (lon) => 1200 + 150 * Math.sin(lon * 300),
  draw: inMetres((map) => {
    map.way('0,0 1000,0', 'highway=residential name=Dorfstrasse');
    map.way('1000,0 3000,0', 'highway=track surface=gravel');
  }),
});
after(server.close);

const plan = async (request) => (await server.post('/route', request)).json();
test('routed, straight and unrouted legs make one line, which the app measures the same', async () => {
  const waypoints = waypointsAt('0,10 1500,10 2000,400 3000,0 3000,4000');
  waypoints[2].straight = true;
  const route = await plan({ activity: 'hike', waypoints });
  assertWellFormed(route);
  const { distanceM, ascentM, descentM, estTimeS, legs } = route;
  assert.deepEqual(
    { distanceM, ascentM, descentM, estTimeS },
    measureRoute('hike', route.geometry),
  );
  assert.deepEqual(
    legs.map((leg) => leg.unrouted ?? leg.straight),
    [undefined, true, undefined, 'tooFarFromWay'],
  );
  assertNear(route.surfaces.paved, 1000, 1);
  assertNear(route.wayTypes.track, 1500, 1);
  assert.equal(route.steps[0].name, 'Dorfstrasse');
});

test('a route around the world is answered, with a bounded number of points', async () => {
  const farAway = [
    { lat: -90, lon: 180 },
    { lat: 47.5, lon: -180 },
  ];
  const route = await plan({
    activity: 'hike',
    waypoints: [...farAway, ...waypointsAt('0,0 900,0')],
  });
  assertNear(route.legs[2].distanceM, 900, 1);
  assert.equal(route.legs[1].unrouted, 'outsideRegion');
  assert.ok(route.geometry.length < 5000);
});

test('many choices of options at once all get their answer', async () => {
  const waypoints = waypointsAt('0,0 3000,0');
  const requests = ['hike', 'run', 'mtb'].flatMap((activity) =>
    [1, 2, 3, 4, 5, 6].map((level) => {
      return plan({ activity, waypoints, options: { maxSacScale: level, maxMtbScale: level } });
    }),
  );
  for (const route of await Promise.all(requests)) assertNear(route.distanceM, 3000, 1);
});

test('a flood of long routes is refused in part, and a short one is answered meanwhile', async (t) => {
  const [west, east] = waypointsAt('-25000,0 25000,900');
  const zigzag = Array.from({ length: 8 }, (_, i) => (i % 2 ? west : east));
  const ask = (waypoints) => server.post('/route', { activity: 'kayak', waypoints });
  const askShort = () => ask(waypointsAt('0,0 900,0'));
  await askShort();
  const release = holdWorkers(t);
  const flood = Array.from({ length: MOST_WAITING_TASKS + 10 }, () => ask(zigzag));
  const refusal = await Promise.race(flood);
  assert.equal((await askShort()).status, 200);
  release();

  const answers = await Promise.all(flood);
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200, 503]));
  assert.equal(refusal.headers.get('Retry-After'), '2');
  assert.equal((await refusal.json()).error.code, 'busy');
});

test('a bad request is refused with its cause', async () => {
  const waypoints = waypointsAt('0,0 900,0');
  for (const [fault, cause] of [
    [{ activity: 'fly' }, /^activity/],
    [{ waypoints: waypoints.slice(1) }, /at least 2 waypoints/],
    [{ waypoints: Array(26).fill(waypoints[0]) }, /at most 25 waypoints/],
    [{ waypoints: [waypoints[0], { lat: 91, lon: 9 }] }, /^waypoints\[1\]\.lat/],
    [{ options: { maxSacScale: 7 } }, /^options\.maxSacScale/],
    [{ options: { maxSac: 1 } }, /maxSac/],
  ]) {
    const response = await server.post('/route', { activity: 'hike', waypoints, ...fault });
    assert.equal(response.status, 400);
    assert.match((await response.json()).error.message, cause);
  }
});
