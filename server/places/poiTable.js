import { POI_CATEGORIES } from '@tarnway/core/places/kinds';
import { UNITS_PER_DEGREE } from '../region/extract/elements.js';

const CATEGORIES = Object.keys(POI_CATEGORIES);

const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);
const bitOf = (category) => 1 << CATEGORIES.indexOf(category);

const byRank = (a, b) => b.rank - a.rank;

/**
 * Points are numbered from the most important one, and the category is the R*Tree's third axis, so
 * the tree alone picks the best of a box and no other record is read.
 *
 * @param {import('@tarnway/core/places/kinds').Poi[]} pois
 */
export function storePois(db, pois) {
  db.exec(`
    CREATE TABLE pois (number INTEGER PRIMARY KEY, osm_id TEXT, record TEXT);
    CREATE INDEX pois_by_osm_id ON pois (osm_id);
    CREATE VIRTUAL TABLE poi_points
      USING rtree_i32 (number, west, east, south, north, category_bit, category_bit_again);
  `);
  const insertRecord = db.prepare('INSERT INTO pois VALUES (?, ?, ?)');
  const insertPoint = db.prepare('INSERT INTO poi_points VALUES (?, ?, ?, ?, ?, ?, ?)');
  pois.toSorted(byRank).forEach((poi, number) => {
    const [lon, lat, bit] = [toUnits(poi.lon), toUnits(poi.lat), bitOf(poi.category)];
    insertRecord.run(number, poi.osmId, JSON.stringify(poi));
    insertPoint.run(number, lon, lon, lat, lat, bit, bit);
  });
}

export function openPois(db) {
  const selectByOsmId = db.prepare('SELECT record FROM pois WHERE osm_id = ?').pluck();
  const selectBest = db.prepare(`
    SELECT record FROM pois WHERE number IN (
      SELECT number FROM poi_points
      WHERE west >= ? AND south >= ? AND east <= ? AND north <= ? AND category_bit & ?
      ORDER BY number LIMIT ?
    ) ORDER BY number
  `);
  const selectByNumber = db.prepare('SELECT record FROM pois WHERE number = ?').pluck();
  const selectNumbers = db.prepare(`
    SELECT number FROM poi_points WHERE west >= ? AND south >= ? AND east <= ? AND north <= ?
  `);
  return {
    numbersWithin: (bbox) => selectNumbers.pluck().all(...bbox.map(toUnits)),
    byNumber: (number) => JSON.parse(selectByNumber.get(number)),
    byOsmId(osmId) {
      const record = selectByOsmId.get(osmId);
      return record && JSON.parse(record);
    },
    /** The most important first. */
    within(bbox, categories, limit) {
      const bits = categories.reduce((all, category) => all | bitOf(category), 0);
      const rows = selectBest.all(...bbox.map(toUnits), bits, limit);
      return rows.map(({ record }) => JSON.parse(record));
    },
  };
}
