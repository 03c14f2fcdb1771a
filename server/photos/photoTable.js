import { hash } from 'node:crypto';
import { spotOf } from './spots.js';

/** A device id is random, so a plain hash hides it. The id itself is never stored. */
const hashOf = (deviceId) => hash('sha256', deviceId);

/** The photos' records, and whose they are. */
export function createPhotoTable(db) {
  const column = (sql) => db.prepare(sql).pluck();
  const selectOne = column('SELECT 1 FROM photos WHERE remote_id = ?');
  const selectOwn = column(`
    SELECT remote_id FROM photos WHERE owner_hash = :owner AND client_id = :id
    UNION ALL SELECT remote_id FROM photos WHERE owner_hash = :owner AND remote_id = :id
  `);
  const insertPhoto = db.prepare(`
    INSERT INTO photos (remote_id, owner_hash, client_id, spot, lat, lon, width, height,
      caption, category, author_name, taken_at, created_at)
    VALUES (:remoteId, :owner, :clientId, :spot, :lat, :lon, :width, :height,
      :caption, :category, :displayName, :takenAt, strftime('%Y-%m-%dT%H:%M:%fZ'))
  `);
  const deletePhoto = db.prepare('DELETE FROM photos WHERE remote_id = ?');
  const selectWithdrawal = column(
    'SELECT 1 FROM withdrawals WHERE owner_hash = ? AND client_id = ?',
  );
  const insertWithdrawal = db.prepare(
    'INSERT OR IGNORE INTO withdrawals (owner_hash, client_id) VALUES (?, ?)',
  );
  const withdrawPhoto = db.prepare(`
    INSERT OR IGNORE INTO withdrawals (owner_hash, client_id)
    SELECT owner_hash, client_id FROM photos WHERE remote_id = ? AND client_id NOTNULL
  `);
  const deleteOldWithdrawals = db.prepare(
    "DELETE FROM withdrawals WHERE created_at < datetime('now', '-7 days')",
  );

  return {
    has: (remoteId) => Boolean(selectOne.get(remoteId)),

    /** The `remoteId` of a device's own photo with this `remoteId` or `clientId`, if there is one. */
    findOwn: (deviceId, id) => selectOwn.get({ owner: hashOf(deviceId), id }),

    insert({ deviceId, ...photo }) {
      insertPhoto.run({ ...photo, owner: hashOf(deviceId), spot: spotOf(photo) });
    },

    remove: db.transaction((remoteId) => {
      deleteOldWithdrawals.run();
      withdrawPhoto.run(remoteId);
      deletePhoto.run(remoteId);
    }),

    /** Bars a `clientId` for a week, so that an upload which arrives after its deletion is refused. */
    withdraw: db.transaction((deviceId, clientId) => {
      deleteOldWithdrawals.run();
      insertWithdrawal.run(hashOf(deviceId), clientId);
    }),

    isWithdrawn: (deviceId, clientId) => Boolean(selectWithdrawal.get(hashOf(deviceId), clientId)),
  };
}
