// `npm run server`: serves the region in DATA_DIR until it is told to stop.
import { once } from 'node:events';
import pino from 'pino';
import { createApp } from './http/createApp.js';
import { createHttpServer } from './http/createHttpServer.js';
import { openRegion } from './region/openRegion.js';
import { RegionError } from './region/RegionError.js';
import { readSettings, SettingsError } from './settings.js';

/** How long running requests get to finish. The app gives up on a call after the same time. */
const GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

/** Takes no new requests, and resolves when the running ones are answered. */
async function drain(server) {
  server.close();
  // A kept-alive connection would otherwise stay open after its last answer.
  setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS).unref();
  setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  await once(server, 'close');
}

async function serve() {
  const settings = readSettings(process.env);
  const region = openRegion(settings.dataDir);
  // On a full disk, lines are dropped. pino's own stream would retry for ever, and hang the server.
  const logger = pino(
    { level: settings.logLevel },
    process.stdout.on('error', () => {}),
  );
  const { app, warmUp, close } = createApp({ region, settings, logger });
  await warmUp();
  // The listeners stay, because under npm one Ctrl-C arrives twice.
  const stopSignal = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));

  const server = createHttpServer(app).listen(settings.port, settings.host);
  await once(server, 'listening');
  const url = `http://${settings.host}:${server.address().port}`;
  logger.info({ url, region: region.info.name }, 'listening');

  logger.info({ signal: await stopSignal }, 'stopping');
  await drain(server);
  await close();
  region.close();
}

function explain(error) {
  if (error instanceof RegionError || error instanceof SettingsError) return error.message;
  const isAddressFault = error.syscall === 'listen' || error.syscall === 'getaddrinfo';
  return isAddressFault ? `Check HOST and PORT: ${error.message}` : error.stack;
}

try {
  await serve();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
