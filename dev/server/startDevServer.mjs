import { once } from 'node:events';
import { createApp } from '@tarnway/server/http/createApp';
import { createHttpServer } from '@tarnway/server/http/createHttpServer';
import { openRegion } from '@tarnway/server/region/openRegion';
import cors from 'cors';
import express from 'express';
import { createAerialService } from '../aerial/createAerialService.mjs';
import { createValleyFeed } from '../traffic/createValleyFeed.mjs';
import { VALLEY } from '../valley/gazetteer.mjs';
import { injectFaults, NO_FAULTS } from './faults.mjs';

/**
 * The real server behind switches for delay, 5xx and offline. They can be set on the returned
 * `switches`, or at /dev/switches. With `pageDir`, it also serves an exported browser app.
 */
export async function startDevServer({ settings, pageDir }) {
  const region = openRegion(settings.dataDir);
  const trafficFeeds = region.info.name === VALLEY.name ? [createValleyFeed(region)] : [];
  const api = createApp({ region, settings, trafficFeeds });
  const aerial = createAerialService({ region });
  const switches = { ...NO_FAULTS };

  const app = express().use(cors());
  if (pageDir) app.use(express.static(pageDir));
  app
    .route('/dev/switches')
    .get((_request, response) => response.json(switches))
    .patch(express.json(), (request, response) =>
      response.json(Object.assign(switches, request.body)),
    );
  app.use(injectFaults(switches), aerial.router, api.app);

  const server = createHttpServer(app).listen(settings.port, settings.host);
  await once(server, 'listening');
  return {
    url: `http://${settings.host}:${server.address().port}`,
    region: region.info,
    switches,
    async close() {
      server.close().closeAllConnections();
      await Promise.all([api.close(), aerial.close()]);
      region.close();
    },
  };
}
