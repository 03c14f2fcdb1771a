import { estimateTimeS } from '../../activities.js';
import { measureLine } from '../../figures/routeFigures.js';
import { hurdleAt } from '../graph.js';
import { METRES_PER_SECOND } from '../profiles/rateWays.js';
import { isSelfPropelled } from './listWarnings.js';

const SKI_ASCENT_PER_HOUR_M = 400;

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/**
 * Ascent is counted on smoothed heights, so legs measured one by one miss the whole by a few
 * metres. This shares the whole out in proportion to what each leg measures alone.
 */
function shareOut(wholeM, partsM) {
  const partsTotalM = sum(partsM, Number);
  return partsM.map(
    (partM) => wholeM * (partsTotalM > 0 ? partM / partsTotalM : 1 / partsM.length),
  );
}

function drivingTimeS({ graph, profile }, stretches, distances) {
  return sum(stretches, ({ lane, way, startIndex, endIndex, isFromJunction }) => {
    const { kind } = hurdleAt(graph, graph.laneOrigins[lane]);
    const waitS = isFromJunction && kind ? (profile.hurdlesM[kind] ?? 0) / METRES_PER_SECOND : 0;
    const hours = (distances[endIndex] - distances[startIndex]) / 1000 / profile.speedKmh(way);
    return waitS + hours * 3600;
  });
}

/** On skis, the time to climb everything between the lifts and the pistes. */
function skiClimbTimeS(geometry, stretches) {
  let ascentM = 0;
  let from = 0;
  const carried = stretches.filter((stretch) => !isSelfPropelled(stretch));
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

  const measured = legs.map(({ stretches: followed, ...leg }, i) => {
    const distanceM = distances[leg.endIndex] - distances[leg.startIndex];
    const estTimeS =
      profile.speedKmh && followed.length > 0
        ? drivingTimeS(setting, followed, distances)
        : estimateTimeS(activity, distanceM, ascentsM[i]);
    return { ...leg, distanceM, ascentM: ascentsM[i], descentM: descentsM[i], estTimeS };
  });

  return {
    ...whole,
    estTimeS: profile.speedKmh
      ? sum(measured, (leg) => leg.estTimeS)
      : estimateTimeS(activity, whole.distanceM, whole.ascentM),
    climbTimeS: activity === 'ski' ? skiClimbTimeS(geometry, stretches) : 0,
    legs: measured,
  };
}
