import { PEAKS } from '../gazetteer.mjs';
import { lengthOf, simplify, stretchesWhere } from '../plane.mjs';
import { LESSER_PEAKS, SADDLES } from '../spots.mjs';

const CLIFF_BANDS_M = [1180, 1420, 1640, 1830, 1980, 2120, 2260, 2420];
const CLIFF_SLOPE = 1;
const SHORTEST_CLIFF_M = 130;

/**
 * Draws peaks, saddles and cliffs.
 * @param {import('../site.mjs').Site} site
 */
export function drawLandforms(site) {
  const { heights, slopes } = site.land;
  for (const peak of [...Object.values(PEAKS), ...LESSER_PEAKS])
    site.mark(peak, { natural: 'peak' });
  for (const saddle of Object.values(SADDLES)) site.mark(saddle, { natural: 'saddle' });

  // Cliffs are the steepest stretches of some contours, which run with the drop on their right.
  const cliffs = CLIFF_BANDS_M.flatMap((heightM) => heights.polygonsFrom(heightM).flat())
    .flatMap((contour) =>
      stretchesWhere(contour.toReversed(), ([x, y]) => slopes.at(x, y) > CLIFF_SLOPE),
    )
    .filter((line) => lengthOf(line) > SHORTEST_CLIFF_M);
  for (const line of cliffs)
    site.way(site.chance.meander(simplify(line, 6), 1, 0.15), { natural: 'cliff' });
}
