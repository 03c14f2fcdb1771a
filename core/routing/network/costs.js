import { CM_PER_M, edgeOf, oppositeLane } from '../graph.js';

/** Costs are whole numbers, so that every machine adds them up to the same route. */
const COST_PER_METRE = 10;

/** Above every cost, yet small enough to add twice in 31 bits. */
export const CLOSED = 2 ** 29 - 1;

export const toCost = (metres) => Math.min(Math.round(metres * COST_PER_METRE), CLOSED);

/** @returns {(lane: number) => number} What it costs to travel a lane from end to end, or CLOSED. */
export function priceLanes({ edgeLengthsCm, laneAscentsCm }, { slope }, ratingOf) {
  const { ascent, steepGradient, steepAscent, steepDescent } = slope;
  return (lane) => {
    const { isOpen, effort, climbTimes } = ratingOf(lane);
    if (!isOpen) return CLOSED;
    const lengthM = edgeLengthsCm[edgeOf(lane)] / CM_PER_M;
    const gentleM = lengthM * steepGradient;
    const upM = laneAscentsCm[lane] / CM_PER_M;
    const downM = laneAscentsCm[oppositeLane(lane)] / CM_PER_M;
    const climbing = upM * ascent + (upM > gentleM ? (upM - gentleM) * steepAscent : 0);
    const braking = downM > gentleM ? (downM - gentleM) * steepDescent : 0;
    return toCost(lengthM * effort + climbing * climbTimes + braking) || 1;
  };
}

/** @returns {(junction: number) => number} What it costs to pass a junction, or CLOSED. */
export function priceJunctions({ hurdles, junctionHurdles }, { mode, hurdlesM }) {
  const costs = hurdles.map(({ closedTo, kind }) =>
    closedTo.includes(mode) ? CLOSED : toCost(hurdlesM[kind] ?? 0),
  );
  return (junction) => costs[junctionHurdles[junction]];
}
