import { workerData } from 'piscina';
import { createRouter } from '@tarnway/core/routing/createRouter';
import { decodeGraph } from '@tarnway/core/routing/graphFile';
import { prepareNetwork } from '@tarnway/core/routing/network/prepareNetwork';
import { createTerrain } from '@tarnway/core/terrain/terrain';

const graph = decodeGraph(workerData.graphBytes);
const terrain = createTerrain(workerData.terrainGrid);

/** The same data with its typed arrays in shared memory, so that posting it copies none of them. */
function share(value) {
  if (ArrayBuffer.isView(value)) {
    const shared = new value.constructor(new SharedArrayBuffer(value.byteLength));
    shared.set(value);
    return shared;
  }
  if (typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, share(part)]));
}

export const prepare = (choice) => share(prepareNetwork(graph, choice));

export function planAsJson({ network, waypoints }) {
  return JSON.stringify(createRouter({ graph, network, terrain }).plan(waypoints));
}
