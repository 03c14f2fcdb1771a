const LONGEST_NAME = 48;
/** What the map's font holds, and what can be set a letter at a time. */
const DRAWABLE =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\u0020-\u007e\u00a0-\u02ff\u2010-\u2027\u2116]+$/u;
const NAME_KEYS = ['name', 'name:latin', 'int_name', 'name:en'];

/** A tag's value as it can stand on the map, or undefined. */
function drawableText(value, longest = LONGEST_NAME) {
  const text = value?.normalize('NFC').replace(/\s+/g, ' ').trim();
  return text && text.length <= longest && DRAWABLE.test(text) ? text : undefined;
}

export function mapNameOf(tags) {
  if (tags.name === undefined) return undefined;
  return NAME_KEYS.map((key) => drawableText(tags[key])).find(Boolean);
}

const LONGEST_NUMBER = 7;

/** A road's or route's first number, if it is short enough for a shield. */
export const shieldTextOf = (tags) => drawableText(tags.ref?.split(';')[0], LONGEST_NUMBER);

/**
 * @template T
 * @param {[string, string, T][]} rows A key, its values with spaces between, and what they mean.
 * @returns {(tags: Record<string, string>) => T | undefined} Keys count in the order they first appear.
 */
export function tagTable(rows) {
  const byKey = new Map(rows.map(([key]) => [key, new Map()]));
  for (const [key, values, meaning] of rows) {
    for (const value of values.split(' ')) byKey.get(key).set(value, meaning);
  }
  const keys = [...byKey.keys()];
  return (tags) => {
    const found = keys.find((key) => key in tags && byKey.get(key).has(tags[key]));
    return found && byKey.get(found).get(tags[found]);
  };
}
