// Which ways there are, in the order in which they are built. The surveyor finds their lines.
import { at } from '../frame.mjs';
import { CASTLE, HIGH_STREET, HUTS, LIFT, PEAKS, RIVER, VILLAGES } from '../gazetteer.mjs';
import { ALMS, CAMPSITE, CHAIR_LIFT, HAMLETS, SADDLES } from '../spots.mjs';
import * as kinds from './kinds.mjs';

const { MAIN_ROAD, SIDE_ROAD, COUNTRY_LANE, ACCESS_ROAD, CYCLEWAY, FOREST_ROAD, CART_TRACK } =
  kinds;
const { T1, T2, T3, T4, FERRATA, S1, S2 } = kinds;
const { BLUE_PISTE, RED_PISTE, BLACK_PISTE, SKI_TOUR, NORDIC_TRAIL } = kinds;

/**
 * A way runs exactly through each `{lat, lon}` among its stops, and roughly past each `[x, y]`.
 * An `[x, y]` at either end stands for the nearest point of a way built earlier.
 */
const way = ({ build, tags }, name, stops, ...routes) => ({
  build,
  tags: { ...tags, name },
  stops,
  routes,
});

const numbered = (ref, plan) => ({ ...plan, tags: { ...plan.tags, ref } });

const waymarked = (name, ref, colour, network = 'lwn') => ({
  route: 'hiking',
  name,
  ref,
  network,
  'osmc:symbol': `${colour}:white:${colour}_bar`,
});

const HIGH_ROUTE = waymarked('Tarnsteiner Höhenweg', '401', 'red', 'rwn');
const TARN_ROUTE = waymarked('Lackenweg', '402', 'blue');
const GLACIER_ROUTE = waymarked('Fernerweg', '410', 'red', 'rwn');
const NORTH_ROUTE = waymarked('Auerhahnrunde', '420', 'green');
const EAST_ROUTE = waymarked('Hirschkogelweg', '430', 'blue');
const LAKE_ROUTE = waymarked('Seerundweg', '1', 'yellow');
const CYCLE_ROUTE = { route: 'bicycle', name: 'Tarnachradweg', ref: 'TR', network: 'rcn' };
const MTB_ROUTE = { route: 'mtb', name: 'Hirschkogeltour', ref: 'M1', network: 'lcn' };

const EAST_BANK_FORK = at(470, -330);
const LAKE_PATH_FORK = at(620, 800);
const LIFT_FORK = at(700, 130);
const GLACIER_ROAD_FORK = at(-1150, -1750);

// prettier-ignore
export const ROADS = [
  numbered('B 321', way(MAIN_ROAD, 'Tarnachtalstraße', [
    at(-8000, -6250), [-5150, -4700], VILLAGES.upper, [-2500, -2200], [-1000, -900], VILLAGES.main,
    HIGH_STREET, [450, 850], [720, 2100], HAMLETS.lakeside, [2300, 4050], [3250, 4350],
    VILLAGES.lower, [4800, 5950], at(5750, 8000),
  ])),
  way(SIDE_ROAD, 'Lärchtalstraße', [VILLAGES.main, EAST_BANK_FORK, [1500, -560], [2700, -1380], VILLAGES.side, at(3900, -1500)]),
  way(COUNTRY_LANE, 'Seestraße', [EAST_BANK_FORK, LIFT_FORK, [1400, 1050], [2250, 2150], [2800, 3300], [3500, 4000], VILLAGES.lower], CYCLE_ROUTE),
  way(COUNTRY_LANE, 'Sonnleitenstraße', [VILLAGES.upper, [-3900, -3050], HAMLETS.terrace], HIGH_ROUTE),
  way(COUNTRY_LANE, 'Jägertalstraße', [HAMLETS.lakeside, [-200, 3950], HUTS.north], NORTH_ROUTE),
  way(ACCESS_ROAD, 'An der Bergbahn', [LIFT_FORK, LIFT.bottom]),
  way(ACCESS_ROAD, 'Liftweg', [[3650, -1520], CHAIR_LIFT.bottom]),
  way(ACCESS_ROAD, 'Seewinkel', [[2800, 3300], CAMPSITE]),
];

// prettier-ignore
export const TRACKS = [
  way(CYCLEWAY, 'Tarnachradweg', [at(-8000, -6750), [-4900, -5050], [-3380, -3700], [-2150, -2520], GLACIER_ROAD_FORK, [-350, -1000], EAST_BANK_FORK], CYCLE_ROUTE),
  way(CYCLEWAY, 'Tarnachradweg', [VILLAGES.lower, [3700, 5450], [4450, 6500], at(5100, 8000)], CYCLE_ROUTE),
  way(CYCLEWAY, 'Weißacher Steg', [[-3550, -3420], [-3380, -3700]]),
  way(CYCLEWAY, 'Erlensteg', [[-1600, -1350], GLACIER_ROAD_FORK]),
  way(FOREST_ROAD, 'Burgweg', [[450, 900], CASTLE]),
  way(FOREST_ROAD, 'Gamsbachweg', [[-600, -200], [-1500, 0], [-2400, 260], ALMS.gams], TARN_ROUTE),
  way(FOREST_ROAD, 'Sonnenalmstraße', [[-1800, 100], [-1850, 900], HUTS.near]),
  way(FOREST_ROAD, 'Eisbachweg', [GLACIER_ROAD_FORK, [-900, -2800], ALMS.eis], GLACIER_ROUTE),
  way(FOREST_ROAD, 'Mittagsalmweg', [[1700, -700], ALMS.mittag]),
  way(FOREST_ROAD, 'Lärchbodenweg', [[3950, -1600], ALMS.laerch]),
  way(FOREST_ROAD, 'Hirschkogelstraße', [[3950, -1550], [4650, -700], SADDLES.hirsch, [3900, 250], LIFT.top], MTB_ROUTE),
  way(FOREST_ROAD, 'Mühlbachweg', [[3400, 3850], [4600, 2800], ALMS.muehl, SADDLES.hirsch]),
  way(FOREST_ROAD, 'Aueralmweg', [[2350, 4100], ALMS.auer]),
  way(FOREST_ROAD, 'Windeckalmweg', [HUTS.north, ALMS.wind]),
  way(FOREST_ROAD, 'Weißachweg', [HAMLETS.terrace, [-5100, -2400], ALMS.weissach], HIGH_ROUTE),
  way(FOREST_ROAD, 'Schartenalmweg', [[-3800, -4100], ALMS.scharten]),
  way(FOREST_ROAD, 'Kühbergweg', [[4350, 4900], ALMS.kuh]),
  way(FOREST_ROAD, 'Auerbachweg', [[4400, 6450], [2300, 7050], [600, 7150], ALMS.hinter]),
  way(FOREST_ROAD, 'Roßalmweg', [[-5500, -4900], ALMS.ross]),
  way(FOREST_ROAD, 'Waldalmweg', [[-4500, -4750], [-4200, -5900], ALMS.wald, [-6600, -6050]]),
  way(FOREST_ROAD, 'Ödgrundweg', [at(-8000, 5100), ALMS.oed]),
  way(CART_TRACK, 'Feldweg', [[2700, 4250], [2900, 5300], [3400, 6100], [3600, 6700]]),
  way(CART_TRACK, 'Seeleitenweg', [[4000, 3300], [3100, 2500], [2300, 1450], [1450, 1050]]),
  way(CART_TRACK, 'Rötelleitenweg', [HAMLETS.terrace, [-3000, -1950], [-2500, -700], [-2000, 100]]),
  way(CART_TRACK, 'Schattseitweg', [ALMS.scharten, [-2500, -3800], [-1500, -3300], [-800, -2950]]),
  way(CART_TRACK, 'Holzerweg', [[-400, 4000], [-150, 3000], at(150, 2350)]),
  way(CART_TRACK, 'Köhlerweg', [ALMS.kuh, [5700, 3800], [4900, 2550]]),
  way(CART_TRACK, 'Brandweg', [ALMS.auer, [2500, 5500], [2500, 7000]]),
  way(CART_TRACK, 'Nasenweg', [[1600, -1300], [400, -1350], [-250, -2100], [-900, -2700]]),
];

// prettier-ignore
export const TRAILS = [
  way(T1, 'Auweg', [[120, -180], [300, 300], LAKE_PATH_FORK]),
  way(T1, 'Westuferweg', [LAKE_PATH_FORK, [690, 1250], [780, 1950], [1250, 2600], [1800, 3450], [2300, 3620], CAMPSITE], LAKE_ROUTE),
  way(T1, 'Ostuferweg', [CAMPSITE, [2220, 2750], [2080, 2150], [1400, 1350], [1080, 860], LAKE_PATH_FORK], LAKE_ROUTE),
  way(T1, 'Filzweg', [LAKE_PATH_FORK, [450, 900]]),
  way(T1, 'Badeweg', [HAMLETS.lakeside, [1520, 3050]]),
  way(T1, 'Burgsteig', [[-150, 550], [50, 1150], CASTLE]),
  way(T1, 'Erlenauweg', [[-2450, -2200], RIVER.putIn]),
  way(T1, 'Flößerweg', [[3650, 4700], RIVER.takeOut]),
  way(T1, 'Lärchbachweg', [EAST_BANK_FORK, [1400, -950], [2500, -1500], [3300, -1600]], GLACIER_ROUTE),
  way(T1, 'Wiesenweg', [[-1000, -480], [-1700, -950], [-2800, -2150], [-3550, -3000]]),
  way(T2, 'Sonnensteig', [[-520, 330], HUTS.near, PEAKS.near], HIGH_ROUTE),
  way(T2, 'Falkensteig', [CASTLE, [-400, 1900], PEAKS.near]),
  way(T2, 'Lackensteig', [ALMS.gams, [-3650, 1080], HUTS.tarn], TARN_ROUTE),
  way(T2, 'Almsteig', [[-1700, 1450], [-2200, 1550], [-3200, 1600], HUTS.tarn]),
  way(T3, 'Gamsgrat', [PEAKS.near, [-1900, 2250], PEAKS.ridge, SADDLES.tarn, HUTS.tarn], HIGH_ROUTE),
  way(T3, 'Tarnsteinsteig', [SADDLES.tarn, [-4900, 2600], PEAKS.main]),
  way(T2, 'Jochsteig', [HUTS.tarn, [-4250, 1230], [-4700, 1150], SADDLES.roetel, [-5850, -500], ALMS.weissach], HIGH_ROUTE),
  way(T4, 'Tarnstein-Südgrat', [SADDLES.roetel, PEAKS.main]),
  way(T3, 'Rötelsteig', [SADDLES.roetel, PEAKS.ferrata, [-4450, -1700], HAMLETS.terrace]),
  way(T3, 'Wandsteig', [ALMS.gams, at(-4100, -150)]),
  way(FERRATA, 'Rötelwand-Klettersteig', [[-4100, -150], PEAKS.ferrata]),
  way(T2, 'Schartensteig', [HUTS.north, [-3100, 4150], SADDLES.tarn]),
  way(T2, 'Auerhahnsteig', [HAMLETS.lakeside, ALMS.auer, PEAKS.north, SADDLES.auer, HUTS.north], NORTH_ROUTE),
  way(T2, 'Sattelsteig', [SADDLES.auer, ALMS.hinter]),
  way(T3, 'Windecksteig', [ALMS.wind, PEAKS.northWest, [-2600, 6450], SADDLES.auer]),
  way(T2, 'Hirschsteig', [[1250, 850], [2100, 1000], LIFT.top, PEAKS.ski, SADDLES.hirsch, [4150, -650], [3700, -1400]], EAST_ROUTE),
  way(T3, 'Morgensteig', [SADDLES.hirsch, PEAKS.east, ALMS.laerch]),
  way(T2, 'Fernersteig', [ALMS.eis, [400, -4450], HUTS.glacier], GLACIER_ROUTE),
  way(T3, 'Törlsteig', [HUTS.glacier, SADDLES.firn, [3650, -3700], [3450, -1700]], GLACIER_ROUTE),
  way(T4, 'Firnkopf-Ostgrat', [SADDLES.firn, PEAKS.highest]),
  way(T4, 'Weißkargrat', [SADDLES.firn, PEAKS.southEast]),
  way(T3, 'Weißkarsteig', [ALMS.laerch, [5100, -3900], PEAKS.southEast]),
  way(T2, 'Nasensteig', [[100, -650], [400, -1750], PEAKS.spur, ALMS.mittag]),
  way(T3, 'Dohlensteig', [PEAKS.spur, [1450, -2950], PEAKS.south, HUTS.glacier]),
  way(T3, 'Turmsteig', [ALMS.scharten, PEAKS.southWest, [-750, -4700], ALMS.eis]),
  way(T2, 'Ödsteig', [ALMS.wind, [-5100, 4200], ALMS.oed]),
  way(T2, 'Roßsteig', [ALMS.ross, [-6150, -2800], ALMS.weissach]),
  way(T3, 'Karsteig', [SADDLES.firn, ALMS.kar, at(5300, -8000)]),
  way(S1, 'Hirschkogel-Trail', [LIFT.top, [3150, 1500], [3400, 2300], [3450, 2900]], MTB_ROUTE),
  way(S2, 'Wurzeltrail', [HUTS.near, [-600, 1350], [100, 1150]]),
];

// prettier-ignore
export const PISTES = [
  numbered(1, way(RED_PISTE, 'Talabfahrt', [LIFT.top, [1900, 0], LIFT.bottom])),
  numbered(2, way(BLACK_PISTE, 'Hirschsprung', [LIFT.top, [2300, 680], [1550, 480], LIFT.bottom])),
  numbered(3, way(BLUE_PISTE, 'Gipfelhang', [CHAIR_LIFT.top, LIFT.top])),
  numbered(4, way(BLUE_PISTE, 'Familienabfahrt', [LIFT.top, [3420, 50], [3330, -600], CHAIR_LIFT.bottom])),
  numbered(5, way(RED_PISTE, 'Lärchenhang', [CHAIR_LIFT.top, [3760, 0], [3660, -650], CHAIR_LIFT.bottom])),
  way(SKI_TOUR, 'Morgenhorntour', [CHAIR_LIFT.bottom, [5200, -1050], PEAKS.east]),
  way(NORDIC_TRAIL, 'Auenloipe', [LIFT.bottom, [450, -600], [-900, -1650], [-2000, -2600], at(-3150, -3650)]),
];

export const LIFTS = [
  { ...LIFT, tags: { aerialway: 'gondola', oneway: 'no', opening_hours: 'Mo-Su 08:30-16:30' } },
  { ...CHAIR_LIFT, tags: { aerialway: 'chair_lift', opening_hours: 'Dec-Mar 09:00-16:00' } },
];
