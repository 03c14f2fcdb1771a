import { z } from 'zod';
import { createLineWriter, openLineReader } from './gzipLines.js';
import { BackupError, MAX_ITEM_LENGTH, MAX_RECORDS_LENGTH } from './limits.js';

/**
 * A backup is gzipped JSON lines: a header, then for each item a line with its record, followed by
 * the lines of its file. docs/settings.md has an example.
 *
 * @typedef {{kind: string, record: object, lines: string[]}} BackupItem
 */

/** Items are held as they are stored, so raise this whenever the storage's format is raised. */
const BACKUP_FORMAT = 1;
const TYPE = 'tarnway-backup';

const headerSchema = z.looseObject({ type: z.literal(TYPE), format: z.int().positive() });
const itemSchema = z.object({
  kind: z.string(),
  record: z.unknown(),
  lineCount: z.int().min(0).max(1_000_000),
});

function parseLine(line, schema, refusal) {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw new BackupError(refusal);
  }
}

/** Writer and reader count alike, so that no backup is made that would be refused. */
function createSizeGuard() {
  let recordsLength = 0;
  let itemLength = 0;
  return {
    countRecord(line) {
      itemLength = 0;
      recordsLength += line.length;
      if (recordsLength > MAX_RECORDS_LENGTH) throw new BackupError('tooManyItems');
      return line;
    },
    countFileLine(line) {
      itemLength += line.length;
      if (itemLength > MAX_ITEM_LENGTH) throw new BackupError('itemTooLarge');
      return line;
    },
  };
}

/** Starts a backup file. For `append` and `pace`, see `createLineWriter`. */
export async function startBackupFile({ createdAt, settings }, append, pace) {
  const { write, end } = createLineWriter(append, pace);
  const { countRecord, countFileLine } = createSizeGuard();
  await write(JSON.stringify({ type: TYPE, format: BACKUP_FORMAT, createdAt, settings }));

  /** @param {BackupItem} item */
  async function add({ kind, record, lines }) {
    await write(countRecord(JSON.stringify({ kind, record, lineCount: lines.length })));
    for (const line of lines) await write(countFileLine(line));
  }
  return { add, end };
}

/**
 * Opens a backup file. Keep nothing from it until `nextItem` has answered null: only then is it
 * known to be whole. For `file` and `pace`, see `openLineReader`.
 */
export async function openBackupFile(file, pace) {
  const nextLine = await openLineReader(file, pace);
  const { countRecord, countFileLine } = createSizeGuard();
  const { format, settings } = parseLine(await nextLine(), headerSchema, 'foreign');
  if (format > BACKUP_FORMAT) throw new BackupError('newer');

  /** @returns {Promise<BackupItem | null>} */
  async function nextItem() {
    const recordLine = await nextLine();
    if (recordLine === null) return null;
    const { kind, record, lineCount } = parseLine(countRecord(recordLine), itemSchema, 'damaged');
    const lines = [];
    while (lines.length < lineCount) {
      const line = await nextLine();
      if (line === null) throw new BackupError('cutOff');
      lines.push(countFileLine(line));
    }
    return { kind, record, lines };
  }
  return { settings, nextItem };
}
