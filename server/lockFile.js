import Database from 'better-sqlite3';

/**
 * SQLite's lock is the system's own, which ends with the process however that ends.
 * @returns {{close: () => void} | null} Null while another holds the lock.
 */
export function lockFile(file) {
  const lock = new Database(file, { timeout: 0 });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE');
  } catch (error) {
    lock.close();
    if (error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}
