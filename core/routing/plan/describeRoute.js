import { createLineMeter } from '../../figures/lineMeter.js';
import { listSteps } from './listSteps.js';
import { listWarnings } from './listWarnings.js';
import { measureLegs } from './measureLegs.js';

function measureAlong(geometry) {
  const meter = createLineMeter();
  const distances = [];
  let alongM = 0;
  for (const point of geometry) {
    alongM += meter.add(point[0], point[1], point[2]);
    distances.push(alongM);
  }
  return { distances, whole: meter.read() };
}

function tallyWays({ legs, stretches, distances }) {
  const surfaces = {};
  const wayTypes = {};
  function tally(surface, type, { startIndex, endIndex }) {
    const lengthM = distances[endIndex] - distances[startIndex];
    if (lengthM === 0) return;
    surfaces[surface] = (surfaces[surface] ?? 0) + lengthM;
    wayTypes[type] = (wayTypes[type] ?? 0) + lengthM;
  }
  for (const stretch of stretches) tally(stretch.way.surface, stretch.way.type, stretch);
  for (const leg of legs) if (leg.stretches.length === 0) tally('unknown', 'straight', leg);
  return { surfaces, wayTypes };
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
