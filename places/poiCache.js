import { z } from 'zod';
import { pack, unpack } from '../services/storage/storedValue';

const FOLDER = 'pois';
export const MAX_STORED_CELLS = 200;
const FRESH_FOR_MS = 24 * 60 * 60_000;

const storedSchema = z.object({ version: z.string(), pois: z.array(z.unknown()) });

/**
 * Points of interest by cell, kept for offline use in files named `SAVED-AT_CELL.json`. The names
 * alone say which cells are stored and which is oldest, so there is no index to fall out of step.
 */
export function createPoiCache({ api, files }) {
  const pathOf = (name) => `${FOLDER}/${name}`;
  const isFileOf = (cell) => (name) => name.endsWith(`_${cell.key}.json`);
  const newestFirst = async () => (await files.list(FOLDER)).sort().reverse();
  let clearCount = 0;

  async function read(cell) {
    const name = (await newestFirst()).find(isFileOf(cell));
    if (!name) return null;
    const stored = unpack(await files.readText(pathOf(name)), storedSchema);
    return { ...stored, ageMs: Date.now() - parseInt(name, 10) };
  }

  async function write(cell, stored) {
    const written = `${Date.now()}_${cell.key}.json`;
    try {
      await files.write(pathOf(written), pack(stored));
    } catch {
      // Half a file, on a full phone, must not hide the whole one before it.
      return files.remove(pathOf(written));
    }
    const older = (await newestFirst()).filter((name) => name !== written);
    const others = older.filter((name) => !isFileOf(cell)(name));
    const unwanted = [...older.filter(isFileOf(cell)), ...others.slice(MAX_STORED_CELLS - 1)];
    return Promise.all(unwanted.map((name) => files.remove(pathOf(name))));
  }

  async function download(cell, version, clearsAtStart) {
    const params = { bbox: cell.bbox.join(','), category: cell.category };
    const pois = await api.get('/pois', { params });
    if (clearCount === clearsAtStart) await write(cell, { version, pois });
    return pois;
  }

  return {
    size: () => files.sizeOf(FOLDER),

    clear() {
      clearCount += 1;
      return files.removeFolder(FOLDER);
    },

    /** The places of a PoiCell in this `version` of the region or, offline, in any version. */
    async load(cell, version) {
      const clearsAtStart = clearCount;
      const stored = await read(cell).catch(() => null);
      if (!stored) return download(cell, version, clearsAtStart);
      const renew = () => download(cell, version, clearsAtStart).catch(() => stored.pois);
      if (stored.version !== version) return renew();
      // Places outside the region change without a new version. A weak signal must not hold up pins.
      if (stored.ageMs > FRESH_FOR_MS) renew();
      return stored.pois;
    },
  };
}
