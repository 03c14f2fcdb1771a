import { advance, gap, nearestOn, QUARTER_TURN, rectangle, stationsAlong } from '../plane.mjs';

const SETBACK_M = 7;
const SEARCH_STEP_M = 10;
const SEARCH_REACH_M = 500;

/** @typedef {{point: number[], heading: number, lengthM: number, widthM: number}} Plot */

const radiusOf = ({ lengthM, widthM }) => Math.hypot(lengthM, widthM) / 2;

/** The plot that faces a way at one of its stations, on the left (1) or on the right (−1). */
export function plotBeside({ point, heading }, side, size, gardenM = 0) {
  const offsetM = radiusOf(size) + SETBACK_M + gardenM;
  return { ...size, heading, point: advance(point, heading + side * QUARTER_TURN, offsetM) };
}

export const isVacant = (site, plot) =>
  site.land.shoreGaps.at(...plot.point) > 0 && site.isFree(plot.point, radiusOf(plot));

/** The vacant plot along a line that is nearest to `target`. */
export function findPlot(site, line, target, size) {
  const reachM = nearestOn(line, target).gapM + SEARCH_REACH_M;
  return [...stationsAlong(line, SEARCH_STEP_M)]
    .filter(({ point }) => gap(point, target) < reachM)
    .flatMap((station) => [1, -1].map((side) => plotBeside(station, side, size)))
    .sort((a, b) => gap(a.point, target) - gap(b.point, target))
    .find((plot) => isVacant(site, plot));
}

/** @param {Plot} plot */
export function buildOn(site, plot, tags) {
  site.area([rectangle(plot.point, plot.heading, plot.lengthM, plot.widthM)], tags);
  site.claim([plot.point], radiusOf(plot));
}
