import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { routingMap, waypointsAt } from '../../tests/support/routingMap.mjs';
import { straightRoute } from './straightRoute.js';

const POINTS = '0,0 3000,0 3000,1500';

test('legs are unrouted unless they are straight on purpose', () => {
  const waypoints = waypointsAt(POINTS);
  waypoints[2].straight = true;
  const { legs, estTimeS } = straightRoute('hike', waypoints);
  assert.deepEqual([legs[0].unrouted, legs[1].unrouted], ['unavailable', undefined]);
  assert.equal(legs[1].straight, true);
  assertNear(estTimeS, 3600, 1);
});

test("the answer has the shape of the router's", async () => {
  const { plan } = await routingMap((map) => map.way(POINTS, 'highway=residential'));
  const shapeOf = (route) => [Object.keys(route).sort(), route.steps.map((step) => step.type)];
  assert.deepEqual(
    shapeOf(straightRoute('hike', waypointsAt(POINTS))),
    shapeOf(plan('hike', POINTS)),
  );
});
