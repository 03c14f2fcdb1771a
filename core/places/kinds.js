/**
 * @typedef {object} Poi A point of interest, as `GET /pois` answers it.
 * @property {string} osmId Such as `node/123`.
 * @property {string} name The kind's label where the place has no name; `tags.name` is then absent.
 * @property {keyof POI_CATEGORIES} category
 * @property {keyof PLACE_KINDS} kind
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} ele Metres above sea level.
 * @property {number} rank From 0 to 100. The higher one matters more.
 * @property {number} [clearZoom] Below this zoom its pin would cover a name on the map.
 * @property {Record<string, string>} tags
 *
 * @typedef {object} SearchHit A place, as `GET /search` answers it.
 * @property {string} name
 * @property {number} lat
 * @property {number} lon
 * @property {keyof PLACE_KINDS} kind
 * @property {string} osmId
 * @property {number} [ele]
 * @property {string} [locality] The town or village that it belongs to.
 * @property {number} [distanceM] From `near`.
 * @property {string} [shapeId] For `GET /shapes/:id`.
 * @property {Poi} [poi]
 */

export const POI_CATEGORIES = {
  spring: { label: 'Water' },
  shelter: { label: 'Shelters' },
  peak: { label: 'Peaks' },
  castle: { label: 'Castles' },
  restaurant: { label: 'Food' },
  other: { label: 'Other' },
};

/**
 * Every kind of place. `importance` is what it matters to someone outdoors, and those with a
 * `category` are the points of interest. `aliases` are more words that people search them by.
 */
export const PLACE_KINDS = {
  city: { label: 'City', importance: 90 },
  town: { label: 'Town', importance: 80 },
  village: { label: 'Village', importance: 72 },
  hamlet: { label: 'Hamlet', importance: 52 },
  district: { label: 'District', importance: 55 },
  neighbourhood: { label: 'Neighbourhood', importance: 42 },
  locality: { label: 'Locality', importance: 34 },
  municipality: { label: 'Municipality', importance: 62 },
  region: { label: 'Administrative area', importance: 58 },

  peak: { label: 'Peak', importance: 56, category: 'peak', aliases: 'summit' },
  hut: { label: 'Mountain hut', importance: 64, category: 'shelter' },
  shelter: { label: 'Shelter', importance: 40, category: 'shelter' },
  spring: { label: 'Spring', importance: 42, category: 'spring', aliases: 'water' },
  drinkingWater: { label: 'Drinking water', importance: 38, category: 'spring' },
  castle: { label: 'Castle', importance: 60, category: 'castle' },
  restaurant: { label: 'Restaurant', importance: 32, category: 'restaurant' },
  cafe: { label: 'Café', importance: 26, category: 'restaurant' },
  pub: { label: 'Pub', importance: 24, category: 'restaurant' },
  fastFood: { label: 'Fast food', importance: 22, category: 'restaurant' },
  pass: { label: 'Pass', importance: 50, category: 'other' },
  viewpoint: { label: 'Viewpoint', importance: 44, category: 'other' },
  waterfall: { label: 'Waterfall', importance: 44, category: 'other' },
  cave: { label: 'Cave', importance: 34, category: 'other' },
  campsite: { label: 'Campsite', importance: 46, category: 'other', aliases: 'camping' },
  picnicSite: { label: 'Picnic site', importance: 28, category: 'other' },
  foodShop: {
    label: 'Food shop',
    importance: 25,
    category: 'other',
    aliases: 'supermarket groceries',
  },
  bikeRepair: { label: 'Bike repair', importance: 25, category: 'other' },
  toilets: { label: 'Toilets', importance: 22, category: 'other' },
  parking: { label: 'Parking', importance: 18, category: 'other' },

  lake: { label: 'Lake', importance: 52 },
  river: { label: 'River', importance: 58 },
  stream: { label: 'Stream', importance: 30 },
  glacier: { label: 'Glacier', importance: 54 },
  forest: { label: 'Forest', importance: 40 },
  reserve: { label: 'Nature reserve', importance: 50 },
  park: { label: 'Park', importance: 38 },
  island: { label: 'Island', importance: 52 },
  beach: { label: 'Beach', importance: 46 },
  landform: { label: 'Natural feature', importance: 38 },
  skiArea: { label: 'Ski area', importance: 50 },
  lift: { label: 'Lift', importance: 42 },
  piste: { label: 'Piste', importance: 28 },
  route: { label: 'Waymarked route', importance: 34 },
  trail: { label: 'Trail', importance: 28 },

  street: { label: 'Street', importance: 30 },
  address: { label: 'Address', importance: 30 },
  airport: { label: 'Airport', importance: 58 },
  station: { label: 'Station', importance: 48 },
  busStop: { label: 'Bus or tram stop', importance: 18 },
  fuel: { label: 'Fuel or charging', importance: 22, aliases: 'petrol' },
  lodging: { label: 'Place to stay', importance: 32, aliases: 'hotel hostel' },
  sight: { label: 'Sight', importance: 46 },
  historic: { label: 'Historic site', importance: 28 },
  worship: { label: 'Place of worship', importance: 32 },
  hospital: { label: 'Hospital', importance: 44 },
  pharmacy: { label: 'Pharmacy', importance: 20 },
  shop: { label: 'Shop', importance: 14 },
  place: { label: 'Place', importance: 14 },
  coordinates: { label: 'Coordinates', importance: 0 },
};
