import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { samplePath, withoutSampleData as skip } from '../../tests/support/sampleData.mjs';
import { compareTrack } from '../compare/compareTrack.js';
import { finishJob } from '../jobs/runInSlices.js';
import { trackAsRoute } from '../tracks/trackLines.js';
import { readGpx } from './readGpx.js';

const readSample = (file) => finishJob(readGpx(readFileSync(samplePath('gpx', file)), file));

function assertTrack(track, expected) {
  const points = track.segments.flat();
  assert.equal(track.segments.length, expected.nonEmptySegments);
  assert.equal(points.filter((point) => 't' in point).length, expected.pointsWithTime);
  assert.equal(points.filter((point) => 'ele' in point).length, expected.pointsWithEle);
  assertNear(track.distanceM, expected.distanceM, 0.01);
}

test('files of real devices read as gpxpy and GPSBabel read them', { skip }, async (t) => {
  const expectations = JSON.parse(readFileSync(samplePath('gpx', 'expected.json'), 'utf8'));
  for (const [file, expected] of Object.entries(expectations)) {
    await t.test(file, () => {
      const { tracks, routes, bookmarks } = readSample(file);
      const filled = (items) => items.filter(({ points }) => points > 0);
      const listed = (items) =>
        filled(items).map(({ name, points }) => [name || file.replace('.gpx', ''), points]);
      const trackList = tracks.map(({ name, pointCount }) => [name, pointCount]);
      const routeList = routes.map(({ name, geometry }) => [name, geometry.length]);
      assert.deepEqual(trackList, listed(expected.tracks));
      assert.deepEqual(routeList, listed(expected.routes));
      assert.equal(bookmarks.length, expected.waypoints);
      filled(expected.tracks).forEach((track, index) => assertTrack(tracks[index], track));
    });
  }
});

test('an alpine day on a barometric handheld climbs 1,263 m', { skip }, () => {
  assertNear(readSample('garmin-gpsmap64s.gpx').tracks[0].ascentM, 1263, 25);
});

test('spikes of 250 m do not swell the ascent of a 1,378 m mountain', { skip }, () => {
  assertNear(readSample('gaia-san-jacinto-hike.gpx').tracks[0].ascentM, 1650, 350);
});

test('two walks over one hill, a week apart, cover each other', { skip }, () => {
  const [first] = readSample('gaia-cowles-1011.gpx').tracks;
  const [second] = readSample('gaia-cowles-1018.gpx').tracks;
  const result = finishJob(compareTrack(second, finishJob(trackAsRoute('hike', first.segments))));
  assert.ok(result.coveragePct > 90 && result.meanDevM < 10);
  assertNear(result.timeline.at(-1).deltaS, result.timeDeltaS, 120);
});
