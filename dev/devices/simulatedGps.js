import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { START_POSITION } from '../valley/gazetteer.mjs';

/**
 * A GPS receiver and the location permission, as a store to set by hand. `notification` is that of
 * the background stream, and null while it is stopped. A fast walk puts the clock ahead.
 */
export function createSimulatedGps() {
  const initial = () => ({
    permission: 'precise',
    place: START_POSITION,
    accuracyM: 5,
    hasSignal: true,
    notification: null,
    clockAheadMs: 0,
  });
  const store = createStore(persist(initial, { name: 'tarnway-dev-gps' }));
  return { ...store, now: () => Date.now() + store.getState().clockAheadMs };
}
