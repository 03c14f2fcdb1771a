import AxeBuilder from '@axe-core/playwright';
import { drawScene } from '../../dev/photos/drawScene.mjs';
import { at } from '../../dev/valley/frame.mjs';
import { CASTLE, VILLAGES } from '../../dev/valley/gazetteer.mjs';
import { photoClient } from '../support/photoClient.mjs';
import { expect, test } from './support/journey.mjs';
import { simulatedGps } from './support/simulatedGps.mjs';

const SERIOUS = ['serious', 'critical'];

/** Checks the screen in front, once its `landmark` has come to rest. */
async function check({ page }, landmark) {
  await landmark.hover();
  // react-native-web gives a dialog its role only when it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    // The other mode opens a second page for each check, which only frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const found = violations
    .filter(({ impact }) => SERIOUS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, `the screen with ${landmark}`).toEqual([]);
}

async function visit(app, button, landmark) {
  await app.button(button).click();
  await check(app, landmark);
}

test('axe finds nothing serious around the map, in the car or in the settings', async ({
  app,
  server,
}) => {
  const picture = await drawScene({ width: 40, height: 30 }).jpeg().toBuffer();
  const { upload, remove } = photoClient(server.url);
  const clientIds = ['first-view', 'second-view'];
  for (const clientId of clientIds) await upload(picture, { ...at(200, -1200), clientId });
  await app.restart();
  await check(app, app.button('2 photos'));
  await visit(app, '2 photos', app.role('heading', 'Photos here'));
  await app.button(/ · /).first().click();
  await check(app, app.button('Report this photo'));
  for (const clientId of clientIds) await remove(clientId);
  await app.openTab('Map');

  await visit(app, 'Your photos', app.text('No photos yet'));
  await app.chooseFile('Gallery', { name: 'view.jpg', mimeType: 'image/jpeg', buffer: picture });
  await check(app, app.button('Place a pin'));
  await visit(app, 'Place a pin', app.role('heading', 'Where is it?'));
  await app.restart();

  await visit(app, 'Map layers', app.role('radio', 'Darken'));
  await visit(app, 'Offline areas', app.button('Download an area'));
  await visit(app, 'Download an area', app.button('Next'));
  await app.openTab('Map');
  await visit(app, 'Where am I', app.button('Share my position'));
  await app.goBack();

  await app.pickPlace(CASTLE.name);
  await check(app, app.button('Bookmark'));
  await visit(app, 'Bookmark', app.button('Save'));
  await app.button('Save').click();
  await visit(app, 'Sun & moon', app.figure('Terrain sunrise'));
  await app.goBack();
  await app.button('Close').click();
  await visit(app, 'Bookmarks', app.text('1 bookmark'));
  await app.goBack();
  await visit(app, 'Where to?', app.button('Close search'));
  await app.button('Close search').click();
  await visit(app, 'Car dashboard', app.role('switch', 'Overlays'));
  await app.button('Leave the car dashboard').click();
  await app.openTab('Settings');
  await check(app, app.role('radio', 'Imperial'));
});

test('axe finds nothing serious from planning a trip to comparing its track', async ({
  app,
  page,
}) => {
  await app.pickPlace(CASTLE.name);
  await visit(app, 'Navigate', app.button('Start'));
  await app.goBack();
  await app.plan(VILLAGES.main.name, CASTLE.name);
  await visit(app, 'Show more', app.button('Reverse'));
  await app.savePlan('Castle walk');

  await visit(app, 'Navigate along it', app.button('End'));
  await app.button('Record this trip').click();
  await visit(app, 'Show the recording', app.button('Pause'));
  const route = await page.evaluate(() => window.tarnwayServices.guide.store.getState().route);
  await simulatedGps(page).walk(route.geometry.slice(0, 20));
  await visit(app, 'Stop', app.button('Save'));
  await app.button('Save').click();

  await check(app, app.button('Compare'));
  await visit(app, 'Trim the ends', app.role('slider', 'End'));
  await app.goBack();
  await visit(app, 'Compare', app.button(/^Castle walk/));
  await visit(app, /^Castle walk/, app.figure('Coverage'));
  await app.openTab('Library');
  await app.openTab('Routes');
  await check(app, app.button('Import GPX'));
  await visit(app, /^Castle walk/, app.button('Export GPX'));
  await visit(app, 'Expand the map', app.role('heading', 'Castle walk'));
  await app.goBack();
  await visit(app, 'Download for offline use', app.text(/^About /));
  await page.route('**/areas/tiles', (request) => request.abort());
  await visit(app, 'Download', app.button('Pause'));
});
