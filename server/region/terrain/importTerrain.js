import { growBbox } from '@tarnway/core/geo/bbox';
import { createTerrain, NO_HEIGHT } from '@tarnway/core/terrain/terrain';
import { CUT_A_PART, RegionError } from '../RegionError.js';
import { fillVoids, VOID } from './fillVoids.js';
import { openTileSource, tileCorners, tileName } from './tileSource.js';

/** How far a horizon is traced from a point at the region's edge. */
const MARGIN_M = 20_000;
/** At 1 arc-second this many make a grid of 3.9 GB, just within what one typed array holds. */
const MAX_TILES = 150;

function emptyGrid([west, south, east, north], samplesPerDegree) {
  const firstColumn = Math.floor(west * samplesPerDegree);
  const firstRow = Math.ceil(north * samplesPerDegree);
  const columns = Math.ceil(east * samplesPerDegree) - firstColumn + 1;
  const rows = firstRow - Math.floor(south * samplesPerDegree) + 1;
  const memory = new SharedArrayBuffer(columns * rows * Int16Array.BYTES_PER_ELEMENT);
  return {
    west: firstColumn / samplesPerDegree,
    north: firstRow / samplesPerDegree,
    samplesPerDegree,
    columns,
    rows,
    heights: new Int16Array(memory).fill(NO_HEIGHT),
  };
}

/** Copies the part of a tile that the grid covers. A coarser tile is interpolated. */
function pasteTile(grid, tile) {
  const steps = grid.samplesPerDegree;
  const left = Math.round((tile.west - grid.west) * steps);
  const top = Math.round((grid.north - tile.north) * steps);
  const right = Math.min(left + steps, grid.columns - 1);
  const bottom = Math.min(top + steps, grid.rows - 1);
  // Moved to 0°, 0°, where rounding cannot push a sample on the tile's edge outside it.
  const { heightAt } = createTerrain({ ...tile, west: 0, north: 0 });
  for (let row = Math.max(top, 0); row <= bottom; row++) {
    for (let column = Math.max(left, 0); column <= right; column++) {
      const height =
        tile.samplesPerDegree === steps
          ? tile.heights[(row - top) * tile.columns + column - left]
          : (heightAt((column - left) / steps, (top - row) / steps) ?? NO_HEIGHT);
      grid.heights[row * grid.columns + column] = height === NO_HEIGHT ? VOID : Math.round(height);
    }
  }
}

/**
 * Cuts the terrain around a region out of SRTM tiles, at the finest resolution among them.
 * @returns {Promise<{terrain: object, filledVoids: number, missingTiles: string[]}>}
 */
export async function importTerrain({ source, bbox, workDir, onProgress }) {
  const area = growBbox(bbox, MARGIN_M);
  const corners = tileCorners(area);
  if (corners.length > MAX_TILES) {
    throw new RegionError(
      `The region spans ${corners.length} terrain tiles, and the limit is ${MAX_TILES}. ${CUT_A_PART}`,
    );
  }

  const loadTile = await openTileSource(source, workDir);
  const tiles = [];
  const missingTiles = [];
  for (const corner of corners) {
    const tile = await loadTile(corner);
    if (tile) tiles.push(tile);
    else missingTiles.push(tileName(corner));
    onProgress?.((tiles.length + missingTiles.length) / corners.length);
  }
  if (tiles.length === 0) {
    throw new RegionError(
      `${source} has no terrain for this region. It needs ${missingTiles.join(', ')}, as .hgt or .hgt.gz. Unpack any .zip files first.`,
    );
  }

  const grid = emptyGrid(area, Math.max(...tiles.map((tile) => tile.samplesPerDegree)));
  for (const tile of tiles) pasteTile(grid, tile);
  return { terrain: createTerrain(grid), filledVoids: fillVoids(grid), missingTiles };
}
