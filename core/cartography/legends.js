import {
  COMMON,
  CYCLING,
  LANDMARK_COLORS,
  OUTDOOR,
  PISTES,
  ROADS,
  SLOPE_CLASSES,
  SYMBOL_PATHS,
  TOPOGRAPHIC,
  VECTOR,
  WAYMARK_COLORS,
} from './symbols.js';

/**
 * @typedef {{label: string, symbol: LegendSymbol}} LegendEntry
 *
 * @typedef {object} LegendSymbol Lengths are in points.
 * @property {'line' | 'area' | 'icon'} type
 * @property {string} color
 * @property {number} [opacity]
 * @property {number} [width] A line's.
 * @property {number[]} [dash] Dashes and gaps in turn, with flat ends.
 * @property {string} [casing] The colour of an unbroken line below, about a point wider.
 * @property {{width: number, dash: number[], offset?: number}} [ticks] A second, broad line of
 *   short dashes in the same colour, `offset` below the first.
 * @property {string} [path] An icon's SVG path, for the view box `-6 -6 12 12`.
 */

const line = (label, symbol) => ({ label, symbol: { type: 'line', ...symbol } });
const area = (label, color) => ({ label, symbol: { type: 'area', color } });
const icon = (label, name, color) => ({
  label,
  symbol: { type: 'icon', color, path: SYMBOL_PATHS[name] },
});

const walkingWays = (symbols) => [
  line('Easy trail (T1)', symbols.easyTrail),
  line('Mountain trail (T2)', symbols.mountainTrail),
  line('Exposed trail (T3)', symbols.exposedTrail),
  line('Alpine route (T4)', symbols.alpineTrail),
  line('Hard alpine route (T5–T6)', symbols.hardAlpineTrail),
  line('Path, grade unknown', symbols.ungradedTrail),
  line('Via ferrata', COMMON.ferrata),
  line('Firm track', symbols.firmTrack),
  line('Rough track', symbols.roughTrack),
  line('Faint track', symbols.faintTrack),
];

const mainRoads = (symbols) => [
  line('Motorway', symbols.motorway),
  line('Main road', symbols.primary),
  line('Secondary road', symbols.secondary),
  line('Street', symbols.street),
];

const mountains = ({ land, contour, stream }) => [
  icon('Peak, height in metres', 'peak', LANDMARK_COLORS.peak),
  icon('Pass', 'pass', LANDMARK_COLORS.peak),
  icon('Hut', 'hut', LANDMARK_COLORS.hut),
  line('Lift', COMMON.lift),
  line('Contour, in metres', contour),
  line('Cliff', COMMON.cliff),
  line('Stream', stream),
  line('Nature reserve', COMMON.reserve),
  line('National border', COMMON.border),
  area('Forest', land.forest),
  area('Scrub', land.scrub),
  area('Rock', land.rock),
  area('Scree', land.scree),
  area('Glacier', land.glacier),
];

/** @type {Record<string, LegendEntry[]>} By layer. */
export const LEGENDS = {
  outdoor: [
    line('Waymarked route, in its colour', { ...OUTDOOR.waymark, color: WAYMARK_COLORS.red }),
    ...walkingWays(OUTDOOR),
    line('Easy piste', PISTES.easy),
    line('Intermediate piste', PISTES.intermediate),
    line('Advanced piste', PISTES.advanced),
    line('Ski route', PISTES.tour),
    line('Cross-country trail', PISTES.nordic),
    ...mountains(OUTDOOR),
    area('Meadow', OUTDOOR.land.meadow),
  ],
  topographic: [...walkingWays(TOPOGRAPHIC), ...mountains(TOPOGRAPHIC)],
  cycling: [
    line('National cycle route', CYCLING.nationalRoute),
    line('Regional cycle route', CYCLING.regionalRoute),
    line('Local cycle route', CYCLING.localRoute),
    line('Mountain bike route', CYCLING.mtbRoute),
    line('Paved cycleway', CYCLING.cycleway),
    line('Unpaved cycleway', CYCLING.unpavedCycleway),
    line('Cycle lane', CYCLING.cycleLane),
    line('Paved road', CYCLING.street),
    line('Busy road', CYCLING.primary),
    line('Unpaved road', CYCLING.unpavedRoad),
    line('Rough track', CYCLING.roughTrack),
    line('Footpath', CYCLING.footpath),
    line('Easy singletrail (S0–S1)', CYCLING.easyMtb),
    line('Medium singletrail (S2)', CYCLING.mediumMtb),
    line('Hard singletrail (S3 and up)', CYCLING.hardMtb),
  ],
  vector: [
    ...mainRoads(VECTOR),
    line('Track', VECTOR.track),
    line('Footpath', VECTOR.footpath),
    line('Railway', COMMON.rail),
    area('Building', VECTOR.land.building),
    area('Forest', VECTOR.land.forest),
    area('Water', VECTOR.land.water),
  ],
  roads: [...mainRoads(ROADS), line('Track', ROADS.track), line('Path', ROADS.footpath)],
  slope: SLOPE_CLASSES.map(({ fromDeg, color }, index) => {
    const next = SLOPE_CLASSES[index + 1];
    return area(next ? `${fromDeg}–${next.fromDeg}°` : `${fromDeg}° and steeper`, color);
  }),
};

/** What must be said beside the slope legend. `heightText` writes metres in the user's units. */
export function slopeCaveat(terrainResolutionM, heightText) {
  if (!terrainResolutionM) return 'This region has no terrain, so it has no slope angles.';
  return (
    `Worked out from heights ${heightText(terrainResolutionM)} apart. ` +
    'Short slopes can be much steeper than shown, so judge them on the spot.'
  );
}
