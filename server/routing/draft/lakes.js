import { polygonsAreaM2, polygonsContain } from '@tarnway/core/geo/polygon';
import { pointBetween, staysInside } from '@tarnway/core/geo/crossings';
import { readAreas } from '../../region/areas/readAreas.js';
import { isLake, readLake } from '../tags/waterWay.js';
import { endsOf, SAME_NODE_M } from './Draft.js';
import { weaveMesh } from './mesh.js';
import { nearestOnLine } from './nearestOnLine.js';

const MIN_LAKE_M2 = 5000;
const MOUTH_REACH_M = 30;
const KNOT_REACH_M = 300;
const SHORE_WIDTH_M = 5;

const holds = (shore, [lon, lat]) => polygonsContain([shore], { lat, lon });

/** Water with a weir in the middle is a river, whatever its tags say. A mesh would lead over it. */
function isSplitByDrop(shore, obstacles) {
  return obstacles.some(({ kind, points }) => {
    const middle = pointBetween(points[0], points.at(-1), 0.5);
    const isInWater = kind !== 'dam' && holds(shore, middle);
    return isInWater && nearestOnLine(shore[0], middle).gapM > SHORE_WIDTH_M;
  });
}

/** Cuts a waterway at the shore, and makes the parts within it part of the lake. */
function floodLine(draft, line, lake) {
  for (const ring of lake.way.shore) draft.nodesAtCrossings(line, ring);
  const points = draft.pointsOf(line);
  const parts = [];
  for (let i = 1; i < points.length; i++) {
    const isInLake = holds(lake.way.shore, pointBetween(points[i - 1], points[i], 0.5));
    const { way, name } = isInLake ? lake : line;
    if (parts.at(-1)?.way !== way) parts.push({ nodes: [line.nodes[i - 1]], way, name });
    parts.at(-1).nodes.push(line.nodes[i]);
  }
  const rest = parts.slice(1).map(({ nodes, way, name }) => draft.addLine(nodes, way, name));
  return [Object.assign(line, parts[0]), ...rest];
}

/** The nodes of a line that touch the lake. An end that stops just short is led to the shore. */
function nodesAfloat(draft, line, lake) {
  if (line.way === lake.way) return line.nodes;
  return endsOf(line).flatMap((end) => {
    const { point, gapM } = nearestOnLine(lake.way.shore[0], draft.pointOf(end));
    if (gapM > MOUTH_REACH_M) return [];
    if (gapM < SAME_NODE_M) return [end];
    const onShore = draft.addNode(point);
    draft.addLine([end, onShore], lake.way, lake.name);
    return [onShore];
  });
}

function draftLake(draft, lake, waterways) {
  const { shore } = lake.way;
  const mesh = weaveMesh(draft, shore);
  const addCrossing = (from, to) => draft.addLine([from, to], lake.way, lake.name);
  for (const [from, to] of mesh.strands) addCrossing(from.node, to.node);

  for (const node of new Set(waterways.flatMap((line) => nodesAfloat(draft, line, lake)))) {
    const point = draft.pointOf(node);
    const knots = mesh.knotsNear(point, KNOT_REACH_M);
    const inSight = knots.find((knot) => staysInside(shore, point, knot.point));
    if (inSight) addCrossing(node, inSight.node);
  }
}

/** Makes each lake crossable, and joins it to the waterways that enter and leave it. */
export function draftLakes(draft, extract, waterways, obstacles) {
  const waterwaysNear = draft.indexLines(waterways);
  // A river may run through several lakes, and each cuts it into more parts.
  const partsOf = new Map(waterways.map((line) => [line, [line]]));

  function flood(waterway, lake) {
    const parts = partsOf.get(waterway).flatMap((part) => floodLine(draft, part, lake));
    partsOf.set(waterway, parts);
    return parts;
  }

  for (const { tags, polygons } of readAreas(extract, isLake, ['natural', 'landuse'])) {
    for (const shore of polygons) {
      if (polygonsAreaM2([shore]) < MIN_LAKE_M2) continue;
      if (!tags.water && isSplitByDrop(shore, obstacles)) continue;
      const lake = { way: readLake(tags, shore), name: tags.name };
      const flooded = waterwaysNear(shore[0], MOUTH_REACH_M).flatMap((line) => flood(line, lake));
      if (lake.way.boat) draftLake(draft, lake, flooded);
    }
  }
}
