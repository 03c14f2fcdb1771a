import { createStore } from 'zustand';

export const MAX_RETRIES = 5;
const FIRST_WAIT_MS = 30_000;

const waitAfter = (attempts) => FIRST_WAIT_MS * 2 ** (Math.min(attempts, MAX_RETRIES) - 1);

/**
 * Sends the album's uploads and deletions, one at a time, whenever the phone has a network.
 *
 * @typedef {object} QueueState
 * @property {{id: string, share: number} | null} sending The upload under way.
 * @property {Record<string, {dueAtMs: number} | null>} waits The backoffs, by photo id. A restart
 *   or a new network ends them.
 */
export function createPhotoQueue({
  album,
  calls,
  connection,
  clock,
  onPublished,
  onFailed,
  onDeleted,
}) {
  const store = createStore(() => ({ sending: null, waits: {} }));
  let running = null;

  const setWait = (id, wait) =>
    store.setState(({ waits }) => ({ waits: { ...waits, [id]: wait } }));

  function endWait(id) {
    store.getState().waits[id]?.stop();
    setWait(id, null);
    advance();
  }

  function wait(id, attempts) {
    const stop = clock.after(waitAfter(attempts), () => endWait(id));
    setWait(id, { dueAtMs: clock.now() + waitAfter(attempts), stop });
  }

  async function upload(photo, signal) {
    const onProgress = (share) =>
      signal.aborted || store.setState({ sending: { id: photo.id, share } });
    onProgress(0);
    const { published, trouble, isFinal } = await calls.upload(photo, { signal, onProgress });
    if (published) {
      await album.update(photo, {
        ...published,
        status: 'published',
        localUri: null,
        trouble: null,
      });
      return onPublished();
    }
    if (signal.aborted) return undefined;
    const attempts = photo.attempts + 1;
    const givesUp = isFinal || attempts > MAX_RETRIES;
    await album.update(photo, { status: givesUp ? 'failed' : 'queued', attempts, trouble });
    return givesUp ? onFailed(trouble) : wait(photo.id, attempts);
  }

  async function deleteNow(photo) {
    await calls.remove(photo);
    onDeleted(photo);
    await album.forget(photo.id);
  }

  /** A deletion is never given up, since the photo stays public until it succeeds. */
  async function keepDeleting(photo) {
    try {
      await deleteNow(photo);
    } catch {
      await album.update(photo, { attempts: photo.attempts + 1 });
      wait(photo.id, photo.attempts + 1);
    }
  }

  const jobs = { queued: upload, deleting: keepDeleting };

  async function advance() {
    if (running || !connection.getState().hasNetwork) return;
    const { waits } = store.getState();
    const photo = album.list().find(({ id, status }) => jobs[status] && !waits[id]);
    if (!photo) return;
    running = { id: photo.id, job: new AbortController() };
    try {
      await jobs[photo.status](photo, running.job.signal);
    } catch {
      // The phone is too full to note the outcome. Both calls are safe to repeat.
      wait(photo.id, MAX_RETRIES);
    }
    running.job.abort();
    running = null;
    store.setState({ sending: null });
    advance();
  }

  album.collection.store.subscribe(advance);
  connection.subscribe((now, before) => {
    if (now.hasNetwork === before.hasNetwork) return;
    // Losing the network uses up no attempt.
    if (!now.hasNetwork) running?.job.abort();
    Object.keys(store.getState().waits).forEach(endWait);
    advance();
  });

  return {
    store,
    deleteNow,

    /** Drops the upload or the wait that a photo is in, after its record has changed. */
    interrupt(id) {
      if (running?.id === id) running.job.abort();
      endWait(id);
    },
  };
}
