import { LRUCache } from 'lru-cache';
import { remember } from '../remember.js';
import { unitsPerPixel } from '../tileView.js';
import { Bundle } from './bundles.js';

const KEPT_BYTES_PER_SHELF = 8 * 2 ** 20;

function openShelf(db, shelf) {
  const bytesOf = db.prepare(`SELECT bundle FROM map_${shelf} WHERE id = ?`).pluck();
  const idsIn = db
    .prepare(
      `SELECT id FROM map_${shelf}_index
       WHERE max_x >= ? AND max_y >= ? AND min_x <= ? AND min_y <= ?
         AND first_zoom <= ? AND end_zoom > ?`,
    )
    .pluck();
  const kept = new LRUCache({
    maxSize: KEPT_BYTES_PER_SHELF,
    sizeCalculation: (bundle) => bundle.size,
    memoMethod: (id) => new Bundle(bytesOf.get(id)),
  });
  return (box, zoom) =>
    idsIn
      .all(...box, zoom, zoom)
      .sort((a, b) => a - b)
      .map((id) => kept.memo(id));
}

/** Reads what `storeMapFeatures` stored. */
export function createFeatureReader(db) {
  const shelves = remember((shelf) => openShelf(db, shelf));
  const allTraits = db
    .prepare('SELECT json FROM map_traits ORDER BY id')
    .pluck()
    .all()
    .map((json) => JSON.parse(json));

  return {
    /** Features with the same traits share one object, so it can be a key. */
    allTraits,

    /**
     * @param {import('./feature.js').Shelf} shelf
     * @param {(traits: import('./feature.js').Traits) => boolean} isWanted
     * @returns {(box: import('../tileView.js').Box, view: import('../tileView.js').TileView) =>
     *   import('./feature.js').Feature[]} Finds those that reach a box of world pixels, always in
     *   the same order, and gives their points in pixels from the view's corner.
     */
    select(shelf, isWanted) {
      const wanted = allTraits.map((traits) => (isWanted(traits) ? traits : null));
      return (pixelBox, view) => {
        const box = pixelBox.map((side) => side * unitsPerPixel(view.zoom));
        const found = [];
        for (const bundle of shelves(shelf)(box, view.zoom)) {
          bundle.collect(wanted, box, view, found);
        }
        return found;
      };
    },
  };
}
