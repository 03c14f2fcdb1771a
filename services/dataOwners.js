import { fromBase64Lines, toBase64Lines } from '@tarnway/core/backup/base64Lines';
import { runInSlices } from '@tarnway/core/jobs/runInSlices';

/**
 * How a feature takes part in what Settings does to all data. shell/listDataOwners.js lists the
 * owners. What `services.storage` holds is deleted without one.
 *
 * @typedef {object} DataOwner
 * @property {() => Promise<unknown> | void} [erase] Stops what is running, forgets what is in
 *   memory, and removes the feature's own files. No screen is mounted meanwhile.
 * @property {Usage} [usage]
 * @property {Published} [published]
 * @property {BackedUpKind} [backup]
 *
 * @typedef {object} Usage A row under Storage.
 * @property {string} label
 * @property {string} icon
 * @property {() => Promise<{bytes: number, count?: number}>} measure
 * @property {() => Promise<unknown>} [clear] Only for what can be fetched again.
 *
 * @typedef {object} Published Photos on the server, which only this phone's data can take back.
 * @property {() => number} count
 * @property {() => Promise<unknown>} remove Rejects if any is left.
 *
 * @typedef {object} BackedUpKind
 * @property {string} name Its name in the backup file.
 * @property {[one: string, many: string]} noun
 * @property {object} collection From `storage.collection`.
 * @property {Attachment} [attachment]
 * @property {(record: object) => unknown[]} [traitsOf] What makes two records with different ids
 *   the same thing, as when one GPX file was imported on two phones.
 *
 * @typedef {object} Attachment The file that belongs to a record, as lines of JSON. Long work
 *   awaits `pace()` between its steps.
 * @property {(record: object, pace: Function) => Promise<string[]>} read Rejects if it is damaged.
 * @property {(record: object, lines: string[], pace: Function) => Promise<object>} write Makes a
 *   file with a new name, and answers the record that points to it. Bad lines are a SyntaxError.
 * @property {(record: object) => Promise<unknown>} remove Undoes `write`.
 */

/** @returns {BackedUpKind[]} */
export const backedUpKinds = (dataOwners) => dataOwners.flatMap((owner) => owner.backup ?? []);

/**
 * The Attachment for a file of bytes, such as an image. `read` answers a Uint8Array and `write`
 * takes one. For a record with no file, both use null.
 */
export const binaryAttachment = ({ read, write, remove }) => ({
  async read(record) {
    const bytes = await read(record);
    return bytes ? runInSlices(toBase64Lines(bytes)) : [];
  },
  write: async (record, lines) =>
    write(record, lines.length > 0 ? await runInSlices(fromBase64Lines(lines)) : null),
  remove,
});
