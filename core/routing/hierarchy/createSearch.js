import { NONE } from '../graph.js';
import { CLOSED } from '../network/costs.js';
import { linkBetween } from './buildHierarchy.js';

/** All that can be climbed to from some vertices, lowest first: each one's chain of first links. */
function listAncestors({ linkStarts, linkTops }, feet) {
  const pastTop = linkStarts.length;
  const tips = [...feet];
  const ancestors = [];
  for (let vertex = Math.min(pastTop, ...tips); vertex < pastTop;) {
    ancestors.push(vertex);
    const hasLinks = linkStarts[vertex] < linkStarts[vertex + 1];
    let lowestTip = pastTop;
    for (let i = 0; i < tips.length; i++) {
      if (tips[i] === vertex) tips[i] = hasLinks ? linkTops[linkStarts[vertex]] : pastTop;
      lowestTip = Math.min(lowestTip, tips[i]);
    }
    vertex = lowestTip;
  }
  return ancestors;
}

/** One end of a search: the cost from its seeds to the vertices above. It serves search after search. */
const createClimb = ({ linkStarts }, linkCosts) => ({
  linkCosts,
  costs: new Int32Array(linkStarts.length).fill(CLOSED),
  cameFrom: new Int32Array(linkStarts.length),
});

/** @returns {number[]} The seeds' vertices. */
function plant({ vertices }, { costs, cameFrom }, seeds) {
  return seeds.map(({ state, cost }) => {
    const vertex = vertices[state];
    costs[vertex] = Math.min(costs[vertex], cost);
    cameFrom[vertex] = NONE;
    return vertex;
  });
}

function climbFrom({ linkStarts, linkTops }, { linkCosts, costs, cameFrom }, vertex) {
  const costSoFar = costs[vertex];
  const end = linkStarts[vertex + 1];
  for (let link = linkStarts[vertex]; link < end; link++) {
    const top = linkTops[link];
    const cost = costSoFar + linkCosts[link];
    if (cost < costs[top]) {
      costs[top] = cost;
      cameFrom[top] = vertex;
    }
  }
}

/** The vertices from one that was reached down to its seed, and that seed. */
function descendFrom({ vertices }, { costs, cameFrom }, summit, seeds) {
  const trail = [];
  for (let at = summit; at !== NONE; at = cameFrom[at]) trail.push(at);
  const foot = trail[trail.length - 1];
  const seed = seeds.find(({ state, cost }) => vertices[state] === foot && cost === costs[foot]);
  return { trail, seed };
}

/** Replaces each shortcut between the vertices by the two links that it stands for. */
function unpackLanes(hierarchy, trail) {
  const { upVias, downVias } = hierarchy;
  const lanes = [];
  const ahead = trail.reverse();
  let from = ahead.pop();
  while (ahead.length > 0) {
    const to = ahead[ahead.length - 1];
    const via =
      from < to
        ? upVias[linkBetween(hierarchy, from, to)]
        : downVias[linkBetween(hierarchy, to, from)];
    if (via >= 0) {
      ahead.push(via);
    } else {
      lanes.push(~via);
      from = ahead.pop();
    }
  }
  return lanes;
}

/**
 * Climbs from both ends and takes the cheapest vertex where they meet. That needs no priority
 * queue, and takes no longer for far ends, or for ends with no path between them. Of two paths that
 * cost the same, it takes the one that stays lower where they differ.
 *
 * @param {import('./buildHierarchy.js').Hierarchy} hierarchy
 * @returns {(task: import('../plan/poseLegs.js').Task) => import('../plan/poseLegs.js').Path | null}
 */
export function createSearch(hierarchy) {
  const forward = createClimb(hierarchy, hierarchy.upCosts);
  const backward = createClimb(hierarchy, hierarchy.downCosts);
  let ancestors = [];

  return ({ sources, targets, limit }) => {
    for (const vertex of ancestors) forward.costs[vertex] = backward.costs[vertex] = CLOSED;
    const feet = plant(hierarchy, forward, sources).concat(plant(hierarchy, backward, targets));
    ancestors = listAncestors(hierarchy, feet);

    let cost = limit;
    let summit = NONE;
    for (const vertex of ancestors) {
      const costThrough = forward.costs[vertex] + backward.costs[vertex];
      if (costThrough < cost) {
        cost = costThrough;
        summit = vertex;
      }
      if (forward.costs[vertex] < cost) climbFrom(hierarchy, forward, vertex);
      if (backward.costs[vertex] < cost) climbFrom(hierarchy, backward, vertex);
    }
    if (summit === NONE) return null;

    const up = descendFrom(hierarchy, forward, summit, sources);
    const down = descendFrom(hierarchy, backward, summit, targets);
    const trail = up.trail.reverse().concat(down.trail.slice(1));
    return { cost, source: up.seed, target: down.seed, lanes: unpackLanes(hierarchy, trail) };
  };
}
