import { bboxCenter, bboxContains } from '../geo/bbox.js';
import { worldPoint, worldXToLon, worldYToLat } from '../geo/mercator.js';

/** The most that `GET /pois` answers: the best of a box. */
export const MAX_POIS = 500;
/** Points of interest are fetched in cells the size of map tiles at these zooms. */
const CELL_ZOOMS = [10, 13, 16];
export const MIN_POI_ZOOM = CELL_ZOOMS[0];

/** The most important of some points of interest, in that order. Of two copies, the first counts. */
export function bestPois(pois) {
  const seen = new Set();
  return pois
    .filter(({ osmId }) => !seen.has(osmId) && seen.add(osmId))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MAX_POIS);
}

/** @typedef {{key: string, bbox: number[], category?: string}} PoiCell */

function cellsOver([west, south, east, north], zoom) {
  const count = 2 ** zoom;
  const from = worldPoint({ lat: north, lon: west });
  const to = worldPoint({ lat: south, lon: east });
  const corner = (x, y) => [worldXToLon(x / count), worldYToLat(y / count)];
  const cells = [];
  for (let x = Math.floor(from.x * count); x < to.x * count; x++) {
    for (let y = Math.floor(from.y * count); y < to.y * count; y++) {
      cells.push({ key: `${zoom}-${x}-${y}`, bbox: [...corner(x, y + 1), ...corner(x + 1, y)] });
    }
  }
  return cells;
}

/**
 * The cells to load for a view. In the mountains one wide cell holds every place, and so serves
 * each zoom and category offline. Smaller cells, and then one category's, are asked for only
 * where `lacksPlaces(cell)` says that the wider one fell short.
 *
 * @returns {PoiCell[]}
 */
export function cellsNeeded({ bbox, zoom, category }, lacksPlaces) {
  const needed = [];
  let lacking = [{ bbox: [-180, -90, 180, 90] }];
  for (const cellZoom of CELL_ZOOMS.filter((level) => level <= zoom)) {
    const cells = cellsOver(bbox, cellZoom).filter((cell) =>
      lacking.some((wider) => bboxContains(wider.bbox, bboxCenter(cell.bbox))),
    );
    needed.push(...cells);
    lacking = cells.filter(lacksPlaces);
  }
  if (!category || needed.length === 0) return needed;
  return needed.concat(
    lacking.map((cell) => ({ ...cell, key: `${cell.key}-${category}`, category })),
  );
}
