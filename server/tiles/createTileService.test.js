import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { BASE_TILE_LAYERS, OVERLAY_TILE_LAYERS } from '@tarnway/core/cartography/layers';
import {
  CYCLING,
  OUTDOOR,
  PIN_CLEARANCE,
  SLOPE_CLASSES,
  TOPOGRAPHIC,
  VECTOR,
} from '@tarnway/core/cartography/symbols';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';
import { colorGap, decodeTile, pixelsAround, rgbOf } from '../../tests/support/tilePixels.mjs';
import * as scenes from '../../tests/support/tileScenes.mjs';
import { PIXELS_PER_POINT } from './tileView.js';

const server = await serveTestRegion(scenes.REGION);
after(() => server.close());

const look = (layer, scene, zoom = scenes.ZOOM) =>
  pixelsAround(
    server,
    layer,
    zoom,
    scene.map((pixel) => Math.round(pixel * 2 ** (zoom - scenes.ZOOM))),
  );

const stepsWithin = (reach) => Array.from({ length: 2 * reach }, (_, index) => index - reach);
const squareWithin = (reach) =>
  stepsWithin(reach).flatMap((x) => stepsWithin(reach).map((y) => [x, y]));

/** A tile's palette moves colours a little. */
const isColor = (pixel, hex) => colorGap(rgbOf(hex), pixel) <= 8;
const assertColor = (pixel, hex) => assert.ok(isColor(pixel, hex), `${pixel} is not ${rgbOf(hex)}`);

/** How much of a level line has a colour, which tells one pattern of dashes from another. */
function shareOfRow(at, y, { color }) {
  const row = stepsWithin(180).map((x) => at(x, y));
  return row.filter((pixel) => colorGap(rgbOf(color), pixel) < 60).length / row.length;
}

test('a base is opaque up to the edge of the region, and transparent from there on', async () => {
  for (const layer of BASE_TILE_LAYERS) {
    const at = await look(layer, scenes.NORTH_WEST);
    const alphas = [at(0, 0), at(200, 200), at(-3, 100), at(100, -3)].map((pixel) => pixel[3]);
    assert.deepEqual(alphas, [255, 255, 0, 0], layer);
  }
});

test('every layer is transparent far from the region, and below the first zoom', async () => {
  for (const layer of [...BASE_TILE_LAYERS, ...OVERLAY_TILE_LAYERS]) {
    for (const address of ['12/100/100', '5/16/11']) {
      const bytes = await decodeTile(await server.get(`/tiles/${layer}/${address}`));
      assert.ok(bytes.equals(Buffer.alloc(bytes.length)), `${layer}/${address}`);
    }
  }
});

test('the roads overlay covers the roads and nothing between them', async () => {
  const at = await look('roads', scenes.CROSSINGS);
  assert.deepEqual([at(50, 0)[3], at(50, 40)[3]], [255, 0]);
});

test('names, dashes, shores and textures look the same across tile edges as within a tile', async () => {
  const whole = await look('outdoor', scenes.TOWN_IN_ONE_TILE);
  const joined = await look('outdoor', scenes.TOWN_ON_FOUR_TILES);
  const unlike = squareWithin(200).filter((step) => colorGap(whole(...step), joined(...step)) > 90);
  assert.deepEqual(unlike, []);

  const hasLetters = (y) =>
    stepsWithin(12).some((x) =>
      joined(x, y)
        .slice(0, 3)
        .every((value) => value < 70),
    );
  assert.deepEqual([-20, 32, 150, 90].map(hasLetters), [true, true, true, false]);
});

test('shading and contours run on from one tile to the next', async () => {
  const at = await look('topographic', scenes.HILLSIDE);
  for (const read of [at, (y, x) => at(x, y)]) {
    const jumpBefore = (line) =>
      stepsWithin(250).reduce(
        (sum, along) => sum + colorGap(read(line - 1, along), read(line, along)),
        0,
      );
    const usualJump = (jumpBefore(-1) + jumpBefore(1)) / 2;
    assert.ok(usualJump > 500, 'the hillside has contours');
    assertNear(jumpBefore(0) / usualJump, 1, 0.3);
  }
});

test('a bridge passes over a greater road, and a tunnel under a lesser one', async () => {
  const at = await look('vector', scenes.CROSSINGS);
  assertColor(at(-100, 0), VECTOR.street.color);
  assertColor(at(0, 0), VECTOR.primary.color);
  assertColor(at(100, 0), VECTOR.primary.color);
  const tunnel = at(100, 40);
  assert.ok(!isColor(tunnel, VECTOR.land.ground) && !isColor(tunnel, VECTOR.motorway.color));
});

test('a hole in a forest is left open, and the pond in it shows', async () => {
  const at = await look('vector', scenes.CLEARING);
  assertColor(at(140, 0), VECTOR.land.forest);
  assertColor(at(50, 0), VECTOR.land.ground);
  assertColor(at(0, 0), VECTOR.land.water);
});

test('the sea lies to the right of the coastline and around an island, at every zoom', async () => {
  const at = await look('vector', scenes.COAST);
  assertColor(at(0, -30), VECTOR.land.ground);
  assertColor(at(0, 30), VECTOR.land.water);
  assertColor(at(0, 140), VECTOR.land.ground);
  for (const zoom of [9, 10, 12, 13, 14, 18]) {
    assertColor((await look('vector', scenes.OPEN_SEA, zoom))(0, 0), VECTOR.land.water);
  }
});

test('both walking maps show waters, rock, ice, climbs, tracks and lifts', async () => {
  for (const [layer, { land }] of Object.entries({ outdoor: OUTDOOR, topographic: TOPOGRAPHIC })) {
    for (const { tags, scene } of scenes.SAMPLES) {
      const at = await look(layer, scene);
      const isBare = (y) => stepsWithin(80).every((x) => isColor(at(x, y), land.ground));
      assert.deepEqual([isBare(0), isBare(30)], [false, true], `${layer}: ${JSON.stringify(tags)}`);
    }
  }
});

test('a harder trail has shorter dashes, and an alpine one another colour', async () => {
  const at = await look('outdoor', scenes.TRAILS);
  assertNear(shareOfRow(at, -100, OUTDOOR.easyTrail), 0.8, 0.1);
  assertNear(shareOfRow(at, -50, OUTDOOR.exposedTrail), 0.45, 0.1);
  assertNear(shareOfRow(at, 0, OUTDOOR.hardAlpineTrail), 0.3, 0.1);
  assert.equal(shareOfRow(at, 0, OUTDOOR.easyTrail), 0);
});

test('a waymarked route runs beside its trail in its own colour', async () => {
  const [red, , blue] = (await look('outdoor', scenes.TRAILS))(0, 105);
  assert.ok(blue > red + 100);
});

test('the cycling map tells paved from unpaved, and lays a band under a route', async () => {
  const at = await look('cycling', scenes.CYCLEWAYS);
  assert.equal(shareOfRow(at, -100, CYCLING.cycleway), 1);
  assertNear(shareOfRow(at, -50, CYCLING.unpavedCycleway), 0.7, 0.1);
  assertColor(at(0, -92), CYCLING.land.ground);
  const [red, green] = at(0, 108);
  assert.ok(red > green + 60);
});

test("a peak's name and height stay clear of the app's pin", async () => {
  const at = await look('vector', scenes.PEAK);
  const inkedAway = squareWithin(80)
    .filter((step) => at(...step)[0] < 128)
    .map((step) => Math.hypot(...step) / PIXELS_PER_POINT);
  const lettering = inkedAway.filter((points) => points > 6);
  assert.ok(lettering.length > 0 && lettering.length < inkedAway.length);
  assert.ok(Math.min(...lettering) > PIN_CLEARANCE);
});

test('a ramp has the class of its angle, whichever way it faces', async () => {
  for (const { angleDeg, scene } of scenes.RAMPS) {
    const slopeClass = SLOPE_CLASSES.findLast(({ fromDeg }) => fromDeg <= angleDeg);
    for (const zoom of [12, scenes.ZOOM]) {
      const pixel = (await look('slope', scene, zoom))(0, 0);
      if (slopeClass) assertColor(pixel, slopeClass.color);
      else assert.equal(pixel[3], 0);
    }
  }
});
