import { createClock } from '@tarnway/core/sky/clock';
import { COUNTRIES } from '../countries.js';
import { reportsOf } from '../report.js';
import { autobahn } from './autobahn.js';
import { datex } from './datex.js';
import { digitraffic } from './digitraffic.js';
import { gddkia } from './gddkia.js';

/**
 * @typedef {object} Reader
 * @property {(text: string) => {records?: object[], publishedAt?: string}} open
 * @property {(record: object, reading: Reading) => import('../report.js').Notice[]} read
 *
 * @typedef {{part: string, clock: import('@tarnway/core/sky/clock').Clock, nowMs: number}} Reading
 */

const READERS = { autobahn, datex, digitraffic, gddkia };

/** Feeds do hold the odd record that makes no sense. */
const ALWAYS_TOLERATED = 2;

function openText(open, text) {
  try {
    return open(text);
  } catch ({ message }) {
    throw new Error(`It is damaged, or of another format: ${message}`);
  }
}

/**
 * Reads one document of a country's feed. It runs in a worker thread. It throws if the document or
 * most of its records can't be read, since a changed format must not pass for clear roads.
 *
 * @param {{code: string, part?: string, bytes: Uint8Array, nowMs: number}} task
 * @returns {{reports: import('../report.js').Report[], publishedMs?: number}}
 */
export default function readDocument({ code, part, bytes, nowMs }) {
  const { format, source, zone, bbox } = COUNTRIES[code];
  const { open, read } = READERS[format];
  const { records, publishedAt } = openText(open, new TextDecoder().decode(bytes));
  if (!Array.isArray(records)) throw new Error('It holds no list of incidents');

  const reading = { part, clock: createClock(zone, bbox[0]), nowMs };
  const faults = [];
  const reports = records.flatMap((record) => {
    try {
      return read(record, reading).flatMap((notice) => reportsOf(notice, { code, source }));
    } catch (error) {
      faults.push(error.message);
      return [];
    }
  });
  if (faults.length > Math.max(records.length / 2, ALWAYS_TOLERATED)) {
    throw new Error(
      `${faults.length} of its ${records.length} records can’t be read: ${faults[0]}`,
    );
  }
  return {
    reports: reports.filter(({ periods }) => periods.length > 0),
    publishedMs: Date.parse(publishedAt) || undefined,
  };
}
