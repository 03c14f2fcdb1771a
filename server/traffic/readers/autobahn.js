// Germany's Autobahn API, which has three lists for each motorway.
import { AUTOBAHN_LISTS } from '../listParts.js';
import { isAboutTime, periodsOf } from './autobahnTimes.js';
import { accident, closure, hazard, jam, roadworks } from './events.js';

const JAM_TITLES = { SLOW_TRAFFIC: 'Slow traffic', HEAVY_TRAFFIC: 'Heavy traffic' };
const SAYS_NOTHING = /^$|^Ereignismeldung:$|^Länge: konnte nicht ermittelt werden$/;

/** `isBlocked` is no help: it says "false" of closures too. */
function eventOf({ display_type: type, abnormalTrafficType, description }) {
  if (type === 'CLOSURE') return closure();
  if (type === 'CLOSURE_ENTRY_EXIT') return { ...closure('Slip road closed'), isSlipRoad: true };
  if (type.endsWith('ROADWORKS')) return roadworks();
  if (type.startsWith('WEIGHT_LIMIT')) return null;
  if (description.some((line) => /\bUnfall\b/.test(line))) return accident();
  return abnormalTrafficType ? jam(JAM_TITLES[abnormalTrafficType]) : hazard();
}

function lineOf({ geometry, coordinate }) {
  if (geometry?.type === 'LineString') return geometry.coordinates;
  return [[parseFloat(coordinate.long), parseFloat(coordinate.lat)]];
}

const isWorthShowing = (line) => !SAYS_NOTHING.test(line) && !isAboutTime(line);

/** @type {import('./readDocument.js').Reader} */
export const autobahn = {
  open(text) {
    const answer = JSON.parse(text);
    return { records: AUTOBAHN_LISTS.map((list) => answer[list]).find(Array.isArray) };
  },

  read(record, reading) {
    const event = eventOf(record);
    if (!event) return [];
    const notice = {
      id: record.identifier,
      ...event,
      lines: [lineOf(record)],
      road: decodeURIComponent(reading.part.split('/')[0]),
      remarks: record.description.filter(isWorthShowing),
      delayS: 60 * Number(record.delayTimeValue),
      periods: periodsOf(record, reading),
    };
    return [notice];
  },
};
