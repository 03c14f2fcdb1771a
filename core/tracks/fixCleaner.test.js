import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { samplePath, withoutSampleData as skip } from '../../tests/support/sampleData.mjs';
import {
  fixesAlong,
  noise,
  placeAt,
  START_MS,
  switchbacks,
  timeAt,
  withDrift,
  withNoise,
} from '../../tests/support/simulatedFixes.mjs';
import { measureTrack } from '../figures/trackFigures.js';
import { readGpx } from '../gpx/readGpx.js';
import { writeTrackGpx } from '../gpx/writeGpx.js';
import { finishJob } from '../jobs/runInSlices.js';
import { createFixCleaner } from './fixCleaner.js';

const SEEDS = Array.from({ length: 40 }, (_, index) => 7919 * (index + 1));
/** On each axis, which makes 5 m in all. */
const JITTER_M = 5 / Math.SQRT2;

const north = (speedMs) => (second) => [0, second * speedMs];
const measure = (points) => finishJob(measureTrack([points]));
const record = (fixes) => measure(createFixCleaner().accept(fixes));
const times = (points) => points.map(({ t }) => t);
const oneIn = (count, fixes) => fixes.filter((_, second) => second % count === 0);
const places = (points) => points.map(({ lat, lon }) => [lat, lon]);

/** The same path, with a minute's stop after each minute. */
const withStops = (path) => (second) =>
  path(60 * Math.floor(second / 120) + Math.min(second % 120, 60));

test('clean fixes are stored unchanged, and only the first waits for another', () => {
  const fixes = fixesAlong(499, north(1.4), { ele: 900, speedMs: 1.4 });
  const cleaner = createFixCleaner();
  const answers = fixes.map((fix) => cleaner.accept([fix]));
  assert.equal(answers.map(({ length }) => length).join(''), `02${'1'.repeat(498)}`);
  const expected = fixes.map(({ timeMs, ...fix }) => ({ ...fix, t: new Date(timeMs).toJSON() }));
  assert.deepEqual(answers.flat(), expected);
});

test('a lone fix is handed over when its segment ends', () => {
  const cleaner = createFixCleaner();
  cleaner.accept(fixesAlong(0, north(0), { speedMs: -1, accuracyM: null }));
  assert.deepEqual(cleaner.flush(), [{ lat: 47, lon: 9.5, t: timeAt(0) }]);
  assert.deepEqual(cleaner.flush(), []);
});

test('fixes worse than 30 m, and fixes from before the start, are dropped', () => {
  const fixes = fixesAlong(4, north(1), { accuracyM: 30 });
  fixes[3].accuracyM = 30.1;
  const points = createFixCleaner({ startMs: START_MS + 1000 }).accept(fixes);
  assert.deepEqual(times(points), [1, 2, 4].map(timeAt));
});

test('a stale first fix adds no distance or speed', () => {
  const fixes = fixesAlong(11, north(1.4));
  Object.assign(fixes[0], placeAt(300, 0));
  assertNear(record(fixes).distanceM, 14, 0.01);
  assertNear(record(fixes).maxSpeedMs, 1.4, 0.01);
});

test('one wild fix on the way adds nothing, but a lasting jump is followed', () => {
  const walk = (isAway) => fixesAlong(100, (second) => [isAway(second) ? 300 : 0, 1.4 * second]);
  assertNear(record(walk((second) => second === 50)).distanceM, 140, 0.01);
  assertNear(record(walk((second) => second >= 50)).distanceM, 440, 20);
});

test('batches that arrive twice, shuffled or overtaken give each fix once', () => {
  const fixes = fixesAlong(39, north(1.4));
  const cleaner = createFixCleaner();
  const batch = (start) => cleaner.accept(fixes.slice(start, start + 10).reverse());
  const points = [10, 10, 0, 30, 25, 20].flatMap(batch).sort((a, b) => a.t.localeCompare(b.t));
  assert.deepEqual(points, createFixCleaner().accept(fixes));
});

test('overtaken fixes fit into a damped line', () => {
  const fixes = fixesAlong(714, withNoise(north(1.4), 1, 3, 60), { speedMs: 1.4 });
  for (let at = 10; at < 700; at += 10) [fixes[at], fixes[at + 1]] = [fixes[at + 1], fixes[at]];
  const cleaner = createFixCleaner();
  const points = fixes.flatMap((fix) => cleaner.accept([fix]));
  assertNear(measure(points.sort((a, b) => a.t.localeCompare(b.t))).distanceM, 1000, 50);
});

test('after a restart, recording goes on at once from the last stored point', () => {
  const fixes = fixesAlong(10, north(1.4));
  const lastPoint = createFixCleaner().accept(fixes.slice(0, 10)).at(-1);
  assert.deepEqual(times(createFixCleaner({ lastPoint }).accept(fixes)), [timeAt(10)]);
});

test('an hour of walking is an hour of moving, however an unknown speed is given', () => {
  for (const speedMs of [null, -1, 0]) {
    assert.equal(record(fixesAlong(3600, north(1.4), { speedMs })).movingS, 3600);
  }
});

test('a jittery walk is moving time, also where its speed is given as 0', () => {
  for (const seed of SEEDS.slice(0, 10)) {
    const walk = record(fixesAlong(714, withNoise(north(1.4), seed, JITTER_M, 0), { speedMs: 0 }));
    assertNear(walk.distanceM, 1000, 50);
    assertNear(walk.movingS, 714, 70);
  }
});

test('1 km with 3 m of rough drift measures 0.95 to 1.05 km', () => {
  for (const memoryS of [15, 30, 120]) {
    for (const seed of SEEDS.slice(0, 10)) {
      const fixes = fixesAlong(714, withNoise(north(1.4), seed, 3, memoryS));
      assertNear(record(fixes).distanceM, 1000, 50);
    }
  }
});

test('1 km with 3 m of smooth drift is stored as it came, and measures 0.95 to 1.05 km', () => {
  for (const seed of SEEDS.slice(0, 10)) {
    const fixes = fixesAlong(714, withDrift(north(1.4), seed, 3), { speedMs: 0 });
    const points = createFixCleaner().accept(fixes);
    assert.deepEqual(places(points), places(fixes));
    assertNear(measure(points).distanceM, 1000, 50);
    assert.equal(measure(points).movingS, 714);
  }
});

test('clean fixes stay where they were, at any pace and spacing, through bends, laps and stops', () => {
  const paths = [
    north(0.05),
    ...[0.3, 1.4, 8].map((speedMs) => switchbacks(speedMs, 33 * speedMs)),
    (second) => [15 * Math.cos(second / 10), 15 * Math.sin(second / 10)],
    withStops(north(1.4)),
    withStops(switchbacks(0.3, 25)),
  ];
  for (const path of paths) {
    for (const [everyS, speedMs] of [
      [1, 0],
      [5, null],
      [30, -1],
    ]) {
      const fixes = oneIn(everyS, fixesAlong(900, path, { speedMs }));
      assert.deepEqual(places(createFixCleaner().accept(fixes)), places(fixes));
    }
  }
});

test('real recordings keep their ascent, and their length but for their rests', { skip }, () => {
  // The first has seven long stops, in which its fixes wander by 400 m.
  const restsM = { 'garmin-gpsmap64s': 400, 'gaia-cowles-1011': 0, 'gaia-san-jacinto-hike': 0 };
  for (const [name, restM] of Object.entries(restsM)) {
    const [track] = finishJob(readGpx(readFileSync(samplePath('gpx', `${name}.gpx`)), name)).tracks;
    const replay = (points) =>
      createFixCleaner().accept(points.map((point) => ({ ...point, timeMs: Date.parse(point.t) })));
    const recorded = finishJob(measureTrack(track.segments.map(replay)));
    assertNear(recorded.distanceM, track.distanceM - restM, 100);
    assertNear(recorded.ascentM / track.ascentM, 1, 0.01);
  }
});

test('slow switchbacks stay near their length under noise that is as fast as the walker', () => {
  for (const [speedMs, legM] of [
    [0.3, 10],
    [0.5, 20],
    [0.8, 40],
  ]) {
    const path = withNoise(switchbacks(speedMs, legM), SEEDS[0], 3, 60);
    assertNear(record(fixesAlong(Math.round(500 / speedMs), path)).distanceM, 500, 50);
  }
});

test('slow switchbacks under drift keep their length, however rare the fixes', () => {
  for (const seed of SEEDS.slice(0, 5)) {
    const fixes = fixesAlong(1200, withDrift(switchbacks(0.3, 25), seed, 3));
    for (const some of [fixes, oneIn(30, fixes)]) {
      assertNear(record(some).distanceM, measure(some).distanceM, 1);
    }
  }
});

test('ten minutes of rest add under 20 m under slow drift, and with rare fixes', () => {
  for (const seed of SEEDS.slice(0, 10)) {
    const drifting = fixesAlong(600, withDrift(north(0), seed, 3));
    const jittering = fixesAlong(600, withNoise(north(0), seed, JITTER_M, 0));
    for (const fixes of [drifting, oneIn(5, drifting), oneIn(30, drifting), oneIn(30, jittering)]) {
      assertNear(record(fixes).distanceM, 0, 20);
    }
  }
});

test('drifting heights add no ascent at rest, but a climb on the spot does', () => {
  const standing = (heightAt) =>
    fixesAlong(1800, north(0)).map((fix, second) => ({ ...fix, ele: 900 + heightAt(second) }));
  assertNear(record(standing(noise(1, 4, 60))).ascentM, 0, 20);
  assertNear(record(standing((second) => second / 9)).ascentM, 200, 16);
});

test('ten minutes of rest with 5 m of jitter add under 20 m, also after export and import', () => {
  for (const seed of SEEDS) {
    const fixes = fixesAlong(600, withNoise(north(0), seed, JITTER_M, 0), { speedMs: 0 });
    const segments = [createFixCleaner().accept(fixes)];
    let text = '';
    finishJob(writeTrackGpx({ name: 'Rest', segments }, (chunk) => (text += chunk)));
    const [imported] = finishJob(readGpx(Buffer.from(text), 'rest.gpx')).tracks;
    assert.equal(imported.pointCount, 601);
    assertNear(Math.max(measure(segments[0]).distanceM, imported.distanceM), 0, 20);
  }
});

test('walking on after a rest loses no distance', () => {
  const resting = withNoise(() => [0, 140], 5, 3, 0);
  const path = (second) => {
    if (second > 100 && second < 700) return resting(second);
    return north(1.4)(second <= 100 ? second : second - 600);
  };
  assertNear(record(fixesAlong(800, path, { speedMs: 0 })).distanceM, 290, 10.1);
});

test('a noisy ride without reported speeds keeps its length and its speed', () => {
  const ride = record(fixesAlong(200, withNoise(switchbacks(7, 200), 1, 3, 60)));
  assertNear(ride.distanceM, 1400, 40);
  assertNear(ride.maxSpeedMs, 7, 1);
});
