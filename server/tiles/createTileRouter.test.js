import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import express from 'express';
import pino from 'pino';
import { bboxRing } from '@tarnway/core/geo/bbox';
import { VECTOR } from '@tarnway/core/cartography/symbols';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import {
  listenOnLoopback,
  regionSources,
  serveTestRegion,
} from '../../tests/support/testRegion.mjs';
import { colorGap, decodeTile, rgbOf } from '../../tests/support/tilePixels.mjs';
import { answerErrors } from '../http/errors.js';
import { importRegion } from '../region/importRegion.js';
import { openRegion } from '../region/openRegion.js';
import { createTileRouter } from './createTileRouter.js';
import { createTileService } from './createTileService.js';
import { createTileStore } from './createTileStore.js';

const TILE_BYTES = 10_000;
const FIRST_COLUMN = 34490;

/** One of a row of tiles within the village's region. */
const pathOf = (number) => `/tiles/vector/16/${FIRST_COLUMN + number}/22900`;

/** As a browser asks for a tile that it has kept. */
const ifChangedFrom = (response) => ({
  headers: { 'If-None-Match': response.headers.get('ETag'), 'Cache-Control': 'max-age=0' },
});

/** A router with room for three tiles, whose painter notes each one and waits for `rig.gate`. */
async function serveRouter(t) {
  const rig = { drawn: [] };
  const store = createTileStore({
    bbox: VILLAGE.bbox,
    limits: { cacheBytes: 3.5 * TILE_BYTES, drawing: 1, waiting: 2 },
    async draw({ x }) {
      rig.drawn.push(x - FIRST_COLUMN);
      await rig.gate?.();
      return new Uint8Array(TILE_BYTES);
    },
  });
  const router = createTileRouter({ prefix: '/tiles', layers: ['vector'], store });
  const arrivals = new EventEmitter();
  function announce(_request, response, next) {
    next();
    arrivals.emit('request', response);
  }
  const app = express().use(announce, router, answerErrors(pino({ level: 'silent' })));
  const { url, close } = await listenOnLoopback(app);
  t.after(close);

  return Object.assign(rig, {
    get: (number, options) => fetch(url + pathOf(number), options),

    /** @returns {() => void} Lets the painter go on. */
    holdPainter() {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      rig.gate = () => released;
      return release;
    },

    /** Resolves when the server has the request, and so does `abandon` when it has noticed. */
    async ask(number) {
      const asking = new AbortController();
      const answer = rig.get(number, { signal: asking.signal });
      const [response] = await once(arrivals, 'request');
      function abandon() {
        asking.abort();
        return Promise.all([assert.rejects(answer), once(response, 'close')]);
      }
      return { status: async () => (await answer).status, abandon };
    },
  });
}

test('a full cache drops the tile that has gone unused for longest', async (t) => {
  const rig = await serveRouter(t);
  for (const number of [1, 2, 3, 1, 4, 1, 3, 2]) await rig.get(number);
  assert.deepEqual(rig.drawn, [1, 2, 3, 4, 2]);
});

test('a full queue refuses new tiles, but not those that are cached or on their way', async (t) => {
  const rig = await serveRouter(t);
  await rig.get(0);
  const release = rig.holdPainter();
  const asked = [await rig.ask(1), await rig.ask(2), await rig.ask(3), await rig.ask(3)];

  const refusal = await rig.get(4);
  assert.equal(refusal.status, 503);
  assert.equal(refusal.headers.get('Retry-After'), '2');
  assert.equal(refusal.headers.get('Cache-Control'), 'no-store');
  assert.equal((await rig.get(0)).status, 200);

  release();
  for (const { status } of asked) assert.equal(await status(), 200);
  assert.equal((await rig.get(4)).status, 200);
  assert.deepEqual(rig.drawn, [0, 1, 2, 3, 4]);
});

test('a tile is dropped when the last who asked for it has gone, unless it is begun', async (t) => {
  const rig = await serveRouter(t);
  const release = rig.holdPainter();
  const leaving = [await rig.ask(1), await rig.ask(2), await rig.ask(3)];
  const staying = [await rig.ask(3)];
  for (const { abandon } of leaving) await abandon();
  staying.push(await rig.ask(4));

  release();
  for (const { status } of staying) assert.equal(await status(), 200);
  await rig.get(1);
  assert.deepEqual(rig.drawn, [1, 3, 4]);
  assert.equal((await rig.get(2)).status, 200);
});

test('a tile that could not be drawn is tried again', async (t) => {
  const rig = await serveRouter(t);
  rig.gate = () => Promise.reject(new Error('Out of ink'));
  assert.equal((await rig.get(1)).status, 500);
  rig.gate = null;
  assert.equal((await rig.get(1)).status, 200);
});

test('the whole server', async (t) => {
  const server = await serveTestRegion(VILLAGE);
  t.after(() => server.close());

  await t.test('refuses an address that names no tile, and says why', async () => {
    const refusals = [
      ['outdoor/19/0/0', 400, /last zoom is 18/],
      ['outdoor/3/8/0', 400, /no such tile/],
      ['outdoor/3/0/8', 400, /no such tile/],
      ['outdoor/12/-1/0', 400, /whole number/],
      ['outdoor/12.5/1/1', 400, /whole number/],
      ['outdoor/12/1e3/1', 400, /whole number/],
      ['outdoor/12/1/1.jpg', 400, /whole number/],
      ['outdoor/{z}/{x}/{y}', 400, /whole number/],
      ['satellite/12/1/1', 404, /no such endpoint/],
      ['constructor/12/1/1', 404, /no such endpoint/],
    ];
    for (const [address, status, reason] of refusals) {
      const response = await server.get(`/tiles/${address}`);
      assert.equal(response.status, status, address);
      assert.match((await response.json()).error.message, reason);
    }
    assert.equal((await server.get(`${pathOf(0)}.png`)).status, 200);
  });

  await t.test('confirms a kept tile, until a new import has changed it', async () => {
    const kept = await server.get(pathOf(0));
    assert.equal((await fetch(server.url + pathOf(0), ifChangedFrom(kept))).status, 304);

    const draw = (sketch) => {
      VILLAGE.draw(sketch);
      sketch.area([bboxRing(VILLAGE.bbox)], { landuse: 'forest' });
    };
    await importRegion({ ...regionSources({ ...VILLAGE, draw }), dataDir: server.dataDir });
    const region = openRegion(server.dataDir);
    const tiles = createTileService({ region });
    const restarted = await listenOnLoopback(express().use(tiles.router));
    t.after(() => Promise.all([restarted.close(), tiles.close(), region.close()]));

    const bytes = await decodeTile(await fetch(restarted.url + pathOf(0), ifChangedFrom(kept)));
    assert.equal(colorGap(rgbOf(VECTOR.land.forest), bytes), 0);
  });
});
