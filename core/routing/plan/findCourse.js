import { exitsOf, forwardLane, hurdleAt, oppositeLane } from '../graph.js';
import { CLOSED } from '../hierarchy/buildHierarchy.js';
import { spotAtOrigin } from './nearestSpot.js';

/**
 * @typedef {object} Course The cheapest way between two spots.
 * @property {number} cost
 * @property {number[]} lanes The first and the last are travelled only in part.
 * @property {number} fromAt Where on the first lane it starts, as in a spot.
 * @property {number} toAt Where on the last lane it ends.
 */

/** A spot as it lies on each of its edge's two lanes. `share` is how much of the lane is behind. */
function onBothLanes({ edge, at, share }) {
  const lane = forwardLane(edge);
  return [
    { lane, at, share },
    { lane: oppositeLane(lane), at, share: 1 - share },
  ];
}

/** A spot that is right on an open junction lies on every edge that meets there. */
function onAllLanes({ graph, profile }, spot) {
  const own = onBothLanes(spot);
  const atOrigin = own.find(({ share }) => share === 0);
  if (!atOrigin) return own;
  const junction = graph.laneOrigins[atOrigin.lane];
  if (hurdleAt(graph, junction).closedTo.includes(profile.mode)) return own;
  return [...exitsOf(graph, junction)].flatMap((lane) => onBothLanes(spotAtOrigin(graph, lane)));
}

/**
 * @param {import('../createRouter.js').Setting} setting
 * @param {ReturnType<import('../hierarchy/createSearch.js').createSearch>} search
 * @returns {Course | null}
 */
export function findCourse(setting, search, fromSpot, toSpot) {
  const { laneCosts, laneEnds, entrances } = setting.network;
  const costOf = (lane, share) => Math.round(laneCosts[lane] * share);
  const [starts, ends] = [fromSpot, toSpot].map((spot) =>
    onAllLanes(setting, spot).filter(({ lane }) => laneCosts[lane] < CLOSED),
  );

  const sources = starts.map(({ lane, at, share }) => {
    return { vertex: laneEnds[lane], cost: costOf(lane, 1 - share), lane, at };
  });
  const targets = [];
  const courses = [];
  for (const { lane, at, share } of ends) {
    for (let i = entrances.starts[lane]; i < entrances.starts[lane + 1]; i++) {
      const cost = entrances.costs[i] + costOf(lane, share);
      targets.push({ vertex: entrances.vertices[i], cost, lane, at });
    }
    for (const start of starts.filter((other) => other.lane === lane && other.share <= share)) {
      const cost = costOf(lane, share - start.share);
      courses.push({ cost, lanes: [lane], fromAt: start.at, toAt: at });
    }
  }

  const path = search(sources, targets);
  if (path) {
    const { cost, source, target } = path;
    const lanes = [source.lane].concat(path.lanes, target.lane);
    courses.push({ cost, lanes, fromAt: source.at, toAt: target.at });
  }
  return courses.sort((a, b) => a.cost - b.cost)[0] ?? null;
}
