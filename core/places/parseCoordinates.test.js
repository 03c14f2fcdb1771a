import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseCoordinates } from './parseCoordinates.js';

function assertReads(text, lat, lon, tolerance = 1e-9) {
  const place = parseCoordinates(text);
  const isRight = place && Math.hypot(place.lat - lat, place.lon - lon) <= tolerance;
  assert.ok(isRight, `${text} gave ${JSON.stringify(place)}`);
}

test('one position reads the same however it is written', () => {
  for (const text of [
    '47.1025, 9.61',
    '47.1025,9.61',
    ' 47.1025   9.61 ',
    '(47.1025; 9.61)',
    '47.1025/9.61',
    '+47.1025 +009.61',
    '47,1025 9,61',
    '47,1025, 9,61',
    '47,1025,9,61',
    '47.1025° N, 9.61° E',
    'n47.1025 e9.61',
    '47.1025N9.61E',
    '9.61E 47.1025N',
    'E 9.61, N 47.1025',
    'lat: 47.1025, lon: 9.61',
    'lng=9.61 lat=47.1025',
    'N 47° 06.150 E 009° 36.600',
    "47°6,15' 9°36,6'",
    '47 6.15 9 36.6',
    `47°06'09"N 9°36'36"E`,
    '47° 6′ 9″ N, 9° 36′ 36″ E',
    '47º06’09”N 9º36’36”E',
    "47°6'9'' 9°36'36''",
    '47:06:09N 9:36:36E',
    'N 47 6 9 E 9 36 36',
    'geo:47.1025,9.61',
    'geo:47.1025,9.61,1600;u=35?z=14',
    'geo:0,0?q=47.1025,9.61(Malbun)',
  ]) {
    assertReads(text, 47.1025, 9.61);
  }
});

test('south and west are negative, also below one degree', () => {
  assertReads('-33.5, −70.25', -33.5, -70.25);
  assertReads("33°30'S 70°15'W", -33.5, -70.25);
  assertReads("-0°30' -0°15'", -0.5, -0.25);
  assertReads('S -33.5 W -70.25', -33.5, -70.25);
});

test('names, halves and impossible positions are not coordinates', () => {
  for (const text of [
    '',
    'Malbun',
    'NEW',
    '12 14',
    'E 5',
    'S 1 2',
    '47.1',
    '47,1',
    '47.1 N',
    "47° 6.15'",
    '47° 6.15',
    'N 47° 06.150',
    'Route 66.6, 7.5',
    '91.5, 9.6',
    '47.1, 181.5',
    '47.1N 9.6N',
    "47°61' 9°36'",
    '47.1 9.6 1600.5',
    'geo:95,9',
    'geo:1.2.3,9',
  ]) {
    assert.equal(parseCoordinates(text), null, text);
  }
});

test('any position survives being written in degrees, minutes and seconds', () => {
  const write = (seconds, letters) => {
    const size = Math.abs(seconds);
    const letter = letters[seconds < 0 ? 1 : 0];
    return `${Math.floor(size / 3600)}°${Math.floor(size / 60) % 60}'${size % 60}"${letter}`;
  };
  const upTo = (degrees) => fc.integer({ min: -degrees * 3600, max: degrees * 3600 });
  const roundTrip = fc.property(upTo(90), upTo(180), (lat, lon) =>
    assertReads(`${write(lat, 'NS')} ${write(lon, 'EW')}`, lat / 3600, lon / 3600),
  );
  fc.assert(roundTrip, { seed: 1 });
});
