import { createStore } from 'zustand';
import { isBackOnline, isOffline } from '../../services/connection';
import { downloadArea } from './downloadArea';

const RETRY_MS = 3000;
const TRIED_AGAIN = ['regionChanged', 'incomplete', 'garbled'];
/** So that a fault which never goes away does not use up the user's data. */
const MOST_STARTS = 3;

/** After any other fault, the manifest and the count of stored tiles can't be trusted. */
const isOneBadPack = ({ code }, { download }) => code === 'garbled' && download?.tileCount > 0;

/** Resolves when the app is back online or, if it never went offline, after a short while. */
function chanceToRetry(connection, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => isOffline(connection.getState()) || finish(), RETRY_MS);
    const unsubscribe = connection.subscribe(
      (now, before) => isBackOnline(now, before) && finish(),
    );
    function finish() {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
  });
}

/**
 * Runs the areas' downloads one after another, for as long as one is due. Its `store` holds the
 * `runningId`, whether that one `isWaiting` for the server, and by id the `faults` that ended one.
 */
export function createDownloader({ records, server, connection, notices, ...parts }) {
  const store = createStore(() => ({ runningId: null, isWaiting: false, faults: {} }));
  const setFault = (id, code) =>
    store.setState(({ faults }) => ({ faults: { ...faults, [id]: code } }));
  let running = null;

  async function waitForServer(signal) {
    store.setState({ isWaiting: true });
    // This tells the connection whether the server is gone, or was only busy.
    Promise.allSettled([server.get('/health')]);
    await chanceToRetry(connection, signal);
    store.setState({ isWaiting: false });
  }

  async function complete(id, signal) {
    const note = (changes) => records.amendDownload(id, changes);
    const held = await downloadArea(records.byId(id), { ...parts, signal, note });
    if (signal.aborted) return;
    await records.amend(id, { held, download: null, isDamaged: false });
    await parts.disk.removeFilesBut(id, held.files);
    notices.confirm(`“${records.byId(id).name}” is ready for offline use.`);
  }

  async function persevere(id, signal) {
    for (let starts = 1; !signal.aborted;) {
      const error = await complete(id, signal).catch((thrown) => thrown);
      if (!error || signal.aborted) return;
      if (error.code === 'offline') await waitForServer(signal);
      else if (!TRIED_AGAIN.includes(error.code) || starts++ >= MOST_STARTS) throw error;
      else if (!isOneBadPack(error, records.byId(id))) {
        await records.amendDownload(id, { manifest: null, tileCount: 0, tileBytes: 0, share: 0 });
      }
    }
  }

  function startNext() {
    const { faults } = store.getState();
    const isDue = ({ id, download }) => download && !download.isPaused && !faults[id];
    const id = running ? null : records.list().findLast(isDue)?.id;
    if (!id) return;
    const control = new AbortController();
    const over = persevere(id, control.signal)
      .catch((error) => setFault(id, error.code || 'unwritten'))
      .finally(() => {
        running = null;
        store.setState({ runningId: null });
        startNext();
      });
    running = { id, control, over };
    store.setState({ runningId: id });
  }

  return {
    store,
    startNext,
    forgetFault: (id) => setFault(id, null),

    /** Resolves once the download has stopped writing. It starts again if it is still due. */
    async interrupt(id) {
      if (running?.id !== id) return;
      running.control.abort();
      await running.over;
    },
  };
}
