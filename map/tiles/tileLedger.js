import { createPacer } from '@tarnway/core/jobs/runInSlices';
import { sumBy } from '@tarnway/core/numbers';
import { createTurns } from '../../services/turns';

const MAX_CACHE_BYTES = 500_000_000;

/** Holds `LAYER/z/x/y`. The number is the format's. */
export const TILE_FOLDER = 'tiles-1';
const FOLDER_DEPTH = 3;

// Counting every file is slow, so a trim leaves room for a good while.
const NEARLY_FULL_BYTES = 0.98 * MAX_CACHE_BYTES;
const TRIMMED_BYTES = 0.9 * MAX_CACHE_BYTES;

const bytesOf = (files) => sumBy(files, (file) => file.bytes);

/**
 * Keeps the saved tiles within their limit. The disk is the only record, since Android's map and
 * the system change it too. A phone's file calls block, so each walk pauses for the screen.
 *
 * @param {import('../../drivers/binaryFiles').BinaryFilesDriver} tileFiles
 */
export function createTileLedger(tileFiles) {
  const inTurn = createTurns();
  const paced = (task) => inTurn(() => task(createPacer({})));
  let roomBytes = 0;

  async function listFiles(pace, folder = TILE_FOLDER, depth = 0, found = []) {
    for (const name of await tileFiles.list(folder)) {
      const path = `${folder}/${name}`;
      if (depth < FOLDER_DEPTH) await listFiles(pace, path, depth + 1, found);
      else found.push({ path, bytes: 0, savedAtMs: 0, ...(await tileFiles.describe(path)) });
      await pace();
    }
    return found;
  }

  /** Resolves to the bytes that are left. */
  async function dropOldest(files, keptBytes, pace) {
    let bytes = bytesOf(files);
    for (const file of files.sort((a, b) => a.savedAtMs - b.savedAtMs)) {
      if (bytes <= keptBytes) break;
      await tileFiles.remove(file.path);
      bytes -= file.bytes;
      await pace();
    }
    return bytes;
  }

  async function trim(pace) {
    if (roomBytes >= 0) return;
    // What is saved during the count is taken off meanwhile.
    roomBytes = 0;
    const files = await listFiles(pace);
    let bytes = bytesOf(files);
    if (bytes > NEARLY_FULL_BYTES) bytes = await dropOldest(files, TRIMMED_BYTES, pace);
    roomBytes += MAX_CACHE_BYTES - bytes;
  }

  return {
    size: () => paced(async (pace) => bytesOf(await listFiles(pace))),

    clear: () =>
      paced(async (pace) => {
        await dropOldest(await listFiles(pace), 0, pace);
        await tileFiles.removeFolder(TILE_FOLDER);
      }),

    /** Notes that the cache has grown by at most this much, and trims it if it may be full. */
    async add(bytes) {
      roomBytes -= bytes;
      if (roomBytes < 0) await paced(trim);
    },
  };
}
