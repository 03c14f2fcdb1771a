import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { trackAsRoute } from '@tarnway/core/tracks/trackLines';

/** A saved route or track, as a route for the guide. */
export async function routeAlong(kind, item) {
  if (kind === 'routes') return item;
  return { name: item.name, ...(await runInSlices(trackAsRoute(item.activity, item.segments))) };
}
