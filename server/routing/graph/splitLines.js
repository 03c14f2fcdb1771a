import { NONE } from '@tarnway/core/routing/graph';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import { groupByKey } from '@tarnway/core/routing/groupByKey';
import { NumberList } from '../../region/extract/NumberList.js';
import { rankJunctions } from './rankJunctions.js';

/** About 500 m. */
const BAND_DEG = 0.005;

/** West to east, band by band, so that what is close on the map is close in memory. */
function sortByPlace(draft) {
  const keys = draft.lines.map(({ nodes }) => {
    const [lon, lat] = draft.pointOf(nodes[0]);
    return Math.floor(lat / BAND_DEG) * 360 + lon;
  });
  return [...keys.keys()].sort((a, b) => keys[a] - keys[b]).map((i) => draft.lines[i]);
}

/** A node is a junction where lines end or meet, or where a hurdle stands. */
function findJunctions(draft, lines) {
  const isWanted = new Uint8Array(draft.nodeCount);
  for (const node of draft.hurdles.keys()) isWanted[node] = 1;
  const junctionByNode = new Int32Array(draft.nodeCount).fill(NONE);
  const junctionNodes = [];
  for (const { nodes } of lines) {
    isWanted[nodes[0]] = isWanted[nodes[nodes.length - 1]] = 1;
    for (let i = 0; i < nodes.length; i++) {
      const node = nodes[i];
      if (isWanted[node] && junctionByNode[node] === NONE) {
        junctionByNode[node] = junctionNodes.push(node) - 1;
      }
      isWanted[node] = 1;
    }
  }
  return { junctionByNode, junctionNodes };
}

function cutEdges(lines, junctionByNode) {
  const edgeLines = [];
  const laneNodes = new NumberList(Uint32Array);
  const lanePositions = new NumberList(Uint32Array);
  for (const line of lines) {
    const { nodes } = line;
    for (let from = 0, to = 1; to < nodes.length; to++) {
      if (junctionByNode[nodes[to]] === NONE) continue;
      edgeLines.push(line);
      for (const position of [from, to]) {
        laneNodes.push(nodes[position]);
        lanePositions.push(position);
      }
      from = to;
    }
  }
  return { edgeLines, laneNodes: laneNodes.finish(), lanePositions: lanePositions.finish() };
}

/**
 * @typedef {object} Topology How the draft's lines hang together, in the graph's own numbering.
 * @property {import('../draft/Draft.js').Line[]} edgeLines The line that each edge is a part of.
 * @property {Uint32Array} lanePositions Where among that line's nodes each lane starts.
 * @property {number[]} junctionNodes
 * @property {Int32Array} junctionByNode
 * @property {Uint32Array} laneOrigins Like `exitStarts` and `exits`, as in the graph.
 * @property {Uint32Array} exitStarts
 * @property {Uint32Array} exits
 */

/** @type {(draft: import('../draft/Draft.js').Draft) => Topology} */
export function splitLines(draft) {
  const lines = sortByPlace(draft);
  const { junctionByNode, junctionNodes: unranked } = findJunctions(draft, lines);
  const { edgeLines, laneNodes, lanePositions } = cutEdges(lines, junctionByNode);
  const originsOfLanes = () => laneNodes.map((node) => junctionByNode[node]);

  const points = unranked.map((node) => draft.pointOf(node));
  const junctionNodes = rankJunctions(points, originsOfLanes()).map((i) => unranked[i]);
  junctionNodes.forEach((node, rank) => (junctionByNode[node] = rank));

  const laneOrigins = originsOfLanes();
  const { starts: exitStarts, items: exits } = finishJob(
    groupByKey(laneOrigins, junctionNodes.length),
  );
  return {
    edgeLines,
    lanePositions,
    junctionNodes,
    junctionByNode,
    laneOrigins,
    exitStarts,
    exits,
  };
}
