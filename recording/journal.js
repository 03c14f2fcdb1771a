import { pack } from '../services/storage/storedValue';

/**
 * A recording on disk: a header line with the format, then a line `[number, entry]` for each thing
 * that happened. It is only ever appended to.
 *
 * A line starts with its line break, so one that a kill has torn does not spoil the next. A failed
 * write is made again in full, and the numbers tell the reader which lines it has already seen.
 *
 * @typedef {{resumeMs: number} | {pauseMs: number} | TrackPoint} Entry
 * @typedef {import('@tarnway/core/tracks/trackPoints').TrackPoint} TrackPoint
 */

const FOLDER = 'recording';
const EXTENSION = '.jsonl';
const HEADER = pack('journal');
const LINES_PER_WRITE = 200;

const pathOf = (id) => `${FOLDER}/${id}${EXTENSION}`;
const lineOf = (number, entry) => `\n${JSON.stringify([number, entry])}`;

function journalAt(files, id, lastNumber) {
  const unstored = [];
  return {
    id,

    /** Answers whether all is stored. What is not goes out with the next call, in order. */
    async append(entries) {
      for (const entry of entries) unstored.push(lineOf(++lastNumber, entry));
      try {
        while (unstored.length > 0) {
          await files.append(pathOf(id), unstored.slice(0, LINES_PER_WRITE).join(''));
          unstored.splice(0, LINES_PER_WRITE);
        }
        return true;
      } catch {
        return false;
      }
    },

    remove: () => files.remove(pathOf(id)),
  };
}

/** Rejects if the file can't be written. */
export async function startJournal(files, id, firstEntry) {
  await files.write(pathOf(id), HEADER + lineOf(1, firstEntry));
  return journalAt(files, id, 1);
}

export const removeJournals = (files) => files.removeFolder(FOLDER);

const isEntry = ({ lat, lon, t, resumeMs, pauseMs }) =>
  Number.isFinite(t ? lat + lon : (resumeMs ?? pauseMs));

function readEntries(lines) {
  const entries = [];
  let lastNumber = 0;
  for (const line of lines) {
    try {
      const [number, entry] = JSON.parse(line);
      if (number > lastNumber && isEntry(entry)) {
        entries.push(entry);
        lastNumber = number;
      }
    } catch {
      // A torn line was never reported as stored, and the lines around it are whole.
    }
  }
  return { entries, lastNumber };
}

/** Answers null for a start that was cut short, and rejects if the journal can't be read. */
async function reopenJournal(files, id) {
  const [header, ...lines] = (await files.readText(pathOf(id))).split('\n');
  const { entries, lastNumber } = readEntries(header === HEADER ? lines : []);
  if (entries.length > 0) return { journal: journalAt(files, id, lastNumber), entries };
  if (!HEADER.startsWith(header) || lines.length > 1) throw new Error(`${id} can't be read.`);
  await files.remove(pathOf(id));
  return null;
}

/**
 * The journals that earlier launches left. One that can't be read stays as it is.
 *
 * @returns {Promise<{found: {journal: object, entries: Entry[]}[], hasUnreadable: boolean}>}
 */
export async function findJournals(files) {
  const names = (await files.list(FOLDER)).filter((name) => name.endsWith(EXTENSION));
  const results = await Promise.allSettled(
    names.map((name) => reopenJournal(files, name.slice(0, -EXTENSION.length))),
  );
  return {
    found: results.flatMap((result) => result.value ?? []),
    hasUnreadable: results.some((result) => result.status === 'rejected'),
  };
}
