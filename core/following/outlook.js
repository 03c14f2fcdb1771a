import { bearingAlongDeg, placeAlong } from '../geo/along.js';
import { placeToPoint } from '../geo/coordinates.js';
import { sumBy } from '../numbers.js';
import { leftFrom, stepIndexAfter } from './course.js';
import { isWrongWay } from './direction.js';
import { isBeforeStart } from './ends.js';
import { wayBackOf } from './follow.js';

/**
 * @typedef {object} Outlook What a screen shows of the way ahead.
 * @property {{lat: number, lon: number} | null} place The user's. Null before the first good fix.
 * @property {number} headingDeg The line's direction while following it, and otherwise north.
 * @property {number} speedMs
 * @property {number} atM
 * @property {number} remainingM
 * @property {number} remainingS With the delays ahead.
 * @property {number} delayS
 * @property {number | null} ascentLeftM
 * @property {number} stepIndex Which of the course's steps comes next.
 * @property {import('./course.js').Step & {inM: number}} next
 * @property {import('./course.js').Step & {inM: number} | null} after Its `inM` counts from `next`.
 * @property {import('./course.js').Hazard & {inM: number} | null} hazard The next one, once it is
 *   near. Otherwise the one that the user is in, whose `inM` is 0.
 * @property {number[][]} turnLine The short piece of the line that runs through the next step.
 * @property {boolean} isWrongWay
 * @property {boolean} isBeforeStart Whether a reroute would lead to the start.
 * @property {ReturnType<typeof wayBackOf> | null} wayBack While the user is not on the line.
 */

const HEADING_OVER = { behindM: 10, aheadM: 35 };
/** A jam must not leave the screen each time that the car stops short of it. */
const HAZARD_SHOWN = { seconds: 120, leastM: 300, leastByCarM: 1500 };
const TURN_LINE_OFFSETS_M = [-30, -20, -10, -5, 0, 5, 10, 20, 30];

function lineThrough(course, step) {
  const places = TURN_LINE_OFFSETS_M.map((offsetM) => placeAlong(course, step.atM + offsetM));
  return places.map(placeToPoint);
}

function hazardToShow(ahead, { activity }, { atM, speedMs }) {
  const leastM = activity === 'car' ? HAZARD_SHOWN.leastByCarM : HAZARD_SHOWN.leastM;
  const horizonM = atM + Math.max(HAZARD_SHOWN.seconds * speedMs, leastM);
  const near = ahead.filter((hazard) => hazard.atM <= horizonM);
  const hazard = near.find((candidate) => candidate.atM > atM) ?? near.at(-1);
  return hazard ? { ...hazard, inM: Math.max(hazard.atM - atM, 0) } : null;
}

function delayLeftS({ atM: startM, lengthM, delayS = 0 }, atM) {
  return atM <= startM ? delayS : delayS * (1 - (atM - startM) / lengthM);
}

/** @returns {Outlook} */
export function outlookOf(course, progress) {
  const { status, fix, atM, speedMs } = progress;
  const isAway = status === 'joining' || status === 'offRoute';
  const stepIndex = stepIndexAfter(course, atM);
  const [next, after] = [course.steps[stepIndex], course.steps[stepIndex + 1]];
  const hazards = course.hazards.filter((hazard) => hazard.atM + hazard.lengthM >= atM);
  const delayS = sumBy(hazards, (hazard) => delayLeftS(hazard, atM));
  const left = leftFrom(course, atM);
  return {
    place: fix && { lat: fix.lat, lon: fix.lon },
    headingDeg: isAway
      ? 0
      : bearingAlongDeg(course, atM - HEADING_OVER.behindM, atM + HEADING_OVER.aheadM),
    speedMs: Math.max(speedMs, 0),
    atM,
    ...left,
    remainingS: left.remainingS + delayS,
    delayS,
    stepIndex,
    next: { ...next, inM: next.atM - atM },
    after: after ? { ...after, inM: after.atM - next.atM } : null,
    turnLine: lineThrough(course, next),
    hazard: hazardToShow(hazards, course, progress),
    isWrongWay: !isAway && isWrongWay(progress.direction),
    isBeforeStart: isBeforeStart(progress),
    wayBack: isAway && fix ? wayBackOf(course, progress) : null,
  };
}
