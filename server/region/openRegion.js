import path from 'node:path';
import Database from 'better-sqlite3';
import { RegionError } from './RegionError.js';
import { FORMAT_VERSION, hasRegion, readRegionFile, regionFileIn } from './regionFile.js';

/**
 * @typedef {object} Region
 * @property {string} file
 * @property {import('better-sqlite3').Database} db Read-only.
 * @property {import('./describeRegion.js').RegionInfo} info
 * @property {import('@tarnway/core/terrain/terrain').Terrain} terrain
 * @property {Uint8Array | null} cover With `terrain`, it makes the region a Land.
 * @property {() => void} close
 */

const IMPORT_COMMAND = 'npm run region -- EXTRACT.osm.pbf --terrain FOLDER';

function checkFormat(db) {
  const format = db.pragma('user_version', { simple: true });
  if (format !== FORMAT_VERSION) {
    throw new Error(`it has format ${format}, and this Tarnway reads format ${FORMAT_VERSION}`);
  }
}

/** @type {(dataDir: string) => Region} Throws a RegionError that says what to do. */
export function openRegion(dataDir) {
  if (!hasRegion(dataDir)) {
    throw new RegionError(
      `There is no region in ${path.resolve(dataDir)} yet. Import one:\n  ${IMPORT_COMMAND}`,
    );
  }
  const file = regionFileIn(dataDir);
  let db;
  try {
    db = new Database(file, { readonly: true });
    checkFormat(db);
    // The file never changes, so its read lock is kept instead of taken anew for each statement.
    db.pragma('locking_mode = EXCLUSIVE');
    return { file, db, ...readRegionFile(db), close: () => db.close() };
  } catch (error) {
    db?.close();
    throw new RegionError(
      `Cannot open ${file}: ${error.message}. Import the region again:\n  ${IMPORT_COMMAND}`,
      { cause: error },
    );
  }
}
