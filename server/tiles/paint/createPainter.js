import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { createFeatureReader } from '../features/createFeatureReader.js';
import { labelCoat } from '../labels/labelCoat.js';
import { clearPixels, inkOf } from '../raster/pixels.js';
import { createSurface } from '../relief/createSurface.js';
import { remember } from '../remember.js';
import { projectBbox, viewOfTile, worldPixels } from '../tileView.js';
import { areaCoat } from './areaCoat.js';
import { lineCoat } from './lineCoat.js';
import { contourCoat, shadingCoat, slopeCoat } from './reliefCoats.js';

/**
 * @typedef {object} Style
 * @property {string} [ground] The colour below everything. Without one the tile is transparent.
 * @property {{type: keyof typeof COATS}[]} coats From the bottom up. Each type's function says
 *   what else a coat holds.
 */

/** Each takes a coat and a zoom's scene, and returns the function that lays it on a tile. */
const COATS = {
  areas: areaCoat,
  shading: shadingCoat,
  contours: contourCoat,
  slope: slopeCoat,
  lines: lineCoat,
  labels: labelCoat,
};

function clearOutside(pixels, view, regionBox) {
  const corner = [view.left, view.top];
  const [left, top, right, bottom] = regionBox.map((side, index) =>
    Math.min(Math.max(Math.round(side - corner[index % 2]), 0), TILE_PIXELS),
  );
  pixels.fill(0, 0, top * TILE_PIXELS).fill(0, bottom * TILE_PIXELS);
  if (right - left === TILE_PIXELS) return;
  for (let start = top * TILE_PIXELS; start < bottom * TILE_PIXELS; start += TILE_PIXELS) {
    pixels.fill(0, start, start + left).fill(0, start + right, start + TILE_PIXELS);
  }
}

/**
 * @param {Pick<import('../../region/openRegion.js').Region, 'db' | 'info' | 'terrain'>} region
 * @returns {(style: Style, tile: {z: number, x: number, y: number}) =>
 *   import('../raster/pixels.js').Pixels} The next tile reuses the same memory.
 */
export function createPainter({ db, info, terrain }) {
  const features = createFeatureReader(db);
  const sceneAt = remember((zoom) => ({
    zoom,
    features,
    surface: terrain.grid && createSurface(terrain.grid, zoom),
    regionBox: projectBbox(info.bbox, worldPixels(zoom)),
  }));
  const coatsOf = remember((style) =>
    remember((zoom) => style.coats.map((coat) => COATS[coat.type](coat, sceneAt(zoom)))),
  );

  const pixels = clearPixels();

  // In one transaction, SQLite locks the file once and not for each query.
  return db.transaction((style, address) => {
    const tile = { pixels, view: viewOfTile(address) };
    pixels.fill(style.ground ? inkOf(style.ground).color : 0);
    for (const layCoat of coatsOf(style)(address.z)) layCoat(tile);
    clearOutside(pixels, tile.view, sceneAt(address.z).regionBox);
    return pixels;
  });
}
