import { HUTS, VILLAGES } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';
import { simulatedGps } from './support/simulatedGps.mjs';

const [village, hut] = [VILLAGES.main, HUTS.near];
const STROLL = [
  [village.lon, village.lat, 700],
  [village.lon, village.lat + 0.003, 730],
];

async function expectImperial(app) {
  await expect(app.text(/\b(ft|mi|mph)\b/).first()).toBeVisible();
  await expect(app.text(/\d\s?k?m\b|^km\/h$|^k?m$/)).toHaveCount(0);
}

async function restore(app, file) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.button(/^Restore a backup/).click();
  await (await choosing).setFiles(file);
}

async function expectReport(app, text) {
  await expect(app.page.getByRole('dialog')).toContainText(text);
  await app.button('OK').click();
}

test('settings apply everywhere, and a backup undoes the deleting of all data', async ({
  app,
  page,
}) => {
  const gps = simulatedGps(page);
  await app.tilesDrawn();
  await app.openTab('Settings');
  await app.button(/^Choose a name/).click();
  await app.role('textbox', 'Name').fill('???');
  await app.button('Save').click();
  await expect(app.text('A display name needs a letter or a digit.')).toBeVisible();
  await app.role('textbox', 'Name').fill(' <b>Zoë</b> ');
  await app.button('Save').click();
  await app.role('radio', 'Imperial').click();
  await app.role('radio', 'Voice only').click();
  await app.button('Clear the map cache').click();
  await app.button('Clear').click();
  await expect(app.role('group', 'Map cache')).toContainText(/cache0 kB/);

  await app.openTab('Map');
  await app.plan(village.name, hut.name);
  await expectImperial(app);
  await app.savePlan('To the hut');
  await app.restart();
  await gps.set({ permission: 'precise' });
  await gps.standAt(STROLL[0]);
  await app.button('Record').click();
  await expect.poll(gps.notification).not.toBeNull();
  await gps.walk(STROLL);
  await expectImperial(app);
  await app.openTab('Library');
  await expectImperial(app);
  await app.button(/^To the hut/).click();
  await expect(app.role('img', /^Elevation profile/)).toBeVisible();
  await expectImperial(app);

  await app.openTab('Settings');
  await expect(app.role('group', 'Routes')).toContainText(/Routes1[1-9]\d* kB/);
  const downloading = page.waitForEvent('download');
  await app.button(/^Back up everything/).click();
  const backup = await (await downloading).path();
  await expectReport(app, 'It holds 1 route and your settings. It lacks your unsaved recording.');

  await app.button('Delete all data').click();
  await expect(app.text(/^Your unsaved recording ends/)).toBeVisible();
  await app.button('Delete all').click();
  await expect(app.button('Record')).toBeVisible();
  await expect.poll(gps.notification).toBeNull();
  await app.openTab('Library');
  await expect(app.text('No routes yet')).toBeVisible();
  await app.openTab('Settings');
  await expect(app.role('radio', 'Metric')).toBeChecked();

  await restore(app, { name: 'walk.gpx', mimeType: 'text/xml', buffer: Buffer.from('<gpx/>') });
  await expectReport(app, 'This file is not a Tarnway backup.');
  await restore(app, backup);
  await expectReport(app, 'Added 1 route and 3 settings.');
  await expect(app.button(/^<b>Zoë<\/b>/)).toBeVisible();
  await expect(app.role('radio', 'Voice only')).toBeChecked();
  await restore(app, backup);
  await expectReport(app, 'Nothing to add');
  await app.openTab('Library');
  await app.button(/^To the hut/).click();
  await expect(app.role('img', /^Elevation profile/)).toBeVisible();
});
