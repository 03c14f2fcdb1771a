import { encodeGraph } from '@tarnway/core/routing/graphFile';
import { readBlob, writeBlob } from '../region/blobs.js';
import { buildGraph } from './graph/buildGraph.js';

const BLOB_NAME = 'routingGraph';

/** The import step that builds the routing graph. */
export function storeRoutingGraph({ db, extract, terrain }) {
  const graph = buildGraph(extract, terrain);
  writeBlob(db, BLOB_NAME, encodeGraph(graph));
  return { routableEdges: graph.edgeWays.length, bannedTurns: graph.bans.length };
}

/** The encoded graph, in memory that worker threads can share. */
export const readGraphBytes = (db) => readBlob(db, BLOB_NAME);
