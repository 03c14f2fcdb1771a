// Geometry on the valley's flat plane. A point may carry more numbers after its x and y, such as a
// height. A heading is in radians, anticlockwise from east.
import { bboxesOverlap, bboxOfLine } from '@tarnway/core/geo/bbox';
import { nearestFraction } from '@tarnway/core/geo/segment';
import { simplifiedIndexes } from '@tarnway/core/geo/simplify';
import { clamp, sumBy } from '@tarnway/core/numbers';

export const QUARTER_TURN = Math.PI / 2;

const SAME_POINT_M = 0.5;

export const mix = (a, b, share) => a + (b - a) * share;

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(value, from, to) {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

export const gap = (a, b) => Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);

export const between = (a, b, share) => a.map((value, axis) => mix(value, b[axis], share));

export const headingOf = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);

export function advance(point, heading, metres) {
  const moved = point.slice();
  moved[0] += Math.cos(heading) * metres;
  moved[1] += Math.sin(heading) * metres;
  return moved;
}

export const segmentsOf = (line) => line.slice(1).map((end, i) => [line[i], end]);

export const lengthOf = (line) => sumBy(segmentsOf(line), ([a, b]) => gap(a, b));

export function areaOf(ring) {
  const twice = segmentsOf(ring).reduce((sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1], 0);
  return Math.abs(twice) / 2;
}

export const simplify = (line, toleranceM) =>
  simplifiedIndexes(
    line.flatMap(([x, y]) => [x, y]),
    toleranceM,
  ).map((index) => line[index]);

/** Chaikin's corner cutting. The two ends stay where they are. */
export function roundCorners(line, passes) {
  if (passes === 0) return line;
  const cut = segmentsOf(line).flatMap(([a, b]) => [between(a, b, 0.25), between(a, b, 0.75)]);
  return roundCorners([line[0], ...cut.slice(1, -1), line.at(-1)], passes - 1);
}

/** The same line, with points added until none are farther apart than `spacingM`. */
export function subdivide(line, spacingM) {
  const starts = segmentsOf(line).flatMap(([a, b]) => {
    const length = Math.ceil(gap(a, b) / spacingM);
    return Array.from({ length }, (_, i) => between(a, b, i / length));
  });
  return [...starts, line.at(-1)];
}

/** Places along a line, `spacingM` apart, each with the line's heading there. */
export function* stationsAlong(line, spacingM) {
  let aheadM = spacingM / 2;
  for (const [a, b] of segmentsOf(line)) {
    const heading = headingOf(a, b);
    for (; aheadM < gap(a, b); aheadM += spacingM)
      yield { point: advance(a, heading, aheadM), heading };
    aheadM -= gap(a, b);
  }
}

/** The point of a line that is nearest to `target`. It lies just before `line[index]`. */
export function nearestOn(line, target) {
  let nearest = { gapM: Infinity };
  for (let index = 1; index < line.length; index++) {
    const [a, b] = [line[index - 1], line[index]];
    const point = between(a, b, nearestFraction(target[0], target[1], a[0], a[1], b[0], b[1]));
    const gapM = gap(point, target);
    if (gapM < nearest.gapM) nearest = { point, index, gapM };
  }
  return nearest;
}

/** Makes the point of a line that is nearest to `target` one of its corners, and returns it. */
export function pinOn(line, target) {
  const { point, index } = nearestOn(line, target);
  const corner = [line[index - 1], line[index]].find((other) => gap(other, point) < SAME_POINT_M);
  if (!corner) line.splice(index, 0, point);
  return corner ?? point;
}

/** Of things with a `line`, the one that passes nearest to `target`. */
export function nearestOf(things, target) {
  const gaps = things.map(({ line }) => nearestOn(line, target).gapM);
  return things[gaps.indexOf(Math.min(...gaps))];
}

/** Positive where `point` lies to the left of the line from `a` through `b`. */
const sideOf = (a, b, point) =>
  (b[0] - a[0]) * (point[1] - a[1]) - (b[1] - a[1]) * (point[0] - a[0]);

/** Where `line` passes from one side of `other` to the other. Lines that only touch do not cross. */
export function crossingsOf(line, other) {
  const otherBox = bboxOfLine(other);
  const near = segmentsOf(line).filter((segment) => bboxesOverlap(bboxOfLine(segment), otherBox));
  const crossings = [];
  for (const [a, b] of near) {
    for (let i = 1; i < other.length; i++) {
      const before = sideOf(other[i - 1], other[i], a);
      const after = sideOf(other[i - 1], other[i], b);
      if (before * after < 0 && sideOf(a, b, other[i - 1]) * sideOf(a, b, other[i]) < 0) {
        crossings.push(between(a, b, before / (before - after)));
      }
    }
  }
  return crossings;
}

/** The stretches of a line whose points all pass a test. */
export function stretchesWhere(line, passes) {
  const stretches = [[]];
  for (const point of line) {
    if (passes(point)) stretches.at(-1).push(point);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** Cuts a line wherever `tagsFrom(point, index)` gives a segment other tags than the one before. */
export function splitByTags(line, tagsFrom) {
  const pieces = [];
  segmentsOf(line).forEach(([from, to], index) => {
    const tags = tagsFrom(from, index);
    if (pieces.at(-1)?.tags !== tags) pieces.push({ line: [from], tags });
    pieces.at(-1).line.push(to);
  });
  return pieces;
}

export function rectangle(middle, heading, lengthM, widthM) {
  const corner = (along, across) =>
    advance(
      advance(middle, heading, (along * lengthM) / 2),
      heading + QUARTER_TURN,
      (across * widthM) / 2,
    );
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}
