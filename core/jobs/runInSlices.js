/**
 * Long work, written as a generator that yields its progress (0 to 1) every few milliseconds.
 *
 * @template T
 * @typedef {Generator<number, T>} Job
 */

const SLICE_MS = 30;

const pausedJobs = new Set();

function nextTurn() {
  return new Promise((resolve) => {
    const wake = () => pausedJobs.delete(wake) && resolve();
    pausedJobs.add(wake);
    setTimeout(wake, 0);
  });
}

/** Gives every job its next slice now. A locked iPhone in a car runs no timer that would. */
export const wakeJobs = () => pausedJobs.forEach((wake) => wake());

/** Hermes' AbortSignal has neither `throwIfAborted` nor `reason`. */
function stopIfAborted(signal) {
  if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
}

/** Runs a job for about `budgetMs`, and answers its last step: `{done, value}`. */
export function runOneSlice(job, budgetMs = SLICE_MS) {
  const deadline = performance.now() + budgetMs;
  let step = job.next();
  while (!step.done && performance.now() < deadline) step = job.next();
  return step;
}

/**
 * Runs a job without freezing the screen. Once `signal` aborts, it rejects with an error whose
 * name is `AbortError`.
 *
 * @template T
 * @param {Job<T>} job
 * @param {{onProgress?: (share: number) => void, signal?: AbortSignal}} [options]
 * @returns {Promise<T>}
 */
export async function runInSlices(job, { onProgress, signal } = {}) {
  try {
    for (;;) {
      stopIfAborted(signal);
      const step = runOneSlice(job);
      if (step.done) return step.value;
      onProgress?.(step.value);
      await nextTurn();
    }
  } finally {
    // Runs the `finally` blocks of a job that was stopped half way.
    job.return();
  }
}

/**
 * `runInSlices` for work that awaits, such as writing files: call `await pace(share)` between its
 * steps. A phone writes at once, so awaiting the write alone would not let the screen draw.
 */
export function createPacer({ onProgress, signal }) {
  let deadline = performance.now() + SLICE_MS;
  return async function pace(share) {
    if (performance.now() >= deadline) {
      onProgress?.(share);
      await nextTurn();
      deadline = performance.now() + SLICE_MS;
    }
    stopIfAborted(signal);
  };
}

/** Runs a job to its end at once: for small inputs, and where there is no screen. */
export function finishJob(job) {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Runs one job inside another, as the part of its progress between `from` and `to`. */
export function* asStage(job, from, to) {
  try {
    let step = job.next();
    while (!step.done) {
      yield from + (to - from) * step.value;
      step = job.next();
    }
    return step.value;
  } finally {
    job.return();
  }
}

/** A job that calls `work(start, end)` on one range of indexes after another, up to `count`. */
export function* inBatches(count, batchSize, work) {
  for (let start = 0; start < count; start += batchSize) {
    const end = Math.min(start + batchSize, count);
    work(start, end);
    yield end / count;
  }
}
