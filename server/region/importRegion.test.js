import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { listenOnLoopback, regionSources, tempFolder } from '../../tests/support/testRegion.mjs';
import { createBlobTable, readBlob, writeBlob } from './blobs.js';
import { importRegion } from './importRegion.js';
import { openRegion } from './openRegion.js';
import { FORMAT_VERSION, regionFileIn } from './regionFile.js';

const { extract, terrain } = regionSources({ ...VILLAGE, heightAt: () => 700 });

function storedInfo(dataDir) {
  const { info, close } = openRegion(dataDir);
  close();
  return info;
}

test('terrain is stored with the region, in memory that workers can share', async () => {
  const dataDir = tempFolder();
  const { warnings } = await importRegion({ extract, terrain, dataDir });
  const region = openRegion(dataDir);
  region.close();
  assert.deepEqual(warnings, []);
  assert.equal(region.terrain.heightAt(9.5, 47.5), 700);
  assert.ok(region.terrain.grid.heights.buffer instanceof SharedArrayBuffer);
});

test('a new import replaces the old one, and clears what a killed one left', async () => {
  const dataDir = tempFolder();
  const first = await importRegion({ extract, dataDir });
  mkdirSync(path.join(dataDir, 'importing-killed'));
  await importRegion({ extract, dataDir, name: 'Elsewhere', attribution: 'Made up' });
  const { name, attribution, version, terrainResolutionM } = storedInfo(dataDir);
  assert.deepEqual([name, attribution, terrainResolutionM], ['Elsewhere', 'Made up', null]);
  assert.notEqual(version, first.info.version);
  assert.deepEqual(readdirSync(dataDir), ['region.sqlite']);
});

test('an extract is downloaded, and no failure harms the previous region', async (t) => {
  const bytes = readFileSync(extract);
  const answers = {
    '/upper-valley-latest.osm.pbf': (response) => response.end(bytes),
    '/missing': (response) => response.writeHead(404).end(),
    '/busy': (response) => response.writeHead(503).end(),
    '/short': (response) => response.end(bytes.subarray(0, -5)),
    '/dropped': (response) => response.write(bytes.subarray(0, 99), () => response.destroy()),
  };
  const { url, close } = await listenOnLoopback((request, response) =>
    answers[request.url](response),
  );
  t.after(close);

  const dataDir = tempFolder();
  const { info } = await importRegion({ extract: `${url}/upper-valley-latest.osm.pbf`, dataDir });
  assert.equal(info.name, 'Upper Valley');
  for (const [sources, message] of [
    [{ extract: `${url}/missing` }, /no such file/],
    [{ extract: `${url}/busy` }, /answered 503/],
    [{ extract: `${url}/short` }, /cut off/],
    [{ extract: `${url}/dropped` }, /Cannot download/],
    [{ extract, terrain: tempFolder() }, /no terrain for this region/],
  ]) {
    await assert.rejects(importRegion({ ...sources, dataDir }), { name: 'RegionError', message });
    assert.deepEqual(storedInfo(dataDir), info);
    assert.deepEqual(readdirSync(dataDir), ['region.sqlite']);
  }
});

test('a region file of another format, or a damaged one, is refused in plain words', async () => {
  const dataDir = tempFolder();
  const file = regionFileIn(dataDir);
  await importRegion({ extract, dataDir });
  new Database(file).exec(`PRAGMA user_version = ${FORMAT_VERSION + 1}`).close();
  assert.throws(() => openRegion(dataDir), /has format \d+, and this Tarnway reads format \d+/);
  truncateSync(file, 8192);
  assert.throws(() => openRegion(dataDir), /Import the region again/);
  writeFileSync(file, 'not a database'.repeat(100));
  assert.throws(() => openRegion(dataDir), /Import the region again/);
});

test('a blob larger than a chunk comes back whole', () => {
  const db = new Database(':memory:');
  createBlobTable(db);
  const numbers = new Uint32Array(2_500_001).map((_, i) => i).subarray(1);
  writeBlob(db, 'numbers', numbers);
  writeBlob(db, 'empty', new Uint8Array(0));
  assert.deepEqual(new Uint32Array(readBlob(db, 'numbers').buffer), numbers);
  assert.equal(readBlob(db, 'empty').length, 0);
  assert.equal(readBlob(db, 'absent'), null);
});
