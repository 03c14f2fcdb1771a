// A phone downloads areas from the real server, through a network that a test can upset.
import assert from 'node:assert/strict';
import { setMaxListeners } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import { AREA_FILES } from '@tarnway/core/areas/areaFiles';
import { MAX_TILES_PER_PACK, tilesOfCells } from '@tarnway/core/areas/areaTiles';
import { cellAt, cellsInBbox } from '@tarnway/core/areas/cells';
import { areaDrivers, copyOfDrivers, startPhone } from '../../tests/support/areaPhone.mjs';
import { holdWorkers } from '../../tests/support/holdWorkers.mjs';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';
import { MOST_OPEN_CALLS } from './createAreaService.js';

const CELLS = [...cellsInBbox([9.48, 47.49, 9.52, 47.51])];
const LAYERS = ['roads'];
const TILE_COUNT = tilesOfCells(CELLS).length;
const FILE_COUNT = AREA_FILES.length + TILE_COUNT;

function drawWithHut(sketch) {
  VILLAGE.draw(sketch);
  sketch.node([9.501, 47.501], { tourism: 'alpine_hut', name: 'Neue Hütte' });
}

// Each worker thread of the two servers pipes its output here.
setMaxListeners(0, process.stdout, process.stderr);
const [server, newerServer] = await Promise.all(
  [VILLAGE, { ...VILLAGE, draw: drawWithHut }].map(serveTestRegion),
);
after(() => Promise.all([server.close(), newerServer.close()]));

const realFetch = globalThis.fetch;
let network;
beforeEach(() => (network = { target: server, tiles: [], meddle: () => null }));
globalThis.fetch = async (url, request) => {
  const { tiles = [] } = JSON.parse(request.body);
  const faked = await network.meddle(tiles);
  network.tiles.push(...tiles);
  return faked ?? realFetch(url.replace(server.url, network.target.url), request);
};

const isLastPack = (tiles) => tiles.includes(tilesOfCells(CELLS).at(-1));
const pathsOf = (phone, part) =>
  [...phone.drivers.contents.keys()].filter((path) => path.includes(part));
const namesFound = async (phone, q) =>
  (await phone.areas.answer('/search', { q, near: '9.5,47.5' }))?.map(({ name }) => name);

/** A download whose network went just before its last pack. */
async function cutShort(phone, start = () => phone.add(CELLS, LAYERS)) {
  network.meddle = (tiles) => (isLastPack(tiles) ? Promise.reject(new TypeError('lost')) : null);
  const id = await start();
  await phone.until(id, 'waiting');
  phone.setNetwork(false);
  Object.assign(network, { tiles: [], meddle: () => null });
  return id;
}

test('a download is close to its estimate, and goes on where the network left it', async () => {
  const phone = await startPhone(server.url);
  const id = await cutShort(phone);
  const { download } = await phone.until(id, 'waiting');
  assert.equal(await namesFound(phone, 'oberau'), undefined);
  phone.setNetwork(true);
  const { held } = await phone.until(id, 'ready');
  assert.equal(network.tiles.length, TILE_COUNT - download.tileCount);
  assert.ok(download.tileCount > TILE_COUNT / 2);
  assert.deepEqual(await namesFound(phone, 'oberau'), ['Oberau']);
  assert.deepEqual(await phone.areas.dataOwner.usage.measure(), { bytes: held.bytes, count: 1 });
  const tileBytes = await phone.drivers.areaFiles.sizeOf('areas/tiles');
  assert.ok(Math.abs(download.manifest.tileBytes.roads / tileBytes - 1) < 0.3);
});

test('a pause outlasts a restart, and a download that was running resumes by itself', async () => {
  const first = await startPhone(server.url);
  const id = await cutShort(first);
  const whileRunning = new Map(first.drivers.values);
  await first.areas.pause(id);
  const { drivers } = first;
  await (await startPhone(server.url, { drivers })).until(id, 'paused');
  assert.deepEqual(network.tiles, []);

  await drivers.keyValue.write([...whileRunning]);
  await (await startPhone(server.url, { drivers })).until(id, 'ready');
  assert.ok(network.tiles.length < TILE_COUNT / 2);
  assert.equal(drivers.contents.size, FILE_COUNT);
});

test('a new import in mid-download starts it over, so that an area is of one version', async () => {
  const phone = await startPhone(server.url);
  const id = await cutShort(phone);
  network.target = newerServer;
  phone.setNetwork(true);
  const { held } = await phone.until(id, 'ready');
  assert.equal(held.version, newerServer.region.info.version);
  assert.deepEqual(await namesFound(phone, 'neue'), ['Neue Hütte']);
  assert.equal(phone.drivers.contents.size, FILE_COUNT);
});

test('an area answers as before until its update is complete, and if that is cancelled', async () => {
  const phone = await startPhone(server.url);
  const { id } = await phone.download(CELLS, LAYERS);
  network.target = newerServer;
  await cutShort(phone, () => phone.areas.renew(id).then(() => id));
  assert.deepEqual(
    [await namesFound(phone, 'oberau'), await namesFound(phone, 'neue')],
    [['Oberau'], []],
  );
  await phone.areas.cancel(id);
  assert.deepEqual([await phone.areas.check(id), phone.drivers.contents.size], [true, FILE_COUNT]);

  await phone.areas.renew(id);
  await phone.until(id, 'ready');
  assert.deepEqual(await namesFound(phone, 'neue'), ['Neue Hütte']);
});

test('each kind of damage is found, harms nothing else, and is repaired alone', async () => {
  let phone = await startPhone(server.url);
  const { drivers } = phone;
  const { id } = await phone.download(CELLS, LAYERS);
  const [tile] = pathsOf(phone, '/15/');
  async function repair(tileCount) {
    await phone.until(id, 'damaged');
    network.tiles = [];
    await phone.areas.renew(id);
    await phone.until(id, 'ready');
    assert.deepEqual([network.tiles.length, await phone.areas.check(id)], [tileCount, true]);
  }

  drivers.contents.get(pathsOf(phone, '/names-')[0])[40] ^= 1;
  assert.equal(await namesFound(phone, 'oberau'), undefined);
  assert.ok(await phone.areas.answer('/pois', { bbox: '9.49,47.49,9.51,47.51' }));
  await repair(0);

  drivers.contents.get(tile)[60] ^= 1;
  assert.equal(await phone.areas.check(id), false);
  await repair(1);

  drivers.contents.delete(tile);
  phone = await startPhone(server.url, { drivers });
  await repair(1);
});

test('garbled data and a full phone stop a download, and a sign-in page only holds it up', async () => {
  const phone = await startPhone(server.url);
  const { areaFiles } = phone.drivers;
  const answering = (type) => (tiles) =>
    tiles.length > 0 ? new Response('<html>', { headers: { 'Content-Type': type } }) : null;
  network.meddle = answering('application/octet-stream');
  const id = await phone.add(CELLS, LAYERS);
  assert.equal((await phone.until(id, 'stopped')).fault, 'garbled');

  const { freeBytes } = areaFiles;
  areaFiles.freeBytes = async () => 1e6;
  const full = await startPhone(server.url, { drivers: phone.drivers });
  assert.equal((await full.until(id, 'stopped')).fault, 'full');
  areaFiles.freeBytes = freeBytes;

  network.meddle = answering('text/html');
  await phone.areas.resume(id);
  await phone.until(id, 'waiting');
  await phone.areas.cancel(id);
  assert.deepEqual([phone.drivers.contents.size, phone.drivers.values.size], [0, 0]);
});

test('one garbled pack costs only itself', async () => {
  const phone = await startPhone(server.url);
  network.meddle = (tiles) => {
    if (!isLastPack(tiles)) return null;
    network.meddle = () => null;
    return new Response('?', { headers: { 'Content-Type': 'application/octet-stream' } });
  };
  await phone.download(CELLS, LAYERS);
  assert.ok(network.tiles.length <= TILE_COUNT + MAX_TILES_PER_PACK);
});

test('a download stops when the phone fills up on the way', async () => {
  const drivers = areaDrivers();
  drivers.areaFiles.freeBytes = async () => (drivers.contents.size > 0 ? 1e6 : 1e10);
  const phone = await startPhone(server.url, { drivers });
  assert.equal((await phone.until(await phone.add(CELLS, LAYERS), 'stopped')).fault, 'full');
});

test('after a kill at any step of a download, update or delete, a ready area is whole', async () => {
  const { drivers, areas, ...phone } = await startPhone(server.url);
  const killed = [];
  const { areaFiles, keyValue } = drivers;
  for (const driver of [areaFiles, keyValue]) {
    for (const name of ['write', 'append', 'remove', 'removeFolder']) {
      const step = driver[name];
      driver[name] = (...args) => step(...args).then(() => killed.push(copyOfDrivers(drivers)));
    }
  }
  const { id } = await phone.download([cellAt({ lat: 47.501, lon: 9.501 })], LAYERS);
  network.target = newerServer;
  await areas.renew(id);
  await phone.until(id, 'ready');
  const stepsBeforeDelete = killed.length;
  await areas.remove(id);
  assert.deepEqual([killed.pop().values.size, drivers.contents.size], [0, 0]);

  for (const [step, left] of killed.entries()) {
    const restarted = await startPhone(server.url, { drivers: left });
    const { state } = await restarted.until(id, ({ download, fault }) => !download || fault);
    if (step >= stepsBeforeDelete && state === 'damaged') continue;
    assert.deepEqual([state, await restarted.areas.check(id)], ['ready', true]);
    assert.equal(pathsOf(restarted, `/${id}/`).length, AREA_FILES.length, `Left at step ${step}`);
  }
});

test('deleting an area keeps the tiles that another needs, and erasing leaves nothing', async () => {
  const phone = await startPhone(server.url);
  const kept = await phone.download(CELLS, LAYERS);
  const other = await phone.download([CELLS[0], cellAt({ lat: 47.55, lon: 9.55 })], LAYERS);
  await phone.areas.remove(other.id);
  assert.deepEqual(
    [await phone.areas.check(kept.id), phone.drivers.contents.size],
    [true, FILE_COUNT],
  );

  await phone.until(await phone.add(CELLS, ['slope']), ({ download }) => download?.tileCount > 0);
  await phone.areas.dataOwner.erase();
  assert.deepEqual([phone.drivers.contents.size, phone.drivers.values.size], [0, 0]);
});

test('the server refuses what is too large, outside, stale or malformed', async () => {
  const { version } = server.region.info;
  const refusals = [
    ['manifest', { cells: [...cellsInBbox([9, 47, 10, 48])], layers: [] }, 'areaTooLarge'],
    [
      'manifest',
      { cells: [...CELLS, cellAt({ lat: 47.7, lon: 9.5 })], layers: [] },
      'outsideRegion',
    ],
    ['manifest', { cells: [], layers: [] }, 'invalidRequest'],
    ['manifest', { cells: CELLS, layers: ['satellite'] }, 'invalidRequest'],
    ['file', { version: 'old', cells: CELLS, name: 'graph', offset: 0 }, 'regionChanged'],
    ['file', { version, cells: CELLS, name: 'constructor', offset: 0 }, 'invalidRequest'],
    ['tiles', { version, layer: 'roads', tiles: ['16/0/0'] }, 'invalidRequest'],
    ['tiles', { version, layer: 'roads', tiles: tilesOfCells(CELLS) }, 'invalidRequest'],
  ];
  for (const [call, body, code] of refusals) {
    assert.equal((await (await server.post(`/areas/${call}`, body)).json()).error.code, code);
  }
});

test('the server turns away downloads beyond its bound', async (t) => {
  const cells = [...cellsInBbox(VILLAGE.bbox)].slice(0, MOST_OPEN_CALLS + 1);
  const ask = (cell) => server.post('/areas/manifest', { cells: [cell], layers: LAYERS });
  const release = holdWorkers(t);
  const calls = cells.map(ask);
  await Promise.race(calls).finally(release);
  const statuses = (await Promise.all(calls)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(MOST_OPEN_CALLS).fill(200), 503]);
});
