import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { bboxRing } from '@tarnway/core/geo/bbox';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';

/** Tags, with the category and kind that they give. They stand in a row at 47.31° N. */
const CASES = [
  [{ natural: 'spring' }, 'spring spring'],
  [{ amenity: 'fountain', drinking_water: 'yes' }, 'spring drinkingWater'],
  [{ amenity: 'fountain', name: 'Zierbrunnen' }],
  [{ tourism: 'alpine_hut', amenity: 'restaurant', drinking_water: 'yes' }, 'shelter hut'],
  [{ amenity: 'shelter', shelter_type: 'weather_shelter' }, 'shelter shelter'],
  [{ amenity: 'shelter', shelter_type: 'public_transport' }],
  [{ amenity: 'shelter', highway: 'bus_stop' }],
  [{ natural: 'peak', tourism: 'viewpoint' }, 'peak peak'],
  [{ historic: 'ruins', ruins: 'castle', access: 'private' }, 'castle castle'],
  [{ amenity: 'cafe' }, 'restaurant cafe'],
  [{ shop: 'bicycle' }, 'other bikeRepair'],
  [{ amenity: 'parking' }, 'other parking'],
  [{ amenity: 'parking', access: 'private' }],
];
const HEIGHT_TAGS = ['2108', '2108.4 m', '2107,6', '2,108', "2'108", '6916 ft', 'high', '21080'];
const inRow = (i, lat) => [9.31 + i / 100, lat];
const castleWalls = [
  bboxRing([9.4, 47.4, 9.404, 47.404]),
  bboxRing([9.401, 47.401, 9.403, 47.403]),
];

function draw(sketch) {
  CASES.forEach(([tags], i) => sketch.node(inRow(i, 47.31), tags));
  HEIGHT_TAGS.forEach((ele, i) => sketch.node(inRow(i, 47.32), { natural: 'peak', ele }));
  sketch.node([9.31, 47.33], { highway: 'bus_stop' });
  sketch.node([9.3101, 47.33], { amenity: 'shelter' });
  sketch.node([9.32, 47.33], { amenity: 'shelter' });

  sketch.area(castleWalls, { historic: 'castle', name: 'Burg <Eck>', source: 'survey' });
  for (let i = 0; i < 600; i++) sketch.node([9.4 + i / 10_000, 47.41], { amenity: 'parking' });

  const lake = [bboxRing([9.58, 47.58, 9.62, 47.62]), bboxRing([9.599, 47.599, 9.601, 47.601])];
  sketch.area(lake, { natural: 'water', name: 'Blausee' });
  const jagged = Array.from({ length: 6000 }, (_, i) => {
    const [angle, radius] = [(i * Math.PI) / 3000, 0.05 + (i % 2) / 10_000];
    return [9.6 + radius * Math.cos(angle), 47.6 + radius * Math.sin(angle)];
  });
  sketch.area([jagged], { leisure: 'nature_reserve', name: 'Seeried' });
  sketch.area([bboxRing([9.55, 47.55, 9.65, 47.65])], { landuse: 'forest' });
}

let server;
before(async () => {
  server = await serveTestRegion({ bbox: [9.3, 47.3, 9.7, 47.7], draw, heightAt: () => 900 });
});
after(() => server.close());

const read = async (route) => (await server.get(route)).json();
const readRow = async (lat) =>
  (await read(`/pois?bbox=9.3,${lat},9.7,${lat}`)).sort((a, b) => a.lon - b.lon);

test('tags give a category and a kind; bus shelters and private facilities are left out', async () => {
  const found = (await readRow(47.31)).map(({ category, kind }) => `${category} ${kind}`);
  assert.deepEqual(
    found,
    CASES.flatMap(([, expected]) => expected ?? []),
  );
});

test('a shelter of no stated type beside a bus stop is a bus shelter', async () => {
  assert.deepEqual(
    (await readRow(47.33)).map(({ lon }) => lon),
    [9.32],
  );
});

test("a peak's height is read as mappers write it, and never taken from the terrain", async () => {
  const heights = (await readRow(47.32)).map(({ ele }) => ele);
  assert.deepEqual(heights, [...Array(6).fill(2108), null, null]);
});

test('an area becomes a point within it', async () => {
  const [{ lat, lon, ...castle }] = await read('/pois?bbox=9.39,47.39,9.41,47.405');
  assert.ok(polygonsContain([castleWalls], { lat, lon }));
  assert.deepEqual(castle, {
    osmId: 'relation/1',
    name: 'Burg <Eck>',
    category: 'castle',
    clearZoom: 0,
    kind: 'castle',
    ele: 900,
    rank: 63,
    tags: { type: 'multipolygon', historic: 'castle', name: 'Burg <Eck>' },
  });
});

test('a crowded box gives its 500 most important places, in order', async () => {
  const pois = await read('/pois?bbox=-180,-90,180,90');
  assert.equal(pois.length, 500);
  assert.ok(pois.every(({ rank }, i) => i === 0 || rank <= pois[i - 1].rank));
  assert.ok(pois.some(({ kind }) => kind === 'bikeRepair'));
});

test('categories narrow the answer, and a place with no name is called by its kind', async () => {
  const pois = await read('/pois?bbox=9.3,47.3,9.7,47.7&category=spring,restaurant');
  assert.deepEqual(
    pois.map(({ name }) => name),
    ['Spring', 'Drinking water', 'Café'],
  );
});

test('outside the region there is nothing, unless an upstream is set', async () => {
  assert.deepEqual(await read('/pois?bbox=11,46,11.1,46.1'), []);
});

test('the named areas around a point are listed smallest first', async () => {
  const namesAt = async (query) => (await read(`/shapes?${query}`)).map(({ name }) => name);
  assert.deepEqual(await namesAt('lat=47.59&lon=9.59'), ['Blausee', 'Seeried']);
  assert.deepEqual(await namesAt('lat=47.6&lon=9.6'), ['Seeried']);
  assert.deepEqual(await namesAt('lat=47.552&lon=9.552'), []);
});

test('a shape keeps its holes, and a detailed one is made light enough for a phone', async () => {
  const summaries = await read('/shapes?lat=47.59&lon=9.59');
  const [lake, reserve] = await Promise.all(summaries.map(({ id }) => read(`/shapes/${id}`)));
  assert.deepEqual([lake.kind, lake.polygons[0].length], ['lake', 2]);
  assert.ok(reserve.polygons.flat(2).length <= 2000);
  assert.ok(polygonsContain(reserve.polygons, { lat: 47.6, lon: 9.649 }));
  assert.equal((await server.get('/shapes/way-999')).status, 404);
});

test('bad boxes, categories and points are refused', async () => {
  for (const route of [
    '/pois',
    '/pois?bbox=9,47,10',
    '/pois?bbox=9,47,,48',
    '/pois?bbox=9,47,ten,48',
    '/pois?bbox=10,47,9,48',
    '/pois?bbox=9,47,10,48&category=volcano',
    '/shapes?lat=47',
    '/shapes?lat=91&lon=9',
  ]) {
    assert.equal((await read(route)).error.code, 'invalidRequest', route);
  }
});
