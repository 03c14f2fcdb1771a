import { asStage } from '../../jobs/runInSlices.js';
import { forEachIndex } from '../forEachIndex.js';
import { NONE } from '../graph.js';
import { groupByKey } from '../groupByKey.js';
import { CLOSED } from '../network/costs.js';

/**
 * A customizable contraction hierarchy (Dibbelt, Strasser and Wagner, 2016). Vertices are taken out
 * from the lowest up, and the neighbours that each leaves behind are linked to one another. After
 * that, every cheapest path has a twin of the same cost that only climbs and then only descends.
 *
 * @typedef {object} Hierarchy
 * @property {Int32Array} vertices The vertex of each state.
 * @property {Int32Array} linkStarts Where each vertex's links to higher vertices start.
 * @property {Int32Array} linkTops The higher vertex of each link, ascending within a vertex.
 * @property {Int32Array} upCosts From the lower vertex to the higher one, or CLOSED.
 * @property {Int32Array} downCosts The other way.
 * @property {Int32Array} upVias The vertex that the link skips, or `~lane` if it is a plain lane.
 * @property {Int32Array} downVias
 */

const PAIRS_PER_BATCH = 20_000;

/** The link between two vertices that are known to have one. */
export function linkBetween({ linkStarts, linkTops }, lower, higher) {
  let link = linkStarts[lower];
  while (linkTops[link] !== higher) link++;
  return link;
}

/** Adds a value to the sorted end of a list, which begins at `start`. */
function insertSorted(list, start, value) {
  let at = list.length;
  for (; at > start && list[at - 1] > value; at--) list[at] = list[at - 1];
  list[at] = value;
}

/**
 * A vertex links to its own higher neighbours, and to those of its children: the vertices whose
 * lowest link leads to it.
 */
function* findLinks({ vertexCount, tails, heads }) {
  const lowerEnds = new Int32Array(tails.length);
  yield* forEachIndex(tails.length, (arc) => (lowerEnds[arc] = Math.min(tails[arc], heads[arc])));
  const { starts, items: arcs } = yield* groupByKey(lowerEnds, vertexCount);
  const linkStarts = new Int32Array(vertexCount + 1);
  const linkTops = [];
  const lastLinkedFrom = new Int32Array(vertexCount).fill(NONE);
  const firstChildren = lastLinkedFrom.slice();
  const nextSiblings = lastLinkedFrom.slice();

  function addLink(vertex, top) {
    if (top === vertex || lastLinkedFrom[top] === vertex) return;
    lastLinkedFrom[top] = vertex;
    insertSorted(linkTops, linkStarts[vertex], top);
  }

  yield* forEachIndex(vertexCount, (vertex) => {
    for (let child = firstChildren[vertex]; child !== NONE; child = nextSiblings[child]) {
      const end = linkStarts[child + 1];
      for (let link = linkStarts[child] + 1; link < end; link++) addLink(vertex, linkTops[link]);
    }
    for (let at = starts[vertex]; at < starts[vertex + 1]; at++) {
      addLink(vertex, Math.max(tails[arcs[at]], heads[arcs[at]]));
    }
    linkStarts[vertex + 1] = linkTops.length;
    if (linkTops.length === linkStarts[vertex]) return;
    const parent = linkTops[linkStarts[vertex]];
    nextSiblings[vertex] = firstChildren[parent];
    firstChildren[parent] = vertex;
  });
  return { linkStarts, linkTops: new Int32Array(linkTops) };
}

function priceArcs(hierarchy, { tails, heads, costs, lanes }) {
  const { upCosts, downCosts, upVias, downVias } = hierarchy;
  return forEachIndex(tails.length, (arc) => {
    const tail = tails[arc];
    const head = heads[arc];
    if (tail === head) return;
    const isUp = tail < head;
    const link = isUp ? linkBetween(hierarchy, tail, head) : linkBetween(hierarchy, head, tail);
    const linkCosts = isUp ? upCosts : downCosts;
    if (costs[arc] >= linkCosts[link]) return;
    linkCosts[link] = costs[arc];
    (isUp ? upVias : downVias)[link] = ~lanes[arc];
  });
}

/** Offers each pair of a vertex's higher neighbours the path through it. */
function priceShortcutsOver(hierarchy, vertex) {
  const { linkStarts, linkTops, upCosts, downCosts, upVias, downVias } = hierarchy;
  const end = linkStarts[vertex + 1];
  for (let toLower = linkStarts[vertex]; toLower < end - 1; toLower++) {
    const costToLower = upCosts[toLower];
    const costFromLower = downCosts[toLower];
    if (costToLower === CLOSED && costFromLower === CLOSED) continue;
    let shortcut = linkStarts[linkTops[toLower]];
    for (let toHigher = toLower + 1; toHigher < end; toHigher++, shortcut++) {
      const higher = linkTops[toHigher];
      while (linkTops[shortcut] !== higher) shortcut++;
      const upCost = costFromLower + upCosts[toHigher];
      if (upCost < upCosts[shortcut]) {
        upCosts[shortcut] = upCost;
        upVias[shortcut] = vertex;
      }
      const downCost = downCosts[toHigher] + costToLower;
      if (downCost < downCosts[shortcut]) {
        downCosts[shortcut] = downCost;
        downVias[shortcut] = vertex;
      }
    }
  }
}

/** It pauses by the work done, since a city's top vertices each have as many pairs as a village. */
function* priceShortcuts(hierarchy, vertexCount) {
  const { linkStarts } = hierarchy;
  for (let vertex = 0, pairs = 0; vertex < vertexCount; vertex++) {
    priceShortcutsOver(hierarchy, vertex);
    pairs += 1 + (linkStarts[vertex + 1] - linkStarts[vertex]) ** 2;
    if (pairs < PAIRS_PER_BATCH) continue;
    pairs = 0;
    yield vertex / vertexCount;
  }
}

/**
 * @param {import('../network/arcs.js').Arcs} arcs
 * @returns {import('../../jobs/runInSlices.js').Job<Hierarchy>}
 */
export function* buildHierarchy(arcs) {
  const links = yield* asStage(findLinks(arcs), 0, 0.4);
  const linkCount = links.linkTops.length;
  const hierarchy = {
    vertices: arcs.vertices,
    ...links,
    upCosts: new Int32Array(linkCount).fill(CLOSED),
    downCosts: new Int32Array(linkCount).fill(CLOSED),
    upVias: new Int32Array(linkCount),
    downVias: new Int32Array(linkCount),
  };
  yield* asStage(priceArcs(hierarchy, arcs), 0.4, 0.5);
  yield* asStage(priceShortcuts(hierarchy, arcs.vertexCount), 0.5, 1);
  return hierarchy;
}
