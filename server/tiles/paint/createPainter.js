import { createFeatureReader } from '../features/createFeatureReader.js';
import { labelCoat } from '../labels/labelCoat.js';
import { clearPixels, inkOf } from '../raster/pixels.js';
import { createSurface } from '../relief/createSurface.js';
import { remember } from '../remember.js';
import { projectBbox, viewOfTile, worldPixels } from '../tileView.js';
import { areaCoat } from './areaCoat.js';
import { createEdge } from './createEdge.js';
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

/** Labels go on after the tile is trimmed, so that a peak on the border keeps its whole name. */
function prepareCoats({ ground, coats }, scene) {
  const prepare = (coat) => COATS[coat.type](coat, scene);
  const isLabels = (coat) => coat.type === 'labels';
  return [
    ...coats.filter((coat) => !isLabels(coat)).map(prepare),
    (tile) => scene.edge.encloses(tile.view) || scene.edge.trim(tile, Boolean(ground)),
    ...coats.filter(isLabels).map(prepare),
  ];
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
    edge: createEdge(info.outline, zoom),
  }));
  const coatsOf = remember((style) => remember((zoom) => prepareCoats(style, sceneAt(zoom))));

  const pixels = clearPixels();

  // In one transaction, SQLite locks the file once and not for each query.
  return db.transaction((style, address) => {
    const tile = { pixels, view: viewOfTile(address) };
    pixels.fill(style.ground ? inkOf(style.ground).color : 0);
    for (const layCoat of coatsOf(style)(address.z)) layCoat(tile);
    return pixels;
  });
}
