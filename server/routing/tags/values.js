/**
 * Turns `{paved: 'asphalt concrete'}` into a Map from each word to its key. A Map, unlike an
 * object, has no answer for a tag whose value is `constructor`.
 */
export function wordTable(wordsByKey, toValue = String) {
  const pairs = Object.entries(wordsByKey).flatMap(([key, words]) =>
    words.split(/\s+/).map((word) => [word, toValue(key)]),
  );
  return new Map(pairs);
}

/** True, or else undefined, which leaves the field out of the stored way. */
export const flag = (condition) => (condition ? true : undefined);

export const isSet = (value) => flag(value !== undefined && value !== 'no');

export const isLadder = (tags) => tags.highway === 'ladder' || isSet(tags.ladder);

const DIRECTIONS = wordTable({ 1: 'yes true 1', [-1]: '-1 reverse', 0: 'no false 0' }, Number);

/** 1 or -1 for a one-way tag's direction, 0 for both ways, and undefined if it does not say. */
export const readOneway = (value) => DIRECTIONS.get(value);

/** The hardest level in a grade such as `2`, `3+` or `1-2`. */
export function readLevel(value) {
  const digits = value?.match(/[0-6]/g);
  return digits ? Math.max(...digits) : undefined;
}
