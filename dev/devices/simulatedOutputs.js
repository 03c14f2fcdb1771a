import { createStore } from 'zustand';

/**
 * What a phone would make heard or felt. `log` holds `{kind, text}`, where the kind is `speech`,
 * `beep` or `pulse`. With `isAloud`, the browser plays it too.
 */
export function createSimulatedOutputs() {
  const store = createStore(() => ({ log: [], isAloud: false, isDucking: false, isAwake: false }));
  const note = (kind, text) => store.setState(({ log }) => ({ log: [...log, { kind, text }] }));
  return { ...store, note };
}
