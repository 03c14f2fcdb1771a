import { cycle, mtb } from './bike.js';
import { car } from './car.js';
import { hike, run } from './foot.js';
import { kayak } from './kayak.js';
import { ski } from './ski.js';

/**
 * What an activity may use and what it prefers. Costs are in metres of an ideal, flat way.
 *
 * @typedef {object} Profile
 * @property {import('./way.js').Mode} mode Which barriers stop it.
 * @property {Record<string, number>} effort The cost of a metre, by the way's kind. Kinds that are
 *   not listed are closed.
 * @property {Rule[]} rules Every rule that matches applies.
 * @property {Slope} slope
 * @property {Record<string, number>} hurdlesM The cost of each kind of hurdle that matters to it.
 * @property {string} [scale] The one of GRADE_NAMES on which it is graded.
 * @property {Partial<import('../plan/snapWaypoints.js').Snapping>} [snapping]
 * @property {(way: import('./way.js').Way) => number} [speedKmh] Makes cost and time follow speed.
 * @property {Record<string, number>} [turnsS] Makes turns cost time, and turn restrictions apply.
 *
 * @typedef {object} Rule
 * @property {(way: import('./way.js').Way, trip: object) => unknown} when `trip` holds the
 *   request's options, and `direction`: 1 as the way is drawn, -1 against it.
 * @property {boolean} [closed]
 * @property {boolean} [tooHard] Closed for its difficulty alone, which a failed leg then says.
 * @property {number} [times] Multiplies the cost of the distance.
 * @property {number} [climbTimes] Multiplies the cost of the ascent.
 * @property {number} [snapTimes] Waypoints treat the way as this many times as far off.
 * @property {string} [warn] One of WARNING_KINDS.
 *
 * @typedef {object} Slope
 * @property {number} ascent The cost of each metre climbed.
 * @property {number} steepGradient
 * @property {number} steepAscent The further cost of each metre climbed beyond that gradient.
 * @property {number} steepDescent The cost of each metre descended beyond it.
 */

/** @type {Record<import('../routeRequest.js').RoutingActivity, Profile>} */
export const PROFILES = { hike, run, cycle, mtb, ski, kayak, car };
