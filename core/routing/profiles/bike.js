import { isBusy, isClosedAtTimesTo, isType, isUnpaved } from './way.js';

/** How hard a hiking trail is to ride, for those that have no grade for mountain bikes. */
const MTB_LEVEL_BY_SAC = { 1: 1, 2: 2, 3: 4, 4: 6, 5: Infinity, 6: Infinity };

const mtbLevel = (way) => way.mtb ?? MTB_LEVEL_BY_SAC[way.sac] ?? 0;
const isPath = isType('path');
const isNarrow = isType('path', 'footway', 'steps');
const needsMtb = (way) => way.mtb >= 2 || (isNarrow(way) && mtbLevel(way) >= 2);
const mustPush = (way, trip) => !way.bike || way.bikeOneway === -trip.direction;

const SHARED_RULES = [
  { when: (way, trip) => mustPush(way, trip) && !way.foot, closed: true },
  { when: (way) => way.isLadder, closed: true },
  { when: mustPush, times: 5, snapTimes: 4, warn: 'push' },
  { when: (way, trip) => mustPush(way, trip) && isBusy(way), times: 2 },
  { when: (way) => way.bike === 'destination', times: 1.2 },
  { when: (way) => way.bike === 'discouraged', times: 2.5 },
  { when: (way) => way.isDriveway, times: 1.4 },
  { when: (way) => way.isFaint, times: 2 },
  { when: isClosedAtTimesTo('bike'), times: 1.5, warn: 'closedAtTimes' },
  { when: (way) => way.isFord, times: 3, warn: 'ford' },
  { when: isType('ferry'), warn: 'ferry' },
  { when: (way) => isBusy(way) && !way.hasCycleLane, times: 1.4, warn: 'busyRoad' },
  { when: (way) => isBusy(way) && way.isTunnel, times: 1.5 },
  { when: (way) => way.isTunnel, snapTimes: 5 },
];

/** @type {import('./profiles.js').Profile} */
export const cycle = {
  mode: 'bike',
  scale: 'mtb',
  snapping: { trapSlackM: 400 },
  effort: {
    cycleway: 1,
    unclassified: 1.15,
    residential: 1.2,
    track: 1.1,
    tertiary: 1.3,
    living_street: 1.35,
    service: 1.35,
    path: 1.4,
    secondary: 1.4,
    primary: 1.6,
    footway: 1.5,
    pedestrian: 1.6,
    bridleway: 2.5,
    trunk: 5,
    steps: 8,
    ferry: 6,
  },
  rules: [
    ...SHARED_RULES,
    { when: needsMtb, tooHard: true, snapTimes: Infinity },
    { when: (way) => way.isCycleRoute, times: 0.8 },
    { when: (way) => way.hasCycleLane, times: 0.9 },
    { when: (way) => way.surface === 'cobbles', times: 1.3 },
    { when: isUnpaved, times: 1.35 },
    { when: (way) => isUnpaved(way) && way.surface !== 'gravel', times: 1.6 },
    { when: (way) => isUnpaved(way) && isPath(way) && !way.isCycleRoute, times: 1.5 },
    { when: (way) => isUnpaved(way) && isPath(way) && mtbLevel(way) >= 1, warn: 'unpaved' },
    { when: (way) => way.isRough || way.mtb >= 1, times: 1.8 },
    { when: (way, trip) => trip.avoidUnpaved && isUnpaved(way), times: 10, warn: 'unpaved' },
  ],
  slope: { ascent: 15, steepGradient: 0.08, steepAscent: 20, steepDescent: 5 },
  hurdlesM: { ford: 200, push: 150, signals: 40 },
};

/** @type {import('./profiles.js').Profile} */
export const mtb = {
  mode: 'bike',
  scale: 'mtb',
  effort: {
    track: 1,
    path: 1.05,
    cycleway: 1.3,
    bridleway: 1.3,
    unclassified: 1.4,
    residential: 1.5,
    service: 1.5,
    living_street: 1.6,
    footway: 1.6,
    tertiary: 1.7,
    pedestrian: 1.8,
    secondary: 1.9,
    primary: 2.2,
    steps: 4,
    trunk: 6,
    ferry: 6,
  },
  rules: [
    ...SHARED_RULES,
    { when: (way) => mtbLevel(way) === Infinity, closed: true },
    { when: (way, trip) => mtbLevel(way) > trip.maxMtbScale, tooHard: true },
    { when: (way) => way.mtb >= 3 || (way.mtb === undefined && way.sac >= 2), warn: 'difficult' },
    { when: (way) => way.mtb === undefined && way.sac >= 2, times: 2 },
    { when: (way) => way.isMtbRoute, times: 0.7 },
    { when: (way) => way.isCycleRoute && !way.isMtbRoute, times: 0.9 },
    // Riders climb on tracks and keep the trails for the way down.
    { when: (way) => isPath(way) || way.mtb >= 2, climbTimes: 2.5 },
  ],
  slope: { ascent: 10, steepGradient: 0.12, steepAscent: 25, steepDescent: 3 },
  hurdlesM: { ford: 50, push: 100, signals: 40 },
};
