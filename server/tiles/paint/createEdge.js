import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { REGION_EDGE } from '@tarnway/core/cartography/symbols';
import { worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { polygonsContain, polygonsEnclose } from '@tarnway/core/geo/polygon';
import { scanRings } from '../../region/areas/scanRings.js';
import { projectLine } from '../features/shapes.js';
import { inkOf } from '../raster/pixels.js';
import { drawLines } from '../raster/strokes.js';
import { boxOfView, PIXELS_PER_POINT, unitsPerPixel, worldPixels } from '../tileView.js';

const TILE_GRID = { columns: TILE_PIXELS, rows: TILE_PIXELS };
const EDGE_STROKE = { ink: inkOf(REGION_EDGE.color), width: REGION_EDGE.width * PIXELS_PER_POINT };

function clearOutside(pixels, rings) {
  const runs = scanRings(rings, TILE_GRID).sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  let from = 0;
  for (const [start, end] of runs) {
    pixels.fill(0, from, start);
    from = end;
  }
  pixels.fill(0, from);
}

/** The region's outline at one zoom. */
export function createEdge(outline, zoom) {
  const pixel = unitsPerPixel(zoom);
  const worldRings = outline.flat().map((ring) => projectLine(ring).map((units) => units / pixel));
  const lonOf = (x) => worldXToLon(x / worldPixels(zoom));
  const latOf = (y) => worldYToLat(y / worldPixels(zoom));

  return {
    /** Whether a tile lies wholly inside. */
    encloses(view) {
      const [left, top, right, bottom] = boxOfView(view, EDGE_STROKE.width);
      return polygonsEnclose(outline, [lonOf(left), latOf(bottom), lonOf(right), latOf(top)]);
    },

    /** Whether a world pixel lies inside. */
    contains: ({ x, y }) => polygonsContain(outline, { lon: lonOf(x), lat: latOf(y) }),

    /** Clears what lies outside. A map with a ground also gets a line along the cut. */
    trim({ pixels, view }, hasGround) {
      const inTile = (value, at) => value - (at % 2 ? view.top : view.left);
      const rings = worldRings.map((xy) => xy.map(inTile));
      clearOutside(pixels, rings);
      if (hasGround) drawLines(pixels, rings, EDGE_STROKE);
    },
  };
}
