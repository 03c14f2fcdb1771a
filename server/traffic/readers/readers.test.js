import assert from 'node:assert/strict';
import test from 'node:test';
import { placeGapM } from '@tarnway/core/geo/distance';
import * as xml from '../../../tests/support/datexText.mjs';
import { currentIncidents } from '../currentIncidents.js';
import readDocument from './readDocument.js';

const { coordinates, course, publication, situation, tag, tags, words } = xml;

/** A Wednesday, at 12:00 in central Europe. */
const NOON = '2027-06-16T10:00Z';

function incidentsIn(code, text, at = NOON) {
  const task = { code, part: 'A95/services/x', bytes: Buffer.from(text), nowMs: Date.parse(NOON) };
  const incidents = currentIncidents(readDocument(task).reports, Date.parse(at));
  return JSON.parse(JSON.stringify(incidents));
}

const fromDatex = (...situations) => incidentsIn('NL', publication(NOON, ...situations));
const pluck = (incidents, field) => incidents.map((incident) => incident[field]);

const measure = (type, more = '') => ({
  type: 'RoadOrCarriagewayOrLaneManagement',
  more: tag('roadOrCarriagewayOrLaneManagementType', type) + more,
});
const comment = (text, commentType) =>
  tag('generalPublicComment', tags({ comment: words(text), commentType }));

test('DATEX 3: a jam has its line, road, text, delay and times', () => {
  const jam = situation('j', {
    type: 'AbnormalTraffic',
    where: tag('roadName', 'A2') + course('52.1 5.1 52.101 5.102\n52.103 5.102'),
    times: tags({
      overallStartTime: '2027-06-16T11:30+02:00',
      overallEndTime: '2027-06-16T11:00Z',
    }),
    more:
      tag('impact', tag('delays', tag('delayTimeValue', '420.0'))) +
      comment('File bij Belgi&#235; &amp; verder', 'description') +
      comment('Bel de aannemer', 'internalNote'),
  });
  assert.deepEqual(fromDatex(jam), [
    {
      id: 'NL/j',
      country: 'NL',
      kind: 'jam',
      title: 'Traffic jam',
      lat: 52.1,
      lon: 5.1,
      line: [[5.1, 52.1], [5.102, 52.101], [5.102, 52.103]], // prettier-ignore
      road: 'A2',
      text: 'File bij België & verder',
      delayS: 420,
      startsAt: '2027-06-16T09:30:00.000Z',
      endsAt: '2027-06-16T11:00:00.000Z',
      source: 'NDW',
    },
  ]);
});

test('DATEX 2 in SOAP: two far ends are not drawn as a road, and nightly hours count', () => {
  const ends = { tpegDirection: 'bothWays', to: coordinates(45.02, 3), from: coordinates(45, 3) };
  const nightly = tags({ startTimeOfPeriod: '21:00:00', endTimeOfPeriod: '05:00:00' });
  const works = situation('w', {
    type: 'MaintenanceWorks',
    locationName: 'groupOfLocations',
    where: tag('tpegLinearLocation', tags(ends)),
    times: tag('validPeriod', tag('recurringTimePeriodOfDay', nightly)),
  });
  const payload = tag('payloadPublication', tag('publicationTime', NOON), works);
  const text = tag('Envelope', tag('Body', tag('d2LogicalModel', payload)));

  assert.deepEqual(incidentsIn('FR', text), []);
  const [{ lat, end, line, isBothWays, endsAt }] = incidentsIn('FR', text, '2027-06-17T01:00Z');
  assert.deepEqual(
    [lat, end, line, isBothWays, endsAt],
    [45, { lat: 45.02, lon: 3 }, undefined, true, '2027-06-17T03:00:00.000Z'],
  );
});

test('DATEX: recurring hours that state their zone are not taken for local ones', () => {
  const hours = tags({ startTimeOfPeriod: '09:00:00Z', endTimeOfPeriod: '11:00:00Z' });
  const times = tag('validPeriod', tag('recurringTimePeriodOfDay', hours));
  assert.equal(fromDatex(situation('z', { times }))[0].endsAt, '2027-06-16T11:00:00.000Z');
});

test('DATEX: Belgian metres become degrees', () => {
  const [incident] = fromDatex(situation('b', { where: course('148850 170700', 'EPSG:31370') }));
  const grandPlaceOfBrussels = { lat: 50.8467, lon: 4.3525 };
  assert.ok(placeGapM(incident, grandPlaceOfBrussels) < 30);
});

test('DATEX: what is over, to come, withdrawn, private or not for cars is left out', () => {
  const lorries = tag('forVehiclesWithCharacteristicsOf', tag('vehicleType', 'lorry'));
  const over = tag('overallEndTime', '2027-06-16T09:59Z');
  const leftOut = [
    { times: over },
    { times: tag('overallStartTime', '2027-06-16T10:01Z') },
    { times: tag('validPeriod', tag('startOfPeriod', '2027-06-17T00:00Z')) },
    { validity: tag('validityStatus', 'suspended') },
    { header: tag('informationStatus', 'test') },
    { header: tag('confidentiality', 'restrictedToAuthorities') },
    { type: 'SpeedManagement' },
    measure('roadClosed', lorries),
  ];
  assert.deepEqual(fromDatex(...leftOut.map((parts, id) => situation(id, parts))), []);
  const overrunning = situation('o', { times: over, validity: tag('overrunning', true) });
  assert.deepEqual(pluck(fromDatex(overrunning), 'id'), ['NL/o']);
});

test('DATEX: a generic record is what its cause says', () => {
  const generic = (causeType) =>
    situation(causeType, {
      type: 'GenericSituationRecord',
      where: coordinates(52, 5 + causeType.length / 100),
      more: tag('cause', tags({ causeType })),
    });
  const causes = ['accident', 'vehicleObstruction', 'roadMaintenance', 'other'];
  assert.deepEqual(pluck(fromDatex(...causes.map(generic)), 'title'), [
    'Accident',
    'Stopped vehicle',
    'Roadworks',
  ]);
});

test('DATEX: the gravest record at a spot stands for the others, and keeps their words', () => {
  const works = situation('w', { type: 'MaintenanceWorks', more: comment('Asfalt', 'other') });
  const [only, ...others] = fromDatex(works, situation('c', measure('roadClosed')));
  assert.deepEqual([only.title, only.text, others], ['Road closed', 'Asfalt', []]);
});

test('DATEX: works that restrict no lane are not called a closed lane', () => {
  const titleWith = (numberOfLanesRestricted) => {
    const cause = tag('causeType', 'roadMaintenance');
    const more = tags({ cause, impact: tags({ numberOfLanesRestricted }) });
    return fromDatex(situation('l', measure('laneClosures', more)))[0].title;
  };
  assert.deepEqual([0, 1].map(titleWith), ['Roadworks', 'Lane closed']);
});

test('DATEX: odd characters in a remark spoil no document', () => {
  const more = comment('A&nbsp;2\v<![CDATA[<dicht>]]>', 'other');
  assert.deepEqual(pluck(fromDatex(situation('r', { more })), 'text'), ['A&nbsp;2\v<dicht>']);
});

test('the odd senseless record is skipped, but a document full of them is refused', () => {
  const senseless = [
    situation('a', { where: '' }),
    situation('b', { where: coordinates(152, 5) }),
    situation('c', { times: tag('overallEndTime', 'soon') }),
  ];
  assert.deepEqual(pluck(fromDatex(...senseless.slice(1), situation('d')), 'id'), ['NL/d']);
  assert.throws(() => fromDatex(...senseless, situation('d')), /3 of its 4 records/);
});

const autobahn = (record) =>
  JSON.stringify({
    closure: [{ identifier: 'x', future: false, coordinate: { lat: 48, long: 11.4 }, ...record }],
  });

test('Autobahn: the display type and the description tell the kind', () => {
  const read = (record) => incidentsIn('DE', autobahn({ description: [], ...record }))[0];
  const slow = {
    display_type: 'WARNING',
    abnormalTrafficType: 'SLOW_TRAFFIC',
    delayTimeValue: '7',
  };
  const { title, delayS, road } = read(slow);
  assert.deepEqual([title, delayS, road], ['Slow traffic', 420, 'A95']);
  assert.equal(read({ ...slow, description: ['- Unfall'] }).kind, 'accident');
  assert.equal(read({ display_type: 'WARNING' }).kind, 'hazard');
  assert.equal(read({ display_type: 'SHORT_TERM_ROADWORKS' }).kind, 'roadworks');
  assert.equal(read({ display_type: 'CLOSURE_ENTRY_EXIT' }).isSlipRoad, true);
});

test('Autobahn: a closure holds only in the hours that its description names', () => {
  const weekly = (days, hours) =>
    `Jeden ${days} zwischen dem 14.06.27 und dem 18.06.27 von ${hours} Uhr.`;
  function endOf(description, at) {
    const [closure] = incidentsIn('DE', autobahn({ display_type: 'CLOSURE', description }), at);
    return closure?.endsAt.slice(5, 16);
  }
  const phase = ['Beginn: 01.06.27 um 06:00 Uhr', 'Ende: 01.12.27 um 18:00 Uhr'];
  assert.equal(endOf(phase), '12-01T17:00');
  assert.equal(endOf(phase, '2027-06-01T03:59Z'), undefined);
  assert.equal(endOf(['15.06.27 20:00 bis zum 16.06.27 24:00 Uhr.']), '06-16T22:00');
  assert.equal(endOf(['16.06.27 von 09:00 bis 13:00 Uhr']), '06-16T11:00');
  assert.equal(endOf(['16.06.27 von 12:30 bis 15:00 Uhr']), undefined);

  const nights = [
    weekly('Montag und Mittwoch', '22:00 bis 00:00'),
    weekly('Tag', '00:00 bis 05:30'),
  ];
  assert.equal(endOf(nights, '2027-06-16T21:00Z'), '06-17T03:30');
  assert.equal(endOf(nights, '2027-06-17T21:00Z'), undefined);
  assert.equal(endOf(nights, '2027-06-23T21:00Z'), undefined);
});

test('Digitraffic: announcements, and works whose phase closes the road', () => {
  const timeAndDuration = { startTime: '2027-06-01T00:00Z', endTime: null };
  const feature = (lon, properties, announcement) => ({
    geometry: { type: 'Point', coordinates: [lon, 62] },
    properties: {
      situationId: `at${lon}`,
      announcements: [{ title: 'Tie 4', timeAndDuration, ...announcement }],
      ...properties,
    },
  });
  const phase = {
    restrictions: [{ type: 'road closed' }],
    timeAndDuration: { startTime: '2027-06-20T00:00Z' },
  };
  const text = JSON.stringify({
    features: [
      feature(24, { trafficAnnouncementType: 'preliminary accident report' }),
      feature(25, { trafficAnnouncementType: 'ended' }),
      feature(26, {}, { features: [{ name: 'Liikenne jonoutuu' }] }),
      feature(27, { situationType: 'road work' }, { roadWorkPhases: [phase] }),
      { ...feature(28), geometry: { type: 'MultiPolygon', coordinates: [] } },
    ],
  });
  const kindsAt = (at) => pluck(incidentsIn('FI', text, at), 'kind');
  assert.deepEqual(kindsAt(NOON), ['accident', 'jam', 'roadworks']);
  assert.deepEqual(kindsAt('2027-06-21T00:00Z'), ['closure', 'accident', 'jam']);
});

test('GDDKiA: types, a closed road, and a wait that holds on working days only', () => {
  const entry = (geo_lat, fields) =>
    tag('utr', tags({ nr_drogi: 7, geo_lat, geo_long: 20, ...fields }));
  const wait = tags({ czas_od: '08:00', czas_do: '16:00', pn_pt: '00:15', so: '00:00', ni: '' });
  const text = tag(
    'utrudnienia',
    entry(50, { typ: 'U', czasy_oczekiwania: tag('czas_oczekiwania', wait) }),
    entry(51, { typ: 'W' }),
    entry(52, { typ: 'U', droga_zamknieta: true }),
    entry(53, { typ: 'I', data_likwidacji: '2027-06-16T11:59:00+0200' }),
  );
  const incidents = incidentsIn('PL', text);
  assert.deepEqual(pluck(incidents, 'kind'), ['closure', 'accident', 'roadworks']);
  assert.deepEqual([incidents[2].road, incidents[2].delayS], ['DK7', 900]);
  assert.equal(incidentsIn('PL', text, '2027-06-19T10:00Z')[2].delayS, undefined);
});
