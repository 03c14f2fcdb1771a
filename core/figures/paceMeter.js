export const MOVING_SPEED_MS = 0.5;
/** A receiver's speed is that of one instant, and says little about a longer step than this. */
const LONGEST_REPORTED_STEP_S = 10;
/** Times that span less of the distance than this say nothing about the whole track. */
const MIN_TIMED_SHARE = 0.9;
/** Until it has set its clock, a receiver counts from 1970, 1980 or the end of 1989. */
const CLOCK_SET_MS = Date.UTC(1991, 0);

const UNKNOWN = { durationS: null, movingS: null, maxSpeedMs: null, speedMs: null };

/** Times and speeds of a track, fed a point at a time. See docs/figures.md. */
export function createPaceMeter() {
  let durationS = 0;
  let movingS = 0;
  let timedM = 0;
  let startMs = null;
  let lastMs = null;
  let sinceLastM = 0;
  let stepCount = 0;
  let maxSpeedMs = 0;
  let [lastSpeedMs, secondLastSpeedMs] = [Infinity, Infinity];

  /** A stray point makes two fast steps, out and back, so a speed must hold for three. */
  function noteSpeed(speedMs) {
    const heldMs = Math.min(speedMs, lastSpeedMs, secondLastSpeedMs);
    stepCount++;
    if (stepCount <= 3 || heldMs > maxSpeedMs) maxSpeedMs = heldMs;
    secondLastSpeedMs = lastSpeedMs;
    lastSpeedMs = speedMs;
  }

  function addStep(stepS, reportedMs) {
    // A step back in time is summed too, so that one wrong time cancels itself out.
    durationS += stepS;
    if (stepS < 0) return;
    // Android reports an unknown speed as 0, and iOS as -1.
    const isReported = reportedMs > 0 && stepS <= LONGEST_REPORTED_STEP_S;
    const speedMs = isReported ? reportedMs : sinceLastM / stepS;
    if (speedMs > MOVING_SPEED_MS) movingS += stepS;
    timedM += sinceLastM;
    noteSpeed(speedMs);
  }

  return {
    startSegment() {
      lastMs = null;
    },
    /** Takes a point and its distance from the one before. Answers the moving time so far. */
    add(point, stepM) {
      sinceLastM += stepM;
      const timeMs = point.t ? Date.parse(point.t) : lastMs;
      if (timeMs === lastMs) return movingS;
      startMs ??= timeMs;
      if (startMs < CLOCK_SET_MS && timeMs >= CLOCK_SET_MS) startMs = timeMs;
      else if (lastMs !== null) addStep((timeMs - lastMs) / 1000, point.speedMs);
      lastMs = timeMs;
      sinceLastM = 0;
      return movingS;
    },
    read(distanceM) {
      if (startMs === null) return { ...UNKNOWN, startedAt: null };
      const startedAt = new Date(startMs).toISOString();
      if (durationS < 0 || timedM < MIN_TIMED_SHARE * distanceM) return { ...UNKNOWN, startedAt };
      const speedMs = stepCount === 0 ? 0 : lastSpeedMs;
      return { durationS, movingS: Math.min(movingS, durationS), maxSpeedMs, speedMs, startedAt };
    },
  };
}
