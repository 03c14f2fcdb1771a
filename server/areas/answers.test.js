// A phone downloads areas from the real server, loses its network, and is asked what the server is.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bboxOfCells, cellAt, cellsInBbox } from '@tarnway/core/areas/cells';
import { chooseCells } from '@tarnway/core/areas/chooseCells';
import { growBbox } from '@tarnway/core/geo/bbox';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { DEFAULT_OPTIONS } from '@tarnway/core/routing/routeRequest';
import { CASTLE, HUTS, LAKE, PEAKS, VALLEY, VILLAGES } from '../../dev/valley/gazetteer.mjs';
import { preparePracticeValley } from '../../dev/valley/preparePracticeValley.mjs';
import { startPhone } from '../../tests/support/areaPhone.mjs';
import { randomWaypoints } from '../../tests/support/randomWaypoints.mjs';
import { startTarnway } from '../../tests/support/servers.mjs';
import { tempFolder } from '../../tests/support/testRegion.mjs';
import { openRegion } from '../region/openRegion.js';
import { readGraph } from '../routing/storedGraph.js';

const PAIRS = 12;

const dataDir = await preparePracticeValley();
const server = await startTarnway(dataDir, { PHOTOS_DIR: tempFolder() });
after(() => server.stop());
const { api: online } = await startPhone(server.url);
const valley = await online.get('/region');

const spotOf = ({ lat, lon }) => ({ lat, lon });
const boxAround = ({ lat, lon }, reachM) => growBbox([lon, lat, lon, lat], reachM);
const cellsAround = (place, reachM) => [...cellsInBbox(boxAround(place, reachM))];
const hike = (...places) => ({ activity: 'hike', waypoints: places.map(spotOf) });
const corridorAlong = (line) => finishJob(chooseCells({ line }, valley)).cells;
const near = ({ lat, lon }) => `${lon},${lat}`;

async function offlineWith(...areas) {
  const phone = await startPhone(server.url);
  for (const cells of areas) await phone.download(cells);
  const url = 'offline:';
  return (await startPhone(url, { drivers: phone.drivers, hasNetwork: false })).api;
}

const middle = cellsAround(VILLAGES.main, 3500);
const offline = await offlineWith(middle);

async function assertSame(api, url, params) {
  const expected = await online.get(url, { params });
  assert.notDeepEqual(expected, []);
  assert.deepEqual(JSON.parse(JSON.stringify(await api.get(url, { params }))), expected);
  return expected;
}

test('for seeded pairs whose route lies inside, the phone’s route equals the server’s', async () => {
  const region = openRegion(dataDir);
  const graph = { ...readGraph(region.db), bbox: bboxOfCells(middle) };
  region.close();
  const isInside = ([lon, lat]) => middle.includes(cellAt({ lat, lon }));
  for (const activity of Object.keys(DEFAULT_OPTIONS)) {
    const anyWaypoint = randomWaypoints(graph, 3);
    for (let compared = 0, tried = 0; compared < PAIRS; tried++) {
      assert.ok(tried < PAIRS * 100, `Too few routes lie inside for ${activity}`);
      const request = { activity, waypoints: [anyWaypoint(), anyWaypoint()] };
      const route = await online.post('/route', request);
      if (route.legs[0].unrouted || !route.geometry.every(isInside)) continue;
      assert.deepEqual(JSON.parse(JSON.stringify(await offline.post('/route', request))), route);
      compared++;
    }
  }
});

test('search, places, shapes, heights and the sun are the server’s too', async () => {
  for (const q of ['falkenruh', 'GRUENWALDSEE', 'sonnenk', 'lindenweg tarnau', 'castle']) {
    await assertSame(offline, '/search', { q, near: near(CASTLE) });
  }
  const bbox = boxAround(VILLAGES.main, 3000).join();
  await assertSame(offline, '/pois', { bbox });
  await assertSame(offline, '/pois', { bbox, category: 'spring,shelter' });
  const [lake] = await assertSame(offline, '/shapes', spotOf(LAKE));
  await assertSame(offline, `/shapes/${lake.id}`);
  const [west, south] = growBbox(bboxOfCells(middle), -1);
  for (const place of [spotOf(CASTLE), { lat: south, lon: west }]) {
    await assertSame(offline, '/horizon', place);
  }

  const { geometry } = await online.post('/route', hike(VILLAGES.main, HUTS.near));
  const stops = geometry.map(([lon, lat], i) => ({ lat, lon, afterS: i * 300 }));
  const posts = {
    '/elevation': { points: geometry },
    '/sunlight': { startAt: '2027-02-14T06:00:00Z', stops },
  };
  for (const [url, body] of Object.entries(posts)) {
    assert.deepEqual(await offline.post(url, body), await online.post(url, body));
  }
});

test('what reaches outside the area fails as offline, or says that it is a part', async () => {
  const far = spotOf(PEAKS.highest);
  const calls = [
    offline.post('/route', hike(VILLAGES.main, far)),
    offline.get('/horizon', { params: far }),
    offline.get('/shapes', { params: far }),
    offline.post('/elevation', { points: [[far.lon, far.lat]] }),
    offline.get('/search', { params: { q: PEAKS.highest.name, near: near(far) } }),
    offline.get('/pois', { params: { bbox: boxAround(far, 100).join() } }),
    offline.get('/traffic', { params: { bbox: VALLEY.bbox.join() } }),
  ];
  await Promise.all(calls.map((call) => assert.rejects(call, { code: 'offline' })));
  const wide = await offline.get('/pois', { params: { bbox: VALLEY.bbox.join() } });
  assert.ok(wide.length > 0 && wide.isPartial);
});

test('a way that the area lacks is blamed on the area, not on the land', async () => {
  const ends = [VILLAGES.upper, VILLAGES.lower];
  const api = await offlineWith(ends.map(cellAt));
  assert.equal((await api.post('/route', hike(...ends))).legs[0].unrouted, 'notInArea');
});

test('overlapping areas list each place once, and a corridor routes along its line', async () => {
  const request = hike(VILLAGES.main, HUTS.tarn);
  const route = await online.post('/route', request);
  const api = await offlineWith(corridorAlong(route.geometry), cellsAround(CASTLE, 2000));
  assert.deepEqual((await api.post('/route', request)).geometry, route.geometry);
  await assertSame(api, '/pois', { bbox: boxAround(CASTLE, 2000).join() });
  for (const q of ['lindenweg tarnau', HUTS.tarn.name, LAKE.name]) {
    await assertSame(api, '/search', { q, near: near(CASTLE) });
  }
});

test('a route crosses from one area into its neighbour', async () => {
  const request = hike(VILLAGES.upper, VILLAGES.lower);
  const route = await online.post('/route', request);
  const half = route.geometry.length / 2;
  const halves = [route.geometry.slice(0, half), route.geometry.slice(half)];
  const api = await offlineWith(...halves.map(corridorAlong));
  assert.deepEqual(JSON.parse(JSON.stringify(await api.post('/route', request))), route);
});

test('a waypoint outside the area costs only its own leg', async () => {
  const { legs } = await offline.post('/route', hike(VILLAGES.main, CASTLE, PEAKS.highest));
  assert.deepEqual([legs[0].unrouted, legs[1].unrouted], [undefined, 'notInArea']);
});

test('a summit that is too difficult is called so, and not blamed on the area', async () => {
  const request = { ...hike(HUTS.tarn, PEAKS.highest), options: { maxSacScale: 2 } };
  const api = await offlineWith([...cellsInBbox(VALLEY.bbox)]);
  for (const asked of [online, api]) {
    assert.equal((await asked.post('/route', request)).legs[0].unrouted, 'tooDifficult');
  }
});
