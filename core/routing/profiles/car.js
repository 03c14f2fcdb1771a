import { isClosedAtTimesTo, isType, isUnpaved } from './way.js';

/** The average speed on each kind of road, with no limit mapped and at best. */
const SPEEDS_KMH = {
  motorway: { usual: 110, best: 120 },
  trunk: { usual: 80, best: 100 },
  primary: { usual: 58, best: 85 },
  secondary: { usual: 50, best: 75 },
  tertiary: { usual: 40, best: 60 },
  unclassified: { usual: 32, best: 45 },
  residential: { usual: 23, best: 30 },
  service: { usual: 14, best: 20 },
  track: { usual: 14, best: 20 },
  living_street: { usual: 8, best: 15 },
  ferry: { usual: 10, best: 10 },
};

/** Junctions, bends and other traffic keep the average below the limit. */
const SHARE_OF_LIMIT = 0.9;
const SLIP_ROAD_KMH = 50;
const UNPAVED_KMH = 25;

function speedKmh(way) {
  const { usual, best } = SPEEDS_KMH[way.kind];
  return Math.min(
    way.maxSpeedKmh ? way.maxSpeedKmh * SHARE_OF_LIMIT : usual,
    best,
    way.isSlipRoad ? SLIP_ROAD_KMH : Infinity,
    isUnpaved(way) ? UNPAVED_KMH : Infinity,
  );
}

/** @type {import('./profiles.js').Profile} */
export const car = {
  mode: 'car',
  // A drive to a hut or a summit ends at the nearest road.
  snapping: { reachM: 5000, straySlackM: 5000, trapSlackM: 1000 },
  speedKmh,
  effort: {
    motorway: 1,
    trunk: 1,
    primary: 1,
    secondary: 1,
    tertiary: 1.05,
    unclassified: 1.15,
    residential: 1.4,
    living_street: 1.6,
    service: 1.6,
    ferry: 1.5,
    track: 2,
  },
  rules: [
    { when: (way) => !way.car, closed: true },
    { when: (way, trip) => way.oneway === -trip.direction, closed: true },
    { when: (way) => way.car === 'destination', times: 2, warn: 'destinationOnly' },
    { when: (way) => way.car === 'discouraged' || way.isDriveway, times: 2 },
    { when: isUnpaved, times: 2.5, warn: 'unpaved' },
    // A car is sent up a track only to a goal that lies right on it.
    { when: isType('track'), snapTimes: 10 },
    { when: (way) => way.isTunnel, snapTimes: 10 },
    { when: isClosedAtTimesTo('car'), times: 1.5, warn: 'closedAtTimes' },
    { when: (way) => way.isRough, times: 2 },
    { when: (way) => way.isFord, times: 5, warn: 'ford' },
    { when: isType('ferry'), warn: 'ferry' },
  ],
  slope: { ascent: 2, steepGradient: 0.12, steepAscent: 2, steepDescent: 2 },
  hurdlesM: { ford: 1200, signals: 80 },
  turnsS: { rightAngle: 7, atDeadEnd: 60, uTurn: 180, intoDestinationOnly: 900 },
};
