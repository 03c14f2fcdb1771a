import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { squaredGapToSegment } from './segment.js';
import { simplifiedIndexes, simplifyLine, thinLine } from './simplify.js';

test('every dropped point lies within the tolerance of what is kept', () => {
  const point = fc.tuple(fc.integer({ min: 0, max: 100 }), fc.integer({ min: 0, max: 100 }));
  const holds = (points, tolerance) => {
    const kept = simplifiedIndexes(points.flat(), tolerance);
    return kept.slice(1).every((last, k) => {
      const [a, b] = [points[kept[k]], points[last]];
      const dropped = points.slice(kept[k], last);
      return dropped.every((p) => squaredGapToSegment(...p, ...a, ...b) <= tolerance ** 2);
    });
  };
  fc.assert(fc.property(fc.array(point, { minLength: 2 }), fc.nat(30), holds), { seed: 1 });
});

test('a corner stays with its height, and a wobble under the tolerance goes', () => {
  const [start, wobble, corner, end] = [
    [9, 47, 1],
    [9.00001, 47.001, 2],
    [9, 47.002, 3],
    [9.002, 47.002, 4],
  ];
  assert.deepEqual(simplifyLine([start, wobble, corner, end], 2), [start, corner, end]);
});

test('a thinned line keeps both ends and its limit', () => {
  const line = Array.from({ length: 50_001 }, (_, i) => [
    9 + i * 1e-5,
    47 + Math.sin(i / 900) / 50,
  ]);
  const thinned = thinLine(line, 40);
  assert.equal(thinned.length, 40);
  assert.deepEqual([thinned[0], thinned.at(-1)], [line[0], line.at(-1)]);
});
