// The Autobahn API says when works and closures hold only in the German lines of their description.
import { shiftDate } from '@tarnway/core/sky/clock';
import { EVERY_DAY, minutesOf, periodBetween, recurringPeriods } from '../periods.js';

const WEEKDAYS = ['Sonntag', 'Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag'];
const DATE = String.raw`(\d\d\.\d\d\.\d\d)`;
const TIME = String.raw`(\d\d:\d\d)`;

const BEGIN = new RegExp(`^Beginn: ${DATE} um ${TIME}`);
const END = new RegExp(`^Ende: ${DATE} um ${TIME}`);
const OVER_DAYS = new RegExp(`^${DATE} ${TIME}(?: Uhr)? bis zum ${DATE} ${TIME}`);
const ON_ONE_DAY = new RegExp(`^${DATE} von ${TIME} bis ${TIME}`);
const WEEKLY = new RegExp(
  `^Jeden (.+) zwischen dem ${DATE} und dem ${DATE} von ${TIME} bis ${TIME}`,
);
const LIST_HEADING = /Zeiträumen gültig/;
const OTHER_HEADINGS = /^Zeitraum dieser Bauphase|Ende der Gesamtmaßnahme|, seit \d/;

export const isAboutTime = (line) =>
  [BEGIN, END, OVER_DAYS, ON_ONE_DAY, WEEKLY, LIST_HEADING, OTHER_HEADINGS].some((pattern) =>
    pattern.test(line),
  );

const isoDate = (date) => `20${date.split('.').reverse().join('-')}`;

function weeklyPeriods([days, firstDate, lastDate, from, to], reading) {
  const weekdays = EVERY_DAY.filter((day) => days === 'Tag' || days.includes(WEEKDAYS[day]));
  return recurringPeriods({ from, to, weekdays }, reading).filter(([fromMs]) => {
    const date = reading.clock.dateAt(fromMs);
    return date >= isoDate(firstDate) && date <= isoDate(lastDate);
  });
}

/** `future: false` does not mean that a record holds now, so only its times count. */
export function periodsOf({ description, startTimestamp, future }, reading) {
  const found = (pattern) =>
    description.map((line) => line.match(pattern)?.slice(1)).filter(Boolean);
  const instant = (date, time, days = 0) =>
    reading.clock.instantOf(shiftDate(isoDate(date), days), minutesOf(time));

  const listed = [
    ...found(OVER_DAYS).map(([date, from, last, to]) => [instant(date, from), instant(last, to)]),
    ...found(ON_ONE_DAY).map(([date, from, to]) => [
      instant(date, from),
      instant(date, to, to > from ? 0 : 1),
    ]),
    ...found(WEEKLY).flatMap((parts) => weeklyPeriods(parts, reading)),
  ];
  if (listed.length > 0 || found(WEEKLY).length > 0) return listed;
  if (found(LIST_HEADING).length > 0) throw new Error('A record lists its times in unknown words');

  const [[begin], [end]] = [found(BEGIN), found(END)];
  if (future && !begin && !startTimestamp) return [];
  const [stampMs] = periodBetween(startTimestamp);
  return [
    [begin && !startTimestamp ? instant(...begin) : stampMs, end ? instant(...end) : Infinity],
  ];
}
