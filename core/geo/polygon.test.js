import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bboxRing } from './bbox.js';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance.js';
import {
  polygonsAreaM2,
  polygonsContain,
  polygonsEnclose,
  ringAreaM2,
  ringContains,
} from './polygon.js';

const lakeWithIsland = [bboxRing([0, 0, 0.4, 0.4]), bboxRing([0.1, 0.1, 0.3, 0.3])];

test('a hole is outside, and a second polygon within the hole is inside', () => {
  const polygons = [lakeWithIsland, [bboxRing([0.19, 0.19, 0.21, 0.21])]];
  const answers = [0.05, 0.15, 0.2, 0.5].map((lon) => polygonsContain(polygons, { lat: 0.2, lon }));
  assert.deepEqual(answers, [true, false, true, false]);
});

test('an open ring works too, also level with its corners', () => {
  const diamond = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
  ];
  assert.equal(ringContains(diamond, { lat: 0, lon: 0 }), true);
  assert.equal(ringContains(diamond, { lat: 0, lon: -2 }), false);
});

test('a degree square has the area that it has on the sphere', () => {
  const sine = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE);
  const exact = EARTH_RADIUS_M ** 2 * RADIANS_PER_DEGREE * (sine(48) - sine(47));
  assertNear(ringAreaM2(bboxRing([9, 47, 10, 48])) / exact, 1, 1e-4);
});

test('holes are taken off the area', () => {
  assertNear(polygonsAreaM2([lakeWithIsland]) / ringAreaM2(lakeWithIsland[0]), 0.75, 1e-4);
});

test('a box is enclosed unless an edge cuts it or a hole lies in it', () => {
  const triangle = bboxRing([0, 0, 1, 1]).slice(0, 3);
  assert.equal(polygonsEnclose([[triangle]], [0.6, 0, 1, 0.5]), true);
  assert.equal(polygonsEnclose([[triangle]], [0.4, 0, 1, 0.5]), false);
  assert.equal(polygonsEnclose([[triangle]], [0, 0.6, 0.5, 1]), false);
  const hole = bboxRing([0.9, 0.1, 0.95, 0.15]);
  assert.equal(polygonsEnclose([[triangle, hole]], [0.6, 0, 1, 0.5]), false);
});
