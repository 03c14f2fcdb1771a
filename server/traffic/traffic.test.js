import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import pino from 'pino';
import { growBbox } from '@tarnway/core/geo/bbox';
import { coordinates, publication, situation } from '../../tests/support/datexText.mjs';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { listenOnLoopback, serveTestRegion } from '../../tests/support/testRegion.mjs';
import { trafficOnceRead } from '../../tests/support/trafficFeeds.mjs';
import { readSettings } from '../settings.js';
import { COUNTRIES } from './countries.js';
import { MOST_INCIDENTS } from './trafficRouter.js';

const UTRECHT = [5, 52, 5.2, 52.2];
const VELUWE = [5.6, 52, 6.2, 52.4];
const CODES = Object.keys(COUNTRIES);

const manyWorks = Array.from({ length: MOST_INCIDENTS + 5 }, (_, n) =>
  situation(`works${n}`, { type: 'MaintenanceWorks', where: coordinates(52.2, 5.61 + n / 1000) }),
);
const DUTCH = publication(
  new Date().toISOString(),
  ...manyWorks,
  situation('utrecht', { where: coordinates(52.1, 5.1) }),
  situation('veluwe', { where: coordinates(52.3, 5.9) }),
);

let feeds;
let server;
const trafficIn = async (bbox) => (await server.get(`/traffic?bbox=${bbox}`)).json();
const along = async (...line) => (await server.post('/traffic', { line })).json();
const idsOf = ({ incidents }) => incidents.map(({ id }) => id);
const codesOf = ({ countries }) => countries.map(({ code }) => code).join();

before(async () => {
  // Only the Dutch feed ever answers.
  feeds = await listenOnLoopback(({ url }, response) => url === '/NL' && response.end(DUTCH));
  const urls = CODES.map((code) => [`TRAFFIC_URL_${code}`, `${feeds.url}/${code}`]);
  server = await serveTestRegion({
    ...VILLAGE,
    env: { TRAFFIC_COUNTRIES: CODES.join(), ...Object.fromEntries(urls) },
    logger: pino({ level: 'silent' }),
  });
  await trafficOnceRead(server.url, UTRECHT);
});

after(() => Promise.all([feeds.close(), server.close()]));

test('a box gets its incidents, while the other feeds hang', async () => {
  const answer = await trafficIn(UTRECHT);
  assert.deepEqual(
    [codesOf(answer), idsOf(answer), answer.isPartial],
    ['NL', ['NL/utrecht'], false],
  );
});

test('a feed that has never answered says so', async () => {
  const [{ roads, updatedAt }] = (await trafficIn([8.6, 49.3, 8.8, 49.5])).countries;
  assert.deepEqual([roads, updatedAt], ['motorways', null]);
});

test('coverage follows borders, and leaves out what a feed leaves out', async () => {
  // prettier-ignore
  const towns = {
    Kehl: [48.57, 7.83, 'DE'], Strasbourg: [48.58, 7.75, 'FR'], Basel: [47.55, 7.59, ''],
    Salzburg: [47.8, 13.04, ''], Vaduz: [47.14, 9.52, ''], Maastricht: [50.85, 5.7, 'NL'],
    Madrid: [40.42, -3.7, 'ES'], Zaragoza: [41.65, -0.88, 'ES'], Pamplona: [42.81, -1.64, 'ES'],
    Tenerife: [28.46, -16.26, 'ES'], Barcelona: [41.39, 2.17, ''], Lleida: [41.62, 0.62, ''],
    Vielha: [42.7, 0.8, ''], Bilbao: [43.26, -2.93, ''], Vitoria: [42.85, -2.67, ''],
    Antwerp: [51.22, 4.4, 'BE'], Leuven: [50.88, 4.7, 'BE'], Kortrijk: [50.83, 3.26, 'BE'],
    Brussels: [50.85, 4.35, ''], Wavre: [50.72, 4.61, ''], Liège: [50.63, 5.57, ''],
    Luxembourg: [49.61, 6.13, 'LU'], Oulu: [65.01, 25.47, 'FI'], Vyborg: [60.71, 28.75, ''],
    Kraków: [50.06, 19.94, 'PL'], Ostrava: [49.83, 18.28, ''], Réunion: [-20.9, 55.45, ''],
  };
  for (const [name, [lat, lon, code]] of Object.entries(towns)) {
    assert.equal(codesOf(await trafficIn(growBbox([lon, lat, lon, lat], 500))), code, name);
  }
});

test('a box across a border is partly covered, but the sea is no gap', async () => {
  const [basel, theHague] = [[7.5, 47.45, 7.8, 47.7], [4.1, 52, 4.4, 52.2]]; // prettier-ignore
  assert.equal((await trafficIn(basel)).isPartial, true);
  assert.equal((await trafficIn(theHague)).isPartial, false);
  assert.equal(codesOf(await trafficIn([-180, -90, 180, 90])), CODES.join());
});

test('a crowded box keeps the gravest, and counts the rest', async () => {
  const { incidents, omitted } = await trafficIn(VELUWE);
  assert.deepEqual([incidents[0].id, incidents.length, omitted], ['NL/veluwe', MOST_INCIDENTS, 6]);
});

test('a route gets what lies near it, and learns that it leaves the covered area', async () => {
  const inland = await along([5, 52.1], [5.5, 52.1], [5.5, 52.4], [6.2, 52.4]);
  assert.deepEqual([idsOf(inland), inland.isPartial], [['NL/utrecht'], false]);
  const toLiege = await along([5.7, 50.85], [5.57, 50.63]);
  assert.deepEqual([codesOf(toLiege), toLiege.isPartial], ['NL', true]);
});

test('a bad box or line is refused', async () => {
  assert.match((await trafficIn('5,52,4')).error.message, /^bbox/);
  assert.match((await along([5, 52])).error.message, /^line/);
});

test('only the countries in the settings are polled, and a typo is named', () => {
  const url = 'http://127.0.0.1:1/feed';
  assert.deepEqual(readSettings({ TRAFFIC_URL_DE: url }).trafficUrls, {});
  assert.deepEqual(
    readSettings({ TRAFFIC_COUNTRIES: 'de, NL,', TRAFFIC_URL_DE: url }).trafficUrls,
    {
      DE: url,
      NL: COUNTRIES.NL.url,
    },
  );
  assert.throws(() => readSettings({ TRAFFIC_COUNTRIES: 'DE,AT' }), /TRAFFIC_COUNTRIES.*DE,NL/);
});
