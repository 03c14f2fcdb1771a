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

export function towns({ place }) {
  const town = (kind, size, more) => ({
    match: { kind },
    color: place,
    face: 'bold',
    size,
    padding: { 9: 7, 12: 4 },
    ...more,
  });
  return [
    town('city', { 6: 10.5, 10: 13.5, 13: 17 }, { maxZoom: 14 }),
    town('town', { 8: 10, 11: 11.5, 14: 15.5 }, { maxZoom: 15 }),
    town('village', { 10: 10, 15: 14 }, { maxZoom: 13, face: 'medium' }),
    town('village', { 10: 10, 15: 14 }, { minZoom: 14, maxZoom: 16 }),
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
