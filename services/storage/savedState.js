import { createStore } from 'zustand';
import { pack, storageKey, unpack } from './storedValue';

/**
 * A small zustand store that survives a restart, such as the settings or the planner's draft.
 * The schema's defaults are its first state, and each `setState` after `load` is stored.
 */
export function createSavedState({ keyValue, name, schema, onWriteError }) {
  const key = storageKey('state', name);
  const store = createStore(() => schema.parse({}));

  async function load() {
    const text = await keyValue.read(key);
    try {
      if (text != null) store.setState(unpack(text, schema), true);
    } catch {
      // The next change would overwrite what we can't read, so it is set aside first.
      await keyValue.write([[storageKey('unreadable', name, Date.now()), text]]);
    }
    store.subscribe((state) => keyValue.write([[key, pack(state)]]).catch(onWriteError));
  }

  return { ...store, load };
}
