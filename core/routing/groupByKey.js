import { asStage, inBatches } from '../jobs/runInSlices.js';

const BATCH_SIZE = 20_000;

/**
 * A job for a counting sort. The items with key `k` are `items[starts[k]]` up to
 * `items[starts[k + 1]]`.
 *
 * @param {ArrayLike<number>} keys Each item's key. An item with a negative key is left out.
 * @returns {import('../jobs/runInSlices.js').Job<{starts: Uint32Array, items: Uint32Array}>}
 */
export function* groupByKey(keys, keyCount) {
  const starts = new Uint32Array(keyCount + 1);
  function count(start, end) {
    for (let item = start; item < end; item++) if (keys[item] >= 0) starts[keys[item] + 1]++;
  }
  yield* asStage(inBatches(keys.length, BATCH_SIZE, count), 0, 0.5);
  for (let key = 0; key < keyCount; key++) starts[key + 1] += starts[key];

  const items = new Uint32Array(starts[keyCount]);
  const nextFree = starts.slice();
  function place(start, end) {
    for (let item = start; item < end; item++) {
      if (keys[item] >= 0) items[nextFree[keys[item]]++] = item;
    }
  }
  yield* asStage(inBatches(keys.length, BATCH_SIZE, place), 0.5, 1);
  return { starts, items };
}
