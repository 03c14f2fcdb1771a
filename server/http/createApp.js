import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import pino from 'pino';
import { createAreaService } from '../areas/createAreaService.js';
import { createPhotoService } from '../photos/createPhotoService.js';
import { createPlacesRouter } from '../places/placesRouter.js';
import { createRegionRouter } from '../region/regionRouter.js';
import { createRoutingService } from '../routing/createRoutingService.js';
import { createSearchRouter } from '../search/searchRouter.js';
import { createSkyRouter } from '../sky/skyRouter.js';
import { createTileService } from '../tiles/createTileService.js';
import { createTrafficService } from '../traffic/createTrafficService.js';
import { answerErrors, MAX_BODY_MB, refuseUnknownPath } from './errors.js';
import { limitRate } from './limitRate.js';
import { logRequests } from './logging.js';

const PREFLIGHT_LIFETIME_S = 24 * 60 * 60;
/** TCP sends this much at once, so packing a smaller answer would only delay it. */
const ONE_ROUND_TRIP_BYTES = 14_000;

/**
 * The whole API, to listen with or to mount last in another Express app.
 *
 * @param {object} parts
 * @param {import('../region/openRegion.js').Region} parts.region The caller closes it.
 * @param {import('../settings.js').Settings} parts.settings
 * @param {import('pino').Logger} [parts.logger]
 * @param {import('../traffic/trafficRouter.js').Feed[]} [parts.trafficFeeds] Beside the settings'.
 * @returns {{app: import('express').Express, warmUp: Function, close: () => Promise<void>}}
 *   `warmUp` does now what first requests would have to wait for, and `close` ends the workers.
 */
export function createApp({
  region,
  settings,
  logger = pino({ level: settings.logLevel }),
  trafficFeeds,
}) {
  const photos = createPhotoService(settings);
  const tiles = createTileService({ region });
  const routing = createRoutingService({ region });
  const areas = createAreaService({ region, graph: routing.graph, tiles });
  const traffic = createTrafficService({
    urls: settings.trafficUrls,
    otherFeeds: trafficFeeds,
    logger,
  });

  const app = express();
  app.set('trust proxy', settings.trustedProxies);
  app.use(logRequests(logger));
  // The API is public and takes no cookies, so pages on any origin may load its tiles and JSON.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ maxAge: PREFLIGHT_LIFETIME_S, exposedHeaders: 'Retry-After' }));
  app.get('/health', (_request, response) => response.sendStatus(204));
  // Pictures come by the hundred and are compressed already, so they skip what follows.
  app.use(tiles.router);
  app.use(photos.imageRouter);

  app.use(limitRate(settings.rateLimitPerMinute));
  app.use(compression({ threshold: ONE_ROUND_TRIP_BYTES }));
  app.use(express.json({ limit: `${MAX_BODY_MB}mb` }));
  app.use(routing.router);
  app.use(createSearchRouter(region));
  app.use(createPlacesRouter({ region, settings, logger }));
  app.use(createRegionRouter(region));
  app.use(photos.router);
  app.use(createSkyRouter(region));
  app.use(traffic.router);
  app.use(areas.router);

  app.use(refuseUnknownPath);
  app.use(answerErrors(logger));

  async function close() {
    photos.close();
    await Promise.all([tiles.close(), routing.close(), traffic.close(), areas.close()]);
  }
  return { app, warmUp: () => Promise.all([tiles.opened, routing.warmUp()]), close };
}
