import { createCanvas } from '@napi-rs/canvas';
import { remember } from '../remember.js';
import { familyOf, registerFonts } from './fonts.js';
import { cutSign } from './signs.js';

/** Letters are measured once at this size, and the widths scaled. */
const MEASURED_PX = 200;
/** One more than the highest character code, so that two letters make one number. */
const CODES = 0x10000;
const SPACE = 32;
/** The baseline lies this share of the size below the middle of a line of text. */
const BASELINE_DROP = 0.34;

registerFonts();

const faceNamed = remember((face) => {
  const family = familyOf(face);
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
  return { family, ruler, widthOf, advanceOf };
});

function cutLetter(letter, { family, ruler }, size, haloWidth) {
  const measured = ruler.measureText(letter);
  const scale = size / MEASURED_PX;
  const start = (-measured.width * scale) / 2;
  const baseline = Math.round(BASELINE_DROP * size);
  const box = [
    start - measured.actualBoundingBoxLeft * scale,
    baseline - measured.actualBoundingBoxAscent * scale,
    start + measured.actualBoundingBoxRight * scale,
    baseline + measured.actualBoundingBoxDescent * scale,
  ];
  return cutSign(box, haloWidth, (context, how) => {
    context.font = `${size}px "${family}"`;
    context[`${how}Text`](letter, start, baseline);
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
  return remember((code) => cutLetter(String.fromCharCode(code), faceNamed(face), size, haloWidth));
});

/**
 * @param {{face: import('./fonts.js').Face, size: number, haloWidth: number, spacing: number}} type
 *   In pixels.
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
