import { placeGapM } from '../geo/distance.js';
import { isUsableFix, WORST_ACCURACY_M } from './fix.js';
import { createJitterDamper } from './jitter.js';
import { createRestWatch } from './restWatch.js';

const IMPOSSIBLE_SPEED_MS = 70;

const byTime = (a, b) => a.timeMs - b.timeMs;

function isJump(from, to) {
  const reachM = (IMPOSSIBLE_SPEED_MS * (to.timeMs - from.timeMs)) / 1000;
  return placeGapM(from, to) > Math.max(reachM, WORST_ACCURACY_M);
}

const storedPlace = (step) => step.held ?? step.place;

const isSamePlace = (a, b) => a.lat === b.lat && a.lon === b.lon && a.ele === b.ele;

/** Damped places trail their fixes. A late one is moved as far, or the line would double back. */
function stepBetween(before, after, fix) {
  const shifted = (axis) => fix[axis] + (before.place[axis] - before.fix[axis]);
  const place = { lat: shifted('lat'), lon: shifted('lon') };
  return { fix, place, held: after.held && before.held };
}

function storedPoint(step) {
  const { fix } = step;
  const { lat, lon, ele } = storedPlace(step);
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
  /** @type {import('./restWatch.js').Step[]} In order of time. */
  const trail = resumed ? [{ fix: resumed, place: resumed }] : [];
  const unanswered = new Set();
  const damp = createJitterDamper();
  const watchForRest = createRestWatch((step, held) => {
    if (!isSamePlace(storedPlace(step), held ?? step.place)) unanswered.add(step);
    step.held = held;
  });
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

  function insert(index, step) {
    trail.splice(index, 0, step);
    unanswered.add(step);
  }

  /** One wild fix is stored where the last one was. If the next agrees with it, the track follows. */
  function tamed(fix) {
    const last = trail.at(-1)?.fix;
    const isJumping = Boolean(last) && isJump(last, fix);
    const isWild = isJumping && !wasJump;
    wasJump = isJumping;
    return isWild ? { ...fix, lat: last.lat, lon: last.lon } : fix;
  }

  function append(anyFix) {
    const fix = tamed(anyFix);
    insert(trail.length, { fix, place: damp(fix) });
    watchForRest(trail.at(-1));
    isUnderWay = true;
  }

  function insertLate(fix) {
    const index = trail.findLastIndex((step) => step.fix.timeMs < fix.timeMs) + 1;
    const [before, after] = [trail[index - 1], trail[index]];
    if (before) insert(index, stepBetween(before, after, fix));
    else if (!isJump(fix, after.fix)) insert(index, { fix, place: fix });
  }

  function confirmWith(fix) {
    const [first, second] = [unconfirmed, fix].sort(byTime);
    unconfirmed = null;
    if (!isJump(first, second)) append(first);
    append(second);
  }

  function take(fix) {
    if (unconfirmed) confirmWith(fix);
    else if (fix.timeMs < trail.at(-1)?.fix.timeMs) insertLate(fix);
    else if (isUnderWay || (resumed && !isJump(resumed, fix))) append(fix);
    else unconfirmed = fix;
  }

  function answer() {
    const steps = [...unanswered].sort((a, b) => byTime(a.fix, b.fix));
    unanswered.clear();
    return steps.map(storedPoint);
  }

  return {
    /**
     * Answers the points to store for a batch, oldest first. Some may not be the newest: one with
     * the `t` of a stored point replaces it, and one that was overtaken goes to its place in time.
     *
     * @param {import('./fix.js').Fix[]} fixes
     */
    accept(fixes) {
      fixes.filter(isUsableFix).sort(byTime).filter(isNew).forEach(take);
      return answer();
    },
    /** Answers the point still held back, if the segment ends after a single fix. */
    flush() {
      if (unconfirmed) append(unconfirmed);
      unconfirmed = null;
      return answer();
    },
  };
}
