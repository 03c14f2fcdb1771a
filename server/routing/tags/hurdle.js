import { readAccess } from './access.js';
import { isLadder, isSet, wordTable } from './values.js';

/** The largest thing that gets past each barrier. Any other, such as a bare gate, passes a car. */
const LARGEST_PASSING = wordTable({
  nothing: 'fence wall hedge retaining_wall ditch',
  foot: 'full-height_turnstile',
  pushedBike: 'stile kissing_gate turnstile log tree debris',
  bike: `bollard block chain rope planter stone jersey_barrier cycle_barrier motorcycle_barrier
    bus_trap sump_buster wicket_gate`,
});

function readModes(tags) {
  const largest = LARGEST_PASSING.get(tags.barrier) ?? 'car';
  const isOpen = largest !== 'nothing' && tags.locked !== 'yes';
  const foot = readAccess(tags, 'foot', isOpen);
  const riding = readAccess(tags, 'bike', isOpen && ['bike', 'car'].includes(largest));
  const car = readAccess(tags, 'car', isOpen && largest === 'car');
  return { foot, car, riding, bike: riding || (foot && largest !== 'foot') };
}

function readBarrier(tags) {
  const passes = readModes(tags);
  const closedTo = ['foot', 'bike', 'car'].filter((mode) => !passes[mode]);
  if (passes.bike && !passes.riding) return { closedTo, kind: 'push' };
  return closedTo.length > 0 ? { closedTo } : null;
}

/** Lights for a pedestrian crossing, a bus or a fire station are nearly always green. */
function isOftenRed({ highway, crossing, traffic_signals: purpose = 'signal' }) {
  return highway === 'traffic_signals' && !isSet(crossing) && /signal|traffic_lights/.test(purpose);
}

/** A node with none of these is no hurdle. */
export const HURDLE_KEYS = ['highway', 'barrier', 'ford', 'ladder'];

/** @returns {import('@tarnway/core/routing/profiles/way').Hurdle | null} */
export function readHurdle(tags) {
  if (isSet(tags.barrier)) return readBarrier(tags);
  if (isSet(tags.ford)) return { closedTo: [], kind: 'ford' };
  if (isLadder(tags)) return { closedTo: ['bike', 'car'], kind: 'ladder' };
  return isOftenRed(tags) ? { closedTo: [], kind: 'signals' } : null;
}
