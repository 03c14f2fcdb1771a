import { nearestFraction } from '@tarnway/core/geo/segment';
import { Grid } from '../Grid.mjs';
import { mix, ramp, segmentsOf } from '../plane.mjs';
import { outletsOf, traceDrainage } from './drainage.mjs';
import { RIDGES, SIDE_VALLEYS } from './skeleton.mjs';

const REACH_M = 8400;
const ROUGH = { reachM: REACH_M, stepM: 120 };

/** How far the flat floor reaches on each side of the river, and of a side valley's stream. */
const RIVER_FLOOR_M = 480;
const SIDE_FLOOR_M = 20;
const FLOOR_SLOPE = 0.025;
/** Above 1, a mountainside is steeper at its top than at its foot. */
const CONCAVITY = 1.1;

/**
 * Coarse to fine: each stage roughens the slopes with bumps and the high ground with crags, then
 * lets rain cut gullies of its own size, while debris creeps back into them.
 */
const STAGES = [
  { stepM: 120, bumpsM: 70, cragsM: 110, crestM: 0, rounds: 22, cut: 0.06, creep: 0.22 },
  { stepM: 60, bumpsM: 18, cragsM: 65, crestM: 45, rounds: 8, cut: 0.04, creep: 0.15 },
  { stepM: 30, bumpsM: 5, cragsM: 26, crestM: 14, rounds: 3, cut: 0.04, creep: 0.3 },
];
const CREST_CELLS = 6;
const BUMP_CELLS = 11;
const CRAGS_FROM_M = [1350, 2250];
/** Each stage reads the one before through a ripple this strong, which bends straight gullies. */
const RIPPLE_CELLS = 0.9;
const RIPPLE_LENGTH_CELLS = 14;
/** Streams cut a little into the floors too, so that they gather in one bed. */
const FLOOR_SOFTNESS = 0.06;
const UPLIFT_SHARE = 0.5;
const UPLIFT_CELLS = 5;

/**
 * Hangs slopes between the skeleton's ridges and valleys, and erodes them.
 * @returns {{heights: Grid, rise: Grid}} `rise` runs from 0 on a valley floor to 1 on a ridge.
 */
export function raiseMountains(chance, river) {
  const ridges = RIDGES.map((ridge) => chance.meander(ridge, 2, 0.2));
  const { heights: rough, rise } = hangSlopes(chance, river, ridges);
  const crests = ridges.map((ridge) => chance.meander(ridge, 1, 0.2));
  const heights = STAGES.reduce((coarser, stage) => {
    const shape = { reachM: REACH_M, stepM: stage.stepM };
    const freedom = new Grid(shape, (x, y) => ramp(rise.at(x, y), 0, 0.3));
    const finer = roughen(chance, coarser, { rise, freedom }, stage);
    sharpenCrests(finer, crests, stage);
    const outlets = outletsOf(finer, river);
    for (let round = 0; round < stage.rounds; round++) {
      erode(finer, traceDrainage(finer, outlets, chance), freedom, stage);
    }
    return finer;
  }, rough);
  return { heights, rise };
}

/** `freedom` is 0 on the valley floors, which keep their shape, and 1 on the mountainsides. */
function roughen(chance, coarser, { rise, freedom }, { stepM, bumpsM, cragsM }) {
  const bumps = chance.noise(stepM * BUMP_CELLS, 2);
  const crags = chance.noise(stepM * BUMP_CELLS);
  const rippleEast = chance.noise(stepM * RIPPLE_LENGTH_CELLS);
  const rippleNorth = chance.noise(stepM * RIPPLE_LENGTH_CELLS);
  return new Grid(freedom, (x, y, cell) => {
    const offCrest = ramp(rise.at(x, y), 1.05, 0.6);
    const rippleM = stepM * RIPPLE_CELLS * offCrest;
    const height = coarser.at(x + rippleEast(x, y) * rippleM, y + rippleNorth(x, y) * rippleM);
    const cragM = (0.4 - Math.abs(crags(x, y))) * cragsM * ramp(height, ...CRAGS_FROM_M);
    return height + (bumps(x, y) * bumpsM * offCrest + cragM) * freedom.values[cell];
  });
}

function sharpenCrests(heights, crests, { stepM, crestM }) {
  const radiusM = stepM * CREST_CELLS;
  const gaps = new Grid(heights, () => radiusM);
  for (const crest of crests)
    gaps.changeNear(crest, radiusM, (least, gapM) => Math.min(least, gapM));
  gaps.values.forEach((gapM, cell) => {
    heights.values[cell] += crestM * (1 - gapM / radiusM) ** 2;
  });
}

function hangSlopes(chance, river, ridges) {
  const valleys = SIDE_VALLEYS.map((valley) => chance.meander(valley, 2, 0.13));
  const toRiver = measureFrom([river]);
  const toValley = measureFrom([river, ...valleys]);
  const toRidge = measureFrom(ridges);
  const floorWidth = chance.noise(1500);

  const rise = new Grid(ROUGH, (x, y, cell) => {
    const narrowing = mix(1, 0.3, ramp(toRiver.heights.values[cell], 850, 1000));
    const riverFloorM = RIVER_FLOOR_M * narrowing * (1 + floorWidth(x, y) / 4);
    const pastRiverM = toRiver.gaps.values[cell] - riverFloorM;
    const pastFloorM = Math.max(Math.min(pastRiverM, toValley.gaps.values[cell] - SIDE_FLOOR_M), 0);
    return pastFloorM / (pastFloorM + toRidge.gaps.values[cell]);
  });
  const heights = new Grid(ROUGH, (_x, _y, cell) => {
    const floorM = toValley.heights.values[cell] + toValley.gaps.values[cell] * FLOOR_SLOPE;
    return mix(floorM, toRidge.heights.values[cell], rise.values[cell] ** CONCAVITY);
  });
  return { heights, rise };
}

/** The distance to the nearest of some lines, and their heights blended by nearness. */
function measureFrom(lines) {
  const segments = lines.flatMap(segmentsOf);
  const gaps = new Grid(ROUGH, () => 0);
  const heights = new Grid(ROUGH, (x, y, cell) => {
    let nearest = Infinity;
    let weights = 0;
    let sum = 0;
    for (const segment of segments) {
      const a = segment[0];
      const b = segment[1];
      const share = nearestFraction(x, y, a[0], a[1], b[0], b[1]);
      const squaredGap = 1 + (mix(a[0], b[0], share) - x) ** 2 + (mix(a[1], b[1], share) - y) ** 2;
      const weight = 1 / (squaredGap * squaredGap * squaredGap);
      nearest = Math.min(nearest, squaredGap);
      weights += weight;
      sum += weight * mix(a[2], b[2], share);
    }
    gaps.values[cell] = Math.sqrt(nearest);
    return sum / weights;
  });
  return { gaps, heights };
}

/**
 * One implicit step of the stream power law (Braun and Willett, 2013). The land around is lifted
 * by as much as was washed away, so gullies deepen while the mountains keep their height.
 */
function erode(heights, { order, downstream, catchmentsM2 }, freedom, { cut, creep }) {
  const { values, stepM, side } = heights;
  const washedAway = new Grid(heights, () => 0);
  for (const cell of order) {
    const apart = Math.abs(downstream[cell] - cell);
    const runM = apart === 1 || apart === side ? stepM : stepM * Math.SQRT2;
    const power =
      (cut * Math.max(freedom.values[cell], FLOOR_SOFTNESS) * Math.sqrt(catchmentsM2[cell])) / runM;
    const lowered = (values[cell] + power * values[downstream[cell]]) / (1 + power);
    washedAway.values[cell] = values[cell] - lowered;
    values[cell] = lowered;
  }
  const uplift = washedAway.blurred(UPLIFT_CELLS).values;
  const settled = heights.blurred(1).values;
  for (let cell = 0; cell < values.length; cell++) {
    // Debris fills hollows faster than crests wear down, which keeps the ridges sharp.
    const share = settled[cell] > values[cell] ? creep : creep / 4;
    values[cell] +=
      ((settled[cell] - values[cell]) * share + uplift[cell] * UPLIFT_SHARE) * freedom.values[cell];
  }
}
