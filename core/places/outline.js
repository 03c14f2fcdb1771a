import { ringAreaM2 } from '../geo/polygon.js';
import { crossingShares } from '../geo/crossings.js';

export const MIN_CORNERS = 3;
const MIN_AREA_M2 = 1;

/** Whether the closed outline through `[lon, lat]` corners crosses, touches or retraces itself. */
export function crossesItself(corners) {
  if (corners.length < MIN_CORNERS) return false;
  const twiceRound = [...corners, ...corners];
  const meetsFarEdge = (corner, index) => {
    const farSide = twiceRound.slice(index + 2, index + corners.length);
    return crossingShares(corner, twiceRound[index + 1], farSide).length > 0;
  };
  return corners.some(meetsFarEdge) || ringAreaM2(corners) < MIN_AREA_M2;
}
