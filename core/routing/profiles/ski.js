import { isClosedAtTimesTo, isType } from './way.js';

const isLift = isType('lift');
const isBackcountry = isType('skiTour', 'path', 'track');
const isOnFoot = (way) => way.surface !== 'snow' && !isLift(way);

/** The little rises that coarse terrain shows on a downhill piste are not climbs. */
export const isSelfPropelled = (way) => !isLift(way) && way.type !== 'piste';

/** @type {import('./profiles.js').Profile} */
export const ski = {
  mode: 'foot',
  scale: 'piste',
  effort: {
    downhill: 1,
    connection: 1.2,
    nordic: 1.3,
    pisteArea: 1.5,
    skitour: 2,
    lift: 1.2,
    // The few steps between a lift and a piste that the map leaves unjoined.
    skiLink: 4,
    track: 6,
    footway: 5,
    pedestrian: 5,
    cycleway: 5,
    living_street: 5,
    residential: 5,
    service: 5,
    unclassified: 5,
    path: 9,
    steps: 10,
    tertiary: 10,
    secondary: 12,
    primary: 15,
  },
  rules: [
    { when: (way) => !way.foot, closed: true },
    { when: (way, trip) => !isOnFoot(way) && way.oneway === -trip.direction, closed: true },
    { when: (way) => way.sac >= 3 || way.isLadder, closed: true },
    { when: isLift, climbTimes: 0, snapTimes: 5 },
    { when: (way, trip) => isLift(way) && trip.direction === -1, times: 5 },
    { when: (way) => way.kind === 'pisteArea' || way.kind === 'skiLink', snapTimes: 3 },
    { when: isOnFoot, snapTimes: 5 },
    { when: isClosedAtTimesTo('foot'), times: 1.5, warn: 'closedAtTimes' },
    { when: isBackcountry, warn: 'offPiste' },
    { when: (way) => isOnFoot(way) && !isBackcountry(way), warn: 'walk' },
    { when: (way) => way.piste >= 4, times: 2.5, warn: 'difficult' },
    { when: (way) => way.piste >= 6, times: 2, warn: 'offPiste' },
  ],
  slope: { ascent: 40, steepGradient: 0.4, steepAscent: 40, steepDescent: 0 },
  hurdlesM: { ford: 200, ladder: 1000 },
};
