import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { pickerExif } from '../../dev/photos/pickerExif.mjs';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { samplePath, withoutSampleData } from '../../tests/support/sampleData.mjs';
import { exifPlace, exifTime } from './exif.js';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

const gps = (GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef) => ({
  GPSLatitude,
  GPSLatitudeRef,
  GPSLongitude,
  GPSLongitudeRef,
});

test('south and west are negative, whether or not the numbers are signed', () => {
  const place = { lat: -33.9, lon: -70.6 };
  assert.deepEqual(exifPlace(gps(33.9, 'S', 70.6, 'W')), place);
  assert.deepEqual(exifPlace(gps(-33.9, 'S', -70.6, 'W')), place);
  assert.deepEqual(exifPlace(gps(-33.9, undefined, -70.6, undefined)), place);
  assert.deepEqual(exifPlace(gps(0, 'N', 37.3, 'E')), { lat: 0, lon: 37.3 });
});

test('no position, half of one, 0, 0 and one off the earth all ask for a pin', () => {
  for (const exif of [
    {},
    gps(47, 'N', null),
    gps(0, 'N', 0, 'W'),
    gps(91, 'N', 9, 'E'),
    gps(NaN, '', NaN, ''),
  ]) {
    assert.equal(exifPlace(exif), null);
  }
});

test('the time takes the camera’s zone, from its own tag or else from the GPS time', () => {
  const timeOf = (tags) => exifTime({ DateTimeOriginal: '2026:07:25 01:34:23', ...tags }, NOW_MS);
  assert.equal(timeOf({ OffsetTimeOriginal: '-05:00' }), '2026-07-25T06:34:23.000Z');
  const earlierFix = { GPSDateStamp: '2026:07:24', GPSTimeStamp: '19:47:02.06' };
  assert.equal(timeOf(earlierFix), '2026-07-24T19:49:23.000Z');
  const inPhonesZone = new Date(2026, 6, 25, 1, 34, 23).toISOString();
  assert.equal(timeOf({}), inPhonesZone);
  assert.equal(timeOf({ ...earlierFix, GPSDateStamp: '1970:01:01' }), inPhonesZone);
});

test('a missing, blank or future time is unknown', () => {
  for (const DateTimeOriginal of [undefined, '0000:00:00 00:00:00', '2031:01:01 10:00:00']) {
    assert.equal(exifTime({ DateTimeOriginal }, NOW_MS), null);
  }
});

test('real photos', { skip: withoutSampleData }, async (t) => {
  const expected = JSON.parse(readFileSync(samplePath('photos/expected.json')));
  for (const name of readdirSync(samplePath('photos')).filter((file) => /jpg|heic/.test(file))) {
    for (const platform of ['ios', 'android']) {
      await t.test(`${name} on ${platform}`, async () => {
        const place = exifPlace(
          await pickerExif(readFileSync(samplePath('photos', name)), platform),
        );
        const { position, needsManualPin } = expected[name];
        assert.equal(place === null, needsManualPin);
        for (const axis in position) assertNear(place[axis], position[axis], 1e-7);
      });
    }
  }
});
