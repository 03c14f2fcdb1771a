import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { METRES_PER_DEGREE } from '../geo/distance.js';
import { measureLine, measureRoute } from './routeFigures.js';

const lineOf = (heights, spacingM) =>
  heights.map((ele, index) => [9, (index * spacingM) / METRES_PER_DEGREE, ele]);
const ascentOf = (heights, spacingM) => measureLine(lineOf(heights, spacingM)).ascentM;
const level = (count, heightM) => Array(count).fill(heightM);

/** The rule as it is written, on the whole list at once. */
function plainAscentM(heights) {
  let [ascentM, countedM] = [0, heights[0]];
  heights.forEach((_, index) => {
    const reach = Math.min(2, index, heights.length - 1 - index);
    const window = heights.slice(index - reach, index + reach + 1);
    const averageM = window.reduce((sum, heightM) => sum + heightM) / window.length;
    if (Math.abs(averageM - countedM) < 3) return;
    ascentM += Math.max(averageM - countedM, 0);
    countedM = averageM;
  });
  return ascentM;
}

test('clean, dense heights follow the plain rule: average five, then count from 3 m', () => {
  const profiles = fc.array(fc.integer({ min: 500, max: 530 }), { maxLength: 30, size: 'max' });
  const property = fc.property(profiles, (heights) => {
    assertNear(ascentOf(heights, 30), plainAscentM(heights), 1e-9);
  });
  fc.assert(property, { seed: 4 });
});

test('five points, 1 km apart, keep their 1,000 m hill', () => {
  assertNear(ascentOf([0, 500, 1000, 500, 0], 1000), 1000, 30);
  assertNear(ascentOf([0, 0, 1000, 0, 0], 1000), 1000, 35);
});

test('spikes are left out, in the middle and at either end', () => {
  assert.equal(ascentOf([...level(30, 900), 650, 700, 1100, ...level(30, 900)], 5), 0);
  assert.equal(ascentOf([0, 0, ...level(60, 900), 1150], 5), 0);
});

test('a cliff is no spike', () => {
  assertNear(ascentOf([...level(30, 900), 950, 1000, 1050, ...level(30, 1100)], 5), 200, 3);
});

test('unknown heights are passed over', () => {
  assert.equal(ascentOf([null, 500, undefined, 510, null], 20), 10);
  assert.deepEqual(measureLine([]), { distanceM: 0, ascentM: 0, descentM: 0 });
});

test('4.5 km and 600 m up take a hiker two hours', () => {
  assertNear(measureRoute('hike', lineOf([0, 600], 4500)).estTimeS, 7200, 1);
});
