import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { alphaOf, clearPixels, inkOf } from './pixels.js';
import { beginLevel, drawLines } from './strokes.js';

const [WHITE, YELLOW, GREY, GREEN] = ['#FFFFFF', '#FFDD00', '#444444', '#88CC88'].map((hex) =>
  inkOf(hex),
);

const roadOf = (ink) => ({ ink, width: 20, casing: { ink: GREY, width: 2 } });

/** A white road from west to east, and then a yellow one across it. */
function drawCrossing(ground, between) {
  const pixels = clearPixels().fill(ground);
  beginLevel();
  drawLines(pixels, [[20, 100, 180, 100]], roadOf(WHITE));
  between?.();
  drawLines(pixels, [[100, 20, 100, 180]], roadOf(YELLOW));
  return { pixels, at: (x, y) => pixels[y * TILE_PIXELS + x] };
}

test('a casing opens for a road of its own level, and closes over one below', () => {
  for (const ground of [0, GREEN.color]) {
    const { at } = drawCrossing(ground);
    const seen = [at(100, 100), at(108, 100), at(108, 50), at(112, 50)];
    assert.deepEqual(seen, [YELLOW.color, WHITE.color, GREY.color, ground]);
    assert.equal(drawCrossing(ground, beginLevel).at(108, 100), GREY.color);
  }
});

test('soft edges leave an opaque ground opaque', () => {
  assert.ok(drawCrossing(GREEN.color).pixels.every((pixel) => alphaOf(pixel) === 255));
});
