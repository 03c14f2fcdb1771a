import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { placeAt, pointsAlong, timeAt } from '../../tests/support/simulatedFixes.mjs';
import { finishJob } from '../jobs/runInSlices.js';
import { createTrackMeter, measureTrack } from './trackFigures.js';

const measure = (...segments) => finishJob(measureTrack(segments));
const at = (lat, seconds, more) => ({ lat, lon: 9.5, t: timeAt(seconds), ...more });
const walk = (seconds, speedMs) => pointsAlong(seconds, (second) => [0, second * speedMs]);

test('nothing is counted across a pause', () => {
  const before = [at(47, 0, { ele: 500 }), at(47.001, 100, { ele: 520 })];
  const figures = measure(before, [at(47.01, 900, { ele: 900 }), at(47.011, 1000, { ele: 920 })]);
  assertNear(figures.distanceM, 222.4, 0.05);
  assert.deepEqual([figures.ascentM, figures.durationS, figures.movingS], [40, 200, 200]);
});

test('a gap in signal counts, whatever the speed at its end', () => {
  const figures = measure([at(47, 0), at(47.009, 200, { speedMs: 0.2 })]);
  assertNear(figures.distanceM, 1001, 0.5);
  assertNear(figures.maxSpeedMs, 5, 0.01);
  assert.equal(figures.movingS, 200);
});

test('moving time needs more than 0.5 m/s, reported or derived', () => {
  const steep = walk(100, 0.4);
  assert.deepEqual([measure(steep).movingS, measure(steep).durationS], [0, 100]);
  assert.equal(measure(steep.map((point) => ({ ...point, speedMs: 0.6 }))).movingS, 100);
  assert.equal(measure(pointsAlong(120, (second) => [0, Math.min(second, 60)])).movingS, 60);
});

test('one wrong position, speed or time sets no record and leaves the duration alone', () => {
  for (const glitch of [
    placeAt(400, 70),
    { speedMs: 80 },
    { t: timeAt(-1e9) },
    { t: timeAt(49) },
  ]) {
    const points = walk(100, 1.4);
    Object.assign(points[50], glitch);
    assertNear(measure(points).maxSpeedMs, 1.4, 0.01);
    assert.equal(measure(points).durationS, 100);
  }
});

test('a sprint of three seconds is the maximum speed', () => {
  const sprintM = (second) => 5 * Math.min(Math.max(second - 50, 0), 3);
  const points = pointsAlong(100, (second) => [0, second + sprintM(second)]);
  assertNear(measure(points).maxSpeedMs, 6, 0.01);
});

test('a time from before the receiver set its clock adds no duration, and dates nothing', () => {
  const points = walk(100, 1);
  points[0].t = '1970-01-01T00:00:00.000Z';
  const { durationS, startedAt } = measure(points);
  assert.deepEqual([durationS, startedAt], [99, timeAt(1)]);
});

test('times that are missing, all alike or backwards give no duration', () => {
  const stamped = (t) => walk(10, 1).map((point) => ({ ...point, t }));
  for (const points of [stamped(undefined), stamped(timeAt(0)), walk(10, 1).reverse()]) {
    const { durationS, movingS, maxSpeedMs } = measure(points);
    assert.deepEqual([durationS, movingS, maxSpeedMs], [null, null, null]);
  }
});

test('a meter that is read after every point ends on the figures of the whole track', () => {
  const points = walk(200, 1.4).map((point, index) => ({
    ...point,
    ele: 30 * Math.sin(index / 9),
  }));
  const meter = createTrackMeter();
  const readings = points.map((point, index) => {
    if (index === 120) meter.startSegment();
    meter.add(point);
    return meter.read();
  });
  const { speedMs, ...figures } = readings.at(-1);
  assert.deepEqual(figures, measure(points.slice(0, 120), points.slice(120)));
  assertNear(speedMs, 1.4, 0.01);
});
