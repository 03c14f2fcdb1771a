import { HUTS, LAKE } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';
import { gapBetween, greysIn, meanOf, untilAnswered } from './support/pixels.mjs';

const patchAt = (x, y) => ({ x, y, width: 24, height: 24 });
const brightnessOf = async (page, patch) => meanOf(await greysIn(page, patch));

async function expandLayerSheet(app) {
  await app.button('Map layers').click();
  await app.button('Show more').click();
}

async function choose(app, ...controls) {
  await expandLayerSheet(app);
  for (const control of controls) await control.click();
  await app.button('Close').click();
}

test('on satellite, focus on a drawn area dims all that is outside it', async ({ app, page }) => {
  const patches = {
    inside: patchAt(120, 270),
    north: patchAt(300, 190),
    south: patchAt(180, 560),
    west: patchAt(30, 350),
    east: patchAt(340, 350),
  };
  async function brightness() {
    await app.tilesDrawn();
    const levels = {};
    for (const name in patches) levels[name] = await brightnessOf(page, patches[name]);
    return levels;
  }

  const outdoor = await brightness();
  await choose(app, app.role('radio', 'Satellite'), app.role('switch', 'Points of interest'));
  await app.holdMap(100, 250);
  await app.button('Draw an area').click();
  await expect(app.button('Finish')).toBeDisabled();
  await page.mouse.click(290, 250);
  await page.mouse.click(100, 480);
  await page.mouse.click(290, 480);
  await expect(app.text(/crosses itself/)).toBeVisible();
  await app.button('Undo').click();
  await app.button('Finish').click();
  await app.role('textbox', 'Name').fill('Home range');
  await app.button('Save').click();
  await expect(app.role('heading', 'Home range')).toBeVisible();
  await app.button('Close').click();

  const plain = await brightness();
  expect(plain.south).toBeLessThan(0.7 * outdoor.south);
  const expectOutside = (change) =>
    expect(async () => {
      for (const [name, level] of Object.entries(await brightness())) {
        const wanted = name === 'inside' ? plain.inside : change(plain[name]);
        expect(Math.abs(level - wanted), name).toBeLessThan(4);
      }
    }).toPass();

  await choose(app, app.role('radio', 'Darken'), app.button('Focus on Home range'));
  await expectOutside((level) => level / 2);

  await choose(app, app.role('radio', 'Fade'));
  await app.restart();
  await expectOutside((level) => (level + 255) / 2);

  await expandLayerSheet(app);
  const slider = await app.pointOn(app.role('slider', 'Opacity'));
  await app.drag({ ...slider, x: slider.x + 30 }, { ...slider, x: 385 });
  await expect(app.text('80%')).toBeVisible();
  await app.button('Close').click();
  await expectOutside((level) => 0.2 * level + 0.8 * 255);

  await app.button('Turn the focus off').click();
  await expectOutside((level) => level);
});

test('viewed tiles, places and a focused lake show offline after a restart', async ({
  app,
  page,
  server,
}) => {
  const middle = { x: 0, y: 300, width: 320, height: 200 };
  const hutPin = app.map.getByRole('button', { name: HUTS.near.name });
  await expect(hutPin).toBeVisible();
  await untilAnswered(page);
  await app.tilesDrawn();
  const online = await greysIn(page, middle);
  const viewedCount = await app.map.locator('.leaflet-tile[src*="/tiles/"]').count();
  await expect.poll(() => page.evaluate(countSavedTiles)).toBeGreaterThanOrEqual(viewedCount);

  // Routing turns off the browser's own cache, so that only the app's can show a tile.
  await page.route('**/tiles/**', (route) => route.continue());
  server.switches.isOffline = true;
  await app.restart();
  await expect(app.text(/You’re offline/)).toBeVisible();
  await expect(hutPin).toBeVisible();
  await expect.poll(async () => gapBetween(online, await greysIn(page, middle))).toBeLessThan(1);
  await expect(app.map.locator('.leaflet-tile-loaded[src*="/tiles/"]')).toHaveCount(0);

  await choose(app, app.role('radio', 'Topographic'));
  await expect(app.map.locator('.leaflet-tile-loaded')).toHaveCount(0);
  server.switches.isOffline = false;
  await expect(app.map.locator('.leaflet-tile-loaded[src*="/topographic/"]')).toHaveCount(
    viewedCount,
  );

  await app.pickPlace(LAKE.name);
  await app.button('Focus').click();
  await expect(app.button(`Show ${LAKE.name}`)).toBeVisible();
  server.switches.isOffline = true;
  await app.restart();
  await expect(app.button(`Show ${LAKE.name}`)).toBeVisible();
  await expect(app.map.locator('[role=button][style*="opacity: 0.5"]').first()).toBeAttached();
});

/** Runs in the page, on the stand-in for the phone's disk. */
async function countSavedTiles() {
  const answerOf = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await answerOf(indexedDB.open('tarnway-tiles'));
  return answerOf(database.transaction('files').objectStore('files').count());
}
