import { foldText, spellingsOf } from '@tarnway/core/places/fold';
import { dateOf } from '../services/savedLines';
import { ACTIVITY_LOOKS } from '../ui/activityLooks';

const SORT_KEYS = { date: dateOf, distance: (summary) => summary.distanceM };

/** Folding is slow, and a summary never changes, so each is folded once. */
const searchTexts = new WeakMap();

function searchTextOf(summary) {
  if (!searchTexts.has(summary)) {
    const text = `${summary.name} ${ACTIVITY_LOOKS[summary.activity].label}`;
    searchTexts.set(summary, spellingsOf(text).join(' '));
  }
  return searchTexts.get(summary);
}

/** The summaries whose name or activity holds every word of the query. */
export function matching(summaries, query) {
  const typed = query.trim();
  if (!typed) return summaries;
  const folded = foldText(typed);
  if (!folded) return summaries.filter(({ name }) => name.includes(typed));
  const words = folded.split(' ');
  return summaries.filter((summary) => words.every((word) => searchTextOf(summary).includes(word)));
}

/** @param {{by: 'date' | 'distance', isAscending: boolean}} order */
export function inOrder(summaries, { by, isAscending }) {
  const keyOf = SORT_KEYS[by];
  const sign = isAscending ? 1 : -1;
  return Array.from(summaries, (summary) => ({ summary, key: keyOf(summary) }))
    .sort((a, b) => sign * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({ summary }) => summary);
}
