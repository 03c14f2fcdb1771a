import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { bboxContains, bboxRing } from '@tarnway/core/geo/bbox';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { createMapSketch } from '../../../dev/osm/mapSketch.mjs';
import { writeExtract } from '../../../dev/osm/writeExtract.mjs';
import { tempFolder } from '../../../tests/support/testRegion.mjs';
import { readExtract } from '../extract/readExtract.js';
import { readAreas } from './readAreas.js';

const bbox = [0, 0, 1, 1];
const forest = { landuse: 'forest' };

/** Draws a map, cuts it at the box as an extract is cut, and reads its forests. */
async function forestsOf(draw) {
  const sketch = createMapSketch();
  const member = (role, points) => ({ type: 'way', role, ref: sketch.way(points) });
  draw(sketch, member);
  const { nodes, ...rest } = sketch.elements();
  const file = path.join(tempFolder(), 'areas.osm.pbf');
  writeExtract(file, { bbox, nodes: nodes.filter((node) => bboxContains(bbox, node)), ...rest });
  return [...readAreas(await readExtract(file), (tags) => tags.landuse === 'forest')];
}

const circle = (lon, lat, radius) =>
  Array.from({ length: 200 }, (_, i) => (i * Math.PI) / 100).map((angle) => [
    lon + radius * Math.cos(angle),
    lat + radius * Math.sin(angle),
  ]);

/** Which points of the box's diagonal the area covers. */
const coveredOf = ({ polygons }, shares) =>
  shares.filter((share) => polygonsContain(polygons, { lat: share, lon: share }));

test('only closed ways with wanted tags are areas', async () => {
  const ring = bboxRing([0.1, 0.1, 0.2, 0.2]);
  const areas = await forestsOf((sketch) => {
    sketch.way(ring, forest);
    sketch.way(ring.slice(1), forest);
    sketch.way(ring, { ...forest, area: 'no' });
    sketch.way(ring, { landuse: 'meadow' });
  });
  assert.deepEqual(areas, [{ osmId: 'way/1', tags: forest, polygons: [[ring]], isCut: false }]);
});

test('members join in any order and direction, and each hole finds its outline', async () => {
  const [a, b, c, d] = bboxRing([0.1, 0.1, 0.9, 0.9]);
  const [area] = await forestsOf((sketch, member) => {
    const members = [
      member('inner', bboxRing([0.4, 0.4, 0.6, 0.6])),
      member('outer', [c, b]),
      member('outer', bboxRing([0.3, 0.3, 0.7, 0.7])),
      member('', [a, d, c]),
      member('inner', bboxRing([0.2, 0.2, 0.8, 0.8])),
      member('outer', [a, b]),
    ];
    sketch.relation([...members, members[1]], { type: 'multipolygon', ...forest });
  });
  assert.deepEqual(
    area.polygons.map((rings) => rings.length),
    [2, 2],
  );
  assert.deepEqual(coveredOf(area, [0.05, 0.15, 0.25, 0.35, 0.5]), [0.15, 0.35]);
});

test('a forest over a corner of the box fills that corner', async () => {
  for (const [corner, covered] of [
    [0, [0.01, 0.2]],
    [1, [0.8, 0.99]],
  ]) {
    const [area] = await forestsOf((sketch) => sketch.area([circle(corner, corner, 0.4)], forest));
    assert.deepEqual(coveredOf(area, [0.01, 0.2, 0.5, 0.8, 0.99]), covered);
    assert.equal(area.isCut, true);
  }
});

test('a clearing that the box cuts stays a clearing', async () => {
  const rings = [circle(0, 0, 0.6), circle(0, 0, 0.3)];
  const [area] = await forestsOf((sketch) => sketch.area(rings, forest));
  assert.deepEqual(coveredOf(area, [0.1, 0.3, 0.5]), [0.3]);
});

test('a member missing in mid-region is bridged in a forest, but not in a boundary', async () => {
  const areas = await forestsOf((sketch, member) => {
    const members = [member('outer', circle(0.5, 0.5, 0.1).slice(30)), { type: 'way', ref: 999 }];
    sketch.relation(members, { type: 'multipolygon', ...forest });
    sketch.relation(members, { type: 'boundary', boundary: 'protected_area', ...forest });
    sketch.relation(members.slice(1), { type: 'multipolygon', ...forest });
  });
  assert.deepEqual(
    areas.map(({ osmId }) => osmId),
    ['relation/1'],
  );
  assert.deepEqual(coveredOf(areas[0], [0.2, 0.5, 0.8]), [0.5]);
});
