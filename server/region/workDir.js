import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { lockFile } from '../lockFile.js';
import { RegionError } from './RegionError.js';

/**
 * Lends `work` an empty folder in `dataDir`, one import at a time. What a killed import left there
 * is cleared away first.
 *
 * @type {<T>(dataDir: string, work: (workDir: string) => Promise<T>) => Promise<T>}
 */
export async function inWorkDir(dataDir, work) {
  const workDir = path.join(dataDir, 'importing');
  const clear = () => rm(workDir, { recursive: true, force: true });
  await mkdir(dataDir, { recursive: true });
  const lock = lockFile(path.join(dataDir, 'import.lock'));
  if (!lock) {
    throw new RegionError(`Another import into ${dataDir} is running. Wait for it, or stop it.`);
  }
  try {
    await clear();
    await mkdir(workDir);
    return await work(workDir);
  } finally {
    await clear().finally(() => lock.close());
  }
}
