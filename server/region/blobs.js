/** SQLite caps a value at 1 GB, and reading one makes a copy of it, so large ones are split. */
const CHUNK_BYTES = 4 * 1024 * 1024;

export function createBlobTable(db) {
  db.exec('CREATE TABLE blobs (name TEXT, start INTEGER, bytes BLOB, PRIMARY KEY (name, start))');
}

/** @param {ArrayBufferView} view Bytes, or any other typed array. */
export function writeBlob(db, name, view) {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  const insert = db.prepare('INSERT INTO blobs VALUES (?, ?, ?)');
  for (let start = 0; start === 0 || start < bytes.length; start += CHUNK_BYTES) {
    insert.run(name, start, bytes.subarray(start, start + CHUNK_BYTES));
  }
}

/** @returns {Uint8Array | null} On a SharedArrayBuffer of its own, for worker threads to share. */
export function readBlob(db, name) {
  const size = db.prepare('SELECT sum(length(bytes)) FROM blobs WHERE name = ?').pluck().get(name);
  if (size === null) return null;
  const whole = new Uint8Array(new SharedArrayBuffer(size));
  const chunks = db.prepare('SELECT start, bytes FROM blobs WHERE name = ?').iterate(name);
  for (const { start, bytes } of chunks) whole.set(bytes, start);
  return whole;
}
