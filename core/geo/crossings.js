import { pointGapM } from './distance.js';
import { polygonsContain } from './polygon.js';

/**
 * Where the segment from `a` to `b` meets the one from `c` to `d`: 0 at `a`, 1 at `b`, or null if
 * they miss each other. Points are `[lon, lat]`.
 */
function crossingShare(a, b, c, d) {
  const abX = b[0] - a[0];
  const abY = b[1] - a[1];
  const cdX = d[0] - c[0];
  const cdY = d[1] - c[1];
  const area = abX * cdY - abY * cdX;
  const alongAb = ((c[0] - a[0]) * cdY - (c[1] - a[1]) * cdX) / area;
  const alongCd = ((c[0] - a[0]) * abY - (c[1] - a[1]) * abX) / area;
  return alongAb >= 0 && alongAb <= 1 && alongCd >= 0 && alongCd <= 1 ? alongAb : null;
}

/** Each place where a line meets the segment from `a` to `b`, as a share of that segment. */
export function crossingShares(a, b, line) {
  const shares = [];
  for (let i = 1; i < line.length; i++) {
    const share = crossingShare(a, b, line[i - 1], line[i]);
    if (share !== null) shares.push(share);
  }
  return shares;
}

export const pointBetween = (a, b, share) => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** How far from the outline a point that was mapped on it may lie after rounding. */
const OUTLINE_SLACK_M = 1;

/** Whether the straight line from `a` to `b` lies within a polygon. It may end on the outline. */
export function staysInside(polygon, a, b) {
  const slack = OUTLINE_SLACK_M / pointGapM(a, b);
  const isBetweenEnds = (share) => share > slack && share < 1 - slack;
  if (polygon.some((ring) => crossingShares(a, b, ring).some(isBetweenEnds))) return false;
  const [lon, lat] = pointBetween(a, b, 0.5);
  return polygonsContain([polygon], { lat, lon });
}
