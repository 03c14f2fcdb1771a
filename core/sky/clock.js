import { DAY_MS, MINUTE_MS } from '../units.js';

/**
 * The time on the wall in one zone. A date is text such as `2027-03-28`, and an instant is
 * milliseconds since 1970.
 *
 * @typedef {object} Clock
 * @property {(atMs: number) => string} dateAt
 * @property {(atMs: number) => number} minutesAt What the clock shows, as minutes from 00:00.
 * @property {(atMs: number) => string} timeText Such as `07:05`, to the nearest minute.
 * @property {(atMs: number) => string} stampText Such as `2027-03-28 07:04:51`.
 * @property {(atMs: number) => string} offsetText Such as `UTC+5:45`.
 * @property {(date: string, minutes: number) => number} instantOf
 * @property {(date: string) => Span} daySpan It lasts 23 or 25 hours when the clocks change.
 *
 * @typedef {[number, number]} Span From one instant to a later one.
 */

export const DAY_MINUTES = 24 * 60;
const WEEK_MS = 7 * DAY_MS;

/** Hermes accepts only the names that the phone lists, and many phones list these older ones. */
const FORMER_NAMES = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

const FIELDS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

const isoText = (ms) => new Date(ms).toISOString();

export const shiftDate = (date, days) => isoText(Date.parse(date) + days * DAY_MS).slice(0, 10);

/** Reads the digits of a plain `format`, since Hermes gets parts and offset names wrong. */
function offsetReader(timeZone) {
  let formatter;
  try {
    formatter = new Intl.DateTimeFormat('en-US', { ...FIELDS, timeZone });
  } catch {
    return FORMER_NAMES[timeZone] ? offsetReader(FORMER_NAMES[timeZone]) : null;
  }
  return (atMs) => {
    const [month, day, year, hour, minute] = formatter.format(atMs).match(/\d+/g).map(Number);
    const wallMs = Date.UTC(year, month - 1, day, hour % 24, minute);
    return wallMs - Math.floor(atMs / MINUTE_MS) * MINUTE_MS;
  };
}

/** Intl is slow on a phone, so it is asked once for each week in which the clocks don't change. */
function askingWeekly(readOffsetMs) {
  const offsets = new Map();
  function offsetAtStartOf(week) {
    if (!offsets.has(week)) offsets.set(week, readOffsetMs(week * WEEK_MS));
    return offsets.get(week);
  }
  return (atMs) => {
    const week = Math.floor(atMs / WEEK_MS);
    const offsetMs = offsetAtStartOf(week);
    return offsetMs === offsetAtStartOf(week + 1) ? offsetMs : readOffsetMs(atMs);
  };
}

/**
 * @param {string} zone An IANA name.
 * @param {number} lon Where the phone doesn't know the zone, the clock keeps ship's time there.
 * @returns {Clock}
 */
export function createClock(zone, lon) {
  const shipOffsetMs = Math.round(lon / 15) * 60 * MINUTE_MS;
  const offsetAt = askingWeekly(offsetReader(zone) ?? (() => shipOffsetMs));
  const wallAt = (atMs) => atMs + offsetAt(atMs);
  const minutesAt = (atMs) => (((wallAt(atMs) % DAY_MS) + DAY_MS) % DAY_MS) / MINUTE_MS;

  /** A time that comes twice is its first. One that is skipped moves on with the clocks. */
  function instantOf(date, minutes) {
    const wallMs = Date.parse(date) + minutes * MINUTE_MS;
    const guesses = [-DAY_MS, DAY_MS].map((awayMs) => wallMs - offsetAt(wallMs + awayMs));
    return guesses.find((atMs) => wallAt(atMs) === wallMs) ?? guesses[0];
  }

  return {
    minutesAt,
    instantOf,
    dateAt: (atMs) => isoText(wallAt(atMs)).slice(0, 10),
    daySpan: (date) => [instantOf(date, 0), instantOf(date, DAY_MINUTES)],
    stampText: (atMs) => isoText(wallAt(atMs)).slice(0, 19).replace('T', ' '),
    timeText(atMs) {
      const minutes = Math.round(minutesAt(atMs));
      return minutes === DAY_MINUTES ? '24:00' : isoText(minutes * MINUTE_MS).slice(11, 16);
    },
    offsetText(atMs) {
      const offsetMs = offsetAt(atMs);
      const size = isoText(Math.abs(offsetMs)).slice(11, 16);
      return `UTC${offsetMs < 0 ? '-' : '+'}${size.replace(/^0|:00$/g, '')}`;
    },
  };
}
