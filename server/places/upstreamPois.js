import { LRUCache } from 'lru-cache';
import { bboxContains, bboxOfLine } from '@tarnway/core/geo/bbox';
import { HttpError } from '../http/HttpError.js';
import { createQueue } from '../http/queue.js';
import { askOverpass } from './overpassClient.js';

const CELLS_PER_DEGREE = 10;
const MAX_SPAN_DEG = 0.5;
const MAX_CACHED_POIS = 100_000;
const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
/** Within the 10 s that the app waits, queueing included. */
const TIMEOUT_S = 8;
const MAX_WAITING = 7;
/** Public Overpass servers ban clients that keep asking after a refusal. */
const REST_AFTER_FAILURE_MS = 30_000;

const cellIndex = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const unavailable = () =>
  new HttpError(503, 'upstreamUnavailable', 'Places outside the region are unavailable just now.', {
    retryAfterS: REST_AFTER_FAILURE_MS / 1000,
  });

function cellsOf(bbox) {
  const [left, bottom, right, top] = bbox.map(cellIndex);
  const cells = [];
  for (let x = left; x <= right; x++) {
    for (let y = bottom; y <= top; y++) cells.push({ x, y, key: `${x}/${y}` });
  }
  return cells;
}

function bboxOfCells(cells) {
  const [left, bottom, right, top] = bboxOfLine(cells.map(({ x, y }) => [x, y]));
  const [west, south, east, north] = [left, bottom, right + 1, top + 1].map(
    (index) => index / CELLS_PER_DEGREE,
  );
  return [west, south, Math.min(east, 180), Math.min(north, 90)];
}

/**
 * Points of interest from Overpass. They are fetched and kept by grid cell, so that panning reuses
 * them and the upstream learns no exact position, and one query runs at a time.
 *
 * @returns {(bbox: number[]) => Promise<import('@tarnway/core/places/kinds').Poi[]>}
 */
export function createUpstreamPois({ url, terrain, logger }) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_POIS,
    sizeCalculation: (pois) => pois.length + 1,
    ttl: CACHE_LIFETIME_MS,
  });
  const queue = createQueue({ atOnce: 1, waiting: MAX_WAITING, refusal: unavailable });
  let restUntil = 0;

  async function ask(cells, signal) {
    if (signal.aborted || Date.now() < restUntil) throw unavailable();
    try {
      const bbox = bboxOfCells(cells);
      return await askOverpass({ url, bbox, terrain, timeoutS: TIMEOUT_S, signal });
    } catch (error) {
      logger.warn({ reason: error.message }, 'Overpass failed');
      restUntil = Date.now() + REST_AFTER_FAILURE_MS;
      throw unavailable();
    }
  }

  async function load(cells, signal) {
    const missing = cells.filter(({ key }) => !cache.has(key));
    const known = cells.flatMap(({ key }) => cache.get(key) ?? []);
    if (missing.length === 0) return known;
    const fetched = await ask(missing, signal);
    const fresh = missing.flatMap(({ x, y, key }) => {
      const pois = fetched.filter(({ lat, lon }) => cellIndex(lon) === x && cellIndex(lat) === y);
      cache.set(key, pois);
      return pois;
    });
    return known.concat(fresh);
  }

  function loadInTurn(cells) {
    const signal = AbortSignal.timeout(TIMEOUT_S * 1000);
    return queue.run(() => load(cells, signal));
  }

  return async (bbox) => {
    if (Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1]) > MAX_SPAN_DEG) {
      const message = `Outside the region a box may span at most ${MAX_SPAN_DEG}°. Zoom in.`;
      throw new HttpError(400, 'boxTooLarge', message);
    }
    const cells = cellsOf(bbox);
    const isCached = cells.every(({ key }) => cache.has(key));
    const pois = await (isCached ? load(cells) : loadInTurn(cells));
    return pois.filter((poi) => bboxContains(bbox, poi));
  };
}
