import { edgeOf, oppositeLane, turnDeg, wayOfLane } from '../graph.js';

const STRAIGHT_DEG = 25;
const SLIGHT_DEG = 55;
const SHARP_DEG = 135;
const U_TURN_DEG = 160;

/** Another way looks like the way ahead unless it turns off this much more than the route does. */
const CLEAR_MARGIN_DEG = 25;

/** How much of a thoroughfare each type of way is. Nobody mistakes a far lesser one for theirs. */
const STATURES = { motorway: 7, mainRoad: 6, road: 5, street: 3, cycleway: 2, track: 2 };
const LEAST_STATURE = 1;
const CLEAR_STATURE_GAP = 2;

const statureOf = (way) => (way.isDriveway ? 0 : (STATURES[way.type] ?? LEAST_STATURE));

/** The step for a change of direction, or null if it is straight on. */
export function turnType(deg) {
  const size = Math.abs(deg);
  if (size <= STRAIGHT_DEG) return null;
  if (size <= SLIGHT_DEG) return deg < 0 ? 'slightLeft' : 'slightRight';
  if (size <= SHARP_DEG) return deg < 0 ? 'left' : 'right';
  return deg < 0 ? 'sharpLeft' : 'sharpRight';
}

function shareName({ edgeNames }, lane, otherLane) {
  const name = edgeNames[edgeOf(lane)];
  return name !== 0 && name === edgeNames[edgeOf(otherLane)];
}

/** One keeps to a named way unasked, past any that bends away. A trail's name shows nowhere. */
function branchesOffNamedWay(graph, before, after, lane) {
  const bendDeg = (onto) => Math.abs(turnDeg(graph, before.lane, onto));
  const staysOnWay = after.way.type !== 'path' && shareName(graph, before.lane, after.lane);
  return staysOnWay && !shareName(graph, before.lane, lane) && bendDeg(lane) > bendDeg(after.lane);
}

/** Whether one might take a lane by mistake, in place of the route's. */
function isRival({ graph, ratingOf }, before, after, lane) {
  if (!ratingOf(lane).isTempting) return false;
  const way = wayOfLane(graph, lane);
  const stature = Math.min(statureOf(before.way), statureOf(after.way));
  if (statureOf(way) <= stature - CLEAR_STATURE_GAP || isExitPassed(way, after.way)) return false;
  return after.way.isSlipRoad || !branchesOffNamedWay(graph, before, after, lane);
}

/** The turn onto the straightest rival, or null if none bends by `mostDeg` or less. */
function rivalTurnDeg(setting, before, after, mostDeg) {
  const { graph } = setting;
  const junction = graph.laneOrigins[after.lane];
  let rivalDeg = null;
  for (let at = graph.exitStarts[junction]; at < graph.exitStarts[junction + 1]; at++) {
    const lane = graph.exits[at];
    if (lane === after.lane || lane === oppositeLane(before.lane)) continue;
    const deg = turnDeg(graph, before.lane, lane);
    const isStraightest =
      rivalDeg === null ? Math.abs(deg) <= mostDeg : Math.abs(deg) < Math.abs(rivalDeg);
    if (isStraightest && isRival(setting, before, after, lane)) rivalDeg = deg;
  }
  return rivalDeg;
}

function isExitPassed(rival, taken) {
  return rival.isSlipRoad && !taken.isSlipRoad;
}

/** Among ways that all lead roughly ahead, the route is told by its side of the fork. */
function forkType(deg, rivalDeg) {
  if (Math.abs(rivalDeg) > SLIGHT_DEG) return turnType(deg);
  return deg < rivalDeg ? 'keepLeft' : 'keepRight';
}

/**
 * @param {import('../createSetting.js').Setting} setting
 * @param {import('./traceCourse.js').Stretch} before
 * @param {import('./traceCourse.js').Stretch} after
 * @returns {string | null} The step at the junction between them, or null with nothing to decide.
 */
export function judgeTurn(setting, before, after) {
  const { graph } = setting;
  if (after.lane === oppositeLane(before.lane)) return 'uTurn';
  const deg = turnDeg(graph, before.lane, after.lane);
  const isCorner = Math.abs(deg) > SLIGHT_DEG;
  const mostRivalDeg = isCorner ? 180 : Math.abs(deg) + CLEAR_MARGIN_DEG;
  const rivalDeg = rivalTurnDeg(setting, before, after, mostRivalDeg);
  if (!isCorner) return rivalDeg === null ? null : forkType(deg, rivalDeg);

  const isSameWay = shareName(graph, before.lane, after.lane);
  if (rivalDeg === null) return isSameWay || !isCrossroads(graph, after) ? null : turnType(deg);
  const isMereBend = isSameWay && Math.abs(rivalDeg) > Math.abs(deg);
  return isMereBend ? null : turnType(deg);
}

/**
 * The one step for two turns in a row, each from a lane onto another. Told to turn around, one goes
 * back the same way, so that is said only of the other side of the same road.
 */
export function joinTurns(graph, first, second) {
  const deg = turnDeg(graph, first.from, second.onto);
  if (Math.abs(deg) <= SHARP_DEG) return turnType(deg) ?? 'straight';
  if (Math.abs(deg) > U_TURN_DEG && shareName(graph, first.from, second.onto)) return 'uTurn';
  const swingDeg =
    turnDeg(graph, first.from, first.onto) + turnDeg(graph, second.from, second.onto);
  return swingDeg < 0 ? 'sharpLeft' : 'sharpRight';
}

/** A corner is announced where other ways meet, even if they are all closed to this activity. */
function isCrossroads({ laneOrigins, exitStarts }, { lane }) {
  const junction = laneOrigins[lane];
  return exitStarts[junction + 1] - exitStarts[junction] > 2;
}
