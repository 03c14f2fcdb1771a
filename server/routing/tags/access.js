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
  destination: /\b(destination|customers|residents)\b/,
  discouraged: /\b(discouraged|use_sidepath)\b/,
  no: /\b(no|private|permit|dismount|agricultural|forestry|delivery|emergency|military|bus|psv)\b/,
});

const readValue = (text) => VALUES.find(([, pattern]) => pattern.test(text))?.[0];

/**
 * @param {import('@tarnway/core/routing/profiles/way').Mode} mode
 * @param {boolean} isUsuallyOpen Whether this kind of way or barrier lets the mode pass untagged.
 * @returns {import('@tarnway/core/routing/profiles/way').Access | undefined}
 */
export function readAccess(tags, mode, isUsuallyOpen) {
  for (const key of ACCESS_KEYS[mode]) {
    const access = tags[key] && readValue(tags[key]);
    if (!access) continue;
    // `access=yes` on a footway welcomes walkers, not cars.
    const isClosed = access === 'no' || (key === 'access' && !isUsuallyOpen);
    return isClosed ? undefined : access;
  }
  return isUsuallyOpen ? 'yes' : undefined;
}
