import { asLinePoint, visitPoints } from '../tracks/trackPoints.js';

/** Level 0 reaches up to the first limit, level 1 to the second, and so on; level 3 lies beyond. */
export const DEVIATION_LIMITS_M = [20, 50, 100];

/** A track that hovers at a limit would otherwise give the map thousands of lines to draw. */
const MAX_STRETCHES = 500;

const levelOf = (deviationM) => DEVIATION_LIMITS_M.filter((limitM) => deviationM > limitM).length;

/**
 * A job that cuts a track into runs of `{level, line}` for drawing. Neighbouring runs share a
 * point, and none crosses a pause. Each short stretch takes the level of its worst point.
 */
export function* cutIntoRuns(segments, deviationsM, { alongM, lengthM }) {
  const runs = [];
  let run = null;
  let stretch = null;

  function startStretch(point, index) {
    stretch = { line: [asLinePoint(point)], worstM: deviationsM[index], startM: alongM[index] };
  }

  function endStretch() {
    if (!stretch || stretch.line.length < 2) return;
    const level = levelOf(stretch.worstM);
    if (run?.level !== level) {
      run = { level, line: [stretch.line[0]] };
      runs.push(run);
    }
    for (let i = 1; i < stretch.line.length; i++) run.line.push(stretch.line[i]);
  }

  yield* visitPoints(segments, (point, previous, index) => {
    if (previous) {
      stretch.line.push(asLinePoint(point));
      stretch.worstM = Math.max(stretch.worstM, deviationsM[index]);
      if (alongM[index] - stretch.startM <= lengthM / MAX_STRETCHES) return;
    }
    endStretch();
    startStretch(point, index);
    if (!previous) run = null;
  });
  endStretch();
  return runs;
}
