import zoneAt from '@photostructure/tz-lookup';
import { createClock } from '@tarnway/core/sky/clock';

const clocks = new Map();

/** The Clock of a place's time zone, whatever zone the phone is in. */
export function clockAt({ lat, lon }) {
  const zone = zoneAt(lat, lon);
  if (!clocks.has(zone)) clocks.set(zone, createClock(zone, lon));
  return clocks.get(zone);
}
