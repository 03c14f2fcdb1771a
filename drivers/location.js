import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { heightAboveSea, knownHeight } from './heights';

/**
 * @typedef {'unasked' | 'precise' | 'approximate' | 'denied'} LocationPermission
 *
 * @typedef {{lat: number, lon: number, ele: number | null, accuracyM: number | null,
 *   timeMs: number}} Position
 *
 * @typedef {object} LocationDriver
 * @property {() => Promise<LocationPermission>} readPermission Never prompts.
 * @property {() => Promise<LocationPermission>} askPermission Prompts, if the system still allows.
 * @property {() => Promise<void>} openSettings Opens the system's settings for this app.
 * @property {(onFix: (fix: Position) => void, onFail: () => void) => () => void} watch
 *   Positions while the app is on screen. Returns its stop.
 */

function toPermission({ status, ios, android }) {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

function toPosition({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // Outside a task, iOS measures from sea level itself. The dot on the map needs no height.
    get ele() {
      return Platform.OS === 'ios' ? knownHeight(coords) : heightAboveSea(coords);
    },
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    timeMs: timestamp,
  };
}

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 2 };

let hasWatched = false;

/** @type {LocationDriver} */
export const location = {
  readPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  askPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  watch(onFix, onFail) {
    const report = (reading) => onFix(toPosition(reading));
    // Android offers to turn on Google's location service, and fails the watch on "No thanks".
    // That answer brings the app back to the front, which watches again: now on the GPS alone.
    const options = { ...WATCH_OPTIONS, mayShowUserSettingsDialog: !hasWatched };
    hasWatched = true;
    const started = Location.watchPositionAsync(options, report, onFail).catch(onFail);
    return () => started.then((subscription) => subscription?.remove());
  },
};
