import { createCollection } from './collection';
import { createLineCollection } from './lineCollection';
import { putTogether } from './putTogether';
import { createSavedState } from './savedState';
import { keysUnder } from './storedValue';

/** Opens the stores of saved data on the storage drivers. Each starts loading at once. */
export function createStorage({ keyValue, files, newId }, notices) {
  const stateLoads = [];
  const resets = [];
  const onWriteError = () => notices.warn('A change could not be saved. Is the phone full?');
  const onReadError = () => notices.warn('Saved data could not be read. Restart Tarnway.');

  function loaded({ reset, ...collection }) {
    resets.push(reset);
    collection.load();
    return collection;
  }

  return {
    state(name, schema) {
      const { load, reset, ...store } = createSavedState({ keyValue, name, schema, onWriteError });
      stateLoads.push(load().catch(onReadError));
      resets.push(reset);
      return store;
    },

    collection: (name, schema) => loaded(createCollection({ keyValue, name, schema })),

    lines: (name, layout) =>
      loaded(createLineCollection({ keyValue, files, newId, name, ...layout })),

    putTogether: (changes, options) => putTogether(keyValue, changes, options),

    /** Deletes every store's data, readable or not, and puts each back to its first state. */
    async wipe() {
      await keyValue.remove(await keysUnder(keyValue));
      await Promise.all(resets.map((reset) => reset()));
    },

    /** Resolves once every saved state is in. Collections report their own `status`. */
    statesLoaded: () => Promise.all(stateLoads),
  };
}
