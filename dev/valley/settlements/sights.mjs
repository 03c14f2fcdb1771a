import { pointOf } from '../frame.mjs';
import { CASTLE, HUTS, LIFT, VILLAGES } from '../gazetteer.mjs';
import { advance, QUARTER_TURN, rectangle, roundCorners } from '../plane.mjs';
import { CAMPSITE, HAMLETS } from '../spots.mjs';
import { isRoad, isWalkable } from '../ways/kinds.mjs';
import { buildOn, findPlot } from './buildings.mjs';

const HUT_PASTURE_M = 290;
const HUT_TAGS = [
  [HUTS.tarn, { capacity: 64, opening_hours: 'Jun-Oct 07:00-22:00' }],
  [HUTS.near, { capacity: 18, opening_hours: 'We-Su 09:00-19:00' }],
  [HUTS.glacier, { capacity: 82, opening_hours: 'Jul-Sep 06:00-22:00' }],
  [HUTS.north, { capacity: 12, opening_hours: 'Tu-Su 10:00-20:00' }],
];

const near = (place, eastM = 0, northM = 0) =>
  advance(advance(pointOf(place), 0, eastM), QUARTER_TURN, northM);

const premises = (lengthM, widthM, kindTags) => (point, name, hours) => ({
  point,
  size: { lengthM, widthM },
  tags: { ...kindTags, name, opening_hours: hours },
});
const church = premises(34, 14, {
  building: 'church',
  amenity: 'place_of_worship',
  religion: 'christian',
});
const inn = premises(25, 15, { building: 'yes', amenity: 'restaurant', cuisine: 'regional' });
const cafe = premises(16, 12, { building: 'yes', amenity: 'cafe' });
const hotel = premises(36, 17, { building: 'hotel', tourism: 'hotel' });
const shop = premises(30, 20, { building: 'retail', shop: 'supermarket' });
const school = premises(40, 16, { building: 'school', amenity: 'school' });
const carPark = premises(60, 28, { amenity: 'parking', parking: 'surface' });

/** Each stands on the nearest vacant plot along a road. */
const PREMISES = [
  church(near(VILLAGES.main, -50, 30), 'St. Gertraud'),
  church(near(VILLAGES.lower, 30, 40), 'St. Nikolaus'),
  church(near(VILLAGES.upper, -40, -30), 'Mariä Schnee'),
  church(near(VILLAGES.side, -50, 20), 'St. Leonhard'),
  inn(near(VILLAGES.main, 70, 40), 'Gasthof Zum Goldenen Gamsbock', 'Tu-Su 11:00-22:00'),
  inn(near(VILLAGES.main, -190, -230), 'Tarnauer Bräustüberl', 'Mo-Sa 17:00-24:00; Su 10:00-22:00'),
  inn(near(VILLAGES.lower, -90, -70), 'Flößerwirt', 'We-Su 11:30-14:00,17:30-22:00'),
  inn(near(VILLAGES.upper, 80, 60), 'Weißacher Hof', 'Mo-Su 11:00-21:00'),
  inn(near(VILLAGES.side, 110, -20), 'Lärchenstube', 'Th-Mo 12:00-21:00'),
  inn(near(HAMLETS.lakeside, 60, 20), 'Fischerwirt am See', 'Apr-Oct Mo-Su 11:00-21:30'),
  cafe(near(VILLAGES.main, 170, -90), 'Café Süßer Winkel', 'Mo-Sa 07:00-18:00'),
  hotel(near(VILLAGES.main, -160, 260), 'Hotel Tarnsteinblick'),
  shop(near(VILLAGES.main, 260, 290), 'Dorfmarkt Tarnau', 'Mo-Sa 07:30-20:00'),
  school(near(VILLAGES.main, 20, -230), 'Grundschule Tarnau'),
  carPark(near(LIFT.bottom, -110, 170), 'Parkplatz Bergbahn'),
  carPark(near(CASTLE, 150, -560), 'Burgparkplatz'),
  carPark(near(VILLAGES.main, -440, -500), 'Wanderparkplatz Gamsbach'),
  carPark(near(VILLAGES.side, 400, -100), 'Parkplatz Talschluss'),
];

const spring = (point, name) => ({
  point,
  tags: { natural: 'spring', drinking_water: 'yes', name },
});
const viewpoint = (point, name) => ({ point, tags: { tourism: 'viewpoint', name } });
const shelter = (point, name) => ({
  point,
  tags: { amenity: 'shelter', shelter_type: 'basic_hut', name },
});
const fountain = (point, name) => ({ point, tags: { amenity: 'drinking_water', name } });

/** Each stands beside the nearest way. */
const WAYSIDE = [
  spring([-900, 800], 'Kaltes Bründl'),
  spring([-3650, 1080], 'Gamsquelle'),
  spring([-2300, 1550], 'Hirtenbrünnlein'),
  spring([400, -4450], 'Fernerquelle'),
  spring([2100, 1000], 'Hirschtränke'),
  spring([-1300, 5400], 'Jägerbründl'),
  spring([3600, -3000], 'Siebenquell'),
  viewpoint([-400, 1900], 'Seeblick'),
  viewpoint([400, -1750], 'Tarnauer Kanzel'),
  viewpoint([2100, -5300], 'Gletscherschau'),
  viewpoint([1300, 4200], 'Schöne Aussicht'),
  shelter([3060, -5300], 'Törlbiwak'),
  shelter([-3100, 4150], 'Schäferhüttl'),
  fountain(near(VILLAGES.main, -60, -90), 'Marktbrunnen'),
  fountain(near(VILLAGES.lower, 110, 110), 'Mühlbrunnen'),
];

/** Names on the land that belong to no one thing. */
const LOCALITIES = [
  ['Tarnsteinkar', [-4950, 2000]],
  ['Weißkar', [5600, -4300]],
  ['Bannwald', [-600, 2900]],
  ['Erlenau', [-2000, -1850]],
  ['Schattseite', [-1900, -3500]],
  ['Seeleite', [2800, 2000]],
  ['Großer Brand', [2000, 6200]],
  ['Im Öden Grund', [-6700, 4200]],
];

/**
 * Draws the points of interest.
 * @param {import('../site.mjs').Site} site
 * @param {import('../ways/network.mjs').Network} network
 */
export function drawSights(site, network) {
  const plotNear = (point, suits, size) =>
    findPlot(site, network.lineNear(point, suits), point, size);

  for (const [hut, tags] of HUT_TAGS) {
    site.mark(hut, { tourism: 'alpine_hut', ...tags });
    buildOn(site, plotNear(pointOf(hut), isWalkable, { lengthM: 22, widthM: 12 }), {
      building: 'yes',
    });
    site.clearAround(pointOf(hut), HUT_PASTURE_M);
  }
  site.mark(CASTLE, {
    historic: 'castle',
    castle_type: 'defensive',
    opening_hours: 'Apr-Oct Tu-Su 10:00-17:00',
  });
  drawCastle(site, pointOf(CASTLE));
  drawCampsite(site, pointOf(CAMPSITE));

  for (const { point, size, tags } of PREMISES) buildOn(site, plotNear(point, isRoad, size), tags);
  const summitInn = inn(near(LIFT.top, 60, 50), 'Kogelstube', 'Mo-Su 09:00-16:00');
  buildOn(site, plotNear(summitInn.point, isWalkable, summitInn.size), summitInn.tags);
  for (const { point, tags } of WAYSIDE)
    site.node(plotNear(point, isWalkable, { lengthM: 2, widthM: 2 }).point, tags);
  for (const [name, point] of LOCALITIES) site.node(point, { place: 'locality', name });
}

function drawCastle(site, middle) {
  const heading = 1.1;
  const corners = rectangle(middle, heading, 84, 58);
  site.way(site.chance.meander([...corners, corners[0]], 1, 0.12), { barrier: 'city_wall' });
  buildOn(
    site,
    { point: advance(middle, heading, 26), heading, lengthM: 14, widthM: 36 },
    { building: 'yes' },
  );
  buildOn(
    site,
    { point: advance(middle, heading + 2.5, 24), heading, lengthM: 12, widthM: 12 },
    { building: 'tower' },
  );
  site.clearAround(middle, 110);
}

function drawCampsite(site, middle) {
  const corners = rectangle(middle, 1.1, 190, 120);
  site.area([roundCorners([...corners, corners[0]], 1)], {
    tourism: 'camp_site',
    name: CAMPSITE.name,
    opening_hours: 'May-Sep 08:00-21:00',
  });
  site.claim([middle], 100);
  site.clearAround(middle, 250);
}
