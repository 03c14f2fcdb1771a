import { createPacer } from '@tarnway/core/jobs/runInSlices';
import { createTurns } from '../../services/turns';

const MAX_CACHE_BYTES = 500_000_000;

/** Holds `LAYER/z/x/y`. The number is the format's. */
export const TILE_FOLDER = 'tiles-1';
const COLUMN_DEPTH = 3;

// Dating every file is slow, so a trim leaves room for a good while.
const NEARLY_FULL_BYTES = 0.98 * MAX_CACHE_BYTES;
const TRIMMED_BYTES = 0.9 * MAX_CACHE_BYTES;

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

  /** The folders `LAYER/z/x`, which hold the files. */
  async function listColumns(pace, folder = TILE_FOLDER, depth = 0) {
    if (depth === COLUMN_DEPTH) return [folder];
    const columns = [];
    for (const name of await tileFiles.listFolders(folder)) {
      columns.push(...(await listColumns(pace, `${folder}/${name}`, depth + 1)));
      await pace();
    }
    return columns;
  }

  async function measure(pace) {
    let bytes = 0;
    for (const column of await listColumns(pace)) {
      bytes += await tileFiles.sizeOf(column);
      await pace();
    }
    return bytes;
  }

  async function listOldestFirst(pace) {
    const files = [];
    for (const column of await listColumns(pace)) {
      for (const name of await tileFiles.list(column)) {
        const path = `${column}/${name}`;
        files.push({ path, bytes: 0, savedAtMs: 0, ...(await tileFiles.describe(path)) });
        await pace();
      }
    }
    return files.sort((a, b) => a.savedAtMs - b.savedAtMs);
  }

  async function trim(pace) {
    if (roomBytes >= 0) return;
    // What is saved during the count is taken off meanwhile.
    roomBytes = 0;
    let bytes = await measure(pace);
    for (const file of bytes > NEARLY_FULL_BYTES ? await listOldestFirst(pace) : []) {
      if (bytes <= TRIMMED_BYTES) break;
      await tileFiles.remove(file.path);
      bytes -= file.bytes;
      await pace();
    }
    roomBytes += MAX_CACHE_BYTES - bytes;
  }

  async function clear(pace) {
    for (const folder of [...(await listColumns(pace)), TILE_FOLDER]) {
      await tileFiles.removeFolder(folder);
      await pace();
    }
  }

  return {
    size: () => paced(measure),
    clear: () => paced(clear),

    /** Notes that the cache has grown by at most this much, and trims it if it may be full. */
    async add(bytes) {
      roomBytes -= bytes;
      if (roomBytes < 0) await paced(trim);
    },
  };
}
