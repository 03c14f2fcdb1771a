import { PLACE_KINDS } from '@tarnway/core/places/kinds';

/** `[kind, key, values]`, where `*` is any value. The first rule that fits a place gives its kind. */
const RULES = [
  ['city', 'place', 'city'],
  ['town', 'place', 'town'],
  ['village', 'place', 'village'],
  ['hamlet', 'place', 'hamlet'],
  ['peak', 'natural', 'peak volcano hill'],
  ['hut', 'tourism', 'alpine_hut wilderness_hut'],
  ['castle', 'historic', 'castle fort'],
  ['castle', 'ruins', 'castle'],
  ['spring', 'natural', 'spring'],
  ['drinkingWater', 'amenity', 'drinking_water water_point'],
  ['shelter', 'amenity', 'shelter'],
  ['restaurant', 'amenity', 'restaurant biergarten'],
  ['cafe', 'amenity', 'cafe'],
  ['pub', 'amenity', 'pub'],
  ['fastFood', 'amenity', 'fast_food'],
  ['pass', 'natural', 'saddle'],
  ['pass', 'mountain_pass', 'yes'],
  ['waterfall', 'waterway', 'waterfall'],
  ['cave', 'natural', 'cave_entrance'],
  ['viewpoint', 'tourism', 'viewpoint'],
  ['campsite', 'tourism', 'camp_site caravan_site'],
  ['picnicSite', 'tourism', 'picnic_site'],
  ['foodShop', 'shop', 'supermarket convenience bakery greengrocer farm general'],
  ['bikeRepair', 'shop', 'bicycle'],
  ['bikeRepair', 'amenity', 'bicycle_repair_station'],
  ['toilets', 'amenity', 'toilets'],
  ['parking', 'amenity', 'parking'],

  ['district', 'place', 'suburb borough'],
  ['neighbourhood', 'place', 'neighbourhood quarter'],
  ['island', 'place', 'island islet'],
  ['river', 'waterway', 'river riverbank'],
  ['river', 'water', 'river'],
  ['stream', 'waterway', 'stream canal drain ditch'],
  ['stream', 'water', 'stream canal'],
  ['place', 'amenity', 'fountain'],
  ['lake', 'natural', 'water'],
  ['lake', 'landuse', 'reservoir'],
  ['glacier', 'natural', 'glacier'],
  ['reserve', 'leisure', 'nature_reserve'],
  ['reserve', 'boundary', 'protected_area national_park'],
  ['forest', 'landuse', 'forest'],
  ['forest', 'natural', 'wood'],
  ['park', 'leisure', 'park garden'],
  ['beach', 'natural', 'beach'],
  ['skiArea', 'landuse', 'winter_sports'],
  ['lift', 'aerialway', 'station cable_car gondola chair_lift mixed_lift'],
  ['lift', 'aerialway', 'drag_lift t-bar j-bar platter rope_tow magic_carpet'],
  ['airport', 'aeroway', 'aerodrome'],
  ['station', 'railway', 'station halt'],
  ['station', 'amenity', 'bus_station ferry_terminal'],
  ['busStop', 'highway', 'bus_stop'],
  ['busStop', 'railway', 'tram_stop'],
  ['fuel', 'amenity', 'fuel charging_station'],
  ['lodging', 'tourism', 'hotel guest_house hostel motel chalet apartment'],
  ['sight', 'tourism', 'attraction museum zoo theme_park'],
  ['worship', 'amenity', 'place_of_worship monastery'],
  ['hospital', 'amenity', 'hospital'],
  ['pharmacy', 'amenity', 'pharmacy'],
  ['street', 'highway', 'motorway trunk primary secondary tertiary unclassified residential'],
  ['street', 'highway', 'living_street pedestrian service road'],
  ['street', 'place', 'square'],
  ['trail', 'highway', 'path track footway cycleway bridleway steps via_ferrata'],
  ['piste', 'piste:type', '*'],
  ['route', 'route', 'hiking foot bicycle mtb running ski canoe'],
  ['historic', 'historic', '*'],
  ['landform', 'natural', 'ridge arete valley gorge cliff rock stone bare_rock scree'],
  ['landform', 'natural', 'mountain_range wetland heath grassland bay cape peninsula'],
  ['locality', 'place', 'locality isolated_dwelling farm'],
  ['shop', 'shop', '*'],
  ['place', 'amenity', '*'],
  ['place', 'leisure', '*'],
  ['place', 'office', '*'],
  ['place', 'craft', '*'],
  ['place', 'landuse', '*'],
  ['place', 'building', '*'],
  ['place', 'tourism', 'artwork gallery'],
  ['place', 'waterway', 'dam weir lock_gate'],
  ['place', 'man_made', 'tower bridge cross lighthouse observatory pier windmill watermill'],
].map(([kind, key, values]) => ({ kind, key, values: values.split(' ') }));

const WATER_SOURCES = [
  { key: 'amenity', values: ['fountain'] },
  { key: 'man_made', values: ['water_well', 'water_tap'] },
];

/** Every tag that can make a point of interest. */
export const POI_TAGS = [
  ...RULES.filter(({ kind }) => PLACE_KINDS[kind].category),
  ...WATER_SOURCES,
];

/** Of no use to a passer-by when they are private. A private castle is still a landmark. */
const FACILITIES = new Set(['parking', 'toilets', 'drinkingWater', 'shelter', 'picnicSite']);
const MUNICIPAL_LEVEL = 8;

/** Key, then value, to the rule's position. An element has far fewer tags than there are rules. */
const RULE_NUMBERS = new Map(RULES.map(({ key }) => [key, new Map()]));
RULES.forEach(({ key, values }, number) => {
  for (const value of values) RULE_NUMBERS.get(key).set(value, number);
});

function kindByRules(tags) {
  let first = RULES.length;
  for (const key in tags) {
    const numbers = RULE_NUMBERS.get(key);
    if (numbers) first = Math.min(first, numbers.get(tags[key]) ?? numbers.get('*') ?? first);
  }
  return RULES[first]?.kind;
}

function isDrinkingTap(tags) {
  if (tags.drinking_water !== 'yes') return false;
  return WATER_SOURCES.some(({ key, values }) => values.includes(tags[key]));
}

function administrativeKind(tags) {
  const level = Number(tags.admin_level);
  if (level === MUNICIPAL_LEVEL) return 'municipality';
  return level < MUNICIPAL_LEVEL ? 'region' : 'district';
}

function isBusShelter(tags) {
  const { shelter_type: type, highway, public_transport: transport, bus } = tags;
  return type === 'public_transport' || highway === 'bus_stop' || Boolean(transport ?? bus);
}

function isLeftOut(kind, tags) {
  if (kind === 'shelter' && isBusShelter(tags)) return true;
  return FACILITIES.has(kind) && (tags.access === 'private' || tags.access === 'no');
}

/** The key of PLACE_KINDS for an element's tags, or undefined if it is no place. */
export function kindOf(tags) {
  if (tags.boundary === 'administrative') return administrativeKind(tags);
  const kind = isDrinkingTap(tags) ? 'drinkingWater' : kindByRules(tags);
  return isLeftOut(kind, tags) ? undefined : kind;
}
