import { Router } from 'express';
import { z } from 'zod';
import { polygonsEnclose } from '@tarnway/core/geo/polygon';
import { POI_CATEGORIES } from '@tarnway/core/places/kinds';
import { bestPois, MAX_POIS } from '@tarnway/core/places/poiCells';
import { HttpError } from '../http/HttpError.js';
import { bboxParam, latitudeParam, listParam, longitudeParam } from '../http/schemas.js';
import { validate } from '../http/validate.js';
import { openPois } from './poiTable.js';
import { openShapes } from './shapeTable.js';
import { createUpstreamPois } from './upstreamPois.js';

const CATEGORIES = Object.keys(POI_CATEGORIES);

const poisQuery = z.object({
  bbox: bboxParam,
  category: listParam(z.array(z.enum(CATEGORIES))).default(CATEGORIES),
});
const pointQuery = z.object({ lat: latitudeParam, lon: longitudeParam });

/** `GET /pois`, `GET /shapes` and `GET /shapes/:id`. */
export function createPlacesRouter({ region, settings, logger }) {
  const { db, info, terrain } = region;
  const pois = openPois(db);
  const shapes = openShapes(db);
  const url = settings.overpassUrl;
  const upstreamPois = url && createUpstreamPois({ url, terrain, logger });

  async function findPois(bbox, categories) {
    const own = pois.within(bbox, categories, MAX_POIS);
    if (!upstreamPois || polygonsEnclose(info.outline, bbox)) return own;
    const fetched = await upstreamPois(bbox).catch((error) => {
      // The region's own places must show whatever becomes of the upstream.
      if (own.length > 0) return [];
      throw error;
    });
    const isNew = ({ category, osmId }) => categories.includes(category) && !pois.byOsmId(osmId);
    return bestPois(own.concat(fetched.filter(isNew)));
  }

  return Router()
    .get('/pois', async (request, response) => {
      const { bbox, category } = validate(poisQuery, request.query);
      response.json(await findPois(bbox, category));
    })
    .get('/shapes', (request, response) => {
      response.json(shapes.containing(validate(pointQuery, request.query)));
    })
    .get('/shapes/:id', (request, response) => {
      const shape = shapes.byId(request.params.id);
      if (!shape) throw new HttpError(404, 'notFound', 'This region has no such shape.');
      response.json(shape);
    });
}
