import { flag, wordTable } from './values.js';

const SURFACES = wordTable({
  paved: 'paved asphalt concrete concrete:lanes concrete:plates paving_stones chipseal metal wood',
  cobbles: 'sett cobblestone unhewn_cobblestone cobblestone:flattened bricks grass_paver',
  gravel: 'compacted fine_gravel gravel pebblestone unpaved',
  ground: 'ground dirt earth grass mud sand clay woodchips',
  rock: 'rock stone scree bare_rock stepping_stones',
});
const TRACK_SURFACES = wordTable({
  paved: 'grade1',
  gravel: 'grade2 grade3',
  ground: 'grade4 grade5',
});
const UNKNOWN_UNLESS_TAGGED = new Set(['path', 'track']);
const USUAL_SURFACES = { viaFerrata: 'rock', ferry: 'water' };

const ROUGH_SMOOTHNESS = new Set(['very_bad', 'horrible', 'very_horrible', 'impassable']);
const ROUGH_SURFACES = new Set(['mud', 'sand', 'grass', 'rock', 'scree', 'unhewn_cobblestone']);

export function readSurface(tags, type) {
  const usual = UNKNOWN_UNLESS_TAGGED.has(type) ? 'unknown' : (USUAL_SURFACES[type] ?? 'paved');
  return {
    surface: SURFACES.get(tags.surface) ?? TRACK_SURFACES.get(tags.tracktype) ?? usual,
    isRough: flag(ROUGH_SMOOTHNESS.has(tags.smoothness) || ROUGH_SURFACES.has(tags.surface)),
  };
}
