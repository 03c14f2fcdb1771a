import { pointGapM } from '../../geo/distance.js';
import { pointBetween } from '../../geo/crossings.js';
import { DM_PER_M, GRAPH_UNITS_PER_DEGREE, POINT_SPACING_M } from '../graph.js';

/** Enough for a height every 30 m along 59 km. A longer line spreads them out. */
const MAX_POINTS = 2000;

export const roundDegrees = (degrees) =>
  Math.round(degrees * GRAPH_UNITS_PER_DEGREE) / GRAPH_UNITS_PER_DEGREE;

const roundHeight = (heightM) =>
  heightM === null ? null : Math.round(heightM * DM_PER_M) / DM_PER_M;

/**
 * Extends a line straight to a point, with as many points on the way as its heights need.
 * An empty line starts at that point.
 */
export function extendStraight(line, [toLon, toLat], heightAt) {
  const to = [roundDegrees(toLon), roundDegrees(toLat)];
  const from = line[line.length - 1] ?? to;
  const lengthM = pointGapM(from, to);
  if (lengthM === 0 && line.length > 0) return;
  const steps = Math.min(Math.ceil(lengthM / POINT_SPACING_M), MAX_POINTS);
  for (let step = 1; step < steps; step++) {
    const [lon, lat] = pointBetween(from, to, step / steps).map(roundDegrees);
    const heightM = roundHeight(heightAt(lon, lat));
    if (heightM !== null) line.push([lon, lat, heightM]);
  }
  line.push([...to, roundHeight(heightAt(...to))]);
}
