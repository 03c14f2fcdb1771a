import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureRoute } from '../figures/routeFigures.js';
import { finishJob } from '../jobs/runInSlices.js';
import { trackAsRoute, trackLines } from './trackLines.js';

const start = { lat: 47, lon: 9 };
const end = { lat: 47.01, lon: 9 };
const segments = [[{ ...start, ele: 500 }], [], [end]];

test('each segment with points is a line of its own', () => {
  assert.deepEqual(trackLines(segments), [[[9, 47, 500]], [[9, 47.01, null]]]);
});

test('a track becomes one unbroken route between its two ends', () => {
  const geometry = trackLines(segments).flat();
  assert.deepEqual(finishJob(trackAsRoute('run', segments)), {
    activity: 'run',
    waypoints: [start, end],
    geometry,
    ...measureRoute('run', geometry),
  });
});
