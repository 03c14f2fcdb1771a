import { inBatches, runInSlices } from '@tarnway/core/jobs/runInSlices';
import { sum } from '@tarnway/core/numbers';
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

/**
 * @param {PointFile} content
 * @param {(share: number) => Promise<void>} pace Awaited between chunks.
 */
export async function writePointFile(files, path, { details, parts }, pace) {
  const points = parts.flat();
  await files.write(path, pack({ details, lengths: parts.map((part) => part.length) }));
  for (let start = 0; start < points.length; start += POINTS_PER_LINE) {
    await pace(start / points.length);
    await files.append(path, `\n${JSON.stringify(points.slice(start, start + POINTS_PER_LINE))}`);
  }
}

/** @returns {Promise<PointFile>} Rejects if the file is missing, damaged or cut short. */
export async function readPointFile(files, path, runJob = runInSlices) {
  const [header, ...lines] = (await files.readText(path)).split('\n');
  const { details, lengths } = unpack(header, headerSchema);
  const points = [];
  await runJob(inBatches(lines.length, 1, (index) => points.push(...JSON.parse(lines[index]))));
  let end = 0;
  const parts = lengths.map((length) => points.slice(end, (end += length)));
  if (end !== points.length) throw new Error(`${path} holds ${points.length} of ${end} points.`);
  return { details, parts };
}

/** Rejects with a SyntaxError unless these are the lines of a whole file of valid points. */
export async function checkPointLines([header, ...lines], isPoint, pace) {
  try {
    const { lengths } = unpack(header, headerSchema);
    if (lengths.length === 0) throw new Error('There are no points.');
    let missing = sum(lengths);
    for (const line of lines) {
      const points = JSON.parse(line);
      if (!points.every(isPoint)) throw new Error('A point is not valid.');
      missing -= points.length;
      await pace();
    }
    if (missing !== 0) throw new Error(`${missing} points are missing.`);
  } catch (error) {
    throw error.name === 'AbortError' ? error : new SyntaxError(error.message);
  }
}
