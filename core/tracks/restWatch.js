import { MOVING_SPEED_MS } from '../figures/paceMeter.js';
import { placeGapM } from '../geo/distance.js';
import { median } from '../numbers.js';
import { isStandstill, longestStandstill, totalsAfter } from './standstill.js';

/**
 * @typedef {object} Step
 * @property {import('./fix.js').Fix} fix
 * @property {{lat: number, lon: number, ele?: number}} place Where it is stored on the move.
 * @property {{lat: number, lon: number, ele?: number} | null} [held] Where it is stored at rest.
 * @property {import('./standstill.js').Totals} [totals]
 */

const STEPS_JUDGED = 600;
/** Scatter is the median distance of fixes from their middle. Laps go nowhere too, but widely. */
const WIDEST_SCATTER_M = 10;
const RADIUS_IN_SCATTERS = 4;
/** Fewer fixes in a row outside a rest's circle are strays. */
const STEPS_TO_LEAVE = 4;
/** A ladder or a tower is climbed on the spot. */
const HELD_HEIGHT_M = 15;

const reportsMotion = ({ fix }) => fix.speedMs > MOVING_SPEED_MS;

function circleAround(steps) {
  const middle = {
    lat: median(steps.map(({ fix }) => fix.lat)),
    lon: median(steps.map(({ fix }) => fix.lon)),
  };
  const outM = ({ fix }) => placeGapM(middle, fix);
  const scatterM = median(steps.map(outM));
  return {
    scatterM,
    excludes: (step) => outM(step) > RADIUS_IN_SCATTERS * scatterM || reportsMotion(step),
    /** Whether the way from one step to the other leads towards the middle. */
    leadsIn: (from, to) => outM(from) - outM(to) > placeGapM(from.fix, to.fix) / 2,
  };
}

/** The index of the first step since the user was last away. */
function returnedAt(steps, isAway) {
  let index = steps.length - 1;
  for (let at = index - 1; at >= 0 && index - at <= STEPS_TO_LEAVE; at--) {
    if (!isAway(steps[at])) index = at;
  }
  return index;
}

/** The circle of the rest that the last step belongs to, or null. */
function restingCircle(steps) {
  const last = steps.at(-1);
  const isFar = (step) =>
    reportsMotion(step) || placeGapM(step.fix, last.fix) > RADIUS_IN_SCATTERS * WIDEST_SCATTER_M;
  const standstill = longestStandstill(steps.slice(returnedAt(steps, isFar)));
  if (!standstill) return null;
  const circle = circleAround(standstill);
  return circle.scatterM > WIDEST_SCATTER_M || circle.excludes(last) ? null : circle;
}

/** The index at which the walk into a circle ends, or meets an earlier part of the same rest. */
function arrivedAt(steps, { excludes, leadsIn }) {
  let at = returnedAt(steps, excludes);
  while (steps[at + 1] && !steps[at].held && leadsIn(steps[at], steps[at + 1])) at++;
  return at;
}

/**
 * Makes a function that takes each Step in turn, and calls `setHeld(step, held)` for those at rest.
 * The first fixes of a rest look like a bend, and the first after it like jitter. So both ends are
 * found with hindsight, and `setHeld` is also called for earlier steps. A reported speed of 0
 * counts for nothing, since Android gives it for an unknown one.
 */
export function createRestWatch(setHeld) {
  const steps = [];
  let circle = null;
  let held = null;
  let arrivalStep = null;
  let outsideCount = 0;

  function hold(step) {
    const { ele } = step.fix;
    const hasClimbed = ele != null && Math.abs(ele - (held.ele ?? Infinity)) > HELD_HEIGHT_M;
    if (hasClimbed) held = { ...held, ele };
    setHeld(step, held);
  }

  function lookForRest() {
    circle = restingCircle(steps);
    if (!circle) return;
    const arrival = arrivedAt(steps, circle);
    arrivalStep = steps[arrival];
    held = arrivalStep.held ?? arrivalStep.place;
    steps.slice(arrival).forEach(hold);
  }

  function stay() {
    steps.slice(-1 - outsideCount).forEach(hold);
    outsideCount = 0;
  }

  function leave() {
    const arrival = Math.max(steps.indexOf(arrivalStep), 0);
    let last = steps.length - 1 - outsideCount;
    while (last > arrival && circle.leadsIn(steps[last + 1], steps[last])) last--;
    // A slow walk through the circle was no rest after all.
    const departure = isStandstill(steps, arrival, last) ? last + 1 : arrival;
    steps.slice(departure).forEach((step) => setHeld(step, null));
    circle = null;
    outsideCount = 0;
  }

  return function watch(step) {
    step.totals = totalsAfter(steps.at(-1), step);
    if (steps.push(step) > STEPS_JUDGED) steps.shift();
    if (!circle) lookForRest();
    else if (!circle.excludes(step)) stay();
    else if (++outsideCount === STEPS_TO_LEAVE) leave();
  };
}
