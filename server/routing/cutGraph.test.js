import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_OPTIONS } from '@tarnway/core/routing/routeRequest';
import { jumbleOfWays } from '../../tests/support/jumbleOfWays.mjs';
import { randomWaypoints } from '../../tests/support/randomWaypoints.mjs';
import { assertRoutesAsTheWhole, routerOn } from '../../tests/support/routeChecks.mjs';
import { waypointsAt } from '../../tests/support/routingMap.mjs';
import { cutGraph } from './cutGraph.js';

const boxBetween = (corners) => waypointsAt(corners).flatMap(({ lon, lat }) => [lon, lat]);

const jumble = await jumbleOfWays(20);

test('an area of several boxes routes as the whole graph does', async () => {
  const boxes = ['2200,2200 4000,3000', '3000,3000 4000,4000'].map(boxBetween);
  await assertRoutesAsTheWhole(jumble, boxes, Object.keys(DEFAULT_OPTIONS));
});

test('an area without ways says so, and a place beyond it is outside', async () => {
  const plan = routerOn(cutGraph(jumble, [boxBetween('-6000,-6000 -5000,-5000')]));
  const waypoints = waypointsAt('-5900,-5900 -5100,-5100 0,0');
  const { legs } = await plan({ activity: 'hike', waypoints });
  assert.deepEqual([legs[0].unrouted, legs[1].unrouted], ['tooFarFromWay', 'outsideRegion']);
});

test('parts that are joined route as one cut of them all', async () => {
  const boxes = ['0,0 1200,4000', '3000,0 4000,1500', '3000,3000 4000,4000'].map(boxBetween);
  const whole = routerOn(cutGraph(jumble, boxes));
  const joined = routerOn(...boxes.map((box) => cutGraph(jumble, [box])));
  const anyWaypoint = randomWaypoints(jumble, 5);
  for (const activity of Object.keys(DEFAULT_OPTIONS)) {
    const request = { activity, waypoints: Array.from({ length: 20 }, anyWaypoint) };
    assert.deepEqual(await joined(request), await whole(request));
  }
});
