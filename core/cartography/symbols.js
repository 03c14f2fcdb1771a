// How things look on the map. The server's styles draw with these and the app's legends show them,
// so the two cannot drift apart. Lengths are in points, as they are at zoom 15.

const TRAIL = '#9A2A12';
const ALPINE_TRAIL = '#1F2A6B';
const TRACK = '#80633F';
const TOPO_INK = '#2B2723';

export const WAYMARK_COLORS = {
  red: '#D62839',
  blue: '#2F52C9',
  green: '#1F9A45',
  yellow: '#EDB200',
  orange: '#F07C00',
  purple: '#9440B8',
  brown: '#8A5A2B',
  black: '#4A4A4A',
};

/** SVG paths that fill about 10 × 10 around (0, 0). Holes turn against their outlines. */
export const SYMBOL_PATHS = {
  dot: 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z',
  peak: 'M0 -5L5 3.6H-5Z',
  pass: 'M-4 -5Q1.5 0 -4 5L-5 4Q-1.4 0 -5 -4ZM4 -5Q-1.5 0 4 5L5 4Q1.4 0 5 -4Z',
  hut: 'M0 -5L5.5 0H4V4.5H1.1V1H-1.1V4.5H-4V0H-5.5Z',
  castle: 'M-4.5 -5H-2.5V-3.2H-1V-5H1V-3.2H2.5V-5H4.5V-1.5L3.3 -.5V5H1V2H-1V5H-3.3V-.5L-4.5 -1.5Z',
  church: 'M-.9 -5H.9V-2.6H3.3V-.8H.9V5H-.9V-.8H-3.3V-2.6H-.9Z',
  worship: 'M0 -5L.8 -3Q4 -2 4 1.5V4.5H-4V1.5Q-4 -2 -.8 -3Z',
  tower: 'M-3 -5H3V-2H1.5L3 5H1L0 1L-1 5H-3L-1.5 -2H-3Z',
  cave: 'M-5 4V1a5 5 0 0 1 10 0V4H2.4V1a2.4 2.4 0 0 0 -4.8 0V4Z',
  waterfall: 'M-4.5 -4.5H4.5V2H2.8V-2.5H.85V5H-.85V-2.5H-2.8V3H-4.5Z',
  station: 'M-5 -5H5V5H-5ZM-2 -2V2H2V-2Z',
  airport:
    'M0 -5L.9 -4V-1.6L5 1V2.2L.9 1V3.2L2.2 4.2V5L0 4.5L-2.2 5V4.2L-.9 3.2V1L-5 2.2V1L-.9 -1.6V-4Z',
  arrow: 'M-5 -.5H1.5V-2L5 0L1.5 2V.5H-5Z',
};

const trailsIn = (walking, alpine, weight) => ({
  ungradedTrail: { color: walking, width: weight - 0.4, dash: [4, 1.8] },
  easyTrail: { color: walking, width: weight, dash: [7, 1.6] },
  mountainTrail: { color: walking, width: weight, dash: [3, 1.8] },
  exposedTrail: { color: walking, width: weight + 0.2, dash: [1.5, 1.6] },
  alpineTrail: { color: alpine, width: weight + 0.2, dash: [4.5, 2, 1.5, 2] },
  hardAlpineTrail: { color: alpine, width: weight + 0.3, dash: [1.5, 3.2] },
});

const tracksIn = (color) => ({
  firmTrack: { color, width: 1.25 },
  roughTrack: { color, width: 1.25, dash: [9, 2] },
  faintTrack: { color, width: 1, dash: [7, 2, 2, 2] },
});

const ROAD_WIDTHS = {
  motorway: 6,
  primary: 5.8,
  secondary: 5.2,
  tertiary: 4.6,
  street: 3.4,
  service: 2,
};

/** @param {Record<keyof typeof ROAD_WIDTHS, [string, string]>} colors A road's own and its casing's. */
const roadsIn = (colors, scale = 1) =>
  Object.fromEntries(
    Object.entries(colors).map(([road, [color, casing]]) => [
      road,
      { color, casing, width: ROAD_WIDTHS[road] * scale },
    ]),
  );

/** What all bases draw alike. */
export const COMMON = {
  rail: { color: '#FFFFFF', casing: '#5F5F66', width: 1.1, dash: [6, 6] },
  lift: { color: '#2E2E38', width: 0.8, ticks: { width: 4.5, dash: [1, 13] } },
  ferrata: { color: '#1B1B1B', width: 0.9, ticks: { width: 4.5, dash: [0.9, 2.6] } },
  cliff: { color: '#75706A', width: 0.7, ticks: { width: 2.2, dash: [0.8, 2], offset: 1.1 } },
  border: { color: '#8E5A9C', width: 1.1, dash: [8, 2.5, 1.5, 2.5] },
  reserve: { color: '#3E9150', width: 3, opacity: 0.3 },
};

export const OUTDOOR = {
  ...trailsIn(TRAIL, ALPINE_TRAIL, 1.25),
  ...tracksIn(TRACK),
  ...roadsIn({
    motorway: ['#F0A05A', '#A3612A'],
    primary: ['#FACB72', '#A87C2E'],
    secondary: ['#FCEB9A', '#9C8B42'],
    tertiary: ['#FFFBE0', '#8C8570'],
    street: ['#FFFFFF', '#918B80'],
    service: ['#FFFFFF', '#9C968B'],
  }),
  waymark: { width: 1.5, opacity: 0.85 },
  stream: { color: '#4F9FD1', width: 1 },
  contour: { color: '#94703C', width: 0.8 },
  land: {
    ground: '#F2F1E2',
    forest: '#B7D7A0',
    scrub: '#CFE2B0',
    heath: '#E0E5C0',
    meadow: '#E4EFC8',
    farmland: '#F5F1D6',
    orchard: '#DCEBBE',
    park: '#CFE8B8',
    rock: '#DEDBD7',
    scree: '#ECE9E3',
    sand: '#F7EBC4',
    glacier: '#EAF6FC',
    wetland: '#D6E9D6',
    residential: '#EBE4DA',
    industrial: '#E3DEE0',
    water: '#A8D2EC',
    building: '#C2B7AB',
  },
};

export const PISTES = {
  novice: { color: '#2FA85A', width: 7, opacity: 0.25 },
  easy: { color: '#4468E0', width: 7, opacity: 0.22 },
  intermediate: { color: '#DB3550', width: 7, opacity: 0.2 },
  advanced: { color: '#1C1C24', width: 7, opacity: 0.24 },
  ungraded: { color: '#8A7FA8', width: 7, opacity: 0.24 },
  tour: { color: '#F07C00', width: 4, opacity: 0.45, dash: [8, 4] },
  nordic: { color: '#00A5B0', width: 2, opacity: 0.4 },
};

export const TOPOGRAPHIC = {
  ...trailsIn(TOPO_INK, TOPO_INK, 0.95),
  ...tracksIn('#4D463E'),
  ...roadsIn(
    {
      motorway: ['#E8B184', '#4D463E'],
      primary: ['#F0CFA0', '#4D463E'],
      secondary: ['#F7EBB8', '#4D463E'],
      tertiary: ['#FFFFFF', '#4D463E'],
      street: ['#FFFFFF', '#68615A'],
      service: ['#FFFFFF', '#7D766E'],
    },
    0.85,
  ),
  stream: { color: '#3C8DC0', width: 1 },
  contour: { color: '#A5672B', width: 0.95 },
  land: {
    ground: '#F5F2E7',
    forest: '#CFE0BA',
    scrub: '#E6EED4',
    orchard: '#F1F4E0',
    park: '#E9F0D9',
    rock: '#E8E5E0',
    scree: '#F0EDE6',
    sand: '#F8F0D6',
    glacier: '#EDF7FC',
    wetland: '#EAF2EA',
    residential: '#EAE4D9',
    industrial: '#EBE7E3',
    water: '#C2E0F0',
    building: '#857D75',
  },
};

export const CYCLING = {
  ...roadsIn({
    motorway: ['#CFC8C8', '#948B8B'],
    primary: ['#EBCDB4', '#A88B72'],
    secondary: ['#F1E4BE', '#A39670'],
    tertiary: ['#FFFFFF', '#8F8A82'],
    street: ['#FFFFFF', '#A19C94'],
    service: ['#FFFFFF', '#A19C94'],
  }),
  unpavedRoad: { color: '#8A6430', width: 1.7, dash: [7, 2] },
  roughTrack: { color: '#8A6430', width: 1.2, dash: [3.5, 2] },
  footpath: { color: '#857F77', width: 0.9, dash: [1.8, 1.8] },
  cycleway: { color: '#1A2FA8', width: 1.7 },
  unpavedCycleway: { color: '#1A2FA8', width: 1.7, dash: [5, 2] },
  cycleLane: { color: '#1A2FA8', width: 0.9, dash: [2, 1.2] },
  nationalRoute: { color: '#D6249F', width: 11.5, opacity: 0.5 },
  regionalRoute: { color: '#8440D9', width: 11, opacity: 0.45 },
  localRoute: { color: '#00A396', width: 10, opacity: 0.4 },
  mtbRoute: { color: '#E58A00', width: 7, opacity: 0.5 },
  easyMtb: { color: '#188A3C', width: 1.8, dash: [1.8, 2] },
  mediumMtb: { color: '#C81E2E', width: 1.8, dash: [1.8, 2] },
  hardMtb: { color: '#16161A', width: 1.8, dash: [1.8, 2] },
  stream: { color: '#7DB8DA', width: 0.9 },
  contour: { color: '#9A8A6C', width: 0.7 },
  land: {
    ground: '#F5F4EC',
    forest: '#CDE2BF',
    scrub: '#DDE9CC',
    meadow: '#ECF2DA',
    orchard: '#E7F0D4',
    park: '#D9ECC9',
    rock: '#E6E4E0',
    scree: '#EEECE7',
    sand: '#F7EFD2',
    glacier: '#EEF7FB',
    wetland: '#E0EDE0',
    residential: '#ECE8E3',
    industrial: '#E7E3E5',
    water: '#B7DAEE',
    building: '#D0C9C1',
  },
};

export const VECTOR = {
  ...roadsIn(
    {
      motorway: ['#F7B267', '#D68A38'],
      primary: ['#FFD986', '#D9AC4E'],
      secondary: ['#FFF0B3', '#D4C078'],
      tertiary: ['#FFFFFF', '#AAA8A5'],
      street: ['#FFFFFF', '#BFBDBA'],
      service: ['#FFFFFF', '#C9C7C4'],
    },
    1.2,
  ),
  track: { color: '#AD9B7E', width: 1.1, dash: [5, 2] },
  footpath: { color: '#9C948A', width: 0.9, dash: [2, 1.6] },
  stream: { color: '#8CC4E8', width: 1 },
  land: {
    ground: '#F4F3EE',
    forest: '#CCE5C2',
    scrub: '#DCEBD0',
    meadow: '#E7F0DB',
    orchard: '#E7F0DB',
    park: '#CFEBC4',
    rock: '#E9E7E4',
    scree: '#EEECE8',
    sand: '#F8F0D3',
    glacier: '#F4FAFD',
    wetland: '#DCECE0',
    residential: '#EEEBE6',
    industrial: '#E8E6EA',
    water: '#A5D2F0',
    building: '#D6D0C9',
  },
};

export const ROADS = {
  ...roadsIn(
    {
      motorway: ['#FFB04D', '#1A1A1A'],
      primary: ['#FFD466', '#1A1A1A'],
      secondary: ['#FFEDA3', '#1A1A1A'],
      tertiary: ['#FFFFFF', '#1A1A1A'],
      street: ['#E8E8E8', '#1A1A1A'],
      service: ['#CFCFCF', '#1A1A1A'],
    },
    0.62,
  ),
  track: { color: '#F0DDB5', casing: '#1A1A1A', width: 1, dash: [5, 2] },
  footpath: { color: '#FFFFFF', casing: '#1A1A1A', width: 0.9, dash: [2, 2] },
};

export const SLOPE_OPACITY = 0.5;

/** The colours that avalanche services use for slope angles. */
export const SLOPE_CLASSES = [
  { fromDeg: 30, color: '#F2DF0C' },
  { fromDeg: 35, color: '#F5841F' },
  { fromDeg: 40, color: '#DE1A4C' },
  { fromDeg: 45, color: '#9440B8' },
];

/** The colours of symbols and of their names. */
export const LANDMARK_COLORS = {
  peak: '#3B2A1A',
  hut: '#7A2410',
  sight: '#4A4038',
  transport: '#3F4C7A',
  water: '#1F6699',
};

/** Lettering stays this far from a landmark's middle, which leaves room for the app's pin. */
export const PIN_CLEARANCE = 11;

/** The line along which a base map ends. */
export const REGION_EDGE = { color: '#8D948B', width: 1.25 };
