import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTerrain, NO_HEIGHT } from './terrain.js';

const { heightAt } = createTerrain({
  west: 9,
  north: 48,
  samplesPerDegree: 2,
  columns: 3,
  rows: 3,
  heights: Int16Array.of(...[100, 200, NO_HEIGHT], ...[300, 800, 500], ...[-20, 0, 700]),
});

test('samples are met exactly, up to the last row and column', () => {
  assert.deepEqual([heightAt(9, 48), heightAt(9, 47), heightAt(10, 47)], [100, -20, 700]);
});

test('heights between samples are bilinear', () => {
  assert.equal(heightAt(9.25, 48), 150);
  assert.equal(heightAt(9.25, 47.75), 350);
});

test('a height is unknown outside the grid, beside a missing sample and without a grid', () => {
  assert.equal(heightAt(8.99, 47.5), null);
  assert.equal(heightAt(9.5, 46.99), null);
  assert.equal(heightAt(NaN, 47.5), null);
  assert.equal(heightAt(9.75, 47.75), null);
  assert.equal(createTerrain(null).heightAt(9, 47), null);
});
