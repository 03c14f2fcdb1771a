import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { HttpError } from '../http/HttpError.js';
import { lockFile } from '../lockFile.js';
import { openDatabase } from './openDatabase.js';
import { createPhotoFinder } from './photoFinder.js';
import { createPhotoTable } from './photoTable.js';
import { createReportTable } from './reportTable.js';

export const IMAGE_SIZES = ['image', 'thumbnail'];

export const photoDatabaseIn = (folder) => path.resolve(folder, 'photos.sqlite');

async function writeDurably(file, bytes) {
  await fs.mkdir(path.dirname(file), { recursive: true });
  await fs.writeFile(file, bytes, { flush: true });
  const folder = await fs.open(path.dirname(file));
  await folder.sync().finally(() => folder.close());
}

/**
 * The photos in a folder: their database and their JPEGs.
 *
 * JPEGs are written before their record and removed after it, so no record ever lacks them. While
 * a photo is being added or removed, `pending/` holds a file with its id, by which a start after a
 * kill finds the JPEGs that no record owns.
 */
export function openPhotoStore(folder) {
  const pendingDir = path.resolve(folder, 'pending');
  mkdirSync(pendingDir, { recursive: true });
  const db = openDatabase(photoDatabaseIn(folder));
  const table = createPhotoTable(db);
  let serverLock;

  const fileOf = (remoteId, size) =>
    path.resolve(folder, 'images', remoteId.slice(0, 2), `${remoteId}-${size}.jpg`);

  function settle(remoteId) {
    const unowned = table.has(remoteId) ? [] : IMAGE_SIZES.map((size) => fileOf(remoteId, size));
    for (const file of [...unowned, path.join(pendingDir, remoteId)]) rmSync(file, { force: true });
  }

  async function whilePending(remoteId, change) {
    try {
      writeFileSync(path.join(pendingDir, remoteId), '');
      return await change();
    } finally {
      settle(remoteId);
    }
  }

  /** The `remoteId` that an upload got when it was sent before, if it was. */
  function findRepeat({ deviceId, clientId }) {
    if (table.isWithdrawn(deviceId, clientId)) {
      throw new HttpError(410, 'deleted', 'This photo was deleted. Add it again to share it.');
    }
    return table.findOwn(deviceId, clientId);
  }

  return {
    ...createPhotoFinder(db),
    reports: createReportTable(db),
    has: table.has,
    findOwn: table.findOwn,
    withdraw: table.withdraw,
    findRepeat,
    fileOf,
    /** Uploads wait here too, so that they are cleared with the rest. */
    pendingDir,

    /** Stores an upload's fields with what `redrawImage` made. Answers its `remoteId`. */
    add(fields, { width, height, ...jpegs }) {
      const remoteId = randomUUID();
      return whilePending(remoteId, async () => {
        for (const size of IMAGE_SIZES) await writeDurably(fileOf(remoteId, size), jpegs[size]);
        const earlierId = findRepeat(fields);
        if (!earlierId) table.insert({ ...fields, remoteId, width, height });
        return earlierId ?? remoteId;
      });
    },

    remove: (remoteId) => whilePending(remoteId, () => table.remove(remoteId)),

    /** Clears what a kill left, unless a server is running here, whose uploads those would be. */
    recover() {
      serverLock = lockFile(path.resolve(folder, 'server.lock'));
      if (serverLock) readdirSync(pendingDir).forEach(settle);
    },

    close() {
      db.close();
      serverLock?.close();
    },
  };
}
