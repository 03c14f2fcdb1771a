import pLimit from 'p-limit';
import { HttpError } from './HttpError.js';

/** The refusal of work that would have to wait too long. `cause` is a sentence. */
export const busy = (cause, retryAfterS = 2) =>
  new HttpError(503, 'busy', `${cause} Try again soon.`, { retryAfterS });

/**
 * Runs a few tasks at once, lets some more wait, and throws what `refusal` makes for the rest.
 * @param {{atOnce: number, waiting: number, refusal: () => HttpError}} limits
 */
export function createQueue({ atOnce, waiting, refusal }) {
  const inTurn = pLimit(atOnce);

  function refuseIfFull() {
    if (inTurn.activeCount + inTurn.pendingCount >= atOnce + waiting) throw refusal();
  }

  return {
    refuseIfFull,
    async run(task) {
      refuseIfFull();
      return inTurn(task);
    },
  };
}
