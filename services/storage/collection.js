import { inBatches, runInSlices } from '@tarnway/core/jobs/runInSlices';
import { sumBy } from '@tarnway/core/numbers';
import { createStore } from 'zustand';
import { putTogether } from './putTogether';
import { keysUnder, pack, storageKey, unpack } from './storedValue';

const RECORDS_PER_BATCH = 100;

/**
 * Small records with an `id`, under one key each, so that a damaged one hides no other.
 *
 * @typedef {object} CollectionState
 * @property {'loading' | 'ready' | 'failed'} status
 * @property {Map<string, object>} records By id. It changes only once a write has succeeded.
 * @property {number} unreadableCount Records that are stored, can't be read, and are left alone.
 */
export function createCollection({ keyValue, name, schema }) {
  const keyOf = (id) => storageKey(name, id);
  const entryOf = (record) => [keyOf(record.id), pack(record)];
  const store = createStore(() => ({ status: 'loading', records: new Map(), unreadableCount: 0 }));
  let loading = null;

  const readTexts = async () => keyValue.readMany(await keysUnder(keyValue, name));

  async function readAll() {
    const texts = await readTexts();
    const records = new Map();
    let unreadableCount = 0;
    const readBatch = (start, end) => {
      for (const text of texts.slice(start, end)) {
        try {
          const record = unpack(text, schema);
          records.set(record.id, record);
        } catch {
          unreadableCount += 1;
        }
      }
    };
    await runInSlices(inBatches(texts.length, RECORDS_PER_BATCH, readBatch));
    return { status: 'ready', records, unreadableCount };
  }

  function change(edit) {
    const records = new Map(store.getState().records);
    edit(records);
    store.setState({ records });
  }

  function restoreKeys(ids) {
    const { records } = store.getState();
    return Promise.allSettled([
      keyValue.write(ids.flatMap((id) => records.get(id) ?? []).map(entryOf)),
      keyValue.remove(ids.filter((id) => !records.has(id)).map(keyOf)),
    ]);
  }

  /** @returns {Promise<import('./putTogether').StagedChange>} */
  async function stage(list, pace) {
    await loading;
    const checked = [];
    const entries = [];
    for (const [index, item] of list.entries()) {
      // What wouldn't pass the schema on the next start must not count as saved.
      const record = schema.parse(item);
      checked.push(record);
      entries.push(entryOf(record));
      await pace(index);
    }
    const add = (records) => checked.forEach((record) => records.set(record.id, record));
    return {
      entries,
      finish: () => change(add),
      restoreKeys: () => restoreKeys(checked.map((record) => record.id)),
    };
  }

  return {
    store,
    schema,
    stage,

    load() {
      loading = readAll().then(store.setState, () => store.setState({ status: 'failed' }));
      return loading;
    },

    /** The state, once it has loaded. Rejects if that failed, lest it pass for empty. */
    async loadedState() {
      await loading;
      if (store.getState().status === 'failed') throw new Error(`The ${name} could not be read.`);
      return store.getState();
    },

    /** The ids of all records, unreadable ones included. */
    storedIds: async () =>
      (await keysUnder(keyValue, name)).map((key) => key.slice(keyOf('').length)),

    sizeInBytes: async () => sumBy(await readTexts(), (text) => text?.length ?? 0),

    /** For `storage.wipe`, which has removed the keys. */
    async reset() {
      await loading;
      store.setState({ status: 'ready', records: new Map(), unreadableCount: 0 });
    },

    /** Adds or replaces records: all of them, or none. */
    put: (list) => putTogether(keyValue, [[{ stage }, list]]),

    async remove(ids) {
      await loading;
      await keyValue.remove(ids.map(keyOf));
      change((records) => ids.forEach((id) => records.delete(id)));
    },
  };
}
