// What the full-text index holds for a place, and how to ask it. It indexes every run of three
// characters, so any part of a word can be found. Four things share its one column, since FTS5
// would have to read every match of a term to filter by column:
//
// - names, in lower case, as `searchableText` frames them;
// - towns, in upper case;
// - the kind, and each map cell that the place lies in, as three private-use characters.
import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';
import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import { kindsCalled, needleOf } from '@tarnway/core/places/nameMatch';

/** In the Alps these cells are about 0.8, 3, 13 and 50 km wide. */
export const CELL_ZOOMS = [15, 13, 11, 9];

const TERM_LENGTH = 3;
const PRIVATE_USE_PLANE = 0xf0000;
const KINDS = Object.keys(PLACE_KINDS);

const codeTerm = (...numbers) => String.fromCodePoint(...numbers.map((n) => PRIVATE_USE_PLANE + n));
const kindTerm = (kind) => codeTerm(0, 0, KINDS.indexOf(kind));

function cellTerm({ lat, lon }, zoom, shiftX = 0, shiftY = 0) {
  const cell = (world, shift) => Math.max(Math.floor(world * 2 ** zoom + shift), 0);
  return codeTerm(zoom, cell(lonToWorldX(lon), shiftX), cell(latToWorldY(lat), shiftY));
}

/** `names` and `towns` are searchable texts. */
export function indexedText({ names, towns, kind, pieces }) {
  const cells = CELL_ZOOMS.flatMap((zoom) => pieces.map((piece) => cellTerm(piece, zoom)));
  return [names, towns.toUpperCase(), kindTerm(kind), ...new Set(cells)].join('');
}

// Folded words hold only letters and digits, so nothing that was typed can end the quotes.
const anyOf = (terms) => `(${terms.map((term) => `"${term}"`).join(' OR ')})`;

/** A name is exactly these words. */
export const wholeNameQuery = (words) => anyOf([`| ${words.join(' ')} |`]);

/** A name holds these words in this order, from the start of a word. */
export const phraseQuery = (words) => anyOf([` ${words.join(' ')}`]);

/** What `matchQuality` accepts, but for single letters, which the index cannot see. */
export function everyWordQuery(words) {
  const visible = [...new Set(words)].filter((word) => needleOf(word).length >= TERM_LENGTH);
  if (visible.length === 0) return phraseQuery(words);
  const ownTerms = (word) => [needleOf(word), ...kindsCalled(word).map(kindTerm)];
  const anyOwnTerm = anyOf(visible.flatMap(ownTerms));
  if (visible.length === 1) return anyOwnTerm;
  const clauses = visible.map((word) => anyOf([...ownTerms(word), ` ${word.toUpperCase()}`]));
  return [...clauses, anyOwnTerm].join(' AND ');
}

/** Narrows a query to the four cells nearest to a place. */
export function nearbyQuery(query, place, zoom) {
  const shifts = [-0.5, 0.5];
  const cells = shifts.flatMap((x) => shifts.map((y) => cellTerm(place, zoom, x, y)));
  return `${anyOf(cells)} AND ${query}`;
}
