import { createStore } from 'zustand';
import { createTurns } from '../services/turns';
import { areaSchema } from './areaRecord';

/** The areas' records. Changes take turns, since the user and a download both make them. */
export function createAreaRecords(storage) {
  const collection = storage.collection('areas', areaSchema);
  const leaving = createStore(() => ({ ids: [] }));
  const inTurn = createTurns();
  const byId = (id) => collection.store.getState().records.get(id);
  const change = (id, edit) => inTurn(() => byId(id) && collection.put([edit(byId(id))]));

  return {
    byId,
    load: collection.load,
    loaded: collection.loadedState,
    state: collection.store.getState,

    subscribe(listener) {
      collection.store.subscribe(listener);
      leaving.subscribe(listener);
    },

    /** The latest first, without those that are being removed. */
    list: () =>
      [...collection.store.getState().records.values()]
        .filter(({ id }) => !leaving.getState().ids.includes(id))
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),

    add: (record) => collection.put([record]),
    amend: (id, changes) => change(id, (record) => ({ ...record, ...changes })),
    amendDownload: (id, changes) =>
      change(id, ({ download, ...record }) => ({
        ...record,
        download: download && { ...download, ...changes },
      })),

    /**
     * The records go last and nothing is written first, so this works on a full phone, and a kill
     * leaves a damaged area rather than files that nobody owns.
     */
    async remove(ids, removeFiles) {
      leaving.setState((state) => ({ ids: [...state.ids, ...ids] }));
      try {
        await removeFiles();
        await inTurn(() => collection.remove(ids));
      } finally {
        leaving.setState((state) => ({ ids: state.ids.filter((id) => !ids.includes(id)) }));
      }
    },
  };
}
