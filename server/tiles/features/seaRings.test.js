import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumBy } from '@tarnway/core/numbers';
import { seaRings } from './seaRings.js';
import { signedArea } from './shapes.js';

const seaArea = (coastline) => sumBy(seaRings([coastline], [0, 0, 100, 100]), signedArea);

test('a doubled node in the middle of a coastline does not flood the land', () => {
  assert.equal(seaArea([0, 50, 40, 50, 40, 50, 100, 50]), seaArea([0, 50, 40, 50, 100, 50]));
});
