import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { validateXML } from 'xmllint-wasm';
import { samplePath, withoutSampleData } from '../../tests/support/sampleData.mjs';
import { ACTIVITIES } from '../activities.js';
import { finishJob } from '../jobs/runInSlices.js';
import { readGpx } from './readGpx.js';
import { gpxFileName, writeRouteGpx, writeTrackGpx } from './writeGpx.js';

function exported(item) {
  const chunks = [];
  finishJob((item.segments ? writeTrackGpx : writeRouteGpx)(item, (text) => chunks.push(text)));
  return chunks.join('');
}

const reimported = (item) => finishJob(readGpx(Buffer.from(exported(item)), 'file.gpx'));

const TRACK = {
  name: 'Hütte & <See>',
  activity: 'ski',
  segments: [
    [
      { lat: 0, lon: 0.0000005, ele: 1200, t: '2026-06-01T08:00:00.000Z' },
      { lat: -10, lon: 100, ele: 0.25, t: '2026-06-01T08:00:01.250Z' },
    ],
    [{ lat: 47.1234567, lon: 9 }],
  ],
};
const geometry = [
  [9, 47, 500],
  [9.1, 47.1, null],
];
const ROUTE = { name: '007', activity: 'mtb', geometry };

test('segments, heights and times survive an export, and none is invented', () => {
  assert.deepEqual(reimported(TRACK).tracks[0].segments, TRACK.segments);
  assert.deepEqual(reimported(ROUTE).routes[0].geometry, geometry);
  assert.match(exported(TRACK), /lon="0\.0000005"/);
});

test('names and activities survive an export', () => {
  const names = fc
    .string({ unit: 'grapheme', minLength: 1 })
    .filter((name) => name === name.trim());
  const examples = ['007', TRACK.name, '</trk>', '&amp;#60;', ']]>'].map((name) => [name, 'hike']);
  const property = fc.property(names, fc.constantFrom(...ACTIVITIES), (name, activity) => {
    const [track] = reimported({ ...TRACK, name, activity }).tracks;
    assert.deepEqual([track.name, track.activity], [name, activity]);
  });
  fc.assert(property, { seed: 1, examples });
});

test('exports are valid against the GPX 1.1 schema', { skip: withoutSampleData }, async () => {
  const segments = [[{ lat: -1e-9, lon: 179.99999999, ele: -6.5537536e-4 }]];
  const items = [TRACK, ROUTE, { ...TRACK, name: 'bell\u0007 \uD83D', segments }];
  const { errors } = await validateXML({
    xml: items.map((item, index) => ({ fileName: `${index}.gpx`, contents: exported(item) })),
    schema: readFileSync(samplePath('gpx', 'gpx11.xsd'), 'utf8'),
  });
  assert.deepEqual(errors, []);
});

test('200,000 points of the longest spelling export within the limit and import again', () => {
  const point = {
    lat: -43.1234567,
    lon: -170.1234567,
    ele: 3724.56,
    t: '2026-06-01T08:00:00.123Z',
  };
  const segments = [Array(200_000).fill(point)];
  assert.equal(reimported({ ...TRACK, segments }).tracks[0].pointCount, 200_000);
});

test('any name gives a usable file name', () => {
  assert.equal(gpxFileName('A/B: 50%'), 'A B 50.gpx');
  assert.equal(gpxFileName('../../Hütte\n'), 'Hütte.gpx');
  assert.equal(gpxFileName('???'), 'Tarnway.gpx');
  assert.equal(gpxFileName('Aux'), '_Aux.gpx');
  assert.ok(Buffer.byteLength(gpxFileName('🏔'.repeat(300))) <= 255);
});
