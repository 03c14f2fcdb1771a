import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { listenOnLoopback, serveTestRegion } from '../../tests/support/testRegion.mjs';

const OUTSIDE = '/pois?bbox=11.21,47.11,11.29,47.19';
const ACROSS_THE_EDGE = '/pois?bbox=9.55,47.51,9.65,47.59';

const spring = { natural: 'spring', name: 'Kaltbrunn' };
const elements = [
  { type: 'node', id: 1, lat: 47.55, lon: 9.59, tags: spring },
  { type: 'node', id: 50, lat: 47.55, lon: 9.62, tags: { natural: 'peak', name: 'Grenzkopf' } },
  { type: 'node', id: 51, lat: 47.12, lon: 11.22, tags: { natural: 'peak', ele: '2700' } },
  { type: 'node', id: 52, lat: 47.12, lon: 11.23, tags: { amenity: 'shelter', bus: 'yes' } },
  { type: 'way', id: 53, center: { lat: 47.18, lon: 11.28 }, tags: { tourism: 'alpine_hut' } },
];

/** A region whose upstream is a mock on loopback that always gives the same answer. */
async function serveWithUpstream(t, { status = 200, body = JSON.stringify({ elements }) } = {}) {
  const queries = [];
  const upstream = await listenOnLoopback(async (request, response) => {
    queries.push(new URLSearchParams(await text(request)).get('data'));
    response.writeHead(status).end(body);
  });
  const server = await serveTestRegion({
    bbox: VILLAGE.bbox,
    draw(sketch) {
      sketch.node([9.59, 47.55], spring);
      VILLAGE.draw(sketch);
    },
    env: { OVERPASS_URL: upstream.url },
  });
  t.after(() => Promise.all([server.close(), upstream.close()]));
  const read = async (route) => (await server.get(route)).json();
  const idsAt = async (route) => (await read(route)).map(({ osmId }) => osmId);
  return { queries, read, idsAt };
}

test('a box outside the region is fetched once, by grid cell, and then cached', async (t) => {
  const { queries, idsAt } = await serveWithUpstream(t);
  const together = await Promise.all([idsAt(OUTSIDE), idsAt(OUTSIDE)]);
  assert.deepEqual(together, Array(2).fill(['way/53', 'node/51']));
  assert.deepEqual(await idsAt('/pois?bbox=11.25,47.15,11.29,47.19'), ['way/53']);
  assert.deepEqual(await idsAt(`${OUTSIDE}&category=peak`), ['node/51']);
  assert.equal(queries.length, 1);
  assert.match(queries[0], /^\[out:json\]\[timeout:8\]\[bbox:47.1,11.2,47.2,11.3\];.*out center;$/);
});

test('a box inside the region asks nobody, and one across its edge has both sides', async (t) => {
  const { queries, idsAt } = await serveWithUpstream(t);
  assert.deepEqual(await idsAt('/pois?bbox=9.55,47.51,9.6,47.59'), ['node/1']);
  assert.equal(queries.length, 0);
  assert.deepEqual(await idsAt(ACROSS_THE_EDGE), ['node/50', 'node/1']);
});

test('a large box is never passed on', async (t) => {
  const { queries, read, idsAt } = await serveWithUpstream(t);
  assert.equal((await read('/pois?bbox=11,46,12,47')).error.code, 'boxTooLarge');
  assert.deepEqual(await idsAt('/pois?bbox=0,40,20,50'), ['node/1']);
  assert.equal(queries.length, 0);
});

for (const [failure, answer] of [
  ['a refusal', { status: 429, body: '<html>Too many requests</html>' }],
  ['a timeout sent as 200', { body: JSON.stringify({ elements, remark: 'runtime error' }) }],
  ['an answer that is not JSON', { body: '<html>Log in</html>' }],
]) {
  test(`${failure} is not cached, and the upstream gets a rest`, async (t) => {
    const { queries, read, idsAt } = await serveWithUpstream(t, answer);
    assert.equal((await read(OUTSIDE)).error.code, 'upstreamUnavailable');
    assert.deepEqual(await idsAt(ACROSS_THE_EDGE), ['node/1']);
    assert.equal(queries.length, 1);

    const later = Date.now() + 31_000;
    t.mock.method(Date, 'now', () => later);
    await read(OUTSIDE);
    assert.equal(queries.length, 2);
  });
}
