import { Grid } from '../Grid.mjs';
import { areaOf, roundCorners, simplify } from '../plane.mjs';
import { COVERS } from './covers.mjs';

const SMALLEST_PATCH_M2 = 900;
const OUTLINE_TOLERANCE_M = 2;
const RIVERSIDE_M = 150;

const RESERVE_TAGS = {
  leisure: 'nature_reserve',
  boundary: 'protected_area',
  name: 'Naturschutzgebiet Tarnstein',
};
// prettier-ignore
const RESERVE_OUTLINE = [
  [-6500, 1300], [-6400, 2900], [-5100, 3600], [-3400, 3350], [-2450, 2300], [-2750, 900],
  [-3700, 100], [-5300, 150], [-6500, 1300],
];

/**
 * Draws forest, grass, rock and the rest, and the nature reserve.
 * @param {import('../site.mjs').Site} site
 * @param {Grid} villageGaps Metres to the nearest built-up area, negative inside one.
 */
export function drawLandCover(site, villageGaps) {
  const { heights, shoreGaps } = site.land;
  const groundAt = surveyGround(site, villageGaps);
  const layers = COVERS.map((cover) => ({ ...cover, scores: new Grid(heights, () => 0) }));
  for (let cell = 0; cell < heights.values.length; cell++) {
    const ground = groundAt(cell);
    let untaken = shoreGaps.values[cell];
    for (const { score, scores } of layers) {
      const own = score(ground);
      scores.values[cell] = Math.min(own, untaken);
      untaken = Math.min(untaken, -own);
    }
  }
  for (const { tags, scores } of layers) {
    for (const polygon of scores.polygonsFrom(0)) {
      const rings = polygon
        .filter((ring) => areaOf(ring) > SMALLEST_PATCH_M2)
        .map((ring) => simplify(ring, OUTLINE_TOLERANCE_M));
      if (rings.length > 0) site.area(rings, tags);
    }
  }
  site.area([roundCorners(site.chance.meander(RESERVE_OUTLINE, 2, 0.15), 1)], RESERVE_TAGS);
}

/** @returns {(cell: number) => import('./covers.mjs').Ground} */
function surveyGround({ land, chance, clearingGaps }, villageGaps) {
  const { heights, rise, river } = land;
  const sweeps = chance.noise(1100, 2);
  const patches = chance.noise(420, 3);
  const smoothed = heights.blurred(3);
  const slopes = land.slopes.blurred(1);
  const riverGaps = new Grid(heights, () => RIVERSIDE_M);
  riverGaps.changeNear(river, RIVERSIDE_M, (_far, gapM) => gapM);
  return (cell) => {
    const point = heights.pointOf(cell);
    const [x, y] = point;
    return {
      point,
      height: heights.values[cell],
      slope: slopes.values[cell],
      sunniness: smoothed.gradientAt(x, y)[1],
      rise: rise.at(x, y),
      bulge: heights.values[cell] - smoothed.values[cell],
      sweep: sweeps(x, y),
      patch: patches(x, y),
      clearingGap: clearingGaps.values[cell],
      riverGap: riverGaps.values[cell],
      villageGap: villageGaps.values[cell],
    };
  };
}
