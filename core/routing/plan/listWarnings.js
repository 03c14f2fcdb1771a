import { haversineM } from '../../geo/distance.js';
import { hurdleAt } from '../graph.js';
import { isSelfPropelled } from '../profiles/ski.js';
import { WARNING_KINDS } from '../routeAnswer.js';

/** Warnings of one kind with no more than this between them are one warning. */
const JOIN_GAP_M = 60;
const CLIMB_JOIN_GAP_M = 400;

/** Shorter stretches of these kinds are not worth a word. Hazards are flagged however short. */
const MIN_LENGTHS_M = { busyRoad: 100, climb: 100, upstream: 50, walk: 30 };

const CLIMB_GRADIENT = 0.04;

/** More than a careless tap, or than half the width of a river. */
const MISSED_BY_M = 150;

/** @returns {import('../routeAnswer.js').Grade | null} On the activity's scale, or else a hiker's. */
function gradeOf(way, { scale }) {
  if (way[scale] !== undefined) return { scale, level: way[scale] };
  return way.sac === undefined ? null : { scale: 'sac', level: way.sac };
}

function warnOfWays(setting, { stretches, geometry, distances }) {
  const { graph, activity, profile, ratingOf } = setting;
  const flaggedHurdles = WARNING_KINDS.filter((kind) => kind in profile.hurdlesM);
  const warnings = [];
  const latest = new Map();

  function warn(kind, index, endIndex, grade) {
    const atM = distances[index];
    const last = latest.get(kind);
    const joinGapM = kind === 'climb' ? CLIMB_JOIN_GAP_M : JOIN_GAP_M;
    if (last && atM - last.atM - last.lengthM <= joinGapM && last.grade?.level === grade?.level) {
      last.lengthM = distances[endIndex] - last.atM;
      return;
    }
    const warning = { kind, index, atM, lengthM: distances[endIndex] - atM };
    if (grade) warning.grade = grade;
    latest.set(kind, warning);
    warnings.push(warning);
  }

  function isSkiClimb(stretch) {
    if (activity !== 'ski' || !isSelfPropelled(stretch.way)) return false;
    const { startIndex, endIndex } = stretch;
    const riseM = geometry[endIndex][2] - (geometry[startIndex][2] ?? Infinity);
    return riseM > (distances[endIndex] - distances[startIndex]) * CLIMB_GRADIENT;
  }

  stretches.forEach((stretch) => {
    const { lane, way, startIndex, endIndex, isFromJunction } = stretch;
    const hurdle = hurdleAt(graph, graph.laneOrigins[lane]).kind;
    if (isFromJunction && flaggedHurdles.includes(hurdle)) warn(hurdle, startIndex, startIndex);
    for (const kind of ratingOf(lane).warnings) {
      warn(kind, startIndex, endIndex, kind === 'difficult' ? gradeOf(way, profile) : null);
    }
    if (isSkiClimb(stretch)) warn('climb', startIndex, endIndex);
  });
  return warnings.filter(({ kind, lengthM }) => lengthM >= (MIN_LENGTHS_M[kind] ?? 0));
}

/** A straight leg runs through its waypoints. Any other keeps to the ways. */
function warnOfMissedWaypoints({ waypoints, legs, geometry, distances }) {
  return waypoints.flatMap(({ lon, lat }, i) => {
    if ([legs[i - 1], legs[i]].some((leg) => leg?.straight || leg?.unrouted)) return [];
    const index = legs[i - 1]?.endIndex ?? 0;
    const gapM = haversineM(lon, lat, geometry[index][0], geometry[index][1]);
    const warning = { kind: 'waypointMissed', index, atM: distances[index], lengthM: 0, gapM };
    return gapM > MISSED_BY_M ? [warning] : [];
  });
}

/** @returns {import('../routeAnswer.js').RouteWarning[]} */
export function listWarnings(setting, traced) {
  const warnings = [...warnOfMissedWaypoints(traced), ...warnOfWays(setting, traced)];
  return warnings.sort((a, b) => a.index - b.index);
}
