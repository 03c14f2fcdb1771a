/**
 * @typedef {object} Build How a kind of way is fitted to the ground.
 * @property {number} grade The rise per metre at which it likes to climb.
 * @property {number} swingM How far it swings from the direct line: half a switchback's width.
 * @property {number} hairpinM The detour that it takes to save one hairpin.
 * @property {number} bendM The length of its bends.
 * @property {number} wobble How unevenly it runs, as a share of `bendM`.
 * @property {(tags: object) => boolean} joins The ways that its loose ends may meet.
 * @property {number} [uphillToll] The detour that it takes to save a metre of ascent.
 * @property {number} [clearingM] How far to each side trees are felled.
 */

const ROADS = ['primary', 'tertiary', 'unclassified', 'residential', 'service'];

export const isRoad = ({ highway }) => ROADS.includes(highway);
export const isRideable = (tags) =>
  isRoad(tags) || tags.highway === 'track' || tags.highway === 'cycleway';
export const isWalkable = ({ highway }) => highway !== undefined && highway !== 'via_ferrata';
const isPiste = (tags) => 'piste:type' in tags;

const HIGHWAY = { grade: 0.05, swingM: 350, hairpinM: 900, bendM: 320, wobble: 0, joins: isRoad };
const LANE = { grade: 0.09, swingM: 330, hairpinM: 300, bendM: 120, wobble: 0, joins: isRoad };
const TRACK = {
  grade: 0.11,
  swingM: 330,
  hairpinM: 220,
  bendM: 200,
  wobble: 0.08,
  joins: isRideable,
};
const TRAIL = {
  grade: 0.22,
  swingM: 95,
  hairpinM: 22,
  bendM: 130,
  wobble: 0.13,
  joins: isWalkable,
};
const SCRAMBLE = { ...TRAIL, grade: 0.34, swingM: 60 };
const CLIMB = { ...TRAIL, grade: 0.9, swingM: 60 };
const SKI_TRACK = { swingM: 260, hairpinM: 400, bendM: 300, wobble: 0.08, joins: isPiste };
const PISTE = { ...SKI_TRACK, grade: 0.45, wobble: 0.03, uphillToll: 60, clearingM: 42 };

const kind = (build, tags) => ({ build, tags });
const paved = (highway, maxspeed) => ({ highway, maxspeed, surface: 'asphalt' });
const path = (grade, surface) => ({ highway: 'path', sac_scale: grade, surface });
const singleTrail = (grade) => ({
  highway: 'path',
  bicycle: 'designated',
  'mtb:scale': grade,
  surface: 'dirt',
});
const downhill = (difficulty) => ({ 'piste:type': 'downhill', 'piste:difficulty': difficulty });

export const MAIN_ROAD = kind(HIGHWAY, paved('primary', 70));
export const SIDE_ROAD = kind(LANE, paved('tertiary', 60));
export const COUNTRY_LANE = kind(LANE, paved('unclassified', 50));
export const ACCESS_ROAD = kind(TRACK, paved('service'));
export const CYCLEWAY = kind(
  { ...TRACK, grade: 0.05, swingM: 160, hairpinM: 400 },
  { ...paved('cycleway'), foot: 'designated', segregated: 'no' },
);
export const FOREST_ROAD = kind(TRACK, {
  highway: 'track',
  tracktype: 'grade2',
  surface: 'compacted',
  motor_vehicle: 'forestry',
});
export const CART_TRACK = kind(
  { ...TRACK, grade: 0.14 },
  { highway: 'track', tracktype: 'grade4', surface: 'ground' },
);
export const T1 = kind({ ...TRAIL, grade: 0.15, hairpinM: 60 }, path('hiking', 'fine_gravel'));
export const T2 = kind(TRAIL, path('mountain_hiking', 'ground'));
export const T3 = kind({ ...TRAIL, grade: 0.27 }, path('demanding_mountain_hiking', 'ground'));
export const T4 = kind(SCRAMBLE, path('alpine_hiking', 'rock'));
export const FERRATA = kind(CLIMB, { highway: 'via_ferrata', via_ferrata_scale: 3 });
export const S1 = kind({ ...TRAIL, grade: 0.13, swingM: 130 }, singleTrail(1));
export const S2 = kind({ ...TRAIL, grade: 0.18, swingM: 110 }, singleTrail(2));
export const BLUE_PISTE = kind(PISTE, downhill('easy'));
export const RED_PISTE = kind(PISTE, downhill('intermediate'));
export const BLACK_PISTE = kind(PISTE, downhill('advanced'));
export const SKI_TOUR = kind({ ...SKI_TRACK, grade: 0.25 }, { 'piste:type': 'skitour' });
export const NORDIC_TRAIL = kind(
  { ...SKI_TRACK, grade: 0.05 },
  { 'piste:type': 'nordic', 'piste:grooming': 'classic+skating' },
);
