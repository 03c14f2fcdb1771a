// `npm run dev`: the dev server, and the app for a browser.
import { hasRegion } from '@tarnway/server/region/regionFile';
import { readSettings } from '@tarnway/server/settings';
import getPort from 'get-port';
import { spawnExpo } from './expoCli.mjs';
import { prepareSamplePhotos } from './photos/prepareSamplePhotos.mjs';
import { startDevServer } from './server/startDevServer.mjs';
import { preparePracticeValley } from './valley/preparePracticeValley.mjs';

const APP_PORT = 8081;
/** Whatever .env says. */
const NO_OUTSIDE_HOSTS = { overpassUrl: undefined, trafficUrls: {} };

const say = (line) => process.stdout.write(`${line}\n`);

async function chooseFolders({ dataDir, photosDir }) {
  if (hasRegion(dataDir)) return { dataDir, photosDir };
  say('No region is imported, so Tarnway shows the practice valley.');
  return { dataDir: await preparePracticeValley(), photosDir: await prepareSamplePhotos() };
}

async function start() {
  const settings = readSettings(process.env);
  const folders = await chooseFolders(settings);
  const port = await getPort({ port: settings.port, host: settings.host });
  const server = await startDevServer({
    settings: { ...settings, ...folders, ...NO_OUTSIDE_HOSTS, port, logLevel: 'warn' },
  });

  const appPort = await getPort({ port: APP_PORT, host: 'localhost' });
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(appPort), 'dev'], {
    env: { EXPO_PUBLIC_API_URL: server.url },
  });
  say(`\nTarnway:  http://localhost:${appPort}\nServer:   ${server.url} (${server.region.name})\n`);

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => server.close().then(() => process.exit(code ?? 0)));
}

try {
  await start();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
