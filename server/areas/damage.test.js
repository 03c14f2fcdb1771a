// Seeded damage to each file of a downloaded area.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeRecords } from '@tarnway/core/areas/areaFiles';
import { isSoundPng } from '@tarnway/core/areas/isSoundPng';
import { cellAt } from '@tarnway/core/areas/cells';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { decodeGraph } from '@tarnway/core/routing/graphFile';
import { decodeLand } from '@tarnway/core/terrain/landFile';
import { copyOfDrivers, startPhone } from '../../tests/support/areaPhone.mjs';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';

const PLACE = { lat: 47.5, lon: 9.5 };
const CALLS = Object.entries({
  '/route': { activity: 'hike', waypoints: [PLACE, { lat: 47.5005, lon: 9.5005 }] },
  '/search': { q: 'oberau', near: '9.5,47.5' },
  '/pois': { bbox: '9.49,47.49,9.51,47.51' },
  '/shapes': PLACE,
  '/elevation': { points: [[PLACE.lon, PLACE.lat]] },
});
/** As a length, this is the most that an array can have. */
const HUGE_VARINT = Uint8Array.of(0xff, 0xff, 0xff, 0xff, 0x0f);

const server = await serveTestRegion(VILLAGE);
const sound = await startPhone(server.url);
const { id } = await sound.download([cellAt(PLACE)], ['roads']);
await server.close();

const { contents } = sound.drivers;
// Tiles are stored as they arrive, and the seed must pick the same ones each time.
const pathsWith = (part) => [...contents.keys()].filter((path) => path.includes(part)).sort();
const paths = [id, '/14/'].flatMap(pathsWith);
const answersOf = ({ areas }) => Promise.all(CALLS.map((call) => areas.answer(...call)));

/** A file with a stretch, or all of its end, replaced by other bytes or by none. */
const damagedFile = fc
  .tuple(
    fc.constantFrom(...paths),
    fc.noBias(fc.nat()),
    fc.constantFrom(0, 1, 5, Infinity),
    fc.oneof(fc.uint8Array({ maxLength: 5 }), fc.constant(HUGE_VARINT)),
  )
  .map(([path, anywhere, lostCount, added]) => {
    const whole = contents.get(path);
    const at = anywhere % (whole.length + 1);
    const pieces = [whole.subarray(0, at), added, whole.subarray(at + lostCount)];
    return { path, whole, bytes: new Uint8Array(Buffer.concat(pieces)) };
  })
  .filter(({ whole, bytes }) => Buffer.compare(whole, bytes.subarray(0, whole.length)) !== 0);

test('a damaged file is found, and never gives a wrong answer', async () => {
  const expected = await answersOf(sound);
  assert.ok(expected.every(Boolean));
  async function isCaught({ path, bytes }) {
    const drivers = copyOfDrivers(sound.drivers);
    drivers.contents.set(path, bytes);
    const phone = await startPhone('offline:', { drivers, hasNetwork: false });
    const answers = await answersOf(phone);
    answers.forEach((answer, i) => answer && assert.deepEqual(answer, expected[i]));
    assert.ok(answers.filter(Boolean).length >= CALLS.length - 1);
    assert.equal(await phone.areas.check(id), false);
  }
  await fc.assert(fc.asyncProperty(damagedFile, isCaught), { seed: 10, numRuns: 120 });
});

test('with no checksum before it, a reader fails or ends in work that fits the file’s size', () => {
  function finishWithin(job, stepsLeft) {
    while (!job.next().done) assert.ok(stepsLeft-- > 0, 'It trusted a damaged length');
  }
  const readers = [
    (bytes) => finishWithin(decodeGraph(bytes), 100),
    (bytes) => finishJob(decodeRecords(bytes)),
    decodeLand,
  ];
  function isSurvived({ bytes }) {
    assert.equal(isSoundPng(bytes), false);
    for (const read of readers) {
      try {
        read(bytes);
      } catch (error) {
        if (error instanceof assert.AssertionError) throw error;
        assert.doesNotMatch(error.message, /allocation failed/);
      }
    }
  }
  fc.assert(fc.property(damagedFile, isSurvived), { seed: 10, numRuns: 2000 });
});
