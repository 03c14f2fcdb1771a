import { Accuracy } from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { readingOf, runLocationTask } from '../tests/phone/support/locationTask';
import { nativeModule } from '../tests/phone/support/nativeModules';
import { backgroundLocation } from './backgroundLocation';

const INNSBRUCK = { lat: 47.2692, lon: 11.4041, timeMs: 1000 };
const onFixes = jest.fn();
backgroundLocation.listen(onFixes);
afterEach(() => onFixes.mockReset());

async function fixFrom(coords) {
  await runLocationTask([readingOf(INNSBRUCK, coords)]);
  return onFixes.mock.lastCall[0][0];
}

test('the stream asks for every fix, never pauses itself, and has a notification', async () => {
  const ask = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  await backgroundLocation.start({ title: 'Recording', body: 'Tap' });
  await backgroundLocation.start({ title: 'Guiding', body: 'Tap' });

  const [, options] = nativeModule('ExpoLocation').startLocationUpdatesAsync.mock.lastCall;
  expect(options).toMatchObject({
    accuracy: Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Guiding', notificationBody: 'Tap' },
  });
  expect(ask.mock.calls).toEqual(
    Platform.select({ android: [['android.permission.POST_NOTIFICATIONS']], ios: [] }),
  );
});

test('an ellipsoid height of 2,048 m is 2,000 m where the geoid lies 48 m up', async () => {
  const { ele, ...rest } = await fixFrom({ altitude: 2048 });
  expect(Math.round(ele)).toBe(2000);
  expect(rest).toEqual({ ...INNSBRUCK, speedMs: 1.4, headingDeg: 10, accuracyM: 5 });
});

test('what the phone does not know is null', async () => {
  const unknown = Platform.select({ ios: -1, android: 0 });
  const coords = { altitudeAccuracy: unknown, accuracy: unknown, speed: unknown, heading: unknown };
  expect(await fixFrom({ ...coords, altitude: 0 })).toEqual({
    ...INNSBRUCK,
    ele: null,
    speedMs: null,
    headingDeg: null,
    accuracyM: null,
  });
});

test('the task is not done until its listener is', async () => {
  let isStored = false;
  onFixes.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    isStored = true;
  });
  await runLocationTask([readingOf(INNSBRUCK)]);
  expect(isStored).toBe(true);
});

test('an error from the system delivers nothing, and the task goes on', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await runLocationTask(undefined, { code: 0, message: 'Location unknown' });
  expect(onFixes).not.toHaveBeenCalled();
  expect(await fixFrom()).toMatchObject(INNSBRUCK);
});
