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
