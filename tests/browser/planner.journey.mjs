import { HUTS, PEAKS, VILLAGES } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';

const [ROUTED, UNROUTED] = ['#1E88E5', '#777777'];
const [village, hut, peak] = [VILLAGES.main.name, HUTS.near.name, PEAKS.near.name];

const rows = (app) => app.page.getByTestId(/^waypoint-/);
const row = (app, number) => app.page.getByTestId(`waypoint-${number}`);
const numberIn = async (figure) => parseFloat((await figure.textContent()).replace(',', ''));

async function expectOrder(app, ...names) {
  await expect(rows(app)).toHaveCount(names.length);
  for (const [index, name] of names.entries())
    await expect(row(app, index + 1)).toContainText(name);
  await expect(app.button('Save')).toBeEnabled();
}

test('a hike of three waypoints shows its figures and chart, and saves to the library', async ({
  app,
  page,
}) => {
  await app.plan(village, hut, peak);
  await expect(app.lines(ROUTED)).toHaveCount(2);

  const [km, ascentM] = [
    await numberIn(app.figure('Distance')),
    await numberIn(app.figure('Ascent')),
  ];
  const [, hours, minutes] = (await app.figure('Est. time').textContent()).match(
    /(\d+) h (\d+) min/,
  );
  expect(km).toBeGreaterThan(3);
  expect(ascentM).toBeGreaterThan(800);
  expect(Number(hours) + minutes / 60).toBeCloseTo(km / 4.5 + ascentM / 600, 1);

  await app.role('img', /^Elevation profile/).hover();
  await page.mouse.down();
  await expect(app.role('img', 'Place on the chart')).toBeVisible();
  await expect(app.text(/% gradient/)).toBeVisible();
  await page.mouse.up();

  await app.button('Save').click();
  await app.role('textbox', 'Name').fill(' ');
  await app.button('Save route').click();
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.button('Cancel').click();

  await app.savePlan('<b>Sunset</b> & back');
  await app.restart();
  await app.openTab('Library');
  await expect(app.button(/^<b>Sunset<\/b> & back/)).toContainText(`${km.toFixed(2)} km`);
});

test('a plan is reordered, edited, undone, and still there after a restart', async ({
  app,
  page,
}) => {
  await app.plan(village, peak, hut);
  await app.button('Show more').click();
  const grip = (number) => app.pointOn(app.role('img', `Reorder waypoint ${number}`));
  await app.drag(await grip(3), await grip(2));
  await expectOrder(app, village, hut, peak);
  await expect(app.role('heading', 'Surfaces')).toBeVisible();
  await expect(app.role('heading', 'Water and shelter').locator('..')).toContainText(hut);

  await app.button('Make leg 2 straight').click();
  await expect(page.getByTestId('leg-2')).toContainText(/^70\d m.*Straight/);
  await app.button('Reverse').click();
  await app.button('Back to start').click();
  await expectOrder(app, peak, hut, village, peak);
  await app.button('Remove waypoint 4').click();

  await app.button('Insert a waypoint into leg 2').click();
  await app.pointOn(app.button('Show more'));
  // A slow press, as with gloves on, counts as a tap.
  await page.mouse.move(60, 450);
  await page.mouse.down();
  await expect(rows(app)).toHaveCount(4);
  await page.mouse.up();
  await expectOrder(app, peak, hut, /47\.\d+/, village);

  const from = await app.pinPoint('Waypoint 4');
  await app.drag(from, { x: from.x - 60, y: from.y });
  await expectOrder(app, peak, hut, /47\.\d+/, /47\.\d+/);

  await app.button('Undo').click();
  await app.button('Undo').click();
  await expectOrder(app, peak, hut, village);
  await app.button('Redo').click();

  await app.restart();
  await app.button('Resume plan').click();
  await expectOrder(app, peak, hut, /47\.\d+/, village);
});

const FAULTS = {
  fails: { isFailing: true },
  'is cut off': { isOffline: true },
  'is too slow': { delayMs: 12_000 },
};

for (const [fault, switches] of Object.entries(FAULTS)) {
  test(`when the server ${fault}, the waypoints stay, unrouted, until it is back`, async ({
    app,
    page,
    server,
  }) => {
    await app.button('Plan').click();
    const healthy = { ...server.switches };
    await app.button('Start where I am').click();
    await expect(rows(app)).toHaveCount(1);
    await app.tilesDrawn();
    Object.assign(server.switches, switches);
    await page.mouse.click(110, 230);

    await expect(app.text(/routing is unavailable/)).toBeVisible();
    await expect(app.text(/You’re offline/)).toBeVisible();
    await expect(app.lines(UNROUTED)).toHaveAttribute('stroke-dasharray', /\d/);
    await expect(rows(app)).toHaveCount(2);

    Object.assign(server.switches, healthy);
    await expect(app.lines(ROUTED)).toHaveCount(1);
    await expect(app.text(/You’re offline/)).toBeHidden();
  });
}

test('a route that was saved unrouted is routed when it is opened again', async ({ app, page }) => {
  await app.button('Plan').click();
  await app.button('Your position').click();
  await expect(rows(app)).toHaveCount(1);
  await page.route('**/route', (call) => call.abort());
  await app.pickPlace(hut);
  await expect(app.text(/routing is unavailable/)).toBeVisible();
  await app.savePlan('No signal');

  await page.unroute('**/route');
  await app.restart();
  await app.openTab('Library');
  await app.button(/^No signal/).click();
  await app.button('Edit in the planner').click();
  await expect(page.getByTestId('leg-1')).toContainText('↑');
  await expect(app.text(/routing is unavailable/)).toBeHidden();
});
