import { isBusy, isClosedAtTimesTo, isType } from './way.js';

const isViaFerrata = isType('viaFerrata');
const isRoad = isType('road', 'mainRoad');

const SHARED_RULES = [
  { when: (way) => !way.foot, closed: true },
  { when: (way, trip) => way.footOneway === -trip.direction, closed: true },
  { when: (way, trip) => isViaFerrata(way) && !trip.viaFerrata, tooHard: true },
  { when: (way, trip) => !isViaFerrata(way) && way.sac > trip.maxSacScale, tooHard: true },
  { when: isViaFerrata, warn: 'viaFerrata' },
  { when: isType('ferry'), warn: 'ferry' },
  { when: (way) => way.sac >= 3, times: 1.15, warn: 'difficult' },
  { when: (way) => way.sac >= 5, times: 1.3 },
  { when: (way) => way.isFaint, times: 1.6 },
  { when: isClosedAtTimesTo('foot'), times: 1.5, warn: 'closedAtTimes' },
  { when: (way) => way.isLadder, times: 3, warn: 'ladder' },
  { when: (way) => way.isFord, times: 2, warn: 'ford' },
  { when: (way) => way.foot === 'destination', times: 1.5 },
  { when: (way) => way.foot === 'discouraged', times: 2.5 },
  { when: (way) => way.isSidewalk, times: 1.15 },
  { when: (way) => isRoad(way) && !way.hasSidewalk, times: 1.15 },
  { when: (way) => isBusy(way) && !way.hasSidewalk, times: 1.5, warn: 'busyRoad' },
  { when: (way) => isRoad(way) && way.isTunnel && !way.hasSidewalk, times: 2 },
  // A waypoint above a tunnel means the ground.
  { when: (way) => way.isTunnel, snapTimes: 5 },
];

/** @type {import('./profiles.js').Profile} */
export const hike = {
  mode: 'foot',
  scale: 'sac',
  effort: {
    path: 1,
    track: 1.05,
    footway: 1.1,
    pedestrian: 1.1,
    steps: 1.15,
    bridleway: 1.2,
    living_street: 1.2,
    residential: 1.25,
    service: 1.25,
    unclassified: 1.25,
    cycleway: 1.3,
    tertiary: 1.4,
    secondary: 1.5,
    primary: 1.6,
    trunk: 4,
    via_ferrata: 1.5,
    ferry: 4,
  },
  rules: [...SHARED_RULES, { when: (way) => way.isHikingRoute, times: 0.8 }],
  slope: { ascent: 4, steepGradient: 0.3, steepAscent: 4, steepDescent: 4 },
  hurdlesM: { ford: 50, ladder: 50 },
};

/** @type {import('./profiles.js').Profile} */
export const run = {
  ...hike,
  effort: { ...hike.effort, track: 1, footway: 1.05, cycleway: 1.15, steps: 2 },
  rules: [
    ...SHARED_RULES,
    { when: (way) => way.isHikingRoute, times: 0.9 },
    { when: (way) => way.sac >= 2 || way.surface === 'rock', times: 1.15 },
  ],
  slope: { ascent: 6, steepGradient: 0.15, steepAscent: 6, steepDescent: 4 },
  hurdlesM: { ford: 100, ladder: 200 },
};
