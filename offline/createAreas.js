import { createTurns } from '../services/turns';
import { answerFromAreas } from './answers';
import { createAreaDisk } from './createAreaDisk';
import { createAreaOpener } from './createAreaOpener';
import { createAreaRecords } from './createAreaRecords';
import { createAreaStore } from './createAreaStore';
import { createAreaCalls } from './download/areaCalls';
import { createDownloader } from './download/createDownloader';
import { prepareRouterAt } from './routeInAreas';

/** @returns {import('../services/dataOwners').DataOwner} */
function dataOwnerOf(records, disk, discard) {
  const ids = () => records.list().map(({ id }) => id);
  return {
    erase: () => discard(ids(), disk.removeAll),
    usage: {
      label: 'Offline areas',
      icon: 'cloud-download-outline',
      measure: async () => ({ bytes: await disk.usedBytes(), count: ids().length }),
    },
  };
}

/** The offline areas. `run` runs a job, as `runInSlices` does. */
export function createAreas({ drivers, storage, server, connection, notices, run }) {
  const records = createAreaRecords(storage);
  const disk = createAreaDisk(drivers);
  const calls = createAreaCalls(server);
  const opener = createAreaOpener({ disk, run, onDamage: (area) => judge(area, false) });
  const downloader = createDownloader({
    records,
    disk,
    calls,
    opener,
    server,
    connection,
    notices,
  });
  const store = createAreaStore(records, downloader.store);
  // A removal must not take tiles from under an area that was added meanwhile.
  const inTurn = createTurns();

  /** A verdict on files that an update has replaced since is dropped. */
  function judge({ id, savedAt }, isSound) {
    const record = records.byId(id);
    if (!savedAt || record?.held?.savedAt !== savedAt || record.isDamaged === !isSound) return null;
    return records.amend(id, { isDamaged: !isSound }).catch(() => {
      if (!isSound) notices.warn(`The offline area “${record.name}” is damaged.`);
    });
  }

  async function start() {
    await records.loaded();
    // A kill just as an update ended leaves the files that it replaced.
    for (const { id, held, download } of records.list()) {
      if (!download) await Promise.allSettled([disk.removeFilesBut(id, held.files)]);
    }
    downloader.startNext();
    for (const area of store.getState().held) {
      if (!(await disk.isAllThere(area))) await judge(area, false);
    }
  }

  async function goOn(id, saving) {
    await saving;
    downloader.forgetFault(id);
    downloader.startNext();
  }

  function discard(ids, removeFiles) {
    return records.remove(ids, async () => {
      await Promise.all(ids.map(downloader.interrupt));
      ids.forEach(opener.close);
      await inTurn(removeFiles);
    });
  }

  async function heldSource() {
    await Promise.allSettled([records.loaded()]);
    return { areas: store.getState().held, ...opener, run };
  }

  const remove = (id) => discard([id], () => disk.remove(records.byId(id), records.list()));

  return {
    store,
    remove,
    /** Settles once downloads have resumed and every area was looked over. */
    started: Promise.allSettled([start()]),
    reload: () => Promise.allSettled([records.load().then(start)]),
    uriOfLayer: disk.uriOfLayer,
    freeBytes: disk.freeBytes,
    fetchManifest: calls.manifest,
    rename: (id, name) => records.amend(id, { name }),
    resume: (id) => goOn(id, records.amendDownload(id, { isPaused: false })),
    /** Updates an area or, where the server's map is the same, fetches only what is damaged. */
    renew: (id) => goOn(id, records.amend(id, { download: {} })),

    /** Resolves to the new area's id, once its download is sure to outlast a restart. */
    async add({ name, cells, layers, manifest }) {
      const id = drivers.newId();
      const createdAt = new Date().toISOString();
      const record = { id, name, cells, layers, createdAt, held: null, download: { manifest } };
      await goOn(
        id,
        inTurn(() => records.add(record)),
      );
      return id;
    },

    async pause(id) {
      await records.amendDownload(id, { isPaused: true });
      await downloader.interrupt(id);
    },

    /** A cancelled update leaves the area as it was. */
    async cancel(id) {
      if (!records.byId(id).held) return remove(id);
      await records.amend(id, { download: null });
      await downloader.interrupt(id);
      return disk.removeFilesBut(id, records.byId(id).held.files);
    },

    /** Reads every byte of a held area, and resolves to whether it is sound. */
    async check(id, signal) {
      const area = store.getState().held.find((one) => one.id === id);
      const isSound = await disk.isSound(area, signal);
      await judge(area, isSound);
      return isSound;
    },

    answer: async (url, input) => answerFromAreas(url, input, await heldSource()),
    prepareRouter: async (place, choice) => prepareRouterAt(place, choice, await heldSource()),
    dataOwner: dataOwnerOf(records, disk, discard),
  };
}
