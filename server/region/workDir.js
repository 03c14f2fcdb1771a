import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { RegionError } from './RegionError.js';

/** SQLite's lock is the system's own, which ends with the process however that ends. */
function lockImports(dataDir) {
  const lock = new Database(path.join(dataDir, 'import.lock'), { timeout: 0 });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE');
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new RegionError(`Another import into ${dataDir} is running. Wait for it, or stop it.`);
  }
}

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
  const lock = lockImports(dataDir);
  try {
    await clear();
    await mkdir(workDir);
    return await work(workDir);
  } finally {
    await clear().finally(() => lock.close());
  }
}
