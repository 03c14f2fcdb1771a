import { bboxCenter, bboxOfLine } from '../geo/bbox.js';
import { worldPoint } from '../geo/mercator.js';
import { ringContains } from '../geo/polygon.js';
import { inBatches } from '../jobs/runInSlices.js';
import { matchQuality, queryReadings, searchableText } from './nameMatch.js';

/**
 * @typedef {object} BookmarkEntry A bookmark, with what drawing, sorting and searching it need.
 * @property {object} bookmark
 * @property {number} x See `worldPoint`.
 * @property {number} y
 * @property {number[] | null} bbox Null for a point.
 * @property {string} names See `searchableText`.
 * @property {string} sortKey
 */

const BOOKMARKS_PER_BATCH = 200;
const SORTED_DIGITS = 8;

/** Where a bookmark's pin stands: for an area, in its middle or else on its first corner. */
export function bookmarkSpot({ shape, coords }) {
  const [lon, lat, ele] = coords[0];
  if (shape === 'point') return { lat, lon, ele };
  const middle = bboxCenter(bboxOfLine(coords));
  return ringContains(coords, middle) ? middle : { lat, lon };
}

/** So that a change to one bookmark does not fold the names of all the others again. */
const knownEntries = new WeakMap();

function entryOf(bookmark) {
  if (!knownEntries.has(bookmark)) {
    const { x, y } = worldPoint(bookmarkSpot(bookmark));
    const bbox = bookmark.shape === 'polygon' ? bboxOfLine(bookmark.coords) : null;
    const names = searchableText([bookmark.name]);
    // "Camp", then "Camp 2", then "Camp 10".
    const sortKey = names
      .split('|')[1]
      .replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGITS, '0'));
    knownEntries.set(bookmark, { bookmark, x, y, bbox, names, sortKey });
  }
  return knownEntries.get(bookmark);
}

/** A job that gives the BookmarkEntry of each bookmark, sorted by name. */
export function* indexBookmarks(bookmarks) {
  const entries = [];
  yield* inBatches(bookmarks.length, BOOKMARKS_PER_BATCH, (start, end) =>
    entries.push(...bookmarks.slice(start, end).map(entryOf)),
  );
  return entries.sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey)));
}

/** The entries whose `names` fit what was typed, the best first. */
export function matchNames(entries, query) {
  const qualities = new Map();
  for (const words of queryReadings(query)) {
    for (const entry of entries) {
      const quality = entry.names.includes(words[0]) ? matchQuality(words, entry) : 0;
      if (quality > 0) qualities.set(entry, Math.max(quality, qualities.get(entry) ?? 0));
    }
  }
  return [...qualities].sort((a, b) => b[1] - a[1]).map((match) => match[0]);
}
