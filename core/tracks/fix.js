/**
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} ele Metres above sea level.
 * @property {number} timeMs
 * @property {number | null} speedMs
 * @property {number | null} accuracyM
 */

export const WORST_ACCURACY_M = 30;

/** Whether a fix is too vague to record or to guide by. */
export const isWeakFix = (fix) => fix.accuracyM > WORST_ACCURACY_M;

export const isUsableFix = (fix) =>
  Number.isFinite(fix.lat + fix.lon + fix.timeMs) && !isWeakFix(fix);
