import fc from 'fast-check';

const JUNK = ['', ' ', '\n', '\0', '"', "'", '<', '>', '/', '=', '-', '1e999', 'null', '[]', '{}'];

/** An arbitrary of `text` with a few of its words and signs swapped for others, or for junk. */
export function damaged(text, moreJunk = []) {
  const tokens = text.match(/[\w.]+|[^]/g);
  const edit = fc.record({
    at: fc.nat(tokens.length - 1),
    count: fc.constantFrom(0, 1, 1, 1, 3, 8),
    token: fc.constantFrom(...JUNK, ...moreJunk, ...new Set(tokens)),
  });
  const apply = (list, { at, count, token }) => list.toSpliced(at, count, token);
  return fc
    .array(fc.noBias(edit), { minLength: 1, maxLength: 3 })
    .map((edits) => edits.reduce(apply, tokens).join(''));
}

const ODD_VALUES = [
  ...[undefined, null, true, '', ' ', '7', '\0', '\ud800', '__proto__', [], [[]], [null], {}],
  ...[0, -1, 0.5, 90, -90, 180, -180, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e308, { toString: 0 }],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
];

/** An arbitrary of `value` as JSON: mostly well-formed but with odd parts, and else `damaged`. */
export function damagedJson(value) {
  function textWith(swaps) {
    let count = 0;
    const text = JSON.stringify(value, (_key, part) =>
      swaps.has(++count) ? swaps.get(count) : part,
    );
    return { text: text ?? '', count };
  }
  const sound = textWith(new Map());
  const swap = fc.tuple(fc.integer({ min: 1, max: sound.count }), fc.constantFrom(...ODD_VALUES));
  const withOddParts = fc
    .array(fc.noBias(swap), { minLength: 1, maxLength: 2 })
    .map((swaps) => textWith(new Map(swaps)).text);
  return fc.oneof({ arbitrary: withOddParts, weight: 3 }, damaged(sound.text));
}
