import { estimateTimeS } from '../../activities.js';
import { measureLine } from '../../figures/routeFigures.js';
import { sum, sumBy } from '../../numbers.js';
import { hurdleAt } from '../graph.js';
import { METRES_PER_SECOND } from '../profiles/rateWays.js';
import { isSelfPropelled } from '../profiles/ski.js';

const SKI_ASCENT_PER_HOUR_M = 400;

/**
 * Ascent is counted on smoothed heights, so legs measured one by one miss the whole by a few
 * metres. This shares the whole out in proportion to what each leg measures alone.
 */
function shareOut(wholeM, partsM) {
  const partsTotalM = sum(partsM);
  return partsM.map(
    (partM) => wholeM * (partsTotalM > 0 ? partM / partsTotalM : 1 / partsM.length),
  );
}

/** A leg of a drive, in parts that each have one speed. A part's time includes its waits. */
function drivenParts({ graph, profile, activity }, leg, distances) {
  const lengthOf = ({ startIndex, endIndex }) => distances[endIndex] - distances[startIndex];
  if (leg.stretches.length === 0) {
    return [{ atM: distances[leg.startIndex], timeS: estimateTimeS(activity, lengthOf(leg), 0) }];
  }
  const parts = [];
  for (const stretch of leg.stretches) {
    const { lane, way, startIndex, isFromJunction } = stretch;
    const { kind } = hurdleAt(graph, graph.laneOrigins[lane]);
    const waitS = isFromJunction && kind ? (profile.hurdlesM[kind] ?? 0) / METRES_PER_SECOND : 0;
    const speedKmh = profile.speedKmh(way);
    if (speedKmh !== parts.at(-1)?.speedKmh) {
      parts.push({ atM: distances[startIndex], speedKmh, timeS: 0 });
    }
    parts.at(-1).timeS += waitS + (lengthOf(stretch) / 1000 / speedKmh) * 3600;
  }
  return parts;
}

const timeOf = (parts) => sumBy(parts, ({ timeS }) => timeS);

function timesOfDrive(parts) {
  const estTimeS = timeOf(parts);
  let spentS = 0;
  const timesLeft = parts.map(({ atM, timeS }) => {
    const leftS = estTimeS - spentS;
    spentS += timeS;
    return { atM, leftS };
  });
  return { estTimeS, timesLeft };
}

/** On skis, the time to climb everything between the lifts and the pistes. */
function skiClimbTimeS(geometry, stretches) {
  let ascentM = 0;
  let from = 0;
  const carried = stretches.filter(({ way }) => !isSelfPropelled(way));
  for (const { startIndex, endIndex } of [...carried, { startIndex: geometry.length - 1 }]) {
    ascentM += measureLine(geometry.slice(from, startIndex + 1)).ascentM;
    from = endIndex;
  }
  return (ascentM / SKI_ASCENT_PER_HOUR_M) * 3600;
}

/** The figures of a route, and those of its legs, which add up to them. */
export function measureLegs(setting, { legs, stretches, geometry, distances, whole }) {
  const { activity, profile } = setting;
  const alone = legs.map(({ startIndex, endIndex }) =>
    legs.length === 1 ? whole : measureLine(geometry.slice(startIndex, endIndex + 1)),
  );
  const [ascentsM, descentsM] = ['ascentM', 'descentM'].map((figure) => {
    const partsM = alone.map((figures) => figures[figure]);
    return shareOut(whole[figure], partsM);
  });

  const driven = profile.speedKmh && legs.map((leg) => drivenParts(setting, leg, distances));
  const measured = legs.map(({ stretches: _, ...leg }, i) => {
    const distanceM = distances[leg.endIndex] - distances[leg.startIndex];
    const estTimeS = driven ? timeOf(driven[i]) : estimateTimeS(activity, distanceM, ascentsM[i]);
    return { ...leg, distanceM, ascentM: ascentsM[i], descentM: descentsM[i], estTimeS };
  });

  return {
    ...whole,
    ...(driven
      ? timesOfDrive(driven.flat())
      : { estTimeS: estimateTimeS(activity, whole.distanceM, whole.ascentM) }),
    climbTimeS: activity === 'ski' ? skiClimbTimeS(geometry, stretches) : 0,
    legs: measured,
  };
}
