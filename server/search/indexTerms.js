// What the full-text index holds for a place, and how to ask it. Every question comes down to a few
// whole terms, because FTS5 answers those far faster than prefixes or phrases of common letters.
// The terms may let a wrong place through; `matchQuality` has the last word.
//
//   hut hutt utt utte tte   runs of three and four letters, to find any part of a word
//   ^h ^hu ^hut ^hutt       the start of a word in a name
//   @m @ma @mal @malb       the start of a word in its town's name
//   =alte_hutte             a whole name
//   #hut                    its kind
//   15/17259/11510          a map cell that it lies in
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';
import { kindsCalled, MIN_INFIX_LENGTH } from '@tarnway/core/places/nameMatch';

export const TOKENIZER = "ascii tokenchars '^@=_#/'";

/** In the Alps these cells are about 0.8, 3, 13 and 50 km wide. */
export const CELL_ZOOMS = [15, 13, 11, 9];

const RUN_LENGTH = 4;

const startTerm = (mark, word, length = RUN_LENGTH) => mark + word.slice(0, length);
const wholeNameTerm = (words) => `=${words.join('_')}`;
const wordsOf = (searchable) => searchable.match(/[^| ]+/g) ?? [];

function cellTerm({ lat, lon }, zoom, shiftX = 0, shiftY = 0) {
  const cell = (world, shift) => Math.max(Math.floor(world * 2 ** zoom + shift), 0);
  return `${zoom}/${cell(lonToWorldX(lon), shiftX)}/${cell(latToWorldY(lat), shiftY)}`;
}

function addStarts(terms, mark, word) {
  for (let length = 1; length <= RUN_LENGTH; length++) terms.push(startTerm(mark, word, length));
}

function addRuns(terms, word) {
  for (let at = 0; at + MIN_INFIX_LENGTH <= word.length; at++) {
    terms.push(word.slice(at, at + MIN_INFIX_LENGTH), word.slice(at, at + RUN_LENGTH));
  }
}

/** `names` and `towns` are searchable texts. */
export function indexedText({ names, towns, kind, pieces }) {
  const terms = [`#${kind}`];
  for (const words of names.split('|').map(wordsOf)) {
    if (words.length > 0) terms.push(wholeNameTerm(words));
    for (const word of words) {
      addStarts(terms, '^', word);
      addRuns(terms, word);
    }
  }
  for (const word of wordsOf(towns)) addStarts(terms, '@', word);
  for (const piece of pieces) terms.push(...CELL_ZOOMS.map((zoom) => cellTerm(piece, zoom)));
  return terms.join(' ');
}

// Folded words hold only letters and digits, so nothing that was typed can end the quotes.
const quote = (term) => `"${term}"`;
const anyOf = (queries) => `(${queries.join(' OR ')})`;
const allOf = (queries) => `(${[...new Set(queries)].join(' AND ')})`;

function inNameQuery(word) {
  if (word.length < MIN_INFIX_LENGTH) return quote(startTerm('^', word));
  const runs = [word.slice(-RUN_LENGTH)];
  for (let at = 0; at + RUN_LENGTH < word.length; at += RUN_LENGTH) {
    runs.push(word.slice(at, at + RUN_LENGTH));
  }
  return allOf(runs.map(quote));
}

/** Words like "de" and "la" cost the index most and, beside two longer ones, narrow least. */
export function tellingWords(words) {
  const telling = words.filter((word) => word.length >= MIN_INFIX_LENGTH || /\d/.test(word));
  // The last word is still being typed, so it counts however short it is.
  return [...new Set(telling.length < 2 ? words : [...telling, words.at(-1)])];
}

/** Each word is in a name, or gives the kind or the town, and not all give the town. */
export function everyWordQuery(words) {
  const kindQueries = (word) => kindsCalled(word).map((kind) => quote(`#${kind}`));
  const own = words.map((word) => anyOf([inNameQuery(word), ...kindQueries(word)]));
  if (words.length === 1) return own[0];
  const ownOrTown = words.map((word, i) => anyOf([own[i], quote(startTerm('@', word))]));
  return allOf([...ownOrTown, anyOf(own)]);
}

/** Each word starts a word of a name. */
export const wordStartsQuery = (words) =>
  allOf(words.flatMap((word) => [quote(startTerm('^', word)), inNameQuery(word)]));

export const wholeNameQuery = (words) => quote(wholeNameTerm(words));

/** Narrows a query to the four cells nearest to a place. */
export function nearbyQuery(query, place, zoom) {
  const shifts = [-0.5, 0.5];
  const cells = shifts.flatMap((x) => shifts.map((y) => cellTerm(place, zoom, x, y)));
  return allOf([anyOf(cells.map(quote)), query]);
}

/** Places with a piece in a map tile, which must be no smaller than the smallest cell. */
export function tileQuery(zoom, x, y) {
  const across = 2 ** (CELL_ZOOMS[0] - zoom);
  const within = (start) => Array.from({ length: across }, (_, i) => start * across + i);
  const cells = within(x).flatMap((column) => within(y).map((row) => `${column}/${row}`));
  return anyOf(cells.map((cell) => quote(`${CELL_ZOOMS[0]}/${cell}`)));
}
