import { isSet } from '../../routing/tags/values.js';
import { tagTable } from './tagValues.js';

const area = (kind, zoom) => ({ kind, zoom });

export const SEA = area('water', 6);
const BUILDING = area('building', 14);
const PLAZA = area('plaza', 14);

const coverOf = tagTable([
  ['natural', 'water', area('water', 6)],
  ['natural', 'glacier', area('glacier', 6)],
  ['natural', 'wood', area('forest', 6)],
  ['natural', 'scrub', area('scrub', 8)],
  ['natural', 'heath fell tundra', area('heath', 8)],
  ['natural', 'grassland', area('meadow', 8)],
  ['natural', 'bare_rock rock', area('rock', 8)],
  ['natural', 'scree shingle blockfield', area('scree', 8)],
  ['natural', 'sand beach dune', area('sand', 10)],
  ['natural', 'wetland mud', area('wetland', 10)],
  ['waterway', 'riverbank dock', area('water', 6)],
  ['leisure', 'park garden golf_course', area('park', 10)],
  ['leisure', 'pitch playground', area('pitch', 14)],
  ['leisure', 'swimming_pool', area('water', 16)],
  ['landuse', 'reservoir basin', area('water', 6)],
  ['landuse', 'forest', area('forest', 6)],
  ['landuse', 'meadow grass', area('meadow', 8)],
  ['landuse', 'village_green recreation_ground', area('park', 10)],
  ['landuse', 'farmland greenhouse_horticulture', area('farmland', 8)],
  ['landuse', 'orchard plant_nursery allotments', area('orchard', 10)],
  ['landuse', 'vineyard', area('vineyard', 10)],
  ['landuse', 'residential farmyard', area('residential', 6)],
  ['landuse', 'industrial commercial retail railway port construction', area('industrial', 6)],
  ['landuse', 'quarry landfill', area('scree', 10)],
  ['landuse', 'cemetery', area('cemetery', 12)],
  ['amenity', 'grave_yard', area('cemetery', 12)],
  ['amenity', 'school university college hospital', area('campus', 13)],
  ['amenity', 'parking', area('parking', 15)],
  ['aeroway', 'apron', area('parking', 11)],
  ['tourism', 'camp_site', area('park', 13)],
  ['man_made', 'pier breakwater groyne', area('pier', 13)],
]);

const isBuried = (tags) =>
  tags.location === 'underground' || tags.parking === 'underground' || isSet(tags.tunnel);

const isPlaza = (tags) =>
  (tags.highway === 'pedestrian' || tags.highway === 'footway') &&
  (tags.area === 'yes' || tags.type === 'multipolygon');

/** @returns {import('./feature.js').Traits | undefined} */
export function classifyArea(tags) {
  if (isBuried(tags)) return undefined;
  if (isSet(tags.building)) return BUILDING;
  return isPlaza(tags) ? PLAZA : coverOf(tags);
}

export const isReserve = (tags) =>
  tags.leisure === 'nature_reserve' || tags.boundary === 'national_park';
