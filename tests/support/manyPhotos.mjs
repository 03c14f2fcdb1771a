import { randomUUID } from 'node:crypto';
import { createPhotoTable } from '@tarnway/server/photos/photoTable';
import { PHOTO_FIELDS } from './photoClient.mjs';

/** Adds a record with no image for each place. Its caption is its index. */
export function insertPhotos(db, places) {
  const table = createPhotoTable(db);
  const usual = { ...PHOTO_FIELDS, clientId: null, takenAt: null, width: 2560, height: 1920 };
  const insert = ({ lat, lon }, index) =>
    table.insert({ ...usual, lat, lon, remoteId: randomUUID(), caption: String(index) });
  db.transaction(() => places.forEach(insert))();
}
