import { AppState, Platform } from 'react-native';

/**
 * Calls back whenever the user comes to the app. After a launch by the GPS that is before any screen
 * is drawn, so a screen would miss it.
 */
export function onReturn(listener) {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
  // Android's quick settings, where location is turned on, leave the app active.
  if (Platform.OS === 'android') AppState.addEventListener('focus', listener);
}
