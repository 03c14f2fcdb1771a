import { readAccess, readClosures } from './access.js';
import { isSet, readLevel, wordTable } from './values.js';

const WATER_TYPES = wordTable({ river: 'river stream', canal: 'canal' });
const LAKE_WATERS = new Set([undefined, 'lake', 'reservoir', 'pond', 'lagoon', 'oxbow']);

export const PORTAGE = { kind: 'portage', type: 'portage', surface: 'unknown', boat: 'yes' };

function isPortage(tags) {
  const isNamedSo = [tags.canoe, tags.waterway].includes('portage');
  return isNamedSo || tags.whitewater === 'portage_way' || isSet(tags.portage);
}

/** @returns {import('@tarnway/core/routing/profiles/way').Way | null} Null if closed to boats. */
export function readWaterWay(tags) {
  const kind = tags.waterway;
  if (isPortage(tags)) return PORTAGE;
  if (!WATER_TYPES.has(kind)) return null;
  const whitewater = readLevel(tags['whitewater:section_grade'] ?? tags.rapids) || undefined;
  // A stream, or a bed that falls dry, is too shallow unless paddlers have mapped it.
  const isDeep = kind !== 'stream' && !isSet(tags.intermittent);
  const boat = readAccess(tags, 'boat', isDeep || whitewater > 0);
  if (!boat) return null;
  return {
    kind,
    type: WATER_TYPES.get(kind),
    surface: 'water',
    boat,
    closedAtTimesTo: readClosures(tags),
    whitewater,
    isLock: isSet(tags.lock),
    isTunnel: isSet(tags.tunnel),
  };
}

export function isLake(tags) {
  const isWater = tags.natural === 'water' || tags.landuse === 'reservoir';
  return isWater && LAKE_WATERS.has(tags.water) && !tags.waterway;
}

/** @param {import('@tarnway/core/geo/polygon').Polygon} shore */
export function readLake(tags, shore) {
  const boat = readAccess(tags, 'boat', !isSet(tags.intermittent));
  return { kind: 'lake', type: 'lake', surface: 'water', boat, shore };
}
