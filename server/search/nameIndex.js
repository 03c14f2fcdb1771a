import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import { searchableText } from '@tarnway/core/places/nameMatch';
import {
  CELL_ZOOMS,
  everyWordQuery,
  indexedText,
  nearbyQuery,
  tellingWords,
  tileQuery,
  TOKENIZER,
  wholeNameQuery,
  wordStartsQuery,
} from './indexTerms.js';

/** How many places one question to the index brings back. */
const BATCH = 30;

/** One point of these says nothing about the height of the whole. */
const SPRAWLING_KINDS = new Set([
  ...['region', 'municipality', 'reserve', 'forest', 'glacier', 'skiArea', 'island', 'landform'],
  ...['river', 'stream', 'route', 'trail', 'street', 'piste'],
]);

/**
 * Places are numbered from the most important one. FTS5 lists matches in that order, so it can stop
 * after the first few, however common the letters are.
 *
 * @param {import('./listSearchEntries.js').SearchEntry[]} entries
 */
export function storeNames(db, entries) {
  db.exec(`
    CREATE TABLE places (
      number INTEGER PRIMARY KEY, kind TEXT, lat REAL, lon REAL, importance REAL,
      names TEXT, other_names TEXT, towns TEXT, hit TEXT
    );
    CREATE VIRTUAL TABLE place_index USING fts5 (
      terms, content = '', columnsize = 0, detail = none, tokenize = "${TOKENIZER}"
    );
    -- Small pages let a query skip through the long list of a common term.
    INSERT INTO place_index (place_index, rank) VALUES ('pgsz', 128);
    -- One merge at the end does the work of many on the way.
    INSERT INTO place_index (place_index, rank) VALUES ('automerge', 0);
  `);
  const insertPlace = db.prepare('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertTerms = db.prepare('INSERT INTO place_index (rowid, terms) VALUES (?, ?)');

  entries.forEach(({ place, pieces, locality, shapeId, ...entry }, number) => {
    const { osmId, kind, lat, lon, rank, name = PLACE_KINDS[kind].label } = place;
    const names = searchableText(place.name ? [name] : []);
    const otherNames = searchableText([...new Set(pieces.flatMap((piece) => piece.otherNames))]);
    const towns = searchableText(entry.towns);
    const ele = SPRAWLING_KINDS.has(kind) ? undefined : (place.ele ?? undefined);
    const hit = JSON.stringify({ name, lat, lon, kind, osmId, ele, locality, shapeId });
    insertPlace.run(number, kind, lat, lon, rank, names, otherNames, towns, hit);
    insertTerms.run(
      BigInt(number),
      indexedText({ names: names + otherNames, towns, kind, pieces }),
    );
  });
  db.exec("INSERT INTO place_index (place_index) VALUES ('optimize')");
}

export function openNames(db) {
  const selectMatches = db
    .prepare(
      `SELECT rowid FROM place_index WHERE place_index MATCH ? ORDER BY rowid LIMIT ${BATCH}`,
    )
    .pluck();
  const selectPlaces = db.prepare(`
    SELECT number, kind, lat, lon, importance, names, other_names AS otherNames, towns
    FROM places WHERE number IN (SELECT value FROM json_each(?))
  `);
  const selectAll = db.prepare('SELECT rowid FROM place_index WHERE place_index MATCH ?').pluck();
  const byNumbers = (numbers) => selectPlaces.all(JSON.stringify(numbers));
  const selectHit = db.prepare('SELECT hit FROM places WHERE number = ?').pluck();

  /** Widens the search around a place until it brings a full batch. */
  function nearestMatches(query, near) {
    const numbers = [];
    for (const zoom of CELL_ZOOMS) {
      const batch = selectMatches.all(nearbyQuery(query, near, zoom));
      numbers.push(...batch);
      if (batch.length === BATCH) break;
    }
    return numbers;
  }

  /** All matches where they are few. Otherwise the most important, best fitting and nearest. */
  function candidates(words, near) {
    const telling = tellingWords(words);
    const query = everyWordQuery(telling);
    const numbers = selectMatches.all(query);
    if (numbers.length === BATCH) {
      numbers.push(
        ...selectMatches.all(wordStartsQuery(telling)),
        ...selectMatches.all(wholeNameQuery(words)),
        ...(near ? nearestMatches(query, near) : []),
      );
    }
    return byNumbers(numbers);
  }

  return {
    candidates,
    byNumbers,
    numbersInTile: (zoom, x, y) => selectAll.all(tileQuery(zoom, x, y)),
    hitOf: (number) => JSON.parse(selectHit.get(number)),
  };
}
