import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jumbleOfWays } from '../../tests/support/jumbleOfWays.mjs';
import { randomWaypoints } from '../../tests/support/randomWaypoints.mjs';
import { preparedRouter } from '../../tests/support/routeChecks.mjs';
import { waypointsAt } from '../../tests/support/routingMap.mjs';
import { finishJob } from '../jobs/runInSlices.js';
import { createTerrain } from '../terrain/terrain.js';
import { createPlainRouter } from './createPlainRouter.js';
import { chooseNetwork } from './network/choices.js';
import { PROFILES } from './profiles/profiles.js';

const PAIRS = 20;
const terrain = createTerrain(null);
const jumble = await jumbleOfWays(8);

/** Each edge is a level street of one length, so that very many routes cost the same. */
const streetIndex = jumble.ways.findIndex((way) => way.kind === 'tertiary');
const fullOfTies = {
  ...jumble,
  edgeWays: jumble.edgeWays.map(() => streetIndex),
  edgeLengthsCm: jumble.edgeLengthsCm.map(() => 20_000),
  laneAscentsCm: jumble.laneAscentsCm.map(() => 0),
};

function assertPlansAsPrepared(graph, activity) {
  const choice = chooseNetwork({ activity });
  const prepared = preparedRouter(graph, choice);
  const anyWaypoint = randomWaypoints(graph, 4);
  for (let compared = 0, tried = 0; compared < PAIRS; tried++) {
    assert.ok(tried < PAIRS * 20, `Too few routes were planned for ${activity}`);
    const waypoints = [anyWaypoint(), anyWaypoint()];
    const answer = finishJob(createPlainRouter({ graph, choice, terrain })(waypoints));
    if (!answer) continue;
    assert.deepEqual(answer, prepared.plan(waypoints));
    compared++;
  }
}

test('it plans the very route that a prepared network gives', () => {
  for (const activity of Object.keys(PROFILES)) assertPlansAsPrepared(jumble, activity);
});

test('and chooses alike among routes of one cost', () => {
  for (const activity of ['hike', 'car']) assertPlansAsPrepared(fullOfTies, activity);
});

test('it declines once preparing would have been quicker', () => {
  const choice = chooseNetwork({ activity: 'hike' });
  const plan = createPlainRouter({ graph: fullOfTies, choice, terrain });
  const corners = waypointsAt('0,0 1400,1400');
  assert.ok(finishJob(plan(corners)));
  assert.equal(finishJob(plan(Array(12).fill(corners).flat())), null);
});
