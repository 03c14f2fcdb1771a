import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bboxCenter, bboxRing } from '../geo/bbox.js';
import { placeToward } from '../geo/distance.js';
import { ringContains } from '../geo/polygon.js';
import { finishJob } from '../jobs/runInSlices.js';
import { bboxOfCell, cellAt, cellsInBbox, ringsAround } from './cells.js';
import { chooseCells, CORRIDOR_M } from './chooseCells.js';

const ALPS = [5, 44, 16, 49];
const SEEDED = { seed: 10, numRuns: 200 };

const share = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
const point = fc.tuple(share, share).map(([x, y]) => [9 + 0.3 * x, 47 + 0.2 * y]);
const choose = (shape, bbox = ALPS, mapped = bbox) =>
  finishJob(chooseCells(shape, { bbox, outline: [[bboxRing(mapped)]] }));

test('a corridor holds all that lies within its reach, also between far points', () => {
  const holdsPlace = (from, to, along, turn) => {
    const [lon, lat] = from.map((value, axis) => value + (to[axis] - value) * along);
    const place = placeToward({ lat, lon }, 360 * turn, CORRIDOR_M - 20);
    return choose({ line: [from, to] }).cells.includes(cellAt(place));
  };
  fc.assert(fc.property(point, point, share, share, holdsPlace), SEEDED);
  const [diagonal, box] = [
    {
      line: [
        [9, 47],
        [9.5, 47.4],
      ],
    },
    { bbox: [9, 47, 9.5, 47.4] },
  ];
  assert.ok(choose(diagonal).cells.length < choose(box).cells.length / 4);
});

test('a polygon’s cells hold every place in it', () => {
  const holdsPlace = (ring, [lon, lat]) =>
    !ringContains(ring, { lat, lon }) || choose({ ring }).cells.includes(cellAt({ lat, lon }));
  fc.assert(fc.property(fc.array(point, { minLength: 3 }), point, holdsPlace), SEEDED);
});

test('an outline encloses its cells and no other, whatever holes they leave', () => {
  const all = [...cellsInBbox([9, 47, 9.1, 47.07])];
  const enclosesJust = (cells) => {
    const rings = ringsAround(cells);
    const countAround = (place) => rings.filter((ring) => ringContains(ring, place)).length;
    const enclosed = all.filter((cell) => countAround(bboxCenter(bboxOfCell(cell))) % 2 === 1);
    assert.deepEqual(enclosed, cells);
  };
  fc.assert(fc.property(fc.subarray(all), enclosesJust), SEEDED);
});

test('a shape is cut to the region, and refused if nothing or too much is left', () => {
  const world = { bbox: [-180, -85, 180, 85] };
  assert.equal(choose(world, [9, 47, 9.1, 47.1]).leavesRegion, true);
  assert.equal(choose(world).refusal, 'tooLarge');
  assert.equal(choose({ bbox: [9, 47, 9.8, 47.5] }).refusal, 'tooLarge');
  assert.equal(
    choose({
      line: [
        [9, 47],
        [11, 47],
      ],
    }).refusal,
    'tooLarge',
  );
  assert.equal(choose({ bbox: [0, 0, 0.1, 0.1] }).refusal, 'outsideRegion');
});

test('within the region’s box, what lies beyond its outline does not pass for mapped', () => {
  const chooseAt = (west) => choose({ bbox: [west, 47, west + 0.2, 47.1] }, ALPS, [5, 44, 9, 49]);
  assert.deepEqual([chooseAt(8).leavesRegion, chooseAt(8.9).leavesRegion], [false, true]);
  assert.equal(chooseAt(10).refusal, 'outsideRegion');
});
