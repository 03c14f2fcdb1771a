import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { bboxRing } from '@tarnway/core/geo/bbox';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { withoutSampleData } from '../../tests/support/sampleData.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';

const CHAPELS = 300;
const chapelAt = (i) => [9.31 + (i % 20) * 0.02, 47.55 + Math.floor(i / 20) * 0.01];

function draw(sketch) {
  sketch.node([9.4, 47.4], { place: 'village', name: 'Oberau', 'name:it': 'Pratoalto' });
  sketch.node([9.46, 47.4], { place: 'village', name: 'Unterau' });
  sketch.node([9.6, 47.45], { highway: 'bus_stop', name: 'Oberau' });
  const border = { boundary: 'administrative', admin_level: 8, name: 'Oberau' };
  sketch.area([bboxRing([9.37, 47.37, 9.43, 47.43])], border);
  sketch.area([bboxRing([9.35, 47.35, 9.5, 47.5])], { ...border, admin_level: 4, name: 'Almgau' });
  sketch.node([9.461, 47.4], { shop: 'gift', name: 'Andenken aus Österreich' });

  const hut = { tourism: 'alpine_hut', name: 'Gämsjochhütte', alt_name: 'Joch-Haus;Alte Alp' };
  sketch.area([bboxRing([9.4099, 47.4099, 9.4101, 47.4101])], { ...hut, ele: '2108' });
  sketch.node([9.4101, 47.41], { ...hut, ele: '2108' });

  const road = { highway: 'secondary', name: 'Talstraße' };
  for (let i = 0; i < 12; i++) {
    sketch.way(
      [i, i + 1].map((step) => [9.4 + step * 0.005, 47.401]),
      road,
    );
  }
  sketch.way(
    [
      [9.65, 47.5],
      [9.66, 47.5],
    ],
    road,
  );
  const house = { 'addr:street': 'Talstrasse', 'addr:housenumber': '7 A' };
  sketch.node([9.402, 47.4012], house);
  sketch.area([bboxRing([9.4579, 47.4011, 9.4581, 47.4013])], { ...house, building: 'yes' });

  sketch.node([9.401, 47.402], { amenity: 'toilets' });
  sketch.node([9.69, 47.31], { shop: 'gift', name: 'Kapelle' });
  for (let i = 0; i < CHAPELS; i++) {
    sketch.node(chapelAt(i), { amenity: 'place_of_worship', name: `Kapelle Nr. ${i}` });
  }
}

let server;
before(async () => (server = await serveTestRegion({ bbox: [9.3, 47.3, 9.7, 47.7], draw })));
after(() => server.close());

async function search(q, near, from = server) {
  const response = await from.get(`/search?${new URLSearchParams({ q, ...(near && { near }) })}`);
  assert.equal(response.status, 200);
  return response.json();
}
const namesFor = async (...query) => (await search(...query)).map(({ name }) => name);

test('a hut is found once, by any spelling, part of its name or other name', async () => {
  for (const q of ['Gämsjochhütte', 'GAEMSJOCHHUETTE', 'hutte', 'gä', 'joch hütte', 'alte alp']) {
    assert.deepEqual(await namesFor(q), ['Gämsjochhütte'], q);
  }
  assert.deepEqual(await namesFor('pratoalto'), ['Oberau']);
});

test('a hit tells its kind, height, village, distance and point of interest', async () => {
  const [hit] = await search('gamsjoch', '9.41,47.40');
  assert.deepEqual([hit.kind, hit.ele, hit.locality], ['hut', 2108, 'Oberau']);
  assert.deepEqual([hit.poi.osmId, hit.poi.category], [hit.osmId, 'shelter']);
  assertNear(hit.distanceM, 1112, 1);
});

test("a village outranks a nearer namesake, and carries its municipality's shape", async () => {
  const hits = await search('oberau', '9.6,47.45');
  assert.deepEqual(
    hits.map(({ kind }) => kind),
    ['village', 'busStop'],
  );
  const shape = await (await server.get(`/shapes/${hits[0].shapeId}`)).json();
  assert.equal(shape.kind, 'municipality');
});

test('a long street is listed once, and its namesake elsewhere apart, nearest first', async () => {
  const sides = async (near) => (await search('talstr', near)).map(({ lon }) => lon > 9.5);
  assert.deepEqual(await sides('9.4,47.4'), [false, true]);
  assert.deepEqual(await sides('9.66,47.5'), [true, false]);
});

test('any village along a street narrows the search to it', async () => {
  assert.deepEqual(await namesFor('Talstraße, Unterau'), ['Talstraße']);
  assert.deepEqual(await namesFor('oberau talstrasse'), ['Talstraße']);
});

test('a country after a comma is passed over', async () => {
  assert.deepEqual(await namesFor('Talstraße, Unterau, Austria'), ['Talstraße']);
  assert.deepEqual(await namesFor('Unterau, Tyrol, Austria'), ['Unterau']);
});

test('a village comes first when its county or country is typed after it', async () => {
  assert.deepEqual(await namesFor('Oberau Almgau'), ['Oberau']);
  assert.deepEqual(await namesFor('Unterau, Österreich'), ['Unterau', 'Andenken aus Österreich']);
  assert.deepEqual(await namesFor('Unterau, Andenken'), ['Andenken aus Österreich']);
});

test('a house number finds the house, in each village that has one', async () => {
  assert.deepEqual(await namesFor('7a Talstraße'), ['Talstraße 7 A', 'Talstraße 7 A']);
  const hits = await search('Talstr. 7 a, Unterau');
  assert.deepEqual(
    hits.map(({ kind, lon }) => [kind, lon]),
    [['address', 9.458]],
  );
});

test('a house that is not on the map gives its street', async () => {
  assert.deepEqual(await namesFor('Talstraße 99 Oberau'), ['Talstraße']);
});

test('a kind finds places that have no name', async () => {
  assert.deepEqual(await namesFor('toilet oberau'), ['Toilets']);
});

test('among hundreds of equals the nearest comes first, and 20 are listed', async () => {
  for (let i = 0; i < CHAPELS; i += 37) {
    const names = await namesFor('ka', chapelAt(i).join());
    assert.deepEqual([names[0], names.length], [`Kapelle Nr. ${i}`, 20]);
  }
});

test('a whole name is found behind hundreds of more important partial matches', async () => {
  assert.equal((await namesFor('kapelle'))[0], 'Kapelle');
  assert.equal((await namesFor('kapelle nr 7'))[0], 'Kapelle Nr. 7');
});

test('whatever is typed stays text', async () => {
  const syntax = fc.constantFrom('"', '*', ' OR ', 'NEAR(', '|', "';", '\0', 'ka', ' 7', 'ß', '℅');
  const piece = fc.oneof(syntax, fc.string({ unit: 'binary', maxLength: 4 }));
  const typed = fc.array(piece).map((pieces) => pieces.join(''));
  const property = fc.asyncProperty(typed, async (q) => {
    fc.pre([...q.trim()].length >= 2);
    assert.ok(Array.isArray(await search(q, '180,-90')));
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a bad query is refused', async () => {
  const long = `q=${'a'.repeat(201)}`;
  for (const query of [
    '',
    'q=+a+',
    long,
    'q=ab&q=cd',
    'q=ab&near=9',
    'q=ab&near=,',
    'q=ab&near=9,91',
  ]) {
    assert.equal((await server.get(`/search?${query}`)).status, 400, query);
  }
});

test('Malbun is the village, and Pfälzerhütte the hut', { skip: withoutSampleData }, async (t) => {
  const liechtenstein = await serveTestRegion({ sample: 'liechtenstein' });
  t.after(liechtenstein.close);
  for (const near of [undefined, '9.52,47.14', '9.6095,47.1003']) {
    assert.equal((await search('Malbun', near, liechtenstein))[0].kind, 'village');
    const [{ kind, ele }] = await search('Pfälzerhütte', near, liechtenstein);
    assert.deepEqual([kind, ele], ['hut', 2108]);
  }
});
