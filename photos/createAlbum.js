import { PHOTO_CATEGORIES } from '@tarnway/core/photos/photoRules';
import { z } from 'zod';
import { binaryAttachment } from '../services/dataOwners';
import { createTurns } from '../services/turns';

/**
 * One of the user's own photos. Its `id` is the upload's `clientId`. It carries the `deviceId` that
 * owns it, so that it can still be deleted from the phone that a backup is restored on.
 * "Uploading" is never stored: a photo that a kill interrupts is simply still queued.
 */
const ownPhotoSchema = z.object({
  id: z.string(),
  status: z.enum(['queued', 'published', 'failed', 'deleting']),
  attempts: z.int().min(0),
  /** Why the last attempt failed. */
  trouble: z.string().nullish(),
  /** Its name in `drivers.photoFiles`, until the server has the image. */
  localUri: z.string().nullish(),
  remoteId: z.string().optional(),
  url: z.string().optional(),
  width: z.number(),
  height: z.number(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  caption: z.string(),
  category: z.enum(PHOTO_CATEGORIES),
  takenAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  authorName: z.string(),
  deviceId: z.string(),
});

/** The user may have deleted it since the backup, so a restore publishes nothing by itself. */
const HELD_BACK = { status: 'failed', trouble: 'It came from a backup. Retry to share it.' };

/** The records of the user's own photos, kept in step with their image files. */
export function createAlbum({ storage, drivers: { photoFiles, newId } }) {
  const collection = storage.collection('photos', ownPhotoSchema);
  const inTurn = createTurns();
  const list = () => [...collection.store.getState().records.values()];
  const newFileName = () => `${newId()}.jpg`;
  const removeFile = async ({ localUri }) => localUri && photoFiles.remove(localUri);

  /** Runs a task on a photo as it is when its turn comes, if it is still there. */
  const withPhoto = (id, task) =>
    inTurn(() => {
      const photo = collection.store.getState().records.get(id);
      return photo && task(photo);
    });

  async function removeUnownedFiles() {
    const names = await photoFiles.list();
    const { unreadableCount } = await collection.loadedState();
    // A record that can't be read may own any of them.
    if (unreadableCount > 0) return;
    const owned = new Set(list().map((photo) => photo.localUri));
    await Promise.all(names.filter((name) => !owned.has(name)).map(photoFiles.remove));
  }
  // A kill can leave such a file. If this fails, the next start tries again.
  inTurn(removeUnownedFiles);

  return {
    collection,
    list,

    add: (uri, facts) =>
      inTurn(async () => {
        const photo = { ...facts, id: newId(), localUri: newFileName() };
        try {
          await photoFiles.copyIn(photo.localUri, uri);
          await collection.put([photo]);
        } catch (error) {
          await removeFile(photo);
          throw error;
        }
      }),

    /** Applies `changes`, unless the photo's status is no longer the one that the caller saw. */
    update: ({ id, status }, changes) =>
      withPhoto(id, async (photo) => {
        if (status && photo.status !== status) return;
        await collection.put([{ ...photo, ...changes }]);
        if (changes.localUri === null) await removeFile(photo);
      }),

    forget: (id) =>
      withPhoto(id, async (photo) => {
        await collection.remove([id]);
        await removeFile(photo);
      }),

    clear: () =>
      inTurn(async () => {
        await collection.remove(list().map(({ id }) => id));
        await Promise.all((await photoFiles.list()).map(photoFiles.remove));
      }),

    sizeInBytes: async () => (await collection.sizeInBytes()) + (await photoFiles.size()),

    attachment: binaryAttachment({
      read: ({ localUri }) => (localUri ? photoFiles.readBytes(localUri) : null),
      async write(photo, bytes) {
        const localUri = bytes && newFileName();
        if (bytes) await photoFiles.writeBytes(localUri, bytes);
        return { ...photo, localUri, ...(photo.status === 'queued' && HELD_BACK) };
      },
      remove: removeFile,
    }),
  };
}
