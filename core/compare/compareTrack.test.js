import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { placeAt, pointsAlong } from '../../tests/support/simulatedFixes.mjs';
import { bearingDeg, EARTH_RADIUS_M, placeGapM, RADIANS_PER_DEGREE } from '../geo/distance.js';
import { finishJob } from '../jobs/runInSlices.js';
import { trackAsRoute } from '../tracks/trackLines.js';
import { compareTrack } from './compareTrack.js';

const HIKING_MS = 1.25;

function compare(segments, routePlaces) {
  return finishJob(compareTrack({ segments }, finishJob(trackAsRoute('hike', [routePlaces]))));
}

const northwards = (...northsM) => northsM.map((northM) => placeAt(0, northM));

/** The cross-track formula of navigation, which shares nothing with the code under test. */
function gapToArcM(place, from, to) {
  const bearing = (a, b) => bearingDeg(a.lon, a.lat, b.lon, b.lat) * RADIANS_PER_DEGREE;
  const angleAt = (end, other) => bearing(end, place) - bearing(end, other);
  const isBeside = Math.cos(angleAt(from, to)) > 0 && Math.cos(angleAt(to, from)) > 0;
  const toEndM = Math.min(placeGapM(place, from), placeGapM(place, to));
  if (!isBeside || placeGapM(from, to) === 0) return toEndM;
  const sine = Math.sin(placeGapM(from, place) / EARTH_RADIUS_M) * Math.sin(angleAt(from, to));
  return Math.abs(Math.asin(sine)) * EARTH_RADIUS_M;
}

function placesWithin(reachM) {
  const offset = fc.integer({ min: -reachM, max: reachM });
  const place = fc.tuple(offset, offset).map(([eastM, northM]) => placeAt(eastM, northM));
  return fc.array(place, { minLength: 2, maxLength: 40, size: 'max' });
}

test('a deviation is the distance to the nearest segment, from metres to a continent', () => {
  for (const reachM of [300, 30_000, 2_000_000]) {
    const property = fc.property(placesWithin(reachM), placesWithin(reachM), (track, route) => {
      const gapsM = track.map((place) =>
        Math.min(...route.slice(1).map((to, index) => gapToArcM(place, route[index], to))),
      );
      const { deviationsM, meanDevM, maxDevM } = compare([track], route);
      gapsM.forEach((gapM, index) => assertNear(deviationsM[index], gapM, 0.05));
      assertNear(maxDevM, Math.max(...gapsM), 0.05);
      assertNear(meanDevM, gapsM.reduce((sum, gapM) => sum + gapM) / track.length, 0.05);
    });
    fc.assert(property, { seed: 2, numRuns: 20 });
  }
});

test('coverage agrees with a look at every half metre of the route', () => {
  const looks = Array.from({ length: 2000 }, (_, index) => placeAt(0, index / 2 - 499.75));
  const property = fc.property(placesWithin(300), (track) => {
    const covered = looks.filter((look) => track.some((place) => placeGapM(look, place) <= 50));
    assertNear(compare([track], northwards(-500, 500)).coveragePct, covered.length / 20, 0.2);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('coverage counts track points, not the line between them', () => {
  const result = compare([northwards(0, 1000)], northwards(0, 1000));
  assertNear(result.coveragePct, 10, 0.02);
  assert.deepEqual([result.timeDeltaS, result.timeline], [null, []]);
});

test('lines across the date line, and lines of one point, compare too', () => {
  const across = [179.99, -179.99].map((lon) => ({ lat: 0, lon }));
  assertNear(compare([[{ lat: 0.001, lon: 180 }]], across).maxDevM, 111.195, 0.01);
  const { maxDevM, coveragePct } = compare([northwards(30)], northwards(0));
  assert.deepEqual([Math.round(maxDevM), coveragePct], [30, 100]);
});

test('runs follow a detour through the levels, join up, and stop at a pause', () => {
  const points = pointsAlong(1000, (second) => [Math.max(150 - Math.abs(second - 500), 0), second]);
  const { runs } = compare([points.slice(0, 900), points.slice(950)], northwards(0, 1000));
  assert.equal(runs.map(({ level }) => level).join(''), '01232100');
  assert.deepEqual(runs[0].line.at(-1), runs[1].line[0]);
  assert.deepEqual(
    [runs[6].line.at(-1)[1], runs[7].line[0][1]],
    [points[899].lat, points[950].lat],
  );
});

test('on an out-and-back, time gained going out is lost coming back', () => {
  const path = (second) => [0, second <= 1000 ? 2 * second : 3000 - second];
  const { timeline, timeDeltaS } = compare([pointsAlong(3000, path)], northwards(0, 2000, 0));
  assertNear(timeDeltaS, 3000 - 4000 / HIKING_MS, 0.01);
  assert.ok(timeline.length > 100);
  for (const { distanceM, deltaS } of timeline) {
    const takenS = distanceM <= 2000 ? distanceM / 2 : distanceM - 1000;
    assertNear(deltaS, takenS - distanceM / HIKING_MS, 30);
  }
});

const LAP_M = 2000;
const RADIUS_M = LAP_M / (2 * Math.PI);
const onCircle = (alongM) => [Math.cos, Math.sin].map((of) => RADIUS_M * of(alongM / RADIUS_M));
const LOOP_WALKS = {
  'from its start': { laps: 1, along: (second) => second },
  'from just before its start': { laps: 1, along: (second) => second - 8 },
  'from half way round': { laps: 1, along: (second) => second + LAP_M / 2 },
  backwards: { laps: 1, along: (second) => -second },
  'three times, as planned': { laps: 3, along: (second) => second },
};

for (const [how, { laps, along }] of Object.entries(LOOP_WALKS)) {
  test(`a slow walker loses time steadily on a loop walked ${how}`, () => {
    const walk = pointsAlong(laps * LAP_M, (second) => onCircle(along(second)));
    const { timeline, coveragePct } = compare([walk], pointsAlong(laps * LAP_M, onCircle));
    assertNear(coveragePct, 100, 1e-6);
    assertNear(timeline.at(-1).distanceM, laps * LAP_M, 1);
    for (const { distanceM, deltaS } of timeline) {
      assertNear(deltaS, distanceM - distanceM / HIKING_MS, 10);
    }
  });
}

test('a track far from the route covers none of it and has no timeline', () => {
  const result = compare([pointsAlong(500, (second) => [5000, second])], northwards(0, 500));
  assert.deepEqual([result.coveragePct, result.timeline], [0, []]);
});
