import { layoutOf, squareAround } from './layouts.js';

/** The cosines of the sharpest turn from one letter to the next (20°), and away from the whole (50°). */
const LEAST_LETTER_AGREEMENT = 0.94;
const LEAST_WHOLE_AGREEMENT = 0.64;
/** A letter follows the line's course over this share of its size each way, which evens out corners. */
const STEADYING = 0.8;

/** A line `[x0, y0, x1, y1, …]` that can be walked by distance. */
export class MeasuredLine {
  constructor(xy) {
    this.xy = xy;
    this.distances = [0];
    this.length = 0;
    for (let at = 2; at < xy.length; at += 2) {
      this.length += Math.sqrt((xy[at] - xy[at - 2]) ** 2 + (xy[at + 1] - xy[at - 1]) ** 2);
      this.distances.push(this.length);
    }
  }

  /** Beyond its ends the line runs straight on. */
  pointAt(distance) {
    const { xy, distances } = this;
    let from = 0;
    let to = distances.length - 1;
    while (to - from > 1) {
      const middle = (from + to) >> 1;
      if (distances[middle] <= distance) from = middle;
      else to = middle;
    }
    const share = (distance - distances[from]) / (distances[to] - distances[from] || 1);
    return {
      x: xy[2 * from] + (xy[2 * to] - xy[2 * from]) * share,
      y: xy[2 * from + 1] + (xy[2 * to + 1] - xy[2 * from + 1]) * share,
    };
  }

  /** The place at `distance`, and the line's direction from `reach` before it to `reach` after. */
  courseAt(distance, reach) {
    const behind = this.pointAt(distance - reach);
    const here = this.pointAt(distance);
    const ahead = this.pointAt(distance + reach);
    const chord = Math.sqrt((ahead.x - behind.x) ** 2 + (ahead.y - behind.y) ** 2) || 1;
    return {
      x: (behind.x + here.x + ahead.x) / 3,
      y: (behind.y + here.y + ahead.y) / 3,
      cos: (ahead.x - behind.x) / chord,
      sin: (ahead.y - behind.y) / chord,
    };
  }
}

const agreement = (a, b) => a.cos * b.cos + a.sin * b.sin;

/**
 * Sets text along a line, centred at `distance` and reading from left to right.
 * @returns {import('./layouts.js').Layout | null} Null where the line bends too much to be read.
 */
export function layOutAlong({ letters, width, size }, look, line, distance) {
  const direction = line.courseAt(distance, width / 2).cos < 0 ? -1 : 1;
  const whole = line.courseAt(distance, (direction * width) / 2);
  const prints = [];
  for (const { sign, middle } of letters) {
    const course = line.courseAt(
      distance + direction * (middle - width / 2),
      direction * STEADYING * size,
    );
    const turnsSharply = agreement(course, prints.at(-1) ?? course) < LEAST_LETTER_AGREEMENT;
    if (turnsSharply || agreement(course, whole) < LEAST_WHOLE_AGREEMENT) return null;
    const x = course.x + whole.sin * look.lift;
    const y = course.y - whole.cos * look.lift;
    prints.push({ sign, inks: look.inks, x, y, cos: course.cos, sin: course.sin });
  }
  return layoutOf(
    prints,
    prints.map(({ x, y }) => squareAround(x, y, size / 2 + look.padding)),
  );
}

/** A symbol that points the way the line runs. */
export function layOutPointer({ symbol, padding }, line, distance) {
  const { x, y, cos, sin } = line.courseAt(distance, symbol.size / 2);
  const print = { sign: symbol.sign, inks: symbol.inks, x, y, cos, sin };
  return layoutOf([print], [squareAround(x, y, symbol.size / 2 + padding)]);
}
