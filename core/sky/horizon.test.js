import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { COLUMN_M, madeUpLand, ORIGIN, ROW_M } from '../../tests/support/madeUpLand.mjs';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geo/distance.js';
import { COVER, cutLand, UNKNOWN_LAND } from '../terrain/land.js';
import { ridgeToward, traceHorizon } from './horizon.js';
import { skylineOf } from './skyline.js';

/** How high something `heightM` above the plain looks from eyes 2 m up, on a round earth. */
function sightDeg(heightM, distanceM) {
  const turn = distanceM / EARTH_RADIUS_M;
  const up = (EARTH_RADIUS_M + heightM) * Math.cos(turn) - (EARTH_RADIUS_M + 2);
  return Math.atan2(up, (EARTH_RADIUS_M + heightM) * Math.sin(turn)) / RADIANS_PER_DEGREE;
}

for (const [cover, topM] of Object.entries({ open: 300, forest: 320 })) {
  test(`a thin 300 m wall in ${cover} land stands at the angle that geometry gives`, () => {
    const land = madeUpLand(
      (east) => (east === 16 ? 800 : 500),
      () => COVER[cover],
    );
    const { elevationM, horizon } = traceHorizon(land, ORIGIN);
    assert.equal(elevationM, 500);
    assert.equal(horizon.filter((ridge) => !ridge.isPartial).length, 180);

    for (let azimuth = 10; azimuth <= 170; azimuth += 2) {
      const ridge = horizon[azimuth / 2];
      const distanceM = (16 * COLUMN_M) / Math.sin(azimuth * RADIANS_PER_DEGREE);
      assert.deepEqual([ridge.azimuth, ridge.forest], [azimuth, cover === 'forest']);
      assertNear(ridge.distanceM, distanceM, 1);
      assertNear(ridge.bareAltitudeDeg, sightDeg(300, distanceM), 0.01);
      assertNear(ridge.altitudeDeg, sightDeg(topM, distanceM), 0.01);
    }
  });
}

test('the earth curves away under a far wall, and one beyond 20 km does not count', () => {
  const land = madeUpLand((_east, north) => ({ 210: 100, [-220]: 3000 })[north] ?? 0);
  assertNear(ridgeToward(land, ORIGIN, 0).altitudeDeg, sightDeg(100, 210 * ROW_M), 0.01);
  assert.ok(ridgeToward(land, ORIGIN, 180).altitudeDeg < 0);
});

test('from a summit the horizon is negative, but the sun still sets into the sea', () => {
  const cone = madeUpLand((east, north) => 3000 - Math.hypot(east * COLUMN_M, north * ROW_M) / 10);
  const answer = traceHorizon(cone, ORIGIN);
  for (const ridge of answer.horizon) assertNear(ridge.altitudeDeg, -5.76, 0.05);
  assertNear(skylineOf(answer).altitudeAt(91), -1.6, 0.02);
});

test('a summit is not hidden by the top of the grid beside it, once its height is known', () => {
  const shifted = madeUpLand(
    (east, north) => 2500 - 40 * Math.min(Math.hypot(east - 2, north), 40),
  );
  const eastFrom = (ele) => ridgeToward(shifted, { ...ORIGIN, ele }, 90).altitudeDeg;
  assert.ok(eastFrom(undefined) > 15);
  assert.ok(eastFrom(2550) < 0);
  assert.deepEqual([255, 8366].map(eastFrom), [eastFrom(undefined), eastFrom(undefined)]);
});

test('a bare point on a narrow summit is not hidden by its shifted top', () => {
  const summit = madeUpLand((east, north) =>
    Math.max(2500 - 25 * Math.abs(east - 2) - 35 * Math.abs(north), 1000),
  );
  assert.ok(ridgeToward(summit, ORIGIN, 90).altitudeDeg < 0);
});

test('a bare point on a sharp ridge is not shaded by it, but one on its flank is', () => {
  const ridge = madeUpLand((_east, north) => 2500 - 70 * Math.min(Math.abs(north), 20));
  const southFrom = (rows) => ridgeToward(ridge, { ...ORIGIN, lat: 47 + rows / 1200 }, 180);
  assert.ok(southFrom(0.4).altitudeDeg < 0);
  assertNear(southFrom(1.5).altitudeDeg, sightDeg(105, 1.5 * ROW_M), 0.01);
});

test('missing terrain and missing land cover are unknown, not flat and bare', () => {
  const land = madeUpLand(
    (east, north) => (north === 50 && Math.abs(east) < 5 ? null : 500),
    () => COVER.unknown,
  );
  assert.equal(ridgeToward(land, ORIGIN, 0).isPartial, true);
  assert.equal(ridgeToward(land, ORIGIN, 180).isPartial, undefined);
  assert.equal(ridgeToward(land, ORIGIN, 180).forest, null);
  assert.equal(ridgeToward(cutLand(land, [10, 46.9, 12, 48]), ORIGIN, 180).isPartial, true);

  const outside = traceHorizon(land, { lat: 50, lon: 11 });
  assert.deepEqual(outside, traceHorizon(UNKNOWN_LAND, ORIGIN));
  assert.equal(outside.elevationM, null);
  assert.ok(outside.horizon.every((ridge) => ridge.altitudeDeg === null && ridge.forest === null));
  assert.equal(skylineOf(outside), null);
});
