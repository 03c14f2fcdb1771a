import { clamp } from '@tarnway/core/numbers';
import { pointsEvery, skyPointOf } from '@tarnway/core/sky/paths';
import { COMPASS_POINTS } from '../skyWords';
import { spotIn } from './skyFrame';

/**
 * @typedef {object} Caption
 * @property {'compass' | 'event' | 'hour' | 'level'} kind
 * @property {string} text
 * @property {number} x Of its middle.
 * @property {number} y
 * @property {import('@tarnway/core/sky/paths').Body} [body]
 */

export const COMPASS_HEIGHT = 22;
export const CAPTION_HEIGHT = 18;
export const CAPTION_WIDTHS = { compass: 26, event: 46, hour: 20, level: 28 };
const HOUR_OFFSET = 13;
const EVENT_OFFSET = 19;
const EVENT_GAP = 4;

/** The altitudes that get a grid line. */
export function levelsIn({ topDeg }) {
  const stepDeg = topDeg > 45 ? 20 : 10;
  return Array.from({ length: Math.floor(topDeg / stepDeg) + 1 }, (_, i) => i * stepDeg);
}

/** A dot for each full hour in the open sky, with its caption on the outer side of the arc. */
function hourMarks(frame, { clock, skyline }, day, body) {
  const points = pointsEvery(60, day[body].path).filter(
    ({ azimuth, altitudeDeg }) => altitudeDeg > (skyline?.altitudeAt(azimuth) ?? 0),
  );
  return points.map((point) => {
    const dot = spotIn(frame, point);
    const outward = Math.atan2(dot.y - frame.height, dot.x - frame.width / 2);
    const x = dot.x + HOUR_OFFSET * Math.cos(outward);
    const y = dot.y + HOUR_OFFSET * Math.sin(outward);
    const text = point.atMs === day.span[1] ? '24' : clock.timeText(point.atMs).slice(0, 2);
    return { kind: 'hour', body, dot, x, y, text };
  });
}

/** A dot where a body rises and where it sets, with the time on the ground below it. */
function eventMarks(frame, { place, clock }, day, body) {
  const { rise, set } = day[body].terrain ?? day[body].plain;
  const events = [rise, set].filter((event) => !event.absence);
  const marks = events.map(({ atMs }) => {
    const dot = spotIn(frame, skyPointOf(body, place, atMs));
    const text = clock.timeText(atMs);
    return { kind: 'event', body, dot, x: dot.x, y: dot.y + EVENT_OFFSET, text };
  });
  if (marks.length < 2) return marks;
  const [left, right] = marks.sort((a, b) => a.x - b.x);
  const shift = Math.max(CAPTION_WIDTHS.event + EVENT_GAP - (right.x - left.x), 0) / 2;
  return [
    { ...left, x: left.x - shift },
    { ...right, x: right.x + shift },
  ];
}

/** Of captions that would overlap, the earlier one stays. */
function withoutClashes(frame, captions) {
  const halfOf = (caption) => CAPTION_WIDTHS[caption.kind] / 2;
  const kept = [];
  for (const { x, ...caption } of captions) {
    if (x < 0 || x > frame.width || caption.y < CAPTION_HEIGHT / 2) continue;
    const insideX = clamp(x, halfOf(caption), frame.width - halfOf(caption));
    const clashes = (other) =>
      Math.abs(other.x - insideX) < halfOf(other) + halfOf(caption) - 2 &&
      Math.abs(other.y - caption.y) < CAPTION_HEIGHT - 4;
    if (!kept.some(clashes)) kept.push({ ...caption, x: insideX });
  }
  return kept;
}

/** The `dots` on the paths, and the Captions that there is room for. */
export function markSky(frame, outlook, day, view) {
  const [main, other] = view === 'moon' ? ['moon', 'sun'] : ['sun', 'moon'];
  const events = eventMarks(frame, outlook, day, main);
  const hours = [main, other].flatMap((body) => hourMarks(frame, outlook, day, body));
  const compass = COMPASS_POINTS.map((text, i) => ({
    kind: 'compass',
    text,
    x: frame.x(i * 45),
    y: frame.height - COMPASS_HEIGHT / 2,
  }));
  const levels = levelsIn(frame).map((degrees) => ({
    kind: 'level',
    text: `${degrees}°`,
    x: 18,
    y: frame.y(degrees) - 8,
  }));
  return {
    dots: [...hours, ...events],
    captions: withoutClashes(frame, [...events, ...compass, ...levels, ...hours]),
  };
}
