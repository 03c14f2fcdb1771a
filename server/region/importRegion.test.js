import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import {
  importTestRegion,
  listenOnLoopback,
  regionSources,
  tempFolder,
} from '../../tests/support/testRegion.mjs';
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
  mkdirSync(path.join(dataDir, 'importing'));
  writeFileSync(regionFileIn(path.join(dataDir, 'importing')), 'half a region');
  await importRegion({ extract, dataDir, name: 'Elsewhere', attribution: 'Made up' });
  const { name, attribution, version, terrainResolutionM } = storedInfo(dataDir);
  assert.deepEqual([name, attribution, terrainResolutionM], ['Elsewhere', 'Made up', null]);
  assert.notEqual(version, first.info.version);
  assert.deepEqual(readdirSync(dataDir), ['import.lock', 'region.sqlite']);
});

test('a second import is refused while the first one runs, and does it no harm', async (t) => {
  const asked = new EventEmitter();
  const { url, close } = await listenOnLoopback((_, response) => asked.emit('asked', response));
  t.after(close);
  const dataDir = tempFolder();
  const first = importRegion({ extract: `${url}/first.osm.pbf`, dataDir });
  const [response] = await once(asked, 'asked');
  await assert.rejects(importRegion({ extract, dataDir }), /Another import .* is running/);
  response.end(readFileSync(extract));
  assert.deepEqual((await first).info, storedInfo(dataDir));
});

test('an import that is killed at any stage leaves a whole region, and no growing litter', async () => {
  const dataDir = tempFolder();
  await importRegion({ extract, dataDir });
  for (const stage of ['Reading the terrain', 'Preparing the map', 'Finding the forests']) {
    const command = [path.join(import.meta.dirname, 'cli.js'), extract, '--terrain', terrain];
    const child = spawn(process.execPath, command, { env: { DATA_DIR: dataDir } });
    child.stdout.on('data', (text) => text.includes(stage) && child.kill('SIGKILL'));
    await once(child, 'close');
    assert.ok(child.killed);
    const { db, close } = openRegion(dataDir);
    assert.equal(db.pragma('integrity_check', { simple: true }), 'ok');
    close();
    const files = readdirSync(dataDir).filter((name) => name !== 'importing');
    assert.deepEqual(files, ['import.lock', 'region.sqlite']);
  }
});

test('the sea is level although the terrain holds its bed, and low land stays low', async () => {
  const { region } = await importTestRegion({
    bbox: VILLAGE.bbox,
    heightAt: () => -40,
    draw: (sketch) =>
      sketch.way(
        [9.4, 9.6].map((lon) => [lon, 47.5]),
        { natural: 'coastline' },
      ),
  });
  region.close();
  const heights = [47.45, 47.55].map((lat) => Math.round(region.terrain.heightAt(9.5, lat)));
  assert.deepEqual(heights, [0, -40]);
});

test('the name comes from the file, however it was saved', async () => {
  for (const name of ['upper-valley-latest.osm (1).pbf', 'upper_valley-260702.OSM.PBF.1']) {
    const copy = path.join(tempFolder(), name);
    copyFileSync(extract, copy);
    const { info } = await importRegion({ extract: copy, dataDir: tempFolder() });
    assert.equal(info.name, 'Upper Valley');
  }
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
    assert.deepEqual(readdirSync(dataDir), ['import.lock', 'region.sqlite']);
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
