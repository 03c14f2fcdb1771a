import { z } from 'zod';
import { ACTIVITIES } from '../activities.js';

/**
 * @typedef {import('../activities.js').Activity | 'car'} RoutingActivity
 *
 * @typedef {object} Waypoint
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} [straight] Makes the leg that arrives here a straight line, on purpose.
 *
 * @typedef {object} RouteOptions
 * @property {number} [maxSacScale] The hardest hiking grade allowed, 1 to 6 for T1 to T6.
 * @property {boolean} [viaFerrata] Allows via ferratas.
 * @property {number} [maxMtbScale] The hardest trail ridden, 0 to 6 for S0 to S6.
 * @property {boolean} [avoidUnpaved]
 *
 * @typedef {{activity: RoutingActivity, waypoints: Waypoint[], options?: RouteOptions}} RouteRequest
 */

export const MIN_WAYPOINTS = 2;
export const MAX_WAYPOINTS = 25;

/** The options that each activity has, with their defaults. An activity ignores all others. */
export const DEFAULT_OPTIONS = {
  hike: { maxSacScale: 3, viaFerrata: false },
  run: { maxSacScale: 2, viaFerrata: false },
  cycle: { avoidUnpaved: false },
  mtb: { maxMtbScale: 2 },
  ski: {},
  kayak: {},
  car: {},
};

export const OPTION_VALUES = {
  maxSacScale: [1, 2, 3, 4, 5, 6],
  viaFerrata: [false, true],
  maxMtbScale: [0, 1, 2, 3, 4, 5, 6],
  avoidUnpaved: [false, true],
};

const optionSchemas = Object.entries(OPTION_VALUES).map(([name, values]) => [
  name,
  z.literal(values).optional(),
]);

const waypointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  straight: z.boolean().optional(),
});

export const routeRequestSchema = z.object({
  activity: z.enum([...ACTIVITIES, 'car']),
  waypoints: z
    .array(waypointSchema)
    .min(MIN_WAYPOINTS, `A route needs at least ${MIN_WAYPOINTS} waypoints`)
    .max(MAX_WAYPOINTS, `A route has at most ${MAX_WAYPOINTS} waypoints`),
  options: z.strictObject(Object.fromEntries(optionSchemas)).nullish(),
});
