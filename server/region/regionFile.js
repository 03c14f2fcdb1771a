import { existsSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { createTerrain } from '@tarnway/core/terrain/terrain';
import { createBlobTable, readBlob, writeBlob } from './blobs.js';

/** Raise it whenever an import step changes what it stores. Older files are then refused. */
export const FORMAT_VERSION = 3;

export const regionFileIn = (folder) => path.resolve(folder, 'region.sqlite');

export const hasRegion = (dataDir) => existsSync(regionFileIn(dataDir));

/** Starts a region file, with its description and terrain, for the import steps to fill. */
export function createRegionFile(file, { info, terrain }) {
  const db = new Database(file);
  // A failed import is thrown away whole, so a journal on disk would only cost time.
  db.pragma('journal_mode = MEMORY');
  db.pragma('synchronous = OFF');
  db.pragma(`user_version = ${FORMAT_VERSION}`);
  createBlobTable(db);

  const { heights, ...layout } = terrain.grid ?? {};
  if (heights) writeBlob(db, 'terrain', heights);
  db.exec('CREATE TABLE region (info TEXT, terrain_layout TEXT)');
  db.prepare('INSERT INTO region VALUES (?, ?)').run(JSON.stringify(info), JSON.stringify(layout));
  return db;
}

/** Reads back what `createRegionFile` stored. */
export function readRegionFile(db) {
  const row = db.prepare('SELECT info, terrain_layout AS layout FROM region').get();
  const bytes = readBlob(db, 'terrain');
  const grid = bytes && { ...JSON.parse(row.layout), heights: new Int16Array(bytes.buffer) };
  return { info: JSON.parse(row.info), terrain: createTerrain(grid), cover: readBlob(db, 'cover') };
}
