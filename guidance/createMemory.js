import { createPacer, finishJob } from '@tarnway/core/jobs/runInSlices';
import { HOUR_MS } from '@tarnway/core/units';
import { z } from 'zod';
import { readPointFile, writePointFile } from '../services/storage/pointFile';
import { createTurns } from '../services/turns';

const FOLDER = 'guidance';
const NOTHING = { file: null, progress: null, notedAtMs: 0 };

/** Guidance that has been dead this long is over, and must not speak up the next morning. */
const FORGOTTEN_AFTER_MS = 12 * HOUR_MS;
const NOTE_EVERY_MS = 10_000;

const schema = z.object({
  file: z.string().nullable().default(null),
  progress: z.looseObject({}).nullable().default(null),
  notedAtMs: z.number().default(0),
});

/** Keeps the followed route in a file, and the progress along it under a key, for the next launch. */
export function createMemory({ drivers: { files, newId, now }, storage }) {
  const saved = storage.state('guidance', schema);
  const inTurn = createTurns();
  const pathOf = (file) => `${FOLDER}/${file}`;
  let wantedFile = null;

  /** What can't be removed now is tried again at the next launch. */
  async function clearOldFiles() {
    const old = (await files.list(FOLDER).catch(() => [])).filter((file) => file !== wantedFile);
    await Promise.allSettled(old.map((file) => files.remove(pathOf(file))));
  }

  return {
    /** `{route, progress}`, or null. Rejects if the route can't be read. */
    async recall() {
      await storage.statesLoaded();
      const { file, progress, notedAtMs } = saved.getState();
      if (!file || now() - notedAtMs > FORGOTTEN_AFTER_MS) {
        await inTurn(clearOldFiles);
        return null;
      }
      // In one go, since a launch with no screen has no timers to read it in slices.
      const { details, parts } = await readPointFile(files, pathOf(file), finishJob);
      return { route: { ...details, geometry: parts[0] }, progress };
    },

    /** The key points to the file only once it is whole. */
    keep({ geometry, ...details }, progress) {
      const file = (wantedFile = `${newId()}.jsonl`);
      saved.setState({ file: null, progress, notedAtMs: now() });
      return inTurn(async () => {
        await clearOldFiles();
        await writePointFile(files, pathOf(file), { details, parts: [geometry] }, createPacer({}));
        if (file === wantedFile) saved.setState({ file });
      });
    },

    note(progress, isUrgent) {
      const isDue = isUrgent || now() - saved.getState().notedAtMs >= NOTE_EVERY_MS;
      if (isDue) saved.setState({ progress, notedAtMs: now() });
    },

    forget() {
      wantedFile = null;
      saved.setState(NOTHING);
      return inTurn(clearOldFiles);
    },
  };
}
