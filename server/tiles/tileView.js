import { MAX_TILE_ZOOM, TILE_PIXELS, TILE_POINTS } from '@tarnway/core/cartography/layers';
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';

export const PIXELS_PER_POINT = TILE_PIXELS / TILE_POINTS;

/** Features are kept in map units: Web Mercator in quarters of a pixel of the last zoom. */
export const WORLD_UNITS = 4 * TILE_PIXELS * 2 ** MAX_TILE_ZOOM;

/** @typedef {[number, number, number, number]} Box `[left, top, right, bottom]` */

export const worldPixels = (zoom) => TILE_PIXELS << zoom;

export const unitsPerPixel = (zoom) => WORLD_UNITS / worldPixels(zoom);

/** The first zoom at which a length in map units is at least `pixels` long. */
export const firstZoomSpanning = (units, pixels) =>
  Math.ceil(Math.log2((pixels * unitsPerPixel(0)) / units));

/** A box of degrees as a `Box` on a world that is `worldSize` across. */
export function projectBbox([west, south, east, north], worldSize) {
  const sides = [lonToWorldX(west), latToWorldY(north), lonToWorldX(east), latToWorldY(south)];
  return sides.map((side) => side * worldSize);
}

/**
 * @typedef {{zoom: number, left: number, top: number}} TileView Where a tile's corner lies among
 *   the pixels of the whole world at its zoom.
 * @returns {TileView}
 */
export function viewOfTile({ z, x, y }) {
  return { zoom: z, left: x * TILE_PIXELS, top: y * TILE_PIXELS };
}

/** @returns {TileView} The view whose pixels are world pixels. */
export const wholeWorld = (zoom) => ({ zoom, left: 0, top: 0 });

/** @returns {Box} The tile in world pixels, with a margin on every side. */
export function boxOfView({ left, top }, margin = 0) {
  return [left - margin, top - margin, left + TILE_PIXELS + margin, top + TILE_PIXELS + margin];
}
