import { longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { skylineOf } from '@tarnway/core/sky/skyline';
import { COVER } from '@tarnway/core/terrain/land';
import { createTerrain, NO_HEIGHT } from '@tarnway/core/terrain/terrain';

export const ORIGIN = { lat: 47, lon: 11 };
const SAMPLES_PER_DEGREE = 1200;
/** Samples from the origin to each edge: a little over 20 km east and west. */
const REACH = 330;

export const ROW_M = METRES_PER_DEGREE / SAMPLES_PER_DEGREE;
export const COLUMN_M = ROW_M * longitudeScale(ORIGIN.lat);

/** Land around ORIGIN. Both functions take the columns east and the rows north of it. */
export function madeUpLand(heightAt, coverAt = () => COVER.open) {
  const size = 2 * REACH + 1;
  const heights = new Int16Array(size * size);
  const cover = new Uint8Array(size * size);
  for (let at = 0; at < heights.length; at++) {
    const east = (at % size) - REACH;
    const north = REACH - Math.floor(at / size);
    heights[at] = heightAt(east, north) ?? NO_HEIGHT;
    cover[at] = coverAt(east, north);
  }
  const terrain = createTerrain({
    west: ORIGIN.lon - REACH / SAMPLES_PER_DEGREE,
    north: ORIGIN.lat + REACH / SAMPLES_PER_DEGREE,
    samplesPerDegree: SAMPLES_PER_DEGREE,
    columns: size,
    rows: size,
    heights,
  });
  return { terrain, cover };
}

/** An answer of `GET /horizon`. `ridgeAt(azimuth)` gives what differs from level, open ground. */
export function madeUpHorizon(ridgeAt, elevationM = 500) {
  const horizon = Array.from({ length: 180 }, (_, index) => {
    const ridge = { azimuth: index * 2, altitudeDeg: 0, ...ridgeAt(index * 2) };
    return { bareAltitudeDeg: ridge.altitudeDeg, distanceM: 2000, forest: false, ...ridge };
  });
  return { elevationM, horizon };
}

export const madeUpSkyline = (...plan) => skylineOf(madeUpHorizon(...plan));
