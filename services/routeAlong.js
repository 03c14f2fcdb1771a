import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { measureRouteJob } from '@tarnway/core/figures/routeFigures';
import { trackAsRoute } from '@tarnway/core/tracks/trackLines';

/** Without heights, the arrival time would leave out the whole climb. */
async function withHeights(api, route) {
  if (route.legs || route.geometry.some(([, , ele]) => ele != null)) return route;
  const points = route.geometry.map(([lon, lat]) => [lon, lat]);
  const answer = await api.post('/elevation', { points }).catch(() => null);
  if (!answer) return route;
  const geometry = points.map((point, index) => [...point, answer.heights[index]]);
  return { ...route, geometry, ...(await runInSlices(measureRouteJob(route.activity, geometry))) };
}

/** A saved route or track, as a route for the guide. An import with no heights gets the ground's. */
export async function routeAlong({ api }, kind, item) {
  if (kind === 'routes') return withHeights(api, item);
  const route = await runInSlices(trackAsRoute(item.activity, item.segments));
  return withHeights(api, { name: item.name, ...route });
}
