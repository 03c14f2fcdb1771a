import { hash } from 'node:crypto';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { HttpError } from '../http/HttpError.js';
import { validate } from '../http/validate.js';
import { encodeTile } from './encode/encodeTile.js';
import { clearPixels } from './raster/pixels.js';
import { boxOfView, projectBbox, viewOfTile, worldPixels } from './tileView.js';

/** About as many tiles as can be drawn before the app stops waiting for them. */
export const MOST_WAITING_TILES = 256;
const RETRY_AFTER_S = 2;
const CACHE_CONTROL = `public, max-age=${24 * 60 * 60}`;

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

const withEtag = (png) => ({ png, etag: `"${hash('sha1', png, 'base64url')}"` });

function sendTile(request, response, { png, etag }) {
  response.setHeader('ETag', etag).setHeader('Cache-Control', CACHE_CONTROL);
  if (request.fresh) return response.status(304).end();
  response.setHeader('Content-Type', 'image/png').setHeader('Content-Length', png.length);
  return response.end(png);
}

/**
 * Answers `GET {prefix}/{layer}/:z/:x/:y`. Drawn tiles are kept in memory, so none outlives the
 * region that it was drawn from.
 *
 * @param {object} options
 * @param {string} options.prefix
 * @param {string[]} options.layers
 * @param {import('@tarnway/core/geo/bbox').Bbox} options.bbox Tiles beyond it are transparent.
 * @param {number} options.cacheMb
 * @param {(tile: {layer: string, z: number, x: number, y: number}) => Promise<Uint8Array>} options.draw
 */
export function createTileRouter({ prefix, layers, bbox, cacheMb, draw }) {
  const blank = withEtag(encodeTile(clearPixels()));
  const drawn = new LRUCache({
    maxSize: cacheMb * 2 ** 20,
    sizeCalculation: ({ png }) => png.length,
  });
  const waiting = new Map();

  const hasDetail = (tile) =>
    tile.z >= MIN_TILE_ZOOM &&
    bboxesOverlap(boxOfView(viewOfTile(tile)), projectBbox(bbox, worldPixels(tile.z)));

  async function drawAndKeep(key, tile) {
    const entry = withEtag(await draw(tile));
    drawn.set(key, entry);
    return entry;
  }

  function drawOnce(key, tile, response) {
    if (!hasDetail(tile)) return blank;
    if (waiting.has(key)) return waiting.get(key);
    if (waiting.size >= MOST_WAITING_TILES) {
      response.setHeader('Retry-After', RETRY_AFTER_S);
      throw new HttpError(503, 'busy', 'Too many tiles are waiting to be drawn. Try again soon.');
    }
    waiting.set(
      key,
      drawAndKeep(key, tile).finally(() => waiting.delete(key)),
    );
    return waiting.get(key);
  }

  const router = Router();
  for (const layer of layers) {
    router.get(`${prefix}/${layer}/:z/:x/:y{.png}`, async (request, response) => {
      const tile = { layer, ...validate(tileAddress, request.params) };
      const key = `${layer}/${tile.z}/${tile.x}/${tile.y}`;
      sendTile(request, response, drawn.get(key) ?? (await drawOnce(key, tile, response)));
    });
  }
  return router;
}
