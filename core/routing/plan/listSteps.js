import { edgeOf, exitsOf, wayOfLane } from '../graph.js';
import { joinTurns, judgeTurn } from './judgeTurn.js';

/** Turns closer together than this are one manoeuvre, such as crossing a street with a jog. */
const ONE_MANOEUVRE_M = 15;

/** There are no ways to tell apart on open snow, or on a carry that the map does not show. */
const PATHLESS_KINDS = new Set(['pisteArea', 'skiLink', 'unmappedPortage', 'lake']);

/** The step for a change in how one travels. */
function changeType(before, after) {
  if (after.type === before.type) return null;
  if (after.type === 'lift' || after.type === 'ferry') return after.type;
  if (after.type === 'portage') return 'takeOut';
  return before.type === 'portage' ? 'putIn' : null;
}

function hasRoundaboutExit({ graph, ratingOf }, junction) {
  return exitsOf(graph, junction).some((lane) => {
    const way = wayOfLane(graph, lane);
    return ratingOf(lane).isTempting && way.car && !way.isRoundabout && !way.isDriveway;
  });
}

/**
 * @param {import('../createSetting.js').Setting} setting
 * @param {import('./traceCourse.js').Stretch[]} stretches Each starts where the last one ends.
 * @returns {{index: number, type: string, onto: number, exit?: number}[]} `onto` is a lane.
 */
function listManoeuvres(setting, stretches, distances) {
  const { graph, profile } = setting;
  const manoeuvres = [];

  /** @returns {number} Which stretch leaves the roundabout. */
  function addRoundabout(first) {
    let exit = 1;
    // A route that starts within the roundabout may pass an exit at its very first junction.
    let i = stretches[first - 1].way.isRoundabout ? first : first + 1;
    for (; i < stretches.length && stretches[i].way.isRoundabout; i++) {
      if (hasRoundaboutExit(setting, graph.laneOrigins[stretches[i].lane])) exit++;
    }
    const { startIndex: index } = stretches[first];
    if (stretches[i]) manoeuvres.push({ index, type: 'roundabout', onto: stretches[i].lane, exit });
    return i;
  }

  function addTurn(before, after) {
    const type = judgeTurn(setting, before, after);
    if (!type) return;
    const turn = { index: after.startIndex, type, from: before.lane, onto: after.lane };
    const last = manoeuvres[manoeuvres.length - 1];
    const isSameManoeuvre =
      last?.from !== undefined && distances[turn.index] - distances[last.index] < ONE_MANOEUVRE_M;
    if (!isSameManoeuvre) {
      manoeuvres.push(turn);
      return;
    }
    last.type = joinTurns(graph, last, turn);
    last.onto = after.lane;
  }

  for (let i = 1; i < stretches.length; i++) {
    const before = stretches[i - 1];
    const after = stretches[i];
    // A waypoint on the way cuts a lane in two.
    if (after.lane === before.lane) continue;
    const change = changeType(before.way, after.way);
    if (change) manoeuvres.push({ index: after.startIndex, type: change, onto: after.lane });
    // Walkers go round either way, so counting exits would not help them.
    else if (after.way.isRoundabout && profile.mode !== 'foot') i = addRoundabout(i);
    else if (!PATHLESS_KINDS.has(after.way.kind)) addTurn(before, after);
  }
  return manoeuvres;
}

/** The route's stretches, in the runs that its straight legs leave. */
function unbrokenRuns(legs) {
  const runs = [[]];
  for (const leg of legs) {
    if (leg.straight || leg.unrouted) runs.push([]);
    else runs.push(runs.pop().concat(leg.stretches));
  }
  return runs;
}

/** @returns {import('../routeAnswer.js').RouteStep[]} A turn at a waypoint comes after it. */
export function listSteps(setting, { legs, distances }) {
  const { names, edgeNames } = setting.graph;

  function toStep({ index, type, onto, exit }) {
    const step = { index, atM: distances[index], type };
    const name = onto !== undefined && names[edgeNames[edgeOf(onto)]];
    if (name) step.name = name;
    if (exit) step.exit = exit;
    return step;
  }

  const stops = legs.map(({ startIndex, stretches }, i) => {
    return { index: startIndex, type: i === 0 ? 'depart' : 'waypoint', onto: stretches[0]?.lane };
  });
  const manoeuvres = unbrokenRuns(legs).flatMap((run) => listManoeuvres(setting, run, distances));
  const arrival = { index: distances.length - 1, type: 'arrive' };
  return [...stops, ...manoeuvres, arrival].sort((a, b) => a.index - b.index).map(toStep);
}
