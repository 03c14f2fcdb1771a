// A damaged document is refused whole, or gives only incidents that the app can show.
import assert from 'node:assert/strict';
import test from 'node:test';
import { INCIDENT_KINDS } from '@tarnway/core/traffic/incident';
import fc from 'fast-check';
import { z } from 'zod';
import { damaged, damagedJson } from '../../../tests/support/damagedText.mjs';
import * as xml from '../../../tests/support/datexText.mjs';
import { latitude, longitude } from '../../http/schemas.js';
import { currentIncidents } from '../currentIncidents.js';
import readDocument from './readDocument.js';

const { coordinates, course, publication, situation, tag, tags, words } = xml;

const [MORNING, NOON, NIGHT] = ['04', '10', '22'].map((hour) => `2027-06-16T${hour}:00Z`);
const ODD_TEXTS = ['', '0', '-1', '1e-9', '1e999', '999', '99:99', 'x', 'constructor', tag('a', 1)];

const place = z.object({ lat: latitude, lon: longitude });
const soundIncident = place.extend({
  id: z.string(),
  kind: z.enum(INCIDENT_KINDS),
  title: z.string().min(1),
  text: z
    .string()
    .optional()
    .refine((text) => !text?.includes('[object Object]')),
  line: z
    .array(z.tuple([longitude, latitude]))
    .min(2)
    .optional(),
  end: place.optional(),
  headingDeg: z.number().min(0).max(360).optional(),
  delayS: z
    .number()
    .positive()
    .max(24 * 3600)
    .optional(),
});

/** Mostly well-formed, with an odd text in one element or attribute. */
function damagedXml(text) {
  const values = [...text.matchAll(/(?<=>)[^<]+|(?<==")[^"]+/g)];
  const withOddValue = fc
    .tuple(fc.noBias(fc.constantFrom(...values)), fc.noBias(fc.constantFrom(...ODD_TEXTS)))
    .map(([{ 0: old, index }, odd]) => text.slice(0, index) + odd + text.slice(index + old.length));
  return fc.oneof({ arbitrary: withOddValue, weight: 3 }, damaged(text));
}

const asXml = (text) => [text, damagedXml(text)];
const asJson = (value) => [JSON.stringify(value), damagedJson(value)];

const geometry = { type: 'LineString', coordinates: [[11.4, 48], [11.401, 48.001]] }; // prettier-ignore
const hours = tags({ startTimeOfPeriod: '08:00', endTimeOfPeriod: '16:00' });
const timeAndDuration = { startTime: MORNING, endTime: NIGHT };

const DOCUMENTS = {
  NL: asXml(
    publication(
      NOON,
      situation('a', {
        where: course('52.1 5.1 52.101 5.102').replace('srsName', 'srsDimension="2" srsName'),
        times: tags({ overallStartTime: MORNING, overallEndTime: NIGHT }),
        more: tags({
          impact: tag('delays', tag('delayTimeValue', 420)),
          generalPublicComment: tag('comment', words('File')),
        }),
      }),
      situation('b', {
        where: tag('bearing', 90) + tag('roadName', 'A2') + coordinates(52.2, 5.2),
        times: tag('validPeriod', tag('recurringTimePeriodOfDay', hours)),
      }),
      situation('c', { where: course('148850 170700', 'EPSG:31370') }),
    ),
  ),
  PL: asXml(
    tag(
      'utrudnienia',
      tag(
        'utr',
        tags({ typ: 'U', nr_drogi: 7, geo_lat: 50, geo_long: 20, objazd: 'Objazd' }),
        tags({ data_powstania: MORNING, data_likwidacji: NIGHT }),
        tag('czas_oczekiwania', tags({ czas_od: '08:00', czas_do: '16:00', pn_pt: '00:15' })),
      ),
    ),
  ),
  DE: asJson({
    warning: [
      {
        identifier: 'a',
        display_type: 'WARNING',
        abnormalTrafficType: 'SLOW_TRAFFIC',
        delayTimeValue: '7',
        description: ['Stau', '16.06.27 von 09:00 bis 13:00 Uhr'],
        geometry,
      },
    ],
  }),
  FI: asJson({
    features: [
      {
        geometry,
        properties: {
          situationId: 'a',
          announcements: [{ title: 'Tie 4', features: [{ name: 'Este' }], timeAndDuration }],
        },
      },
    ],
  }),
};

function outcomeOf(code, text) {
  const task = { code, part: 'A95/services/warning', nowMs: Date.parse(NOON) };
  try {
    return readDocument({ ...task, bytes: Buffer.from(text) });
  } catch (refusal) {
    return { refusal };
  }
}

for (const [code, [sound, damagedTexts]] of Object.entries(DOCUMENTS)) {
  test(`damaged documents from ${code}`, () => {
    assert.ok(outcomeOf(code, sound).reports.length > 0);
    const isRefusedOrSound = fc.property(damagedTexts, (text) => {
      const { refusal, reports } = outcomeOf(code, text);
      if (refusal) assert.match(refusal.message, /^It |records can’t be read/);
      else z.array(soundIncident).parse(currentIncidents(reports, Date.parse(NOON)));
    });
    fc.assert(isRefusedOrSound, { seed: 11, numRuns: 400 });
  });
}
