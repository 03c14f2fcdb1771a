import { MINUTE_MS } from '@tarnway/core/units';

const LONGEST_WAIT_MS = 15 * MINUTE_MS;

/** Reads a feed now and then again and again, ever less often while it fails. Returns how to stop. */
export function keepFresh(feed, { everyMs, logger }) {
  let timer;
  let isStopped = false;

  async function poll(failures) {
    const { faults, hasFailed } = await feed.refresh();
    if (isStopped) return;
    if (faults.length > 0) {
      const reason = faults[0].cause?.message || faults[0].message;
      logger.warn(
        { country: feed.about.code, faults: faults.length, reason },
        'traffic feed failed',
      );
    }
    const waitMs = hasFailed ? Math.min(everyMs * 2 ** failures, LONGEST_WAIT_MS) : everyMs;
    timer = setTimeout(poll, waitMs, hasFailed ? failures + 1 : 0);
  }

  poll(0);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    feed.close();
  };
}
