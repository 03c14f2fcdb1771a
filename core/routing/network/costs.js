import { forEachIndex } from '../forEachIndex.js';
import { CM_PER_M, edgeOf, oppositeLane } from '../graph.js';
import { CLOSED } from '../hierarchy/buildHierarchy.js';

/** Costs are whole numbers, so that every machine adds them up to the same route. */
const COST_PER_METRE = 10;

export const toCost = (metres) => Math.min(Math.round(metres * COST_PER_METRE), CLOSED);

/** A job that gives what it costs to travel each lane from end to end, or CLOSED. */
export function* priceLanes({ edgeLengthsCm, laneAscentsCm }, { slope }, ratingOf) {
  const { ascent, steepGradient, steepAscent, steepDescent } = slope;
  const costs = new Int32Array(laneAscentsCm.length).fill(CLOSED);
  yield* forEachIndex(costs.length, (lane) => {
    const { isOpen, effort, climbTimes } = ratingOf(lane);
    if (!isOpen) return;
    const lengthM = edgeLengthsCm[edgeOf(lane)] / CM_PER_M;
    const gentleM = lengthM * steepGradient;
    const upM = laneAscentsCm[lane] / CM_PER_M;
    const downM = laneAscentsCm[oppositeLane(lane)] / CM_PER_M;
    const climbing = upM * ascent + (upM > gentleM ? (upM - gentleM) * steepAscent : 0);
    const braking = downM > gentleM ? (downM - gentleM) * steepDescent : 0;
    costs[lane] = toCost(lengthM * effort + climbing * climbTimes + braking) || 1;
  });
  return costs;
}

/** @returns {(junction: number) => number} What it costs to pass a junction, or CLOSED. */
export function priceJunctions({ hurdles, junctionHurdles }, { mode, hurdlesM }) {
  const costs = hurdles.map(({ closedTo, kind }) =>
    closedTo.includes(mode) ? CLOSED : toCost(hurdlesM[kind] ?? 0),
  );
  return (junction) => costs[junctionHurdles[junction]];
}
