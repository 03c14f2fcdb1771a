import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asStage, finishJob, inBatches, runInSlices } from './runInSlices.js';

function* answer() {
  yield 0.5;
  return 42;
}

test('a job gives the same result in slices and at once', async () => {
  assert.equal(await runInSlices(answer()), 42);
  assert.equal(finishJob(answer()), 42);
});

test('timers run and progress is reported while a job works', async () => {
  let timerRan = false;
  setTimeout(() => (timerRan = true), 0);
  function* waitForTimer() {
    while (!timerRan) yield 0.25;
  }
  const shares = [];
  await runInSlices(waitForTimer(), { onProgress: (share) => shares.push(share) });
  assert.equal(shares[0], 0.25);
});

test('aborting stops a job and lets it clean up', async () => {
  const controller = new AbortController();
  let cleanedUp = false;
  function* endless() {
    try {
      for (;;) yield 0;
    } finally {
      cleanedUp = true;
    }
  }
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await assert.rejects(runInSlices(asStage(endless(), 0, 1), options), { name: 'AbortError' });
  assert.ok(cleanedUp);
});

test('batches cover every index once, and a stage scales their progress', () => {
  const ranges = [];
  const batches = inBatches(8, 6, (start, end) => ranges.push([start, end]));
  assert.deepEqual([...asStage(batches, 0.5, 1)], [0.875, 1]);
  assert.deepEqual(ranges.flat(), [0, 6, 6, 8]);
});
