import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holdCount = 0;

// Android refuses both calls once the app's window is gone, when neither matters.
const note = (error) => console.warn(`The screen lock was not changed: ${error.message}`);

/** Keeps the screen on, until the returned function is called and nothing else keeps it on. */
export function keepAwake() {
  const tag = `tarnway-${++holdCount}`;
  activateKeepAwakeAsync(tag).catch(note);
  return () => void deactivateKeepAwake(tag).catch(note);
}
