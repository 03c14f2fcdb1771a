import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { BASE_TILE_LAYERS } from '@tarnway/core/cartography/layers';
import { bboxRing } from '@tarnway/core/geo/bbox';
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';
import { polygonsAreaM2, polygonsContain } from '@tarnway/core/geo/polygon';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import { withoutSampleData } from '../../../tests/support/sampleData.mjs';
import {
  listenOnLoopback,
  regionSources,
  serveTestRegion,
} from '../../../tests/support/testRegion.mjs';
import { pixelsAround } from '../../../tests/support/tilePixels.mjs';
import { worldPixels } from '../../tiles/tileView.js';
import { readExtract } from '../extract/readExtract.js';
import { traceOutline } from './traceOutline.js';

/** The maps are 20 steps of about a kilometre each way, south of the equator and west of London. */
const at = (x, y) => [-70.6 + x / 100, -33.6 + y / 100];
const placeAt = (x, y) => ({ lon: at(x, y)[0], lat: at(x, y)[1] });
const ring = (x0, y0, x1, y1) => bboxRing([...at(x0, y0), ...at(x1, y1)]);
const bbox = [-70.6, -33.6, -70.4, -33.4];

function settle(sketch, isSettled) {
  for (let x = 0.25; x < 20; x += 0.5) {
    for (let y = 0.25; y < 20; y += 0.5) {
      if (isSettled(x, y)) sketch.node(at(x, y), { amenity: 'bench' });
    }
  }
}

const outlineOf = async (plan) => traceOutline(await readExtract(regionSources(plan).extract));

function assertSplits(outline, { inside, outside }) {
  const holds = (point) => polygonsContain(outline, placeAt(...point));
  assert.deepEqual([inside.filter(holds), outside.filter(holds)], [inside, []]);
}

/** An L along the west and the south of the box. Its northern end is empty mountains. */
function drawCountry(sketch) {
  const corners = [at(0, 0), at(20, 0), at(20, 7), at(7, 7), at(7, 20), at(0, 20)];
  sketch.area([corners], { boundary: 'administrative', admin_level: '2' });
  settle(sketch, (x, y) => y < 7 || (x < 7 && y < 12));
  sketch.way([at(5, 5), at(10, 10), at(15, 15)], { waterway: 'river' });
  sketch.area([ring(12, 6, 19, 13), ring(15, 10, 15.01, 10.01)], { landuse: 'forest' });
  sketch.way([at(2, 2), at(3, 2)], { highway: 'path' });
  sketch.node(at(7, 16), { natural: 'peak', name: 'Cerro de la Frontera', ele: '4000' });
}

describe('an extract that is cut along a border', () => {
  const spring = { type: 'node', id: 9e9, ...placeAt(17, 17), tags: { natural: 'spring' } };
  let server, upstream;
  before(async () => {
    upstream = await listenOnLoopback((_, answer) =>
      answer.end(JSON.stringify({ elements: [spring] })),
    );
    server = await serveTestRegion({
      bbox,
      draw: drawCountry,
      env: { OVERPASS_URL: upstream.url },
    });
  });
  after(() => Promise.all([server.close(), upstream.close()]));

  function look(layer, zoom, [lon, lat]) {
    const pixel = [lonToWorldX(lon), latToWorldY(lat)].map((share) => share * worldPixels(zoom));
    return pixelsAround(server, layer, zoom, pixel.map(Math.round));
  }

  test('holds its empty mountains and its centre, but not what runs on abroad', async () => {
    const { outline, center } = await (await server.get('/region')).json();
    assertSplits(outline, {
      inside: [
        [1, 1],
        [3, 19],
        [7.1, 16],
      ],
      outside: [
        [7.4, 16],
        [10, 10],
        [15, 10],
        [19, 19],
      ],
    });
    assert.ok(polygonsContain(outline, center));
  });

  test('has bases that are transparent abroad', async () => {
    for (const layer of BASE_TILE_LAYERS) {
      const pixelAt = await look(layer, 12, at(16, 7));
      assert.deepEqual([pixelAt(0, 40)[3], pixelAt(0, 0)[3], pixelAt(0, -40)[3]], [255, 255, 0]);
    }
    assert.equal((await look('outdoor', 16, at(14, 11)))(0, 0)[3], 0);
  });

  test('keeps the whole name of a peak on the border', async () => {
    const pixelAt = await look('outdoor', 12, at(7, 16));
    const alphas = Array.from({ length: 100 }, (_, up) => pixelAt(30, -up)[3]);
    assert.deepEqual([Math.min(...alphas), Math.max(...alphas) > 200], [0, true]);
  });

  test('routes and finds places as outside the region there', async () => {
    const waypoints = [placeAt(2, 2), placeAt(18, 18)];
    const route = await (await server.post('/route', { activity: 'hike', waypoints })).json();
    assert.equal(route.legs[0].unrouted, 'outsideRegion');
    const pois = await (await server.get(`/pois?bbox=${at(16, 16)},${at(18, 18)}`)).json();
    assert.deepEqual(
      pois.map(({ category }) => category),
      ['spring'],
    );
  });
});

test('without a border, it holds enclosed wilderness, lone trails, a lake and a glacier', async () => {
  const outline = await outlineOf({
    bbox,
    draw(sketch) {
      settle(sketch, (x, y) => x < 10 && Math.hypot(x - 5, y - 10) > 4);
      sketch.area([ring(9, 1, 16, 4)], { natural: 'water' });
      sketch.area([ring(9, 16, 16, 19)], { natural: 'glacier' });
      for (let step = 90; step < 160; step++) {
        sketch.way([at(step / 10, 10), at((step + 1) / 10, 10)], { highway: 'path' });
      }
    },
  });
  assertSplits(outline, {
    inside: [
      [5, 10],
      [15, 2],
      [15, 18],
      [15, 10],
    ],
    outside: [
      [14, 7],
      [19, 10],
    ],
  });
});

test('the sea fills a box that the land fills, and else reaches only a little offshore', async () => {
  const coast = (width) => (sketch) => {
    settle(sketch, (x, y) => y > 10 && x < width);
    sketch.way([at(0, 10), at(width, 10)], { natural: 'coastline' });
  };
  assert.deepEqual(await outlineOf({ bbox, draw: coast(20) }), [[bboxRing(bbox)]]);
  assertSplits(await outlineOf({ bbox, draw: coast(14) }), {
    inside: [[5, 8]],
    outside: [
      [5, 3],
      [18, 15],
    ],
  });
});

test('a town whose border lies inside a filled box does not set the outline', async () => {
  function draw(sketch) {
    sketch.area([ring(1, 1, 19, 19)], { boundary: 'administrative', admin_level: '8' });
    settle(sketch, () => true);
  }
  assert.deepEqual(await outlineOf({ bbox, draw }), [[bboxRing(bbox)]]);
});

test('Liechtenstein ends at the Rhine', { skip: withoutSampleData }, async () => {
  const outline = await outlineOf({ sample: 'liechtenstein' });
  const [naafkopf, buchs] = [
    { lat: 47.0607, lon: 9.607 },
    { lat: 47.167, lon: 9.478 },
  ];
  assert.deepEqual(
    [naafkopf, buchs].map((place) => polygonsContain(outline, place)),
    [true, false],
  );
  // The country has 160 km², and 76 km of border with a margin along it.
  assertNear(polygonsAreaM2(outline) / 1e6, 180, 10);
});
