import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bearingDeg, haversineM } from './distance.js';

test('a thousandth of a degree of latitude is 111.195 m', () => {
  assert.equal(haversineM(9, 47, 9, 47.001).toFixed(3), '111.195');
});

test('the way across the date line is the short one', () => {
  assert.equal(haversineM(179.9995, 0, -179.9995, 0).toFixed(3), '111.195');
});

test('bearings run clockwise from north', () => {
  const towards = (lon, lat) => Math.round(bearingDeg(0, 0, lon, lat));
  assert.deepEqual(
    [towards(0, 1), towards(1, 0), towards(0, -1), towards(-1, 0)],
    [0, 90, 180, 270],
  );
});
