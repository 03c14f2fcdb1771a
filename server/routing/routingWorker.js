import { workerData } from 'piscina';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { createRouter } from '@tarnway/core/routing/createRouter';
import { prepareNetwork } from '@tarnway/core/routing/network/prepareNetwork';
import { createTerrain } from '@tarnway/core/terrain/terrain';
import { routeJson } from './routeJson.js';
import { share } from './share.js';

const { graph, outline } = workerData;
const terrain = createTerrain(workerData.terrainGrid);

export const prepare = (choice) => share(finishJob(prepareNetwork(graph, choice)));

export function planAsJson({ network, waypoints }) {
  return routeJson(createRouter({ graph, network, terrain, outline }).plan(waypoints));
}
