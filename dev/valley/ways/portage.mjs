import { pointOf } from '../frame.mjs';
import { RIVER } from '../gazetteer.mjs';
import { advance, headingOf, nearestOn, QUARTER_TURN, roundCorners } from '../plane.mjs';
import { isRideable } from './kinds.mjs';

/** Boats leave the water this many of the river's points above the weir, and return as far below. */
const POINTS_FROM_WEIR = 3;
const INLAND_M = 45;

/**
 * Marks the landings, and lays the path on which boats are carried around the weir.
 * @param {import('../site.mjs').Site} site
 * @param {import('./network.mjs').Network} network
 */
export function layPortage(site, network, river) {
  const { index } = nearestOn(river, pointOf(RIVER.weir));
  const [above, below] = [river[index - POINTS_FROM_WEIR], river[index + POINTS_FROM_WEIR]];
  const inland = (point) => advance(point, headingOf(above, below) - QUARTER_TURN, INLAND_M);
  const line = roundCorners([above, inland(above), inland(below), below], 2);
  const path = { highway: 'path', surface: 'ground' };
  const middle = line[line.length / 2];
  network.add(line, { ...path, canoe: 'portage', portage: 'designated' });
  network.add([middle, network.junctionNear(middle, isRideable)], path);
  site.node(above, { canoe: 'egress' });
  site.node(below, { canoe: 'put_in' });
  for (const landing of [RIVER.putIn, RIVER.takeOut]) {
    site.node(pointOf(landing), { leisure: 'slipway', canoe: 'put_in;egress', name: landing.name });
  }
}
