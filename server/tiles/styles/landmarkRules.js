// Label rules for the places that have a symbol.
import { LANDMARK_COLORS, PIN_CLEARANCE } from '@tarnway/core/cartography/symbols';

const { peak, hut, sight, transport, water } = LANDMARK_COLORS;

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

/** A landmark that is also a point of interest, so the app may cover its symbol with a pin. */
const pinned = (kind, color, symbolSize, more) =>
  landmark(kind, color, symbolSize, { clearance: PIN_CLEARANCE, ...more });

/** The symbol alone, for where its name finds no room. */
const unnamed = (rule, minZoom) => ({ ...rule, size: 0, padding: 1, apart: 0, minZoom });

const PEAK = pinned('peak', peak, 9, { size: { 10: 9.5, 15: 11 }, padding: { 10: 9, 13: 2 } });
const HUT = pinned('hut', hut, 12, { minZoom: 13 });
const PASS = pinned('pass', peak, 9, { face: 'italic', size: 9, minZoom: 14 });
const CASTLE = pinned(['castle', 'palace'], sight, 11, { minZoom: 14 });
const STATION = landmark(['station', 'stop'], transport, 6.5, { minZoom: 15, apart: 120 });

export const PEAKS = [PEAK, unnamed(PEAK, 13)];
export const HUTS_AND_PASSES = [HUT, unnamed(HUT, 12), PASS, unnamed(PASS, 13)];
export const CASTLES = [CASTLE, unnamed(CASTLE, 13)];
export const STATIONS = [landmark('airport', transport, 12), STATION, unnamed(STATION, 14)];

export const SIGHTS = [
  pinned('tower', sight, 11, { minZoom: 16 }),
  pinned('waterfall', water, 9, { face: 'italic', minZoom: 15 }),
  pinned('cave', sight, 9, { face: 'italic', minZoom: 16 }),
  landmark('church', sight, 9, { face: 'regular', minZoom: 17 }),
  landmark('worship', sight, 8, { face: 'regular', minZoom: 17 }),
].flatMap((rule) => [rule, unnamed(rule, 14)]);

export const spotHeights = (minZoom) => ({
  match: { kind: 'spotHeight' },
  minZoom,
  color: peak,
  face: 'italic',
  size: 10,
  symbol: { name: 'dot', size: 3 },
});
