import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { cutSign } from './signs.js';
import { remember } from '../remember.js';

const FACES = {
  regular: '400Regular',
  medium: '500Medium',
  bold: '700Bold',
  italic: '500Medium_Italic',
};
/** Letters are measured once at this size, and the widths scaled. */
const MEASURED_PX = 200;
/** One more than the highest character code, so that two letters make one number. */
const CODES = 0x10000;
const SPACE = 32;
/** The baseline lies this share of the size below the middle of a line of text. */
const BASELINE_DROP = 0.34;

const require = createRequire(import.meta.url);

const faceNamed = remember((name) => {
  const family = `Tarnway ${name}`;
  const file = `@expo-google-fonts/noto-sans/${FACES[name]}/NotoSans_${FACES[name]}.ttf`;
  if (!GlobalFonts.has(family)) GlobalFonts.registerFromPath(require.resolve(file), family);
  const ruler = createCanvas(1, 1).getContext('2d');
  ruler.font = `${MEASURED_PX}px "${family}"`;
  ruler.fontVariantLigatures = 'none';
  const measure = (...codes) =>
    ruler.measureText(String.fromCharCode(...codes)).width / MEASURED_PX;
  const widthOf = remember(measure);
  /** How much longer the second of two letters makes a word, with their kerning. */
  const advanceOf = remember((pair) => {
    const first = Math.floor(pair / CODES);
    return measure(first, pair % CODES) - widthOf(first);
  });
  return { family, widthOf, advanceOf };
});

function cutLetter(letter, font, size, haloWidth) {
  const baseline = Math.round(BASELINE_DROP * size);
  const room = 0.75 * size;
  return cutSign([-room, -room, room, room], haloWidth, (context, how) => {
    context.font = font;
    context.textAlign = 'center';
    context[`${how}Text`](letter, 0, baseline);
  });
}

/**
 * @typedef {object} SetText A line of text, set.
 * @property {number} width
 * @property {number} size
 * @property {() => {sign: import('./signs.js').Sign, middle: number}[]} letters Each with how far its
 *   middle lies from the start.
 */

const alphabetOf = remember((key) => {
  const [face, size, haloWidth] = JSON.parse(key);
  const font = `${size}px "${faceNamed(face).family}"`;
  return remember((code) => cutLetter(String.fromCharCode(code), font, size, haloWidth));
});

/**
 * @param {{face: keyof typeof FACES, size: number, haloWidth: number, spacing: number}} type In pixels.
 * @returns {(text: string) => SetText}
 */
export function createTypesetter({ face, size, haloWidth, spacing }) {
  const { widthOf, advanceOf } = faceNamed(face);
  const signOf = alphabetOf(JSON.stringify([face, size, haloWidth]));

  function widthOfText(text, onLetter) {
    let width = 0;
    for (let at = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      const pair = (at === 0 ? SPACE : text.charCodeAt(at - 1)) * CODES + code;
      width += advanceOf(pair) * size + spacing;
      onLetter?.({ sign: signOf(code), middle: width - spacing - (widthOf(code) * size) / 2 });
    }
    return width - spacing;
  }

  function lettersOf(text) {
    const letters = [];
    widthOfText(text, (letter) => letters.push(letter));
    return letters;
  }

  return (text) => ({ width: widthOfText(text), size, letters: () => lettersOf(text) });
}
