import { placeAlong } from '@tarnway/core/geo/along';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { distancesAlong, longitudeScale, pointGapM } from '@tarnway/core/geo/distance';
import { pointBetween } from '@tarnway/core/geo/crossings';
import { wayLines } from '../../region/extract/wayLines.js';
import { PORTAGE } from '../tags/waterWay.js';
import { nearestOnLine } from './nearestOnLine.js';

/** @typedef {{kind: 'weir' | 'dam' | 'waterfall', points: number[][]}} Obstacle */

const OBSTACLE_KINDS = new Map([
  ['weir', 'weir'],
  ['sluice_gate', 'weir'],
  ['dam', 'dam'],
  ['waterfall', 'waterfall'],
]);

/** An obstacle that is mapped this close to a waterway lies across it. */
const TOUCH_M = 5;

/** How far before an obstacle a paddler lands, and how far past it the boat goes back in. */
const LANDING_M = 40;
const BANK_M = 20;

/** A landing stays short of its line's end, where the next obstacle may be. */
const MAX_LANDING_SHARE = 0.9;

/** @returns {Obstacle[]} Mapped as a node, or as a way across the water. */
export function readObstacles(extract) {
  const { nodes, ways } = extract;
  const obstacles = [];
  for (const node of nodes.withAnyTag(['waterway'])) {
    const kind = OBSTACLE_KINDS.get(nodes.tag(node, 'waterway'));
    if (kind) obstacles.push({ kind, points: [[nodes.lonOf(node), nodes.latOf(node)]] });
  }
  for (const way of ways.withAnyTag(['waterway'])) {
    const kind = OBSTACLE_KINDS.get(ways.tag(way, 'waterway'));
    if (kind) obstacles.push(...wayLines(extract, way).map((points) => ({ kind, points })));
  }
  return obstacles;
}

function blockedNodesOn(draft, line, { points }) {
  const crossings = draft.nodesAtCrossings(line, points);
  if (crossings.length > 0) return crossings;
  const linePoints = draft.pointsOf(line);
  const touching = points.find((point) => nearestOnLine(linePoints, point).gapM <= TOUCH_M);
  return touching ? [draft.nodeNear(line, touching)] : [];
}

/** The nodes of a line, on either side of a blocked one, where a paddler gets out or in. */
function landingsOn(draft, line, blocked) {
  const points = draft.pointsOf(line);
  const at = line.nodes.indexOf(blocked);
  const sides = [points.slice(0, at + 1).reverse(), points.slice(at)].filter(
    (side) => side.length > 1,
  );
  return sides.map((side) => {
    const distances = distancesAlong(side);
    const alongM = Math.min(LANDING_M, distances.at(-1) * MAX_LANDING_SHARE);
    return draft.nodeNear(line, placeToPoint(placeAlong({ line: side, distances }, alongM)));
  });
}

/** Where the carry passes the obstacle: its nearer end, or else a little to one side. */
function bankPoint({ points }, [lon, lat], landing) {
  const ends = [points[0], points.at(-1)].filter((end) => pointGapM(end, [lon, lat]) > TOUCH_M);
  const [nearerEnd] = ends.sort((a, b) => pointGapM(a, [lon, lat]) - pointGapM(b, [lon, lat]));
  if (nearerEnd) return nearerEnd;
  const scale = longitudeScale(lat);
  const square = [lon - (landing[1] - lat) / scale, lat + (landing[0] - lon) * scale];
  return pointBetween([lon, lat], square, BANK_M / pointGapM([lon, lat], landing));
}

function carryAround(draft, obstacle, blocked, lines) {
  const landings = lines
    .filter((line) => line.nodes.includes(blocked))
    .flatMap((line) => landingsOn(draft, line, blocked))
    .filter((landing) => landing !== blocked);
  if (landings.length < 2) return;
  const point = bankPoint(obstacle, draft.pointOf(blocked), draft.pointOf(landings[0]));
  const bank = draft.addNode(point);
  const way = { ...PORTAGE, kind: 'unmappedPortage', around: obstacle.kind };
  for (const landing of landings) draft.addLine([landing, bank], way);
}

/** Closes the water at each obstacle, and draws a carry around it. */
export function draftObstacles(draft, obstacles, waterNear) {
  for (const obstacle of obstacles) {
    const lines = waterNear(obstacle.points, TOUCH_M);
    for (const blocked of new Set(lines.flatMap((line) => blockedNodesOn(draft, line, obstacle)))) {
      draft.hurdles.set(blocked, { closedTo: ['boat'] });
      carryAround(draft, obstacle, blocked, lines);
    }
  }
}
