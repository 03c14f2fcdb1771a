import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { heightAboveSea } from './heights';

/**
 * @typedef {import('@tarnway/core/tracks/fix').Fix & {headingDeg: number | null}} Fix
 *
 * A fix each second, also with the screen off. The system keeps a started stream across launches,
 * and may launch the app with no screen to deliver to it.
 *
 * @typedef {object} BackgroundLocationDriver
 * @property {(onFixes: (fixes: Fix[]) => Promise<void>) => void} listen Sets the one listener.
 *   Batches may come twice or out of order. The app is kept running until the listener settles.
 * @property {(notification: {title: string, body: string}) => Promise<void>} start Also changes the
 *   notification of a started stream. Android refuses it while the app is in the background. With
 *   the phone's location off it accepts it, but delivers nothing until it is called again.
 * @property {() => Promise<boolean>} isStarted
 * @property {() => Promise<void>} stop Rejects if the stream is not started.
 */

const TASK_NAME = 'tarnway-fixes';

const STREAM_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  // Left alone, Android reports only every 50 m or more, and iOS stops for good at the first rest.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
};

/** For a speed, heading or accuracy that it doesn't know, iOS gives -1 and Android 0. */
const known = (value) => (value > 0 || (value === 0 && Platform.OS === 'ios') ? value : null);

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // In a task, both platforms measure from the ellipsoid.
    ele: heightAboveSea(coords),
    timeMs: timestamp,
    speedMs: known(coords.speed),
    headingDeg: known(coords.heading),
    accuracyM: known(coords.accuracy),
  };
}

let listener;
let hasAskedToNotify = false;

// This must run as the bundle loads: the system unregisters a task that it finds undefined.
TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
  if (error) console.warn(`The location task failed: ${error.message}`);
  else await listener(data.locations.map(toFix));
});

/** Once a launch, since even a silent refusal leaves the app and returns, which starts us again. */
async function askToNotify() {
  if (Platform.OS !== 'android' || hasAskedToNotify) return;
  hasAskedToNotify = true;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}

/** @type {BackgroundLocationDriver} */
export const backgroundLocation = {
  listen(onFixes) {
    listener = onFixes;
  },

  async start({ title, body }) {
    const foregroundService = { notificationTitle: title, notificationBody: body };
    await Location.startLocationUpdatesAsync(TASK_NAME, { ...STREAM_OPTIONS, foregroundService });
    await askToNotify();
  },

  isStarted: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),
  stop: () => Location.stopLocationUpdatesAsync(TASK_NAME),
};
