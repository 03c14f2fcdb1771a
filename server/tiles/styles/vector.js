import { VECTOR } from '@tarnway/core/cartography/symbols';
import { landCover, structures, waters } from './groundCoats.js';
import * as labels from './labelRules.js';
import * as landmarks from './landmarkRules.js';
import { groundworks, LIFTS, RAILWAYS, roads, trail } from './lineRules.js';

const inks = { ...labels.PAPER_INKS, place: '#2A2E38', minorPlace: '#5A5F6B', road: '#474B54' };

const ways = [
  trail({ kind: ['path', 'footway', 'cycleway', 'steps'], closed: false }, VECTOR.footpath, {
    minZoom: 15,
  }),
  trail({ kind: 'track' }, VECTOR.track, { minZoom: 14 }),
  ...roads(VECTOR),
].map((rule) => ({ ...rule, parapet: '#9A9894' }));

export const vector = {
  ground: VECTOR.land.ground,
  coats: [
    landCover(VECTOR, { textured: false }),
    ...waters(VECTOR),
    ...structures(VECTOR, { minZoom: 15, outline: '#C7C2BB' }),
    { type: 'lines', rules: [...groundworks(VECTOR), ...ways, ...RAILWAYS] },
    LIFTS,
    {
      type: 'labels',
      halo: labels.PAPER_HALO,
      rules: [
        ...labels.towns(inks),
        ...labels.districts(inks),
        ...labels.greatWaters(inks),
        ...labels.ROAD_NUMBERS,
        ...landmarks.STATIONS,
        ...landmarks.CASTLES,
        ...labels.roadNames(inks),
        ...labels.notBefore(12, landmarks.PEAKS),
        ...landmarks.SIGHTS,
        { ...labels.trailNames(inks), minZoom: 16 },
        labels.streamNames(inks),
        ...labels.localNames(inks),
        labels.ONE_WAY_ARROWS,
      ],
    },
  ],
};
