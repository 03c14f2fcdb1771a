import { bearingAlongDeg, placeAlong } from '@tarnway/core/geo/along';
import { distancesAlong } from '@tarnway/core/geo/distance';

const METRES_PER_FIX = 20;

function* placesAlong(line) {
  const course = { line, distances: distancesAlong(line) };
  for (let atM = 0; ; atM = Math.min(atM + METRES_PER_FIX, course.distances.at(-1))) {
    yield { ...placeAlong(course, atM), headingDeg: bearingAlongDeg(course, atM - 1, atM + 1) };
  }
}

/**
 * Google Play tests a navigation app at a desk, and requires that it can drive a route by itself.
 * From `start` to `stop`, every drive is driven so. Only the guide hears of it, never a recording.
 */
export function createTestDrive({ dashboard, drivers, guide }) {
  let timer;
  let driven = null;

  function driveOn() {
    const line = dashboard.store.getState().drive?.route.geometry;
    if (!line) return;
    if (driven?.line !== line) driven = { line, places: placesAlong(line) };
    const reading = { ele: null, timeMs: drivers.now(), speedMs: METRES_PER_FIX, accuracyM: 5 };
    guide.simulate({ ...driven.places.next().value, ...reading });
  }

  return {
    start() {
      timer ??= setInterval(driveOn, 1000);
    },
    stop() {
      clearInterval(timer);
      if (driven) dashboard.actions.end();
    },
  };
}
