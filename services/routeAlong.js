import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { measureRouteJob } from '@tarnway/core/figures/routeFigures';
import { hasHeights } from '@tarnway/core/geo/coordinates';
import { trackAsRoute } from '@tarnway/core/tracks/trackLines';
import { onTheGround } from './groundHeights';

/** Without heights, the arrival time would leave out the whole climb. */
async function withHeights(api, route) {
  if (route.legs || hasHeights(route.geometry)) return route;
  const ground = await onTheGround(api, [route.geometry]).catch(() => null);
  if (!ground) return route;
  const [geometry] = ground.lines;
  return { ...route, geometry, ...(await runInSlices(measureRouteJob(route.activity, geometry))) };
}

/** A saved route or track, as a route for the guide. An import with no heights gets the ground's. */
export async function routeAlong({ api }, kind, item) {
  if (kind === 'routes') return withHeights(api, item);
  const route = await runInSlices(trackAsRoute(item.activity, item.segments));
  return withHeights(api, { name: item.name, ...route });
}
