import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { boxOfView, unitsPerPixel } from '../tileView.js';
import { readBundle } from './bundles.js';

/** Reads what `storeMapFeatures` stored. */
export function createFeatureReader(db) {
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
     * @returns {(view: import('../tileView.js').TileView, margin: number) =>
     *   import('./feature.js').Feature[]} Finds those within `margin` pixels of a tile, in its pixels.
     */
    select(shelf, isWanted) {
      const wanted = allTraits.map((traits) => (isWanted(traits) ? traits : null));
      const bundlesIn = db
        .prepare(
          `SELECT bundle FROM map_${shelf} WHERE id IN (
             SELECT id FROM map_${shelf}_index
             WHERE max_x >= ? AND max_y >= ? AND min_x <= ? AND min_y <= ?
               AND first_zoom <= ? AND end_zoom > ?
           ) ORDER BY id`,
        )
        .pluck();
      return (view, margin) => {
        const pixel = unitsPerPixel(view.zoom);
        const box = boxOfView(view, margin).map((side) => side * pixel);
        const query = { view, pixel, from: -margin, to: TILE_PIXELS + margin, wanted };
        const found = [];
        for (const bytes of bundlesIn.all(...box, view.zoom, view.zoom)) {
          readBundle(bytes, query, found);
        }
        return found;
      };
    },
  };
}
