import { NONE } from '../graph.js';
import { CLOSED, linkBetween, parentOf } from './buildHierarchy.js';

/**
 * @typedef {{vertex: number, cost: number}} Seed A vertex where a path may start or end, at a cost.
 * @typedef {{cost: number, source: Seed, target: Seed, lanes: number[]}} Path
 */

/** Finds the cost from some seeds to every vertex above them. Its arrays serve search after search. */
function createClimber(hierarchy, linkCosts) {
  const { linkStarts, linkTops } = hierarchy;
  const costs = new Int32Array(linkStarts.length).fill(CLOSED);
  const cameFrom = new Int32Array(linkStarts.length);
  const isListed = new Uint8Array(linkStarts.length);
  let listed = [];

  /** Puts a vertex and its ancestors in the list, each before its parent. */
  function listAncestors(start) {
    const chain = [];
    for (let at = start; at !== NONE && !isListed[at]; at = parentOf(hierarchy, at)) {
      isListed[at] = 1;
      chain.push(at);
    }
    listed = chain.concat(listed);
  }

  function relaxLinksOf(vertex) {
    const costSoFar = costs[vertex];
    if (costSoFar === CLOSED) return;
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

  /** @returns {number[]} The vertices above the seeds. */
  function climbFrom(seeds) {
    for (const vertex of listed) {
      costs[vertex] = CLOSED;
      isListed[vertex] = 0;
    }
    listed = [];
    for (const { vertex, cost } of seeds) {
      listAncestors(vertex);
      costs[vertex] = Math.min(costs[vertex], cost);
      cameFrom[vertex] = NONE;
    }
    for (const vertex of listed) relaxLinksOf(vertex);
    return listed;
  }

  /** The vertices from one that was reached down to its seed, and that seed. */
  function descendFrom(summit, seeds) {
    const vertices = [];
    for (let at = summit; at !== NONE; at = cameFrom[at]) vertices.push(at);
    const foot = vertices[vertices.length - 1];
    const seed = seeds.find(({ vertex, cost }) => vertex === foot && cost === costs[foot]);
    return { vertices, seed };
  }

  return { costs, climbFrom, descendFrom };
}

/** Replaces each shortcut between the vertices by the two links that it stands for. */
function unpackLanes(hierarchy, vertices) {
  const { upVias, downVias } = hierarchy;
  const lanes = [];
  const ahead = vertices.reverse();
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
 * queue, and takes no longer for far ends, or for ends with no path between them.
 *
 * @param {import('./buildHierarchy.js').Hierarchy} hierarchy
 * @returns {(sources: Seed[], targets: Seed[]) => Path | null}
 */
export function createSearch(hierarchy) {
  const forward = createClimber(hierarchy, hierarchy.upCosts);
  const backward = createClimber(hierarchy, hierarchy.downCosts);

  return (sources, targets) => {
    forward.climbFrom(sources);
    let cost = CLOSED;
    let summit = NONE;
    for (const vertex of backward.climbFrom(targets)) {
      const costThrough = forward.costs[vertex] + backward.costs[vertex];
      if (costThrough < cost) {
        cost = costThrough;
        summit = vertex;
      }
    }
    if (summit === NONE) return null;

    const up = forward.descendFrom(summit, sources);
    const down = backward.descendFrom(summit, targets);
    const vertices = up.vertices.reverse().concat(down.vertices.slice(1));
    return { cost, source: up.seed, target: down.seed, lanes: unpackLanes(hierarchy, vertices) };
  };
}
