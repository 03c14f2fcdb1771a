import { ringContains } from '@tarnway/core/geo/polygon';
import { clamp } from '@tarnway/core/numbers';
import { pointOf } from '../frame.mjs';
import { CASTLE, HUTS, LAKE, LIFT, PEAKS, TARN, VILLAGES } from '../gazetteer.mjs';
import { Grid } from '../Grid.mjs';
import { mix, ramp, roundCorners, simplify } from '../plane.mjs';
import { outletsOf, traceDrainage } from './drainage.mjs';
import { raiseMountains } from './relief.mjs';
import { windRiver } from './river.mjs';
import { LAKE_SHORE, TARN_SHORE } from './skeleton.mjs';

const SUMMIT = { shoulderRadiusM: 900, tipRadiusM: 330, tipM: 40 };
const CASTLE_HILL = { radiusM: 300, heightM: 85 };
const SHORE = { radiusM: 400, leastSlope: 0.03 };
const RIVER_BANK = { radiusM: 420, slope: 0.025 };

/** Gentler ground for what is built on a mountainside. */
const TERRACES = [
  ...Object.values(HUTS).map((place) => ({ place, radiusM: 170 })),
  { place: LIFT.top, radiusM: 170 },
  { place: VILLAGES.side, radiusM: 520 },
];
const TERRACE_FLATNESS = 0.7;

/**
 * @typedef {object} Land
 * @property {Grid} heights
 * @property {Grid} slopes Rise per metre.
 * @property {Grid} rise From 0 on a valley floor to 1 on a ridge.
 * @property {Grid} shoreGaps Metres to the nearest lake, negative on the water.
 * @property {number[][]} river Its line, downstream, with heights.
 * @property {{name: string, ele: number, shore: number[][]}[]} lakes
 * @property {ReturnType<typeof traceDrainage>} drainage
 */

/** @returns {Land} */
export function shapeLand(chance) {
  const river = windRiver(chance);
  const { heights, rise } = raiseMountains(chance, simplify(river, 15));
  const shoreOf = (outline) => roundCorners(chance.meander(outline, 2, 0.2), 2);
  const lakes = [
    { ...LAKE, shore: shoreOf(LAKE_SHORE) },
    { ...TARN, shore: shoreOf(TARN_SHORE) },
  ];

  for (const peak of Object.values(PEAKS)) pinSummit(heights, peak);
  for (const terrace of TERRACES) levelTerrace(heights, terrace);
  gradeBanks(heights, simplify(river, 5));
  const shoreGaps = new Grid(heights, () => SHORE.radiusM);
  for (const lake of lakes) floodLake(heights, shoreGaps, lake);
  changeAround(
    heights,
    CASTLE,
    CASTLE_HILL.radiusM,
    (height, pull) => height + CASTLE_HILL.heightM * pull,
  );

  const outlets = outletsOf(heights, river);
  heights.values.forEach((height, cell) => {
    if (height === LAKE.ele && shoreGaps.values[cell] < 0) outlets.push(cell);
  });
  const drainage = traceDrainage(heights, outlets, chance);
  // Tracing the tarn's outflow has tilted its surface.
  heights.visitNear([pointOf(TARN), pointOf(TARN)], SHORE.radiusM, (cell) => {
    if (shoreGaps.values[cell] < 0) heights.values[cell] = TARN.ele;
  });
  const slopes = new Grid(heights, (x, y) => Math.hypot(...heights.gradientAt(x, y)));
  return { heights, slopes, rise, shoreGaps, river, lakes, drainage };
}

/** `change` is told how strongly to pull: 1 at the place itself, fading to 0 at `radiusM`. */
function changeAround(heights, place, radiusM, change) {
  const point = pointOf(place);
  heights.changeNear([point, point], radiusM, (height, gapM) =>
    change(height, ramp(gapM, radiusM, 0), gapM),
  );
}

/** Erosion moves summits. This makes a named one the highest point around, at its stated height. */
function pinSummit(heights, peak) {
  const point = pointOf(peak);
  let highestM = 0;
  heights.visitNear([point, point], SUMMIT.shoulderRadiusM / 2, (cell) => {
    highestM = Math.max(highestM, heights.values[cell]);
  });
  const shiftM = peak.ele - SUMMIT.tipM - highestM;
  changeAround(heights, peak, SUMMIT.shoulderRadiusM, (height, pull) => height + shiftM * pull);
  const shortfallM = peak.ele - heights.values[heights.cellAt(point)];
  changeAround(
    heights,
    peak,
    SUMMIT.tipRadiusM,
    (height, _pull, gapM) => height + shortfallM * (1 - gapM / SUMMIT.tipRadiusM) ** 3,
  );
}

function levelTerrace(heights, { place, radiusM }) {
  const levelM = heights.at(...pointOf(place));
  changeAround(heights, place, radiusM, (height, pull) =>
    mix(height, levelM, pull * TERRACE_FLATNESS),
  );
}

function gradeBanks(heights, river) {
  heights.changeNear(river, RIVER_BANK.radiusM, (height, gapM, riverM) =>
    mix(
      riverM + gapM * RIVER_BANK.slope,
      height,
      ramp(gapM, heights.stepM, RIVER_BANK.radiusM) ** 2,
    ),
  );
}

function floodLake(heights, shoreGaps, { shore, ele }) {
  const outline = simplify(shore, 5);
  // No lake is so wide that its middle is out of this reach.
  heights.visitNear(outline, 1.5 * SHORE.radiusM, (cell, gapM) => {
    const height = heights.values[cell];
    const [x, y] = heights.pointOf(cell);
    const onWater = ringContains(outline, { lon: x, lat: y });
    const bankM = ele + gapM * SHORE.leastSlope;
    const share = clamp(gapM / SHORE.radiusM, 0, 1);
    shoreGaps.values[cell] = onWater ? -gapM : Math.min(gapM, SHORE.radiusM);
    heights.values[cell] = onWater ? ele : mix(height, bankM, (1 - share) ** 2);
  });
}
