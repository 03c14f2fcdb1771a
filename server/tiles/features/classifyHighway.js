import { readSurface } from '../../routing/tags/surface.js';
import { readLevel, readOneway } from '../../routing/tags/values.js';
import { mapNameOf, shieldTextOf, tagTable } from './tagValues.js';

/** `size` says how far from its middle a waymark must run, and how boldly its name is set. */
const way = (kind, size, zoom, nameZoom, numberZoom) => ({
  kind,
  size,
  zoom,
  nameZoom,
  numberZoom,
});

const PATH = way('path', 'trail', 13, 15);
const FOOTWAY = way('footway', 'trail', 15, 17);
const PROMENADE = way('footway', 'trail', 14, 16);
const SIDEWALK = way('footway', 'trail', 17);
const CYCLEWAY = way('cycleway', 'trail', 13, 17);
const DRIVEWAY = way('service', 'trail', 16);
const FIRST_LINK_ZOOM = 12;
const FIRST_WAYMARKED_ZOOM = 13;

const highwayOf = tagTable([
  ['highway', 'motorway motorway_link', way('motorway', 'major', 6, 15, 9)],
  ['highway', 'trunk trunk_link', way('trunk', 'major', 6, 14, 10)],
  ['highway', 'primary primary_link', way('primary', 'major', 8, 14, 11)],
  ['highway', 'secondary secondary_link', way('secondary', 'major', 9, 14, 13)],
  ['highway', 'tertiary tertiary_link', way('tertiary', 'major', 10, 14)],
  ['highway', 'unclassified road', way('street', 'minor', 12, 15)],
  ['highway', 'residential living_street', way('street', 'minor', 13, 15)],
  ['highway', 'pedestrian', way('pedestrian', 'minor', 14, 15)],
  ['highway', 'service busway raceway', way('service', 'minor', 14, 16)],
  ['highway', 'track', way('track', 'trail', 13, 15)],
  ['highway', 'path bridleway', PATH],
  ['highway', 'via_ferrata', way('ferrata', 'trail', 13, 15)],
  ['highway', 'cycleway', CYCLEWAY],
  ['highway', 'footway', FOOTWAY],
  ['highway', 'steps', way('steps', 'trail', 15, 17)],
]);

const sacGradeOf = tagTable([
  ['sac_scale', 'strolling hiking', 1],
  ['sac_scale', 'mountain_hiking', 2],
  ['sac_scale', 'demanding_mountain_hiking', 3],
  ['sac_scale', 'alpine_hiking', 4],
  ['sac_scale', 'demanding_alpine_hiking', 5],
  ['sac_scale', 'difficult_alpine_hiking', 6],
]);

const trackGradeOf = tagTable(
  [1, 2, 3, 4, 5].map((grade) => ['tracktype', `grade${grade}`, grade]),
);
const USUAL_TRACK_GRADE = 3;

const PAVED_SURFACES = ['paved', 'cobbles'];
const USUALLY_UNPAVED = ['track', 'path', 'ferrata'];

/** What the tags say of the surface, or else `unknown`. */
const surfaceOf = (tags) => readSurface(tags, 'path').surface;

function isPaved(kind, tags) {
  const surface = surfaceOf(tags);
  return surface === 'unknown' ? !USUALLY_UNPAVED.includes(kind) : PAVED_SURFACES.includes(surface);
}

/** Mappers use path, footway and cycleway for much the same ways, so other tags decide. */
function trailOf(tags, tagged) {
  if (sacGradeOf(tags) > 1) return PATH;
  if (tags.bicycle === 'designated' && !tags['mtb:scale']) return CYCLEWAY;
  if (['sidewalk', 'crossing', 'traffic_island'].includes(tags.footway)) return SIDEWALK;
  return walkwayOf(tags, tagged);
}

function walkwayOf(tags, tagged) {
  const surface = surfaceOf(tags);
  if (PAVED_SURFACES.includes(surface)) return tagged === PATH ? PROMENADE : FOOTWAY;
  if (tagged === PATH || sacGradeOf(tags)) return PATH;
  return { unknown: FOOTWAY, gravel: PROMENADE }[surface] ?? PATH;
}

function refinedHighwayOf(tags) {
  const tagged = highwayOf(tags);
  if (tagged && readLevel(tags.via_ferrata_scale) > 0) return highwayOf({ highway: 'via_ferrata' });
  if (tagged === PATH || tagged === FOOTWAY) return trailOf(tags, tagged);
  const isDriveway = tags.service === 'driveway' || tags.service === 'parking_aisle';
  return tags.highway === 'service' && isDriveway ? DRIVEWAY : tagged;
}

function gradeOf(kind, tags) {
  if (kind === 'path') return sacGradeOf(tags) ?? 0;
  if (kind === 'track') return trackGradeOf(tags) ?? (isPaved(kind, tags) ? 1 : USUAL_TRACK_GRADE);
  return undefined;
}

const isClosedToWalkers = (tags) => ['no', 'private'].includes(tags.foot ?? tags.access);

function oneWayOf(tags) {
  const hasContraflow = tags['oneway:bicycle'] === 'no' || /^opposite/.test(tags.cycleway);
  return { kind: 'oneWay', zoom: 16, bindsCyclists: !hasContraflow };
}

function labelsOf({ kind, size, nameZoom, numberZoom }, tags) {
  const name = nameZoom && mapNameOf(tags);
  const number = numberZoom && shieldTextOf(tags);
  return [
    name && { traits: { kind: 'roadName', zoom: nameZoom, size }, text: name },
    number && { traits: { kind: 'roadNumber', zoom: numberZoom, road: kind }, text: number },
    size !== 'trail' && readOneway(tags.oneway) === 1 && { traits: oneWayOf(tags), text: '' },
  ];
}

const LANE_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];

function cyclingMarksOf({ kind }, tags, level) {
  const laneKeys = LANE_KEYS.filter((key) => /^(opposite_)?(lane|track)$/.test(tags[key]));
  const laneOn = (side, otherSide) =>
    laneKeys.some((key) => !key.endsWith(otherSide)) && {
      traits: { kind: 'cycleLane', zoom: 14, level, road: kind, side },
    };
  const grade = readLevel(tags['mtb:scale']);
  const isGraded = grade !== undefined;
  return [
    laneOn('left', 'right'),
    laneOn('right', 'left'),
    isGraded && { traits: { kind: 'mtbTrail', zoom: 13, level, grade } },
    isGraded && { traits: { kind: 'mtbGrade', zoom: 15, grade }, text: `S${grade}` },
  ];
}

/**
 * @returns {{size: string, marks: (import('./classifyWay.js').Mark | false | undefined)[]} |
 *   undefined} `grade` is a path's SAC grade (0 where unknown) or a track's.
 */
export function classifyHighway(tags, level, isOnRoute) {
  const highway = refinedHighwayOf(tags);
  if (!highway) return undefined;
  const { kind, size } = highway;
  const link = tags.highway.endsWith('_link');
  const ownZoom = link ? FIRST_LINK_ZOOM : highway.zoom;
  const traits = {
    kind,
    zoom: isOnRoute && highway !== SIDEWALK ? Math.min(ownZoom, FIRST_WAYMARKED_ZOOM) : ownZoom,
    level,
    link,
    grade: gradeOf(kind, tags),
    paved: isPaved(kind, tags),
    closed: size === 'trail' && kind !== 'cycleway' && isClosedToWalkers(tags),
  };
  const labels = link ? [] : labelsOf(highway, tags);
  return { size, marks: [{ traits }, ...labels, ...cyclingMarksOf(highway, tags, level)] };
}
