import { readGpx } from '@tarnway/core/gpx/readGpx';
import { writeTrackGpx } from '@tarnway/core/gpx/writeGpx';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { launchRecorder, newPhone } from '../tests/support/recorderRig';
import { fixesAlong, START_MS, timeAt, withNoise } from '../tests/support/simulatedFixes.mjs';
import { until } from '../tests/support/until.mjs';
import { elapsedMs } from './outing';

const northwards = (second) => [0, 1.4 * second];
const fixAt = (second, lat) => ({ lat, lon: 9.5, timeMs: START_MS + second * 1000, accuracyM: 5 });

let phone, app;
beforeEach(() => {
  phone = newPhone();
  app = launchRecorder(phone);
  return app.recorder.start();
});

const untilCounted = (pointCount) =>
  until(app.recorder.store, ({ figures }) => figures?.pointCount === pointCount);

function gpxOf(track) {
  const parts = [];
  finishJob(writeTrackGpx(track, (text) => parts.push(text)));
  return parts.join('');
}

test('the GPS runs while recording only, and saving leaves the recorder idle', async () => {
  const title = () => app.settled().then(() => phone.gps.notification?.title);
  expect(await title()).toBe('Recording your track');
  await app.deliver(fixesAlong(100, northwards, { ele: 812, speedMs: 1.4 }));
  expect(app.state()).toMatchObject({ altitudeM: 812, figures: { speedMs: 1.4, pointCount: 101 } });

  await app.recorder.pause();
  expect(await title()).toBeUndefined();
  expect(await app.saved()).toMatchObject({ name: 'Test', source: 'recorded', movingS: 100 });
  expect(app.state()).toMatchObject({ status: 'idle', lines: [] });
  expect(await phone.files.list('recording')).toEqual([]);
});

test('nothing is counted across a pause: not the way, not the time, not its fixes', async () => {
  await app.deliver([fixAt(0, 47), fixAt(80, 47.001)]);
  await app.recorder.pause();
  await app.deliver([fixAt(800, 47.005)]);
  phone.clockMs += 100_000;
  await app.recorder.resume();
  await app.deliver([fixAt(80, 47.001), fixAt(900, 47.01), fixAt(980, 47.011)]);

  const { figures, lines, stopwatch } = app.state();
  expect(figures.distanceM).toBeCloseTo(222.4, 1);
  expect(lines.map((line) => line.length)).toEqual([2, 2]);
  expect(elapsedMs(stopwatch, phone.now())).toBe(160_000);
  const track = await app.saved();
  expect(track.distanceM).toBe(figures.distanceM);
  expect(gpxOf(track).match(/<trkseg>/g)).toHaveLength(2);
});

test('a rest that is found with hindsight is held on screen, and after a kill', async () => {
  const resting = withNoise(() => northwards(100), 1, 3.5, 0);
  const path = (second) => (second <= 100 ? northwards(second) : resting(second));
  for (const fix of fixesAlong(200, path, { speedMs: 0 })) await app.deliver([fix]);
  const { distanceM, pointCount } = app.state().figures;
  expect(distanceM).toBeLessThan(160);
  expect(pointCount).toBe(201);
  expect(await launchRecorder(phone).saved()).toMatchObject({ distanceM, pointCount });
});

test('a tunnel without a pause counts', async () => {
  await app.deliver([fixAt(0, 47)]);
  await app.deliver([fixAt(200, 47.009)]);
  expect((await app.saved()).distanceM).toBeCloseTo(1001, 0);
});

test.each([null, -1])('an hour’s walk with its speed as %s is an hour moving', async (speedMs) => {
  await app.deliver(fixesAlong(3600, northwards, { speedMs }));
  expect((await app.saved()).movingS).toBe(3600);
});

test.each([0, -600])('a stale first fix, timed at second %i, adds nothing', async (second) => {
  await app.deliver([fixAt(second, 46.9973)]);
  await app.deliver(fixesAlong(11, northwards).slice(1));
  const { distanceM, maxSpeedMs } = await app.saved();
  expect(distanceM).toBeCloseTo(14);
  expect(maxSpeedMs).toBeCloseTo(1.4);
});

test('a phone whose clock is an hour ahead of the fixes still records', async () => {
  await app.recorder.discard();
  phone.clockMs += 3_600_000;
  await app.recorder.start();
  for (const fix of fixesAlong(10, northwards)) await app.deliver([fix]);
  expect(app.state().figures.pointCount).toBe(10);
});

test('ten minutes’ rest with jitter adds under 20 m, also after export and import', async () => {
  const jitter = withNoise(() => [0, 0], 1, 5, 0);
  await app.deliver(fixesAlong(600, jitter, { speedMs: 0 }));
  const track = await app.saved();
  const { tracks } = finishJob(readGpx(new Uint8Array(Buffer.from(gpxOf(track))), 'rest.gpx'));
  expect(track.distanceM).toBeLessThan(20);
  expect(tracks[0].distanceM).toBeLessThan(20);
});

test('fixes worse than 30 m are dropped', async () => {
  const accuracies = [5, 30, 31, 500, 5];
  await app.deliver(
    fixesAlong(4, northwards).map((fix, i) => ({ ...fix, accuracyM: accuracies[i] })),
  );
  const [points] = (await app.saved()).segments;
  expect(points.map((point) => point.accuracyM)).toEqual([5, 30, 5]);
});

test('batches that come twice or out of order give each fix once, in order', async () => {
  const fixes = fixesAlong(29, (second) => [
    5 * Math.min(second, 15),
    5 * Math.max(second - 15, 0),
  ]);
  await Promise.all([0, 20, 0, 10, 20].map((from) => app.deliver(fixes.slice(from, from + 10))));
  const live = app.state().figures;

  const track = await launchRecorder(phone).saved();
  expect(track.segments[0].map(({ t }) => t)).toEqual(fixes.map((_, second) => timeAt(second)));
  expect(track.distanceM).toBeCloseTo(145, 0);
  expect(live.distanceM).toBe(track.distanceM);
});

test('after a kill all 500 fixes are there, and a batch that comes at once joins them', async () => {
  const fixes = fixesAlong(509, northwards);
  for (const fix of fixes.slice(0, 500)) await app.deliver([fix]);

  app = launchRecorder(phone);
  await app.deliver(fixes.slice(495));
  await untilCounted(510);
  expect(app.state().status).toBe('recording');
  expect((await app.saved()).segments).toHaveLength(1);
});

test('a stopped recording outlasts a kill: only discarding deletes it', async () => {
  await app.deliver(fixesAlong(9, northwards));
  await app.recorder.pause();
  app = launchRecorder(phone);
  await app.settled();
  expect(app.state()).toMatchObject({ status: 'paused', figures: { pointCount: 10 } });

  await app.recorder.discard();
  expect(app.state().status).toBe('idle');
  expect(phone.texts.size).toBe(0);
});

test.each([
  [1, 'recording'],
  [14, 'paused'],
])('after the app was dead for %i h, the gap is left out and it is %s', async (hours, status) => {
  await app.deliver(fixesAlong(100, northwards));
  phone.clockMs += hours * 3_600_000;
  app = launchRecorder(phone);
  await app.settled();
  expect(app.notice()).toMatch(`cut off for ${hours} h`);
  expect(elapsedMs(app.state().stopwatch, phone.now())).toBe(100_000);

  await app.deliver([101, 102].map((second) => fixAt(hours * 3600 + second, 47.3)));
  expect(app.state().status).toBe(status);
  expect(app.state().figures.distanceM).toBeCloseTo(140);
});

test('a full disk is reported, and the fixes are stored once there is room', async () => {
  const fixes = fixesAlong(499, northwards);
  const append = jest.spyOn(phone.files, 'append').mockRejectedValue(new Error('No space left'));
  await app.deliver(fixes.slice(0, -1));
  expect(app.state().hasUnstored).toBe(true);

  append.mockRestore();
  await app.deliver(fixes.slice(-1));
  expect(app.state().hasUnstored).toBe(false);
  expect((await launchRecorder(phone).saved()).pointCount).toBe(500);
});

test('a recording without a position is not saved, and is not lost', async () => {
  await expect(app.saved()).rejects.toThrow('No position');
  expect(app.state().status).toBe('paused');
});

test.each([
  ['of a later format', (text) => text.replace('"format":1', '"format":2')],
  ['that is all zeros', (text) => '\0'.repeat(text.length)],
])('a journal %s is reported and left as it is', async (_, damage) => {
  await app.deliver(fixesAlong(9, northwards));
  const [[path, text]] = phone.texts;
  phone.texts.set(path, damage(text));

  app = launchRecorder(phone);
  await app.recorder.start();
  await app.deliver(fixesAlong(19, northwards).slice(10));
  await app.recorder.discard();
  expect(app.notice()).toMatch('can’t be read');
  expect(phone.texts.get(path)).toBe(damage(text));
});

test('damaged lines in a journal hide no other', async () => {
  await app.deliver(fixesAlong(9, northwards));
  const [[path, text]] = phone.texts;
  phone.texts.set(path, text.replace('resumeMs', '\0\0').replace('[5,{"lat"', '[5,{"lot"'));
  expect((await launchRecorder(phone).saved()).pointCount).toBe(9);
});

test('a new fix changes only the last piece of a long line, and the pieces join up', async () => {
  const fixes = fixesAlong(5000, (second) => [50 * Math.sin(second / 5), 5 * second]);
  await app.deliver(fixes.slice(0, -1));
  await untilCounted(5000);
  const settled = app.state().lines.slice(0, -1);
  await app.deliver(fixes.slice(-1));

  const { lines } = app.state();
  expect(settled.length).toBeGreaterThan(1);
  settled.forEach((piece, index) => {
    expect(lines[index]).toBe(piece);
    expect(lines[index + 1][0]).toEqual(piece.at(-1));
  });
  const { lon, lat } = fixes.at(-1);
  expect(lines.at(-1).at(-1)).toEqual([expect.closeTo(lon, 5), expect.closeTo(lat, 5)]);
});
