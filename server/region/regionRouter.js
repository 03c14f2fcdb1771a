import { Router } from 'express';
import { z } from 'zod';
import { heightsAt, MAX_ELEVATION_POINTS } from '@tarnway/core/terrain/terrain';
import { latitude, longitude } from '../http/schemas.js';
import { validate } from '../http/validate.js';

// A line's points may be sent as they are, with their heights.
const linePoint = z.tuple([longitude, latitude, z.number().nullish()]);
const elevationRequest = z.object({
  points: z.array(linePoint).max(MAX_ELEVATION_POINTS, `Send at most ${MAX_ELEVATION_POINTS}`),
});

/** `GET /region` and `POST /elevation`. */
export function createRegionRouter({ info, terrain }) {
  return Router()
    .get('/region', (_request, response) => response.json(info))
    .post('/elevation', (request, response) => {
      const { points } = validate(elevationRequest, request.body);
      response.json({ heights: heightsAt(terrain, points) });
    });
}
