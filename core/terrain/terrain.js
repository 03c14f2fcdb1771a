import { METRES_PER_DEGREE } from '../geo/distance.js';

/** The most that one call to `POST /elevation` may ask for. */
export const MAX_ELEVATION_POINTS = 10_000;

/**
 * Heights on a regular grid of degrees. It is plain data, so it can be posted to a worker.
 *
 * @typedef {object} TerrainGrid
 * @property {number} west The longitude of the first column.
 * @property {number} north The latitude of the first row.
 * @property {number} samplesPerDegree
 * @property {number} columns
 * @property {number} rows
 * @property {Int16Array} heights Metres above sea level or NO_HEIGHT, row by row from the north.
 *
 * @typedef {object} Terrain
 * @property {TerrainGrid | null} grid
 * @property {(lon: number, lat: number) => number | null} heightAt Null where it is unknown.
 */

export const NO_HEIGHT = -32768;

/** The north-south distance between samples. */
export function gridSpacingM({ samplesPerDegree }) {
  return METRES_PER_DEGREE / samplesPerDegree;
}

/** @type {(grid: TerrainGrid | null) => Terrain} Without a grid, every height is unknown. */
export function createTerrain(grid) {
  if (!grid) return { grid: null, heightAt: () => null };
  const { west, north, samplesPerDegree, columns, rows, heights } = grid;

  function heightAt(lon, lat) {
    const x = (lon - west) * samplesPerDegree;
    const y = (north - lat) * samplesPerDegree;
    if (!(x >= 0 && x <= columns - 1 && y >= 0 && y <= rows - 1)) return null;
    const column = Math.min(Math.floor(x), columns - 2);
    const row = Math.min(Math.floor(y), rows - 2);
    const at = row * columns + column;
    const northWest = heights[at];
    const northEast = heights[at + 1];
    const southWest = heights[at + columns];
    const southEast = heights[at + columns + 1];
    if (Math.min(northWest, northEast, southWest, southEast) === NO_HEIGHT) return null;
    const upper = northWest + (northEast - northWest) * (x - column);
    const lower = southWest + (southEast - southWest) * (x - column);
    return upper + (lower - upper) * (y - row);
  }

  return { grid, heightAt };
}

/** The `heights` that `POST /elevation` answers for `[lon, lat]` points, to a decimetre. */
export function heightsAt(terrain, points) {
  return points.map(([lon, lat]) => {
    const height = terrain.heightAt(lon, lat);
    return height === null ? null : Math.round(height * 10) / 10;
  });
}
