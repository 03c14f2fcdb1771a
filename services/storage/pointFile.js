import { inBatches, runInSlices } from '@tarnway/core/jobs/runInSlices';
import { z } from 'zod';
import { pack, unpack } from './storedValue';

/**
 * The bulky part of a route or a track. Its file is JSON lines: a header, then the points in
 * chunks, so that neither reading nor writing has to hold the thread.
 *
 * @typedef {{details: object, parts: any[][]}} PointFile `parts` are lists of points.
 */

const POINTS_PER_LINE = 1000;
const headerSchema = z.object({ details: z.looseObject({}), lengths: z.array(z.int()) });

/** @param {PointFile} content */
export async function writePointFile(files, path, { details, parts }, { signal } = {}) {
  const points = parts.flat();
  const lines = [pack({ details, lengths: parts.map((part) => part.length) })];
  const addLine = (start, end) => lines.push(JSON.stringify(points.slice(start, end)));
  await runInSlices(inBatches(points.length, POINTS_PER_LINE, addLine), { signal });
  await files.write(path, lines.join('\n'));
}

/** @returns {Promise<PointFile>} Rejects if the file is missing, damaged or cut short. */
export async function readPointFile(files, path) {
  const [header, ...lines] = (await files.readText(path)).split('\n');
  const { details, lengths } = unpack(header, headerSchema);
  const points = [];
  await runInSlices(
    inBatches(lines.length, 1, (index) => points.push(...JSON.parse(lines[index]))),
  );
  let end = 0;
  const parts = lengths.map((length) => points.slice(end, (end += length)));
  if (end !== points.length) throw new Error(`${path} holds ${points.length} of ${end} points.`);
  return { details, parts };
}
