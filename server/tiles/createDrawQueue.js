/** While both wait, screens get two draws in three. */
const TURNS = ['screens', 'screens', 'downloads'];

/**
 * Hands tiles to `draw`, each once however many ask. Screens and downloads wait in lanes of their
 * own, so that neither can starve the other. A tile that everyone has stopped waiting for is
 * dropped, so that a swipe across the map does not hold up the view where it ends. The pool's own
 * queue can't do that: an abort there ends a busy thread.
 *
 * @template T
 * @param {(tile: object) => Promise<T>} draw
 * @param {number} atOnce
 */
export function createDrawQueue(draw, atOnce) {
  /** Those that wait and those that are being drawn, by key. */
  const jobs = new Map();
  const lanes = { screens: new Set(), downloads: new Set() };
  const drawing = new Set();
  let turn = 0;

  const leaveLanes = (job) => Object.values(lanes).forEach((lane) => lane.delete(job));

  function drawNext() {
    const lane = [lanes[TURNS[turn]], ...Object.values(lanes)].find(({ size }) => size > 0);
    if (!lane || drawing.size >= atOnce) return;
    turn = (turn + 1) % TURNS.length;
    const [job] = lane;
    leaveLanes(job);
    drawing.add(job);
    draw(job.tile)
      .then(job.resolve, job.reject)
      .finally(() => {
        jobs.delete(job.key);
        drawing.delete(job);
        drawNext();
      });
  }

  function addJob(key, tile) {
    const job = { key, tile, askers: 0 };
    job.result = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
    jobs.set(key, job);
    return job;
  }

  function leave(job) {
    job.askers--;
    const isWaiting = Object.values(lanes).some((lane) => lane.has(job));
    if (job.askers > 0 || !isWaiting) return;
    leaveLanes(job);
    jobs.delete(job.key);
    job.resolve(null);
  }

  return {
    has: (key) => jobs.has(key),

    countWaiting: (lane) => lanes[lane].size,

    /**
     * @param {'screens' | 'downloads'} lane
     * @returns {{result: Promise<T | null>, leave: () => void}} A dropped tile's result is null.
     */
    join(lane, key, tile) {
      const job = jobs.get(key) ?? addJob(key, tile);
      job.askers++;
      if (!drawing.has(job)) lanes[lane].add(job);
      drawNext();
      return { result: job.result, leave: () => leave(job) };
    },
  };
}
