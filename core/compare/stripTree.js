import { inBatches } from '../jobs/runInSlices.js';
import { gapBetween, gapToChord, spotAt } from './space.js';

const LEAF_STEPS = 4;
const NODES_PER_BATCH = 500;

/**
 * A strip tree halves a line again and again. Each node is a stretch of it: the chord between the
 * stretch's ends, and a width that none of it strays beyond. Node n has the children 2n and 2n + 1.
 */
function* buildStrips(spots) {
  const lastSpot = spots.count - 1;
  const firstLeaf = 2 ** Math.ceil(Math.log2(Math.max(lastSpot / LEAF_STEPS, 1)));
  const size = 2 * firstLeaf;
  const [firsts, lasts] = [new Int32Array(size), new Int32Array(size)];
  const widths = new Float64Array(size);
  const strayM = (index, node) =>
    gapToChord(spotAt(spots, index), spots, firsts[node], lasts[node]);

  function fillLeaf(node) {
    firsts[node] = Math.min((node - firstLeaf) * LEAF_STEPS, lastSpot);
    lasts[node] = Math.min(firsts[node] + LEAF_STEPS, lastSpot);
    for (let i = firsts[node] + 1; i < lasts[node]; i++) {
      widths[node] = Math.max(widths[node], strayM(i, node));
    }
  }

  function fillBranch(node) {
    const [left, right] = [2 * node, 2 * node + 1];
    firsts[node] = firsts[left];
    lasts[node] = lasts[right];
    widths[node] = strayM(lasts[left], node) + Math.max(widths[left], widths[right]);
  }

  yield* inBatches(size - 1, NODES_PER_BATCH, (start, end) => {
    for (let node = size - 1 - start; node >= size - end; node--) {
      if (node >= firstLeaf) fillLeaf(node);
      else fillBranch(node);
    }
  });
  return { firstLeaf, firsts, lasts, widths };
}

/** `span` is 1 to measure to the segments between the spots, and 0 to the spots alone. */
function* buildSearch(spots, span) {
  const { firstLeaf, firsts, lasts, widths } = yield* buildStrips(spots);
  const best = { gapM: Infinity, leaf: firstLeaf };
  // Spots are asked for along a line, and a node comes no nearer than by the distance travelled.
  // So each node notes how far the travel must go before it can be reached.
  const reachedAtM = new Float64Array(widths.length);
  let travelledM = 0;
  let lastSpot = spotAt(spots, 0);

  /** Nothing in the node is nearer than this. */
  function leastGapM(spot, node) {
    const knownM = reachedAtM[node] - travelledM;
    if (knownM >= best.gapM) return knownM;
    const gapM = gapToChord(spot, spots, firsts[node], lasts[node]) - widths[node];
    reachedAtM[node] = travelledM + gapM;
    return gapM;
  }

  function searchLeaf(spot, leaf) {
    let leafGapM = Infinity;
    for (let index = firsts[leaf]; index + span <= lasts[leaf]; index++) {
      const gapM = gapToChord(spot, spots, index, index + span);
      if (gapM < leafGapM) leafGapM = gapM;
    }
    reachedAtM[leaf] = travelledM + leafGapM;
    if (leafGapM >= best.gapM) return;
    best.gapM = leafGapM;
    best.leaf = leaf;
  }

  function search(spot, node) {
    if (node >= firstLeaf) return searchLeaf(spot, node);
    const left = 2 * node;
    const right = left + 1;
    const leftM = leastGapM(spot, left);
    const rightM = leastGapM(spot, right);
    const isLeftNearer = leftM <= rightM;
    if (isLeftNearer && leftM < best.gapM) search(spot, left);
    if (rightM < best.gapM) search(spot, right);
    if (!isLeftNearer && leftM < best.gapM) search(spot, left);
    reachedAtM[node] = Math.min(reachedAtM[left], reachedAtM[right]);
  }

  return function nearestGapM(spot) {
    travelledM += gapBetween(lastSpot, spot);
    lastSpot = spot;
    best.gapM = Infinity;
    // The last answer's leaf is the likeliest. The siblings on the way up from it are all the rest.
    searchLeaf(spot, best.leaf);
    for (let node = best.leaf; node > 1; node >>= 1) {
      const sibling = node ^ 1;
      if (leastGapM(spot, sibling) < best.gapM) search(spot, sibling);
    }
    return best.gapM;
  };
}

/** A job that answers a function: the straight distance from a spot to the nearest of `spots`. */
export const indexSpots = (spots) => buildSearch(spots, 0);

/** The same for the nearest segment of the line through two or more `spots`. */
export const indexSegments = (spots) => buildSearch(spots, 1);
