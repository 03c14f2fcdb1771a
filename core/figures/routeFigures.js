import { estimateTimeS } from '../activities.js';
import { distancesAlong } from '../geo/distance.js';
import { measureClimb } from './climb.js';

/**
 * @param {import('../geo/distance.js').LinePoint[]} line
 * @returns {{distanceM: number, ascentM: number, descentM: number}}
 */
export function measureLine(line) {
  const distances = distancesAlong(line);
  return { distanceM: distances[line.length - 1] ?? 0, ...measureClimb(line, distances) };
}

/** The four figures of a route, the same on the server and on the phone. */
export function measureRoute(activity, geometry) {
  const figures = measureLine(geometry);
  return { ...figures, estTimeS: estimateTimeS(activity, figures.distanceM, figures.ascentM) };
}
