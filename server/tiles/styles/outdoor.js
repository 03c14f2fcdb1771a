import { OUTDOOR, PISTES, WAYMARK_COLORS } from '@tarnway/core/cartography/symbols';
import { contours, landCover, shading, structures, waters } from './groundCoats.js';
import * as labels from './labelRules.js';
import * as landmarks from './landmarkRules.js';
import {
  groundworks,
  LANDSCAPE_LINES,
  LIFTS,
  RAILWAYS,
  roads,
  thin,
  tracksAndTrails,
} from './lineRules.js';

/** How far the first waymark runs from the middle of its way. Roads widen faster than trails. */
const WAYMARK_OFFSETS = {
  trail: { 13: 2.3 },
  minor: { 13: 2.8, 15: 3.3, 18: 4.8 },
  major: { 13: 3.6, 15: 4.3, 18: 7 },
};

/** Routes that share a way run in lanes beside it, and each lane waits for a zoom with room for it. */
const LANE_ZOOMS = [13, 15, 16];
const LANE_WIDTH = OUTDOOR.waymark.width + 0.4;

function waymark(color, beside, lane) {
  const offsets = Object.entries(WAYMARK_OFFSETS[beside]).map(([zoom, first]) => [
    zoom,
    first + lane * LANE_WIDTH,
  ]);
  return thin({ kind: 'waymark', color, beside, lane }, OUTDOOR.waymark, {
    color: WAYMARK_COLORS[color],
    minZoom: LANE_ZOOMS[lane],
    offset: Object.fromEntries(offsets),
  });
}

/** From afar a route stands for its way. Closer in, up to three run side by side along it. */
const WAYMARKS = Object.entries(WAYMARK_COLORS).flatMap(([name, color]) => [
  thin({ kind: 'waymark', color: name, lane: 0 }, OUTDOOR.waymark, {
    color,
    minZoom: 10,
    maxZoom: 12,
  }),
  ...Object.keys(WAYMARK_OFFSETS).flatMap((beside) =>
    LANE_ZOOMS.map((_, lane) => waymark(name, beside, lane)),
  ),
]);

const PISTE_BANDS = Object.entries(PISTES).map(([grade, symbol]) =>
  thin({ kind: 'piste', grade }, symbol),
);

const inks = labels.PAPER_INKS;

export const outdoor = {
  ground: OUTDOOR.land.ground,
  coats: [
    landCover(OUTDOOR, { textured: true }),
    shading(1),
    contours(OUTDOOR, 0.55),
    ...waters(OUTDOOR),
    ...structures(OUTDOOR, { minZoom: 14, outline: '#A3978A' }),
    {
      type: 'lines',
      rules: [
        ...PISTE_BANDS,
        ...groundworks(OUTDOOR),
        ...LANDSCAPE_LINES,
        ...WAYMARKS,
        ...tracksAndTrails(OUTDOOR, '#8A7566'),
        ...roads(OUTDOOR),
        ...RAILWAYS,
      ],
    },
    LIFTS,
    {
      type: 'labels',
      halo: labels.PAPER_HALO,
      contours: labels.contourHeights('#7D5C2C'),
      rules: [
        ...labels.towns(inks),
        ...landmarks.PEAKS,
        ...landmarks.HUTS_AND_PASSES,
        ...labels.greatWaters(inks),
        ...landmarks.CASTLES,
        ...labels.districts(inks),
        ...landmarks.STATIONS,
        ...labels.ROAD_NUMBERS,
        {
          ...labels.shields(
            { kind: 'walkNumber', reach: ['national', 'regional'] },
            '#FFFFFF',
            '#A31D2B',
          ),
          minZoom: 14,
        },
        { match: { kind: 'liftName' }, color: '#2E2E38', size: 9, lift: 8, every: 400, apart: 200 },
        ...landmarks.SIGHTS,
        labels.RIDGE_NAMES,
        ...labels.notBefore(15, labels.roadNames(inks)),
        labels.trailNames(inks),
        labels.streamNames(inks),
        ...labels.localNames(inks),
        {
          match: { kind: 'pisteName' },
          color: '#4A4F7A',
          face: 'italic',
          size: 9,
          every: 300,
          apart: 200,
        },
        landmarks.spotHeights(15),
      ],
    },
  ],
};
