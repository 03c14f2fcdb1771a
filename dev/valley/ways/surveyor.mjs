import FlatQueue from 'flatqueue';
import { squaredGapToSegment } from '@tarnway/core/geo/segment';
import { pointOf } from '../frame.mjs';
import { PEAKS } from '../gazetteer.mjs';
import { Grid } from '../Grid.mjs';
import { mix } from '../plane.mjs';

const STEP_M = 20;
const NO_MOVE = -1;
const SHARPEST_TURN = 0.88;

/** What a metre costs on top of its length. A way crosses these, but does not follow them. */
const LAKE = { marginM: 18, toll: 400 };
const RIVER = { marginM: 42, toll: 9 };
const STREAM = { marginM: 22, toll: 1.5 };
const OTHER_WAY = { marginM: 32, toll: 2.5 };
const ROUGH_GROUND = { wavelengthM: 260, toll: 0.35 };

/** The last stretch to a summit is steeper, or trails would spiral around it. */
const SUMMIT = { radiusM: 260, steepening: 4.5 };

/** Every direction to a cell up to three away. Eight would be too few to cross a slope gently. */
// prettier-ignore
const MOVES = [[1, 0], [3, 1], [2, 1], [3, 2], [1, 1], [2, 3], [1, 2], [1, 3]]
  .flatMap(([a, b]) => [[a, b], [-b, a], [-a, -b], [b, -a]])
  .map(([east, north]) => ({
    east,
    north,
    lengthM: Math.hypot(east, north) * STEP_M,
    heading: Math.atan2(north, east),
  }));

/** From 0 for straight on to 1 for a hairpin, which has to be made in two moves to give it width. */
function sharpness(from, to) {
  const share = (1 - Math.cos(to.heading - from.heading)) / 2;
  return share > SHARPEST_TURN ? Infinity : share;
}

const TURNS = MOVES.map((from) => MOVES.map((to) => sharpness(from, to)));
const NO_TURNS = MOVES.map(() => 0);

/** Height is gained most cheaply at exactly `grade`, so steeper slopes are climbed in zigzags. */
function effort(lengthM, climbM, grade) {
  const squaredExcess = (climbM / lengthM / grade) ** 2;
  return lengthM * (1 + (squaredExcess * squaredExcess) / 3);
}

/** Finds the line that a builder of roads or trails would choose, by A* over the ground. */
export function createSurveyor({ land, chance }, { river, streams }) {
  const shape = { reachM: land.heights.reachM, stepM: STEP_M };
  const heights = new Grid(shape, (x, y) => land.heights.at(x, y));
  const roughness = chance.noise(ROUGH_GROUND.wavelengthM);
  const tolls = new Grid(shape, (x, y) =>
    land.shoreGaps.at(x, y) < LAKE.marginM ? LAKE.toll : (1 + roughness(x, y)) * ROUGH_GROUND.toll,
  );
  const shun = (line, { marginM, toll }) =>
    tolls.changeNear(line, marginM, (old) => Math.max(old, toll));
  shun(river, RIVER);
  for (const stream of streams) shun(stream, STREAM);

  const steepening = new Grid(shape, () => 1);
  for (const summit of Object.values(PEAKS).map(pointOf)) {
    steepening.changeNear([summit, summit], SUMMIT.radiusM, (usual, gapM) =>
      mix(SUMMIT.steepening, usual, gapM / SUMMIT.radiusM),
    );
  }

  const costs = new Float64Array(heights.values.length);
  const arrivals = new Int8Array(costs.length);
  const isSettled = new Uint8Array(costs.length);
  const offsets = MOVES.map(({ east, north }) => north * heights.side + east);
  const halfOffsets = MOVES.map(
    ({ east, north }) => Math.round(north / 2) * heights.side + Math.round(east / 2),
  );

  function explore(cell, { from, to, goalM, usualGrade, swingM, hairpinM, uphillToll }, queue) {
    const grade = usualGrade * steepening.values[cell];
    const [x, y] = heights.pointOf(cell);
    const straying = squaredGapToSegment(x, y, from[0], from[1], to[0], to[1]) / swingM ** 2;
    const turns = TURNS[arrivals[cell]] ?? NO_TURNS;
    for (let move = 0; move < MOVES.length; move++) {
      const next = cell + offsets[move];
      if (isSettled[next]) continue;
      const { east, north, lengthM } = MOVES[move];
      const toll =
        (tolls.values[next] + tolls.values[cell + halfOffsets[move]] + straying * straying) / 2;
      const climbM = heights.values[next] - heights.values[cell];
      const extraM = lengthM * toll + turns[move] * hairpinM + Math.max(climbM, 0) * uphillToll;
      const cost = costs[cell] + effort(lengthM, climbM, grade) + extraM;
      if (cost < costs[next]) {
        costs[next] = cost;
        arrivals[next] = move;
        const climbLeftM = Math.abs(goalM - heights.values[next]);
        const directM = Math.sqrt(
          (to[0] - x - east * STEP_M) ** 2 + (to[1] - y - north * STEP_M) ** 2,
        );
        queue.push(
          next,
          cost + effort(Math.max(directM, climbLeftM / grade, 1), climbLeftM, grade),
        );
      }
    }
  }

  return {
    /** Later ways keep their distance from this line. */
    keepOff: (line) => shun(line, OTHER_WAY),

    /** @param {import('./kinds.mjs').Build} build */
    findLine(from, to, { grade, swingM, hairpinM, uphillToll = 0 }) {
      const [start, goal] = [heights.cellAt(from), heights.cellAt(to)];
      const job = {
        from,
        to,
        goalM: heights.values[goal],
        usualGrade: grade,
        swingM,
        hairpinM,
        uphillToll,
      };
      const queue = new FlatQueue();
      costs.fill(Infinity);
      isSettled.fill(0);
      costs[start] = 0;
      arrivals[start] = NO_MOVE;
      for (let cell = start; cell !== goal; cell = queue.pop()) {
        if (!isSettled[cell]) explore(cell, job, queue);
        isSettled[cell] = 1;
      }
      const points = [];
      for (let cell = goal; cell !== start; cell -= offsets[arrivals[cell]])
        points.push(heights.pointOf(cell));
      return [from, ...points.slice(1).reverse(), to];
    },
  };
}
