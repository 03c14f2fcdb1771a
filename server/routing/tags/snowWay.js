import { readAccess } from './access.js';
import { isSet, readOneway, wordTable } from './values.js';

const PISTE_TYPES = wordTable({
  piste: 'downhill connection',
  nordic: 'nordic',
  skiTour: 'skitour',
});
const PISTE_LEVELS = wordTable(
  { 1: 'novice', 2: 'easy', 3: 'intermediate', 4: 'advanced', 5: 'expert', 6: 'freeride extreme' },
  Number,
);
const LIFT_FAMILIES = wordTable({
  cabin: 'cable_car gondola mixed_lift',
  chair: 'chair_lift',
  drag: 'drag_lift t-bar j-bar platter rope_tow magic_carpet',
});

/** Nobody rides a drag lift down, whatever its tags say. A chair lift has to allow it. */
function carriesDown(family, oneway) {
  return family === 'cabin' ? !oneway : family === 'chair' && oneway === 0;
}

function readLift(tags, family) {
  return {
    kind: 'lift',
    type: 'lift',
    surface: 'unknown',
    foot: readAccess({ access: tags.access }, 'foot', true),
    oneway: carriesDown(family, readOneway(tags.oneway)) ? undefined : 1,
  };
}

function readPiste(tags, kind) {
  // Where a piste follows a road, `oneway` and `access` speak of the road.
  const own = tags.highway ? {} : tags;
  const oneway = readOneway(tags['piste:oneway'] ?? own.oneway) ?? Number(kind === 'downhill');
  return {
    kind,
    type: PISTE_TYPES.get(kind),
    surface: 'snow',
    foot: readAccess({ access: own.access }, 'foot', !isSet(tags['piste:abandoned'])),
    oneway: oneway || undefined,
    piste: PISTE_LEVELS.get(tags['piste:difficulty']),
    isTunnel: isSet(tags.tunnel),
    isBridge: isSet(tags.bridge),
  };
}

/** @returns {import('@tarnway/core/routing/profiles/way').Way | null} A lift or a piste. */
export function readSnowWay(tags) {
  const family = LIFT_FAMILIES.get(tags.aerialway);
  if (family) return readLift(tags, family);
  const kind = tags['piste:type']?.split(';').find((one) => PISTE_TYPES.has(one));
  return kind ? readPiste(tags, kind) : null;
}
