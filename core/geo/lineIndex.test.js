import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexLine } from './lineIndex.js';

const north = Array.from({ length: 41 }, (_, i) => [9, 47 + i * 0.00025]);
const rounded = (passes) => passes.map(({ atM, gapM }) => [Math.round(atM), Math.round(gapM)]);

test('a place beside an out-and-back line is passed twice', () => {
  const outAndBack = indexLine([...north, ...north.toReversed()]);
  assert.deepEqual(rounded(outAndBack.passesNear({ lat: 47.0021, lon: 9.0005 }, 100)), [
    [234, 38],
    [1990, 38],
  ]);
});

test('a place out of reach is not passed', () => {
  assert.deepEqual(indexLine(north).passesNear({ lat: 47.002, lon: 9.002 }, 100), []);
});

test('the middle of one long segment is found', () => {
  const passes = indexLine([north[0], north.at(-1)]).passesNear({ lat: 47.005, lon: 9 }, 10);
  assert.deepEqual(rounded(passes), [[556, 0]]);
});
