import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { damaged } from '../../tests/support/damagedText.mjs';
import { isOnEarth } from '../geo/bbox.js';
import { finishJob } from '../jobs/runInSlices.js';
import { checkGpxSize, MAX_GPX_BYTES } from './limits.js';
import { readGpx } from './readGpx.js';

const read = (content) => finishJob(readGpx(Buffer.from(content), 'Sunday.gpx'));
const gpx = (body) => `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const trk = (points, head = '') => `<trk>${head}<trkseg>${points}</trkseg></trk>`;
const trkpt = (body = '', lat = 47) => `<trkpt lat="${lat}" lon="9.5">${body}</trkpt>`;
const pointOf = (body) => read(gpx(trk(trkpt(body)))).tracks[0].segments[0][0];
const repeat = (count, text) => Array.from({ length: count }, (_, index) => text(index)).join('');

const CLEAN = gpx(
  trk(
    trkpt('<ele>500.5</ele><time>2022-06-25T14:58:37Z</time>') +
      trkpt('<ele>510</ele><time>2022-06-25T14:59:37Z</time>', 47.001),
    '<name>Hütte &amp; See</name>',
  ),
);
const utf16 = Buffer.from(`\uFEFF${CLEAN}`, 'utf16le');
const latin1 = Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${CLEAN}`, 'latin1');
const SPELLINGS = {
  'a byte-order mark': `\uFEFF${CLEAN}`,
  'UTF-16, little-endian': utf16,
  'UTF-16, big-endian': Buffer.from(utf16).swap16(),
  'ISO-8859-1': latin1,
  'ISO-8859-1 after a blank line': Buffer.concat([Buffer.from('\r\n'), latin1]),
  'white space before the declaration': `\r\n <?xml version="1.0"?>${CLEAN}`,
  'prefixed elements': CLEAN.replace(/<(\/?)/g, '<$1g:').replace('xmlns', 'xmlns:g'),
  CDATA: CLEAN.replace('&amp;', '<![CDATA[&]]>').replace('510', '<![CDATA[510]]>'),
  'numbered characters': CLEAN.replace('ü', '&#252;').replace('&amp;', '&#x26;'),
  'GPX 1.0': CLEAN.replace('1.1', '1.0').replace('1/1', '1/0'),
  'an odd version and an https namespace': CLEAN.replace('1.1', 'x').replace('http', 'https'),
  'line breaks and single quotes': CLEAN.replaceAll('>', '\t>\r\n').replaceAll('"', "'"),
  'decimal commas': CLEAN.replace(/(\d)\.(\d)/g, '$1,$2'),
  'a document type': `<!DOCTYPE gpx [<!ENTITY unused "x">]>${CLEAN}`,
  'points in a comment': CLEAN.replace('<trkseg>', `<trkseg><!-- ${trkpt()} </trk> -->`),
  'tags in a description': CLEAN.replace('<name>', '<desc><![CDATA[<br>&</trk>]]></desc><name>'),
  'extensions that reuse names': CLEAN.replaceAll(
    '</time>',
    '</time><extensions note="a > b"><ele>1</ele><time>60</time></extensions>',
  ),
};

for (const [spelling, content] of Object.entries(SPELLINGS)) {
  test(`a file with ${spelling} reads as the clean one`, () => {
    assert.deepEqual(read(content), read(CLEAN));
    assert.equal(read(content).tracks[0].name, 'Hütte & See');
  });
}

test('a time is one instant in any spelling, whatever the zone of the phone', () => {
  process.env.TZ = 'America/Denver';
  const clocks = ['T14:58:37', 'T14:58:37Z', 'T16:58:37+02:00', 'T11:28:37-0330', ' 14:58:37.0000'];
  for (const clock of clocks) {
    assert.equal(pointOf(`<time>2022-06-25${clock}</time>`).t, '2022-06-25T14:58:37.000Z');
  }
});

test('an empty or unreadable height or time is absent, and the point is kept', () => {
  for (const body of ['<ele/><time/>', '<ele> </ele>', '<ele>NaN</ele><time>soon</time>']) {
    assert.deepEqual(pointOf(body), { lat: 47, lon: 9.5 });
  }
  assert.equal(pointOf('<ele>0</ele>').ele, 0);
  assert.equal(pointOf('<ele>-6.5537536E-4</ele>').ele, -0.00065537536);
});

test('a track with only some times keeps every point and has no duration', () => {
  const more = repeat(8, (index) => trkpt('', 47.002 + index / 1000));
  const [track] = read(CLEAN.replace('</trkseg>', `${more}</trkseg>`)).tracks;
  assert.deepEqual([track.pointCount, track.durationS, track.movingS], [10, null, null]);
});

test('a file that is cut off anywhere, or is not GPX, is refused', () => {
  const cuts = [...CLEAN].map((_, length) => CLEAN.slice(0, length)).slice(1);
  const others = ['<kml><trk/></kml>', `<html>${CLEAN}</html>`, '{}', CLEAN.replace('</ele>', '')];
  const absurd = ['<a>'.repeat(500) + '</a>'.repeat(500), `<wpt ${'a="x" '.repeat(1e6)}/>`].map(
    gpx,
  );
  for (const content of [...cuts, ...others, ...absurd]) {
    assert.throws(() => read(content), { name: 'GpxError', message: 'Not a valid GPX file' });
  }
});

test('a file that is not well-formed XML is refused, also where the fault would not be read', () => {
  const withDescription = (text) => CLEAN.replace('<name>', `\n<desc>${text}</desc><name>`);
  const faulty = [
    `Saved from the web ${CLEAN}`,
    CLEAN.replace('"1.1"', '1.1'),
    CLEAN.replace('</trk>', '</g:trk>'),
    ...['1 < 2', '<a b="<"/>'].map(withDescription),
  ];
  for (const content of faulty) {
    assert.throws(() => read(content), { message: 'Not a valid GPX file' });
  }
  for (const more of ['and more', CLEAN]) {
    assert.throws(() => read(`${CLEAN}\n${more}`), /it goes on after its end, in line 2/);
  }
  assert.throws(() => read(withDescription('\0\0')), /line 2 holds a control character/);
  for (const text of ['Bed & board', '<link href="?a=1&b=2"/>', '&nbsp;', '& <!-- -->']) {
    assert.throws(() => read(withDescription(text)), /Not a valid GPX file: the & in line 2 must/);
  }
});

test('a damaged file is refused in words, or gives only sound points and figures', () => {
  const others = '<wpt lat="1" lon="2"><name>A</name></wpt><rte><rtept lat="3" lon="4"/></rte>';
  const isSound = (line) =>
    Number.isFinite(line.distanceM + line.ascentM + (line.durationS ?? 0)) &&
    (line.geometry ?? line.segments.flat().map(({ lon, lat }) => [lon, lat])).every(isOnEarth);
  function readsOrRefuses(text) {
    try {
      const { tracks, routes, bookmarks } = read(text);
      return [...tracks, ...routes].every(isSound) && bookmarks.every(({ name }) => name);
    } catch (error) {
      return error.name === 'GpxError';
    }
  }
  const files = damaged(CLEAN.replace('<trk>', `${others}<trk>`), ['<!--', '<![CDATA[', '&#0;']);
  fc.assert(fc.property(files, readsOrRefuses), { seed: 3, numRuns: 2000 });
});

test('a refusal names its cause where there is one', () => {
  assert.throws(() => read(gpx(trk(trkpt('', 91)))), /a point has the latitude "91"/);
  assert.throws(() => read(''), /Not a valid GPX file: it is empty/);
  assert.throws(() => read(CLEAN.replace('See', 'e'.repeat(200_000))), /<name> is far too long/);
  assert.throws(() => read(gpx('<wpt lat="47"/>')), /a point has no longitude/);
  assert.throws(() => read(gpx(`<trk>${trkpt()}</trk>`)), /outside a track segment/);
  assert.throws(() => read(gpx('<rte/><trk><trkseg/></trk>')), /holds no tracks/);
});

test('files over 20 MB or 200,000 points are refused', () => {
  checkGpxSize(MAX_GPX_BYTES);
  assert.throws(() => read(new Uint8Array(MAX_GPX_BYTES + 1)), /larger than 20 MB/);
  assert.throws(() => read(gpx(trk(trkpt().repeat(200_001)))), /more than 200,000 points/);
});

test('a long rte is one route, with its two ends as waypoints and the name of the file', () => {
  const points = repeat(3000, (index) => `<rtept lat="${(470_000 + index) / 1e4}" lon="9"/>`);
  const [route, ...others] = read(gpx(`<rte><type>cycling</type>${points}</rte>`)).routes;
  assert.deepEqual([route.name, route.geometry.length, others], ['Sunday', 3000, []]);
  assert.deepEqual(route.waypoints, [
    { lat: 47, lon: 9 },
    { lat: 47.2999, lon: 9 },
  ]);
  assert.equal(Math.round(route.estTimeS), 6669);
});

test('thousands of waypoints, tracks and segments stay apart wherever a slice ends', () => {
  const waypoints = repeat(9000, (index) => `<wpt lat="1" lon="2"><name>${index}</name></wpt>`);
  const twoSegments = (index) => repeat(2, () => `<trkseg>${trkpt().repeat(index + 1)}</trkseg>`);
  const tracks = repeat(150, (index) => `<trk>${twoSegments(index)}<name>${index}</name></trk>`);
  const found = read(gpx(waypoints + tracks));
  assert.deepEqual(found.bookmarks.slice(8999), [{ lat: 1, lon: 2, name: '8999' }]);
  assert.deepEqual(
    found.tracks.map(({ name, segments }) => [name, ...segments.map(({ length }) => length)]),
    Array.from({ length: 150 }, (_, index) => [String(index), index + 1, index + 1]),
  );
});

test('the activity comes from the type', () => {
  const types = { mtb_easy: 'mtb', trail_running: 'run', Ride: 'cycle', BackcountrySki: 'ski' };
  for (const [type, activity] of Object.entries({ ...types, Canoeing: 'kayak', jkl: 'hike' })) {
    assert.equal(read(gpx(trk(trkpt(), `<type>${type}</type>`))).tracks[0].activity, activity);
  }
});
