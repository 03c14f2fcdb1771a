import { sumBy } from '../numbers.js';
import { simplifyLine, thinLine } from './simplify.js';

const MAX_SKETCH_POINTS = 10_000;
const TOLERANCE_M = 0.5;
const POINTS_PER_BATCH = 1000;

/**
 * A job that thins lines for drawing, to about 10,000 points between them. It keeps the ends of
 * each line, and makes up no point.
 */
export function* sketchLines(lines) {
  const count = sumBy(lines, (line) => line.length);
  const sketches = [];
  let doneCount = 0;
  for (const line of lines) {
    const sketch = line.slice(0, 1);
    for (let start = 0; start < line.length - 1; start += POINTS_PER_BATCH) {
      // Yielding before a batch, not after, lets a short line finish in one step.
      if (doneCount > 0) yield doneCount / count;
      const batch = line.slice(start, start + POINTS_PER_BATCH + 1);
      const allowance = 1 + Math.ceil((batch.length / count) * MAX_SKETCH_POINTS);
      sketch.push(...simplifyLine(thinLine(batch, allowance), TOLERANCE_M).slice(1));
      doneCount += batch.length - 1;
    }
    sketches.push(sketch);
  }
  return sketches;
}
