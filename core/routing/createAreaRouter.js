import { runInSlices } from '../jobs/runInSlices.js';
import { createPlainRouter } from './createPlainRouter.js';
import { createRouter } from './createRouter.js';
import { chooseNetwork } from './network/choices.js';
import { prepareNetwork } from './network/prepareNetwork.js';

/** Enough to compare a few choices while a route is being followed. */
const CHOICES_KEPT = 3;

/** Plans plainly until the network is prepared, and prepares it unasked only when that won't do. */
function createPlanner({ graph, choice, terrain }, run) {
  const planPlainly = createPlainRouter({ graph, choice, terrain });
  let preparing, router;

  async function prepare() {
    const network = await (preparing ??= run(prepareNetwork(graph, choice)));
    router ??= createRouter({ graph, network, terrain });
  }

  async function plan(waypoints) {
    const answer = !router && (await run(planPlainly(waypoints)));
    if (answer) return answer;
    await prepare();
    return router.plan(waypoints);
  }

  return { prepare, plan };
}

/**
 * Routing with one thread and no server. What takes long runs in slices, so the screen stays live.
 *
 * @param {import('./graph.js').Graph} graph
 * @param {{heightAt: (lon: number, lat: number) => number | null}} terrain For straight legs.
 * @param {typeof runInSlices} [run]
 */
export function createAreaRouter(graph, terrain, run = runInSlices) {
  let recent = [];

  function plannerFor(request) {
    const choice = chooseNetwork(request);
    const key = JSON.stringify(choice);
    const known = recent.find((one) => one.key === key);
    const planner = known ?? { key, ...createPlanner({ graph, choice, terrain }, run) };
    recent = [planner, ...recent.filter((one) => one !== planner)].slice(0, CHOICES_KEPT);
    return planner;
  }

  return {
    /**
     * @param {import('./routeRequest.js').RouteRequest} request
     * @returns {Promise<import('./routeAnswer.js').RouteAnswer>}
     */
    plan: (request) => plannerFor(request).plan(request.waypoints),
    /** Makes even the longest routes quick, for a request's activity and options. */
    prepare: (request) => plannerFor(request).prepare(),
  };
}
