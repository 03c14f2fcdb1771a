import { bboxCenter, bboxOfLine } from '@tarnway/core/geo/bbox';
import { placeGapM } from '@tarnway/core/geo/distance';
import { foldText } from '@tarnway/core/places/fold';
import { foldHouseNumber } from '@tarnway/core/places/rankPlaces';
import { wayLines } from '../region/extract/wayLines.js';

/** What a house can be numbered along or within. */
const STREET_KINDS = new Set(['street', 'trail', 'hamlet', 'village', 'locality']);
const MAX_GAP_TO_STREET_M = 2000;

function* housesAmong(elements, positionOf) {
  for (let index = 0; index < elements.count; index++) {
    const label = elements.hasTags(index) && elements.tag(index, 'addr:housenumber');
    if (!label) continue;
    const street = elements.tag(index, 'addr:street') ?? elements.tag(index, 'addr:place');
    const position = street && positionOf(index);
    if (position) yield { street, label, osmId: elements.osmIdOf(index), ...position };
  }
}

function* readHouses(extract) {
  const { nodes, ways } = extract;
  yield* housesAmong(nodes, (node) => ({ lat: nodes.latOf(node), lon: nodes.lonOf(node) }));
  yield* housesAmong(ways, (way) => {
    const [walls] = wayLines(extract, way);
    return walls && bboxCenter(bboxOfLine(walls));
  });
}

/** @returns A function that gives the number of a house's street among the search entries. */
function createStreetFinder(entries) {
  const piecesByName = new Map();
  entries.forEach(({ place, pieces }, number) => {
    if (!STREET_KINDS.has(place.kind)) return;
    const key = foldText(place.name);
    if (!piecesByName.has(key)) piecesByName.set(key, []);
    for (const { lat, lon } of pieces) piecesByName.get(key).push({ lat, lon, number });
  });

  return (house) => {
    let nearest = { gapM: MAX_GAP_TO_STREET_M };
    for (const piece of piecesByName.get(foldText(house.street)) ?? []) {
      const gapM = placeGapM(house, piece);
      if (gapM < nearest.gapM) nearest = { gapM, number: piece.number };
    }
    return nearest.number;
  };
}

/**
 * Houses hang on their street, and stay out of the full-text index, which they would crowd.
 * @returns {number} How many were stored.
 */
export function storeAddresses(db, { extract, entries, townFinder }) {
  db.exec(`
    CREATE TABLE addresses (
      street INTEGER, house TEXT, label TEXT, osm_id TEXT, lat REAL, lon REAL, towns TEXT,
      PRIMARY KEY (street, house, towns)
    ) WITHOUT ROWID
  `);
  const insert = db.prepare('INSERT OR IGNORE INTO addresses VALUES (?, ?, ?, ?, ?, ?, ?)');
  const streetOf = createStreetFinder(entries);
  let count = 0;
  for (const house of readHouses(extract)) {
    const street = streetOf(house);
    if (street === undefined) continue;
    const { label, osmId, lat, lon } = house;
    const streetTowns = entries[street].towns;
    const towns = JSON.stringify(streetTowns.length > 1 ? townFinder.townsOf(house) : streetTowns);
    // One door can bear several numbers, as in "12-14".
    for (const number of label.split(/[-,;]/)) {
      count += insert.run(street, foldHouseNumber(number), label, osmId, lat, lon, towns).changes;
    }
  }
  return count;
}

export function openAddresses(db) {
  const ON_STREET = `
    SELECT house, label, round(lat, 7) AS lat, round(lon, 7) AS lon, osm_id AS osmId, towns
    FROM addresses WHERE street = ?
  `;
  const selectAll = db.prepare(ON_STREET);
  const selectNumbered = db.prepare(`${ON_STREET} AND house = ?`);
  const toHouse = (row) => [row.label, row.lat, row.lon, row.osmId, JSON.parse(row.towns)];
  return {
    /** A road through several villages can have the same number in each. */
    onStreet: (street, foldedNumber) => selectNumbered.all(street, foldedNumber).map(toHouse),

    /** By their folded number, or undefined if the street has none. */
    allOnStreet(street) {
      let houses;
      for (const row of selectAll.all(street)) {
        houses ??= Object.create(null);
        (houses[row.house] ??= []).push(toHouse(row));
      }
      return houses;
    },
  };
}
