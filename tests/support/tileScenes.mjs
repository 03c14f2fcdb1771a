// A map of small scenes to test tiles on, each drawn in the pixels of one zoom around its middle.
import { TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { longitudeScale, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@tarnway/core/geo/distance';
import { latToWorldY, lonToWorldX, worldXToLon, worldYToLat } from '@tarnway/core/geo/mercator';
import { worldPixels } from '@tarnway/server/tiles/tileView';

export const ZOOM = 16;
const WORLD = worldPixels(ZOOM);
const [FIRST_COLUMN, FIRST_ROW] = [34480, 22900];

/** Whole numbers are the corners where four tiles meet. */
const sceneAt = (column, row) => [
  (FIRST_COLUMN + column) * TILE_PIXELS,
  (FIRST_ROW + row) * TILE_PIXELS,
];
const degreesAt = ([x, y], right = 0, down = 0) => [
  worldXToLon((x + right) / WORLD),
  worldYToLat((y + down) / WORLD),
];

export const NORTH_WEST = sceneAt(0.5, 0.5);
const SOUTH_EAST = sceneAt(40, 24);
export const TOWN_IN_ONE_TILE = sceneAt(2.5, 2.5);
export const TOWN_ON_FOUR_TILES = sceneAt(6, 3);
export const CROSSINGS = sceneAt(9.5, 2.5);
export const CLEARING = sceneAt(11.5, 2.5);
export const TRAILS = sceneAt(13.5, 2.5);
export const CYCLEWAYS = sceneAt(15.5, 2.5);
export const PEAK = sceneAt(17.5, 2.5);
export const HILLSIDE = sceneAt(26, 4);
export const COAST = sceneAt(10.5, 20.5);
export const OPEN_SEA = sceneAt(30.5, 22.5);
export const RAMPS = [28, 32, 37, 42, 47].flatMap((angleDeg, index) =>
  [0, 1].map((axis) => ({ angleDeg, axis, scene: sceneAt(3.5 + 4 * index, 10.5 + 4 * axis) })),
);

/** What a walker must find on the map, each as a level line or a flat area through its scene. */
export const SAMPLES = [
  { waterway: 'stream' },
  { waterway: 'stream', intermittent: 'yes' },
  { waterway: 'river' },
  { natural: 'cliff' },
  { natural: 'scree', area: 'yes' },
  { natural: 'glacier', area: 'yes' },
  { highway: 'via_ferrata' },
  { highway: 'track' },
  { highway: 'track', tracktype: 'grade5' },
  { highway: 'steps' },
  { aerialway: 'chair_lift' },
  { aerialway: 't-bar' },
  { railway: 'rail' },
].map((tags, index) => ({ tags, scene: sceneAt(2.5, 5 + index / 8) }));

/** `'0,0 40,-20'` is two points, as steps right and down from the scene's middle. */
function penAt(sketch, scene) {
  const read = (points) =>
    points.split(' ').map((xy) => degreesAt(scene, ...xy.split(',').map(Number)));
  return {
    node: (point, tags) => sketch.node(read(point)[0], tags),
    way: (points, tags) => sketch.way(read(points), tags),
    area: (rings, tags) => sketch.area(rings.map(read), tags),
    route: (ref, tags) => sketch.relation([{ type: 'way', ref }], { type: 'route', ...tags }),
  };
}

function drawTown({ node, way, area }) {
  area(['-170,-90 150,-120 120,130 -140,100'], { landuse: 'forest' });
  area(['90,-40 190,-30 170,50'], { natural: 'water' });
  way('-180,-170 20,-10 170,180', { highway: 'path', sac_scale: 'mountain_hiking' });
  way('-110,130 110,170', { highway: 'residential', name: 'Äußere Gasse' });
  // The second name loses to the first, and so must not bar the third, in any of the tiles.
  node('-30,-20', { place: 'village', name: 'Oberau', population: '900' });
  node('-28,-18', { place: 'village', name: 'Mitterau', population: '500' });
  node('20,32', { place: 'village', name: 'Unterau', population: '100' });
}

function drawCrossings({ way }) {
  way('-200,0 200,0', { highway: 'primary' });
  way('-100,-60 -100,60', { highway: 'residential', bridge: 'yes', layer: '1' });
  way('0,-60 0,60', { highway: 'residential' });
  way('100,-60 100,60', { highway: 'motorway', tunnel: 'yes', layer: '-1' });
}

function drawTrails({ way, route }) {
  way('-200,-100 200,-100', { highway: 'path', sac_scale: 'hiking' });
  way('-200,-50 200,-50', { highway: 'path', sac_scale: 'demanding_mountain_hiking' });
  way('-200,0 200,0', { highway: 'path', sac_scale: 'demanding_alpine_hiking' });
  route(way('-200,100 200,100', { highway: 'path' }), {
    route: 'hiking',
    'osmc:symbol': 'blue:white:blue_bar',
  });
}

function drawCycleways({ way, route }) {
  way('-200,-100 200,-100', { highway: 'cycleway', surface: 'asphalt' });
  way('-200,-50 200,-50', { highway: 'cycleway', surface: 'gravel' });
  route(way('-200,100 200,100', { highway: 'cycleway' }), { route: 'bicycle', network: 'ncn' });
}

function drawCoast({ way }) {
  way('-6000,0 0,0', { natural: 'coastline' });
  way('0,0 16000,0', { natural: 'coastline' });
  way('-40,100 -40,180 40,180 40,100 -40,100', { natural: 'coastline' });
}

function draw(sketch) {
  drawTown(penAt(sketch, TOWN_IN_ONE_TILE));
  drawTown(penAt(sketch, TOWN_ON_FOUR_TILES));
  drawCrossings(penAt(sketch, CROSSINGS));
  drawTrails(penAt(sketch, TRAILS));
  drawCycleways(penAt(sketch, CYCLEWAYS));
  drawCoast(penAt(sketch, COAST));
  for (const { tags, scene } of SAMPLES) {
    penAt(sketch, scene).way(tags.area ? '-90,-9 90,-9 90,9 -90,9 -90,-9' : '-90,0 90,0', tags);
  }
  const square = (half) => `-${half},-${half} ${half},-${half} ${half},${half} -${half},${half}`;
  penAt(sketch, CLEARING).area([square(20)], { natural: 'water' });
  penAt(sketch, CLEARING).area([square(200), square(80)], { landuse: 'forest' });
  penAt(sketch, PEAK).node('0,0', { natural: 'peak', name: 'Hochkogel', ele: '2104' });
}

/** Level, but for one round hill and the ramps, which rise to the east or to the south. */
function heightAt(lon, lat) {
  const [x, y] = [lonToWorldX(lon) * WORLD, latToWorldY(lat) * WORLD];
  const ramp = RAMPS.find(
    ({ scene }) => Math.max(Math.abs(x - scene[0]), Math.abs(y - scene[1])) < 1000,
  );
  if (!ramp)
    return (
      505 +
      600 * Math.exp(-((x - HILLSIDE[0] + 400) ** 2 + (y - HILLSIDE[1] + 300) ** 2) / 700 ** 2)
    );
  const metresPerPixel = (360 * METRES_PER_DEGREE * longitudeScale(lat)) / WORLD;
  const alongM = ([x, y][ramp.axis] - ramp.scene[ramp.axis]) * metresPerPixel;
  return 2000 + alongM * Math.tan(ramp.angleDeg * RADIANS_PER_DEGREE);
}

const [west, north] = degreesAt(NORTH_WEST);
const [east, south] = degreesAt(SOUTH_EAST);

/** @type {import('./testRegion.mjs').RegionPlan} */
export const REGION = { bbox: [west, south, east, north], draw, heightAt };
