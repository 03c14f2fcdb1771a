import { hash } from 'node:crypto';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { busy } from '../http/queue.js';
import { validate } from '../http/validate.js';
import { createDrawQueue } from './createDrawQueue.js';
import { encodeTile } from './encode/encodeTile.js';
import { clearPixels } from './raster/pixels.js';
import { boxOfView, projectBbox, viewOfTile, worldPixels } from './tileView.js';

const CACHE_CONTROL = `public, max-age=${24 * 60 * 60}`;
/** What a cached tile takes beside its picture. For open sea, that is more than the picture. */
const ENTRY_BYTES = 600;

const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'Expected a whole number')
  .transform(Number);
const tileAddress = z
  .object({
    z: wholeNumber.pipe(z.number().max(MAX_TILE_ZOOM, `The last zoom is ${MAX_TILE_ZOOM}`)),
    x: wholeNumber,
    y: wholeNumber,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile at this zoom');

const keyOf = (tile) => `${tile.layer}/${tile.z}/${tile.x}/${tile.y}`;

const withEtag = (png) => ({ png, etag: `"${hash('sha1', png, 'base64url')}"` });

function sendTile(request, response, { png, etag }) {
  response.setHeader('ETag', etag).setHeader('Cache-Control', CACHE_CONTROL);
  if (request.fresh) return response.status(304).end();
  response.setHeader('Content-Type', 'image/png').setHeader('Content-Length', png.length);
  return response.end(png);
}

/**
 * Its `router` answers `GET {prefix}/{layer}/:z/:x/:y`, and `pngOf(tile)` gives the same picture.
 * Drawn tiles are kept in memory, so none outlives the region that it was drawn from.
 *
 * @param {object} options
 * @param {string} options.prefix
 * @param {string[]} options.layers
 * @param {import('@tarnway/core/geo/bbox').Bbox} options.bbox Tiles beyond it are transparent.
 * @param {{cacheBytes: number, drawing: number, waiting: number}} options.limits
 * @param {(tile: {layer: string, z: number, x: number, y: number}) => Promise<Uint8Array>} options.draw
 */
export function createTileRouter({ prefix, layers, bbox, limits, draw }) {
  const blank = withEtag(encodeTile(clearPixels()));
  const cache = new LRUCache({
    maxSize: limits.cacheBytes,
    sizeCalculation: ({ png }) => png.buffer.byteLength + ENTRY_BYTES,
  });
  const queue = createDrawQueue(async (tile) => {
    const entry = withEtag(await draw(tile));
    cache.set(keyOf(tile), entry);
    return entry;
  }, limits.drawing);

  const hasDetail = (tile) =>
    tile.z >= MIN_TILE_ZOOM &&
    bboxesOverlap(boxOfView(viewOfTile(tile)), projectBbox(bbox, worldPixels(tile.z)));

  function drawFor(response, tile) {
    if (!hasDetail(tile)) return blank;
    if (queue.countWaiting() >= limits.waiting && !queue.has(keyOf(tile))) {
      throw busy('Too many tiles are waiting to be drawn.');
    }
    const { result, leave } = queue.join(keyOf(tile), tile);
    response.once('close', leave);
    return result;
  }

  const router = Router();
  for (const layer of layers) {
    router.get(`${prefix}/${layer}/:z/:x/:y{.png}`, async (request, response) => {
      const tile = { layer, ...validate(tileAddress, request.params) };
      sendTile(request, response, cache.get(keyOf(tile)) ?? (await drawFor(response, tile)));
    });
  }

  async function pngOf(tile) {
    if (!hasDetail(tile)) return blank.png;
    return (cache.get(keyOf(tile)) ?? (await queue.join(keyOf(tile), tile).result)).png;
  }
  return { router, pngOf };
}
