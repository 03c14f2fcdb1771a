import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import { lineLengthM } from '@tarnway/core/geo/distance';
import { createRouter } from '@tarnway/core/routing/createRouter';
import { decodeGraph } from '@tarnway/core/routing/graphFile';
import { chooseNetwork } from '@tarnway/core/routing/network/prepareNetwork';
import { routeRequestSchema } from '@tarnway/core/routing/routeRequest';
import { validate } from '../http/validate.js';
import { readGraphBytes } from './storedGraph.js';

/** Every activity with its usual options, and a few other choices beside them. */
const NETWORKS_KEPT = 12;

/**
 * A route takes time in proportion to its length. Up to this distance as the crow flies it takes a
 * few milliseconds, and is answered sooner than it could be handed to a worker.
 */
const QUICK_ROUTE_M = 100_000;

const WORKER_THREADS = 2;
const WORKER_IDLE_MS = 60_000;

/** `POST /route`. Whatever takes long runs in worker threads, and holds up no other request. */
export function createRoutingService({ region }) {
  const { terrain } = region;
  const graphBytes = readGraphBytes(region.db);
  const graph = decodeGraph(graphBytes);
  const workers = new Piscina({
    filename: new URL('routingWorker.js', import.meta.url).href,
    workerData: { graphBytes, terrainGrid: terrain.grid },
    minThreads: 1,
    maxThreads: WORKER_THREADS,
    idleTimeout: WORKER_IDLE_MS,
  });

  const planners = new LRUCache({
    max: NETWORKS_KEPT,
    // A request that waits for a network gets it, even if others have pushed it out by then.
    ignoreFetchAbort: true,
    async fetchMethod(choiceJson) {
      const network = await workers.run(JSON.parse(choiceJson), { name: 'prepare' });
      return { network, ...createRouter({ graph, network, terrain }) };
    },
  });

  async function answerAsJson({ waypoints, ...wishes }) {
    const { network, plan } = await planners.fetch(JSON.stringify(chooseNetwork(wishes)));
    const isQuick = lineLengthM(waypoints.map(({ lon, lat }) => [lon, lat])) <= QUICK_ROUTE_M;
    return isQuick
      ? JSON.stringify(plan(waypoints))
      : workers.run({ network, waypoints }, { name: 'planAsJson' });
  }

  const router = Router().post('/route', async (request, response) => {
    const json = await answerAsJson(validate(routeRequestSchema, request.body));
    // `send` would hash the whole answer for an ETag, which is of no use on a POST.
    response.type('json').end(json);
  });

  return { router, close: () => workers.destroy() };
}
