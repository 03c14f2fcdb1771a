import { Router } from 'express';
import { z } from 'zod';
import { MAX_TILE_ZOOM } from '@tarnway/core/cartography/layers';
import { validate } from '../http/validate.js';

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

function sendTile(request, response, { png, etag }) {
  response.setHeader('ETag', etag).setHeader('Cache-Control', CACHE_CONTROL);
  if (request.fresh) return response.status(304).end();
  response.setHeader('Content-Type', 'image/png').setHeader('Content-Length', png.length);
  return response.end(png);
}

/**
 * `GET {prefix}/{layer}/:z/:x/:y`
 *
 * @param {object} options
 * @param {string} options.prefix
 * @param {string[]} options.layers
 * @param {ReturnType<import('./createTileStore.js').createTileStore>} options.store
 */
export function createTileRouter({ prefix, layers, store }) {
  const router = Router();
  for (const layer of layers) {
    router.get(`${prefix}/${layer}/:z/:x/:y{.png}`, async (request, response) => {
      // A cached tile's address was checked when it was drawn.
      const picture =
        store.cached({ layer, ...request.params }) ??
        (await store.forScreen({ layer, ...validate(tileAddress, request.params) }, response));
      if (picture) sendTile(request, response, picture);
    });
  }
  return router;
}
