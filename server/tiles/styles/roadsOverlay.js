import { ROADS } from '@tarnway/core/cartography/symbols';
import * as labels from './labelRules.js';
import { roads, thin } from './lineRules.js';

const inks = { place: '#FFFFFF', minorPlace: '#F2F2F2', road: '#FFFFFF' };

/** Light lines and letters with dark rims, which read on forest, snow and roofs alike. */
export const roadsOverlay = {
  coats: [
    {
      type: 'lines',
      rules: [
        thin({ kind: ['path', 'cycleway'], closed: false }, ROADS.footpath, { minZoom: 14 }),
        thin({ kind: 'track' }, ROADS.track, { minZoom: 14 }),
        ...roads(ROADS),
      ].map((rule) => ({
        ...rule,
        casingOpacity: 0.5,
        parapet: rule.dash ? undefined : rule.casing,
      })),
    },
    {
      type: 'labels',
      halo: { color: '#14161A', width: 1.6, opacity: 0.9 },
      rules: [
        ...labels.towns(inks),
        ...labels.districts(inks),
        ...labels.ROAD_NUMBERS,
        ...labels.roadNames(inks),
      ],
    },
  ],
};
