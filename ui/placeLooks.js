import { ink } from './theme';

/** The Material icon of each kind of place that has its own. */
const KINDS_BY_ICON = {
  'location-city': ['city', 'town', 'district', 'neighbourhood'],
  'holiday-village': ['village', 'hamlet'],
  map: ['municipality', 'region'],
  terrain: ['peak', 'pass', 'landform', 'cave'],
  cabin: ['hut'],
  roofing: ['shelter'],
  'water-drop': ['spring'],
  'local-drink': ['drinkingWater'],
  castle: ['castle'],
  restaurant: ['restaurant'],
  'local-cafe': ['cafe'],
  'sports-bar': ['pub'],
  fastfood: ['fastFood'],
  visibility: ['viewpoint'],
  water: ['lake', 'river', 'stream', 'waterfall'],
  'rv-hookup': ['campsite'],
  deck: ['picnicSite'],
  'shopping-basket': ['foodShop', 'shop'],
  build: ['bikeRepair'],
  wc: ['toilets'],
  'local-parking': ['parking'],
  'ac-unit': ['glacier'],
  forest: ['forest', 'reserve', 'park'],
  'beach-access': ['beach', 'island'],
  'downhill-skiing': ['skiArea', 'lift', 'piste'],
  hiking: ['route', 'trail'],
  signpost: ['street'],
  home: ['address'],
  flight: ['airport'],
  train: ['station'],
  'directions-bus': ['busStop'],
  'local-gas-station': ['fuel'],
  hotel: ['lodging'],
  'photo-camera': ['sight'],
  'account-balance': ['historic', 'worship'],
  'local-hospital': ['hospital', 'pharmacy'],
};

const ICONS = new Map(
  Object.entries(KINDS_BY_ICON).flatMap(([icon, kinds]) => kinds.map((kind) => [kind, icon])),
);

const BOOKMARK_ICONS = { point: 'bookmark', polygon: 'material:pentagon' };

export function placeIcon({ kind, bookmark }) {
  return bookmark ? BOOKMARK_ICONS[bookmark.shape] : `material:${ICONS.get(kind) ?? 'place'}`;
}

/** The colour of a place's pin, if it is a bookmark or a point of interest. */
export const placeColor = ({ bookmark, poi }) => bookmark?.color ?? ink.pois[poi?.category];

export const CATEGORY_ICONS = {
  spring: placeIcon({ kind: 'spring' }),
  shelter: placeIcon({ kind: 'hut' }),
  peak: placeIcon({ kind: 'peak' }),
  castle: placeIcon({ kind: 'castle' }),
  restaurant: placeIcon({ kind: 'restaurant' }),
  other: placeIcon({ kind: 'place' }),
};
