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

async function backUp(app) {
  const downloading = app.page.waitForEvent('download');
  await app.button(/^Back up everything/).click();
  return (await downloading).path();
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

function queuePhoto(page, caption) {
  const facts = { lat: hut.lat, lon: hut.lon, caption, category: 'landmark', takenAt: null };
  return page.evaluate(
    async (photo) => {
      const canvas = new OffscreenCanvas(photo.width, photo.height);
      canvas.getContext('2d').fillRect(0, 0, 9, 9);
      const uri = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
      await window.tarnwayServices.ownPhotos.add({ ...photo, uri });
    },
    { ...facts, displayName: 'Zoë', width: 400, height: 300 },
  );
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
  const backup = await backUp(app);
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

test('a backup keeps the right to remove published photos', async ({ app, page, server }) => {
  const caption = 'Owned through a backup';
  async function isPublic() {
    const bbox = [hut.lon - 0.01, hut.lat - 0.01, hut.lon + 0.01, hut.lat + 0.01];
    const answer = await page.request.get(new URL(`/photos?bbox=${bbox}`, server.url).href);
    return (await answer.json()).some((photo) => photo.caption === caption);
  }
  await app.openTab('Settings');
  await queuePhoto(page, caption);
  await page.waitForFunction(() =>
    [...window.tarnwayServices.ownPhotos.store.getState().records.values()].some(
      (photo) => photo.remoteId,
    ),
  );
  await page.context().setOffline(true);
  await queuePhoto(page, 'Still waiting');
  const backup = await backUp(app);
  await expectReport(app, 'It holds 2 photos');

  await app.button('Delete all data').click();
  await app.button('Delete all').click();
  await expect(app.text(/so your data was kept/)).toBeVisible();
  await app.role('switch', 'Remove my 1 published photo').click();
  await app.button('Delete all').click();
  await expect(app.button('Record')).toBeVisible();
  await page.context().setOffline(false);

  await app.openTab('Settings');
  await expect(app.role('group', 'Photos')).toContainText('Photos0 kB');
  await restore(app, backup);
  await expectReport(app, 'Added 2 photos.');
  expect(await isPublic()).toBe(true);
  await app.button('Delete all data').click();
  await app.button('Delete all').click();
  await expect(app.button('Record')).toBeVisible();
  expect(await isPublic()).toBe(false);
});
