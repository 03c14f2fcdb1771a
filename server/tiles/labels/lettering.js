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
/** One more than the highest code point, so that two letters make one number. */
const CODE_POINTS = 0x110000;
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
    ruler.measureText(String.fromCodePoint(...codes)).width / MEASURED_PX;
  const widthOf = remember(measure);
  const kerningOf = remember((pair) => {
    const [first, second] = [Math.floor(pair / CODE_POINTS), pair % CODE_POINTS];
    return measure(first, second) - widthOf(first) - widthOf(second);
  });
  return { family, widthOf, kerningOf };
});

function cutLetter(letter, font, size, haloWidth) {
  const baseline = Math.round(BASELINE_DROP * size);
  const room = 1.2 * size;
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
 * @property {{sign: import('./signs.js').Sign, middle: number}[]} letters Each with how far its
 *   middle lies from the start.
 */

const alphabetOf = remember((key) => {
  const [face, size, haloWidth] = JSON.parse(key);
  const font = `${size}px "${faceNamed(face).family}"`;
  return remember((code) => cutLetter(String.fromCodePoint(code), font, size, haloWidth));
});

/**
 * @param {{face: keyof typeof FACES, size: number, haloWidth: number, spacing: number}} type In pixels.
 * @returns {(text: string) => SetText}
 */
export function createTypesetter({ face, size, haloWidth, spacing }) {
  const { widthOf, kerningOf } = faceNamed(face);
  const signOf = alphabetOf(JSON.stringify([face, size, haloWidth]));
  return (text) => {
    const letters = [];
    let width = 0;
    let previous = 0;
    for (const letter of text) {
      const code = letter.codePointAt(0);
      if (previous) width += kerningOf(previous * CODE_POINTS + code) * size + spacing;
      const advance = widthOf(code) * size;
      letters.push({ sign: signOf(code), middle: width + advance / 2 });
      width += advance;
      previous = code;
    }
    return { width, size, letters };
  };
}
