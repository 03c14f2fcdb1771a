import { distancesAlong } from '@tarnway/core/geo/distance';
import { HIGH_STREET } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';
import { gapBetween, greysIn, untilAnswered } from './support/pixels.mjs';
import { simulatedGps } from './support/simulatedGps.mjs';

const AMONG_STREETS = [HIGH_STREET.lon, HIGH_STREET.lat];
const DRIVING = { speedMs: 14, timeFactor: 100 };
/** Roads and their lettering are nearly white, which nothing in the aerial picture of a village is. */
const ROAD_GREY = 210;

const roadShareOf = (greys) => greys.filter((grey) => grey > ROAD_GREY).length / greys.length;

async function expectOverlaysToToggle(page, map, button) {
  const { x, y } = await map.boundingBox();
  const clip = { x: x + 20, y: y + 100, width: 270, height: 270 };
  async function picture() {
    await expect(map.locator('.leaflet-tile').first()).toBeAttached();
    await expect(map.locator('.leaflet-tile:not([style*="opacity: 1;"])')).toHaveCount(0);
    return greysIn(page, clip);
  }

  await untilAnswered(page.frames().at(-1));
  const withRoads = await picture();
  expect(roadShareOf(withRoads)).toBeGreaterThan(0.01);

  await button.click();
  await expect.poll(async () => roadShareOf(await picture())).toBeLessThan(0.001);
  const bare = await picture();
  const kept = bare.filter((grey, index) => Math.abs(grey - withRoads[index]) < 3);
  expect(kept.length / bare.length).toBeGreaterThan(0.7);

  await button.click();
  await expect.poll(async () => gapBetween(await picture(), withRoads)).toBeLessThan(0.5);
}

const spoken = (page) =>
  page.evaluate(() => {
    const { log } = window.tarnwayDevices.outputs.getState();
    return log.flatMap(({ kind, text }) => (kind === 'speech' ? text : [])).join('\n');
  });

/** The dashboard's route, cut in two where it is `atM` long. */
async function routeCutAt(frame, atM) {
  const { geometry } = await frame.evaluate(
    () => window.tarnwayServices.dashboard.store.getState().route,
  );
  const cut = distancesAlong(geometry).findIndex((distanceM) => distanceM >= atM);
  return [geometry.slice(0, cut + 1), geometry.slice(cut)];
}

test('on the phone, overlays go off and on, and a drive passes roadworks', async ({
  app,
  page,
}) => {
  const gps = simulatedGps(page);
  await gps.standAt(AMONG_STREETS);
  await app.button('Car dashboard').click();
  await app.pinPoint('Your position');
  await expectOverlaysToToggle(page, app.map, app.role('switch', 'Overlays'));

  await app.button('Where to?').click();
  await page.getByRole('searchbox').fill('Hinterl');
  await app
    .button(/^Hinterlärch/)
    .first()
    .click();
  await expect(app.text(/^Roadworks with a delay of 3 minutes, in 2.0 km/)).toBeVisible();
  await app.button('Start').click();

  const [toRoadworks, rest] = await routeCutAt(page, 1600);
  await gps.walk(toRoadworks, DRIVING);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('alert').filter({ hasText: 'Roadworks' })).toContainText('+3 min');
  await expect(app.text(/^Ahead: 1 incident/)).toBeVisible();
  for (const name of [/Say it again$/, 'End', 'Where to?', 'Zoom in']) {
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    expect((await app.button(name).boundingBox()).height).toBeGreaterThanOrEqual(64);
  }

  await app.button('Leave the car dashboard').click();
  await app.button(/^Back to guidance/).click();
  await gps.walk(rest, DRIVING);
  await expect(app.text('You have arrived')).toBeVisible();
  expect(await spoken(page)).toMatch(/turn (left|right) onto.*Roadworks.*You have arrived/is);
  await app.button('Done').click();
  await app.button('Where to?').click();
  await expect(app.button(/^Hinterlärch/)).toBeVisible();
});

test.describe('in the workbench', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('on the head unit, overlays go off and on, and a drive passes a jam', async ({
    page,
    server,
  }) => {
    await page.goto(server.url);
    const gps = simulatedGps(page);
    const phone = page.getByTitle('Tarnway').contentFrame();
    const car = page.getByRole('region', { name: 'Head unit' });
    const button = (name) => car.getByRole('button', { name }).first();
    await expect(phone.getByLabel('Your position')).toBeVisible();
    await gps.standAt(AMONG_STREETS);
    await page.getByLabel('Connect a car').click();
    await expectOverlaysToToggle(page, car, button('Overlays'));

    await phone.getByRole('button', { name: /^Search / }).click();
    await phone.getByRole('searchbox').fill('Hinterlärch');
    await phone.getByRole('searchbox').press('Enter');
    await expect(phone.getByLabel('Drive here')).toBeInViewport({ ratio: 1 });
    await phone.getByLabel('Drive here').click();
    await expect(car.getByRole('status')).toContainText(/Hinterlärch.*Roadworks/);

    await button('Where to?').click();
    await expect(button(/^Hinterlärch/)).toBeVisible();
    await car.getByRole('searchbox').fill('Oberweiss');
    await button(/^Oberweißach/).click();
    await expect(car.getByRole('status')).toContainText('11 min · 5.0 km · Traffic jam');
    await button('Start').click();
    await expect(phone.getByRole('heading', { name: /^Arrive / })).toBeVisible();

    const [toJam, rest] = await routeCutAt(page.frames()[1], 1000);
    await gps.walk(toJam, DRIVING);
    await expect(car.getByLabel('Next turn')).toContainText(/(3\.9|4) km/);
    await expect(car.getByLabel('Trip')).toContainText('Traffic jam with a delay of 6 minutes');

    await page.getByRole('button', { name: 'Restart the app' }).click();
    await expect(phone.getByLabel(/^Back to guidance/)).toBeVisible();
    await gps.walk(rest, DRIVING);
    await expect(car.getByRole('status')).toContainText('You have arrived');
    await button('Done').click();
    await expect(phone.getByLabel(/^Back to guidance/)).toBeHidden();
  });
});
