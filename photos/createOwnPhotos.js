import { createStore } from 'zustand';
import { createAlbum } from './createAlbum';
import { createPhotoQueue } from './createPhotoQueue';
import { createPhotoCalls } from './photoCalls';

const systemClock = {
  now: () => Date.now(),
  /** Returns its stop. */
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/** One that was never known to be public counts as gone once the user has deleted it. */
export const isListed = (photo) => photo.status !== 'deleting' || Boolean(photo.remoteId);

/** The user's own photos, from the moment they are queued until they are deleted. */
export function createOwnPhotos(parts) {
  const {
    drivers,
    storage,
    api,
    connection,
    queries,
    notices,
    settings,
    clock = systemClock,
  } = parts;
  const album = createAlbum({ storage, drivers });
  /** Answers that were fetched before a deletion still hold its photo. */
  const deleted = createStore(() => ({ remoteIds: [] }));
  const refreshMap = () => queries.invalidateQueries({ queryKey: ['photos'] });

  const calls = createPhotoCalls({ drivers, api, connection });
  const queue = createPhotoQueue({
    album,
    calls,
    connection,
    clock,
    onPublished: () => void refreshMap(),
    onFailed: (trouble) => notices.warn(`A photo was not uploaded. ${trouble}`),
    onDeleted({ remoteId }) {
      deleted.setState(({ remoteIds }) => ({ remoteIds: [...remoteIds, remoteId] }));
      refreshMap();
    },
  });

  const published = () => album.list().filter((photo) => photo.remoteId);

  /** @type {import('../services/dataOwners').DataOwner} */
  const dataOwner = {
    async erase() {
      const photos = album.list();
      await album.clear();
      photos.forEach(({ id }) => queue.interrupt(id));
      // These may have arrived without their answers getting back. Deleting must not wait for it.
      Promise.allSettled(photos.filter(({ remoteId }) => !remoteId).map(calls.remove));
      await drivers.photoPicker.removeCopies();
    },
    usage: {
      label: 'Photos',
      icon: 'camera-outline',
      measure: async () => ({
        bytes: await album.sizeInBytes(),
        count: album.list().filter(isListed).length,
      }),
    },
    published: {
      count: () => published().length,
      async remove() {
        for (const photo of published()) await queue.deleteNow(photo);
        // Any of the rest may have arrived without its answer getting back.
        for (const photo of album.list()) await queue.deleteNow(photo);
      },
    },
    backup: {
      name: 'photos',
      noun: ['photo', 'photos'],
      collection: album.collection,
      attachment: album.attachment,
    },
  };

  return {
    store: album.collection.store,
    load: album.collection.load,
    queue: queue.store,
    deleted,
    dataOwner,

    /** Queues the JPEG at `uri`. It resolves once the photo would survive a restart. */
    async add({ uri, displayName, ...facts }) {
      await album.add(uri, {
        ...facts,
        status: 'queued',
        attempts: 0,
        createdAt: new Date(clock.now()).toISOString(),
        authorName: displayName,
        deviceId: await settings.storedDeviceId(),
      });
    },

    retry: (id) =>
      album.update({ id, status: 'failed' }, { status: 'queued', attempts: 0, trouble: null }),

    async remove(id) {
      await album.update({ id }, { status: 'deleting', attempts: 0, localUri: null });
      queue.interrupt(id);
    },
  };
}
