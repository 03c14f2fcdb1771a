import { polygonsContain } from '@tarnway/core/geo/polygon';

/** @param {import('./layerShape.js').LayerShape[]} shapes */
export function storeShapes(db, shapes) {
  db.exec(`
    CREATE TABLE shapes (
      number INTEGER PRIMARY KEY, id TEXT, name TEXT, kind TEXT, area_m2 REAL, polygons TEXT
    );
    CREATE INDEX shapes_by_id ON shapes (id);
    CREATE VIRTUAL TABLE shape_boxes USING rtree (number, west, east, south, north);
  `);
  const insertShape = db.prepare('INSERT INTO shapes VALUES (?, ?, ?, ?, ?, ?)');
  const insertBox = db.prepare('INSERT INTO shape_boxes VALUES (?, ?, ?, ?, ?)');
  shapes.forEach(({ id, name, kind, areaM2, polygons, bbox }, number) => {
    const [west, south, east, north] = bbox;
    insertShape.run(number, id, name, kind, areaM2, JSON.stringify(polygons));
    insertBox.run(number, west, east, south, north);
  });
}

export function openShapes(db) {
  const selectById = db.prepare('SELECT id, name, kind, polygons FROM shapes WHERE id = ?');
  const selectAround = db.prepare(`
    SELECT id, name, kind, polygons FROM shape_boxes JOIN shapes USING (number)
    WHERE west <= :lon AND east >= :lon AND south <= :lat AND north >= :lat
    ORDER BY area_m2
  `);
  const selectByNumber = db.prepare(`
    SELECT id, name, kind, area_m2 AS areaM2, polygons FROM shapes WHERE number = ?
  `);
  const selectNumbers = db.prepare(`
    SELECT number FROM shape_boxes WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?
  `);
  const toShape = (row) => row && { ...row, polygons: JSON.parse(row.polygons) };
  return {
    numbersOver: (bbox) => selectNumbers.pluck().all(...bbox),
    byNumber: (number) => toShape(selectByNumber.get(number)),
    byId: (id) => toShape(selectById.get(id)),
    /** Smallest first, without their outlines. */
    containing(place) {
      return selectAround
        .all(place)
        .filter(({ polygons }) => polygonsContain(JSON.parse(polygons), place))
        .map(({ polygons, ...summary }) => summary);
    },
  };
}
