import { readAccess, readClosures, readDirectedAccess } from './access.js';
import { readSurface } from './surface.js';
import { flag, isLadder, isSet, readLevel, readOneway, wordTable } from './values.js';

const TYPES = wordTable({
  motorway: 'motorway',
  mainRoad: 'trunk primary secondary',
  road: 'tertiary unclassified',
  street: 'residential living_street service',
  track: 'track',
  cycleway: 'cycleway',
  path: 'path bridleway',
  footway: 'footway pedestrian',
  steps: 'steps',
  viaFerrata: 'via_ferrata',
  ferry: 'ferry',
});
const SAME_KINDS = wordTable({
  unclassified: 'road',
  footway: 'platform corridor elevator access_ramp',
  path: 'ladder',
});

const NOT_FOR_BIKES = new Set(['footway', 'pedestrian', 'steps', 'bridleway', 'via_ferrata']);
const TYPES_FOR_CARS = new Set(['motorway', 'mainRoad', 'road', 'street']);
const SOFT_TRACK = /grade[345]/;

const SAC_LEVELS = wordTable(
  {
    1: 'strolling hiking',
    2: 'mountain_hiking',
    3: 'demanding_mountain_hiking',
    4: 'alpine_hiking',
    5: 'demanding_alpine_hiking',
    6: 'difficult_alpine_hiking',
  },
  Number,
);
/** OpenStreetMap's numbers, or the letters on the signs. At 0 there is only a handrail. */
const FERRATA_GRADE = /[1-6]|\b[A-F]\b/i;
const FAINT_VISIBILITY = new Set(['bad', 'horrible', 'no']);
const UNKEPT_KEYS = ['informal', 'disused', 'abandoned'];
const YES = new Set(['yes']);
const DRIVEWAYS = new Set(['driveway', 'parking_aisle', 'drive-through']);

const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];
const SIDEWALKS = new Set(['yes', 'both', 'left', 'right', 'separate']);
const CYCLEWAY_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];
const CYCLE_LANES = new Set(['lane', 'track', 'share_busway']);
const CONTRAFLOWS = new Set(['opposite', 'opposite_lane', 'opposite_track']);
const LANE_ONEWAY_KEYS = ['cycleway:left:oneway', 'cycleway:right:oneway'];
const AGAINST_THE_TRAFFIC = new Set(['-1', 'no']);

const KMH_PER_MPH = 1.609;
const ZONE_SPEEDS_KMH = wordTable({ 7: 'walk', 50: 'urban', 90: 'rural', 140: 'none' }, Number);

const hasAny = (tags, keys, values) => flag(keys.some((key) => values.has(tags[key])));

/** Many countries map a cycleway that walkers share as a path. */
function isSharedCycleway({ highway, bicycle, 'mtb:scale': mtbScale, sac_scale: sacScale }) {
  const isPathOrFootway = highway === 'path' || highway === 'footway';
  return isPathOrFootway && bicycle === 'designated' && !mtbScale && !sacScale;
}

function readKind(tags) {
  if (tags.route === 'ferry') return 'ferry';
  if (FERRATA_GRADE.test(tags.via_ferrata_scale ?? '')) return 'via_ferrata';
  if (isSharedCycleway(tags)) return 'cycleway';
  return SAME_KINDS.get(tags.highway) ?? tags.highway.replace('_link', '');
}

/** A way with two grades, or with `T4` in place of the proper word, is as hard as its hardest. */
function readSacLevel(value) {
  if (!value) return undefined;
  const levels = value.split(';').map((one) => SAC_LEVELS.get(one.trim()) ?? readLevel(one) ?? 0);
  return Math.max(...levels) || undefined;
}

/** Reads `50`, `30 mph` and `DE:urban`. */
function readSpeedKmh(value) {
  if (!value) return undefined;
  const number = parseFloat(value) * (value.includes('mph') ? KMH_PER_MPH : 1);
  return number >= 1 ? Math.round(number) : ZONE_SPEEDS_KMH.get(value.split(':').pop());
}

/** A firm track may be driven to reach a farm or a car park on it, but is no through road. */
function readCarAccess(tags, type, surface) {
  if (tags.smoothness === 'impassable') return undefined;
  if (type !== 'track') {
    return readAccess(tags, 'car', TYPES_FOR_CARS.has(type) && tags.service !== 'emergency_access');
  }
  const isFirm = surface === 'paved' || (surface === 'gravel' && !SOFT_TRACK.test(tags.tracktype));
  return readAccess(tags, 'car', false) ?? (readAccess(tags, 'car', isFirm) && 'destination');
}

function readModes(tags, kind, type, { surface, isSignposted }) {
  const isForCarsOnly = kind === 'motorway' || tags.motorroad === 'yes';
  const isForBikes = !NOT_FOR_BIKES.has(kind) || (isSignposted && type === 'footway');
  return {
    foot: readAccess(tags, 'foot', !isForCarsOnly),
    bike: readAccess(tags, 'bike', !isForCarsOnly && isForBikes),
    car: readCarAccess(tags, type, surface),
  };
}

function readBikeOneway(tags, oneway) {
  const hasContraflow =
    hasAny(tags, CYCLEWAY_KEYS, CONTRAFLOWS) || hasAny(tags, LANE_ONEWAY_KEYS, AGAINST_THE_TRAFFIC);
  return readOneway(tags['oneway:bicycle']) ?? (hasContraflow ? 0 : oneway);
}

/** Access that differs by direction makes a way one-way, or lifts its one-way rule. */
function onewayFor(mode, tags, signedOneway) {
  const forward = readDirectedAccess(tags, mode, 'forward');
  const backward = readDirectedAccess(tags, mode, 'backward');
  if (backward === 'no') return 1;
  if (forward === 'no') return -1;
  const isLifted = signedOneway === 1 ? backward : forward;
  return isLifted ? undefined : signedOneway || undefined;
}

function readDirections(tags) {
  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const oneway = readOneway(tags.oneway) ?? Number(isRoundabout || tags.highway === 'motorway');
  const carOneway = readOneway(tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle']);
  return {
    isRoundabout: flag(isRoundabout),
    oneway: onewayFor('car', tags, carOneway ?? oneway),
    bikeOneway: onewayFor('bike', tags, readBikeOneway(tags, oneway)),
    footOneway: onewayFor('foot', tags, readOneway(tags['oneway:foot'])),
  };
}

function readWaymarks(routes) {
  const isOn = (pattern) =>
    flag(routes.some(({ route, state }) => pattern.test(route) && state !== 'proposed'));
  return {
    isHikingRoute: isOn(/hiking|foot|walking|running/),
    isCycleRoute: isOn(/bicycle/),
    isMtbRoute: isOn(/mtb/),
  };
}

/**
 * @param {Record<string, string>} tags Those of a highway or a ferry.
 * @param {Record<string, string>[]} routes The tags of the routes that it is part of.
 * @returns {import('@tarnway/core/routing/profiles/way').Way | null}
 */
export function readLandWay(tags, routes) {
  const kind = readKind(tags);
  const type = TYPES.get(kind);
  if (!type) return null;
  const { surface, isRough } = readSurface(tags, type);
  const waymarks = readWaymarks(routes);
  return {
    kind,
    type,
    surface,
    isRough,
    ...waymarks,
    ...readModes(tags, kind, type, { surface, isSignposted: waymarks.isCycleRoute }),
    ...readDirections(tags),
    closedAtTimesTo: readClosures(tags),
    sac: readSacLevel(tags.sac_scale),
    mtb: readLevel(tags['mtb:scale']),
    maxSpeedKmh: readSpeedKmh(tags.maxspeed ?? tags['maxspeed:forward']),
    hasSidewalk: hasAny(tags, SIDEWALK_KEYS, SIDEWALKS),
    hasCycleLane: hasAny(tags, CYCLEWAY_KEYS, CYCLE_LANES),
    isFaint: FAINT_VISIBILITY.has(tags.trail_visibility) || hasAny(tags, UNKEPT_KEYS, YES),
    isSidewalk: flag(tags.footway === 'sidewalk'),
    isDriveway: flag(DRIVEWAYS.has(tags.service)),
    isSlipRoad: flag(tags.highway?.endsWith('_link')),
    isLadder: isLadder(tags),
    isFord: isSet(tags.ford),
    isTunnel: isSet(tags.tunnel),
    isBridge: isSet(tags.bridge),
  };
}
