import { fillAreas, texturedBrush } from '../raster/fills.js';
import { inkOf } from '../raster/pixels.js';
import { drawLines } from '../raster/strokes.js';
import { remember } from '../remember.js';
import { boxOfView, PIXELS_PER_POINT } from '../tileView.js';
import { drawTexture } from './textures.js';

/**
 * @typedef {object} Fill
 * @property {string} color
 * @property {number} [minZoom]
 * @property {{name: string, color: string, minZoom: number}} [texture] Named in textures.js.
 */

/** An edge can show on a tile that its area just misses. */
const MARGIN_PX = 4;

function brushOf({ color, texture }, zoom) {
  const isTextured = texture && zoom >= texture.minZoom;
  return isTextured ? texturedBrush(drawTexture(texture, color)) : color;
}

/**
 * Fills areas from the largest to the smallest, so that a clearing shows within its forest.
 *
 * @param {object} coat
 * @param {Record<string, Fill>} coat.fills By kind.
 * @param {{color: string, width: number, minZoom: number}} [coat.shore] A rim around all of the
 *   areas together, which does not show where two of them meet.
 * @param {{color: string, width: number, minZoom: number}} [coat.outline] A line around each.
 */
export function areaCoat({ fills, shore, outline }, { zoom, features }) {
  const isShown = (traits) =>
    Object.hasOwn(fills, traits.kind) &&
    zoom >= Math.max(traits.zoom, fills[traits.kind].minZoom ?? 0);
  const areasIn = features.select('areas', isShown);
  const brushOfKind = remember((kind) => brushOf(fills[kind], zoom));

  function paintEdges(pixels, areas, edge) {
    if (!edge || zoom < edge.minZoom) return;
    const rings = areas.flatMap((area) => area.parts);
    drawLines(pixels, rings, { ink: inkOf(edge.color), width: edge.width * PIXELS_PER_POINT });
  }

  return ({ pixels, view }) => {
    const areas = areasIn(boxOfView(view, MARGIN_PX), view).sort((a, b) => b.rank - a.rank);
    if (areas.length === 0) return;
    paintEdges(pixels, areas, shore);
    fillAreas(pixels, areas, brushOfKind);
    paintEdges(pixels, areas, outline);
  };
}
