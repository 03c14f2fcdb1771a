import { NONE } from '../graph.js';

/**
 * Follows a driver's progress through banned manoeuvres. A state is the lane just driven, or, part
 * of the way through a ban of three lanes or more, a number past the last lane.
 *
 * @param {number[][]} bans Sequences of lanes that may not be driven one after the other.
 */
export function trackBans(bans, laneCount) {
  const firstLanes = new Set(bans.map((ban) => ban[0]));
  const banned = new Set(bans.map(String));
  const histories = [];
  const stateByHistory = new Map();
  const statesByLane = new Map();
  const statesAfter = (lane) => statesByLane.get(lane) ?? [lane];

  function addState(history) {
    if (stateByHistory.has(String(history))) return;
    const state = laneCount + histories.push(history) - 1;
    stateByHistory.set(String(history), state);
    statesByLane.set(history.at(-1), [...statesAfter(history.at(-1)), state]);
  }

  for (const ban of bans) {
    for (let length = 2; length < ban.length; length++) addState(ban.slice(0, length));
  }

  /** @returns {number} NONE for a banned turn. */
  function stateAfter(lane, state = NONE) {
    if (state < laneCount && !firstLanes.has(state)) return lane;
    const driven = [...(state < laneCount ? [state] : histories[state - laneCount]), lane];
    // Bans overlap, so each ending of what was driven may be, or begin, another one.
    const endings = driven.map((_, start) => String(driven.slice(start)));
    if (endings.some((ending) => banned.has(ending))) return NONE;
    return stateByHistory.get(endings.find((ending) => stateByHistory.has(ending))) ?? lane;
  }

  return {
    stateCount: laneCount + histories.length,
    laneOf: (state) => (state < laneCount ? state : histories[state - laneCount].at(-1)),
    statesAfter,
    stateAfter,
  };
}
