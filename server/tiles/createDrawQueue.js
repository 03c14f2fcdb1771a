/**
 * Hands tiles to `draw` in the order that they were asked for, each once however many ask. A tile
 * that everyone has stopped waiting for is dropped, so that a swipe across the map does not hold up
 * the view where it ends. The pool's own queue can't do that: an abort there ends a busy thread.
 *
 * @template T
 * @param {(tile: object) => Promise<T>} draw
 * @param {number} atOnce
 */
export function createDrawQueue(draw, atOnce) {
  const waiting = new Map();
  const drawing = new Map();

  function drawNext() {
    if (drawing.size >= atOnce || waiting.size === 0) return;
    const [[key, job]] = waiting;
    waiting.delete(key);
    drawing.set(key, job);
    draw(job.tile)
      .then(job.resolve, job.reject)
      .finally(() => {
        drawing.delete(key);
        drawNext();
      });
  }

  function addJob(key, tile) {
    const job = { tile, askers: 0 };
    job.result = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
    waiting.set(key, job);
    drawNext();
    return job;
  }

  return {
    has: (key) => waiting.has(key) || drawing.has(key),

    countWaiting: () => waiting.size,

    /** @returns {{result: Promise<T>, leave: () => void}} A dropped tile's result never comes. */
    join(key, tile) {
      const job = drawing.get(key) ?? waiting.get(key) ?? addJob(key, tile);
      job.askers++;
      function leave() {
        job.askers--;
        if (job.askers === 0 && waiting.get(key) === job) waiting.delete(key);
      }
      return { result: job.result, leave };
    },
  };
}
