import { readFile } from 'node:fs/promises';
import { PEAKS, VILLAGES } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';

// The valley is in Bavaria. Its times must not depend on the phone's zone, where it is tomorrow.
test.use({ timezoneId: 'Pacific/Auckland', startsAt: '2027-02-14T13:50:01+01:00' });

async function openSky(app, name) {
  await app.pickPlace(name);
  await app.button('Sun & moon').click();
}

test('in a valley the sun rises late, the figures export, and any date works offline', async ({
  app,
  page,
  server,
}) => {
  await openSky(app, VILLAGES.main.name);
  const sunrise = app.figure('Terrain sunrise');
  await expect(app.button('Date: Sun 14 Feb 2027')).toBeVisible();
  await expect(app.text('Plain: 07:22')).toBeVisible();
  await expect(sunrise).toHaveText(/^0[89]:\d\d$/);
  await expect(app.role('group', /^Forest on hill: /)).toBeVisible();

  const sunOnChart = async () => Number(await page.getByTestId('sun-disc').getAttribute('cx'));
  const [chartX, { x: mapX }] = [await sunOnChart(), await app.pinPoint('Sun direction')];
  await app.role('slider', 'Time of day').click({ position: { x: 110, y: 22 } });
  await expect.poll(sunOnChart).toBeLessThan(chartX - 30);
  expect((await app.pinPoint('Sun direction')).x).toBeGreaterThan(mapX + 30);

  const sharing = page.waitForEvent('download');
  await app.button('Export CSV').click();
  const file = await sharing;
  expect(file.suggestedFilename()).toBe('sun-and-moon-2027-02-14.csv');
  const csv = await readFile(await file.path(), 'utf8');
  expect(csv).toMatch(/terrain_sunrise,,2027-02-14 0[89]:\d\d:\d\d,UTC\+1/);
  expect(csv.match(/^horizon,/gm)).toHaveLength(180);

  await app.role('img', /^Chart of direct sun/).click();
  await expect(app.button(/^Date: .* Jun 2027/)).toBeVisible();

  await page.route('**/horizon?*', (route) => route.abort());
  await app.restart();
  await openSky(app, VILLAGES.main.name);
  server.switches.isOffline = true;
  await app.button(/^Date/).click();
  await app.button('Next month').click();
  await app.role('radio', 'Sun 28 Mar 2027').click();
  await expect(app.text('UTC+1, then UTC+2')).toBeVisible();
  await expect(sunrise).toHaveText(/^0[789]:\d\d$/);

  server.switches.isOffline = false;
  await app.openTab('Settings');
  await app.button('Delete all data').click();
  await app.button('Delete all').click();
  await openSky(app, VILLAGES.main.name);
  await expect(app.text(/this horizon isn’t on the phone yet/)).toBeVisible();
  await expect(app.figure('Plain sunrise')).toHaveText('07:22');
  await expect(app.figure('Direct sun')).toHaveText('–');
  await page.unroute('**/horizon?*');
  await expect(sunrise).toHaveText(/^0[89]:\d\d$/);

  // The highest summit sees the sun before the plain does.
  await app.restart();
  await openSky(app, PEAKS.highest.name);
  await expect(sunrise).toHaveText(/^07:(1\d|20|21)$/);
});

test('a route shows its sun and shade, and warns of the dark even offline', async ({
  app,
  page,
  server,
}) => {
  await app.plan(VILLAGES.main.name, PEAKS.near.name);
  await app.button('Show more').click();
  await expect(app.text(/^Start Sun 14 Feb, 13:55/)).toBeVisible();
  await expect(app.text(/^Sun .*min$/)).toBeVisible();
  await expect(app.text(/after dark/)).toHaveCount(0);

  for (let step = 0; step < 6; step++) await app.button('Start 30 minutes later').click();
  await expect(app.text(/This route ends after dark. The light goes at 18:0\d/)).toBeVisible();
  await expect(app.text(/waypoints · ends after dark/)).toBeVisible();
  await expect(page.getByTestId('light-shade').first()).toBeVisible();
  await expect(page.getByTestId('light-dark')).toBeVisible();

  await app.savePlan('Evening climb');
  server.switches.isOffline = true;
  await app.openTab('Library');
  await app.button(/^Evening climb/).click();
  await app.button(/^Change the time/).click();
  await app.role('radio', 'Sat 20 Feb 2027').click();
  const slider = app.role('slider', 'Start time');
  await slider.click({ position: { x: ((await slider.boundingBox()).width * 17) / 24, y: 22 } });
  await app.button('Set').click();
  await expect(app.text(/^Start Sat 20 Feb, 1[67]:/)).toBeVisible();
  await expect(app.text(/^Daylight .*, shade unknown/)).toBeVisible();
  await expect(app.text(/This route ends after dark. The light goes at 18:1\d/)).toBeVisible();
});
