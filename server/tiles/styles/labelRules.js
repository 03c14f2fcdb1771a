// Runs of label rules that several styles use. Earlier rules win over later ones.
import { CONTOUR_STEPS } from '@tarnway/core/cartography/layers';
import { LANDMARK_COLORS } from '@tarnway/core/cartography/symbols';

export const PAPER_HALO = { color: '#FFFFFF', width: 1.4, opacity: 0.85 };

export const PAPER_INKS = {
  place: '#1E1E22',
  minorPlace: '#45413D',
  road: '#33312E',
  park: '#2F6430',
  water: LANDMARK_COLORS.water,
};

const ALONG = { every: 200, apart: 150 };
/** Leaves room for the app's own marker, which covers the symbol when places are shown. */
const MARKER_CLEARANCE = 12;

export function towns({ place }) {
  const town = (kind, size, more) => ({
    match: { kind },
    color: place,
    face: 'bold',
    size,
    padding: 4,
    ...more,
  });
  return [
    town('city', { 6: 11, 12: 17 }, { maxZoom: 14 }),
    town('town', { 8: 10.5, 14: 15.5 }, { maxZoom: 15 }),
    town('village', { 10: 10, 15: 14 }, { maxZoom: 12, face: 'medium' }),
    town('village', { 10: 10, 15: 14 }, { minZoom: 13, maxZoom: 16 }),
  ];
}

export const districts = ({ minorPlace }) => [
  {
    match: { kind: 'district' },
    color: minorPlace,
    size: { 12: 10.5, 15: 13 },
    spacing: 0.4,
    padding: 5,
    maxZoom: 16,
  },
  { match: { kind: 'hamlet' }, color: minorPlace, size: { 12: 9.5, 16: 12 }, padding: 5 },
];

export const localNames = ({ minorPlace, park }) => [
  { match: { kind: 'parkName' }, color: park, face: 'italic', size: 10, padding: 5, apart: 120 },
  {
    match: { kind: 'neighbourhood' },
    color: minorPlace,
    face: 'regular',
    size: { 14: 9.5, 17: 11 },
    padding: 8,
  },
  {
    match: { kind: ['locality', 'landName'] },
    color: minorPlace,
    face: 'italic',
    size: { 14: 9, 17: 10.5 },
    padding: 8,
    apart: 120,
  },
];

export const greatWaters = ({ water }) => [
  { match: { kind: 'lakeName' }, color: water, face: 'italic', size: { 10: 10, 15: 11.5 } },
  {
    match: { kind: 'riverName' },
    color: water,
    face: 'italic',
    size: { 12: 10, 16: 12 },
    spacing: 1,
    every: 260,
    apart: 200,
  },
];

export const streamNames = ({ water }) => ({
  match: { kind: 'streamName' },
  color: water,
  face: 'italic',
  size: 9.5,
  spacing: 0.3,
  lift: 6,
  ...ALONG,
});

export const roadNames = ({ road }) => [
  { match: { kind: 'roadName', size: 'major' }, color: road, size: { 14: 9.5, 18: 12 }, ...ALONG },
  { match: { kind: 'roadName', size: 'minor' }, color: road, size: { 15: 9, 18: 11.5 }, ...ALONG },
];

export const trailNames = ({ road }) => ({
  match: { kind: 'roadName', size: 'trail' },
  color: road,
  face: 'regular',
  size: { 15: 9, 18: 11 },
  lift: { 15: 7, 18: 10 },
  ...ALONG,
});

export const shields = (match, shield, color = '#FFFFFF') => ({
  match,
  shield,
  color,
  face: 'bold',
  size: 8.5,
  padding: 5,
  every: 220,
  apart: 170,
});

export const ROAD_NUMBERS = [
  { ...shields({ kind: 'roadNumber', road: ['motorway', 'trunk'] }, '#9C5518'), padding: 10 },
  {
    ...shields({ kind: 'roadNumber', road: ['primary', 'secondary'] }, '#FFF6D6', '#5E4B1A'),
    padding: 10,
  },
];

export const ONE_WAY_ARROWS = {
  match: { kind: 'oneWay' },
  color: '#8A8A94',
  symbol: { name: 'arrow', size: 9 },
  every: 110,
  apart: 60,
};

/** The first of several kinds lends its symbol to the others. */
function landmark(kind, color, symbolSize, { clearance, ...more } = {}) {
  return {
    match: { kind },
    color,
    size: 9.5,
    symbol: { name: [kind].flat()[0], size: symbolSize, clearance },
    apart: 40,
    ...more,
  };
}

/** The symbol alone, for where its name finds no room. */
const unnamed = (rule, minZoom) => ({ ...rule, size: 0, padding: 1, apart: 0, minZoom });

const { peak, hut, sight, water } = LANDMARK_COLORS;
const PEAK = landmark('peak', peak, 7.5, { size: { 10: 9.5, 15: 11 }, padding: { 10: 9, 13: 2 } });
const HUT = landmark('hut', hut, 11, { clearance: MARKER_CLEARANCE, minZoom: 13 });
const PASS = landmark('pass', peak, 8, { face: 'italic', size: 9, minZoom: 14 });
const CASTLE = landmark(['castle', 'palace'], sight, 10.5, {
  clearance: MARKER_CLEARANCE,
  minZoom: 14,
});

export const PEAKS = [PEAK, unnamed(PEAK, 13)];
export const HUTS_AND_PASSES = [HUT, unnamed(HUT, 12), PASS, unnamed(PASS, 13)];
export const CASTLES = [CASTLE, unnamed(CASTLE, 13)];

const STATION = landmark(['station', 'metro'], '#3F4C7A', 6.5, { minZoom: 15, apart: 120 });
export const STATIONS = [landmark('airport', '#3F4C7A', 12), STATION, unnamed(STATION, 14)];

export const SIGHTS = [
  landmark('tower', sight, 10, { minZoom: 16 }),
  landmark('waterfall', water, 8, { face: 'italic', minZoom: 15 }),
  landmark('cave', sight, 8, { face: 'italic', minZoom: 16 }),
  landmark('church', sight, 9, { face: 'regular', minZoom: 17 }),
  landmark('worship', sight, 8, { face: 'regular', minZoom: 17 }),
].flatMap((rule) => [rule, unnamed(rule, 14)]);

export const RIDGE_NAMES = {
  match: { kind: 'ridgeName' },
  color: '#5E4C38',
  face: 'italic',
  size: 10,
  spacing: 1.5,
  lift: 7,
  every: 400,
  apart: 250,
};

export const spotHeights = (minZoom) => ({
  match: { kind: 'spotHeight' },
  minZoom,
  color: peak,
  face: 'italic',
  size: 10,
  symbol: { name: 'dot', size: 3 },
});

export const contourHeights = (color) => ({
  color,
  steps: CONTOUR_STEPS,
  face: 'italic',
  size: 8.5,
  padding: 5,
  apart: 130,
});

export const notBefore = (zoom, rules) =>
  rules.map((rule) => ({ ...rule, minZoom: Math.max(zoom, rule.minZoom ?? 0) }));
