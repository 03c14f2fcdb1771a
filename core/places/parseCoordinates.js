import { isOnEarth } from '../geo/bbox.js';

const GEO_LINK = /^geo:(?:0,0\?q=)?([-+]?[\d.]+),\s*([-+]?[\d.]+)/i;
const AXIS_LABEL = /\b(?:lat(?:itude)?|lon(?:g|gitude)?|lng)\b\s*[:=]?/gi;
const LONGITUDE_FIRST = /^\W*l(?:on|ng)/i;

// A number with the mark that follows it, a compass letter, or what stands between the two angles.
const TOKEN = /([-+]?\d+(?:\.\d+)?)\s*([°'"]?)|([NSEW])|([,;/])|\S/g;
const UNIT_MARKS = ['°', "'", '"'];
const SUBUNITS = 60;
/** Twice a letter with degrees, minutes and seconds, and a comma between them. */
const MAX_TOKENS = 9;
/** A decimal, a degree sign or two compass letters. */
const SIGN_OF_COORDINATES = /\d\.\d|°|[NS].*[EW]|[EW].*[NS]/;

/** Settles the many ways to write the marks. O is left alone: east in German, west in French. */
function tidy(text) {
  return text
    .replace(AXIS_LABEL, ' ')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[():]/g, ' ')
    .toUpperCase();
}

/** Where there is no point, a comma between digits is a decimal one. */
function withDecimalPoints(text) {
  return text.includes('.') ? text : text.replace(/(\d),(\d+)/g, '$1.$2');
}

function tokensOf(text) {
  return Array.from(text.matchAll(TOKEN), ([, digits, mark, letter, divider]) => ({
    digits,
    mark,
    letter,
    divider,
  }));
}

/** Only the last number may have decimals, only the first a sign, and a mark must suit its place. */
function fitsPlace({ digits, mark }, place, numbers) {
  if (!digits || (mark && mark !== UNIT_MARKS[place])) return false;
  if (digits.includes('.') && place < numbers.length - 1) return false;
  return place === 0 || (/^\d/.test(digits) && Number(digits) < SUBUNITS);
}

/** Degrees, then perhaps minutes and seconds, with a compass letter before or after them. */
function readAngle(tokens) {
  const compass = [tokens[0], tokens[tokens.length - 1]].find((token) => token?.letter);
  const numbers = tokens.filter((token) => token !== compass);
  if (numbers.length === 0 || numbers.length > UNIT_MARKS.length) return null;
  if (!numbers.every(fitsPlace)) return null;
  const letter = compass?.letter ?? '';
  const size = numbers.reduce((sum, { digits }, i) => sum + Math.abs(digits) / SUBUNITS ** i, 0);
  const isNegative = numbers[0].digits.startsWith('-') || /[SW]/.test(letter);
  return {
    degrees: isNegative ? -size : size,
    letter,
    parts: numbers.length,
    mark: numbers[0].mark,
  };
}

const onEarth = (lat, lon) => (isOnEarth([lon, lat]) ? { lat, lon } : null);

function placeOf([first, second], isLongitudeFirst) {
  const isSwapped = isLongitudeFirst || /[EW]/.test(first.letter) || /[NS]/.test(second.letter);
  const [lat, lon] = isSwapped ? [second, first] : [first, second];
  if (/[EW]/.test(lat.letter) || /[NS]/.test(lon.letter)) return null;
  return onEarth(lat.degrees, lon.degrees);
}

/** Cuts the tokens into two angles in the same notation. In doubt, the halves are of equal length. */
function splitInTwo(tokens) {
  const pairs = tokens
    .map((token, at) => [tokens.slice(0, at), tokens.slice(token.divider ? at + 1 : at)])
    .map((halves) => halves.map(readAngle))
    .filter(([a, b]) => a && b && a.mark === b.mark && a.letter.length === b.letter.length);
  return pairs.length === 1 ? pairs[0] : pairs.find(([a, b]) => a.parts === b.parts);
}

/**
 * Reads a position as people type or paste it: `47.1, 9.6`, `47,1 9,6`, `N 47° 06.1 E 9° 36.5`,
 * `47°06'07"N 9°36'30"E` or a `geo:` link. Latitude comes first unless letters say otherwise.
 *
 * @returns {{lat: number, lon: number} | null} Null for any other text. Bare whole numbers such
 *   as `12 14` are more likely the start of a name.
 */
export function parseCoordinates(text) {
  const link = GEO_LINK.exec(text.trim());
  if (link) return onEarth(Number(link[1]), Number(link[2]));
  const tidied = withDecimalPoints(tidy(text));
  if (!SIGN_OF_COORDINATES.test(tidied)) return null;
  const tokens = tokensOf(tidied);
  const angles = tokens.length <= MAX_TOKENS && splitInTwo(tokens);
  return angles ? placeOf(angles, LONGITUDE_FIRST.test(text)) : null;
}
