import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { unitsPerPixel, WORLD_UNITS } from '../tileView.js';
import { BundleWriter } from './bundles.js';
import { ZOOM_BANDS } from './feature.js';
import { generalise } from './generalise.js';
import { boxOfParts } from './shapes.js';

/** Each about the size that a tile reads at once: labels are read from the tiles around it too. */
const SMALLEST_CELL_PX = { areas: TILE_PIXELS / 2, lines: TILE_PIXELS, labels: 2 * TILE_PIXELS };
const SHELVES = Object.keys(SMALLEST_CELL_PX);
const UNITS_TO_A_PIXEL = 4;

const schemaOf = (shelf) => `
  CREATE TABLE map_${shelf} (id INTEGER PRIMARY KEY, bundle BLOB NOT NULL);
  CREATE VIRTUAL TABLE map_${shelf}_index USING rtree_i32 (
    id, min_x, max_x, min_y, max_y, first_zoom, end_zoom
  );`;

/** A loose quadtree: a feature belongs to the smallest cell that is as large as itself. */
function cellOf([left, top, right, bottom], shelf, band) {
  let size = SMALLEST_CELL_PX[shelf] * unitsPerPixel(band.first);
  while (size < right - left || size < bottom - top) size *= 2;
  const across = WORLD_UNITS / size;
  const column = Math.floor((left + right) / 2 / size);
  const row = Math.floor((top + bottom) / 2 / size);
  // Cells are numbered from across², which is beyond the numbers of all larger cells.
  return (across + row) * across + column;
}

function storeShelf(db, shelf, bundlesByBand) {
  db.exec(schemaOf(shelf));
  const insertBundle = db.prepare(`INSERT INTO map_${shelf} (bundle) VALUES (?)`);
  const insertBox = db.prepare(`INSERT INTO map_${shelf}_index VALUES (?, ?, ?, ?, ?, ?, ?)`);
  for (const [band, bundles] of bundlesByBand) {
    for (const bundle of bundles.values()) {
      const [left, top, right, bottom] = bundle.box.map(Math.round);
      const id = insertBundle.run(bundle.finish()).lastInsertRowid;
      insertBox.run(id, left, right, top, bottom, band.first, band.last + 1);
    }
  }
}

/** Gathers the features that reach `regionBox` (in map units), and stores them in bundles. */
export function createFeatureWriter(regionBox) {
  const traitsNumbers = new Map();
  const perShelf = (create) => Object.fromEntries(SHELVES.map((shelf) => [shelf, create()]));
  const shelves = perShelf(() => new Map(ZOOM_BANDS.map((band) => [band, new Map()])));
  const counts = perShelf(() => 0);

  function numberOf(traits) {
    const json = JSON.stringify(traits);
    if (!traitsNumbers.has(json)) traitsNumbers.set(json, traitsNumbers.size);
    return traitsNumbers.get(json);
  }

  return {
    /** @type {(shelf: import('./feature.js').Shelf, feature: import('./feature.js').Feature) => void} */
    add(shelf, feature) {
      const traitsNumber = numberOf(feature.traits);
      counts[shelf]++;
      generalise(shelf, feature, (band, parts) => {
        const box = boxOfParts(parts);
        if (!bboxesOverlap(box, regionBox)) return;
        const bundles = shelves[shelf].get(band);
        const cell = cellOf(box, shelf, band);
        if (!bundles.has(cell)) {
          bundles.set(cell, new BundleWriter(unitsPerPixel(band.last) / UNITS_TO_A_PIXEL, box));
        }
        bundles.get(cell).add(traitsNumber, feature, parts, box);
      });
    },

    /** @returns {{areas: number, lines: number, labels: number}} */
    store(db) {
      db.transaction(() => {
        db.exec('CREATE TABLE map_traits (id INTEGER PRIMARY KEY, json TEXT NOT NULL)');
        const insertTraits = db.prepare('INSERT INTO map_traits VALUES (?, ?)');
        for (const [json, number] of traitsNumbers) insertTraits.run(number, json);
        for (const shelf of SHELVES) storeShelf(db, shelf, shelves[shelf]);
      })();
      return counts;
    },
  };
}
