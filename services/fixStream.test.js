import { fakeBackgroundLocation } from '../tests/support/fakeBackgroundLocation.mjs';
import { createFixStream } from './fixStream';

const LEFT_RUNNING = { title: 'From an earlier launch' };
const at = (...times) => times.map((timeMs) => ({ timeMs }));

function launch({ notification = null, loaded } = {}) {
  const driver = Object.assign(fakeBackgroundLocation(), { notification });
  const stream = createFixStream(driver);
  const [recorder, guide] = ['Recording', 'Guiding'].map((purpose) => {
    const onFixes = jest.fn();
    return { onFixes, ...stream.join({ purpose, loaded, onFixes }) };
  });
  const title = () => stream.refresh().then(() => driver.notification?.title);
  return { driver, stream, recorder, guide, title };
}

test('the stream runs while anyone holds it, and its notification says who', async () => {
  const { driver, recorder, guide, title } = launch();
  recorder.hold();
  guide.hold();
  expect(await title()).toBe('Recording · Guiding');

  recorder.release();
  await driver.deliver(at(2, 1));
  expect(await title()).toBe('Guiding');
  expect(guide.onFixes.mock.calls).toEqual([[at(1, 2)]]);
  expect(recorder.onFixes).not.toHaveBeenCalled();

  guide.release();
  expect(await title()).toBeUndefined();
});

test('a batch that comes before the stores have loaded waits for them', async () => {
  let finishLoading;
  const loaded = new Promise((resolve) => (finishLoading = resolve));
  const { driver, recorder } = launch({ notification: LEFT_RUNNING, loaded });
  const stop = jest.spyOn(driver, 'stop');
  const delivery = driver.deliver(at(1));
  await new Promise(setImmediate);

  recorder.hold();
  finishLoading();
  await delivery;
  expect(recorder.onFixes).toHaveBeenCalledWith(at(1));
  expect(stop).not.toHaveBeenCalled();
});

test('a stream left behind by an earlier launch is stopped', async () => {
  const { driver } = launch({ notification: LEFT_RUNNING });
  await new Promise(setImmediate);
  expect(driver.notification).toBeNull();
});

test('a delivery waits for a slow member, and a failing one does not disturb it', async () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { driver, recorder, guide } = launch();
  const stored = [];
  recorder.onFixes.mockImplementation(async (fixes) => {
    await new Promise(setImmediate);
    stored.push(...fixes);
  });
  guide.onFixes.mockRejectedValue(new Error('No voice'));
  recorder.hold();
  guide.hold();
  await Promise.all([driver.deliver(at(1)), driver.deliver(at(2))]);
  expect(stored).toEqual(at(1, 2));
  expect(report).toHaveBeenCalledTimes(2);
});

test('a refused start is a failure only if the stream is not running', async () => {
  const { driver, stream, recorder } = launch();
  const start = jest.spyOn(driver, 'start').mockRejectedValue(new Error('In the background'));
  const hasFailed = () => stream.refresh().then(() => stream.store.getState().hasFailed);
  recorder.hold();
  expect(await hasFailed()).toBe(true);

  start.mockRestore();
  expect(await hasFailed()).toBe(false);
  jest.spyOn(driver, 'start').mockRejectedValue(new Error('In the background'));
  expect(await hasFailed()).toBe(false);
});

test('a car’s fixes fill in only while the stream is silent', async () => {
  const { driver, stream, guide } = launch();
  guide.hold();
  await stream.fillIn({ timeMs: 10_000 });
  await driver.deliver(at(11_000));
  for (const fix of at(11_500, 14_000, 15_000)) await stream.fillIn(fix);
  expect(guide.onFixes.mock.calls.flat(2)).toEqual(at(10_000, 11_000, 15_000));
});
