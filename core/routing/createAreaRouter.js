import { runInSlices } from '../jobs/runInSlices.js';
import { createRouter } from './createRouter.js';
import { chooseNetwork } from './network/choices.js';
import { prepareNetwork } from './network/prepareNetwork.js';

/** Enough to compare a few choices while a route is being followed. */
const ROUTERS_KEPT = 3;

/**
 * Routing with one thread and no server. What takes long runs in slices, so the screen stays live.
 *
 * @param {import('./graph.js').Graph} graph
 * @param {{heightAt: (lon: number, lat: number) => number | null}} terrain For straight legs.
 * @param {typeof runInSlices} [run]
 * @returns {(request: import('./routeRequest.js').RouteRequest) =>
 *   Promise<import('./routeAnswer.js').RouteAnswer>}
 */
export function createAreaRouter(graph, terrain, run = runInSlices) {
  let recent = [];

  async function prepareRouter(choice) {
    const network = await run(prepareNetwork(graph, choice));
    return createRouter({ graph, network, terrain });
  }

  return async (request) => {
    const choice = chooseNetwork(request);
    const key = JSON.stringify(choice);
    const entry = recent.find((one) => one.key === key) ?? { key, router: prepareRouter(choice) };
    recent = [entry, ...recent.filter((one) => one !== entry)].slice(0, ROUTERS_KEPT);
    return (await entry.router).plan(request.waypoints);
  };
}
