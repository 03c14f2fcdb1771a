import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colorGap, decodeTile } from '../../../tests/support/tilePixels.mjs';
import { clearPixels, inkOf } from '../raster/pixels.js';
import { scatter } from '../scatter.js';
import { encodeTile } from './encodeTile.js';

const OPAQUE = 0xff << 24;

const encodeAndDecode = (pixels) =>
  decodeTile(new Response(encodeTile(pixels), { headers: { 'Content-Type': 'image/png' } }));

test('noise of every colour comes back opaque, and near its colours', async () => {
  const pixels = clearPixels().map((_, place) => OPAQUE | (scatter(place, 0) * 2 ** 24));
  const [given, decoded] = [Buffer.from(pixels.buffer), await encodeAndDecode(pixels)];
  for (let at = 0; at < given.length; at += 4 * 97) {
    assert.equal(decoded[at + 3], 255);
    assert.ok(colorGap([...given.subarray(at, at + 3)], decoded.subarray(at)) <= 48);
  }
});

test('single pixels on a clear tile come back exactly, whatever was encoded before', async () => {
  encodeTile(clearPixels().fill(inkOf('#FE0101').color));
  const pixels = clearPixels();
  const dots = { 1: '#FF0000', 511: '#000000', 512: '#123456', [pixels.length - 1]: '#FFFFFF' };
  for (const [place, hex] of Object.entries(dots)) pixels[place] = inkOf(hex).color;
  assert.ok(Buffer.from(pixels.buffer).equals(await encodeAndDecode(pixels)));
});
