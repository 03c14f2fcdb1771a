import { inBatches } from '../jobs/runInSlices.js';

/** Even the busiest junctions take only a few milliseconds in this number, with no JIT. */
const BATCH_SIZE = 100;

/** @returns {import('../jobs/runInSlices.js').Job<void>} Calls `work` with 0 up to `count`. */
export function forEachIndex(count, work) {
  return inBatches(count, BATCH_SIZE, (start, end) => {
    for (let index = start; index < end; index++) work(index);
  });
}
