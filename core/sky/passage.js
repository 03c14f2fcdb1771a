import { PLAIN_HORIZON_DEG, spansAbove } from './paths.js';

/**
 * How the sun or the moon passes over a horizon in one day.
 *
 * @typedef {object} Passage
 * @property {SkyEvent} rise
 * @property {SkyEvent} set It comes before `rise` if the body was up at midnight.
 * @property {import('./clock.js').Span[]} spans When it is in view.
 * @property {import('./clock.js').Span[]} breaks When it is behind a peak, and will return.
 *
 * @typedef {{atMs: number} | {absence: Absence}} SkyEvent
 * @typedef {'upAllDay' | 'downAllDay' | 'hiddenByTerrain' | 'alreadyUp' | 'stillUp'} Absence
 */

/** @type {Record<Absence, string>} */
export const ABSENCE_TEXTS = {
  upAllDay: 'Up all day',
  downAllDay: 'Down all day',
  hiddenByTerrain: 'Hidden by terrain',
  alreadyUp: 'Rose the day before',
  stillUp: 'Sets after midnight',
};

/** The same, for first and last light. */
export const LIGHT_ABSENCE_TEXTS = {
  upAllDay: 'Light all night',
  downAllDay: 'Dark all day',
  alreadyUp: 'Light at midnight',
  stillUp: 'Light at midnight',
};

const both = (absence) => ({ rise: { absence }, set: { absence } });
const eventOr = (atMs, absence) => (atMs === undefined ? { absence } : { atMs });

/** The instants at which a path stops sinking and starts to climb. */
function lowestMoments(path) {
  const isLowest = ({ altitudeDeg }, i) =>
    altitudeDeg <= path[i - 1]?.altitudeDeg && altitudeDeg < path[i + 1]?.altitudeDeg;
  return path.filter(isLowest).map((point) => point.atMs);
}

/** @returns {Passage} That of a day's path over the line `altitudeAt(azimuth)`. */
export function passageOver(path, altitudeAt) {
  const spans = spansAbove(path, altitudeAt);
  if (spans.length === 0) {
    const isEverUp = path.some((point) => point.altitudeDeg > PLAIN_HORIZON_DEG);
    return { spans, breaks: [], ...both(isEverUp ? 'hiddenByTerrain' : 'downAllDay') };
  }

  // A gap in which the body is at its lowest is its night. Any other is a peak in the way.
  const nights = spans.length > 1 ? lowestMoments(path) : [];
  const breaks = spans
    .slice(1)
    .map(([returnMs], i) => [spans[i][1], returnMs])
    .filter(([from, to]) => !nights.some((atMs) => atMs >= from && atMs <= to));
  const passedOver = new Set([path[0].atMs, path.at(-1).atMs, ...breaks.flat()]);
  const eventsAt = (end) => spans.map((span) => span[end]).filter((ms) => !passedOver.has(ms));
  const riseMs = eventsAt(0)[0];
  const setMs = eventsAt(1).at(-1);
  if (riseMs === undefined && setMs === undefined) return { spans, breaks, ...both('upAllDay') };
  return { spans, breaks, rise: eventOr(riseMs, 'alreadyUp'), set: eventOr(setMs, 'stillUp') };
}
