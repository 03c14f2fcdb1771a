import { lineLengthM } from '@tarnway/core/geo/distance';
import { sum } from '@tarnway/core/numbers';
import { edgeOf, exitsOf, isBackward, junctionAfter } from '@tarnway/core/routing/graph';

/** The terrain says nothing about these. A portage is too short for it to say anything useful. */
const isOffGround = (way) => way.isTunnel || way.isBridge || way.type === 'portage';

/** Whether the heights along a way run straight from one junction to the next. */
export const runsStraight = (way) =>
  isOffGround(way) || way.surface === 'water' || way.type === 'lift';

/** How far each junction of a tunnel or bridge is from one of its portals. */
function distancesFrom(portal, { topology, spansFrom, isPortal, edgePoints }) {
  const distances = new Map([[portal, 0]]);
  for (const [junction, distanceM] of distances) {
    if (junction !== portal && isPortal(junction)) continue;
    for (const lane of spansFrom(junction)) {
      const next = junctionAfter(topology, lane);
      if (distances.has(next)) continue;
      distances.set(next, distanceM + lineLengthM(edgePoints(edgeOf(lane))));
    }
  }
  return distances;
}

/**
 * Gives the junctions within a tunnel or bridge the heights of its portals, weighted by nearness.
 * Between two portals that is a straight line.
 */
function levelStructure(heightsM, junctions, structure) {
  const { spansFrom, isPortal } = structure;
  let portals = junctions.filter(isPortal);
  // A structure that nothing leads on from comes into the open at its dead ends.
  if (portals.length < 2)
    portals = junctions.filter((at) => isPortal(at) || spansFrom(at).length === 1);
  const views = portals.map((portal) => distancesFrom(portal, structure));
  const portalHeightsM = portals.map((portal) => heightsM[portal]);

  for (const junction of junctions.filter((at) => !portals.includes(at))) {
    const weights = views.map((distances) => 1 / Math.max(distances.get(junction) ?? Infinity, 1));
    const total = sum(weights);
    const weighted = weights.reduce((sum, weight, i) => sum + weight * portalHeightsM[i], 0);
    if (total > 0) heightsM[junction] = weighted / total;
  }
}

function levelStructures(heightsM, topology, edgePoints) {
  const isSpan = (lane) => isOffGround(topology.edgeLines[edgeOf(lane)].way);
  const isOnGround = new Uint8Array(heightsM.length);
  topology.laneOrigins.forEach((junction, lane) => (isOnGround[junction] |= !isSpan(lane)));
  const structure = {
    topology,
    edgePoints,
    spansFrom: (junction) => exitsOf(topology, junction).filter(isSpan),
    isPortal: (junction) => isOnGround[junction] === 1,
  };

  const isDone = isOnGround.slice();
  for (let junction = 0; junction < heightsM.length; junction++) {
    if (isDone[junction]) continue;
    const junctions = [...distancesFrom(junction, structure).keys()];
    levelStructure(heightsM, junctions, structure);
    for (const done of junctions) isDone[done] = 1;
  }
}

/** Coarse terrain makes a river climb its valley's sides. Water never rises, and a lake is flat. */
function levelWater(heightsM, topology) {
  function flows(lane) {
    const { type } = topology.edgeLines[edgeOf(lane)].way;
    return type === 'lake' || (type === 'river' && !isBackward(lane));
  }
  const springs = new Set(topology.laneOrigins.filter((_, lane) => flows(lane)));
  // The lowest are taken first, so that no junction is lowered twice.
  const waiting = [...springs].sort((a, b) => heightsM[b] - heightsM[a]);
  while (waiting.length > 0) {
    const junction = waiting.pop();
    for (const lane of exitsOf(topology, junction).filter(flows)) {
      const next = junctionAfter(topology, lane);
      if (!(heightsM[next] > heightsM[junction])) continue;
      heightsM[next] = heightsM[junction];
      waiting.push(next);
    }
  }
}

/** @returns {Float32Array} The height of each junction, NaN where it is unknown. */
export function junctionHeights({ draft, topology, terrain, edgePoints }) {
  const heightsM = Float32Array.from(
    topology.junctionNodes,
    (node) => terrain.heightAt(...draft.pointOf(node)) ?? NaN,
  );
  levelWater(heightsM, topology);
  levelStructures(heightsM, topology, edgePoints);
  return heightsM;
}
