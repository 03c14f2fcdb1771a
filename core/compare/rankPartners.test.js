import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeAt } from '../../tests/support/simulatedFixes.mjs';
import { bboxOfLine } from '../geo/bbox.js';
import { lineLengthM } from '../geo/distance.js';
import { asLinePoint } from '../tracks/trackPoints.js';
import { rankPartners } from './rankPartners.js';

function summary(name, activity, ...corners) {
  const outline = corners.map((corner) => asLinePoint(placeAt(...corner)));
  return { name, activity, outline, bbox: bboxOfLine(outline), distanceM: lineLengthM(outline) };
}

test('the same way comes first, even beside another way with the same box and length', () => {
  const track = summary('track', 'hike', [0, 0], [0, 2000], [2000, 2000]);
  const elsewhere = Array.from({ length: 30 }, () => summary('far', 'hike', [90_000, 0]));
  const ranked = rankPartners(track, [
    ...elsewhere,
    summary('other side', 'hike', [0, 0], [2000, 0], [2000, 2000]),
    summary('by bike', 'cycle', [0, 0], [0, 2000], [2000, 2000]),
    summary('same', 'hike', [2020, 2000], [20, 2000], [20, 0]),
  ]);
  const names = ranked.map(({ name }) => name);
  assert.deepEqual(names, ['same', 'by bike', 'other side', ...Array(30).fill('far')]);
});
