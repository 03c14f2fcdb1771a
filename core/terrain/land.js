import { createTerrain } from './terrain.js';

/**
 * The ground and what grows on it: all that a horizon is traced from.
 *
 * @typedef {object} Land
 * @property {import('./terrain.js').Terrain} terrain
 * @property {Uint8Array | null} cover One of COVER for each of the terrain's heights.
 */

export const COVER = { unknown: 0, open: 1, forest: 2 };

/** @type {Land} */
export const UNKNOWN_LAND = { terrain: createTerrain(null), cover: null };

/** The cover at the sample nearest to a place, which must lie on the terrain. */
export function coverAt({ terrain: { grid }, cover }, { lat, lon }) {
  const column = Math.round((lon - grid.west) * grid.samplesPerDegree);
  return cover[Math.round((grid.north - lat) * grid.samplesPerDegree) * grid.columns + column];
}

/** @type {(land: Land, bbox: import('../geo/bbox.js').Bbox) => Land} A copy of the part in a box. */
export function cutLand({ terrain: { grid }, cover }, [west, south, east, north]) {
  if (!grid) return UNKNOWN_LAND;
  const { samplesPerDegree } = grid;
  const left = Math.max(Math.floor((west - grid.west) * samplesPerDegree), 0);
  const top = Math.max(Math.floor((grid.north - north) * samplesPerDegree), 0);
  const right = Math.min(Math.ceil((east - grid.west) * samplesPerDegree), grid.columns - 1);
  const bottom = Math.min(Math.ceil((grid.north - south) * samplesPerDegree), grid.rows - 1);
  if (right <= left || bottom <= top) return UNKNOWN_LAND;
  const columns = right - left + 1;
  const rows = bottom - top + 1;

  function cut(samples) {
    const part = new samples.constructor(columns * rows);
    for (let row = 0; row < rows; row++) {
      const start = (top + row) * grid.columns + left;
      part.set(samples.subarray(start, start + columns), row * columns);
    }
    return part;
  }

  const terrain = createTerrain({
    west: grid.west + left / samplesPerDegree,
    north: grid.north - top / samplesPerDegree,
    samplesPerDegree,
    columns,
    rows,
    heights: cut(grid.heights),
  });
  return { terrain, cover: cut(cover) };
}
