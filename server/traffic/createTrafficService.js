import { createWorkerPool } from '../createWorkerPool.js';
import { COUNTRIES } from './countries.js';
import { createFeed } from './createFeed.js';
import { keepFresh } from './keepFresh.js';
import { createTrafficRouter } from './trafficRouter.js';

const WORKER_IDLE_MS = 20_000;
const WORKER_HEAP_MB = 1024;

/**
 * Polls the feeds at `urls`, by country code, and serves them along with any `otherFeeds`.
 * Documents are parsed in a worker thread, so that a large one holds up no request.
 */
export function createTrafficService({ urls, otherFeeds = [], logger, now = Date.now }) {
  const worker = createWorkerPool(new URL('readers/readDocument.js', import.meta.url), {
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  const feeds = Object.entries(urls).map(([code, url]) =>
    createFeed({ code, url, read: worker.run, now }),
  );
  const stops = feeds.map((feed) =>
    keepFresh(feed, { everyMs: 1000 * COUNTRIES[feed.about.code].everyS, logger }),
  );

  return {
    router: createTrafficRouter({ feeds: [...feeds, ...otherFeeds], now }),
    close() {
      stops.forEach((stop) => stop());
      return worker.close();
    },
  };
}
