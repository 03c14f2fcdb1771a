/**
 * What the rules know of a way. The import boils OpenStreetMap's tags down to this, and leaves out
 * whatever is false or unknown.
 *
 * @typedef {object} Way
 * @property {string} kind The value of its main tag, such as `residential` or `chair_lift`.
 * @property {string} type One of WAY_TYPES.
 * @property {string} surface One of SURFACES.
 * @property {Access} [foot]
 * @property {Access} [bike]
 * @property {Access} [car]
 * @property {Access} [boat]
 * @property {Mode[]} [closedAtTimesTo] In some season, or at some hours.
 * @property {1 | -1} [oneway] The only direction open to cars and on lifts: 1 is as drawn.
 * @property {1 | -1} [bikeOneway]
 * @property {1 | -1} [footOneway]
 * @property {number} [sac] Like `mtb`, `piste` and `whitewater`, a level of GRADE_NAMES.
 * @property {number} [mtb]
 * @property {number} [piste]
 * @property {number} [whitewater]
 * @property {number} [maxSpeedKmh]
 * @property {boolean} [isHikingRoute]
 * @property {boolean} [isCycleRoute]
 * @property {boolean} [isMtbRoute]
 * @property {boolean} [hasSidewalk]
 * @property {boolean} [hasCycleLane]
 * @property {boolean} [isRough] Too bumpy for a touring bike or an ordinary car.
 * @property {boolean} [isFaint] A trail that is hard to follow.
 * @property {boolean} [isSidewalk]
 * @property {boolean} [isDriveway] Or a parking aisle.
 * @property {boolean} [isSlipRoad]
 * @property {boolean} [isRoundabout]
 * @property {boolean} [isLadder]
 * @property {boolean} [isFord]
 * @property {boolean} [isLock]
 * @property {boolean} [isTunnel]
 * @property {boolean} [isBridge]
 * @property {'weir' | 'dam' | 'waterfall'} [around] What a portage leads around.
 * @property {import('../../geo/polygon.js').Polygon} [shore] The lake that the way crosses.
 *
 * @typedef {'designated' | 'yes' | 'destination' | 'discouraged'} Access Missing where forbidden.
 * @typedef {'foot' | 'bike' | 'car' | 'boat'} Mode
 *
 * @typedef {object} Hurdle Something at one spot of a way: a gate, a stile, a ford, a weir.
 * @property {Mode[]} closedTo
 * @property {'ford' | 'ladder' | 'lock' | 'push' | 'signals'} [kind] What those who may pass have to deal with.
 */

const UNPAVED = new Set(['gravel', 'ground', 'rock']);

export const isType =
  (...types) =>
  (way) =>
    types.includes(way.type);

export const isClosedAtTimesTo = (mode) => (way) => way.closedAtTimesTo?.includes(mode);

const isTrail = isType('path', 'track');

export const isUnpaved = (way) =>
  UNPAVED.has(way.surface) || (way.surface === 'unknown' && isTrail(way));

/** Whether the traffic is heavy or fast. A limit of 30 km/h tames any road. */
export function isBusy({ type, kind, maxSpeedKmh }) {
  return type === 'mainRoad' ? !(maxSpeedKmh <= 30) : kind === 'tertiary' && maxSpeedKmh > 60;
}
