// What grows or lies where. Every score is roughly the metres to a cover's edge, positive inside,
// so that neighbouring outlines meet. The factors turn heights, slopes and noise into such metres.
import { gap, mix, ramp } from '../plane.mjs';

/**
 * @typedef {object} Ground
 * @property {number[]} point
 * @property {number} height
 * @property {number} slope Rise per metre.
 * @property {number} sunniness The slope's southward part.
 * @property {number} rise From 0 on a valley floor to 1 on a ridge.
 * @property {number} bulge Metres above its surroundings: positive on a spur, negative in a gully.
 * @property {number} sweep Noise, a mountainside wide.
 * @property {number} patch Noise, a field wide.
 * @property {number} clearingGap
 * @property {number} riverGap
 * @property {number} villageGap
 */

const FARMED_UP_TO_M = [820, 1350];
const TREE_LINE_M = 1610;
const DWARF_PINE_LINE_M = 1760;
const GRASS_LINE_M = 2130;
const GLACIER = { middle: [950, -6150], radiusM: 620, fromM: 2200 };
const MARSH = { middle: [930, 1130], radiusM: 190 };

const within = ({ middle, radiusM }, { point, patch }) => radiusM - gap(point, middle) + 70 * patch;

/** A line of growth wavers, and wind pushes it down from the crests. */
const below = (lineM, { height, rise, sweep, patch }) =>
  2 * (lineM - height + 60 * sweep + 45 * patch - 70 * ramp(rise, 0.8, 1));

/** Steep ground is bare far below the grass line. */
const barren = ({ height, slope, patch }) =>
  height - GRASS_LINE_M + 750 * (slope - 0.62) + 70 * patch;

/** Farmers have cleared what is flat, low or sunny, and some glades besides. Trees line the river. */
function wild({ height, slope, sunniness, sweep, patch, clearingGap, riverGap, villageGap }) {
  const farming = 1 - ramp(height, ...FARMED_UP_TO_M);
  const steepestMown = mix(0.06, 0.2 + 0.45 * Math.max(sunniness, 0), farming);
  const uncleared = 400 * (Math.min(slope, 0.45) - steepestMown) + 75 * sweep + 45 * patch;
  const riverside = 36 + 40 * patch - riverGap;
  return Math.min(Math.max(uncleared, riverside), clearingGap + 22 * patch, villageGap);
}

const cover = (tags, ...conditions) => ({
  tags,
  score: (ground) =>
    conditions.reduce((least, condition) => Math.min(least, condition(ground)), Infinity),
});

/**
 * The first cover whose conditions all score above 0 takes the ground.
 * @type {{tags: object, score: (ground: Ground) => number}[]}
 */
export const COVERS = [
  cover(
    { natural: 'glacier', name: 'Firnkopfferner' },
    (ground) => within(GLACIER, ground),
    ({ height, bulge }) => 2 * (height - GLACIER.fromM) - 15 * bulge,
    ({ rise, patch }) => 900 * (0.88 - rise) + 25 * patch,
  ),
  cover({ natural: 'wetland', wetland: 'reedbed', name: 'Tarnauer Filz' }, (ground) =>
    within(MARSH, ground),
  ),
  // Rock stands out in ribs, and its debris gathers in the gullies between them.
  cover({ natural: 'bare_rock' }, (ground) => barren(ground) + 12 * ground.bulge - 40),
  cover(
    { natural: 'scree' },
    (ground) => barren(ground) - 18 * ground.bulge + 60,
    ({ height }) => height - TREE_LINE_M,
  ),
  cover(
    { landuse: 'forest', leaf_type: 'needleleaved' },
    (ground) => below(TREE_LINE_M, ground),
    wild,
  ),
  cover(
    { natural: 'scrub' },
    (ground) => below(DWARF_PINE_LINE_M, ground) - 240 * ground.patch,
    wild,
  ),
  cover({ natural: 'grassland' }, ({ height }) => height - FARMED_UP_TO_M[1]),
  cover({ landuse: 'residential' }, ({ villageGap }) => -villageGap),
  cover({ landuse: 'meadow' }),
];
