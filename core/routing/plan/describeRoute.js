import { createLineMeter } from '../../figures/lineMeter.js';
import { listSteps } from './listSteps.js';
import { listWarnings } from './listWarnings.js';
import { measureLegs } from './measureLegs.js';

const NO_WAY = { surface: 'unknown', type: 'straight' };

function measureAlong(geometry) {
  const meter = createLineMeter();
  const distances = new Float64Array(geometry.length);
  for (let i = 0, alongM = 0; i < geometry.length; i++) {
    const point = geometry[i];
    distances[i] = alongM += meter.add(point[0], point[1], point[2]);
  }
  return { distances, whole: meter.read() };
}

/** @returns {Record<string, number>} The metres on each kind of way that occurs. */
function tally(pieces, distances, kindOf) {
  const totals = new Map();
  for (const { way = NO_WAY, startIndex, endIndex } of pieces) {
    const lengthM = distances[endIndex] - distances[startIndex];
    const total = totals.get(kindOf(way));
    if (total) total.lengthM += lengthM;
    else if (lengthM > 0) totals.set(kindOf(way), { lengthM });
  }
  return Object.fromEntries([...totals].map(([kind, { lengthM }]) => [kind, lengthM]));
}

function tallyWays({ legs, stretches, distances }) {
  const pieces = stretches.concat(legs.filter((leg) => leg.stretches.length === 0));
  return {
    surfaces: tally(pieces, distances, (way) => way.surface),
    wayTypes: tally(pieces, distances, (way) => way.type),
  };
}

function hardestOn(scale, stretches) {
  let level = -1;
  for (const { way } of stretches) if (way[scale] > level) level = way[scale];
  return level < 0 ? null : { scale, level };
}

/**
 * @param {import('../createSetting.js').Setting} setting
 * @param {{startIndex: number, endIndex: number, stretches: object[]}[]} legs
 * @returns {import('../routeAnswer.js').RouteAnswer}
 */
export function describeRoute(setting, waypoints, geometry, legs) {
  const { scale } = setting.profile;
  const stretches = [].concat(...legs.map((leg) => leg.stretches));
  const traced = { waypoints, geometry, legs, stretches, ...measureAlong(geometry) };
  return {
    geometry,
    ...measureLegs(setting, traced),
    steps: listSteps(setting, traced),
    warnings: listWarnings(setting, traced),
    ...tallyWays(traced),
    hardestGrade: scale ? hardestOn(scale, stretches) : null,
  };
}
