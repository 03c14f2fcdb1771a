import { randomLcg, randomNormal } from 'd3-random';
import { longitudeScale, METRES_PER_DEGREE } from '../../core/geo/distance.js';

export const START_MS = Date.parse('2026-06-01T08:00:00Z');

/** The place so many metres east and north of 47° N, 9.5° E. */
export function placeAt(eastM, northM) {
  return {
    lat: 47 + northM / METRES_PER_DEGREE,
    lon: 9.5 + eastM / METRES_PER_DEGREE / longitudeScale(47),
  };
}

export const timeAt = (seconds) => new Date(START_MS + seconds * 1000).toISOString();

/** Noise on one axis that forgets its past over `memoryS` seconds; with 0, it has no past. */
export function noise(seed, spreadM, memoryS) {
  const normal = randomNormal.source(randomLcg(seed))(0, spreadM);
  const kept = Math.exp(-1 / memoryS);
  let offsetM = normal();
  return () => (offsetM = kept * offsetM + Math.sqrt(1 - kept * kept) * normal());
}

/** Noise with a minute's memory, as smooth as a handheld receiver's. A phone's can be `noise` itself. */
export function drift(seed, spreadM) {
  const rough = noise(seed, spreadM, 60);
  let offsetM = rough();
  return () => (offsetM += (rough() - offsetM) / 5);
}

/** A fix each second, from second 0 to `seconds`, at the `[eastM, northM]` that `path` gives. */
export function fixesAlong(seconds, path, fields = {}) {
  return Array.from({ length: seconds + 1 }, (_, second) => ({
    ...placeAt(...path(second)),
    ele: null,
    timeMs: START_MS + second * 1000,
    speedMs: null,
    accuracyM: 5,
    ...fields,
  }));
}

const shifted = (path, east, north) => (second) => {
  const [eastM, northM] = path(second);
  return [eastM + east(), northM + north()];
};

/** The same path as a noisy receiver sees it. */
export const withNoise = (path, seed, spreadM, memoryS) =>
  shifted(path, noise(2 * seed, spreadM, memoryS), noise(2 * seed + 1, spreadM, memoryS));

export const withDrift = (path, seed, spreadM) =>
  shifted(path, drift(2 * seed, spreadM), drift(2 * seed + 1, spreadM));

/** Zigzags northwards, on legs that lie 15° off east and west. */
export function switchbacks(speedMs, legM) {
  const angle = Math.PI / 12;
  return (second) => {
    const alongM = second * speedMs;
    const acrossM = legM - Math.abs((alongM % (2 * legM)) - legM);
    return [acrossM * Math.cos(angle), alongM * Math.sin(angle)];
  };
}

/** A stored track point each second, from second 0 to `seconds`. */
export function pointsAlong(seconds, path) {
  return fixesAlong(seconds, path).map(({ lat, lon }, second) => ({ lat, lon, t: timeAt(second) }));
}
