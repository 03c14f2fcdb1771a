import { createStore } from 'zustand';

/**
 * Deletes all data. While `isErasing` in its `store` is true the shell mounts no screen, so that
 * none writes anything back and all start afresh.
 */
export function createEraser({ storage, queries, notices }, dataOwners) {
  const store = createStore(() => ({ isErasing: false }));

  async function eraseAll() {
    store.setState({ isErasing: true });
    await queries.cancelQueries();
    // One that fails holds up no other. The owners go first, as they store things while they stop.
    const results = [
      ...(await Promise.allSettled(dataOwners.map(async (owner) => owner.erase?.()))),
      ...(await Promise.allSettled([storage.wipe()])),
    ];
    queries.clear();
    store.setState({ isErasing: false });
    if (results.every(({ status }) => status === 'fulfilled')) {
      notices.confirm('All data was deleted.');
    } else {
      notices.warn('Some data could not be deleted. Try again.');
    }
  }

  return { store, eraseAll };
}
