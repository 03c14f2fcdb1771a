import { startBackupFile } from '@tarnway/core/backup/backupFile';
import { createPacer } from '@tarnway/core/jobs/runInSlices';
import { sum } from '@tarnway/core/numbers';
import { backedUpKinds } from '../../services/dataOwners';

/** Null for a file that can't be read: it must not keep the rest from being backed up. */
async function linesOf(attachment, record, pace) {
  try {
    return attachment ? await attachment.read(record, pace) : [];
  } catch (error) {
    if (error.name === 'AbortError') throw error;
    return null;
  }
}

/**
 * Writes the settings and every item to `append`, one item at a time.
 *
 * @param {{signal?: AbortSignal, onProgress?: (share: number) => void}} [options]
 * @returns {Promise<{counts: {noun: string[], count: number}[], unreadableCount: number}>}
 */
export async function writeBackup({ dataOwners, settings }, append, options = {}) {
  const kinds = await Promise.all(
    backedUpKinds(dataOwners).map(async (kind) => ({
      ...kind,
      ...(await kind.collection.loadedState()),
    })),
  );
  const itemCount = sum(kinds.map(({ records }) => records.size));
  let unreadableCount = sum(kinds.map((kind) => kind.unreadableCount));
  let doneCount = 0;
  const paceAt = createPacer(options);
  const pace = () => paceAt(doneCount / Math.max(itemCount, 1));

  const header = { createdAt: new Date().toISOString(), settings: settings.choices() };
  const backup = await startBackupFile(header, append, pace);
  const counts = [];
  for (const { name, noun, attachment, records } of kinds) {
    let count = 0;
    for (const record of records.values()) {
      const lines = await linesOf(attachment, record, pace);
      if (lines) {
        await backup.add({ kind: name, record, lines });
        count += 1;
      } else {
        unreadableCount += 1;
      }
      doneCount += 1;
    }
    counts.push({ noun, count });
  }
  backup.end();
  return { counts, unreadableCount };
}
