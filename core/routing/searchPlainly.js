import FlatQueue from 'flatqueue';
import { NONE } from './graph.js';
import { CLOSED } from './network/costs.js';

const STATES_PER_BATCH = 200;

/** The cheapest known path to each state. */
const createTree = (stateCount) => ({
  costs: new Int32Array(stateCount).fill(CLOSED),
  cameFrom: new Int32Array(stateCount),
  cameBy: new Int32Array(stateCount),
});

/** The hierarchy's rule for a tie: of two paths, the one that stays lower where they differ. */
function staysLower({ stateCount, junctionOf }, { costs, cameFrom }, pathEnd, otherPathEnd) {
  const ends = [pathEnd, otherPathEnd];
  const peaks = [NONE, NONE];
  while (ends[0] !== ends[1]) {
    const longer = ends[0] === NONE || costs[ends[1]] > costs[ends[0]] ? 1 : 0;
    const state = ends[longer];
    peaks[longer] = Math.max(peaks[longer], junctionOf(state) * stateCount + state);
    ends[longer] = cameFrom[state];
  }
  return peaks[0] < peaks[1];
}

function pathTo(target, sources, { costs, cameFrom, cameBy }) {
  const lanes = [];
  let at = target.state;
  for (; cameFrom[at] !== NONE; at = cameFrom[at]) lanes.push(cameBy[at]);
  const source = sources.find(({ state, cost }) => state === at && cost === costs[at]);
  return { cost: costs[target.state] + target.cost, source, target, lanes: lanes.reverse() };
}

/**
 * Dijkstra's algorithm. It finds the very path that the hierarchy does and needs nothing prepared,
 * but it visits every state that is nearer than the goal.
 *
 * @param {import('./createSetting.js').Setting} setting
 * @param {import('./plan/poseLegs.js').Task} task
 * @returns {import('../jobs/runInSlices.js').Job<
 *   {path: import('./plan/poseLegs.js').Path | null, visits: number}>}
 */
export function* searchPlainly({ turns, forEachMove }, { sources, targets, limit }) {
  const tree = createTree(turns.stateCount);
  const { costs, cameFrom, cameBy } = tree;
  const queue = new FlatQueue();
  const targetStates = new Set(targets.map(({ state }) => state));
  let costSoFar = 0;
  let best = { target: null, cost: limit };

  function move(from, to, lane, moveCost) {
    const cost = costSoFar + moveCost;
    if (cost > costs[to]) return;
    if (cost < costs[to]) queue.push(to, cost);
    else if (!staysLower(turns, tree, from, cameFrom[to])) return;
    costs[to] = cost;
    cameFrom[to] = from;
    cameBy[to] = lane;
  }

  function arriveAt(state) {
    for (const target of targets.filter((one) => one.state === state)) {
      const cost = costSoFar + target.cost;
      const isTied = best.target && cost === best.cost;
      const isBetter = isTied
        ? staysLower(turns, tree, state, best.target.state)
        : cost < best.cost;
      if (isBetter) best = { target, cost };
    }
  }

  for (const { state, cost } of sources) move(NONE, state, NONE, cost);
  let visits = 0;
  while (queue.length > 0 && queue.peekValue() <= best.cost) {
    costSoFar = queue.peekValue();
    const state = queue.pop();
    if (costSoFar > costs[state]) continue;
    if (targetStates.has(state)) arriveAt(state);
    forEachMove(state, move);
    if (++visits % STATES_PER_BATCH === 0) yield visits / turns.stateCount;
  }
  return { path: best.target && pathTo(best.target, sources, tree), visits };
}
