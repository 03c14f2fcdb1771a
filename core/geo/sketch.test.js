import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finishJob } from '../jobs/runInSlices.js';
import { sketchLines } from './sketch.js';

const zigzag = (count, lat) =>
  Array.from({ length: count }, (_, i) => [9 + i / 1e5, lat + (i % 7) / 1e4]);

test('long lines share one allowance of points, and keep their ends and order', () => {
  const lines = [zigzag(30_001, 47), zigzag(14_500, 48)];
  const sketches = finishJob(sketchLines(lines));
  assert.ok(sketches.flat().length > 9000 && sketches.flat().length < 10_100);
  sketches.forEach((sketch, index) => {
    assert.deepEqual([sketch[0], sketch.at(-1)], [lines[index][0], lines[index].at(-1)]);
    assert.ok(sketch.every((point, i) => i === 0 || point[0] > sketch[i - 1][0]));
  });
});

test('lines of one and two points stay as they are', () => {
  const lines = [zigzag(1, 47), zigzag(2, 48)];
  assert.deepEqual(finishJob(sketchLines(lines)), lines);
});
