import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'tarnway';

// Android refuses both calls once the app's window is gone, when neither matters.
const note = (error) => console.warn(`The screen lock was not changed: ${error.message}`);

/** Keeps the screen on, until the returned function is called. */
export function keepAwake() {
  activateKeepAwakeAsync(TAG).catch(note);
  return () => void deactivateKeepAwake(TAG).catch(note);
}
