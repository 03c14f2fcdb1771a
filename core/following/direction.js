/**
 * Which way along the line the user is going.
 *
 * @typedef {object} Direction
 * @property {number} farthestM The farthest that they have come.
 * @property {number} backToM The farthest back that they have gone since.
 */

const BACKWARDS_M = 60;
/** By then, turning early on an out-and-back has been recognised as the way home. */
const WRONG_WAY_M = 180;
const FORWARDS_AGAIN_M = 30;

export const forwardsFrom = (atM) => ({ farthestM: atM, backToM: atM });
export const isBackwards = ({ farthestM, backToM }) => farthestM - backToM >= BACKWARDS_M;
export const isWrongWay = ({ farthestM, backToM }) => farthestM - backToM >= WRONG_WAY_M;

export function directionAt(direction, atM) {
  const { farthestM, backToM } = direction;
  const hasTurnedRound = isBackwards(direction) && atM > backToM + FORWARDS_AGAIN_M;
  if (atM > farthestM || hasTurnedRound) return forwardsFrom(atM);
  return { farthestM, backToM: Math.min(backToM, atM) };
}
