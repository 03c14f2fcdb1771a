/**
 * Where the point nearest to P lies on the flat segment from A to B: 0 at A, 1 at B.
 * For degrees, multiply every longitude by `longitudeScale` first.
 */
export function nearestFraction(px, py, ax, ay, bx, by) {
  const dx = bx - ax;
  const dy = by - ay;
  const reach = (px - ax) * dx + (py - ay) * dy;
  if (reach <= 0) return 0;
  const lengthSquared = dx * dx + dy * dy;
  return reach >= lengthSquared ? 1 : reach / lengthSquared;
}

/** The squared distance from P to the flat segment from A to B. */
export function squaredGapToSegment(px, py, ax, ay, bx, by) {
  const fraction = nearestFraction(px, py, ax, ay, bx, by);
  const dx = ax + (bx - ax) * fraction - px;
  const dy = ay + (by - ay) * fraction - py;
  return dx * dx + dy * dy;
}
