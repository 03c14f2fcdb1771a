/** Resolves once the state of a zustand store passes a test, however long that takes. */
export async function until(store, isReached) {
  while (!isReached(store.getState())) await new Promise(store.subscribe);
}
