// Damage that no checksum catches, as from a faulty tool, fed to every step of the import.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { createMapSketch } from '../../dev/osm/mapSketch.mjs';
import { writeExtract } from '../../dev/osm/writeExtract.mjs';
import { tempFolder } from '../../tests/support/testRegion.mjs';
import { REGION } from '../../tests/support/tileScenes.mjs';
import { importRegion } from './importRegion.js';

const KEYS =
  'name ele layer population ref highway natural place route type boundary sac_scale osmc:symbol maxspeed';
const VALUES = [
  '',
  ' ',
  'constructor',
  '__proto__',
  '-1e999',
  '9'.repeat(400),
  '\0',
  '🏔',
  'coastline',
  'multipolygon',
  'restriction',
];

const pick = (list, number) => list[number % list.length];

/** Each takes the elements, and three numbers that say where and how. */
const HARMS = [
  ({ nodes }, a) => nodes.splice(a % nodes.length, 1),
  ({ ways }, a) => ways.splice(a % ways.length, 1),
  ({ nodes }, a, b) => Object.assign(pick(nodes, a), pick(nodes, b), { id: pick(nodes, a).id }),
  ({ nodes }, a, b) => Object.assign(pick(nodes, a), { id: pick(nodes, b).id }),
  ({ nodes }, a, b, c) =>
    Object.assign(pick(nodes, a), { lon: (b % 400) - 200, lat: (c % 200) - 100 }),
  ({ ways }, a, b) => pick(ways, a).refs.splice(b % 3),
  ({ ways }, a, b) => pick(ways, a).refs.push(...pick(ways, b).refs),
  ({ relations }, a, b) =>
    pick(relations, a).members.push({ type: 'relation', ref: pick(relations, b).id }),
  (elements, a, b, c) => {
    const { tags } = pick(
      Object.values(elements)
        .flat()
        .filter((element) => element.tags),
      a,
    );
    tags[pick(KEYS.split(' '), b)] = pick(VALUES, c);
  },
];

test('a senseless extract is imported or refused in words, and never crashes or hangs', async () => {
  const sketch = createMapSketch();
  REGION.draw(sketch);
  const dataDir = tempFolder();
  const extract = path.join(dataDir, 'senseless.osm.pbf');
  const harms = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()), { minLength: 8 });
  const property = fc.asyncProperty(harms, async (chosen) => {
    const elements = structuredClone(sketch.elements());
    for (const [harm, ...numbers] of chosen) pick(HARMS, harm)(elements, ...numbers);
    writeExtract(extract, { bbox: REGION.bbox, ...elements });
    await importRegion({ extract, dataDir }).catch((error) =>
      assert.equal(error.name, 'RegionError', error),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
