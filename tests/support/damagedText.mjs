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
