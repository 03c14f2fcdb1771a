import { measureRoute } from '../figures/routeFigures.js';
import { distancesAlong } from '../geo/distance.js';

/**
 * Straight lines between the waypoints, for when no router answers.
 *
 * @param {import('./routeRequest.js').RoutingActivity} activity
 * @param {import('./routeRequest.js').Waypoint[]} waypoints At least two.
 * @returns {import('./routeAnswer.js').RouteAnswer}
 */
export function straightRoute(activity, waypoints) {
  const geometry = waypoints.map(({ lon, lat }) => [lon, lat, null]);
  const distances = distancesAlong(geometry);
  const figures = measureRoute(activity, geometry);
  const ends = { 0: 'depart', [geometry.length - 1]: 'arrive' };
  return {
    geometry,
    ...figures,
    climbTimeS: 0,
    legs: waypoints.slice(1).map(({ straight }, index) => ({
      startIndex: index,
      endIndex: index + 1,
      ...measureRoute(activity, geometry.slice(index, index + 2)),
      ...(straight ? { straight } : { unrouted: 'unavailable' }),
    })),
    steps: geometry.map((_, index) => ({
      index,
      atM: distances[index],
      type: ends[index] ?? 'waypoint',
    })),
    warnings: [],
    surfaces: { unknown: figures.distanceM },
    wayTypes: { straight: figures.distanceM },
    hardestGrade: null,
  };
}
