/**
 * What planning a route gives. Every `index` points into `geometry`, and every `atM` is a distance
 * from the start.
 *
 * @typedef {object} RouteAnswer
 * @property {import('../geo/coordinates.js').LinePoint[]} geometry One continuous line.
 * @property {number} distanceM
 * @property {number} ascentM
 * @property {number} descentM
 * @property {number} estTimeS
 * @property {number} climbTimeS On skis, the time spent climbing without a lift, which comes on top
 *   of `estTimeS`. Otherwise 0.
 * @property {{atM: number, leftS: number}[]} [timesLeft] By car, the time still to drive from the
 *   start and from each place where the speed changes.
 * @property {RouteLeg[]} legs One for each pair of waypoints. Their figures add up to the totals.
 * @property {RouteStep[]} steps In order, from `depart` to `arrive`.
 * @property {RouteWarning[]} warnings In order along the route.
 * @property {Record<string, number>} surfaces Metres on each of the SURFACES that occur.
 * @property {Record<string, number>} wayTypes Metres on each of the WAY_TYPES that occur.
 * @property {Grade | null} hardestGrade
 *
 * @typedef {object} RouteLeg Its last point is the next leg's first.
 * @property {number} startIndex
 * @property {number} endIndex
 * @property {number} distanceM
 * @property {number} ascentM
 * @property {number} descentM
 * @property {number} estTimeS
 * @property {true} [straight] A straight line, because the request asked for one.
 * @property {UnroutedReason} [unrouted] A straight line, because no way was found.
 *
 * @typedef {'outsideRegion' | 'tooFarFromWay' | 'tooDifficult' | 'noConnection' | 'unavailable' |
 *   'notInArea'} UnroutedReason Only the app gives the last two: when no router answered, and when
 *   an offline area holds no way.
 *
 * @typedef {object} RouteStep
 * @property {number} index
 * @property {number} atM
 * @property {string} type One of STEP_TYPES.
 * @property {string} [name] The way that the step leads onto, or TOWARDS and the places on its sign.
 * @property {number} [exit] Which exit of a roundabout to take, counted from 1.
 *
 * @typedef {object} RouteWarning
 * @property {string} kind One of WARNING_KINDS.
 * @property {number} index
 * @property {number} atM
 * @property {number} lengthM 0 for a single spot, such as a ford.
 * @property {Grade} [grade]
 * @property {number} [gapM] How far from a waypoint the route passes or ends.
 *
 * @typedef {{scale: keyof GRADE_NAMES, level: number}} Grade
 */

/** What each level of each scale is called: `GRADE_NAMES[grade.scale][grade.level]`. */
export const GRADE_NAMES = {
  sac: { 1: 'T1', 2: 'T2', 3: 'T3', 4: 'T4', 5: 'T5', 6: 'T6' },
  mtb: { 0: 'S0', 1: 'S1', 2: 'S2', 3: 'S3', 4: 'S4', 5: 'S5', 6: 'S6' },
  piste: { 1: 'Novice', 2: 'Easy', 3: 'Intermediate', 4: 'Advanced', 5: 'Expert', 6: 'Freeride' },
  whitewater: { 1: 'WW I', 2: 'WW II', 3: 'WW III', 4: 'WW IV', 5: 'WW V', 6: 'WW VI' },
};

export const TOWARDS = 'towards ';

export const STEP_TYPES = [
  'depart',
  'straight',
  'keepLeft',
  'keepRight',
  'slightLeft',
  'slightRight',
  'left',
  'right',
  'sharpLeft',
  'sharpRight',
  'uTurn',
  'roundabout',
  'lift',
  'ferry',
  'takeOut',
  'putIn',
  'waypoint',
  'arrive',
];

export const WARNING_KINDS = [
  'difficult', // always with a grade
  'viaFerrata',
  'ladder',
  'ford',
  'closedAtTimes', // in some season, or at some hours
  'waypointMissed', // always with gapM
  'busyRoad',
  'push', // the bike must be pushed or carried
  'unpaved', // by car; by bike, on a trail or despite `avoidUnpaved`
  'ferry',
  'destinationOnly',
  'climb', // uphill on skis, without a lift
  'offPiste',
  'walk', // on foot between lifts and pistes
  'weir',
  'dam',
  'waterfall',
  'lock',
  'portage',
  'upstream',
];

/** Straight and unrouted legs count as `unknown`. */
export const SURFACES = [
  'paved',
  'cobbles',
  'gravel',
  'ground',
  'rock',
  'snow',
  'water',
  'unknown',
];

/** Straight and unrouted legs count as `straight`. */
export const WAY_TYPES = [
  'path',
  'track',
  'footway',
  'steps',
  'viaFerrata',
  'cycleway',
  'street',
  'road',
  'mainRoad',
  'motorway',
  'ferry',
  'piste',
  'nordic',
  'skiTour',
  'lift',
  'river',
  'canal',
  'lake',
  'portage',
  'straight',
];
