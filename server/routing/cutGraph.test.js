import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bboxContains } from '@tarnway/core/geo/bbox';
import { encodeGraph } from '@tarnway/core/routing/graphFile';
import { openAreaRouter } from '@tarnway/core/routing/openAreaRouter';
import { DEFAULT_OPTIONS } from '@tarnway/core/routing/routeRequest';
import { createTerrain } from '@tarnway/core/terrain/terrain';
import { jumbleOfWays } from '../../tests/support/jumbleOfWays.mjs';
import { randomWaypoints } from '../../tests/support/randomWaypoints.mjs';
import { waypointsAt } from '../../tests/support/routingMap.mjs';
import { withoutSampleData } from '../../tests/support/sampleData.mjs';
import { sampleGraph } from '../../tests/support/sampleGraph.mjs';
import { cutGraph } from './cutGraph.js';

const PAIRS = 25;

const open = (graph) => openAreaRouter(encodeGraph(graph), createTerrain(null));
const boxBetween = (corners) => waypointsAt(corners).flatMap(({ lon, lat }) => [lon, lat]);

async function assertRoutesAsTheWhole(graph, boxes, activities) {
  const part = cutGraph(graph, boxes);
  assert.ok(part.edgeWays.length < graph.edgeWays.length * 0.7);
  const [onServer, onPhone] = await Promise.all([graph, part].map(open));
  const isInside = ([lon, lat]) => boxes.some((box) => bboxContains(box, { lat, lon }));

  for (const activity of activities) {
    const anyWaypoint = randomWaypoints(part, 7);
    for (let compared = 0, tried = 0; compared < PAIRS; tried++) {
      assert.ok(tried < PAIRS * 100, `Too few routes lie inside for ${activity}`);
      const request = { activity, waypoints: [anyWaypoint(), anyWaypoint()] };
      const route = await onServer(request);
      if (route.legs[0].unrouted || !route.geometry.every(isInside)) continue;
      assert.deepEqual(await onPhone(request), route);
      compared++;
    }
  }
}

const jumble = await jumbleOfWays(20);

test('an area of several boxes routes as the whole graph does', async () => {
  const boxes = ['2200,2200 4000,3000', '3000,3000 4000,4000'].map(boxBetween);
  await assertRoutesAsTheWhole(jumble, boxes, Object.keys(DEFAULT_OPTIONS));
});

test('an area without ways says so, and a place beyond it is outside', async () => {
  const plan = await open(cutGraph(jumble, [boxBetween('-6000,-6000 -5000,-5000')]));
  const waypoints = waypointsAt('-5900,-5900 -5100,-5100 0,0');
  const { legs } = await plan({ activity: 'hike', waypoints });
  assert.deepEqual([legs[0].unrouted, legs[1].unrouted], ['tooFarFromWay', 'outsideRegion']);
});

test("Liechtenstein's south routes as the whole does", { skip: withoutSampleData }, async () => {
  const { graph } = await sampleGraph('liechtenstein');
  await assertRoutesAsTheWhole(graph, [[9.5, 47.06, 9.63, 47.15]], ['hike', 'mtb', 'ski', 'car']);
});
