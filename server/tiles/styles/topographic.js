import { TOPOGRAPHIC } from '@tarnway/core/cartography/symbols';
import { contours, landCover, shading, structures, waters } from './groundCoats.js';
import * as labels from './labelRules.js';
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
    shading(1.5),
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
        ...labels.PEAKS,
        ...labels.HUTS_AND_PASSES,
        ...labels.greatWaters(inks),
        ...labels.CASTLES,
        ...labels.districts(inks),
        labels.spotHeights(14),
        labels.RIDGE_NAMES,
        ...labels.STATIONS,
        ...labels.SIGHTS,
        labels.streamNames(inks),
        ...labels.localNames(inks),
        ...labels.notBefore(16, [...labels.roadNames(inks), labels.trailNames(inks)]),
      ],
    },
  ],
};
