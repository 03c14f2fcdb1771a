import { worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { NO_HEIGHT } from '@tarnway/core/terrain/terrain';
import { projectedCoastlines, seaRings } from '../../tiles/features/seaRings.js';
import { projectBbox, WORLD_UNITS } from '../../tiles/tileView.js';
import { scanRings } from '../areas/scanRings.js';

/** Some terrain holds the sea bed, over which a paddler would seem to climb. */
export function levelSea(grid, extract) {
  const { heights, west, north, samplesPerDegree } = grid;
  const toSamples = (units, at) =>
    samplesPerDegree *
    (at % 2 ? north - worldYToLat(units / WORLD_UNITS) : worldXToLon(units / WORLD_UNITS) - west);
  const sea = seaRings(projectedCoastlines(extract), projectBbox(extract.bbox, WORLD_UNITS));
  const rings = sea.map((xy) => xy.map(toSamples));
  for (const [start, end] of scanRings(rings, grid)) {
    for (let at = start; at < end; at++) {
      if (heights[at] < 0 && heights[at] !== NO_HEIGHT) heights[at] = 0;
    }
  }
}
