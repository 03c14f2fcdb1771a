import { Router } from 'express';
import { z } from 'zod';
import { traceHorizon } from '@tarnway/core/sky/horizon';
import { traceSunlight } from '@tarnway/core/sky/sunlight';
import {
  instant,
  latitude,
  latitudeParam,
  longitude,
  longitudeParam,
  numberParam,
} from '../http/schemas.js';
import { validate } from '../http/validate.js';

const MAX_STOPS = 1000;
const YEAR_S = 366 * 24 * 3600;

const horizonQuery = z.object({
  lat: latitudeParam,
  lon: longitudeParam,
  ele: numberParam.optional(),
});
const stop = z.object({ lat: latitude, lon: longitude, afterS: z.number().min(0).max(YEAR_S) });
const sunlightRequest = z.object({
  startAt: instant,
  stops: z.array(stop).max(MAX_STOPS, `Send at most ${MAX_STOPS}`),
});

/** `GET /horizon` and `POST /sunlight`. A Region serves as the Land. */
export function createSkyRouter(land) {
  return Router()
    .get('/horizon', (request, response) => {
      response.json(traceHorizon(land, validate(horizonQuery, request.query)));
    })
    .post('/sunlight', (request, response) => {
      response.json(traceSunlight(land, validate(sunlightRequest, request.body)));
    });
}
