import { MOVING_SPEED_MS } from '../figures/paceMeter.js';
import { haversineM, placeGapM } from '../geo/distance.js';
import { detourM, median, secondsBetween } from './jitter.js';

/**
 * @typedef {object} Step
 * @property {import('./fixCleaner.js').Fix} fix
 * @property {{lat: number, lon: number, ele?: number}} place Where it is stored on the move.
 * @property {{lat: number, lon: number, ele?: number} | null} [held] Where it is stored at rest.
 */

const STEPS_JUDGED = { least: 5, most: 600 };
const WIDEST_REST_M = 40;
/** Resting fixes make detours of many times their width, or creep for a long time. */
const TANGLED_WIDTHS = 6;
const CREEPING_MS = 0.03;
/** A noisy walk can look like a shorter one. */
const SHORTEST_REST_S = 60;
/** A rest's radius, in median distances of its fixes from its middle. */
const RADIUS_IN_MEDIANS = 4;
/** After this many steps its circle is fixed, so that a slow walk leaves it. */
const STEPS_TO_SETTLE = 60;
const STEPS_TO_LEAVE = 4;
/** A ladder or a tower is climbed on the spot. */
const HELD_HEIGHT_M = 15;

const fixesOf = (steps) => steps.map(({ fix }) => fix);
const reportsMotion = (fix) => fix.speedMs > MOVING_SPEED_MS;

/** The latest fixes that have gone nowhere, if there are such. */
function idleFixes(fixes) {
  const last = fixes.at(-1);
  let [west, south, east, north] = [last.lon, last.lat, last.lon, last.lat];
  let tangleM = 0;
  for (let at = fixes.length - 1; at >= 0 && !reportsMotion(fixes[at]); at--) {
    const { lat, lon } = fixes[at];
    [west, east] = [Math.min(west, lon), Math.max(east, lon)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    const widthM = haversineM(west, south, east, north);
    if (widthM > WIDEST_REST_M) break;
    if (at + 2 < fixes.length) tangleM += detourM(fixes[at], fixes[at + 1], fixes[at + 2]);
    const spanS = secondsBetween(fixes[at], last);
    const creeps = spanS >= SHORTEST_REST_S && widthM <= CREEPING_MS * spanS;
    const isIdle = creeps || tangleM > TANGLED_WIDTHS * widthM;
    if (isIdle && fixes.length - at >= STEPS_JUDGED.least) return fixes.slice(at);
  }
  return null;
}

function circleAround(fixes) {
  const middle = {
    lat: median(fixes.map(({ lat }) => lat)),
    lon: median(fixes.map(({ lon }) => lon)),
  };
  const outM = (fix) => placeGapM(middle, fix);
  const radiusM = Math.min(RADIUS_IN_MEDIANS * median(fixes.map(outM)), WIDEST_REST_M / 2);
  return {
    excludes: ({ fix }) => outM(fix) > radiusM || reportsMotion(fix),
    /** Whether the way from one step to the other leads towards the middle. */
    leadsIn: (from, to) => outM(from.fix) - outM(to.fix) > placeGapM(from.fix, to.fix) / 2,
  };
}

/**
 * Makes a function that takes each Step in turn, and calls `setHeld(step, held)` for those at rest.
 * The first fixes of a rest look like a bend, and the first after it like jitter. So both ends are
 * found with hindsight, and `setHeld` is also called for earlier steps. A reported speed of 0
 * counts for nothing, since Android gives it for an unknown one.
 */
export function createRestWatch(setHeld) {
  let steps = [];
  let circle = null;
  let held = null;
  let outsideCount = 0;

  const isAwayBefore = (end) =>
    end >= STEPS_TO_LEAVE && steps.slice(end - STEPS_TO_LEAVE, end).every(circle.excludes);

  function hold(step) {
    const { ele } = step.fix;
    const hasClimbed = ele != null && Math.abs(ele - (held.ele ?? Infinity)) > HELD_HEIGHT_M;
    if (hasClimbed) held = { ...held, ele };
    setHeld(step, held);
  }

  function lookForRest() {
    const idle = idleFixes(fixesOf(steps));
    if (!idle) return;
    circle = circleAround(idle);
    let arrival = steps.length - (idle.length >> 1);
    while (arrival > 0 && !isAwayBefore(arrival)) arrival--;
    while (steps[arrival + 1] && circle.leadsIn(steps[arrival], steps[arrival + 1])) arrival++;
    held = steps[arrival].place;
    steps = steps.slice(arrival);
    steps.forEach(hold);
  }

  function stay() {
    steps.slice(-1 - outsideCount).forEach(hold);
    outsideCount = 0;
    if (steps.length <= STEPS_TO_SETTLE) circle = circleAround(fixesOf(steps));
  }

  function leave() {
    const wasRest = secondsBetween(steps[0].fix, steps.at(-1).fix) >= SHORTEST_REST_S;
    let departure = wasRest ? steps.length - outsideCount : 0;
    while (departure > 1 && circle.leadsIn(steps[departure], steps[departure - 1])) departure--;
    steps = steps.slice(departure);
    steps.forEach((step) => setHeld(step, null));
    circle = null;
    outsideCount = 0;
  }

  return function watch(step) {
    if (steps.push(step) > STEPS_JUDGED.most) steps.shift();
    if (!circle) lookForRest();
    else if (!circle.excludes(step)) stay();
    else if (++outsideCount === STEPS_TO_LEAVE) leave();
  };
}
