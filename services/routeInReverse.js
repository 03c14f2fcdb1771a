import { reverseRoute, reverseWaypoints } from '@tarnway/core/following/reverseRoute';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';

/** What may bar the way back. On foot, nothing does. */
const ONE_WAY = {
  cycle: 'one-way streets',
  mtb: 'one-way streets and trails',
  ski: 'lifts and pistes',
  kayak: 'the current',
};

/** Null for a line that the router did not make, or if it has no way back. */
async function planBack(api, { name, activity, options, waypoints, steps }) {
  if (!steps) return null;
  const request = { activity, options, waypoints: reverseWaypoints(waypoints) };
  const answer = await api.post('/route', request).catch(() => null);
  return answer?.legs.every((leg) => !leg.unrouted) ? { name, ...request, ...answer } : null;
}

/** A route from its other end. Where direction matters it is planned again, or else the user is told. */
export async function routeInReverse({ api, notices }, route) {
  const obstacle = ONE_WAY[route.activity];
  const planned = obstacle && (await planBack(api, route));
  if (planned) return planned;
  if (obstacle) notices.warn(`In reverse, this line may run against ${obstacle}.`);
  return runInSlices(reverseRoute(route));
}
