/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** How people write these letters on a keyboard that lacks them. */
const DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const DIGRAPH_LETTER = new RegExp(`[${Object.keys(DIGRAPHS).join('')}]`, 'g');
/** This many such letters in a name vary freely. Any more follow the last of them. */
const MAX_FREE_LETTERS = 3;

const SAINT = /\b(sankt|saint|sint)\b/g;

// Accents, soft hyphens, the dot in Catalan "l·l", and the apostrophe in "Arthur's Seat".
const SILENT = /[\u0300-\u036f]|[\u00ad·]|['’](?=s\b)/g;
const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Lower-case words without accents or punctuation, with one space between them. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .replace(BETWEEN_WORDS, ' ')
    .trim();
}

/** The folded ways to type a text, from `sankt jorg` first to `st joerg` last. Some may repeat. */
export function spellingsOf(text) {
  const lower = text.normalize('NFC').toLowerCase();
  const freeLetters = Math.min(lower.match(DIGRAPH_LETTER)?.length ?? 0, MAX_FREE_LETTERS);
  return Array.from({ length: 2 ** freeLetters }, (_, choices) => {
    let seen = 0;
    const spell = (letter) => {
      const isSpeltOut = (choices >> Math.min(seen++, freeLetters - 1)) & 1;
      return isSpeltOut ? DIGRAPHS[letter] : letter;
    };
    const folded = foldText(lower.replace(DIGRAPH_LETTER, spell));
    return [folded, folded.replace(SAINT, 'st')];
  }).flat();
}
