/**
 * Every colour and size of the app. Lists and forms use `darkTheme`, and what floats over the map
 * uses `mapTheme`. Both have the same roles, so one component serves on either.
 */

export const darkTheme = {
  page: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  row: '#1A1C22',
  border: '#23262F',
  chipBorder: '#3B404E',
  outline: '#5C6170',
  text: '#FFFFFF',
  muted: '#A8A8B3',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  accent: '#60A5FA',
  accentFill: '#0B2640',
  success: '#34D399',
  successFill: '#0F2D1B',
  danger: '#EF4444',
  dangerFill: '#260F11',
  warning: '#FF9800',
  warningFill: '#2A1C05',
  warningBorder: '#FF9800',
};

export const mapTheme = {
  page: '#FFFFFF',
  bar: '#FFFFFF',
  card: '#FFFFFF',
  row: '#FAFAFA',
  border: '#DDDDDD',
  chipBorder: '#DDDDDD',
  outline: '#949494',
  text: '#111111',
  muted: '#666666',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  accent: '#2563EB',
  accentFill: '#E8F1FF',
  success: '#1E7E34',
  successFill: '#E6F4EA',
  danger: '#B42318',
  dangerFill: '#FDECEC',
  warning: '#8A4B00',
  warningFill: '#FFF8E1',
  warningBorder: '#FF9800',
};

/** The white look with larger text and icons, to be read from the driver's seat. */
export const carTheme = { ...mapTheme, scale: 1.2 };

/** What is drawn on the map and in charts, the same on both grounds. */
export const ink = {
  route: '#1E88E5',
  /** The piece of a guided route that runs through the next turn. */
  turn: '#0B2A6B',
  unrouted: '#777777',
  track: '#FF5A5F',
  /** The edge of an offline area. */
  area: '#0F766E',
  casing: '#FFFFFF',
  waypoint: '#FFC107',
  waypointHalo: 'rgba(255, 193, 7, 0.3)',
  position: '#2563EB',
  positionHalo: 'rgba(37, 99, 235, 0.2)',
  caption: 'rgba(255, 255, 255, 0.85)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** What covers the map outside a focused shape, at an opacity. */
  focusMasks: {
    darken: (opacity) => `rgba(0, 0, 0, ${opacity})`,
    fade: (opacity) => `rgba(255, 255, 255, ${opacity})`,
  },
  /** From gentle to steepest. */
  gradients: ['#43A047', '#F2C230', '#FB8C00', '#E53935', '#8E24AA'],
  /** Points of interest, by category. */
  pois: {
    spring: '#0277BD',
    shelter: '#C62828',
    peak: '#6D4C41',
    castle: '#6A1B9A',
    restaurant: '#C75100',
    other: '#546E7A',
  },
  /** Traffic incidents, by kind. */
  incidents: {
    closure: '#7F1020',
    accident: '#B0189B',
    jam: '#E02424',
    hazard: '#A16207',
    roadworks: '#E8690B',
  },
  /** The colours that a bookmark can be given, by name. */
  bookmarks: {
    Violet: '#7C3AED',
    Pink: '#DB2777',
    Red: '#DC2626',
    Orange: '#D9590B',
    Green: '#15803D',
    Teal: '#0E7490',
  },
  /** From on the route to farthest off it. */
  deviations: ['#1B9E4B', '#F2C230', '#F4511E', '#8E24AA'],
  /** Along a route and through the year, from bright to dark. */
  lights: {
    sun: '#FFC933',
    trees: '#5E9E57',
    daylight: '#CFE3F5',
    shade: '#7C9CC9',
    twilight: '#4A4F94',
    dark: '#11152E',
    later: 'transparent',
  },
  /** The horizon chart. */
  sky: {
    sun: '#FFD54F',
    moon: '#DCE3FF',
    unlitMoon: '#31364A',
    /** At night, at dusk, at sunset and by day. */
    overhead: ['#070B1E', '#101A45', '#1B3272', '#124A9E'],
    low: ['#22305E', '#54407C', '#A8522E', '#2F74C0'],
    /** From the crest down. */
    ground: ['#262D3B', '#0E1016'],
    canopy: '#1E7A4C',
    crests: { forest: '#4ADE80', open: '#E3D5BA', unmapped: '#767F93', partial: '#FF7A59' },
    grid: 'rgba(255, 255, 255, 0.11)',
    /** On the map. */
    directions: { sun: '#E07B00', moon: '#4F56B8' },
  },
  surfaces: {
    paved: '#607D8B',
    cobbles: '#9575CD',
    gravel: '#E0B04A',
    ground: '#8D6E4B',
    rock: '#D9694F',
    snow: '#81D4FA',
    water: '#1E88E5',
    unknown: '#BDBDBD',
  },
};

export const space = { hair: 4, gap: 8, edge: 12, gutter: 16, section: 24 };
export const radius = { field: 8, button: 10, row: 12, card: 16, chip: 20 };
export const size = { target: 44, mapButton: 52, carButton: 64, tabBar: 56, mapPreview: 220 };

/** Font size and weight. */
export const type = {
  badge: [11, 700],
  caption: [12, 400],
  secondary: [13, 400],
  body: [15, 400],
  label: [15, 600],
  title: [16, 700],
  section: [18, 800],
  sheet: [20, 800],
  screen: [22, 800],
  liveMinor: [26, 800],
  live: [34, 800],
  readout: [36, 800],
};

/** Keeps lists and forms easy to read across a tablet, and clear of the notch of a turned phone. */
export const readable = { width: '100%', maxWidth: 680, alignSelf: 'center' };

export const floating = { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.22)' };

/** A colour of the surrounding theme, for styled-components: `color: ${color('muted')}`. */
export const color = (role) => (props) => props.theme[role];
