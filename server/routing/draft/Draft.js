import Flatbush from 'flatbush';
import { bboxOfLine, growBbox } from '@tarnway/core/geo/bbox';
import { pointGapM } from '@tarnway/core/geo/distance';
import { crossingShares, pointBetween } from '@tarnway/core/geo/crossings';
import { MISSING } from '../../region/extract/indexIds.js';
import { nearestOnLine } from './nearestOnLine.js';

/**
 * @typedef {object} Line
 * @property {ArrayLike<number>} nodes
 * @property {import('@tarnway/core/routing/profiles/way').Way} way
 * @property {string} [name]
 * @property {number} [osmWay] Its index in the extract, if turn restrictions may refer to it.
 */

export const SAME_NODE_M = 1;

export const endsOf = ({ nodes }) => [nodes[0], nodes.at(-1)];

/** The unbroken runs of a way's nodes. The extract's edge may have cut some of them out. */
export function runsOf(nodes) {
  const runs = [];
  let start = 0;
  for (let end = 0; end <= nodes.length; end++) {
    if (end < nodes.length && nodes[end] !== MISSING) continue;
    if (end - start > 1) runs.push(nodes.subarray(start, end));
    start = end + 1;
  }
  return runs;
}

/** The lines that the graph is made from: the extract's own, and those that we draw between them. */
export class Draft {
  /** @type {Line[]} */
  lines = [];
  /** @type {Map<number, import('@tarnway/core/routing/profiles/way').Hurdle>} By node. */
  hurdles = new Map();
  #addedPoints = [];
  #osmNodes;

  constructor(osmNodes) {
    this.#osmNodes = osmNodes;
  }

  get nodeCount() {
    return this.#osmNodes.count + this.#addedPoints.length;
  }

  pointOf(node) {
    const osm = this.#osmNodes;
    return node < osm.count
      ? [osm.lonOf(node), osm.latOf(node)]
      : this.#addedPoints[node - osm.count];
  }

  pointsOf(line) {
    const points = [];
    for (const node of line.nodes) points.push(this.pointOf(node));
    return points;
  }

  addNode(point) {
    this.#addedPoints.push(point);
    return this.nodeCount - 1;
  }

  addLine(nodes, way, name, osmWay) {
    const line = { nodes, way, name, osmWay };
    this.lines.push(line);
    return line;
  }

  /**
   * Snow and water get their own copy of each node, so that they meet the roads only where we say.
   * @returns {(node: number) => number}
   */
  startLayer() {
    const copies = new Map();
    return (node) => {
      if (!copies.has(node)) copies.set(node, this.addNode(this.pointOf(node)));
      return copies.get(node);
    };
  }

  /** Those of the lines that pass within reach of a point, the nearest first. */
  linesInReach(lines, point, reachM) {
    return lines
      .map((line) => ({ line, ...nearestOnLine(this.pointsOf(line), point) }))
      .filter((nearest) => nearest.gapM <= reachM)
      .sort((a, b) => a.gapM - b.gapM)
      .map(({ line }) => line);
  }

  /** The node where a line comes nearest to a point. It is put into the line if there is none. */
  nodeNear(line, target) {
    const { segment, point } = nearestOnLine(this.pointsOf(line), target);
    const ends = [line.nodes[segment], line.nodes[segment + 1]];
    const existing = ends.find((node) => pointGapM(this.pointOf(node), point) < SAME_NODE_M);
    if (existing !== undefined) return existing;
    const node = this.addNode(point);
    line.nodes = Array.from(line.nodes).toSpliced(segment + 1, 0, node);
    return node;
  }

  /** The nodes where a line meets some other points' line, put into it where there are none. */
  nodesAtCrossings(line, otherPoints) {
    const points = this.pointsOf(line);
    const crossings = points.slice(1).flatMap((to, i) => {
      const shares = crossingShares(points[i], to, otherPoints);
      return shares.map((share) => pointBetween(points[i], to, share));
    });
    return crossings.map((point) => this.nodeNear(line, point));
  }

  /** @returns {(points: number[][], marginM: number) => Line[]} Finds lines by their boxes. */
  indexLines(lines) {
    if (lines.length === 0) return () => [];
    const index = new Flatbush(lines.length);
    for (const line of lines) index.add(...bboxOfLine(this.pointsOf(line)));
    index.finish();
    return (points, marginM) =>
      index.search(...growBbox(bboxOfLine(points), marginM)).map((i) => lines[i]);
  }
}
