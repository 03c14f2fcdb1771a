/**
 * Where a line passes one place twice, a single fix can't tell which pass the user is on. So
 * several guesses are kept, each with the cost of the likeliest story that leads to it: the Viterbi
 * algorithm, a fix at a time. Costs are in metres of line skipped.
 *
 * @typedef {{index: number, atM: number, cost: number}} Guess
 *
 * @typedef {object} Stride What happened between two fixes.
 * @property {number} movedM In a straight line.
 * @property {number} elapsedS
 * @property {number} reachM How far along the line the user might have come meanwhile.
 */

const MAX_GUESSES = 6;
const GUESS_WITHIN_M = 80;
/** A second spent this far from the line costs as much as skipping a metre of it. */
const USUAL_GAP_M = 28;
const LONGEST_WEIGHED_S = 10;
/** Longer skips cost little more, so that a real shortcut is believed after about this far. */
const FULL_SKIP_M = 100;
const LONG_SKIP_COST = 8;
/** The share of its cost that a skip keeps when there was time to go all the way round. */
const WITHIN_REACH_SHARE = 0.3;
/** Each metre forwards earns this and each one backwards costs it, which tells two legs apart. */
const DIRECTION = { costPerM: 0.5, longestM: 50 };

function moveCost(alongM, { movedM, reachM }) {
  const lengthM = Math.abs(alongM);
  const directedM = Math.sign(alongM) * Math.min(lengthM, movedM, DIRECTION.longestM);
  const skippedM = Math.max(lengthM - movedM, 0);
  const skipCost =
    Math.min(skippedM, FULL_SKIP_M) + LONG_SKIP_COST * Math.log1p(skippedM / FULL_SKIP_M);
  const share = alongM > 0 && skippedM <= reachM ? WITHIN_REACH_SHARE : 1;
  return skipCost * share - directedM * DIRECTION.costPerM;
}

/**
 * @param {Guess[]} guesses
 * @param {import('./spots.js').Spot[]} spots
 * @param {Stride} stride
 * @returns {Guess[]} Likeliest first. They stay as they were while the line is out of reach.
 */
export function guessAgain(guesses, spots, stride) {
  // At rest a receiver repeats its error, which must not add up to evidence.
  const weight = Math.min(stride.elapsedS, stride.movedM, LONGEST_WEIGHED_S);
  const next = [];
  for (const { index, atM, gapM } of spots) {
    if (gapM > GUESS_WITHIN_M) break;
    let cost = Infinity;
    for (let i = 0; i < guesses.length && guesses[i].cost - DIRECTION.longestM < cost; i++) {
      cost = Math.min(cost, guesses[i].cost + moveCost(atM - guesses[i].atM, stride));
    }
    next.push({ index, atM, cost: cost + weight * (gapM / USUAL_GAP_M) ** 2 });
  }
  if (next.length === 0) return guesses;
  next.sort((a, b) => a.cost - b.cost);
  return next.slice(0, MAX_GUESSES).map((guess) => ({ ...guess, cost: guess.cost - next[0].cost }));
}
