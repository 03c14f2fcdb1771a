import { advance, between, gap, headingOf, QUARTER_TURN, segmentsOf } from '../plane.mjs';
import { RIVER_COURSE } from './skeleton.mjs';

const SPACING_M = 25;
const BEND_LENGTH_M = 620;
const BEND_WIDTH_M = 105;

/** The river's line with its heights. It winds, but passes through every point of its course. */
export function windRiver(chance) {
  const bends = chance.noise(BEND_LENGTH_M, 2);
  const line = segmentsOf(RIVER_COURSE).flatMap(([from, to]) => {
    const length = Math.ceil(gap(from, to) / SPACING_M);
    const sideways = headingOf(from, to) + QUARTER_TURN;
    return Array.from({ length }, (_, i) => {
      const point = between(from, to, i / length);
      const slack = Math.sin((Math.PI * i) / length);
      return advance(point, sideways, bends(...point) * BEND_WIDTH_M * slack);
    });
  });
  return [...line, RIVER_COURSE.at(-1)];
}
