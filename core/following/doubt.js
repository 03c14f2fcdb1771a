import { placeGapM } from '../geo/distance.js';
import { clamp } from '../numbers.js';

/** What a fix is taken to be worth if it doesn't say, as in a replayed file. */
const UNKNOWN_ACCURACY_M = 13;
const SHARP_ACCURACY_M = 5;
const LAG_PER_ACCURACY = 0.6;
/** No noise jumps this far. */
const SURE_STEP_M = 70;

export const OFF_ROUTE_M = 40;

const accuracyOf = (fix) => fix.accuracyM ?? UNKNOWN_ACCURACY_M;

/** This far to either side of a turn, the user may in truth be at it. */
export const atTurnWithinM = (fix) => clamp(2.8 * accuracyOf(fix), 20, 45);

/** The same for the two ends. It is tighter, since arriving can't be taken back. */
export const atEndWithinM = (fix) => clamp(2 * accuracyOf(fix), 20, OFF_ROUTE_M);

/**
 * Averages the scatter out of vague fixes, at the price of trailing them by a few metres. A sharp
 * fix, or one that comes after a long stride, is answered as it is.
 */
export function steadyPlace(last, fix, strideM) {
  const lagM = (accuracyOf(fix) - SHARP_ACCURACY_M) * LAG_PER_ACCURACY;
  if (!last || strideM >= lagM || placeGapM(last, fix) > SURE_STEP_M) return fix;
  const pull = strideM / lagM;
  return {
    lat: last.lat + (fix.lat - last.lat) * pull,
    lon: last.lon + (fix.lon - last.lon) * pull,
  };
}
