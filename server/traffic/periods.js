import { shiftDate } from '@tarnway/core/sky/clock';

/** @typedef {[number, number]} Period From one instant to another. An open end is infinite. */

/** Hours that recur are worked out for these days around the reading. */
const DAYS = { before: 1, after: 14 };
const ENDS_IN_ZONE = /(Z|[+-]\d\d:\d\d)$/;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** From two ISO times, of which either may be missing. */
export const periodBetween = (start, end) => [
  start ? Date.parse(start) : -Infinity,
  end ? Date.parse(end) : Infinity,
];

export const periodWithin = (outer, [fromMs, toMs]) => [
  Math.max(fromMs, outer[0]),
  Math.min(toMs, outer[1]),
];

/** From a text that starts with `hh:mm`. */
export function minutesOf(time) {
  const [hours, minutes] = time.split(':');
  return 60 * Number(hours) + Number(minutes);
}

/**
 * The same hours on some days of the week, counted from Sunday as 0. They may run past midnight.
 *
 * @param {{from: string, to: string, weekdays: number[]}} hours
 * @param {{clock: import('@tarnway/core/sky/clock').Clock, nowMs: number}} reading
 * @returns {Period[]}
 */
export function recurringPeriods({ from, to, weekdays }, { clock, nowMs }) {
  const instantOf = (date, time) =>
    ENDS_IN_ZONE.test(time)
      ? Date.parse(`${date}T${time}`)
      : clock.instantOf(date, minutesOf(time));
  const daysLater = minutesOf(to) > minutesOf(from) ? 0 : 1;
  const today = clock.dateAt(nowMs);
  return Array.from({ length: DAYS.before + DAYS.after }, (_, n) =>
    shiftDate(today, n - DAYS.before),
  )
    .filter((date) => weekdays.includes(new Date(date).getUTCDay()))
    .map((date) => [instantOf(date, from), instantOf(shiftDate(date, daysLater), to)]);
}

/** In order, with those that touch made one. Throws if a time could not be read. */
export function joinPeriods(periods) {
  if (periods.flat().some(Number.isNaN)) throw new Error('A record has an unreadable time');
  const joined = [];
  for (const [fromMs, toMs] of periods.toSorted((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (fromMs >= toMs) continue;
    if (last && fromMs <= last[1]) last[1] = Math.max(last[1], toMs);
    else joined.push([fromMs, toMs]);
  }
  return joined;
}
