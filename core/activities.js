/**
 * @typedef {'hike' | 'cycle' | 'mtb' | 'run' | 'ski' | 'kayak'} Activity
 */

/** Speed on the flat, and the ascent that adds one hour. */
const PACES = {
  hike: { speedKmh: 4.5, ascentPerHourM: 600 },
  cycle: { speedKmh: 18, ascentPerHourM: 1000 },
  mtb: { speedKmh: 12, ascentPerHourM: 1000 },
  run: { speedKmh: 9, ascentPerHourM: 600 },
  ski: { speedKmh: 10, ascentPerHourM: Infinity },
  kayak: { speedKmh: 6, ascentPerHourM: Infinity },
};

/** @type {Activity[]} */
export const ACTIVITIES = Object.keys(PACES);

/** A drive takes its time from road speeds. This pace is for a leg that follows no road. */
const CAR_PACE = { speedKmh: 40, ascentPerHourM: Infinity };

/** The estimated time, in seconds, to cover a distance and an ascent. */
export function estimateTimeS(activity, distanceM, ascentM) {
  const { speedKmh, ascentPerHourM } = activity === 'car' ? CAR_PACE : PACES[activity];
  return (distanceM / 1000 / speedKmh + ascentM / ascentPerHourM) * 3600;
}
