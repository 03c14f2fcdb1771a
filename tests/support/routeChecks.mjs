import assert from 'node:assert/strict';
import { bboxContains } from '@tarnway/core/geo/bbox';
import { distancesAlong } from '@tarnway/core/geo/distance';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { sum } from '@tarnway/core/numbers';
import { createAreaRouter } from '@tarnway/core/routing/createAreaRouter';
import { createRouter } from '@tarnway/core/routing/createRouter';
import { decodeGraph, encodeGraph } from '@tarnway/core/routing/graphFile';
import { joinGraphs } from '@tarnway/core/routing/joinGraphs';
import { chooseNetwork } from '@tarnway/core/routing/network/choices';
import { prepareNetwork } from '@tarnway/core/routing/network/prepareNetwork';
import { STEP_TYPES, SURFACES, WARNING_KINDS, WAY_TYPES } from '@tarnway/core/routing/routeAnswer';
import { createTerrain } from '@tarnway/core/terrain/terrain';
import { cutGraph } from '@tarnway/server/routing/cutGraph';
import { assertNear } from './assertNear.mjs';
import { randomWaypoints } from './randomWaypoints.mjs';

const PAIRS = 25;
const NO_TERRAIN = createTerrain(null);

/** As on a phone, which reads each graph from a file and joins them. */
export function routerOn(...graphs) {
  const read = graphs.map((graph) => finishJob(decodeGraph(encodeGraph(graph))));
  return createAreaRouter(finishJob(joinGraphs(read)), NO_TERRAIN).plan;
}

/** As on the server, which plans on a prepared network. */
export function preparedRouter(graph, choice) {
  const network = finishJob(prepareNetwork(graph, choice));
  return createRouter({ graph, network, terrain: NO_TERRAIN });
}

const assertAmong = (values, known) =>
  assert.deepEqual(
    values.filter((one) => !known.includes(one)),
    [],
  );

/** What holds for every answer. */
export function assertWellFormed(route) {
  const { geometry, legs, steps, warnings, surfaces, wayTypes } = route;
  const distances = distancesAlong(geometry);
  assert.ok(distances.every((atM, i) => i === 0 || atM - distances[i - 1] <= 30));
  assert.ok(geometry.every((point) => Number.isFinite(point[2])));

  const joints = [0, ...legs.map((leg) => leg.endIndex)];
  assert.deepEqual([...legs.map((leg) => leg.startIndex), geometry.length - 1], joints);
  for (const figure of ['distanceM', 'ascentM', 'descentM', 'estTimeS']) {
    assertNear(sum(legs.map((leg) => leg[figure])), route[figure], 1e-6);
  }
  for (const metres of [surfaces, wayTypes]) {
    assertNear(sum(Object.values(metres)), route.distanceM, 1e-6);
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

/** Within the boxes, a graph that is cut to them gives the same answers. */
export async function assertRoutesAsTheWhole(graph, boxes, activities) {
  const part = cutGraph(graph, boxes);
  assert.ok(part.edgeWays.length < graph.edgeWays.length * 0.7);
  const onPhone = routerOn(part);
  const isInside = ([lon, lat]) => boxes.some((box) => bboxContains(box, { lat, lon }));

  for (const activity of activities) {
    const onServer = preparedRouter(graph, chooseNetwork({ activity }));
    const anyWaypoint = randomWaypoints(part, 7);
    for (let compared = 0, tried = 0; compared < PAIRS; tried++) {
      assert.ok(tried < PAIRS * 100, `Too few routes lie inside for ${activity}`);
      const request = { activity, waypoints: [anyWaypoint(), anyWaypoint()] };
      const route = onServer.plan(request.waypoints);
      if (route.legs[0].unrouted || !route.geometry.every(isInside)) continue;
      assert.deepEqual(await onPhone(request), route);
      compared++;
    }
  }
}
