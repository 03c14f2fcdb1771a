import { BackupError } from '@tarnway/core/backup/limits';

/**
 * Takes in one kind of item from a backup. It passes over what the phone has already, and writes
 * the files of the rest. Storing the records in `added` is left to the caller.
 *
 * @param {import('../../services/dataOwners').BackedUpKind} kind
 * @param {() => Promise<void>} pace
 */
export async function createIntake({ noun, collection, attachment, traitsOf }, pace) {
  const { records } = await collection.loadedState();
  const unreadableIds = new Set((await collection.storedIds()).filter((id) => !records.has(id)));
  const knownIds = new Set(records.keys());
  const markOf = (record) => JSON.stringify(traitsOf?.(record) ?? record.id);
  const knownMarks = new Set();
  for (const record of records.values()) {
    knownMarks.add(markOf(record));
    await pace();
  }
  const added = [];

  /** @returns {Promise<'new' | 'known' | 'later'>} What the item is to this phone. */
  async function take(item) {
    const { success, data: record } = collection.schema.safeParse(item.record);
    if (!success) throw new BackupError('damaged');
    // A record that can't be read is never overwritten, so the good copy goes beside it.
    while (unreadableIds.has(record.id)) record.id += '-restored';
    // Either version may hold work that the other lacks, so the later one goes beside it too.
    const isLaterVersion = record.updatedAt > records.get(record.id)?.updatedAt;
    if (isLaterVersion) {
      record.id += `-${Date.parse(record.updatedAt)}`;
      record.createdAt = record.updatedAt;
    }
    if (knownIds.has(record.id) || knownMarks.has(markOf(record))) return 'known';
    knownIds.add(record.id);
    added.push(attachment ? await attachment.write(record, item.lines, pace) : record);
    return isLaterVersion ? 'later' : 'new';
  }

  const abandon = () => Promise.allSettled(added.map((record) => attachment?.remove(record)));

  return { noun, collection, added, take, abandon };
}
