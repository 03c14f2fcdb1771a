// `npm run photos`: the operator's moderation. It is safe to run beside the server.
import { existsSync } from 'node:fs';
import { readSettings } from '../settings.js';
import { openPhotoStore, photoDatabaseIn } from './openPhotoStore.js';

const USAGE = `Usage: npm run photos -- COMMAND

  reports       Lists the reported photos, the most reported first.
  remove ID…    Deletes photos for good.
  dismiss ID…   Keeps photos, and clears their reports.`;

const print = (text) => process.stdout.write(`${text}\n`);

function listReports(store) {
  const reported = store.reports.list();
  if (reported.length === 0) print('No photo is reported.');
  for (const { remoteId, reasons, authorName, caption, lat, lon } of reported) {
    print(`${remoteId}
  Reports   ${reasons}
  Author    ${JSON.stringify(authorName)}
  Caption   ${JSON.stringify(caption)}
  Position  ${lat.toFixed(5)}, ${lon.toFixed(5)}
  Image     ${store.fileOf(remoteId, 'image')}
`);
  }
}

const CHANGES = {
  async remove(store, id) {
    await store.remove(id);
    print(`Removed ${id}.`);
  },
  dismiss(store, id) {
    store.reports.dismiss(id);
    print(`Cleared the reports of ${id}.`);
  },
};

async function changeEach(store, ids, change) {
  const unknown = ids.find((id) => !store.has(id));
  if (unknown !== undefined) throw new Error(`There is no photo ${unknown}. Nothing was changed.`);
  for (const id of ids) await change(store, id);
}

function openExistingStore() {
  const { photosDir } = readSettings(process.env);
  const file = photoDatabaseIn(photosDir);
  if (!existsSync(file)) throw new Error(`There is no ${file}. Check DATA_DIR and PHOTOS_DIR.`);
  return openPhotoStore(photosDir);
}

function run([command, ...ids]) {
  if (command === '--help' || command === '-h') return print(USAGE);
  if (command === 'reports' && ids.length === 0) return listReports(openExistingStore());
  if (!Object.hasOwn(CHANGES, command) || ids.length === 0) throw new Error(USAGE);
  return changeEach(openExistingStore(), ids, CHANGES[command]);
}

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
