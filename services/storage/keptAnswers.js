import { z } from 'zod';
import { isFromArea } from '../serverOrArea';
import { pack, unpack } from './storedValue';

const storedSchema = z.object({ version: z.string(), answer: z.unknown() });

/**
 * The server's latest `limit` answers of one kind, kept for offline use in files named
 * `SAVED-AT_KEY.json`. The names alone say which are stored and which is oldest, so there is no
 * index to fall out of step.
 */
export function createKeptAnswers({ files, folder, limit, freshForMs = Infinity }) {
  const pathOf = (name) => `${folder}/${name}`;
  const isFileOf = (key) => (name) => name.endsWith(`_${key}.json`);
  const newestFirst = async () => (await files.list(folder)).sort().reverse();
  let clearCount = 0;

  async function read(key) {
    const name = (await newestFirst()).find(isFileOf(key));
    if (!name) return null;
    const stored = unpack(await files.readText(pathOf(name)), storedSchema);
    return { ...stored, ageMs: Date.now() - parseInt(name, 10) };
  }

  async function write(key, stored) {
    const written = `${Date.now()}_${key}.json`;
    try {
      await files.write(pathOf(written), pack(stored));
    } catch {
      // Half a file, on a full phone, must not hide the whole one before it.
      return files.remove(pathOf(written));
    }
    const older = (await newestFirst()).filter((name) => name !== written);
    const others = older.filter((name) => !isFileOf(key)(name));
    const unwanted = [...older.filter(isFileOf(key)), ...others.slice(limit - 1)];
    return Promise.all(unwanted.map((name) => files.remove(pathOf(name))));
  }

  return {
    size: () => files.sizeOf(folder),

    clear() {
      clearCount += 1;
      return files.removeFolder(folder);
    },

    /** What `ask()` answers in this `version` of the region or, offline, answered in any. */
    async load(key, version, ask) {
      const clearsAtStart = clearCount;
      const stored = await read(key).catch(() => null);
      async function download() {
        const answer = await ask();
        if (isFromArea(answer)) return stored ? stored.answer : answer;
        if (clearCount === clearsAtStart) await write(key, { version, answer });
        return answer;
      }

      if (!stored) return download();
      const renew = () => download().catch(() => stored.answer);
      if (stored.version !== version) return renew();
      // An answer that is merely old is renewed for next time, so that a weak signal costs no wait.
      if (stored.ageMs > freshForMs) renew();
      return stored.answer;
    },
  };
}
