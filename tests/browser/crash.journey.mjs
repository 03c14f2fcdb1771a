import { START_POSITION } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';
import { simulatedGps } from './support/simulatedGps.mjs';

const { lat, lon } = START_POSITION;
const WALK = [
  [lon, lat, 800],
  [lon, lat + 0.002, 800],
];

test('a screen that crashes offers a way back, and the recording goes on', async ({
  app,
  page,
}) => {
  const gps = simulatedGps(page);
  await gps.standAt(WALK[0]);
  await app.button('Record').click();
  await expect(app.figure('Altitude')).toHaveText('800 m');

  await page.evaluate(() =>
    window.tarnwayServices.routes.store.setState({ records: new Map([['bad', null]]) }),
  );
  await app.openTab('Library');
  await expect(app.text('Your recording is not affected.')).toBeVisible();
  await gps.walk(WALK);
  await app.button('Open recording').click();
  await expect(app.figure('Distance')).toHaveText('222 m');

  await page.evaluate(() => window.tarnwayServices.routes.load());
  await app.openTab('Library');
  await app.button('Try again').click();
  await expect(app.text('No routes yet')).toBeVisible();
});
