import { createStore } from 'zustand';
import { createSimulatedCar } from './simulatedCar';
import { createSimulatedGps } from './simulatedGps';
import { createSimulatedOutputs } from './simulatedOutputs';
import { createWalker } from './walker';

function createDevices() {
  const gps = createSimulatedGps();
  const walker = createWalker(gps);
  return {
    gps,
    walker,
    car: createSimulatedCar(walker),
    outputs: createSimulatedOutputs(),
    disk: createStore(() => ({ isFull: false })),
  };
}

/**
 * The simulated hardware. It lives in the top window, so that the workbench's panel and the app in
 * its frame share it, and it outlasts a restart of the app.
 */
export const devices = (window.top.tarnwayDevices ??= createDevices());
