import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { placeGapM } from '@tarnway/core/geo/distance';
import { readSettings } from '@tarnway/server/settings';
import axios from 'axios';
import { startDevServer } from '../server/startDevServer.mjs';
import { MAP_REACH_M, toLonLat } from './frame.mjs';
import {
  CASTLE,
  HUTS,
  LAKE,
  LIFT,
  PEAKS,
  RIVER,
  START_POSITION,
  TARN,
  VALLEY,
  VILLAGES,
} from './gazetteer.mjs';
import { preparePracticeValley } from './preparePracticeValley.mjs';

const DESTINATIONS = [VILLAGES, HUTS, PEAKS]
  .flatMap(Object.values)
  .concat(CASTLE, LIFT.bottom, LIFT.top);

/** An activity, its ends, and the ways that should make up most of its route. */
const OUTINGS = [
  ['hike', START_POSITION, HUTS.tarn, ['path', 'track']],
  ['run', VILLAGES.main, VILLAGES.upper, ['path', 'track', 'cycleway']],
  ['cycle', VILLAGES.upper, VILLAGES.lower, ['cycleway', 'road']],
  ['mtb', LIFT.top, VILLAGES.lower, ['path', 'track']],
  ['ski', LIFT.bottom, VILLAGES.side, ['lift', 'piste']],
  ['kayak', RIVER.putIn, RIVER.takeOut, ['river', 'lake']],
  ['car', VILLAGES.upper, VILLAGES.side, ['mainRoad', 'road']],
];

let server;

before(async () => {
  const env = {
    DATA_DIR: await preparePracticeValley(),
    SERVE_PHOTOS: 'false',
    PORT: '0',
    LOG_LEVEL: 'error',
  };
  server = await startDevServer({ settings: readSettings(env) });
});

after(() => server.close());

const ask = async (request) =>
  (await axios({ baseURL: server.url, proxy: false, ...request })).data;
const get = (url, params) => ask({ url, params });
const post = (url, data) => ask({ method: 'POST', url, data });
const plan = (activity, waypoints, options) => post('/route', { activity, waypoints, options });

test('a second call reuses the imported valley', async () => {
  await preparePracticeValley({ onProgress: () => assert.fail('It was generated again') });
});

test('the region says that it is made up', async () => {
  assert.match((await get('/region')).attribution, /made-up/i);
});

test('search puts each named place first', async () => {
  for (const place of [...DESTINATIONS, LAKE, TARN]) {
    const [best] = await get('/search', { q: place.name });
    assert.equal(best?.name, place.name);
    assert.ok(placeGapM(best, place) < 400, place.name);
  }
});

test('there are points of interest in every category', async () => {
  const pois = await get('/pois', { bbox: VALLEY.bbox.join() });
  assert.deepEqual(
    new Set(pois.map(({ category }) => category)),
    new Set(['spring', 'shelter', 'peak', 'castle', 'restaurant', 'other']),
  );
});

test('there is terrain 20 km beyond each corner', async () => {
  const farM = MAP_REACH_M + 19_900;
  const points = [-farM, farM].flatMap((x) => [-farM, farM].map((y) => toLonLat([x, y])));
  const { heights } = await post('/elevation', { points });
  assert.ok(
    heights.every((heightM) => heightM > 600),
    String(heights),
  );
});

test('a sure-footed hiker reaches every named place', async () => {
  for (const place of DESTINATIONS) {
    const { legs, geometry } = await plan('hike', [START_POSITION, place], { maxSacScale: 4 });
    const [lon, lat] = geometry.at(-1);
    assert.equal(legs[0].unrouted, undefined, place.name);
    assert.ok(placeGapM({ lat, lon }, place) < 5, place.name);
  }
});

for (const [activity, from, to, expectedWays] of OUTINGS) {
  test(`${activity} to ${to.name} keeps to ${expectedWays.join(', ')}`, async () => {
    const { distanceM, wayTypes } = await plan(activity, [from, to]);
    const expectedM = expectedWays.reduce((sum, type) => sum + (wayTypes[type] ?? 0), 0);
    assert.ok(expectedM > 0.7 * distanceM, JSON.stringify(wayTypes));
    assert.ok(distanceM < 2 * placeGapM(from, to));
  });
}

test('the highest peak is too difficult by default', async () => {
  const { legs } = await plan('hike', [HUTS.glacier, PEAKS.highest]);
  assert.equal(legs[0].unrouted, 'tooDifficult');
});

test('the via ferrata is a short cut for those who choose it', async () => {
  const ends = [VILLAGES.main, PEAKS.ferrata];
  assert.equal((await plan('hike', ends)).wayTypes.viaFerrata, undefined);
  assert.ok((await plan('hike', ends, { viaFerrata: true })).wayTypes.viaFerrata > 0);
});

test('a kayak is carried around the weir', async () => {
  const { wayTypes } = await plan('kayak', [RIVER.putIn, RIVER.takeOut]);
  assert.ok(wayTypes.portage > 0);
});
