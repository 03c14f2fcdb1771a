import { createStore } from 'zustand';
import { pack, storageKey, unpack } from './storedValue';

/**
 * A small zustand store that survives a restart, such as the settings or the planner's draft.
 * The schema's defaults are its first state, and each `setState` after `load` is stored.
 */
export function createSavedState({ keyValue, name, schema, onWriteError }) {
  const key = storageKey('state', name);
  const store = createStore(() => schema.parse({}));
  const write = (state) => keyValue.write([[key, pack(state)]]);
  let loading = null;

  async function read() {
    const text = await keyValue.read(key);
    try {
      if (text != null) store.setState(unpack(text, schema), true);
    } catch {
      // The next change would overwrite what we can't read, so it is set aside first.
      await keyValue.write([[storageKey('unreadable', name, Date.now()), text]]);
    }
    store.subscribe((state) => write(state).catch(onWriteError));
  }

  return {
    ...store,
    load: () => (loading = read()),
    reset: () => store.setState(schema.parse({}), true),

    /** For a caller that must know: answers the state once it is on disk, or rejects. */
    async save() {
      await loading;
      const state = store.getState();
      await write(state);
      return state;
    },
  };
}
