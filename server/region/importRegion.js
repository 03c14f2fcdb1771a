import { open, rename } from 'node:fs/promises';
import path from 'node:path';
import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { createTerrain } from '@tarnway/core/terrain/terrain';
import { storePlaces } from '../places/storePlaces.js';
import { storeRoutingGraph } from '../routing/storedGraph.js';
import { storeCover } from '../sky/storeCover.js';
import { storeMapFeatures } from '../tiles/features/storeMapFeatures.js';
import { describeRegion } from './describeRegion.js';
import { download, isUrl } from './download.js';
import { readExtract } from './extract/readExtract.js';
import { traceOutline } from './outline/traceOutline.js';
import { RegionError } from './RegionError.js';
import { createRegionFile, regionFileIn } from './regionFile.js';
import { importTerrain } from './terrain/importTerrain.js';
import { levelSea } from './terrain/levelSea.js';
import { openTileSource } from './terrain/tileSource.js';
import { inWorkDir } from './workDir.js';

/** Each step takes `{db, extract, outline, terrain}`, adds its own tables, and returns counts by name. */
const STEPS = {
  'Preparing the map': storeMapFeatures,
  'Building the routing graph': storeRoutingGraph,
  'Indexing places': storePlaces,
  'Finding the forests': storeCover,
};

const NO_TERRAIN =
  'There is no terrain, so there are no heights, ascents, contours, hillshade, slope angles or ' +
  'terrain sun times, and time estimates leave out climbing. Add it with --terrain.';

async function loadExtract(source, workDir, beginStage) {
  const file = isUrl(source) ? path.join(workDir, 'extract.osm.pbf') : source;
  if (isUrl(source) && !(await download(source, file, beginStage('Downloading the extract')))) {
    throw new RegionError(`Cannot download ${source}: the server has no such file.`);
  }
  return readExtract(file, { onProgress: beginStage('Reading the extract') });
}

async function loadTerrain(source, extract, workDir, beginStage) {
  if (!source) return { terrain: createTerrain(null), counts: {}, warnings: [NO_TERRAIN] };
  const { terrain, missingTiles, ...counts } = await importTerrain({
    source,
    bbox: extract.bbox,
    workDir,
    onProgress: beginStage('Reading the terrain'),
  });
  levelSea(terrain.grid, extract);
  const gaps = `Heights are unknown in the missing terrain tiles: ${missingTiles.join(', ')}.`;
  return { terrain, counts, warnings: missingTiles.length > 0 ? [gaps] : [] };
}

async function buildRegion({ onProgress, ...options }, workDir) {
  function beginStage(stage) {
    onProgress?.({ stage, share: 0 });
    return (share) => onProgress?.({ stage, share });
  }

  // A mistyped source is refused now, and not after a long download.
  if (options.terrain) await openTileSource(options.terrain, workDir);
  const extract = await loadExtract(options.extract, workDir, beginStage);
  beginStage('Tracing the outline');
  const outline = traceOutline(extract);
  // The outline is a guess, so a lone hut beyond it can still be found within the file's own box.
  Object.assign(extract, { fileBbox: extract.bbox, bbox: bboxOfLine(outline.flat(2)) });
  const { bbox, nodes, ways, relations } = extract;
  const { terrain, ...found } = await loadTerrain(options.terrain, extract, workDir, beginStage);
  const info = describeRegion(options, { bbox, outline, terrain });
  const counts = { nodes: nodes.count, ways: ways.count, relations: relations.count };

  const db = createRegionFile(regionFileIn(workDir), { info, terrain });
  try {
    for (const [stage, store] of Object.entries(STEPS)) {
      beginStage(stage);
      Object.assign(counts, await store({ db, extract, outline, terrain }));
    }
  } finally {
    db.close();
  }
  return { info, counts: { ...counts, ...found.counts }, warnings: found.warnings };
}

/** The file reaches the disk before it gets its name, so a power cut leaves one whole region. */
async function moveIntoPlace(draft, file) {
  const handle = await open(draft, 'r+');
  await handle.sync().finally(() => handle.close());
  await rename(draft, file);
}

/**
 * Builds the region beside the one in use, and replaces that one only when all went well.
 *
 * @param {object} options
 * @param {string} options.extract The path or address of an .osm.pbf file.
 * @param {string} [options.terrain] A folder of SRTM tiles, or an address with `{tile}` in it.
 * @param {string} options.dataDir
 * @param {string} [options.name] Taken from the extract's file name if left out.
 * @param {string} [options.attribution]
 * @param {(progress: {stage: string, share: number}) => void} [options.onProgress]
 * @returns {Promise<{info: object, counts: Record<string, number>, warnings: string[]}>}
 */
export function importRegion(options) {
  return inWorkDir(options.dataDir, async (workDir) => {
    const result = await buildRegion(options, workDir);
    await moveIntoPlace(regionFileIn(workDir), regionFileIn(options.dataDir));
    return result;
  });
}
