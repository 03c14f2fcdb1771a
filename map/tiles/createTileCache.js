import { z } from 'zod';
import { createStore } from 'zustand';
import { isOffline } from '../../services/connection';
import { savedTileName } from '../../services/savedTiles';
import { createTileFetcher } from './createTileFetcher';
import { createTileLedger, TILE_FOLDER } from './tileLedger';

const DOWNLOADS_AT_ONCE = 3;
/** A map that saves its own tiles also saves those that flew by, which we never see. */
const SAVED_PER_TILE_SEEN = 4;

/** The server's latest import, and when this phone first saw it. Older tiles are stale. */
const importSchema = z.object({ version: z.string().optional(), seenAtMs: z.number().default(0) });

/**
 * Keeps viewed tiles on disk. In its `store`, `redrawCount` rises when maps should ask for their
 * tiles again, and `outageCount` each time the app goes offline.
 */
export function createTileCache({ drivers, storage, api, connection, notices }) {
  const { tileFiles, map } = drivers;
  const latestImport = storage.state('tiles', importSchema);
  const store = createStore(() => ({ redrawCount: 0, outageCount: 0 }));
  const count = (name) => store.setState((counts) => ({ [name]: counts[name] + 1 }));
  const ledger = createTileLedger(tileFiles);
  const fetcher = createTileFetcher(api, () => count('redrawCount'));
  const startedAtMs = Date.now();
  const countedPaths = new Set();
  let clearCount = 0;
  let hasWarned = false;

  connection.subscribe((now, before) => {
    if (isOffline(now) !== isOffline(before)) count(isOffline(now) ? 'outageCount' : 'redrawCount');
  });

  const folderOf = (layer) => `${TILE_FOLDER}/${layer}`;
  const pathOf = (layer, tile) => `${folderOf(layer)}/${savedTileName(map, tile)}`;
  const urlOf = (layer, tile, version) => `/tiles/${layer}/${tile}?v=${version}`;

  function warnOnce() {
    if (!hasWarned) notices.warn('The map can’t be kept for offline use. Is the phone full?');
    hasWarned = true;
  }

  function countSavedByMap(path, file) {
    if (file.savedAtMs < startedAtMs || countedPaths.has(path)) return;
    countedPaths.add(path);
    ledger.add(file.bytes * SAVED_PER_TILE_SEEN).catch(warnOnce);
  }

  async function needsDownload(path) {
    const file = await tileFiles.describe(path);
    if (!file) return !map.savesTiles;
    if (map.savesTiles) countSavedByMap(path, file);
    return file.bytes === 0 || file.savedAtMs < latestImport.getState().seenAtMs;
  }

  /** @returns {Promise<'skipped' | 'saved' | 'failed'>} */
  async function keepTile(path, url, isWanted) {
    if (!(await needsDownload(path))) return 'skipped';
    const bytes = await fetcher.fetchTile(url);
    if (!bytes) return 'failed';
    if (!isWanted()) return 'skipped';
    await tileFiles.write(path, bytes);
    ledger.add(bytes.length).catch(warnOnce);
    return 'saved';
  }

  return {
    store,

    /** The bytes on disk. */
    size: ledger.size,

    clear() {
      clearCount += 1;
      countedPaths.clear();
      return ledger.clear();
    },

    /** Where a map finds a layer. */
    addressesOf: (layer, version) => ({
      servedTemplate: api.urlOf(urlOf(layer, '{z}/{x}/{y}', version)),
      savedTemplate: `${tileFiles.uriOf(folderOf(layer))}/{z}/{x}/{y}.png`,
      folderUri: tileFiles.uriOf(folderOf(layer)),
    }),

    /** Saves those of `tiles` (each a `z/x/y`) that are missing or stale. Rejects if one fails. */
    async keep({ layer, version, tiles, signal }) {
      if (version !== latestImport.getState().version) {
        latestImport.setState({ version, seenAtMs: Date.now() });
      }
      fetcher.checkIfSilent();
      const clearsAtStart = clearCount;
      const isWanted = () => clearCount === clearsAtStart;
      const canGoOn = () => isWanted() && !signal?.aborted && !isOffline(connection.getState());
      const queue = [...tiles];
      const outcomes = new Set();
      async function work() {
        while (queue.length > 0 && canGoOn()) {
          const tile = queue.shift();
          const keeping = keepTile(pathOf(layer, tile), urlOf(layer, tile, version), isWanted);
          outcomes.add(await keeping.catch(warnOnce));
        }
      }
      await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, work));
      // Such a map has drawn the stale files already.
      if (map.savesTiles && outcomes.has('saved')) count('redrawCount');
      if (outcomes.has('failed')) throw new Error('Some tiles could not be fetched.');
    },
  };
}
