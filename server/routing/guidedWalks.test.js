import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeGapM } from '@tarnway/core/geo/distance';
import { courseOf, fixesOn, followAll } from '../../tests/support/guidedWalks.mjs';
import { randomWaypoints } from '../../tests/support/randomWaypoints.mjs';
import { withoutSampleData as skip } from '../../tests/support/sampleData.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';
import { readGraph } from './storedGraph.js';

const WALKS = 200;
/** Arriving is announced from this far off, in place of any turn still to come. */
const ARRIVAL_M = 20;

/** In turn: from A to B, by way of a third place, and there and back. */
async function planWalk(server, anyPlace, seed) {
  const start = anyPlace();
  function nearby() {
    let place = anyPlace();
    while (Math.abs(placeGapM(start, place) - 600) > 300) place = anyPlace();
    return place;
  }
  const waypoints = [start, nearby(), ...[[], [nearby()], [start]][seed % 3]];
  const route = await (await server.post('/route', { activity: 'hike', waypoints })).json();
  const isUsable = route.distanceM < 3000 && !route.legs.some((leg) => leg.unrouted);
  return isUsable ? route : planWalk(server, anyPlace, seed);
}

/** Half of the walks have noise that is new at each fix, and half a drift that lasts a minute. */
function faultsOfWalk(route, seed) {
  const course = courseOf(route);
  const noise = { noiseM: 10, memoryS: seed % 2 ? 0 : 60, seed };
  const { events, news } = followAll(course, fixesOn(route.geometry, { ...noise, restS: 30 }));
  const isCalled = (step) =>
    events.some(
      (event) =>
        event.inM === 0 &&
        [event.step, event.after].includes(step) &&
        Math.abs(event.step.atM - event.fix.trueM) < 80,
    );
  const turns = course.steps.filter(({ atM }) => course.lengthM - atM > ARRIVAL_M);
  const faults = turns.filter((step) => !isCalled(step)).map(({ atM }) => `missed at ${atM}`);
  if (news.join() !== 'started,arrived') faults.push(news.join());
  return { turnCount: turns.length, faults: faults.map((fault) => `walk ${seed}: ${fault}`) };
}

test(
  'noisy walks in Liechtenstein raise no alert, miss no turn and arrive',
  { skip },
  async (t) => {
    const server = await serveTestRegion({ sample: 'liechtenstein' });
    t.after(server.close);
    const anyPlace = randomWaypoints(readGraph(server.region.db), 1);
    const walks = [];
    for (let seed = 1; seed <= WALKS; seed++) {
      walks.push(faultsOfWalk(await planWalk(server, anyPlace, seed), seed));
    }
    assert.deepEqual(
      walks.flatMap(({ faults }) => faults),
      [],
    );
    assert.ok(walks.reduce((sum, { turnCount }) => sum + turnCount, 0) > 1000);
  },
);
