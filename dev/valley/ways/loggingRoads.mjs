import {
  advance,
  gap,
  lengthOf,
  QUARTER_TURN,
  roundCorners,
  simplify,
  stationsAlong,
} from '../plane.mjs';
import { isRideable } from './kinds.mjs';

const SPACING_M = 520;
const STEP_M = 25;
const LENGTHS_M = [450, 2400];
/** Neither is a whole number of steps, or rounding, which differs by processor, would pick the roads. */
const SHORTEST_M = { gentle: 440, steep: 460 };
const HIGHEST_M = 1520;
const SLOPES = { least: 0.14, steep: 0.5, most: 0.85 };
/** After leaving its parent, a road stays this far from any other way. */
const ELBOW_ROOM_M = 60;
const LEAVING_M = 260;

/**
 * Sends dead-end tracks off the forest roads, almost level around spurs and through gullies.
 * @param {import('../site.mjs').Site} site
 * @param {import('./network.mjs').Network} network
 */
export function layLoggingRoads({ land, chance }, network) {
  const { heights, slopes, rise } = land;
  const isNearWay = new Uint8Array(heights.values.length);
  const reserve = (line) => heights.visitNear(line, ELBOW_ROOM_M, (cell) => (isNearWay[cell] = 1));
  for (const { line } of network.waysThat(() => true)) reserve(line);

  function isWoodedSlope(point) {
    const slope = slopes.at(...point);
    return (
      slope > SLOPES.least &&
      slope < SLOPES.most &&
      heights.at(...point) < HIGHEST_M &&
      rise.at(...point) > 0.08
    );
  }

  function follow(start, side) {
    const grade = chance.range(-0.06, 0.03);
    const steps = chance.range(...LENGTHS_M) / STEP_M;
    const points = [start];
    while (points.length < steps && isWoodedSlope(points.at(-1))) {
      const [east, north] = heights.gradientAt(...points.at(-1));
      const offUphill = QUARTER_TURN - Math.atan(grade / Math.hypot(east, north));
      const next = advance(points.at(-1), Math.atan2(north, east) + side * offUphill, STEP_M);
      if (isNearWay[heights.cellAt(next)] && gap(start, next) > LEAVING_M) break;
      points.push(next);
    }
    return points;
  }

  const parents = network.waysThat(
    ({ highway }) => highway === 'track' || highway === 'unclassified',
  );
  for (const { point } of parents.flatMap(({ line }) => [...stationsAlong(line, SPACING_M)])) {
    const [, ...rest] = [follow(point, 1), follow(point, -1)].sort(
      (a, b) => b.length - a.length,
    )[0];
    const ground = slopes.at(...point) < SLOPES.steep ? 'gentle' : 'steep';
    if (lengthOf(rest) < SHORTEST_M[ground]) continue;
    const line = simplify(roundCorners([network.junctionNear(point, isRideable), ...rest], 1), 1);
    network.add(line, { highway: 'track', tracktype: chance.happens(0.5) ? 'grade3' : 'grade4' });
    reserve(line);
  }
}
