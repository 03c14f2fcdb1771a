import { Draft } from '../draft/Draft.js';
import { draftHurdles, draftLand } from '../draft/land.js';
import { draftSnow } from '../draft/snow.js';
import { draftWater } from '../draft/water.js';
import { readBans } from './readBans.js';
import { shapeEdges } from './shapeEdges.js';
import { splitLines } from './splitLines.js';

/** Keeps each distinct value once. `numberOf` gives its index in `values`. */
function createCatalogue(...values) {
  const numbers = new Map(values.map((value, number) => [JSON.stringify(value), number]));
  const seen = new Map();
  function numberOf(value = values[0]) {
    if (!seen.has(value)) {
      const json = JSON.stringify(value);
      if (!numbers.has(json)) numbers.set(json, values.push(value) - 1);
      seen.set(value, numbers.get(json));
    }
    return seen.get(value);
  }
  return { values, numberOf };
}

/** @returns {import('@tarnway/core/routing/graph').Graph} */
export function buildGraph(extract, terrain) {
  const draft = new Draft(extract.nodes);
  draftLand(draft, extract);
  draftHurdles(draft, extract);
  draftSnow(draft, extract, terrain);
  draftWater(draft, extract);

  const topology = splitLines(draft);
  const { edgeLines, junctionNodes, laneOrigins, exitStarts, exits } = topology;
  const ways = createCatalogue();
  const names = createCatalogue('');
  const hurdles = createCatalogue({ closedTo: [] });
  const hurdleOf = (node) => hurdles.numberOf(draft.hurdles.get(node));
  return {
    bbox: extract.bbox,
    ways: ways.values,
    names: names.values,
    hurdles: hurdles.values,
    bans: readBans(extract, topology),
    edgeWays: new Uint32Array(edgeLines.map((line) => ways.numberOf(line.way))),
    edgeNames: new Uint32Array(edgeLines.map((line) => names.numberOf(line.name))),
    junctionHurdles: new Uint8Array(junctionNodes.map(hurdleOf)),
    laneOrigins,
    exitStarts,
    exits,
    ...shapeEdges(draft, topology, terrain),
  };
}
