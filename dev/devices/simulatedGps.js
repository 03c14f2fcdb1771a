import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { START_POSITION } from '../valley/gazetteer.mjs';

/** A GPS receiver and the location permission, as a store to set by hand. */
export function createSimulatedGps() {
  const initial = () => ({ permission: 'precise', place: START_POSITION, accuracyM: 5 });
  return createStore(persist(initial, { name: 'tarnway-dev-gps' }));
}
