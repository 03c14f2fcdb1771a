import { bearingAlongDeg, heightAlong, placeAlong } from '@tarnway/core/geo/along';
import { distancesAlong, longitudeScale, METRES_PER_DEGREE } from '@tarnway/core/geo/distance';
import { createStore } from 'zustand';
import { noise } from '../../tests/support/simulatedFixes.mjs';

const TICK_MS = 100;
const NOISE_MEMORY_S = 60;
/** When the computer wakes or its clock is set, the fixes of longer ago than this are left out. */
const CATCH_UP_MS = 600_000;

/** A step for each second along a line, at the speed and with the noise that `pace` has by then. */
function* stepsAlong(line, pace) {
  const path = { line, distances: distancesAlong(line) };
  const lengthM = path.distances.at(-1);
  const [east, north] = [1, 2].map((seed) => noise(seed, 1, NOISE_MEMORY_S));
  let alongM = 0;
  while (alongM < lengthM) {
    const { speedMs, noiseM } = pace.getState();
    alongM = Math.min(alongM + speedMs, lengthM);
    const place = { ...placeAlong(path, alongM), ele: heightAlong(path, alongM) };
    place.lat += (north() * noiseM) / METRES_PER_DEGREE;
    place.lon += (east() * noiseM) / METRES_PER_DEGREE / longitudeScale(place.lat);
    yield { place, speedMs, headingDeg: bearingAlongDeg(path, alongM - 1, alongM) };
  }
}

const standingAt = (place) => ({ place, speedMs: 0, headingDeg: null });

/**
 * Carries the simulated GPS, which gives a fix for each second of its clock. During a walk or a
 * rest that clock runs `timeFactor` times as fast as the real one.
 */
export function createWalker(gps) {
  const store = createStore(() => ({ speedMs: 1.4, timeFactor: 10, noiseM: 3, isBusy: false }));
  const listeners = new Set();
  let outing = null;
  let lastFixMs = gps.now();

  function stop() {
    outing?.onEnd();
    outing = null;
    store.setState({ isBusy: false });
  }

  function setOff(steps, pace) {
    stop();
    store.setState({ ...pace, isBusy: true });
    return new Promise((onEnd) => (outing = { steps, onEnd }));
  }

  function nextStep(place) {
    const step = outing?.steps.next().value;
    if (outing && !step) stop();
    return step ?? standingAt(place);
  }

  function tick() {
    const { accuracyM, hasSignal } = gps.getState();
    let { place, clockAheadMs } = gps.getState();
    const wasBusy = Boolean(outing);
    if (wasBusy) clockAheadMs += TICK_MS * (store.getState().timeFactor - 1);
    lastFixMs = Math.max(lastFixMs, Date.now() + clockAheadMs - CATCH_UP_MS);
    const fixes = [];
    while (lastFixMs + 1000 <= Date.now() + clockAheadMs) {
      lastFixMs += 1000;
      const { place: reached, ...motion } = nextStep(place);
      place = reached;
      fixes.push({ ele: null, ...place, ...motion, accuracyM, timeMs: lastFixMs });
      // The clock stops running ahead at the moment when the walk ends.
      if (wasBusy && !outing) clockAheadMs = Math.max(lastFixMs, gps.now()) - Date.now();
    }
    if (wasBusy) gps.setState({ place, clockAheadMs });
    if (hasSignal && fixes.length > 0) listeners.forEach((listener) => listener(fixes));
  }

  setInterval(tick, TICK_MS);

  return {
    store,
    stop,

    /** Resolves at the line's end. `pace` may hold `speedMs`, `timeFactor` and `noiseM`. */
    walk: (line, pace) => setOff(stepsAlong(line, store), pace),

    /** Resolves after standing still for so many seconds of the simulated clock. */
    rest: (seconds, pace) =>
      setOff(Array(seconds).fill(standingAt(gps.getState().place)).values(), pace),

    /** Calls back with each batch of fixes, until the returned function is called. */
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
