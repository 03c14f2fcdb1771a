import { File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { phoneDrivers } from '../../drivers';
import { restoreBackup } from '../../settings/backup/restoreBackup';
import { createServices } from '../../shell/createServices';
import { until } from '../support/until.mjs';
import './support/fakeNetwork';

// What release 0.1.0 stored. Users have such data, so never change a sample to make this pass.

const SAMPLES = 'tests/samples/0.1.0';
const phone = JSON.parse(gunzipSync(readFileSync(`${SAMPLES}/phone.json.gz`)));
let services;

const recordsOf = ({ store }) => [...store.getState().records.values()];
const openOnly = (lines) => lines.open(recordsOf(lines)[0].id);

beforeAll(async () => {
  await phoneDrivers.keyValue.write(Object.entries(phone.keys));
  for (const [path, base64] of Object.entries(phone.files)) {
    const ownPath = phoneDrivers.map.savesTiles ? path.replace('.png', '') : path;
    const file = new File(Paths.document, ownPath);
    file.create({ intermediates: true });
    file.write(new Uint8Array(Buffer.from(base64, 'base64')));
  }
  const network = { watch: (tell) => tell(false) };
  services = createServices({ ...phoneDrivers, network, now: () => Date.parse(phone.savedAt) });
  await services.storage.statesLoaded();
  for (const name of ['routes', 'tracks', 'bookmarks', 'comparisons', 'ownPhotos']) {
    await until(services[name].store, ({ status }) => status !== 'loading');
  }
});

async function expectAllWork() {
  const { routes, tracks, bookmarks, comparisons, ownPhotos, settings } = services;
  const [route, track] = [await openOnly(routes), await openOnly(tracks)];
  expect(route).toMatchObject({ name: 'Dorfstraße', waypoints: [{ label: 'Oberau' }, {}] });
  expect(route.geometry.at(-1)).toEqual([9.503, 47.5, expect.closeTo(903, -1)]);
  expect(track).toMatchObject({ name: 'Evening run', distanceM: expect.closeTo(300, -1) });
  expect(track.segments.flat()).toHaveLength(track.pointCount);
  expect(
    recordsOf(bookmarks)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Meadow', 'Quelle']);
  expect(recordsOf(comparisons)).toMatchObject([{ routeId: route.id, trackId: track.id }]);
  expect(settings.getState()).toMatchObject({ displayName: 'Mara', units: 'imperial' });

  const photoOf = (caption) => recordsOf(ownPhotos).find((photo) => photo.caption === caption);
  expect(photoOf('Published').status).toBe('published');
  const jpeg = await phoneDrivers.photoFiles.readBytes(photoOf('Waiting').localUri);
  expect([...jpeg.slice(0, 2)]).toEqual([0xff, 0xd8]);
}

test('its library, bookmarks and photos open', expectAllWork);

test('every saved state is read, and none is set aside', async () => {
  expect(services.planner.draft.getState().waypoints).toHaveLength(2);
  expect(services.shapeFocus.store.getState().shape.name).toBe('Meadow');
  expect(services.recentSearches.store.getState().places[0].name).toBe('Neue Hütte');
  expect(services.dashboard.store.getState().showsRoads).toBe(false);
  expect(services.activeLine.getState().kind).toBe('tracks');
  expect(services.knownRegion.getState().region.bbox[0]).toBeCloseTo(9.48);
  expect((await phoneDrivers.keyValue.keys()).join()).not.toMatch('unreadable');
});

test('its recording and its guidance go on', async () => {
  await until(services.recorder.store, ({ figures }) => figures);
  await until(services.guide.store, ({ outlook }) => outlook);
  const { status, figures } = services.recorder.store.getState();
  expect([status, figures.distanceM]).toEqual(['recording', expect.closeTo(111, -1)]);
  expect(services.guide.store.getState().status).toBe('following');
});

test('its offline area is sound, and searches, routes and knows heights', async () => {
  const { areas } = services;
  await areas.started;
  expect(await areas.check(areas.store.getState().held[0].id)).toBe(true);
  expect(await areas.answer('/search', { q: 'hütte', near: '9.5,47.5' })).toMatchObject([
    { name: 'Neue Hütte' },
  ]);
  const waypoints = [9.499, 9.503].map((lon) => ({ lat: 47.5, lon }));
  const { steps, geometry } = await areas.answer('/route', { activity: 'hike', waypoints });
  expect([steps[0].name, geometry[0][2]]).toEqual(['Dorfstraße', expect.closeTo(899, -1)]);
});

test('its backup restores onto an empty phone', async () => {
  await services.eraser.eraseAll();
  expect(recordsOf(services.tracks)).toEqual([]);
  const bytes = new Uint8Array(readFileSync(`${SAMPLES}/backup.tarnway`));
  const readRange = async (start, length) => bytes.slice(start, start + length);
  await restoreBackup(services, { size: bytes.length, readRange });
  await expectAllWork();
});
