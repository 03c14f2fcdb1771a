import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointsAlong } from '../../tests/support/simulatedFixes.mjs';
import { finishJob } from '../jobs/runInSlices.js';
import { trimTrack } from './trim.js';

const points = pointsAlong(29, (second) => [0, second * 10]);
const segments = [points.slice(0, 11), points.slice(19)];
const trim = (fromM, toM) => finishJob(trimTrack(segments, fromM, toM));

test('trimming keeps the pause, and does not count its gap', () => {
  assert.deepEqual(trim(45, 150), [points.slice(5, 11), points.slice(19, 25)]);
});

test('trimming nothing keeps everything, and a segment that is cut away leaves no trace', () => {
  assert.deepEqual(trim(0, 200), segments);
  assert.deepEqual(trim(105, 200), [points.slice(20)]);
});
