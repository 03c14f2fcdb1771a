import { availableParallelism } from 'node:os';
import { clamp } from '@tarnway/core/numbers';
import { createWorkerPool } from '../createWorkerPool.js';
import { createTileRouter } from './createTileRouter.js';
import { STYLES } from './styles/styles.js';

const FEWEST_THREADS = 2;
const MOST_THREADS = 4;
const CACHE_BYTES = 256 * 2 ** 20;
/** About as many tiles as one thread draws before the app stops waiting for them. */
const MOST_WAITING = 256;

/**
 * Serves map tiles, drawn in worker threads.
 *
 * @param {object} parts
 * @param {import('../region/openRegion.js').Region} parts.region
 * @param {Record<string, import('./paint/createPainter.js').Style>} [parts.styles] By layer.
 * @param {string} [parts.prefix] What comes before the layer in a tile's path.
 * @returns {{router: import('express').Router, pngOf: (tile: object) => Promise<Uint8Array>,
 *   threads: number, opened: Promise<*>, close: () => Promise<void>}}
 */
export function createTileService({ region, styles = STYLES, prefix = '/tiles' }) {
  // One core is left to the thread that answers requests.
  const threads = clamp(availableParallelism() - 1, FEWEST_THREADS, MOST_THREADS);
  const pool = createWorkerPool(new URL('tileWorker.js', import.meta.url), {
    workerData: { file: region.file, info: region.info, grid: region.terrain.grid, styles },
    minThreads: threads,
    maxThreads: threads,
    // Otherwise a thread's event loop never turns, and the canvas's native memory is never freed.
    atomics: 'disabled',
    // V8 otherwise lets each thread's garbage grow with the machine's memory.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512 },
  });
  // All threads open the region now and stay: one that did so later could open a newer import.
  const opened = Promise.all(Array.from({ length: threads }, () => pool.run(null, 'open')));
  const { router, pngOf } = createTileRouter({
    prefix,
    layers: Object.keys(styles),
    bbox: region.info.bbox,
    limits: { cacheBytes: CACHE_BYTES, drawing: threads, waiting: MOST_WAITING },
    draw: (tile) => pool.run(tile),
  });
  return { router, pngOf, threads, opened, close: pool.close };
}
