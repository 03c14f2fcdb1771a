import { storeAddresses } from '../search/addressTable.js';
import { listSearchEntries } from '../search/listSearchEntries.js';
import { storeNames } from '../search/nameIndex.js';
import { createTownFinder } from '../search/townFinder.js';
import { createClearZoomFinder } from './clearZoom.js';
import { storePois } from './poiTable.js';
import { readPlaces } from './readPlaces.js';
import { storeShapes } from './shapeTable.js';

/** The import step behind `/pois`, `/shapes` and `/search`. */
export function storePlaces({ db, extract, terrain }) {
  const places = readPlaces(extract, terrain);
  const clearZoomOf = createClearZoomFinder(places);
  const pois = places.flatMap(({ poi }) => (poi ? { ...poi, clearZoom: clearZoomOf(poi) } : []));
  const shapes = places.flatMap(({ shape }) => shape ?? []);
  const townFinder = createTownFinder(places);
  const entries = listSearchEntries(places, townFinder);

  return db.transaction(() => {
    storePois(db, pois);
    storeShapes(db, shapes);
    storeNames(db, entries);
    return {
      pointsOfInterest: pois.length,
      layerShapes: shapes.length,
      searchablePlaces: entries.length,
      addresses: storeAddresses(db, { extract, entries, townFinder }),
    };
  })();
}
