// Running out of memory ends a process with no useful word, and only after many minutes.
import { totalmem } from 'node:os';
import { getHeapStatistics } from 'node:v8';
import { CUT_A_PART, RegionError } from '../RegionError.js';

/** What an import needs for each byte of the extract, as measured on cities. */
const NEEDS = { memory: 14, heap: 5 };
/** A larger file can hold more different texts than a Map does. */
const MOST_BYTES = 2e9;

const megabytes = (bytes) => Math.ceil(bytes / 1e6);

/** Refuses an extract of this many bytes if it is too large for this machine, or for any. */
export function checkSize(bytes) {
  const size = `it has ${megabytes(bytes)} MB`;
  if (bytes > MOST_BYTES) {
    throw new RegionError(`${size}, and the limit is ${megabytes(MOST_BYTES)} MB. ${CUT_A_PART}`);
  }
  const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  if (bytes * NEEDS.memory > memory) {
    const most = megabytes(memory / NEEDS.memory);
    throw new RegionError(`${size}, and this machine has the memory for ${most} MB. ${CUT_A_PART}`);
  }
  if (bytes * NEEDS.heap > getHeapStatistics().heap_size_limit) {
    const setting = `NODE_OPTIONS=--max-old-space-size=${megabytes(bytes * NEEDS.memory)}`;
    throw new RegionError(`${size}, which is too much for Node's heap. Set ${setting}`);
  }
}
