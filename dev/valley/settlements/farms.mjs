import { pointOf } from '../frame.mjs';
import { advance, gap, QUARTER_TURN, rectangle, stationsAlong, subdivide } from '../plane.mjs';
import { ALMS } from '../spots.mjs';
import { isRideable, isRoad, isWalkable } from '../ways/kinds.mjs';
import { buildOn, findPlot } from './buildings.mjs';
import { SETTLEMENTS } from './villages.mjs';

const FARM_SPACING_M = 430;
const YARD_M = 38;
const FIELD_WIDTH_M = 62;
const HEADLAND_M = 14;
const STEEPEST_SLOPE = 0.16;
const LAKESIDE_M = 330;
const PASTURE_M = 340;

// prettier-ignore
const FARM_NAMES = [
  'Moarhof', 'Ödbauer', 'Grießhof', 'Stöcklhof', 'Beim Lechner', 'Erlhof', 'Brückenbauer',
  'Angerhof', 'Weidachhof', 'Reithof', 'Zum Häusler', 'Bichlhof',
];

/**
 * Scatters farms and fields over the valley floor, and builds the alms.
 * @param {import('../site.mjs').Site} site
 * @param {import('../ways/network.mjs').Network} network
 */
export function drawFarms(site, network) {
  const names = [...FARM_NAMES];
  for (const { point, outward } of waysides(network, isRoad, FARM_SPACING_M)) {
    const yard = advance(point, outward, site.chance.range(60, 130));
    if (site.chance.happens(0.5) && isFarmland(site, yard, YARD_M)) {
      drawFarm(site, yard, outward, names.shift());
      network.add([network.junctionNear(point, isRoad), yard], {
        highway: 'service',
        surface: 'asphalt',
      });
    }
  }
  for (const wayside of waysides(network, isRideable, FIELD_WIDTH_M)) drawField(site, wayside);
  for (const alm of Object.values(ALMS)) drawAlm(site, network, alm);
}

function waysides(network, suits, spacingM) {
  return network
    .waysThat(suits)
    .flatMap(({ line }) => [...stationsAlong(line, spacingM)])
    .flatMap(({ point, heading }) =>
      [1, -1].map((side) => ({ point, outward: heading + side * QUARTER_TURN })),
    );
}

function isFarmland(site, point, radiusM) {
  const { slopes, rise, shoreGaps } = site.land;
  return (
    rise.at(...point) < 0.2 &&
    slopes.at(...point) < STEEPEST_SLOPE &&
    shoreGaps.at(...point) > LAKESIDE_M &&
    SETTLEMENTS.every((village) => gap(point, village.middle) > village.radiusM) &&
    site.isFree(point, radiusM)
  );
}

function drawFarm(site, yard, heading, name) {
  const around = (turn, metres) => advance(yard, heading + turn, metres);
  const barnM = site.chance.range(22, 34);
  buildOn(
    site,
    { point: around(QUARTER_TURN, 17), heading, lengthM: 22, widthM: 13 },
    { building: 'farm' },
  );
  buildOn(
    site,
    { point: around(-QUARTER_TURN, 19), heading, lengthM: barnM, widthM: 14 },
    { building: 'barn' },
  );
  buildOn(site, { point: around(0.2, 27), heading, lengthM: 8, widthM: 14 }, { building: 'shed' });
  site.clearAround(yard, 4 * YARD_M);
  if (name) site.node(yard, { place: 'isolated_dwelling', name });
}

/** A strip that runs back from a way, for as long as the ground is flat and free. */
function drawField(site, { point, outward }) {
  const { chance } = site;
  const halfWidthM = FIELD_WIDTH_M / 2 - 2;
  const lengthM = chance.range(110, 230);
  const inField = (metres) => advance(point, outward, HEADLAND_M + metres);
  const spine = [inField(halfWidthM), inField(lengthM - halfWidthM)];
  if (
    chance.happens(0.3) ||
    !subdivide(spine, halfWidthM).every((spot) => isFarmland(site, spot, halfWidthM))
  )
    return;
  const landuse = chance.happens(0.15) ? 'orchard' : 'farmland';
  site.area([rectangle(inField(lengthM / 2), outward, lengthM, 2 * halfWidthM)], { landuse });
  site.claim(spine, halfWidthM);
  site.clear(spine, FIELD_WIDTH_M);
}

function drawAlm(site, network, alm) {
  const point = pointOf(alm);
  const track = network.lineNear(point, isWalkable);
  buildOn(site, findPlot(site, track, point, { lengthM: 16, widthM: 10 }), { building: 'farm' });
  buildOn(site, findPlot(site, track, point, { lengthM: 20, widthM: 9 }), { building: 'cowshed' });
  site.mark(alm, { place: 'isolated_dwelling' });
  site.clearAround(point, PASTURE_M);
}
