import { createPacer } from '@tarnway/core/jobs/runInSlices';
import { sumBy } from '@tarnway/core/numbers';

/**
 * What a collection's `stage` answers: a change that is ready but for its keys.
 *
 * @typedef {object} StagedChange
 * @property {[string, string][]} entries The keys to write.
 * @property {() => unknown} finish Call it once they are written.
 * @property {() => Promise<unknown>} restoreKeys Call it if writing them has failed.
 * @property {() => unknown} [abandon] Call it if they never will be.
 */

/** An iPhone keeps a write that failed in memory, and stores it with the next one that succeeds. */
async function writeKeys(keyValue, staged) {
  try {
    await keyValue.write(staged.flatMap((change) => change.entries));
  } catch (error) {
    await Promise.all(staged.map((change) => change.restoreKeys()));
    throw error;
  }
}

/**
 * Adds or replaces items in several collections. Every file comes first and then one write of all
 * the keys, so that a failure, a cancel or a kill leaves all of the items or none.
 *
 * @param {[collection: object, items: object[]][]} changes
 * @param {{signal?: AbortSignal, onProgress?: (share: number) => void}} [options]
 */
export async function putTogether(keyValue, changes, { signal, onProgress } = {}) {
  const itemCount = sumBy(changes, ([, items]) => items.length);
  const pace = createPacer({ signal, onProgress });
  const staged = [];
  let doneCount = 0;
  try {
    for (const [collection, items] of changes) {
      staged.push(await collection.stage(items, (done) => pace((doneCount + done) / itemCount)));
      doneCount += items.length;
    }
    await pace(1);
    await writeKeys(keyValue, staged);
  } catch (error) {
    await Promise.all(staged.map((change) => change.abandon?.()));
    throw error;
  }
  await Promise.all(staged.map((change) => change.finish()));
}
