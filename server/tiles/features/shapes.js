import { latToWorldY, lonToWorldX } from '@tarnway/core/geo/mercator';
import { simplifiedIndexes } from '@tarnway/core/geo/simplify';
import { WORLD_UNITS } from '../tileView.js';

/** A `[lon, lat]` line as `[x0, y0, x1, y1, …]` in map units. */
export function projectLine(line) {
  const xy = [];
  for (const point of line) {
    xy.push(lonToWorldX(point[0]) * WORLD_UNITS, latToWorldY(point[1]) * WORLD_UNITS);
  }
  return xy;
}

/** @returns {import('../tileView.js').Box} */
export function boxOfParts(parts) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const xy of parts) {
    for (let at = 0; at < xy.length; at++) {
      const axis = at % 2;
      if (xy[at] < box[axis]) box[axis] = xy[at];
      if (xy[at] > box[axis + 2]) box[axis + 2] = xy[at];
    }
  }
  return box;
}

export const isRing = (xy) => xy[0] === xy.at(-2) && xy[1] === xy.at(-1);

/** Positive for a ring that turns clockwise on the map. */
export function signedArea(xy) {
  let twice = 0;
  for (let to = 0, from = xy.length - 2; to < xy.length; from = to, to += 2) {
    twice += (xy[from] + xy[to] - 2 * xy[0]) * (xy[to + 1] - xy[from + 1]);
  }
  return twice / 2;
}

export function reversed(xy) {
  const back = [];
  for (let at = xy.length - 2; at >= 0; at -= 2) back.push(xy[at], xy[at + 1]);
  return back;
}

export function simplified(xy, tolerance) {
  const kept = [];
  for (const index of simplifiedIndexes(xy, tolerance)) kept.push(xy[2 * index], xy[2 * index + 1]);
  return kept;
}

/** Sutherland–Hodgman: the part of a ring above (`side` 1) or below (-1) a limit on one axis. */
export function clipRing(xy, axis, limit, side) {
  const kept = [];
  for (let to = 0, from = xy.length - 2; to < xy.length; from = to, to += 2) {
    const wasInside = side * (xy[from + axis] - limit) >= 0;
    const isInside = side * (xy[to + axis] - limit) >= 0;
    if (wasInside !== isInside) {
      const share = (limit - xy[from + axis]) / (xy[to + axis] - xy[from + axis]);
      kept.push(
        xy[from] + share * (xy[to] - xy[from]),
        xy[from + 1] + share * (xy[to + 1] - xy[from + 1]),
      );
    }
    if (isInside) kept.push(xy[to], xy[to + 1]);
  }
  return kept.concat(kept.slice(0, 2));
}
