import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { placeGapM } from '@tarnway/core/geo/distance';
import { createAreaRouter } from '@tarnway/core/routing/createAreaRouter';
import { DEFAULT_OPTIONS } from '@tarnway/core/routing/routeRequest';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { courseOf, fixesOn, followAll } from '../../tests/support/guidedWalks.mjs';
import { randomWaypoints } from '../../tests/support/randomWaypoints.mjs';
import { assertRoutesAsTheWhole, assertWellFormed } from '../../tests/support/routeChecks.mjs';
import { withoutSampleData } from '../../tests/support/sampleData.mjs';
import { sampleGraph } from '../../tests/support/sampleGraph.mjs';

const MALBUN = { lat: 47.1027, lon: 9.6083 };
const PFAELZERHUETTE = { lat: 47.0713, lon: 9.6133 };
const VADUZ = { lat: 47.1392, lon: 9.5227 };

const WALKS = 200;
/** Arriving is announced from this far off, in place of any turn still to come. */
const ARRIVAL_M = 20;

/** In turn: from A to B, by way of a third place, and there and back. */
async function planWalk(plan, anyPlace, seed) {
  const start = anyPlace();
  function nearby() {
    let place = anyPlace();
    while (Math.abs(placeGapM(start, place) - 600) > 300) place = anyPlace();
    return place;
  }
  const waypoints = [start, nearby(), ...[[], [nearby()], [start]][seed % 3]];
  const route = await plan({ activity: 'hike', waypoints });
  const isUsable = route.distanceM < 3000 && !route.legs.some((leg) => leg.unrouted);
  return isUsable ? route : planWalk(plan, anyPlace, seed);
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

describe('in Liechtenstein', { skip: withoutSampleData }, () => {
  let graph;
  let plan;
  before(async () => {
    const sample = await sampleGraph('liechtenstein');
    graph = sample.graph;
    plan = createAreaRouter(graph, sample.terrain).plan;
  });

  test('the hike from Malbun to the Pfälzerhütte follows trails', async () => {
    const route = await plan({ activity: 'hike', waypoints: [MALBUN, PFAELZERHUETTE] });
    assertNear(route.distanceM, 5600, 400);
    assert.ok(route.wayTypes.path + route.wayTypes.track > 0.8 * route.distanceM);
  });

  test('every activity gets a well-formed answer', async () => {
    for (const activity of Object.keys(DEFAULT_OPTIONS)) {
      assertWellFormed(await plan({ activity, waypoints: [VADUZ, MALBUN, PFAELZERHUETTE] }));
    }
  });

  test('the south alone routes as the whole does', () =>
    assertRoutesAsTheWhole(graph, [[9.5, 47.06, 9.63, 47.15]], ['hike', 'mtb', 'ski', 'car']));

  test('noisy walks raise no alert, miss no turn and arrive', async () => {
    const anyPlace = randomWaypoints(graph, 1);
    const walks = [];
    for (let seed = 1; seed <= WALKS; seed++) {
      walks.push(faultsOfWalk(await planWalk(plan, anyPlace, seed), seed));
    }
    assert.deepEqual(
      walks.flatMap(({ faults }) => faults),
      [],
    );
    assert.ok(walks.reduce((sum, { turnCount }) => sum + turnCount, 0) > 1000);
  });
});
