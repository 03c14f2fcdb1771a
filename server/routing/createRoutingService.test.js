import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { measureRoute } from '@tarnway/core/figures/routeFigures';
import { distancesAlong } from '@tarnway/core/geo/distance';
import { encodeGraph } from '@tarnway/core/routing/graphFile';
import { openAreaRouter } from '@tarnway/core/routing/openAreaRouter';
import { STEP_TYPES, SURFACES, WARNING_KINDS, WAY_TYPES } from '@tarnway/core/routing/routeAnswer';
import { DEFAULT_OPTIONS } from '@tarnway/core/routing/routeRequest';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { inMetres, MAP_BBOX, waypointsAt } from '../../tests/support/routingMap.mjs';
import { withoutSampleData } from '../../tests/support/sampleData.mjs';
import { sampleGraph } from '../../tests/support/sampleGraph.mjs';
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
const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);
const assertAmong = (values, known) =>
  assert.deepEqual(
    values.filter((one) => !known.includes(one)),
    [],
  );

/** What holds for every answer. */
function assertWellFormed(route) {
  const { geometry, legs, steps, warnings, surfaces, wayTypes } = route;
  const distances = distancesAlong(geometry);
  assert.ok(distances.every((atM, i) => i === 0 || atM - distances[i - 1] <= 30));
  assert.ok(geometry.every((point) => Number.isFinite(point[2])));

  const joints = [0, ...legs.map((leg) => leg.endIndex)];
  assert.deepEqual([...legs.map((leg) => leg.startIndex), geometry.length - 1], joints);
  for (const figure of ['distanceM', 'ascentM', 'descentM', 'estTimeS']) {
    assertNear(total(legs.map((leg) => leg[figure])), route[figure], 1e-6);
  }
  for (const metres of [surfaces, wayTypes]) {
    assertNear(total(Object.values(metres)), route.distanceM, 1e-6);
  }
  for (const { index, atM } of [...steps, ...warnings]) assertNear(atM, distances[index], 1e-6);

  assertAmong(
    steps.map((step) => step.type),
    STEP_TYPES,
  );
  assertAmong(
    warnings.map((warning) => warning.kind),
    WARNING_KINDS,
  );
  assertAmong(Object.keys(surfaces), SURFACES);
  assertAmong(Object.keys(wayTypes), WAY_TYPES);
}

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

test('a flood of long routes is refused in part, and a short one is answered meanwhile', async () => {
  const [west, east] = waypointsAt('-25000,0 25000,900');
  const zigzag = Array.from({ length: 8 }, (_, i) => (i % 2 ? west : east));
  const ask = (waypoints) => server.post('/route', { activity: 'kayak', waypoints });
  const flood = Array.from({ length: MOST_WAITING_TASKS * 3 }, () => ask(zigzag));
  assert.equal((await ask(waypointsAt('0,0 900,0'))).status, 200);

  const answers = await Promise.all(flood);
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([200, 503]));
  const refusal = answers.find(({ status }) => status === 503);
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

test('on Liechtenstein', { skip: withoutSampleData }, async (t) => {
  const { graph, terrain } = await sampleGraph('liechtenstein');
  const planThere = await openAreaRouter(encodeGraph(graph), terrain);
  const malbun = { lat: 47.1027, lon: 9.6083 };
  const pfaelzerhuette = { lat: 47.0713, lon: 9.6133 };
  const vaduz = { lat: 47.1392, lon: 9.5227 };

  await t.test('the hike from Malbun to the Pfälzerhütte follows trails', async () => {
    const route = await planThere({ activity: 'hike', waypoints: [malbun, pfaelzerhuette] });
    assertNear(route.distanceM, 5600, 400);
    assert.ok(route.wayTypes.path + route.wayTypes.track > 0.8 * route.distanceM);
  });

  await t.test('every activity gets a well-formed answer', async () => {
    for (const activity of Object.keys(DEFAULT_OPTIONS)) {
      assertWellFormed(await planThere({ activity, waypoints: [vaduz, malbun, pfaelzerhuette] }));
    }
  });
});
