import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import pino from 'pino';
import { createPlacesRouter } from '../places/placesRouter.js';
import { createRegionRouter } from '../region/regionRouter.js';
import { createRoutingService } from '../routing/createRoutingService.js';
import { createSearchRouter } from '../search/searchRouter.js';
import { createTileService } from '../tiles/createTileService.js';
import { answerErrors, MAX_BODY_MB, refuseUnknownPath } from './errors.js';
import { logRequests } from './logRequests.js';

const PREFLIGHT_LIFETIME_S = 24 * 60 * 60;

/**
 * The whole API, to listen with or to mount last in another Express app.
 *
 * @param {object} parts
 * @param {import('../region/openRegion.js').Region} parts.region The caller closes it.
 * @param {import('../settings.js').Settings} parts.settings
 * @param {import('pino').Logger} [parts.logger]
 * @returns {{app: import('express').Express, close: () => Promise<void>}} `close` ends the workers.
 */
export function createApp({ region, settings, logger = pino({ level: settings.logLevel }) }) {
  const services = [createTileService({ region }), createRoutingService({ region })];

  const app = express();
  app.use(logRequests(logger));
  // The API is public and takes no cookies, so pages on any origin may load its tiles and JSON.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ maxAge: PREFLIGHT_LIFETIME_S }));
  app.use(express.json({ limit: `${MAX_BODY_MB}mb` }));

  app.get('/health', (_request, response) => response.sendStatus(204));
  for (const { router } of services) app.use(router);
  app.use(createSearchRouter(region));
  app.use(createPlacesRouter({ region, settings, logger }));
  app.use(createRegionRouter(region));

  app.use(refuseUnknownPath);
  app.use(answerErrors(logger));

  async function close() {
    await Promise.all(services.map((service) => service.close()));
  }
  return { app, close };
}
