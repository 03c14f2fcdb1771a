import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { decodeGraph, encodeGraph } from '@tarnway/core/routing/graphFile';
import { readBlob, writeBlob } from '../region/blobs.js';
import { buildGraph } from './graph/buildGraph.js';

const BLOB_NAME = 'routingGraph';

/** The import step that builds the routing graph. */
export function storeRoutingGraph({ db, extract, terrain }) {
  const graph = buildGraph(extract, terrain);
  writeBlob(db, BLOB_NAME, encodeGraph(graph));
  return { routableEdges: graph.edgeWays.length, bannedTurns: graph.bans.length };
}

/** @returns {import('@tarnway/core/routing/graph').Graph} */
export const readGraph = (db) => finishJob(decodeGraph(readBlob(db, BLOB_NAME)));
