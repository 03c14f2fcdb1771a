import { longitudeScale } from '../geo/distance.js';

/** A crest is judged by the ground this many samples to either side. */
const REACH = 2;
const AXES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 8);
/** The mapped peaks of Liechtenstein stand above a 90 m grid by about half of that fall. */
const FLATTENED_SHARE = 0.5;

/** How far the ground falls on both sides of a place. On a slope or in a hollow, that is 0. */
function fallOnBothSidesM({ grid, heightAt }, { lat, lon }, heightM) {
  const reachDeg = REACH / grid.samplesPerDegree;
  let fallM = 0;
  for (const angle of AXES) {
    const east = (reachDeg * Math.sin(angle)) / longitudeScale(lat);
    const north = reachDeg * Math.cos(angle);
    const sideM = (sign) => heightAt(lon + sign * east, lat + sign * north) ?? Infinity;
    fallM = Math.max(fallM, heightM - Math.max(sideM(1), sideM(-1)));
  }
  return fallM;
}

function highestSampleM(grid, { lat, lon }, reach) {
  const { west, north, samplesPerDegree, columns, rows, heights } = grid;
  const x = Math.round((lon - west) * samplesPerDegree);
  const y = Math.round((north - lat) * samplesPerDegree);
  let highestM = -Infinity;
  for (let row = Math.max(y - reach, 0); row <= Math.min(y + reach, rows - 1); row++) {
    const [left, right] = [Math.max(x - reach, 0), Math.min(x + reach + 1, columns)];
    highestM = Math.max(highestM, ...heights.subarray(row * columns + left, row * columns + right));
  }
  return highestM;
}

/**
 * A grid flattens a summit or a ridge and shifts it aside, so that whoever stands on it seems to
 * stand below the next sample. This is their height with that undone, and elsewhere the grid's own.
 *
 * @type {(terrain: import('./terrain.js').Terrain, place: {lat: number, lon: number}) => number | null}
 */
export function heightOnCrest(terrain, place) {
  const heightM = terrain.heightAt(place.lon, place.lat);
  if (heightM === null) return null;
  const fallM = fallOnBothSidesM(terrain, place, heightM);
  if (fallM === 0) return heightM;
  const topM = highestSampleM(terrain.grid, place, 2 * REACH);
  // A top that lies this near is the place's own, shifted.
  const isSummit = highestSampleM(terrain.grid, place, REACH) === topM;
  return Math.min(heightM + (isSummit ? 1 : FLATTENED_SHARE) * fallM, topM);
}
