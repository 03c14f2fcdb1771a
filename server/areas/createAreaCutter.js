import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { checksumOf, encodeRecords } from '@tarnway/core/areas/areaFiles';
import { cellAt } from '@tarnway/core/areas/cells';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { sumBy } from '@tarnway/core/numbers';
import { createWorkerPool } from '../createWorkerPool.js';
import { createPlaceSelector } from './selectPlaces.js';

const CACHE_BYTES = 256 * 2 ** 20;
/** A cut is needed only while its files download, so small ones need not fill those bytes. */
const MOST_KEPT_CUTS = 24;
const WORKER_IDLE_MS = 60_000;
const NAMING_KINDS = new Set(['city', 'town', 'village', 'hamlet', 'peak', 'lake']);

/**
 * @typedef {object} Cut
 * @property {string} name That of the most important place in it.
 * @property {Record<string, {content: Uint8Array, checksum: string}>} files
 */

const bytesOf = ({ files }) =>
  sumBy(Object.values(files), ({ content }) => content.buffer.byteLength);

/**
 * Cuts areas out of the region, one at a time, and keeps the latest for their downloads. The same
 * cells always give the same bytes, so a download may go on after a restart, or on another server.
 */
export function createAreaCutter({ region, graph }) {
  const selectPlaces = createPlaceSelector(region.db);
  const inTurn = pLimit(1);
  const worker = createWorkerPool(new URL('areaWorker.js', import.meta.url), {
    workerData: { graph, grid: region.terrain.grid, cover: region.cover },
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_MS,
  });

  function nameOf(cells, names) {
    const held = new Set(cells);
    const place = names.find((one) => NAMING_KINDS.has(one.kind) && held.has(cellAt(one)));
    return place?.hit.name ?? region.info.name;
  }

  async function cutAnew(cells) {
    const contents = await worker.run(cells);
    const places = await runInSlices(selectPlaces(cells));
    for (const [name, list] of Object.entries(places)) {
      contents[name] = await runInSlices(encodeRecords(list));
    }
    const files = {};
    for (const [name, content] of Object.entries(contents)) {
      files[name] = { content, checksum: await checksumOf(content, crypto.subtle) };
    }
    return { name: nameOf(cells, places.names), files };
  }

  const cuts = new LRUCache({
    max: MOST_KEPT_CUTS,
    maxSize: CACHE_BYTES,
    sizeCalculation: (cut) => Math.min(bytesOf(cut), CACHE_BYTES),
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: cells }) => inTurn(() => cutAnew(cells)),
  });

  return {
    /** @type {(cells: number[]) => Promise<Cut>} The cells must be in order. */
    cut: (cells) => cuts.fetch(cells.join(), { context: cells }),
    close: worker.close,
  };
}
