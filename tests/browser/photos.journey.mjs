import { drawScene } from '../../dev/photos/drawScene.mjs';
import { at } from '../../dev/valley/frame.mjs';
import { photoClient } from '../support/photoClient.mjs';
import { AppPage } from './support/AppPage.mjs';
import { expect, test } from './support/journey.mjs';

const MEADOW = at(200, -1200);

const asExifDegrees = (degrees) => `${Math.round(degrees * 1e6)}/1000000 0/1 0/1`;

function geotagged({ lat, lon }) {
  const IFD3 = {
    GPSLatitudeRef: 'N',
    GPSLatitude: asExifDegrees(lat),
    GPSLongitudeRef: 'E',
    GPSLongitude: asExifDegrees(lon),
  };
  const IFD2 = { DateTimeOriginal: '2024:06:15 12:00:00' };
  return drawScene({ subject: 'fallenTree', width: 3200, height: 400 }).withExif({ IFD2, IFD3 });
}

async function pick(app, button, image) {
  const buffer = await image.jpeg().toBuffer();
  await app.chooseFile(button, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function deleteShownPhoto(app) {
  await app.button('Delete').click();
  await app.button('Delete photo').click();
}

test('a photo queued offline becomes everyone’s pin, which only its author can delete', async ({
  app,
  browser,
  context,
  server,
}) => {
  const { list, upload, remove } = photoClient(server.url);
  await context.setOffline(true);
  await app.button('Your photos').click();
  await pick(app, 'Gallery', geotagged(MEADOW));
  await expect(app.text('From the photo')).toBeVisible();
  await expect(app.text(/become public/)).toBeVisible();
  await app.role('radio', 'Trail condition').click();
  await app.role('textbox', 'Caption').fill('Tree down');
  await app.button('Upload').click();
  await expect(app.text('Enter a display name.')).toBeVisible();
  await app.role('textbox', 'Display name').fill('Mara');
  await app.button('Upload').click();
  await expect(app.text('Queued')).toBeVisible();
  expect(await list()).toEqual([]);

  await context.setOffline(false);
  await expect(app.text('Published')).toBeVisible();
  const [stored] = await list();
  expect(stored).toMatchObject({ width: 2560, lat: expect.closeTo(MEADOW.lat, 5) });
  await app.goBack();
  await expect(app.button('Photo: Tree down').locator('img')).toHaveJSProperty('naturalWidth', 256);

  const view = await drawScene({ width: 40, height: 30 }).jpeg().toBuffer();
  await upload(view, { ...MEADOW, clientId: 'neighbour' });
  const other = new AppPage(await browser.newPage());
  await other.page.goto(server.url);
  await other.button('2 photos').click();
  await other.button(/^Tree down/).click();
  await expect(other.text('By Mara · Taken 15 Jun 2024')).toBeVisible();
  await expect(other.text(/^Taken \d+ years? ago/)).toBeVisible();
  await expect(other.button('Delete')).toHaveCount(0);
  await other.button('Report this photo').click();
  await other.role('radio', 'Spam').click();
  await other.button('Send report').click();
  await expect(other.text('Reported. Thank you.')).toBeVisible();
  await other.page.close();
  await remove('neighbour');

  await app.button('Map layers').click();
  await app.role('switch', 'Photos').click();
  await expect(app.button('Photo: Tree down')).toHaveCount(0);
  await app.role('switch', 'Photos').click();
  await app.button('Close').click();

  await app.button('Photo: Tree down').click();
  await deleteShownPhoto(app);
  await expect(app.button('Your photos')).toBeVisible();
  await expect(app.button('Photo: Tree down')).toHaveCount(0);
  await expect.poll(list).toEqual([]);
  expect((await fetch(stored.url)).status).toBe(404);
});

test('a photo with no position gets a pin, and a restart in mid-upload leaves one photo', async ({
  app,
  page,
  server,
}) => {
  const { list } = photoClient(server.url);
  await app.button('Your photos').click();
  await pick(app, 'Take photo', drawScene({ width: 400, height: 300 }));
  await expect(app.button('Use my position')).toBeVisible();
  await app.role('textbox', 'Caption').fill('x'.repeat(281));
  await app.role('textbox', 'Display name').fill('Mara');
  await app.button('Upload').click();
  for (const fault of [/^Say where/, 'Choose a category.', 'at most 280 characters']) {
    await expect(app.text(fault)).toBeVisible();
  }
  await app.role('textbox', 'Caption').fill('The hut');
  await app.role('radio', 'Landmark').click();
  await app.goBack();
  await app.button('Cancel').click();
  await app.button('Place a pin').click();
  await expect(app.button('Done')).toBeDisabled();
  await app.map.click();
  await app.button('Done').click();

  // The upload reaches the server, and its answer never comes back.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/photos', requestStage: 'Response' }],
  });
  await app.button('Upload').click();
  await expect(app.text('Uploading')).toBeVisible();
  await expect.poll(list).toHaveLength(1);
  await page.goto('about:blank');
  await devTools.detach();
  await page.goto(server.url);
  await app.button('Your photos').click();
  await expect(app.text('Published')).toBeVisible();
  expect(await list()).toMatchObject([{ caption: 'The hut', category: 'landmark' }]);

  await page.route('**/photos/*', (route) => route.continue({ url: `${server.url}/photos/gone` }));
  await app.restart();
  await app.button('Your photos').click();
  await expect(app.text('Removed')).toBeVisible();
  await page.unrouteAll();
  await app.goBack();

  await app.openTab('Settings');
  await app.button(/^Delete all data/).click();
  await expect(app.role('switch', 'Remove my 1 published photo')).toBeChecked();
  await app.button('Delete all').click();
  await expect.poll(list).toEqual([]);
  await app.button('Your photos').click();
  await expect(app.text('No photos yet')).toBeVisible();
});
