import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { writeTerrainTile } from '../../../dev/osm/writeTerrainTile.mjs';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import { listenOnLoopback, tempFolder } from '../../../tests/support/testRegion.mjs';
import { importTerrain } from './importTerrain.js';

const corner = { west: -71, south: -34 };
const MID_TILE = [-70.55, -33.55, -70.45, -33.45];
const AT_EAST_EDGE = [-70.05, -33.55, -69.95, -33.45];
const slope = (lon, lat) => (lon + 71) * 1200 + (lat + 34) * 2400;
const tile = readFileSync(writeTerrainTile(tempFolder(), corner, slope));

const load = (source, bbox = MID_TILE) => importTerrain({ source, bbox, workDir: tempFolder() });

function folderWith(name, bytes) {
  const folder = tempFolder();
  mkdirSync(path.join(folder, path.dirname(name)), { recursive: true });
  writeFileSync(path.join(folder, name), bytes);
  return folder;
}

function assertOnSlope({ terrain }, lon, lat, toleranceM = 0.01) {
  assertNear(terrain.heightAt(lon, lat), slope(lon, lat), toleranceM);
}

test('the terrain reaches 20 km beyond the box and no farther', async () => {
  const result = await load(folderWith('S34W071.hgt', tile));
  assertOnSlope(result, -70.51234, -33.49876);
  assertOnSlope(result, -70.5, -33.45 + 0.179);
  assert.equal(result.terrain.heightAt(-70.5, -33.45 + 0.185), null);
});

test('tiles are found packed, in subfolders, and under the names that providers give them', async () => {
  assertOnSlope(await load(folderWith('S34/S34W071.hgt.gz', gzipSync(tile))), -70.5, -33.5);
  assertOnSlope(await load(folderWith('s34w071.SRTMGL3.HGT', tile)), -70.5, -33.5);
});

test('a void is filled from its rim, and the middle of a vast one stays unknown', async () => {
  const isVoid = (lon, lat) => Math.hypot(lon + 70.5, lat + 33.5) < 0.004 || lat < -33.65;
  const folder = tempFolder();
  writeTerrainTile(folder, corner, (lon, lat) => (isVoid(lon, lat) ? null : slope(lon, lat)));
  const result = await load(folder);
  assertOnSlope(result, -70.501, -33.502, 3);
  assert.equal(result.terrain.heightAt(-70.5, -33.72), null);
});

test('a missing tile is reported, and unknown rather than filled', async () => {
  const result = await load(folderWith('S34W071.hgt', tile), AT_EAST_EDGE);
  assert.deepEqual([result.missingTiles, result.filledVoids], [['S34W070'], 0]);
  assert.equal(result.terrain.heightAt(-69.998, -33.5), null);
  assertOnSlope(result, -70.001, -33.5);
});

test('tiles of 1 and 3 arc-seconds join without a step', async () => {
  const folder = folderWith('S34W071.hgt', tile);
  writeTerrainTile(folder, { west: -70, south: -34, arcSeconds: 1 }, slope);
  const result = await load(folder, AT_EAST_EDGE);
  assert.equal(result.terrain.grid.samplesPerDegree, 3600);
  for (const lon of [-70.1, -70.0001, -70, -69.9999]) assertOnSlope(result, lon, -33.5003, 0.5);
});

test('an address template is filled in; 404 is a missing tile, and 500 a failure', async (t) => {
  const { url, close } = await listenOnLoopback((request, response) => {
    if (request.url === '/S34/S34W071.hgt.gz') response.end(gzipSync(tile));
    else response.writeHead(request.url.startsWith('/broken') ? 500 : 404).end();
  });
  t.after(close);
  const result = await load(`${url}/{lat}/{tile}.hgt.gz`, AT_EAST_EDGE);
  assertOnSlope(result, -70.02, -33.5);
  assert.deepEqual(result.missingTiles, ['S34W070']);
  await assert.rejects(load(`${url}/broken/{tile}.hgt`), /S34W071.hgt: the server answered 500/);
  await assert.rejects(load(`${url}/S34W071.hgt`), /needs \{tile\}/);
});

test('wrong terrain is refused with its cause', async () => {
  const short = folderWith('S34W071.hgt', tile.subarray(0, 1000));
  const cutOff = folderWith('S34W071.hgt.gz', gzipSync(tile).subarray(0, 1000));
  await assert.rejects(load(short), /S34W071 is damaged: 1000 bytes fit neither/);
  await assert.rejects(load(cutOff), /S34W071 is damaged: unexpected end/);
  await assert.rejects(load(path.join(short, 'S34W071.hgt')), /Give its folder/);
  await assert.rejects(load(path.join(short, 'gone')), /no such folder/);
  await assert.rejects(load(folderWith('N47E009.hgt', tile)), /It needs S34W071/);
  await assert.rejects(load(short, [-80, -50, -60, -20]), /the limit is 150/);
  await assert.rejects(load(folderWith('S34W071.hgt', Buffer.from(tile).swap16())), /big-endian/);
  const allVoid = Buffer.alloc(tile.length, '8000', 'hex');
  await assert.rejects(load(folderWith('S34W071.hgt', allVoid)), /It needs S34W071/);
});

test('-9999 is a void, as GIS programs write it', async () => {
  const folder = tempFolder();
  const isVoid = (lat) => Math.abs(lat + 33.5) < 0.001;
  writeTerrainTile(folder, corner, (lon, lat) => (isVoid(lat) ? -9999 : slope(lon, lat)));
  assertOnSlope(await load(folder), -70.5, -33.5, 3);
});

test('a damaged tile gives a refusal or possible heights, never a crash or a hang', async () => {
  const originals = [tile, gzipSync(tile)];
  const folder = tempFolder();
  const damage = fc.record({
    form: fc.nat(1),
    percent: fc.nat(99),
    noise: fc.uint8Array({ minLength: 1, maxLength: 8 }),
    length: fc.nat(6000),
    isCut: fc.boolean(),
  });
  const property = fc.asyncProperty(damage, ({ form, percent, noise, length, isCut }) => {
    const bytes = Buffer.from(originals[form]);
    const at = Math.floor((percent / 100) * bytes.length);
    bytes.subarray(at, at + length).fill(noise);
    writeFileSync(path.join(folder, 'S34W071.hgt'), isCut ? bytes.subarray(0, at + 1) : bytes);
    return load(folder).then(
      ({ terrain }) => terrain.grid.heights.every((height) => Math.abs(height) <= 11_000),
      (error) => error.name === 'RegionError' && /S34W071 is damaged/.test(error.message),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
