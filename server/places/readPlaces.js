import polylabel from 'polylabel';
import { bboxCenter, bboxContains, bboxOfLine, growBbox } from '@tarnway/core/geo/bbox';
import { polygonsContain } from '@tarnway/core/geo/polygon';
import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import { isAreaWay, readAreas } from '../region/areas/readAreas.js';
import { wayLines } from '../region/extract/wayLines.js';
import { indexBoxes } from './boxIndex.js';
import { describePlace } from './describePlace.js';
import { kindOf } from './kindOf.js';
import { layerShapeOf } from './layerShape.js';

/**
 * One element of the extract that has a name or is a point of interest.
 *
 * @typedef {object} MappedPlace
 * @property {string} osmId
 * @property {string} kind
 * @property {string} [name]
 * @property {string[]} otherNames
 * @property {number} lat A point on or inside it, like `lon`.
 * @property {number} lon
 * @property {number[]} bbox
 * @property {number | null} ele
 * @property {number} rank
 * @property {import('@tarnway/core/places/kinds').Poi} [poi]
 * @property {import('./layerShape.js').LayerShape} [shape]
 */

const NAME_KEY =
  /^((alt|old|official|short|loc|int|reg)_name(:[a-z]{2,3})?|name:[a-z]{2,3}(-\w+)?)$/;
/** The middle of an area is found to within this share of its width. */
const MIDDLE_PRECISION = 0.02;
const BESIDE_STOP_M = 15;

const isPlace = (kind, tags) => kind && (tags.name || PLACE_KINDS[kind].category);
const toCentimetre = (degrees) => Number(degrees.toFixed(7));

function middleOfLine(points, regionBbox) {
  const inside = points.filter(([lon, lat]) => bboxContains(regionBbox, { lat, lon }));
  const [lon, lat] = inside[Math.floor(inside.length / 2)] ?? points[0];
  return { lat, lon };
}

function middleOfPolygon(polygon, bbox) {
  const center = bboxCenter(bbox);
  if (polygonsContain([polygon], center)) return center;
  const [lon, lat] = polylabel(polygon, (bbox[2] - bbox[0]) * MIDDLE_PRECISION);
  return { lat, lon };
}

function* nodeElements({ nodes }) {
  for (let node = 0; node < nodes.count; node++) {
    if (!nodes.hasTags(node)) continue;
    const [lon, lat] = [nodes.lonOf(node), nodes.latOf(node)];
    const bbox = [lon, lat, lon, lat];
    yield { osmId: nodes.osmIdOf(node), tags: nodes.tagsOf(node), lat, lon, bbox };
  }
}

function* lineElements(extract) {
  const { ways, relations } = extract;

  function* along(elements, index, wayIndexes) {
    const points = wayIndexes.flatMap((way) => wayLines(extract, way).flat());
    if (points.length === 0) return;
    // A river or a road that a border follows is still a river or a road.
    const { boundary, ...tags } = elements.tagsOf(index);
    const middle = middleOfLine(points, extract.bbox);
    yield { osmId: elements.osmIdOf(index), tags, ...middle, bbox: bboxOfLine(points) };
  }

  for (let way = 0; way < ways.count; way++) {
    if (ways.tag(way, 'name') && !isAreaWay(ways, way)) yield* along(ways, way, [way]);
  }
  for (let relation = 0; relation < relations.count; relation++) {
    if (relations.tag(relation, 'type') !== 'route' || !kindOf(relations.tagsOf(relation)))
      continue;
    yield* along(
      relations,
      relation,
      relations.waysOf(relation).map(({ index }) => index),
    );
  }
}

function* areaElements(extract) {
  for (const area of readAreas(extract, (tags) => isPlace(kindOf(tags), tags))) {
    const [largest] = area.polygons;
    const bbox = bboxOfLine(largest[0]);
    const middle = middleOfPolygon(largest, bbox);
    const isInRegion = bboxContains(extract.bbox, middle);
    const { lat, lon } = isInRegion ? middle : middleOfLine(largest[0], extract.bbox);
    yield { ...area, lat: toCentimetre(lat), lon: toCentimetre(lon), bbox };
  }
}

function otherNamesOf(tags) {
  const keys = Object.keys(tags).filter((key) => NAME_KEY.test(key));
  return keys.flatMap((key) => tags[key].split(';')).filter((name) => name !== tags.name);
}

/**
 * A piece of a county's border does not tell on which side the county lies, unless the town that
 * it is named after bears out the guess.
 */
function isDoubtful({ isCut, tags, polygons }, kind, places) {
  if (!isCut || kind !== 'region') return false;
  const isItsTown = (place) => place.name === tags.name && ['city', 'town'].includes(place.kind);
  return !places.some((place) => isItsTown(place) && polygonsContain(polygons, place));
}

/** Many bus shelters are tagged as a bare shelter, and only the stop beside them gives them away. */
function createBusShelterTest({ nodes }) {
  const stops = [];
  for (let node = 0; node < nodes.count; node++) {
    if (nodes.hasTags(node) && nodes.tag(node, 'highway') === 'bus_stop') stops.push(node);
  }
  const stopsIn = indexBoxes(stops, (node) => bboxOfLine([[nodes.lonOf(node), nodes.latOf(node)]]));
  return ({ tags, bbox }, kind) =>
    kind === 'shelter' && !tags.shelter_type && stopsIn(growBbox(bbox, BESIDE_STOP_M)).length > 0;
}

/** @returns {MappedPlace[]} The places within the region's box. */
export function readPlaces(extract, terrain) {
  const places = [];
  const isAtBusStop = createBusShelterTest(extract);
  for (const read of [nodeElements, lineElements, areaElements]) {
    for (const element of read(extract)) {
      const { osmId, tags, lat, lon, bbox } = element;
      const kind = kindOf(tags);
      if (!isPlace(kind, tags) || !bboxContains(extract.fileBbox, element)) continue;
      if (isDoubtful(element, kind, places) || isAtBusStop(element, kind)) continue;
      const { ele, rank, poi } = describePlace({ osmId, kind, tags, lat, lon }, terrain);
      const shape = layerShapeOf(element, kind);
      const otherNames = otherNamesOf(tags);
      places.push({
        osmId,
        kind,
        name: tags.name,
        otherNames,
        lat,
        lon,
        bbox,
        ele,
        rank,
        poi,
        shape,
      });
    }
  }
  return places;
}
