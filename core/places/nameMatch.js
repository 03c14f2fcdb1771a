import { foldText, spellingsOf } from './fold.js';
import { PLACE_KINDS } from './kinds.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** A shorter word must start a word of the name, or two letters would find nearly everything. */
export const MIN_INFIX_LENGTH = 3;

const QUALITY = { whole: 1, kind: 0.75, opening: 0.7, wordStart: 0.6, infix: 0.4 };
const FINISHED_WORD_BONUS = 0.1;
const SHARE_WITH_TOWN_OR_KIND = 0.8;

/** Folds names into the one text that is searched: `| pfalzerhutte | pfaelzerhuette |`. */
export function searchableText(names) {
  return `| ${[...new Set(names.flatMap(spellingsOf))].join(' | ')} |`;
}

/**
 * What someone typed, as lists of folded words. There are two lists where it has umlauts, so that
 * "Müller" also finds "Mueller", and none where it has no letter or digit.
 */
export function queryReadings(query) {
  const spellings = spellingsOf(query);
  const distinct = [...new Set([spellings[0], spellings[spellings.length - 1]])];
  return distinct.filter(Boolean).map((spelling) => spelling.split(' '));
}

/** What a searchable text must hold for the word to match at all. */
export const needleOf = (word) => (word.length < MIN_INFIX_LENGTH ? ` ${word}` : word);

const singular = (word) => word.replace(/(...)s$/, '$1');

const KINDS_BY_WORD = new Map();
for (const [kind, { label, aliases = '' }] of Object.entries(PLACE_KINDS)) {
  const words = foldText(`${label} ${aliases}`).split(' ');
  for (const word of words.filter(({ length }) => length >= MIN_INFIX_LENGTH).map(singular)) {
    KINDS_BY_WORD.set(word, [...(KINDS_BY_WORD.get(word) ?? []), kind]);
  }
}

/** The kinds of place that a word such as "huts" asks for. */
export const kindsCalled = (word) => KINDS_BY_WORD.get(singular(word)) ?? [];

/** "Triesen" fits Triesen better than it fits Triesenberg. */
function finishBonus(text, words) {
  return text.includes(`${words[words.length - 1]} `) ? FINISHED_WORD_BONUS : 0;
}

function qualityInName(text, words) {
  const phrase = words.join(' ');
  if (text.includes(`| ${phrase} |`)) return QUALITY.whole;
  const bonus = finishBonus(text, words);
  if (text.includes(`| ${phrase}`)) return QUALITY.opening + bonus;
  const startsWords = words.every((word) => text.includes(` ${word}`));
  return (startsWords ? QUALITY.wordStart : QUALITY.infix) + bonus;
}

/**
 * How well words fit a place, from 0 (not at all) to 1 (its whole name). Words that are not in its
 * name may give its kind or its town, as in "restaurant malbun", but the town alone is not enough.
 *
 * @param {string[]} words One of `queryReadings`.
 * @param {{names: string, towns?: string, kind?: string}} place The first two as `searchableText`.
 */
export function matchQuality(words, { names, towns = '', kind }) {
  const inName = words.filter((word) => names.includes(needleOf(word)));
  if (inName.length === words.length) return qualityInName(names, words);
  const isItsKind = (word) => kindsCalled(word).includes(kind);
  const fits = (word) => inName.includes(word) || isItsKind(word) || towns.includes(` ${word}`);
  if (!words.every(fits)) return 0;
  if (inName.length === 0) return words.some(isItsKind) ? QUALITY.kind : 0;
  const others = words.filter((word) => !inName.includes(word));
  return qualityInName(names, inName) * SHARE_WITH_TOWN_OR_KIND + finishBonus(towns, others);
}
