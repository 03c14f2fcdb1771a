import { bearingAlongDeg, placeAlong } from '../geo/along.js';
import { distancesAlong, placeGapM, turnBetweenDeg } from '../geo/distance.js';
import { finishJob } from '../jobs/runInSlices.js';
import { turnType } from '../routing/plan/judgeTurn.js';
import { leftFrom, prepareCourse } from './course.js';
import { OFF_ROUTE_M } from './doubt.js';
import { isBeforeStart } from './ends.js';
import { wayBackOf } from './follow.js';

const LEAST_AHEAD_M = 150;
/** A detour this close to the line runs on the same way. */
const SAME_WAY_M = 7;
const ARM_M = 20;

const nextStopM = ({ steps, lengthM }, fromM) =>
  steps.find(({ type, atM }) => type === 'waypoint' && atM > fromM)?.atM ?? lengthM;

/** The farthest that a detour may lead without leaving out the start or a waypoint. */
const limitM = (course, progress) =>
  isBeforeStart(progress) ? 0 : nextStopM(course, progress.atM);

/** Outdoors the line itself is the aim. A driver wants only the best way to the next stop. */
function rejoinAtM(course, progress) {
  const farthestM = limitM(course, progress);
  if (course.activity === 'car') return farthestM;
  const { atM, nearestM, fix } = progress;
  // The way home may be the nearest part of a round trip, and yet not what the user is after.
  const isShortcut = nearestM - atM > 3 * placeGapM(fix, placeAlong(course, atM));
  const abreastM = isShortcut ? atM : Math.max(atM, nearestM);
  const aheadM = Math.max(wayBackOf(course, progress).distanceM, LEAST_AHEAD_M);
  return Math.min(abreastM + aheadM, farthestM);
}

/** What to ask the router for a way from the user to the line ahead. */
export function detourRequest({ activity, options }, course, progress) {
  const { lat, lon } = progress.fix;
  const waypoints = [{ lat, lon }, placeAlong(course, rejoinAtM(course, progress))];
  return { activity, options, waypoints };
}

/** A detour may meet the line beyond its target and run back along it. It is left where they meet. */
function findMeeting(course, progress, { geometry }) {
  const distances = distancesAlong(geometry);
  const [targetM, farthestM] = [rejoinAtM(course, progress), limitM(course, progress)];
  const meetingAt = (index) => {
    const lineM = targetM + distances[geometry.length - 1] - distances[index];
    const [lon, lat] = geometry[index];
    const gapM = placeGapM({ lat, lon }, placeAlong(course, lineM));
    return { index, detourM: distances[index], lineM, gapM };
  };
  let meeting = { ...meetingAt(geometry.length - 1), lineM: targetM };
  while (meeting.index > 0) {
    const earlier = meetingAt(meeting.index - 1);
    if (earlier.lineM > farthestM || earlier.gapM > SAME_WAY_M) break;
    meeting = earlier;
  }
  return meeting;
}

function turnOntoLine(course, detourCourse, { detourM, lineM }) {
  // A waypoint tells its own turn.
  if (detourM < ARM_M || nextStopM(course, lineM - 1) - lineM < 1) return [];
  const arrivingDeg = bearingAlongDeg(detourCourse, detourM - ARM_M, detourM);
  const type = turnType(turnBetweenDeg(arrivingDeg, bearingAlongDeg(course, lineM, lineM + ARM_M)));
  return type ? [{ type, atM: detourM }] : [];
}

function joinLines(route, course, detour, { index, lineM, gapM }) {
  const lastIndex = route.geometry.length - 1;
  const beyond = distancesAlong(route.geometry).findIndex((atM) => atM > lineM);
  const firstKept = beyond < 0 ? lastIndex : beyond;
  const { lat, lon } = placeAlong(course, lineM);
  const head = [...detour.geometry.slice(0, index + 1), [lon, lat, null]];
  const moved = (old) => Math.max(old - firstKept, -1) + head.length;
  const keptLegs = (route.legs ?? [{ startIndex: 0, endIndex: lastIndex }])
    .filter(({ endIndex }) => endIndex >= firstKept)
    .map(({ startIndex, endIndex, unrouted }) => ({
      startIndex: moved(startIndex),
      endIndex: moved(endIndex),
      unrouted,
    }));
  const newLegs =
    gapM > OFF_ROUTE_M
      ? [
          { startIndex: 0, endIndex: index },
          { startIndex: index, endIndex: index + 1, unrouted: 'tooFarFromWay' },
        ]
      : [{ startIndex: 0, endIndex: index + 1 }];
  return {
    geometry: head.concat(route.geometry.slice(firstKept)),
    legs: [...newLegs, ...keptLegs],
  };
}

/**
 * The route that takes a detour, and then the rest of the old one with all its waypoints.
 *
 * @param {import('../routing/routeAnswer.js').RouteAnswer} detour The answer to `detourRequest`
 *   for the same progress.
 */
export function withDetour(route, course, progress, detour) {
  const meeting = findMeeting(course, progress, detour);
  const { detourM, lineM, gapM } = meeting;
  const detourCourse = finishJob(prepareCourse({ ...detour, activity: route.activity }));
  const addedS = leftFrom(course, lineM).remainingS - leftFrom(detourCourse, detourM).remainingS;
  const onDetour = (items) => items.filter(({ atM }) => atM < detourM);
  const onRest = (items) =>
    items
      .filter(({ atM, lengthM = 0 }) => atM + lengthM >= lineM)
      .map((item) => ({
        ...item,
        atM: Math.max(item.atM - lineM, 0) + detourM + gapM,
        ...(item.atM < lineM && { lengthM: item.atM + item.lengthM - lineM }),
      }));
  const isStillAhead = ({ type, atM }) => type === 'waypoint' || atM > lineM + 1;
  const asNowReached = (step) => (step.atM > lineM + 1 ? step : { ...step, turn: null });

  const { name, activity, options, waypoints, warnings = [], timesLeft = [], supplies } = route;
  return {
    name,
    activity,
    options,
    waypoints,
    ...joinLines(route, course, detour, meeting),
    estTimeS: detourCourse.timeS + addedS,
    timesLeft: detour.timesLeft && [
      ...onDetour(detour.timesLeft).map(({ atM, leftS }) => ({ atM, leftS: leftS + addedS })),
      ...onRest([{ atM: lineM, leftS: leftFrom(course, lineM).remainingS }, ...timesLeft]),
    ],
    steps: [
      ...onDetour(detour.steps),
      ...turnOntoLine(course, detourCourse, meeting),
      ...onRest(course.steps.filter(isStillAhead).map(asNowReached)),
    ],
    warnings: [
      ...onDetour(detour.warnings.filter(({ kind }) => kind !== 'waypointMissed')),
      ...onRest(warnings),
    ],
    supplies: supplies && onRest(supplies),
  };
}
