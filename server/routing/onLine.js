import { pointBetween } from '@tarnway/core/geo/crossings';
import { longitudeScale, pointGapM } from '@tarnway/core/geo/distance';
import { nearestFraction } from '@tarnway/core/geo/segment';

/** The nearest point of a line of `[lon, lat]` points, and the segment that it lies on. */
export function nearestOnLine(points, target) {
  const scale = longitudeScale(target[1]);
  const flat = ([lon, lat]) => [lon * scale, lat];
  let nearest = { gapM: Infinity };
  for (let segment = 0; segment < points.length - 1; segment++) {
    const [a, b] = [points[segment], points[segment + 1]];
    const point = pointBetween(a, b, nearestFraction(...flat(target), ...flat(a), ...flat(b)));
    const gapM = pointGapM(point, target);
    if (gapM < nearest.gapM) nearest = { segment, point, gapM };
  }
  return nearest;
}

/** The point at a distance along a line, or the line's end if it stops before. */
export function pointAlong(points, distances, alongM) {
  let past = 0;
  while (past < points.length && distances[past] <= alongM) past++;
  if (past === 0 || past === points.length) return points[Math.max(past - 1, 0)];
  const share = (alongM - distances[past - 1]) / (distances[past] - distances[past - 1]);
  return pointBetween(points[past - 1], points[past], share);
}
