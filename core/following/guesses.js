/**
 * Where a line passes one place twice, a single fix can't tell which pass the user is on. So
 * several guesses are kept, each with the cost of the likeliest story that leads to it: the Viterbi
 * algorithm, a fix at a time. A cost of 1 is outweighed by a metre's walk in the other direction.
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
/** A second spent this far from the line costs 1. */
const USUAL_GAP_M = 40;
const LONGEST_WEIGHED_S = 10;
/**
 * A short skip is cheap, since both noise and walkers cut the tip off a hairpin. Beyond `fullM` it
 * costs little more, so that a real shortcut is believed after a hundred metres or so.
 */
const SKIP = { fullM: 180, fullCost: 100, growth: 1.7, costOfLength: 10 };
/** The share of its cost that a skip keeps when there was time to go all the way round. */
const WITHIN_REACH_SHARE = 0.3;
/** Each metre forwards earns this and each one backwards costs it, which tells two legs apart. */
const DIRECTION = { costPerM: 0.5, longestM: 150 };

function moveCost(alongM, { movedM, reachM }) {
  const lengthM = Math.abs(alongM);
  const skippedM = Math.max(lengthM - movedM, 0);
  // A hop from one leg to the next is no evidence of direction.
  const walkedM = Math.max(Math.min(lengthM, movedM - skippedM, DIRECTION.longestM), 0);
  const directionCost = -Math.sign(alongM) * walkedM * DIRECTION.costPerM;
  if (skippedM === 0) return directionCost;
  const size = skippedM / SKIP.fullM;
  const skipCost =
    SKIP.fullCost * Math.min(size, 1) ** SKIP.growth + SKIP.costOfLength * Math.log1p(size);
  const share = alongM > 0 && skippedM <= reachM ? WITHIN_REACH_SHARE : 1;
  return skipCost * share + directionCost;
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
  const mostEarned = Math.min(stride.movedM, DIRECTION.longestM) * DIRECTION.costPerM;
  const next = [];
  for (const { index, atM, gapM } of spots) {
    if (gapM > GUESS_WITHIN_M) break;
    let cost = Infinity;
    for (let i = 0; i < guesses.length && guesses[i].cost - mostEarned < cost; i++) {
      cost = Math.min(cost, guesses[i].cost + moveCost(atM - guesses[i].atM, stride));
    }
    next.push({ index, atM, cost: cost + weight * (gapM / USUAL_GAP_M) ** 2 });
  }
  if (next.length === 0) return guesses;
  next.sort((a, b) => a.cost - b.cost);
  return next.slice(0, MAX_GUESSES).map((guess) => ({ ...guess, cost: guess.cost - next[0].cost }));
}
