import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { lineLengthM } from '@tarnway/core/geo/distance';
import { createRouter } from '@tarnway/core/routing/createRouter';
import { chooseNetwork, listChoices } from '@tarnway/core/routing/network/choices';
import { routeRequestSchema } from '@tarnway/core/routing/routeRequest';
import { createWorkerPool } from '../createWorkerPool.js';
import { busy, createQueue } from '../http/queue.js';
import { validate } from '../http/validate.js';
import { routeJson } from './routeJson.js';
import { share } from './share.js';
import { readGraph } from './storedGraph.js';

/** The networks are kept within this, unless a region is too large for even the fewest. */
const NETWORK_MEMORY_BYTES = 2 ** 30;
const NETWORK_BYTES_PER_EDGE = 130;
const FEWEST_NETWORKS = 9;

/**
 * A route takes time in proportion to its length. Up to this distance as the crow flies it takes a
 * few milliseconds, and is answered sooner than it could be handed to a worker.
 */
const QUICK_ROUTE_M = 100_000;

export const MOST_WAITING_TASKS = 40;
const WORKER_THREADS = 2;
const WORKER_IDLE_MS = 60_000;

/** `POST /route`. Whatever takes long runs in worker threads, and holds up no other request. */
export function createRoutingService({ region }) {
  const { terrain } = region;
  const { outline } = region.info;
  const graph = share(readGraph(region.db));
  const workers = createWorkerPool(new URL('routingWorker.js', import.meta.url), {
    workerData: { graph, outline, terrainGrid: terrain.grid },
    minThreads: 1,
    maxThreads: WORKER_THREADS,
    idleTimeout: WORKER_IDLE_MS,
    // An idle thread never gives back what its young generation has grown to.
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  const queue = createQueue({
    atOnce: WORKER_THREADS,
    waiting: MOST_WAITING_TASKS,
    refusal: () => busy('Too many routes are waiting to be planned.'),
  });
  const inWorker = (name, task) => queue.run(() => workers.run(task, name));

  const fitting = NETWORK_MEMORY_BYTES / (graph.edgeWays.length * NETWORK_BYTES_PER_EDGE);
  const likelyChoices = listChoices().slice(0, Math.max(fitting, FEWEST_NETWORKS));
  const planners = new LRUCache({
    max: likelyChoices.length,
    // A request that waits for a network gets it, even if others have pushed it out by then.
    ignoreFetchAbort: true,
    async fetchMethod(choiceJson) {
      const network = await inWorker('prepare', JSON.parse(choiceJson));
      return { network, ...createRouter({ graph, network, terrain, outline }) };
    },
  });
  const plannerFor = (choice) => planners.fetch(JSON.stringify(choice));

  async function answerAsJson({ waypoints, ...wishes }) {
    const { network, plan } = await plannerFor(chooseNetwork(wishes));
    const isQuick = lineLengthM(waypoints.map(placeToPoint)) <= QUICK_ROUTE_M;
    return isQuick ? routeJson(plan(waypoints)) : inWorker('planAsJson', { network, waypoints });
  }

  const router = Router().post('/route', async (request, response) => {
    const json = await answerAsJson(validate(routeRequestSchema, request.body));
    // `send` would hash the whole answer for an ETag, which is of no use on a POST.
    response.type('json').set('Content-Length', json.length).end(json);
  });

  return {
    router,
    graph,
    /** Prepares the networks that most requests need. The others take memory once asked for. */
    warmUp: () => Promise.all(likelyChoices.slice(0, FEWEST_NETWORKS).toReversed().map(plannerFor)),
    close: workers.close,
  };
}
