/**
 * GPX leaves `type` to each program. The first pattern that fits wins; the bare numbers are those
 * of Strava's older exports.
 */
const TYPES = [
  { activity: 'mtb', written: 'mountain_biking', pattern: /mtb|mountain.?bik/i },
  { activity: 'cycle', written: 'cycling', pattern: /cycl|bik|ride|gravel|^1$/i },
  { activity: 'run', written: 'running', pattern: /run(ning)?(\b|_)|jog|^9$/i },
  { activity: 'ski', written: 'skiing', pattern: /ski|snowboard/i },
  { activity: 'kayak', written: 'kayaking', pattern: /kayak|canoe|paddl|rowing/i },
  { activity: 'hike', written: 'hiking', pattern: /^/ },
];

export const activityOfType = (type) => TYPES.find(({ pattern }) => pattern.test(type)).activity;

export const typeOfActivity = (activity) => TYPES.find((row) => row.activity === activity)?.written;
