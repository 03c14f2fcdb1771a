import { pointOf } from '../frame.mjs';
import { VILLAGES } from '../gazetteer.mjs';
import { Grid } from '../Grid.mjs';
import { gap, mix, QUARTER_TURN, ramp, stationsAlong } from '../plane.mjs';
import { HAMLETS } from '../spots.mjs';
import { isRoad } from '../ways/kinds.mjs';
import { buildOn, isVacant, plotBeside } from './buildings.mjs';

const FRONTAGE_M = 13;
const GARDEN_M = 36;
/** The open land around a village. */
const COMMON_M = 260;

const settlement = (place, radiusM, tags) => ({ place, middle: pointOf(place), radiusM, tags });

export const SETTLEMENTS = [
  settlement(VILLAGES.main, 560, { place: 'village', population: 2340 }),
  settlement(VILLAGES.lower, 430, { place: 'village', population: 1180 }),
  settlement(VILLAGES.upper, 360, { place: 'village', population: 760 }),
  settlement(VILLAGES.side, 290, { place: 'village', population: 310 }),
  settlement(HAMLETS.lakeside, 170, { place: 'hamlet', population: 70 }),
  settlement(HAMLETS.terrace, 150, { place: 'hamlet', population: 40 }),
];

/**
 * Lines the streets with houses, closely in the middle of a village and loosely at its edge.
 * @param {import('../site.mjs').Site} site
 * @param {import('../ways/network.mjs').Network} network
 * @returns {Grid} Metres to the nearest built-up area, negative inside one.
 */
export function drawVillages(site, network) {
  const { chance } = site;
  const farM = 4 * GARDEN_M;
  const villageGaps = new Grid(site.land.heights, () => farM - GARDEN_M);
  const stations = network
    .waysThat(isRoad)
    .flatMap(({ line }) => [...stationsAlong(line, FRONTAGE_M)]);

  function buildHouse(station, side, outwardness) {
    const size = {
      lengthM: chance.range(12, mix(24, 16, outwardness)),
      widthM: chance.range(9, 12.5),
    };
    const plot = plotBeside(station, side, size, chance.range(0, 9 * outwardness));
    plot.heading += chance.range(-0.08, 0.08) + (chance.happens(0.3) ? QUARTER_TURN : 0);
    if (!isVacant(site, plot)) return;
    buildOn(site, plot, { building: 'house' });
    villageGaps.changeNear([plot.point, plot.point], farM, (least, gapM) =>
      Math.min(least, gapM - GARDEN_M),
    );
  }

  for (const { place, middle, radiusM, tags } of SETTLEMENTS) {
    site.mark(place, tags);
    site.clearAround(middle, radiusM + COMMON_M);
    for (const station of stations) {
      const outwardness = ramp(gap(station.point, middle), 0, 1.3 * radiusM);
      const sides = [1, -1].filter(() => outwardness < 1 && chance.happens(1.1 - outwardness));
      for (const side of sides) buildHouse(station, side, outwardness);
    }
  }
  return villageGaps.blurred(1);
}
