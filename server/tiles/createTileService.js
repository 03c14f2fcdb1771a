import { availableParallelism } from 'node:os';
import { clamp } from '@tarnway/core/numbers';
import { createWorkerPool } from '../createWorkerPool.js';
import { createTileRouter } from './createTileRouter.js';
import { createTileStore } from './createTileStore.js';
import { registerFonts } from './labels/fonts.js';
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
 * @returns {{router: import('express').Router, store: ReturnType<typeof createTileStore>,
 *   opened: Promise<*>, close: () => Promise<void>}}
 */
export function createTileService({ region, styles = STYLES, prefix = '/tiles' }) {
  // Fonts belong to the whole process, so threads would race to register them.
  registerFonts();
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
  const store = createTileStore({
    bbox: region.info.bbox,
    limits: { cacheBytes: CACHE_BYTES, drawing: threads, waiting: MOST_WAITING },
    draw: (tile) => pool.run(tile),
  });
  const router = createTileRouter({ prefix, layers: Object.keys(styles), store });
  return { router, store, opened, close: pool.close };
}
