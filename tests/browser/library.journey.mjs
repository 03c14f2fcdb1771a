import { HUTS, VILLAGES } from '../../dev/valley/gazetteer.mjs';
import { gpx, rte, trk, wpts } from '../support/gpxText.mjs';
import { pointsAlong, switchbacks } from '../support/simulatedFixes.mjs';
import { chooseGpx, exportGpx, walkAlongGpx } from './support/gpxFiles.mjs';
import { expect, test } from './support/journey.mjs';

const ROUTE = '#1E88E5';
const DEVIATIONS = ['#1B9E4B', '#F2C230', '#F4511E', '#8E24AA'];

/** A point and a metre each second, at a gradient of 10%. */
const climb = (lengthM) =>
  pointsAlong(lengthM, switchbacks(1, 200)).map((point, atM) => ({
    ...point,
    ele: 900 + atM / 10,
  }));

const cards = (app) => app.button(/ · /);

async function rename(app, name) {
  await app.button('Rename').click();
  await app.role('textbox', 'Name').fill(name);
  await app.button('Save').click();
  await expect(app.role('heading', name)).toBeVisible();
}

test('a new install has two empty tabs with an Import button, and refused files leave them so', async ({
  app,
}) => {
  const whole = gpx(rte('Plan', climb(10)), trk('Walk', climb(100)));
  await app.openTab('Library');
  for (const [content, message] of [
    [whole.slice(0, -500), 'Not a valid GPX file'],
    [gpx(), 'This GPX file holds no tracks, routes or waypoints.'],
  ]) {
    await chooseGpx(app, content);
    await expect(app.text(message)).toBeVisible();
    await app.button('OK').click();
  }
  await chooseGpx(app, gpx(wpts(climb(999)), trk('Walk', climb(100))));
  await expect(app.text('This file has 1,000 waypoints')).toBeVisible();
  await app.button('Cancel').click();

  for (const shelf of ['Tracks', 'Routes']) {
    await app.openTab(shelf);
    await expect(app.text(`No ${shelf.toLowerCase()} yet`)).toBeVisible();
    await expect(app.button('Import GPX')).toBeVisible();
  }
});

test('an imported track has the file’s point count, and the same distance after export and import', async ({
  app,
  page,
}) => {
  await app.openTab('Library');
  await expect(app.text('No routes yet')).toBeVisible();
  await page.context().setOffline(true);
  await chooseGpx(app, gpx(trk('Walk', climb(1200))));
  await expect(app.text(/^Imported$/)).toBeVisible();
  await expect(app.figure('Points')).toHaveText('1,201');
  await expect(app.figure('Distance')).toHaveText('1.20 km');

  await test.step('a finger on the chart moves a dot on the map', async () => {
    const { x, y } = await app.pointOn(app.role('img', /^Elevation profile/));
    await page.mouse.move(x - 80, y);
    await page.mouse.down();
    const low = await app.pinPoint('Place on the chart');
    await page.mouse.move(x + 120, y, { steps: 5 });
    await expect
      .poll(async () => (await app.pinPoint('Place on the chart')).y)
      .toBeLessThan(low.y - 30);
    await page.mouse.up();
  });

  await rename(app, 'Hütte & <See>: 50%');
  const { name, bytes } = await exportGpx(app);
  expect(name).toBe('Hütte & See 50.gpx');
  await app.button('Delete').click();
  await app.button('Delete track').click();
  await expect(app.text('No tracks yet')).toBeVisible();

  await chooseGpx(app, bytes);
  await expect(app.role('heading', 'Hütte & <See>: 50%')).toBeVisible();
  await expect(app.figure('Distance')).toHaveText('1.20 km');
  await expect(app.figure('Moving time')).toHaveText('20 min');
});

test('tracks are searched, sorted, trimmed and turned into routes', async ({ app }) => {
  await app.openTab('Library');
  const file = gpx(wpts(climb(1)), trk('Short', climb(300)), trk('Höhenweg', climb(900)));
  await app.expectNotice('Imported 2 tracks and 2 bookmarks.', () => chooseGpx(app, file));
  await app.role('radio', 'Distance, longest first').click();
  await expect(cards(app)).toHaveText([/Höhenweg/, /Short/]);
  await app.role('radio', 'Distance, longest first').click();
  await expect(cards(app)).toHaveText([/Short/, /Höhenweg/]);
  await app.role('searchbox', 'Search tracks').fill('hohen');
  await expect(cards(app)).toHaveText([/Höhenweg/]);

  await cards(app).click();
  await app.button('Trim the ends').click();
  await app.role('slider', 'End').click();
  await app.button('Save a copy').click();
  await app.button('Save').click();
  await expect(app.role('heading', 'Höhenweg (trimmed)')).toBeVisible();
  await expect(app.figure('Distance')).toHaveText(/^4\d\d m$/);

  await app.button('Save as a route').click();
  await expect(app.figure('Est. time')).toHaveText(/^1[01] min$/);
  await app.button('Hike: change activity').click();
  await app.role('radio', 'Cycle').click();
  await app.button('Save').click();
  await expect(app.figure('Est. time')).toHaveText('4 min');

  await app.restart();
  await app.openTab('Library');
  await expect(cards(app)).toHaveText([/trimmed.*Cycle/]);
  await app.openTab('Tracks');
  await expect(cards(app)).toHaveCount(3);
});

test('a track along a saved route covers 90% or more, with its deviation coloured', async ({
  app,
}) => {
  await app.plan(VILLAGES.main.name, HUTS.near.name);
  await app.savePlan('To the hut');
  await app.openTab('Library');
  await app.button(/^To the hut/).click();
  const walk = walkAlongGpx((await exportGpx(app)).bytes, 250);
  await app.goBack();
  await chooseGpx(app, gpx(rte('Elsewhere', climb(50)), trk('Sunday', walk)));
  await app.button(/^Sunday/).click();
  await app.button('Compare').click();
  await expect(cards(app)).toHaveText([/To the hut/, /Elsewhere/]);
  await app.button(/^To the hut/).click();

  await expect(app.figure('Coverage')).toHaveText(/^9\d%$/);
  await expect(app.figure('Max deviation')).toHaveText(/^[12]\d\d m$/);
  await expect(app.figure('Time delta')).toHaveText(/^[+−]\d/);
  for (const color of [ROUTE, ...DEVIATIONS]) await expect(app.lines(color).first()).toBeAttached();
  await expect(app.role('group', 'Legend')).toBeVisible();
  await expect(app.role('img', /^Time against the plan/)).toBeVisible();

  await app.restart();
  await app.openTab('Library');
  await app.button(/^To the hut/).click();
  await expect(app.button(/Sunday 9\d% covered/)).toBeVisible();
});
