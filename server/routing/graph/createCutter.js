import { NONE } from '@tarnway/core/routing/graph';

/** Marks a vertex as seen in every round to come, which takes it out of the graph. */
const REMOVED = 2 ** 31 - 1;

/**
 * Finds the fewest vertices that separate two groups of vertices, as a maximum flow of paths that
 * share no vertex. Each vertex has an entrance and an exit, and each entrance is fed by one exit:
 * by its own while no path runs through it. Adding a path shifts those feeders along by one.
 *
 * @param {{starts: Int32Array, neighbours: Int32Array}} graph
 */
export function createCutter({ starts, neighbours }) {
  const perVertex = () => new Int32Array(starts.length - 1);
  const feeders = perVertex();
  const entranceSeenIn = perVertex();
  const exitSeenIn = perVertex();
  const entranceReachedFrom = perVertex();
  const exitReachedFrom = perVertex();
  const origins = perVertex();
  const isSpent = perVertex();
  const queue = perVertex();
  let queueLength = 0;
  let round = 0;

  function addPathTo(sink) {
    for (let entrance = sink; entrance !== NONE; entrance = exitReachedFrom[feeders[entrance]]) {
      feeders[entrance] = entranceReachedFrom[entrance];
    }
  }

  function reachExit(exit, fromEntrance, origin) {
    exitSeenIn[exit] = round;
    exitReachedFrom[exit] = fromEntrance;
    origins[exit] = origin;
    queue[queueLength++] = exit;
  }

  /** @returns {boolean} Whether that completed a path. */
  function reachEntrance(entrance, fromExit) {
    if (entranceSeenIn[entrance] >= round) return false;
    entranceSeenIn[entrance] = round;
    entranceReachedFrom[entrance] = fromExit;
    if (feeders[entrance] !== NONE) {
      reachExit(feeders[entrance], entrance, origins[fromExit]);
      return false;
    }
    addPathTo(entrance);
    isSpent[origins[fromExit]] = 1;
    return true;
  }

  function leaveBy(exit) {
    for (let at = starts[exit]; at < starts[exit + 1]; at++) {
      if (reachEntrance(neighbours[at], exit)) return true;
    }
    return reachEntrance(exit, exit);
  }

  /** Searches breadth first from every source that has no path yet. Each may find one. */
  function addPaths(sources) {
    round++;
    queueLength = 0;
    for (const source of sources) {
      entranceSeenIn[source] = round;
      if (!isSpent[source]) reachExit(source, NONE, source);
    }
    let added = 0;
    for (let next = 0; next < queueLength; next++) {
      if (!isSpent[origins[queue[next]]] && leaveBy(queue[next])) added++;
    }
    return added;
  }

  /** @returns {number} The size of the smallest cut, or Infinity as soon as it reaches the limit. */
  function cut(cell, sources, sinks, limit) {
    for (const vertex of cell) feeders[vertex] = vertex;
    for (const source of sources) isSpent[source] = 0;
    for (const sink of sinks) feeders[sink] = NONE;
    for (let size = 0; size < limit;) {
      const added = addPaths(sources);
      if (added === 0) return size;
      size += added;
    }
    return Infinity;
  }

  return {
    cut,
    /** Where the last cut left a vertex: -1 with the sources, 1 with the sinks, 0 in the cut. */
    sideOf(vertex) {
      if (exitSeenIn[vertex] === round) return -1;
      return entranceSeenIn[vertex] === round ? 0 : 1;
    },
    remove(vertex) {
      entranceSeenIn[vertex] = REMOVED;
    },
  };
}
