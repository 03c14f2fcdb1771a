import { CYCLING } from '@tarnway/core/cartography/symbols';
import { contours, landCover, shading, structures, waters } from './groundCoats.js';
import * as labels from './labelRules.js';
import * as landmarks from './landmarkRules.js';
import {
  groundworks,
  LIFTS,
  RAILWAYS,
  road,
  ROAD_GROWTH,
  roads,
  thin,
  trail,
} from './lineRules.js';

const MTB_GRADES = [
  [[0, 1], CYCLING.easyMtb],
  [2, CYCLING.mediumMtb],
  [[3, 4, 5, 6], CYCLING.hardMtb],
];

/** Each with its band, and a darker colour that white numbers can be read on. */
const NETWORKS = [
  ['national', CYCLING.nationalRoute, '#B01680'],
  ['regional', CYCLING.regionalRoute, '#6E2FBF'],
  ['local', CYCLING.localRoute, '#00756C'],
];

const ROUTES = [
  { match: { kind: 'mtbRoute' }, ...CYCLING.mtbRoute },
  ...NETWORKS.toReversed().map(([reach, symbol]) => ({
    match: { kind: 'cycleRoute', reach },
    ...symbol,
  })),
];

/** From afar, routes are bold lines over the roads. Closer in, they are bands below them. */
const ROUTE_LINES = ROUTES.map((rule) => ({
  ...rule,
  opacity: 0.85,
  growth: { 8: 0.1, 12: 0.19 },
  maxZoom: 12,
}));
const ROUTE_BANDS = ROUTES.map((rule) => ({
  ...rule,
  growth: { 13: 0.58, 15: 1, 16: 1.25, 18: 2.3 },
  minZoom: 13,
}));

const LANES = ['street', 'tertiary', 'secondary', 'primary'].flatMap((kind) =>
  Object.entries({ left: -1, right: 1 }).map(([side, sign]) =>
    thin({ kind: 'cycleLane', road: kind, side }, CYCLING.cycleLane, {
      offset: (sign * CYCLING[kind].width) / 2,
      growth: ROAD_GROWTH,
    }),
  ),
);

const inks = labels.PAPER_INKS;

export const cycling = {
  ground: CYCLING.land.ground,
  coats: [
    landCover(CYCLING, { textured: false }),
    shading(0.75),
    contours(CYCLING, 0.42),
    ...waters(CYCLING),
    ...structures(CYCLING, { minZoom: 15, outline: '#BAB2A9' }),
    {
      type: 'lines',
      rules: [...groundworks(CYCLING), ...ROUTE_BANDS],
    },
    {
      type: 'lines',
      rules: [
        trail({ kind: ['path', 'footway'], closed: false }, CYCLING.footpath),
        trail({ kind: 'steps' }, { color: '#A8483C', width: 2.4, dash: [0.7, 0.8] }),
        trail({ kind: 'track', paved: false, grade: [3, 4, 5] }, CYCLING.roughTrack),
        trail({ kind: 'track', paved: false, grade: [1, 2] }, CYCLING.unpavedRoad),
        trail({ kind: ['street', 'service'], paved: false }, CYCLING.unpavedRoad),
        road({ kind: 'track', paved: true }, CYCLING.service),
        ...MTB_GRADES.map(([grade, symbol]) =>
          thin({ kind: 'mtbTrail', grade }, symbol, { offset: 2.4, minZoom: 14 }),
        ),
        ...roads(CYCLING, { paved: true }),
        ...RAILWAYS,
        ...LANES,
        trail({ kind: 'cycleway', paved: false }, CYCLING.unpavedCycleway),
        trail({ kind: 'cycleway', paved: true }, CYCLING.cycleway),
        ...ROUTE_LINES,
      ],
    },
    LIFTS,
    {
      type: 'labels',
      halo: labels.PAPER_HALO,
      contours: labels.contourHeights('#776848'),
      rules: [
        ...labels.towns(inks),
        ...NETWORKS.map(([reach, , plate]) =>
          labels.shields({ kind: 'cycleNumber', reach }, plate),
        ),
        labels.shields({ kind: 'mtbNumber' }, '#A35F00'),
        ...landmarks.PEAKS,
        ...landmarks.HUTS_AND_PASSES,
        ...labels.greatWaters(inks),
        ...labels.districts(inks),
        ...landmarks.STATIONS,
        ...landmarks.CASTLES,
        ...MTB_GRADES.map(([grade, { color }]) =>
          labels.shields({ kind: 'mtbGrade', grade }, '#FFFFFF', color),
        ),
        ...labels.roadNames(inks),
        labels.trailNames(inks),
        labels.streamNames(inks),
        ...labels.localNames(inks),
        { ...labels.ONE_WAY_ARROWS, match: { kind: 'oneWay', bindsCyclists: true } },
      ],
    },
  ],
};
