import { longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { START_POSITION } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';
import { simulatedGps } from './support/simulatedGps.mjs';

const TRACK = '#FF5A5F';

const pointAt = ([eastM, northM, ele]) => [
  START_POSITION.lon + eastM / METRES_PER_DEGREE / longitudeScale(START_POSITION.lat),
  START_POSITION.lat + northM / METRES_PER_DEGREE,
  ele,
];

/** Legs of 400, 300 and 300 m, which climb 100 m. */
const KILOMETRE = [
  [0, 0, 800],
  [0, 400, 840],
  [300, 400, 870],
  [300, 700, 900],
].map(pointAt);

const numberIn = async (figure) => parseFloat(await figure.textContent());

test('a 1 km walk, recorded offline and saved as "Test", measures 0.95 to 1.05 km', async ({
  app,
  page,
}) => {
  const gps = simulatedGps(page);
  await gps.standAt(KILOMETRE[0]);
  await app.button('Record').click();
  await expect.poll(gps.notification).toBe('Recording your track');
  await app.tilesDrawn();
  await page.context().setOffline(true);
  await gps.walk(KILOMETRE, { noiseM: 3 });
  await expect(app.figure('Altitude')).toHaveText('900 m');
  await expect(app.figure('Ascent')).toHaveText(/^(9[7-9]|100) m$/);
  await expect(app.lines(TRACK)).toHaveCount(1);

  await app.button('Stop').click();
  await app.role('radio', 'Run').click();
  await expect(app.role('textbox', 'Name')).toHaveValue(/ run$/);
  await app.role('textbox', 'Name').fill(' ');
  await app.button('Save').click();
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.role('textbox', 'Name').fill('Test');
  await app.role('radio', 'Hike').click();
  await app.button('Close').click();
  await app.button('Stop').click();
  await app.button('Save').click();

  await expect(app.role('heading', 'Test')).toBeVisible();
  await expect(app.figure('Distance')).toHaveText(/^(9[5-9]\d m|1\.0[0-5] km)$/);
  expect(await numberIn(app.figure('Moving time'))).toBe(12);
  expect(await gps.notification()).toBeNull();
  await app.openTab('Map');
  await expect(app.button('Record')).toBeVisible();
});

test('a recording outlasts restarts and leaves out its pause, until it is discarded', async ({
  app,
  page,
}) => {
  const gps = simulatedGps(page);
  const dot = app.map.getByLabel('Your position');
  await gps.standAt(KILOMETRE[0]);
  await app.button('Record').click();
  await expect(app.figure('Altitude')).toHaveText('800 m');
  await gps.walk(KILOMETRE.slice(0, 2));
  await expect(app.figure('Distance')).toHaveText('400 m');

  await app.restart();
  await expect(app.lines(TRACK)).toHaveCount(1);
  await app.button(/^Recording .* 400 m/).click();
  await app.button('Pause').click();
  await expect.poll(gps.notification).toBeNull();
  await gps.walk(KILOMETRE.slice(1, 3));
  await app.button('Resume').click();
  await expect(app.figure('Altitude')).toHaveText('870 m');
  await gps.walk(KILOMETRE.slice(2));
  await expect(app.figure('Distance')).toHaveText('700 m');
  await expect(app.lines(TRACK)).toHaveCount(2);

  await test.step('the map follows the user until they pan', async () => {
    await app.button('Pause').click();
    await expect(app.button('Resume')).toBeVisible();
    await gps.standAt(pointAt([1000, 700]));
    await app.pinPoint('Your position');
    await expect(dot).toBeInViewport();
    await app.drag({ x: 100, y: 300 }, { x: 160, y: 300 });
    await gps.standAt(pointAt([2000, 700]));
    await app.pinPoint('Your position');
    await expect(dot).not.toBeInViewport();
    await app.button('Show my position').click();
    await expect(dot).toBeInViewport();
  });

  await app.button('Stop').click();
  await expect(app.button('Save')).toBeVisible();
  await app.restart();
  await app.button(/^Paused .* 700 m/).click();
  await app.button('Stop').click();
  await app.button('Discard').click();
  await app.button('Cancel').click();
  await app.button('Discard').click();
  await app.button('Discard recording').click();
  await expect(app.button('Record')).toBeVisible();
  await expect(app.lines(TRACK)).toHaveCount(0);
});

test('recording explains a missing permission, a poor signal and a full phone', async ({
  app,
  page,
}) => {
  const gps = simulatedGps(page);
  const setIsFull = (isFull) =>
    page.evaluate((state) => window.tarnwayDevices.disk.setState(state), { isFull });
  await gps.set({ permission: 'denied', hasSignal: false });
  await app.button('Record').click();
  await expect(app.role('heading', 'Location is off')).toBeVisible();
  await app.button('Cancel').click();
  await gps.set({ permission: 'approximate' });
  await app.button('Record').click();
  await expect(app.role('heading', 'Precise location is off')).toBeVisible();
  expect(await gps.notification()).toBeNull();

  await app.button('Open settings').click();
  await app.button('Record').click();
  await expect(app.text('Waiting for GPS')).toBeVisible();
  await gps.set({ hasSignal: true, accuracyM: 50 });
  await gps.walk(KILOMETRE.slice(0, 2));
  await expect(app.text('GPS is weak')).toBeVisible();
  await app.button('Stop').click();
  await expect(app.text('Nothing to save yet')).toBeVisible();
  await app.button('Close').click();

  await gps.set({ accuracyM: 5 });
  await setIsFull(true);
  await app.button('Resume').click();
  await expect(app.text('The phone is full')).toBeVisible();
  await gps.walk(KILOMETRE.slice(1, 3));
  await expect(app.text('GPS is weak')).toBeHidden();
  await app.button('Stop').click();
  await app.button('Save').click();
  await expect(app.text(/your track is still here/)).toBeVisible();
  await setIsFull(false);
  await app.button('Retry').click();
  await expect(app.text('The phone is full')).toBeHidden();
  await app.restart();
  await expect(app.button(/^Paused .* (29\d|300) m/)).toBeVisible();
});

test.describe('in the workbench', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel walks a GPX file, also while the app restarts', async ({ page, server }) => {
    const points = KILOMETRE.map(([lon, lat]) => `<rtept lat="${lat}" lon="${lon}"/>`);
    const buffer = Buffer.from(`<gpx version="1.1"><rte>${points.join('')}</rte></gpx>`);
    await page.goto(server.url);
    const phone = page.getByTitle('Tarnway').contentFrame();
    await page
      .getByLabel('GPX file')
      .setInputFiles({ name: 'a.gpx', mimeType: 'text/xml', buffer });
    await page.getByLabel('Speed').selectOption('5');
    await page.getByLabel(/^Time/).selectOption('1');
    await phone.getByRole('button', { name: 'Record' }).click();
    await page.getByRole('button', { name: 'Walk' }).click();
    await expect(phone.getByLabel('Speed: 18.0 km/h')).toBeVisible();
    await page.getByLabel(/^Time/).selectOption('60');
    await page.getByRole('button', { name: 'Restart the app' }).click();
    await expect(phone.getByText(/ · ([7-9]\d\d m|1\.0\d km)/)).toBeVisible();
  });
});
