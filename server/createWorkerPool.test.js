import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { tempFolder } from '../tests/support/testRegion.mjs';
import { createWorkerPool } from './createWorkerPool.js';

/** Counts the loads that began and those that ended. Only the first one ever ends. */
const SLOW_TO_LOAD = `
  import { workerData as loads } from 'node:worker_threads';
  if (Atomics.add(loads, 0, 1) > 0) Atomics.wait(loads, 2, 0);
  Atomics.wait(loads, 2, 0, 200);
  Atomics.add(loads, 1, 1);
  export const double = (number) => 2 * number;
`;

test('closing finishes the tasks, and ends no thread that is loading its module', async () => {
  const file = path.join(tempFolder(), 'slowToLoad.mjs');
  writeFileSync(file, SLOW_TO_LOAD);
  const loads = new Int32Array(new SharedArrayBuffer(12));
  const options = { workerData: loads, minThreads: 2, maxThreads: 2 };
  const pool = createWorkerPool(pathToFileURL(file), options);

  const [answer] = await Promise.all([pool.run(21, 'double'), pool.close()]);
  const [begun, ended] = loads;
  assert.deepEqual({ answer, begun, ended }, { answer: 42, begun: 1, ended: 1 });
});
