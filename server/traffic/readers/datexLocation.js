import proj4 from 'proj4';
import { findAll, findFirst } from './xml.js';

/** Belgian Lambert 72, EPSG:31370, in which Flanders gives metres east and north. */
const lambert72 = proj4(
  '+proj=lcc +lat_0=90 +lon_0=4.36748666666667 +lat_1=51.1666672333333 +lat_2=49.8333339 ' +
    '+x_0=150000.013 +y_0=5400088.438 +ellps=intl +units=m ' +
    '+towgs84=-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747',
  'WGS84',
);

const COMPASS = 'north northEast east southEast south southWest west northWest'.split(' ');
const SLIP_ROADS = /SlipRoad|slipRoads|connectingCarriageway|parallelCarriageway/;
const DIRECTION_FIELDS = ['tpegDirection', 'tpegDirectionRoad', 'alertCDirectionCoded'];

function readLineString({ posList, '@srsName': system = '', '@srsDimension': axes }) {
  const dimension = axes === '3' ? 3 : 2;
  const numbers = posList.split(/\s+/).map(Number);
  return Array.from({ length: numbers.length / dimension }, (_, index) => {
    const [first, second] = [numbers[index * dimension], numbers[index * dimension + 1]];
    return system.endsWith('31370') ? lambert72.forward([first, second]) : [second, first];
  });
}

function pointIn(node) {
  const point = findFirst(node, 'pointCoordinates') ?? node;
  return [parseFloat(point.longitude), parseFloat(point.latitude)];
}

function linesOf(location) {
  const courses = findAll(location, 'gmlLineString');
  if (courses.length > 0) return courses.map(readLineString);
  const stretches = findAll(location, 'tpegLinearLocation');
  if (stretches.length > 0) return stretches.map(({ from, to }) => [pointIn(from), pointIn(to)]);
  return ['pointCoordinates', 'coordinatesForDisplay', 'locationForDisplay']
    .flatMap((name) => findAll(location, name))
    .slice(0, 1)
    .map((point) => [pointIn(point)]);
}

function headingOf(location) {
  // The Dutch feed has many more bearings of 0 than chance would give: it stands for "unknown".
  const bearing = Number(findFirst(location, 'bearing'));
  if (bearing > 0 && bearing <= 360) return bearing;
  const eighths = COMPASS.indexOf(findFirst(location, 'tpegDirection')?.replace('Bound', ''));
  return eighths < 0 ? undefined : 45 * eighths;
}

function roadOf(location) {
  const link = findAll(location, 'name').find(
    (name) => name.tpegOtherPointDescriptorType === 'linkName',
  );
  const road = link ?? findFirst(location, 'roadNumber') ?? findFirst(location, 'roadName');
  return typeof road === 'object' ? findFirst(road, 'value') : road;
}

function isSlipRoad(location) {
  const carriageways = findAll(location, 'carriageway').map((one) => one.carriageway ?? one);
  return carriageways.length > 0 && carriageways.every((name) => SLIP_ROADS.test(name));
}

/** The parts of a Notice that say where it is. */
export const readLocation = (location) => ({
  lines: linesOf(location),
  headingDeg: headingOf(location),
  isBothWays: DIRECTION_FIELDS.some((field) => /^both/.test(findFirst(location, field))),
  isSlipRoad: isSlipRoad(location),
  road: roadOf(location),
});
