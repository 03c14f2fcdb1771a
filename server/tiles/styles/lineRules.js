// Runs of line rules that several styles use. Later rules draw over earlier ones.
import { COMMON } from '@tarnway/core/cartography/symbols';

export const ROAD_GROWTH = {
  6: 0.16,
  10: 0.28,
  12: 0.36,
  13: 0.45,
  14: 0.64,
  15: 1,
  16: 1.4,
  17: 2.1,
  18: 3.2,
};
const TRAIL_GROWTH = { 10: 0.5, 13: 0.62, 15: 1, 18: 1.6 };

const PARAPET = '#55504A';

export const road = (match, symbol, more) => ({
  match,
  growth: ROAD_GROWTH,
  parapet: PARAPET,
  ...symbol,
  ...more,
});

export const trail = (match, symbol, more) =>
  road(match, symbol, { growth: TRAIL_GROWTH, ...more });

export const thin = (match, symbol, more) => ({ match, growth: TRAIL_GROWTH, ...symbol, ...more });

/** A line with short strokes across it. */
function ticked(match, { ticks, ...line }) {
  return [thin(match, line), thin(match, { ...line, ...ticks })];
}

/** Slip roads are narrower, and lie below the roads that they join. */
const LINK_SCALE = 0.6;

/** @param {object} [minorMatch] Narrows which streets and service roads are meant. */
export function roads(symbols, minorMatch) {
  const major = [
    ['tertiary', symbols.tertiary],
    ['secondary', symbols.secondary],
    ['primary', symbols.primary],
    [['trunk', 'motorway'], symbols.motorway],
  ];
  return [
    road({ kind: 'service', ...minorMatch }, symbols.service),
    ...major.map(([kind, symbol]) =>
      road({ kind, link: true }, symbol, { width: symbol.width * LINK_SCALE }),
    ),
    road({ kind: 'pedestrian' }, symbols.street, { width: symbols.service.width * 1.25 }),
    road({ kind: 'street', ...minorMatch }, symbols.street),
    ...major.map(([kind, symbol]) => road({ kind, link: false }, symbol)),
  ];
}

const CLOSED_OPACITY = 0.35;

/** Ways that walkers may not use are drawn faintly. */
const openOrClosed = (match, symbol) => [
  trail({ ...match, closed: false }, symbol),
  trail({ ...match, closed: true }, symbol, { opacity: CLOSED_OPACITY, minZoom: 15 }),
];

export function tracksAndTrails(symbols, footwayColor) {
  return [
    ...openOrClosed({ kind: 'footway' }, { color: footwayColor, width: 0.8, dash: [2.4, 1.2] }),
    ...openOrClosed({ kind: 'steps' }, { color: footwayColor, width: 2.4, dash: [0.7, 0.8] }),
    trail({ kind: 'cycleway' }, { color: footwayColor, width: 1 }),
    ...openOrClosed({ kind: 'track', grade: [4, 5] }, symbols.faintTrack),
    ...openOrClosed({ kind: 'track', grade: 3 }, symbols.roughTrack),
    ...openOrClosed({ kind: 'track', grade: [1, 2] }, symbols.firmTrack),
    ...openOrClosed({ kind: 'path', grade: 0 }, symbols.ungradedTrail),
    ...openOrClosed({ kind: 'path', grade: 1 }, symbols.easyTrail),
    ...openOrClosed({ kind: 'path', grade: 2 }, symbols.mountainTrail),
    ...openOrClosed({ kind: 'path', grade: 3 }, symbols.exposedTrail),
    ...openOrClosed({ kind: 'path', grade: 4 }, symbols.alpineTrail),
    ...openOrClosed({ kind: 'path', grade: [5, 6] }, symbols.hardAlpineTrail),
    ...ticked({ kind: 'ferrata' }, COMMON.ferrata),
  ];
}

export function groundworks({ land, stream }) {
  return [
    road({ kind: 'taxiway' }, { color: '#D2D0D6', width: 4 }),
    road({ kind: 'runway' }, { color: '#C4C2CA', width: 13 }),
    road({ kind: 'pier' }, { color: land.ground, width: 1.6 }),
    thin({ kind: 'weir' }, { color: '#55504A', width: 1.6 }),
    thin({ kind: 'ferry' }, { color: stream.color, width: 0.8, dash: [5, 4], opacity: 0.7 }),
    thin({ kind: 'border' }, { color: COMMON.border.color, width: 5, opacity: 0.18 }),
    thin({ kind: 'border' }, COMMON.border),
  ];
}

export const LANDSCAPE_LINES = [
  thin({ kind: 'reserve' }, COMMON.reserve),
  thin({ kind: 'hedge' }, { color: '#8DB877', width: 1.8, dash: [1.8, 1.4] }),
  thin({ kind: 'wall' }, { color: '#8C857C', width: 0.6 }),
  ...ticked({ kind: 'cliff' }, COMMON.cliff),
  ...ticked(
    { kind: 'power' },
    { color: '#8A8A92', width: 0.4, ticks: { width: 2, dash: [2, 40] } },
  ),
];

export const RAILWAYS = [
  thin({ kind: 'siding' }, { color: '#8E8E96', width: 0.7 }),
  thin({ kind: 'rail' }, { color: '#85858C', width: 1.3 }, { maxZoom: 14 }),
  thin({ kind: 'rail' }, COMMON.rail, { minZoom: 15 }),
];

/** A coat of their own, since they pass over every bridge. */
export const LIFTS = {
  type: 'lines',
  rules: [
    ...ticked({ kind: 'lift' }, COMMON.lift),
    ...ticked(
      { kind: 'dragLift' },
      { ...COMMON.lift, width: 0.6, ticks: { ...COMMON.lift.ticks, width: 2.4, offset: 1.2 } },
    ),
  ],
};
