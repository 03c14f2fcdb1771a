// Poland's list of obstructions ("utrudnienia"). It gives one point each, and no direction.
import { minutesOf, periodBetween, periodWithin, recurringPeriods } from '../periods.js';
import { accident, closure, hazard, roadworks } from './events.js';
import { findAll, listOf, parseXml } from './xml.js';

const EVENTS = { U: roadworks, W: accident };
/** The fields that hold the wait from Monday to Friday, on Saturday and on Sunday. */
const WAIT_DAYS = { pn_pt: [1, 2, 3, 4, 5], so: [6], ni: [0] };

/** The delays that drivers should expect, each with the hours in which they should. */
function waitsOf(record, period, reading) {
  return findAll(record, 'czas_oczekiwania').flatMap(({ czas_od: from, czas_do: to, ...waits }) =>
    Object.entries(WAIT_DAYS)
      .filter(([field]) => from && to && minutesOf(waits[field] ?? '') > 0)
      .map(([field, weekdays]) => ({
        delayS: 60 * minutesOf(waits[field]),
        periods: recurringPeriods({ from, to, weekdays }, reading).map((hours) =>
          periodWithin(period, hours),
        ),
      })),
  );
}

/** @type {import('./readDocument.js').Reader} */
export const gddkia = {
  open(text) {
    const { utrudnienia: list } = parseXml(text);
    return { publishedAt: list?.['@gen'], records: list !== undefined && listOf(list.utr) };
  },

  read(record, reading) {
    const { nr_drogi: road, data_powstania: start, data_likwidacji: end } = record;
    const point = [parseFloat(record.geo_long), parseFloat(record.geo_lat)];
    const period = periodBetween(start, end);
    const notice = {
      id: [road, ...point, start].join('/'),
      ...(record.droga_zamknieta === 'true' ? closure : (EVENTS[record.typ] ?? hazard))(),
      lines: [[point]],
      road: /^\d/.test(road) ? `DK${road}` : road,
      remarks: [record.nazwa_odcinka, record.objazd],
      periods: [period],
    };
    return [notice, ...waitsOf(record, period, reading).map((wait) => ({ ...notice, ...wait }))];
  },
};
