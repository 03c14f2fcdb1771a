import { openBackupFile } from '@tarnway/core/backup/backupFile';
import { BackupError } from '@tarnway/core/backup/limits';
import { createPacer } from '@tarnway/core/jobs/runInSlices';
import { backedUpKinds } from '../../services/dataOwners';
import { settingsSchema } from '../../services/settings';
import { createIntake } from './createIntake';

/**
 * Adds what a backup holds and the phone lacks: all of it, or nothing. It changes and removes
 * nothing that is on the phone.
 *
 * @param {import('../../drivers/documents').PickedDocument} file
 * @param {{signal?: AbortSignal, onProgress?: (share: number) => void}} [options]
 * @returns {Promise<{counts: {noun: string[], count: number}[], tally: object}>} What was
 *   added, and how many items were `known` already or `later` versions of known ones.
 */
export async function restoreBackup({ dataOwners, settings, storage }, file, options = {}) {
  const paceAt = createPacer(options);
  let shareRead = 0;
  const pace = () => paceAt(shareRead);

  const backup = await openBackupFile(file, (share) => paceAt((shareRead = share)));
  if (!settingsSchema.safeParse(backup.settings).success) throw new BackupError('damaged');
  const byKind = new Map();
  for (const kind of backedUpKinds(dataOwners))
    byKind.set(kind.name, await createIntake(kind, pace));
  const intakes = [...byKind.values()];

  const tally = { new: 0, known: 0, later: 0 };
  try {
    for (let item = await backup.nextItem(); item; item = await backup.nextItem()) {
      if (!byKind.has(item.kind)) await refuseUnknownKind(backup);
      tally[await byKind.get(item.kind).take(item)] += 1;
      await pace();
    }
    const changes = intakes.map(({ collection, added }) => [collection, added]);
    await storage.putTogether(changes, { signal: options.signal });
  } catch (error) {
    await Promise.all(intakes.map((intake) => intake.abandon()));
    throw error instanceof SyntaxError ? new BackupError('damaged') : error;
  }

  const counts = intakes.map(({ noun, added }) => ({ noun, count: added.length }));
  const settingCount = settings.adoptChoices(backup.settings);
  return { counts: [...counts, { noun: ['setting', 'settings'], count: settingCount }], tally };
}

/** A kind that we don't know is from a later release, unless the checksum shows it to be damage. */
async function refuseUnknownKind(backup) {
  let item = await backup.nextItem();
  while (item) item = await backup.nextItem();
  throw new BackupError('newer');
}
