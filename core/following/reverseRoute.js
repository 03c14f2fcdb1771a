import { measureRouteJob } from '../figures/routeFigures.js';

/** These hold in one direction only. */
const ONE_WAY_WARNINGS = ['climb', 'upstream'];

/** `straight` is about the leg that arrives at a waypoint, so it moves to that leg's other end. */
export const reverseWaypoints = (waypoints) =>
  waypoints.map((waypoint, i) => ({ ...waypoint, straight: waypoints[i + 1]?.straight })).reverse();

/**
 * A job that turns a route round. Junctions look different from the other side, so only its stops
 * are kept, and its turns will come from its shape.
 */
export function* reverseRoute(route) {
  const { name, activity, options, waypoints, legs, steps, warnings, supplies } = route;
  const geometry = [...route.geometry].reverse();
  const figures = yield* measureRouteJob(activity, geometry);
  const lastIndex = geometry.length - 1;

  const mirrored = (items) =>
    items
      ?.map((item) => ({ ...item, atM: figures.distanceM - item.atM - (item.lengthM ?? 0) }))
      .sort((a, b) => a.atM - b.atM);
  const mirroredLeg = ({ startIndex, endIndex, unrouted }) => ({
    startIndex: lastIndex - endIndex,
    endIndex: lastIndex - startIndex,
    unrouted,
  });

  return {
    name,
    activity,
    options,
    geometry,
    ...figures,
    waypoints: reverseWaypoints(waypoints),
    legs: legs?.map(mirroredLeg).reverse(),
    stops: mirrored(steps?.filter(({ type }) => type === 'waypoint'))?.map(({ type, atM }) => ({
      type,
      atM,
    })),
    warnings: mirrored(warnings?.filter(({ kind }) => !ONE_WAY_WARNINGS.includes(kind))),
    supplies: mirrored(supplies),
  };
}
