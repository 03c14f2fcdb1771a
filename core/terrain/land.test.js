import assert from 'node:assert/strict';
import { test } from 'node:test';
import { madeUpLand } from '../../tests/support/madeUpLand.mjs';
import { growBbox } from '../geo/bbox.js';
import { HORIZON_REACH_M, traceHorizon } from '../sky/horizon.js';
import { cutLand, UNKNOWN_LAND } from './land.js';
import { decodeLand, encodeLand } from './landFile.js';

const hills = madeUpLand(
  (east, north) => 1000 + 600 * Math.sin(east / 23) * Math.cos(north / 17),
  (east, north) => Math.abs(east + north) % 3,
);

test('land that is cut with a margin, encoded and decoded gives the same horizon', () => {
  const [lon, lat] = [11.00317, 46.98761];
  const part = cutLand(hills, growBbox([lon, lat, lon, lat], HORIZON_REACH_M));
  assert.ok(part.cover.length < hills.cover.length);
  assert.deepEqual(
    traceHorizon(decodeLand(encodeLand(part)), { lat, lon }),
    traceHorizon(hills, { lat, lon }),
  );
});

test('a box without terrain gives unknown land, also from a file', () => {
  assert.equal(decodeLand(encodeLand(cutLand(hills, [0, 0, 1, 1]))), UNKNOWN_LAND);
  assert.equal(cutLand(UNKNOWN_LAND, [0, 0, 1, 1]), UNKNOWN_LAND);
});

test('a file that is cut short, or of another format, is refused', () => {
  const bytes = encodeLand(hills);
  assert.throws(() => decodeLand(bytes.subarray(0, -1)), /incomplete/);
  new Float64Array(bytes.buffer, 0, 1).set([2]);
  assert.throws(() => decodeLand(bytes), /has format 2/);
});
