import { createHash } from 'node:crypto';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { importRegion } from '@tarnway/server/region/importRegion';
import { hasRegion, regionFileIn } from '@tarnway/server/region/regionFile';
import { writeExtract } from '../osm/writeExtract.mjs';
import { writeTerrainTile } from '../osm/writeTerrainTile.mjs';
import { MIDDLE } from './frame.mjs';
import { VALLEY } from './gazetteer.mjs';
import { generateValley } from './generateValley.mjs';

const ROOT = fileURLToPath(new URL('../../', import.meta.url));
const CACHE = path.join(ROOT, 'dev', '.cache', 'valley');

/** A dev server that was started before the last few edits is still reading its copy. */
const COPIES_KEPT = 5;

/** The generator, and everything that the importer may load. */
const SOURCE_FOLDERS = ['dev/valley', 'dev/osm', 'server', 'core'];

const isSource = (file) => /\.m?js$/.test(file) && !/\.test\.|node_modules/.test(file);

function hashSources() {
  const hash = createHash('sha256');
  for (const folder of SOURCE_FOLDERS.map((name) => path.join(ROOT, name))) {
    const files = readdirSync(folder, { recursive: true }).filter(isSource).sort();
    for (const file of files) hash.update(file).update(readFileSync(path.join(folder, file)));
  }
  return hash.digest('hex').slice(0, 12);
}

/**
 * Generates and imports the practice valley, unless the same sources already have.
 * @param {{onProgress?: (progress: {stage: string, share: number}) => void}} [options]
 * @returns {Promise<string>} Its DATA_DIR.
 */
export async function preparePracticeValley({ onProgress } = {}) {
  const dataDir = path.join(CACHE, hashSources());
  if (hasRegion(dataDir)) return dataDir;

  mkdirSync(dataDir, { recursive: true });
  removeOldCopies();
  // Test files run side by side, so each builds in a folder of its own and the first one wins.
  const draft = mkdtempSync(path.join(dataDir, 'draft-'));
  try {
    await importValley(draft, onProgress);
    if (!hasRegion(dataDir)) renameSync(regionFileIn(draft), regionFileIn(dataDir));
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
  return dataDir;
}

function removeOldCopies() {
  const newestFirst = readdirSync(CACHE)
    .map((name) => path.join(CACHE, name))
    .map((folder) => ({ folder, stats: statSync(folder, { throwIfNoEntry: false }) }))
    .filter(({ stats }) => stats)
    .sort((a, b) => b.stats.mtimeMs - a.stats.mtimeMs);
  for (const { folder } of newestFirst.slice(COPIES_KEPT))
    rmSync(folder, { recursive: true, force: true });
}

async function importValley(folder, onProgress) {
  onProgress?.({ stage: 'Making up the practice valley', share: 0 });
  const valley = generateValley();
  const extract = path.join(folder, 'valley.osm.pbf');
  const tile = { west: Math.floor(MIDDLE.lon), south: Math.floor(MIDDLE.lat), arcSeconds: 1 };
  writeExtract(extract, valley.extract);
  writeTerrainTile(folder, tile, valley.heightAt);
  const { name, attribution } = VALLEY;
  await importRegion({ extract, terrain: folder, dataDir: folder, name, attribution, onProgress });
}
