import { fillRings } from '../raster/fills.js';
import { inkOf } from '../raster/pixels.js';
import { inkTrace, traceLines } from '../raster/strokes.js';
import { boxOfView, PIXELS_PER_POINT } from '../tileView.js';
import { textureMask } from './textures.js';

/**
 * @typedef {object} Fill
 * @property {string} color
 * @property {number} [minZoom]
 * @property {{name: string, color: string, minZoom: number}} [texture] Named in textures.js.
 */

function brushOf({ color, texture }, zoom) {
  const isTextured = texture && zoom >= texture.minZoom;
  return {
    ink: inkOf(color),
    texture: isTextured
      ? { mask: textureMask(texture.name), color: inkOf(texture.color).color }
      : null,
  };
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
  const brushes = new Map(Object.entries(fills).map(([kind, fill]) => [kind, brushOf(fill, zoom)]));
  const margin = 2 * PIXELS_PER_POINT;

  function paintEdges(pixels, areas, edge) {
    if (!edge || zoom < edge.minZoom) return;
    const rings = areas.flatMap((area) => area.parts);
    inkTrace(pixels, traceLines(rings, edge.width * PIXELS_PER_POINT), inkOf(edge.color));
  }

  return ({ pixels, view }) => {
    const areas = areasIn(boxOfView(view, margin), view);
    if (brushes.size > 1) areas.sort((a, b) => b.rank - a.rank);
    paintEdges(pixels, areas, shore);
    for (const { traits, parts } of areas) {
      const { ink, texture } = brushes.get(traits.kind);
      fillRings(pixels, parts, ink, texture);
    }
    paintEdges(pixels, areas, outline);
  };
}
