import { TOPOGRAPHIC } from '@tarnway/core/cartography/symbols';
import { contours, landCover, shading, structures, waters } from './groundCoats.js';
import * as labels from './labelRules.js';
import * as landmarks from './landmarkRules.js';
import {
  groundworks,
  LANDSCAPE_LINES,
  LIFTS,
  RAILWAYS,
  roads,
  tracksAndTrails,
} from './lineRules.js';

const inks = labels.PAPER_INKS;

export const topographic = {
  ground: TOPOGRAPHIC.land.ground,
  coats: [
    landCover(TOPOGRAPHIC, { textured: true }),
    shading(1.7),
    contours(TOPOGRAPHIC, 0.85),
    ...waters(TOPOGRAPHIC),
    ...structures(TOPOGRAPHIC, { minZoom: 14 }),
    {
      type: 'lines',
      rules: [
        ...groundworks(TOPOGRAPHIC),
        ...LANDSCAPE_LINES,
        ...tracksAndTrails(TOPOGRAPHIC, '#68615A'),
        ...roads(TOPOGRAPHIC),
        ...RAILWAYS,
      ],
    },
    LIFTS,
    {
      type: 'labels',
      halo: labels.PAPER_HALO,
      contours: labels.contourHeights('#8A5019'),
      rules: [
        ...labels.towns(inks),
        ...landmarks.PEAKS,
        ...landmarks.HUTS_AND_PASSES,
        ...labels.greatWaters(inks),
        ...landmarks.CASTLES,
        ...labels.districts(inks),
        landmarks.spotHeights(14),
        labels.RIDGE_NAMES,
        ...landmarks.STATIONS,
        ...landmarks.SIGHTS,
        labels.streamNames(inks),
        ...labels.localNames(inks),
        ...labels.notBefore(16, [...labels.roadNames(inks), labels.trailNames(inks)]),
      ],
    },
  ],
};
