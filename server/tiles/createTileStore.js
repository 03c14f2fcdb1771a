import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { MIN_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { busy } from '../http/queue.js';
import { createDrawQueue } from './createDrawQueue.js';
import { encodeTile } from './encode/encodeTile.js';
import { clearPixels } from './raster/pixels.js';
import { boxOfView, projectBbox, viewOfTile, worldPixels } from './tileView.js';

/**
 * @typedef {{layer: string, z: number, x: number, y: number}} Tile
 * @typedef {{png: Uint8Array, etag: string}} Picture
 */

/** What a cached tile takes beside its PNG. For open sea, that is more than the PNG. */
const ENTRY_BYTES = 600;

const keyOf = ({ layer, z, x, y }) => `${layer}/${z}/${x}/${y}`;

const pictureOf = (png) => ({ png, etag: `"${hash('sha1', png, 'base64url')}"` });

/**
 * Has tiles drawn, and keeps them in memory, so that none outlives the region that it shows.
 *
 * @param {object} options
 * @param {import('@tarnway/core/geo/bbox').Bbox} options.bbox Tiles beyond it are transparent.
 * @param {{cacheBytes: number, drawing: number, waiting: number}} options.limits
 * @param {(tile: Tile) => Promise<Uint8Array>} options.draw
 */
export function createTileStore({ bbox, limits, draw }) {
  const blank = pictureOf(encodeTile(clearPixels()));
  const cache = new LRUCache({
    maxSize: limits.cacheBytes,
    sizeCalculation: ({ png }) => png.buffer.byteLength + ENTRY_BYTES,
  });
  const queue = createDrawQueue(async (tile) => {
    const picture = pictureOf(await draw(tile));
    cache.set(keyOf(tile), picture);
    return picture;
  }, limits.drawing);

  const hasDetail = (tile) =>
    tile.z >= MIN_TILE_ZOOM &&
    bboxesOverlap(boxOfView(viewOfTile(tile)), projectBbox(bbox, worldPixels(tile.z)));
  const cached = (tile) => cache.get(keyOf(tile));
  const ready = (tile) => (hasDetail(tile) ? cached(tile) : blank);

  function waitFor(lane, tiles, response) {
    const tickets = [];
    response.once('close', () => tickets.forEach(({ leave }) => leave()));
    function join(tile) {
      tickets.push(queue.join(lane, keyOf(tile), tile));
      return tickets.at(-1).result;
    }
    return Promise.all(tiles.map((tile) => ready(tile) ?? join(tile)));
  }

  return {
    /** @type {(tile: Tile) => Picture | undefined} */
    cached,

    /** @returns {Promise<Picture | null>} Null if `response` closes before the tile is begun. */
    async forScreen(tile, response) {
      const isFull = queue.countWaiting('screens') >= limits.waiting;
      if (isFull && !ready(tile) && !queue.has(keyOf(tile))) {
        throw busy('Too many tiles are waiting to be drawn.');
      }
      return (await waitFor('screens', [tile], response))[0];
    },

    /** The same for a list of tiles. It refuses none, so its caller must set a bound. */
    forDownload: (tiles, response) => waitFor('downloads', tiles, response),
  };
}
