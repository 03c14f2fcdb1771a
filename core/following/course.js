import { estimateTimeS } from '../activities.js';
import { createLineMeter } from '../figures/lineMeter.js';
import { firstWhere, valueAlong } from '../geo/along.js';
import { hasHeights } from '../geo/coordinates.js';
import { pointGapM } from '../geo/distance.js';
import { indexLine } from '../geo/lineIndex.js';
import { asStage, inBatches } from '../jobs/runInSlices.js';
import { ONE_TURN_M, stepsFromShape, turnAt } from './stepsFromShape.js';

/**
 * @typedef {object} Step A route's step, or one read from the shape of a line.
 * @property {string} type One of STEP_TYPES, `switchbacks` or `bends`.
 * @property {number} atM
 * @property {string} [name]
 * @property {number} [exit]
 * @property {number} [number] Which waypoint it is, counted from 1.
 * @property {string | null} [turn] The turn to make at a waypoint, as a type of step.
 *
 * @typedef {object} Hazard Anything to warn of ahead: a ford, an unrouted leg, a traffic jam.
 * @property {string} id It is announced once for each id.
 * @property {number} atM
 * @property {number} lengthM 0 for a single spot.
 * @property {string} text Such as "Roadworks".
 * @property {number} [delayS] What it adds to the time left, until it is passed.
 *
 * @typedef {object} Course A route, made ready for following.
 * @property {import('../routing/routeRequest.js').RoutingActivity} activity
 * @property {number[][]} line The route's points, less those that crowd together.
 * @property {number[]} distances How far along the whole route each point of `line` lies.
 * @property {number[] | null} ascents The climb up to each point. Null without heights.
 * @property {ReturnType<typeof indexLine>} index
 * @property {number} lengthM
 * @property {number} timeS
 * @property {{distances: number[], leftS: number[]} | undefined} timetable A drive's time left.
 * @property {Step[]} steps In order. The last is `arrive`.
 * @property {Hazard[]} hazards In order. They may be replaced on the way.
 */

const MIN_SPACING_M = 6;
const POINTS_PER_BATCH = 1000;

function* measureThinned(geometry) {
  const meter = createLineMeter();
  const [line, distances, ascents] = [[], [], []];
  let kept = null;
  yield* inBatches(geometry.length, POINTS_PER_BATCH, (start, end) => {
    for (let i = start; i < end; i++) {
      const point = geometry[i];
      meter.add(point[0], point[1], point[2]);
      const isCrowded = kept && pointGapM(kept, point) < MIN_SPACING_M;
      if (isCrowded && i < geometry.length - 1) continue;
      const { distanceM, ascentM } = meter.read();
      kept = point;
      line.push(point);
      distances.push(distanceM);
      ascents.push(ascentM);
    }
  });
  return { line, distances, ascents: hasHeights(line) ? ascents : null };
}

/** A waypoint and the turn that is made at it become one step. */
function orderSteps(steps, line, distances) {
  const pointAt = (atM) => firstWhere(line.length - 1, (i) => distances[i] >= atM - MIN_SPACING_M);
  const onTheWay = steps.filter(({ type }) => type !== 'depart' && type !== 'arrive');
  const ordered = [];
  let number = 1;
  for (const step of onTheWay.sort((a, b) => a.atM - b.atM)) {
    const before = ordered.at(-1);
    if (step.type === 'waypoint') {
      ordered.push({
        number: ++number,
        ...step,
        turn: step.turn ?? turnAt(line, pointAt(step.atM)),
      });
    } else if (before?.type === 'waypoint' && before.atM === step.atM) {
      Object.assign(before, step, { type: 'waypoint', turn: step.type });
    } else {
      ordered.push(step);
    }
  }
  return [...ordered, { type: 'arrive', atM: distances.at(-1) }];
}

const timesOf = ({ activity, estTimeS, climbTimeS, timesLeft }, lengthM, ascentM) => ({
  timeS: (estTimeS ?? estimateTimeS(activity, lengthM, ascentM)) + (climbTimeS ?? 0),
  timetable: timesLeft && {
    distances: [...timesLeft.map(({ atM }) => atM), lengthM],
    leftS: [...timesLeft.map(({ leftS }) => leftS), 0],
  },
});

/**
 * A job that makes the Course of a route with two or more points. A route with no `steps` gets
 * them from its shape, beside any `stops`, which are the steps of its waypoints.
 */
export function* prepareCourse(route) {
  const { activity, geometry, steps, stops = [] } = route;
  const { line, distances, ascents } = yield* asStage(measureThinned(geometry), 0, 0.7);
  const turns = steps ?? (yield* asStage(stepsFromShape(line, distances), 0.7, 1));
  const isClearOfStops = (turn) => stops.every(({ atM }) => Math.abs(atM - turn.atM) > ONE_TURN_M);
  const lengthM = distances.at(-1);
  return {
    activity,
    line,
    distances,
    ascents,
    index: indexLine(line),
    lengthM,
    ...timesOf(route, lengthM, ascents?.at(-1) ?? 0),
    steps: orderSteps([...turns.filter(isClearOfStops), ...stops], line, distances),
    hazards: [],
  };
}

/** Which step is the first beyond a distance. Beyond the end, it is still the last. */
export const stepIndexAfter = ({ steps }, atM) =>
  firstWhere(steps.length - 1, (i) => steps[i].atM > atM);

function timeLeftS({ activity, ascents, lengthM, timeS, timetable }, atM, ascentLeftM) {
  if (timetable) return valueAlong(timetable.distances, atM, (i) => timetable.leftS[i]);
  const shareLeft =
    estimateTimeS(activity, lengthM - atM, ascentLeftM ?? 0) /
    estimateTimeS(activity, lengthM, ascents?.at(-1) ?? 0);
  return timeS * shareLeft || 0;
}

/** What is left from a distance on. The climb is null without heights. */
export function leftFrom(course, atM) {
  const { ascents, distances, lengthM } = course;
  const ascentLeftM =
    ascents && Math.max(ascents.at(-1) - valueAlong(distances, atM, (i) => ascents[i]), 0);
  const remainingS = timeLeftS(course, atM, ascentLeftM);
  return { remainingM: lengthM - atM, ascentLeftM, remainingS };
}
