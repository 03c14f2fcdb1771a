import { DeviceEventEmitter } from 'react-native';
import { nativeModule } from './nativeModules';

/** A fix as the system reports it. `coords` holds what differs from a good fix on a walk. */
export function readingOf({ lat, lon, timeMs }, coords) {
  const usual = { altitude: 900, altitudeAccuracy: 8, accuracy: 5, speed: 1.4, heading: 10 };
  return { timestamp: timeMs, coords: { latitude: lat, longitude: lon, ...usual, ...coords } };
}

/** Sends expo-task-manager the system's event, and resolves when the app reports the task done. */
export function runLocationTask(locations, error = null) {
  const native = nativeModule('ExpoTaskManager');
  const executionInfo = { eventId: 'event', taskName: 'tarnway-fixes' };
  return new Promise((resolve) => {
    native.notifyTaskFinishedAsync.mockImplementationOnce(resolve);
    DeviceEventEmitter.emit(native.EVENT_NAME, { data: { locations }, error, executionInfo });
  });
}
