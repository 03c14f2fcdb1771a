import { CASTLE, HUTS, PEAKS, VILLAGES } from '../../dev/valley/gazetteer.mjs';
import { expect, test } from './support/journey.mjs';
import { greysIn } from './support/pixels.mjs';
import { simulatedGps } from './support/simulatedGps.mjs';

const JOGGING = { speedMs: 3, timeFactor: 100 };
const DOWNLOADING = { timeout: 180_000 };

test('with no network, a downloaded area shows, searches, plans, reroutes and knows the sunset', async ({
  app,
  page,
  server,
}) => {
  const gps = simulatedGps(page);
  const guidedLine = () =>
    page.evaluate(() => window.tarnwayServices.guide.store.getState().route.geometry);
  const shadesOnMap = async () =>
    new Set(await greysIn(page, { x: 10, y: 290, width: 90, height: 90 })).size;

  await app.button('Map layers').click();
  await app.button('Offline areas').click();
  // Each tile of the area has to be drawn, so the frame holds no more than the walk needs.
  await page.evaluate(() =>
    window.tarnwayServices.lastView.setState(({ camera }) => ({
      camera: { ...camera, zoom: 13.3 },
    })),
  );
  await app.button('Download an area').click();
  await app.button('Next').click();
  await expect(app.text(/^About \d+\.\d+ MB$/)).toBeVisible(DOWNLOADING);

  await page.route('**/areas/tiles', (route) => route.abort());
  await app.button('Download').click();
  await expect(app.text('Waiting for a connection')).toBeVisible(DOWNLOADING);
  await app.button('Pause').click();
  await expect(app.text(/^[1-9]\d?% of about/)).toBeVisible();
  await app.button('Resume').click();
  await expect(app.button('Pause')).toBeVisible();
  await app.restart();
  const reconnect = () => page.unroute('**/areas/tiles');
  await app.expectNotice('“Tarnau” is ready for offline use.', reconnect, DOWNLOADING);

  await page.evaluate(() => window.tarnwayServices.poiCache.clear());
  // The page itself comes over the network, so the browser goes offline only after the restart.
  server.switches.isOffline = true;
  await app.restart();
  await page.context().setOffline(true);
  await expect(app.text('You’re offline. A downloaded area is in use.')).toBeVisible();
  await expect(app.map.getByLabel(CASTLE.name)).toBeVisible();

  await app.pickPlace(PEAKS.spur.name);
  await app.button('Close').click();
  await app.drag({ x: 100, y: 300 }, { x: 300, y: 500 });
  await expect.poll(shadesOnMap).toBeGreaterThan(30);

  await page.evaluate(() =>
    window.tarnwayServices.settings.setState({ overlays: ['pois', 'slope'] }),
  );
  await expect(app.text('It has no slope angles.')).toBeVisible();

  await app.pickPlace(CASTLE.name);
  await app.button('Sun & moon').click();
  await expect(app.figure('Terrain sunset')).toHaveText(/^(1\d|20):\d\d$/);
  await page.getByLabel(/back$/i).click();
  await app.button('Close').click();

  await gps.set({ hasSignal: false });
  await app.plan(VILLAGES.main.name, HUTS.near.name);
  await expect(app.figure('Ascent')).toHaveText(/^5\d\d m$/);
  await app.button('Navigate').click();
  await expect(app.text(/^Shelter 2\.\d km$/)).toBeVisible();
  const planned = await guidedLine();
  await gps.standAt(planned[0]);
  await gps.set({ hasSignal: true });
  const inVillage = planned.filter(([, lat]) => lat < planned[0][1] + 0.0012);
  const [lon, lat] = inVillage.at(-1);
  await gps.walk([...inVillage, [lon - 0.0015, lat, 850]], JOGGING);
  await app.button('Reroute').click();
  await expect(app.button('Reroute')).toBeHidden();
  const rerouted = await guidedLine();
  expect(rerouted[0][0]).toBeLessThan(lon - 0.0005);
  expect(rerouted.at(-1)).toEqual(planned.at(-1));
  // Guidance looks closer than the area's deepest tiles.
  await expect.poll(shadesOnMap).toBeGreaterThan(30);

  await gps.standAt([11.4461, 47.6512, 850]);
  await app.button('Where am I').click();
  for (const figure of [
    'Latitude: 47.65120° N',
    'Longitude: 11.44610° E',
    'Altitude: 850 m',
    'Accuracy: ±5 m',
  ]) {
    await expect(app.role('group', figure)).toBeVisible();
  }
  const shared = [];
  page.on('dialog', (sheet) => shared.push(sheet.message()) && sheet.accept());
  await app.button('Share my position').click();
  await expect.poll(() => shared.join()).toContain('47.65120, 11.44610\nAltitude 850 m');
});

test('guidance offers a corridor, which covers the route until it is damaged or deleted', async ({
  app,
  page,
}) => {
  const openArea = () => app.button(/Available offline In “/).click();

  await app.plan(VILLAGES.main.name, CASTLE.name);
  await app.savePlan('Castle walk');
  await app.openTab('Library');
  await app.button(/^Castle walk/).click();
  await expect(app.button('Download for offline use')).toBeVisible();
  await app.button('Navigate').click();
  await app.button('Download').click();
  await expect(app.text(/^About /)).toBeVisible(DOWNLOADING);
  await app.button('Download').click();
  await expect(app.text('Checked and ready for offline use')).toBeVisible(DOWNLOADING);

  await page.evaluate(() =>
    window.tarnwayServices.drivers.areaFiles.removeFolder('areas/tiles/outdoor/13'),
  );
  await app.restart();
  await app.openTab('Settings');
  await expect(app.role('group', 'Offline areas')).toContainText(/1\d+\.\d+ MB$/);
  await app.button(/^Offline areas/).click();
  await app.button('Repair').click();
  await expect(app.text(/^Ready$/)).toBeVisible(DOWNLOADING);

  await app.openTab('Library');
  await app.button(/^Castle walk.*Available offline$/).click();
  await openArea();
  await app.button('Rename').click();
  await app.role('textbox', 'Name').fill('Around the castle');
  await app.button('Save').click();
  await expect(app.role('heading', 'Around the castle')).toBeVisible();
  await app.button('Delete').click();
  await app.button('Delete area').click();
  await expect(app.button('Download for offline use')).toBeVisible();
});
