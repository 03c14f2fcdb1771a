import { DAY_MINUTES, shiftDate } from './clock.js';
import { DARK_BELOW_DEG, PLAIN_HORIZON_DEG, secondsIn, spansAbove, tracePath } from './paths.js';

/**
 * @typedef {object} YearDay Its spans are `[from, to]` in minutes on the clock.
 * @property {string} date
 * @property {number[][]} light From first to last light.
 * @property {number[][]} up The sun is above a level horizon.
 * @property {number[][]} direct The sun is above the skyline.
 * @property {number} directSunS
 */

const STEP_MINUTES = 5;

/** A job that answers a YearDay for each day of a `year`, at an Outlook with a skyline. */
export function* sunYearJob({ outlook: { place, clock, skyline }, year }) {
  const days = [];
  for (let date = `${year}-01-01`; date.startsWith(year); date = shiftDate(date, 1)) {
    const span = clock.daySpan(date);
    const path = tracePath('sun', place, span, STEP_MINUTES);
    const minutesAt = (atMs) => (atMs === span[1] ? DAY_MINUTES : clock.minutesAt(atMs));
    const onClock = (spans) => spans.map((ends) => ends.map(minutesAt));
    const direct = spansAbove(path, skyline.altitudeAt);
    days.push({
      date,
      light: onClock(spansAbove(path, () => DARK_BELOW_DEG)),
      up: onClock(spansAbove(path, () => PLAIN_HORIZON_DEG)),
      direct: onClock(direct),
      directSunS: secondsIn(direct),
    });
    yield days.length / 366;
  }
  return days;
}
