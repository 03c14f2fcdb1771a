import { layoutOf, squareAround } from './layouts.js';

/** The cosines of the sharpest turn from one letter to the next (14°), and away from the whole (50°). */
const LEAST_LETTER_AGREEMENT = 0.97;
const LEAST_WHOLE_AGREEMENT = 0.64;
/** A letter follows the line's course over this share of its size each way, which evens out corners. */
const STEADYING = 1.3;
/** On a line that wriggles more than this, the letters would run into each other. */
const LEAST_STRAIGHTNESS = 0.9;
const AVERAGED_AT = [-0.75, -0.25, 0.25, 0.75];

/** A line `[x0, y0, x1, y1, …]` that can be walked by distance. */
export class MeasuredLine {
  constructor(xy) {
    this.xy = xy;
    this.distances = new Array(xy.length / 2).fill(0);
    let length = 0;
    for (let at = 2; at < xy.length; at += 2) {
      const dx = xy[at] - xy[at - 2];
      const dy = xy[at + 1] - xy[at - 1];
      length += Math.sqrt(dx * dx + dy * dy);
      this.distances[at / 2] = length;
    }
    this.length = length;
    this.lastFound = 0;
  }

  /** Beyond its ends the line runs straight on. The search starts where the last one ended. */
  pointAt(distance) {
    const { xy, distances } = this;
    let from = this.lastFound;
    while (from > 0 && distances[from] > distance) from--;
    while (from + 2 < distances.length && distances[from + 1] <= distance) from++;
    this.lastFound = from;
    const to = from + 1;
    const share = (distance - distances[from]) / (distances[to] - distances[from] || 1);
    return {
      x: xy[2 * from] + (xy[2 * to] - xy[2 * from]) * share,
      y: xy[2 * from + 1] + (xy[2 * to + 1] - xy[2 * from + 1]) * share,
    };
  }

  /** The line's mean place and its direction, from `reach` before `distance` to `reach` after. */
  courseAt(distance, reach) {
    const behind = this.pointAt(distance - reach);
    const ahead = this.pointAt(distance + reach);
    const chord = Math.sqrt((ahead.x - behind.x) ** 2 + (ahead.y - behind.y) ** 2) || 1;
    let x = 0;
    let y = 0;
    for (const share of AVERAGED_AT) {
      const point = this.pointAt(distance + share * reach);
      x += point.x / AVERAGED_AT.length;
      y += point.y / AVERAGED_AT.length;
    }
    return {
      x,
      y,
      cos: (ahead.x - behind.x) / chord,
      sin: (ahead.y - behind.y) / chord,
      straightness: chord / Math.abs(2 * reach),
    };
  }
}

const agreement = (a, b) => a.cos * b.cos + a.sin * b.sin;

function printsAlong({ letters, width, size }, look, line, distance) {
  const direction = line.courseAt(distance, width / 2).cos < 0 ? -1 : 1;
  const whole = line.courseAt(distance, (direction * width) / 2);
  const prints = [];
  for (const { sign, middle } of letters()) {
    const course = line.courseAt(
      distance + direction * (middle - width / 2),
      direction * STEADYING * size,
    );
    const turnsSharply = agreement(course, prints.at(-1) ?? course) < LEAST_LETTER_AGREEMENT;
    if (turnsSharply || agreement(course, whole) < LEAST_WHOLE_AGREEMENT) return null;
    if (course.straightness < LEAST_STRAIGHTNESS) return null;
    const x = course.x + whole.sin * look.lift;
    const y = course.y - whole.cos * look.lift;
    prints.push({ sign, inks: look.inks, x, y, cos: course.cos, sin: course.sin });
  }
  return prints;
}

/**
 * Sets text along a line, centred at `distance` and reading from left to right.
 * @returns {import('./layouts.js').Layout | null} Null where the line bends too much to be read.
 */
export function layOutAlong(row, look, line, distance) {
  const prints = () => printsAlong(row, look, line, distance);
  const boxes = prints()?.map(({ x, y }) => squareAround(x, y, row.size / 2 + look.padding));
  return boxes ? layoutOf(prints, boxes) : null;
}

/** A symbol that points the way the line runs. */
export function layOutPointer({ symbol, padding }, line, distance) {
  const { x, y, cos, sin } = line.courseAt(distance, symbol.size / 2);
  const print = { sign: symbol.sign, inks: symbol.inks, x, y, cos, sin };
  return layoutOf(() => [print], [squareAround(x, y, symbol.size / 2 + padding)]);
}
