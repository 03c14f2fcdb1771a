import { NONE } from '../graph.js';

/**
 * Follows a driver's progress through banned manoeuvres. A state is the lane just driven, or, part
 * of the way through a ban of three lanes or more, a number past the last lane.
 *
 * @param {number[][]} bans Sequences of lanes that may not be driven one after the other.
 * @returns {{extraStateLanes: number[], stateAfter: (state: number, lane: number) => number}}
 *   The lane just driven in each further state; and the next state, or NONE for a banned turn.
 */
export function trackBans(bans, laneCount) {
  const firstLanes = new Set(bans.map((ban) => ban[0]));
  const banned = new Set(bans.map(String));
  const histories = [];
  const stateByHistory = new Map();
  for (const ban of bans) {
    for (let length = 2; length < ban.length; length++) {
      const history = ban.slice(0, length);
      if (stateByHistory.has(String(history))) continue;
      stateByHistory.set(String(history), laneCount + histories.length);
      histories.push(history);
    }
  }

  function stateAfter(state, lane) {
    if (state < laneCount && !firstLanes.has(state)) return lane;
    const driven = [...(state < laneCount ? [state] : histories[state - laneCount]), lane];
    // Bans overlap, so each ending of what was driven may be, or begin, another one.
    const endings = driven.map((_, start) => String(driven.slice(start)));
    if (endings.some((ending) => banned.has(ending))) return NONE;
    return stateByHistory.get(endings.find((ending) => stateByHistory.has(ending))) ?? lane;
  }

  return { extraStateLanes: histories.map((history) => history[history.length - 1]), stateAfter };
}
