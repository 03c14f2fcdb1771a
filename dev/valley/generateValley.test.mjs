import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { MAP_REACH_M, pointOf, toLonLat } from './frame.mjs';
import { LAKE, PEAKS, TARN } from './gazetteer.mjs';
import { generateValley } from './generateValley.mjs';
import { advance, gap, lengthOf, QUARTER_TURN, stationsAlong } from './plane.mjs';
import { LESSER_PEAKS } from './spots.mjs';

const valley = generateValley();
const { nodes, ways, relations } = valley.extract;

const COMPASS = Array.from({ length: 16 }, (_, i) => (i * Math.PI) / 8);
const pointsById = new Map(nodes.map((node) => [node.id, pointOf(node)]));
const lineOf = ({ refs }) => refs.map((ref) => pointsById.get(ref));
const isOnMap = (point) => point.every((metres) => Math.abs(metres) < MAP_REACH_M);
const heightOf = (point) => valley.heightAt(...toLonLat(point));
const heightsAround = (place, metres) =>
  COMPASS.map((heading) => heightOf(advance(pointOf(place), heading, metres)));

function waysWith(key, ...values) {
  const found = ways.filter(({ tags }) =>
    values.length > 0 ? values.includes(tags[key]) : tags[key],
  );
  assert.ok(found.length > 0, `No way has ${key}=${values}`);
  return found;
}

/** The most that a line climbs above the lowest point it has reached. */
function worstClimbM(line) {
  let lowestM = Infinity;
  return Math.max(
    ...line
      .filter(isOnMap)
      .map(heightOf)
      .map((heightM) => {
        lowestM = Math.min(lowestM, heightM);
        return heightM - lowestM;
      }),
  );
}

test('the valley is the same every time', () => {
  const digest = ({ extract, heightAt }) =>
    createHash('sha256')
      .update(JSON.stringify([extract, extract.nodes.map(({ lon, lat }) => heightAt(lon, lat))]))
      .digest('hex');
  assert.equal(digest(generateValley()), digest(valley));
});

test('peaks stand above the ground around them, at their stated heights', () => {
  for (const peak of [...Object.values(PEAKS), ...LESSER_PEAKS]) {
    const topM = heightOf(pointOf(peak));
    assert.ok(topM > Math.max(...heightsAround(peak, 150)), peak.name);
    assertNear(topM, nodes.find(({ tags }) => tags.name === peak.name).tags.ele, 20);
  }
});

test('lakes are flat', () => {
  for (const lake of [LAKE, TARN]) {
    for (const heightM of heightsAround(lake, 60)) assertNear(heightM, lake.ele, 0.5);
  }
});

test('water and pistes run downhill, within the coarseness of the terrain', () => {
  for (const way of [
    ...waysWith('waterway', 'stream', 'river'),
    ...waysWith('piste:type', 'downhill'),
  ]) {
    const climbM = worstClimbM(lineOf(way));
    assert.ok(climbM < 12, `${way.tags.name ?? way.id} climbs ${climbM} m`);
  }
});

test('cliffs drop to their right', () => {
  for (const cliff of waysWith('natural', 'cliff').map(lineOf)) {
    const [{ point, heading }] = stationsAlong(cliff, lengthOf(cliff));
    const beside = (side) => heightOf(advance(point, heading + side * QUARTER_TURN, 20));
    assert.ok(beside(-1) < beside(1));
  }
});

test('a mountain trail eases a steep slope with switchbacks', () => {
  const [trail] = waysWith('name', 'Sonnensteig').map(lineOf);
  const climbM = heightOf(trail.at(-1)) - heightOf(trail[0]);
  assert.ok(climbM / gap(trail[0], trail.at(-1)) > 0.4);
  assert.ok(climbM / lengthOf(trail) < 0.3);
});

test('every road and trail is joined to the rest', () => {
  const reached = new Set(waysWith('highway', 'primary')[0].refs);
  const isReached = ({ refs }) => refs.some((ref) => reached.has(ref));
  let apart = waysWith('highway');
  while (apart.some(isReached)) {
    const joined = apart.filter(isReached);
    apart = apart.filter((way) => !joined.includes(way));
    for (const ref of joined.flatMap(({ refs }) => refs)) reached.add(ref);
  }
  assert.deepEqual(
    apart.map(({ tags }) => tags),
    [],
  );
});

test('the forest has clearings', () => {
  const forests = relations.filter(({ tags }) => tags.landuse === 'forest');
  const clearings = forests
    .flatMap(({ members }) => members)
    .filter(({ role }) => role === 'inner');
  assert.ok(clearings.length > 20);
});
