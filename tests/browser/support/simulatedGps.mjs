/** A kilometre on foot takes under three seconds at this pace. */
const QUICKLY = { speedMs: 1.4, timeFactor: 300, noiseM: 0 };

/** The page's simulated GPS. A walk or a rest resolves at its end, and a reload cuts it short. */
export function simulatedGps(page) {
  const set = (changes) =>
    page.evaluate((state) => window.tarnwayDevices.gps.setState(state), changes);
  const send = (action, argument, pace) =>
    page.evaluate(
      ([name, ...rest]) => window.tarnwayDevices.walker[name](...rest),
      [action, argument, { ...QUICKLY, ...pace }],
    );

  return {
    /** Changes `permission`, `accuracyM` or `hasSignal`. */
    set,
    standAt: ([lon, lat, ele = null]) => set({ place: { lat, lon, ele } }),
    walk: (line, pace) => send('walk', line, pace),
    rest: (seconds, pace) => send('rest', seconds, pace),
    /** The title of the background stream's notification, or null while it is stopped. */
    notification: () =>
      page.evaluate(() => window.tarnwayDevices.gps.getState().notification?.title ?? null),
  };
}
