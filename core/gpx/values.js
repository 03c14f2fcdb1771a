import { notGpx } from './limits.js';

const TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const USUAL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/;
const QUOTED_CHARS = 24;
/** Some receivers write a huge number for a height that they do not know. */
const HIGHEST_M = 100_000;

/** NaN for anything but a number. Some programs write the decimal comma of their language. */
function readNumber(text = '') {
  return Number(text) || (text.trim() ? Number(text.replace(',', '.')) : NaN);
}

function readDegrees(text, limit, label) {
  const degrees = readNumber(text);
  if (Math.abs(degrees) <= limit) return degrees;
  const found = text ? `the ${label} "${text.slice(0, QUOTED_CHARS)}"` : `no ${label}`;
  throw notGpx(`a point has ${found}`);
}

export function readPlace({ lat, lon }) {
  return { lat: readDegrees(lat, 90, 'latitude'), lon: readDegrees(lon, 180, 'longitude') };
}

/** Metres, or undefined where the text is no height. */
export function readHeight(text) {
  const heightM = readNumber(text);
  return Math.abs(heightM) < HIGHEST_M ? heightM : undefined;
}

/** An ISO time in UTC, or undefined. GPX times without a zone are UTC, never the phone's zone. */
export function readTime(text) {
  if (USUAL_TIME.test(text) && Date.parse(text)) return `${text.slice(0, -1)}.000Z`;
  const parts = TIME.exec(text.trim());
  if (!parts) return undefined;
  const [, day, minute, second = ':00', fraction = '', zoneHours, zoneMinutes = '00'] = parts;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const iso = `${day}T${minute}${second}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`;
  const timeMs = Date.parse(iso);
  if (Number.isNaN(timeMs)) return undefined;
  return zoneHours ? new Date(timeMs).toISOString() : iso;
}
