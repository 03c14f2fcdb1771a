import { GRADE_NAMES } from '@tarnway/core/routing/routeAnswer';
import { countText, durationText } from '../quantities';
import { darknessCaution } from './darknessWords';

const GRADE_MEANINGS = {
  sac: {
    1: 'Hiking trail',
    2: 'Mountain trail',
    3: 'Demanding mountain trail',
    4: 'Alpine route',
    5: 'Demanding alpine route',
    6: 'Difficult alpine route',
  },
  mtb: {
    0: 'Easy trail',
    1: 'Trail with small obstacles',
    2: 'Trail with roots and steps',
    3: 'Rocky, technical trail',
    4: 'Very steep, blocked trail',
    5: 'Extreme trail',
    6: 'Not rideable',
  },
};

const gradeName = ({ scale, level }) => GRADE_NAMES[scale][level];

/** Such as `T3 · Demanding mountain trail`. */
export function gradeText({ scale, level }) {
  const name = gradeName({ scale, level });
  if (scale === 'piste') return `${name} piste`;
  return `${name} · ${GRADE_MEANINGS[scale]?.[level] ?? 'White water'}`;
}

export const UNROUTED_REASONS = {
  outsideRegion: 'it leaves the mapped region',
  tooFarFromWay: 'a waypoint is too far from any usable way',
  tooDifficult: 'there is no way at this difficulty',
  noConnection: 'no way connects these waypoints',
  unavailable: 'routing is unavailable',
  notInArea: 'the downloaded area holds no suitable way',
};

const WARNING_TEXTS = {
  difficult: 'Difficult ground',
  viaFerrata: 'Via ferrata: gear needed',
  ladder: 'Ladder',
  ford: 'Ford',
  closedAtTimes: 'Closed at certain times',
  waypointMissed: 'Waypoint off the route',
  busyRoad: 'Busy road',
  push: 'Push or carry the bike',
  unpaved: 'Unpaved',
  ferry: 'Ferry',
  destinationOnly: 'Local access only',
  climb: 'Climb without a lift',
  offPiste: 'Off piste',
  walk: 'On foot',
  weir: 'Weir',
  dam: 'Dam',
  waterfall: 'Waterfall',
  lock: 'Lock',
  portage: 'Portage',
  upstream: 'Against the current',
};

export const warningText = ({ kind, grade }) => (grade ? gradeText(grade) : WARNING_TEXTS[kind]);

/** Such as `↑ 640 m`, which never breaks after its arrow. */
export const ascentText = ({ ascentM }, height) =>
  ascentM > 0 ? `↑\u00A0${height(ascentM)}` : null;

/** The time that a route's estimate leaves out for climbing, if any. */
export const climbTimeText = ({ climbTimeS }) =>
  climbTimeS >= 60 ? `+ ${durationText(climbTimeS)} climb` : null;

/** Without heights there is no `climb`: it is unknown, which is not the same as flat. */
export function climbFigures(climb, height) {
  const sign = climb?.isEstimate ? '≈ ' : '';
  return [
    { label: 'Ascent', value: sign + height(climb?.ascentM) },
    { label: 'Descent', value: sign + height(climb?.descentM) },
  ];
}

/** What to know before setting off, in a few words each. `light` is that of `useRouteLight`. */
export const cautionTexts = ({ hardestGrade, wayTypes, warnings = [] }, light) =>
  [
    light && darknessCaution(light),
    // A straight line may cross far harder ground than any of the ways.
    hardestGrade && !wayTypes?.straight && gradeName(hardestGrade),
    warnings.length > 0 && countText(warnings.length, 'warning'),
  ].filter(Boolean);

export const SURFACE_NAMES = {
  paved: 'Paved',
  cobbles: 'Cobbles',
  gravel: 'Gravel',
  ground: 'Natural ground',
  rock: 'Rock',
  snow: 'Snow',
  water: 'Water',
  unknown: 'Unknown',
};

export const WAY_TYPE_NAMES = {
  path: 'Path',
  track: 'Forest or farm track',
  footway: 'Footway',
  steps: 'Steps',
  viaFerrata: 'Via ferrata',
  cycleway: 'Cycleway',
  street: 'Street',
  road: 'Road',
  mainRoad: 'Main road',
  motorway: 'Motorway',
  ferry: 'Ferry',
  piste: 'Piste',
  nordic: 'Nordic trail',
  skiTour: 'Ski touring route',
  lift: 'Lift',
  river: 'River',
  canal: 'Canal',
  lake: 'Lake',
  portage: 'Portage',
  straight: 'Straight line',
};
