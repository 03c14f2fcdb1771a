import { placeGapM } from '../geo/distance.js';
import { createSteadier } from './steadier.js';

/**
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} ele Metres above sea level.
 * @property {number} timeMs
 * @property {number | null} speedMs
 * @property {number | null} accuracyM
 */

const WORST_ACCURACY_M = 30;
const IMPOSSIBLE_SPEED_MS = 70;

/** Whether a fix is too vague to be recorded. */
export const isWeakFix = (fix) => fix.accuracyM > WORST_ACCURACY_M;

const isUsable = (fix) => Number.isFinite(fix.lat + fix.lon + fix.timeMs) && !isWeakFix(fix);

const byTime = (a, b) => a.timeMs - b.timeMs;

function isJump(from, to) {
  const reachM = (IMPOSSIBLE_SPEED_MS * (to.timeMs - from.timeMs)) / 1000;
  return placeGapM(from, to) > Math.max(reachM, WORST_ACCURACY_M);
}

/** Smoothed points trail their fixes. A late one is moved as far, or the line would double back. */
function placeBetween(before, after, { lat, lon }) {
  if (placeGapM(before, after) === 0) return before;
  const model = placeGapM(before, before.fix) < placeGapM(after, after.fix) ? before : after;
  return { lat: lat + (model.lat - model.fix.lat), lon: lon + (model.lon - model.fix.lon) };
}

function storedPoint(fix, { lat, lon, ele }) {
  const point = { lat, lon, t: new Date(fix.timeMs).toISOString() };
  if (fix.ele != null) point.ele = ele ?? fix.ele;
  if (fix.speedMs != null && fix.speedMs >= 0) point.speedMs = fix.speedMs;
  if (fix.accuracyM > 0) point.accuracyM = fix.accuracyM;
  return point;
}

/**
 * Turns the fixes of one segment into the points to store. Make a new one after each pause.
 *
 * @param {object} [options]
 * @param {import('./trackPoints.js').TrackPoint} [options.lastPoint] The segment's newest stored
 *   point, when it goes on after a restart.
 * @param {number} [options.startMs] When the segment began. Older fixes come from a cache.
 */
export function createFixCleaner({ lastPoint, startMs = -Infinity } = {}) {
  const resumed = lastPoint && { ...lastPoint, timeMs: Date.parse(lastPoint.t) };
  const earliestMs = resumed ? resumed.timeMs + 1 : startMs;
  const seenMs = new Set();
  /** Where each point was stored, and for which fix, in order of time. */
  const trail = resumed ? [{ ...resumed, fix: resumed }] : [];
  let steady = resumed && createSteadier(resumed);
  let isUnderWay = false;
  let wasJump = false;
  /** A first fix may be a stale position under a fresh time. Only the next one can tell. */
  let unconfirmed = null;

  function isNew(fix) {
    // iOS gives fractions of a millisecond, which a stored time does not keep.
    const timeMs = Math.floor(fix.timeMs);
    if (timeMs < earliestMs || seenMs.has(timeMs)) return false;
    seenMs.add(timeMs);
    return true;
  }

  function storeAt(index, fix, place) {
    trail.splice(index, 0, { lat: place.lat, lon: place.lon, timeMs: fix.timeMs, fix });
    return storedPoint(fix, place);
  }

  /** One wild fix is stored where the last one was. If the next agrees with it, the track follows. */
  function placeOf(fix) {
    const isJumping = isJump(trail.at(-1), fix);
    const isWild = isJumping && !wasJump;
    wasJump = isJumping;
    return isWild ? trail.at(-1) : steady(fix);
  }

  function store(fix) {
    const place = steady ? placeOf(fix) : fix;
    steady ??= createSteadier(fix);
    isUnderWay = true;
    return storeAt(trail.length, fix, place);
  }

  function storeLate(fix) {
    const index = trail.findLastIndex(({ timeMs }) => timeMs < fix.timeMs) + 1;
    const [before, after] = [trail[index - 1], trail[index]];
    if (before) return [storeAt(index, fix, placeBetween(before, after, fix))];
    return isJump(fix, after) ? [] : [storeAt(index, fix, fix)];
  }

  function confirmWith(fix) {
    const [first, second] = [unconfirmed, fix].sort(byTime);
    unconfirmed = null;
    return (isJump(first, second) ? [second] : [first, second]).map(store);
  }

  function take(fix) {
    if (unconfirmed) return confirmWith(fix);
    if (fix.timeMs < trail.at(-1)?.timeMs) return storeLate(fix);
    if (isUnderWay || (resumed && !isJump(resumed, fix))) return [store(fix)];
    unconfirmed = fix;
    return [];
  }

  return {
    /**
     * Answers the points to store for a batch, oldest first. A batch that was overtaken by a later
     * one gives points older than those already stored: sort the segment by `t` then.
     *
     * @param {Fix[]} fixes
     */
    accept: (fixes) => fixes.filter(isUsable).sort(byTime).filter(isNew).flatMap(take),
    /** Answers the point still held back, if the segment ends after a single fix. */
    flush() {
      const points = unconfirmed ? [store(unconfirmed)] : [];
      unconfirmed = null;
      return points;
    },
  };
}
