import { isWholePng } from './isWholePng';

const TRUST_AN_ANSWER_MS = 60_000;

/**
 * Fetches tiles. No map view reports how its own downloads went, so these stand for them:
 * `onRecovery` is called when a tile that had failed arrives.
 */
export function createTileFetcher(api, onRecovery) {
  const failedUrls = new Set();
  let answeredAtMs = Date.now();

  // The API client tells the connection how the call went, and that is all we want from it.
  async function checkServer() {
    answeredAtMs = Date.now();
    await Promise.allSettled([api.get('/health')]);
  }

  return {
    /** Resolves to the tile's bytes, or to null. */
    async fetchTile(url) {
      const bytes = await api.getBytes(url).catch(() => null);
      if (bytes && isWholePng(bytes)) {
        answeredAtMs = Date.now();
        if (failedUrls.has(url)) {
          failedUrls.clear();
          onRecovery();
        }
        return bytes;
      }
      failedUrls.add(url);
      await checkServer();
      return null;
    },

    /** Where every tile is saved already, nothing else would notice that the signal has died. */
    checkIfSilent() {
      if (Date.now() - answeredAtMs > TRUST_AN_ANSWER_MS) checkServer();
    },
  };
}
