import { iso1A2Code } from '@rapideditor/country-coder';
import { DAY_MS, MINUTE_MS } from '@tarnway/core/units';
import OpeningHours from 'opening_hours';
import { clockAt } from '../services/clockAt';

const LOOK_AHEAD_MS = 366 * DAY_MS;
const WEEKDAY_WITHIN_MS = 6 * DAY_MS;
const FOLLOWS_SUN = /sunrise|sunset|dawn|dusk/i;

/** opening_hours reads dates in the phone's zone, so it gets one that shows the place's time. */
function localDateAt(place, instant) {
  const stamp = clockAt(place).stampText(instant.getTime());
  return new Date(stamp.replace(' ', 'T'));
}

function whenText(change, clock) {
  const write = (options) => new Intl.DateTimeFormat('en-GB', options).format(change);
  const time = change.toTimeString().slice(0, 5);
  if (change.toDateString() === clock.toDateString()) return time;
  if (change - clock < WEEKDAY_WITHIN_MS) return `${write({ weekday: 'short' })} ${time}`;
  return write({ day: 'numeric', month: 'short' });
}

function stateAt(hours, clock) {
  const steps = hours.getIterator(clock);
  if (steps.getUnknown()) return null;
  const isOpen = steps.getState();
  const horizon = new Date(clock.getTime() + LOOK_AHEAD_MS);
  // A step may change nothing but the rule's comment, so go on until the state changes.
  while (steps.advance(horizon) && !steps.getUnknown()) {
    if (steps.getState() !== isOpen) return { isOpen, until: whenText(steps.getDate(), clock) };
  }
  return { isOpen, until: null };
}

/** `Mo-Sa,PH 09:00-17:00; PH off` becomes `Mo-Sa 09:00-17:00`. */
function withoutHolidays(rules) {
  return rules
    .replace(/\bPH, ?|\b(Mo|Tu|We|Th|Fr|Sa|Su), ?PH\b/g, '$1')
    .split(';')
    .filter((rule) => !rule.trim().startsWith('PH'))
    .join(';');
}

/**
 * Whether a place is open at an instant, by its own clock and its country's holidays.
 *
 * @param {string} rules An `opening_hours` tag.
 * @returns {{isOpen: boolean, until: string | null, ignoresHolidays: boolean} | null} Null where
 *   the rules don't tell.
 */
export function openingState(rules, { lat, lon }, instant) {
  const clock = localDateAt({ lat, lon }, instant);
  // The library would give the sun's times in the phone's zone.
  if (FOLLOWS_SUN.test(rules) && Math.abs(clock - instant) > MINUTE_MS) return null;
  const address = { country_code: iso1A2Code([lon, lat])?.toLowerCase() };

  function stateBy(text, ignoresHolidays) {
    try {
      const hours = new OpeningHours(text, { lat: `${lat}`, lon: `${lon}`, address });
      const state = stateAt(hours, clock);
      return state && { ...state, ignoresHolidays };
    } catch {
      // It throws on free text, and on the holidays of a country that it has no list for.
      return ignoresHolidays ? null : stateBy(withoutHolidays(text), true);
    }
  }

  return stateBy(rules, false);
}
