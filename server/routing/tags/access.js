/** For each mode, OpenStreetMap's access keys from the most to the least specific. */
const ACCESS_KEYS = {
  foot: ['foot', 'access'],
  bike: ['bicycle', 'vehicle', 'access'],
  car: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
  boat: ['canoe', 'boat', 'access'],
};

/** From the most to the least welcoming, since a tag may list several. */
const VALUES = Object.entries({
  designated: /\b(designated|official)\b/,
  yes: /\b(yes|permissive|public)\b/,
  destination: /\b(destination|customers?|residents)\b/,
  discouraged: /\b(discouraged|use_sidepath)\b/,
  no: /\b(no|private|permit|restricted|dismount|agricultural|forestry|delivery|emergency|military|bus|psv)\b/,
});

/** These say which vehicles may pass. Waymarked trails run over such ways. */
const ABOUT_VEHICLES = /^((agricultural|forestry|delivery);? ?)+$/;

const CLOSURE = /(^|;) *(no|private) *@/;
const ABOUT_LORRIES = /weight|length|height|width/;

function readValue(text, mode) {
  if (!text || (mode === 'foot' && ABOUT_VEHICLES.test(text))) return undefined;
  return VALUES.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Reads a key such as `vehicle:backward`, unless a more specific key overrules it. */
function qualifiedTag(qualifier) {
  const keys = Object.values(ACCESS_KEYS).flat();
  const qualified = new Map(keys.map((key) => [key, `${key}:${qualifier}`]));
  return (tags, mode) => {
    const key = ACCESS_KEYS[mode].find((one) => tags[qualified.get(one)] ?? tags[one]);
    return key && tags[qualified.get(key)];
  };
}

const DIRECTED_TAGS = { forward: qualifiedTag('forward'), backward: qualifiedTag('backward') };
const conditionalTag = qualifiedTag('conditional');

/** @param {'forward' | 'backward'} direction */
export const readDirectedAccess = (tags, mode, direction) =>
  readValue(DIRECTED_TAGS[direction](tags, mode), mode);

/** The modes that are shut out in some season or at some hours, or undefined for none. */
export function readClosures(tags) {
  const modes = Object.keys(ACCESS_KEYS).filter((mode) => {
    const condition = conditionalTag(tags, mode);
    return CLOSURE.test(condition) && !ABOUT_LORRIES.test(condition);
  });
  return modes.length > 0 ? modes : undefined;
}

/**
 * @param {import('@tarnway/core/routing/profiles/way').Mode} mode
 * @param {boolean} isUsuallyOpen Whether this kind of way or barrier lets the mode pass untagged.
 * @returns {import('@tarnway/core/routing/profiles/way').Access | undefined}
 */
export function readAccess(tags, mode, isUsuallyOpen) {
  for (const key of ACCESS_KEYS[mode]) {
    const access = readValue(tags[key], mode);
    if (!access) continue;
    // `access=yes` on a footway welcomes walkers, not cars.
    const isClosed = access === 'no' || (key === 'access' && !isUsuallyOpen);
    return isClosed ? undefined : access;
  }
  return isUsuallyOpen ? 'yes' : undefined;
}
