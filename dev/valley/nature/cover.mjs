import { Grid } from '../Grid.mjs';
import { areaOf, gap, lengthOf, ramp, roundCorners, simplify, stretchesWhere } from '../plane.mjs';

const TREE_LINE_M = 1620;
const DWARF_PINE_LINE_M = 1790;
const GRASS_LINE_M = 2130;
const GLACIER = { middle: [950, -6250], radiusM: 620, fromM: 2230 };
const MARSH = { middle: [1020, 1080], radiusM: 260 };
const SMALLEST_PATCH_M2 = 5000;
const CLIFFS = {
  heightsM: [1180, 1420, 1640, 1830, 1980, 2120, 2260, 2420, 2600],
  fromSlope: 1.05,
  shortestM: 130,
};

const RESERVE = {
  tags: {
    leisure: 'nature_reserve',
    boundary: 'protected_area',
    protect_class: 4,
    name: 'Naturschutzgebiet Tarnsteinkar',
  },
  // prettier-ignore
  outline: [
    [-6500, 1300], [-6400, 2900], [-5100, 3600], [-3400, 3350], [-2450, 2300], [-2750, 900],
    [-3700, 100], [-5300, 150], [-6500, 1300],
  ],
};

/**
 * What grows or lies where. The first cover that scores above 0 takes the ground. A score is
 * roughly the metres to the cover's edge, so that neighbouring outlines meet.
 */
const COVERS = [
  {
    tags: { natural: 'glacier', name: 'Firnkopfferner' },
    score: ({ point, height, rise, patch }) =>
      Math.min(
        GLACIER.radiusM - gap(point, GLACIER.middle) + 70 * patch,
        2 * (height - GLACIER.fromM),
        900 * (0.88 - rise),
      ),
  },
  {
    tags: { natural: 'wetland', wetland: 'reedbed', name: 'Tarnauer Filz' },
    score: ({ point, patch, slope }) =>
      Math.min(MARSH.radiusM - gap(point, MARSH.middle) + 70 * patch, 900 * (0.08 - slope)),
  },
  {
    tags: { natural: 'bare_rock' },
    score: (ground) => barrenness(ground) + 12 * ground.bulge - 40,
  },
  {
    tags: { natural: 'scree' },
    score: (ground) =>
      Math.min(barrenness(ground) - 22 * ground.bulge + 60, ground.height - TREE_LINE_M),
  },
  {
    tags: { landuse: 'forest', leaf_type: 'needleleaved' },
    score: (ground) => Math.min(below(TREE_LINE_M, ground), wildness(ground)),
  },
  {
    tags: { natural: 'scrub' },
    score: (ground) =>
      Math.min(below(DWARF_PINE_LINE_M, ground) - 240 * ground.patch - 60, wildness(ground)),
  },
  { tags: { natural: 'grassland' }, score: (ground) => 150 - below(TREE_LINE_M, ground) },
  { tags: { landuse: 'meadow' }, score: ({ villageGap }) => villageGap },
];

const barrenness = ({ height, slope, patch }) =>
  height - GRASS_LINE_M + 620 * (slope - 0.65) + 70 * patch;

const below = (lineM, { height, sweep, patch, bulge }) =>
  2 * (lineM - height + 60 * sweep + 45 * patch + 5 * bulge);

/** Farmers have cleared what is flat and low, and some pastures higher up. Trees line the river. */
function wildness({ height, slope, sweep, patch, clearingGap, riverGap, villageGap }) {
  const lowness = ramp(height, 1150, 820);
  const uncleared =
    420 * (Math.min(slope, 0.6) - 0.04 - 0.2 * lowness) +
    (70 - 40 * lowness) * (1.3 * sweep + 0.8 * patch);
  const riverside = 32 + 45 * patch - riverGap;
  return Math.min(Math.max(uncleared, riverside), clearingGap + 22 * patch, villageGap);
}

/**
 * Draws the land cover, the cliffs and the nature reserve.
 * @param {import('../site.mjs').Site} site
 * @param {Grid} villageGaps Metres to the nearest built-up area, negative inside one.
 */
export function drawCover(site, villageGaps) {
  const { heights, shoreGaps } = site.land;
  const groundAt = surveyGround(site, villageGaps);
  const layers = COVERS.map(({ tags, score }) => ({
    tags,
    score,
    scores: new Grid(heights, () => 0),
  }));
  for (let cell = 0; cell < heights.values.length; cell++) {
    const ground = groundAt(cell);
    let untaken = shoreGaps.values[cell];
    for (const { score, scores } of layers) {
      const own = score(ground);
      scores.values[cell] = Math.min(own, untaken);
      untaken = Math.min(untaken, -own);
    }
  }
  for (const { tags, scores } of layers) drawPatches(site, scores, tags);
  drawPatches(site, new Grid(heights, (_x, _y, cell) => -villageGaps.values[cell]), {
    landuse: 'residential',
  });
  drawCliffs(site);
  site.area([roundCorners(site.chance.meander(RESERVE.outline, 2, 0.15), 1)], RESERVE.tags);
}

function surveyGround({ land, chance, clearingGaps }, villageGaps) {
  const { heights, slopes, rise, river } = land;
  const sweeps = chance.noise(1300, 2);
  const patches = chance.noise(420, 3);
  const smoothed = heights.blurred(3);
  const riverGaps = new Grid(heights, () => Infinity);
  riverGaps.changeNear(river, 150, (_far, gapM) => gapM);
  return (cell) => {
    const point = heights.pointOf(cell);
    const [x, y] = point;
    return {
      point,
      height: heights.values[cell],
      slope: slopes.values[cell],
      rise: rise.at(x, y),
      // Positive on a spur, negative in a gully.
      bulge: heights.values[cell] - smoothed.values[cell],
      sweep: sweeps(x, y),
      patch: patches(x, y),
      clearingGap: clearingGaps.values[cell],
      riverGap: riverGaps.values[cell],
      villageGap: villageGaps.values[cell],
    };
  };
}

function drawPatches(site, scores, tags) {
  for (const polygon of scores.polygonsFrom(0)) {
    const rings = polygon.filter((ring) => areaOf(ring) > SMALLEST_PATCH_M2);
    if (rings.length > 0)
      site.area(
        rings.map((ring) => simplify(ring, 2)),
        tags,
      );
  }
}

/** The steepest stretches of some contours. They run with the drop on their right, as cliffs must. */
function drawCliffs(site) {
  const { heights, slopes } = site.land;
  const cliffs = CLIFFS.heightsM
    .flatMap((heightM) => heights.polygonsFrom(heightM).flat())
    .flatMap((contour) => stretchesWhere(contour, ([x, y]) => slopes.at(x, y) > CLIFFS.fromSlope))
    .filter((line) => lengthOf(line) > CLIFFS.shortestM);
  for (const line of cliffs)
    site.way(site.chance.meander(simplify(line, 6), 1, 0.15), { natural: 'cliff' });
}
