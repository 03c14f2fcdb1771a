import Database from 'better-sqlite3';

/** The file's `user_version` counts the steps it has had. Add steps; never change a released one. */
const MIGRATIONS = [
  `CREATE TABLE photos (
     number INTEGER PRIMARY KEY AUTOINCREMENT,
     remote_id TEXT NOT NULL UNIQUE,
     owner_hash TEXT NOT NULL,
     client_id TEXT,
     spot INTEGER NOT NULL,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     width INTEGER NOT NULL,
     height INTEGER NOT NULL,
     caption TEXT NOT NULL,
     category TEXT NOT NULL,
     author_name TEXT NOT NULL,
     taken_at TEXT,
     created_at TEXT NOT NULL,
     UNIQUE (owner_hash, client_id)
   ) STRICT;
   CREATE INDEX photos_by_spot ON photos (spot, lat, lon);

   CREATE TABLE withdrawals (
     owner_hash TEXT NOT NULL,
     client_id TEXT NOT NULL,
     created_at TEXT NOT NULL DEFAULT CURRENT_TIMESTAMP,
     PRIMARY KEY (owner_hash, client_id)
   ) STRICT;
   CREATE INDEX withdrawals_by_age ON withdrawals (created_at);

   CREATE TABLE reports (
     remote_id TEXT NOT NULL REFERENCES photos (remote_id) ON DELETE CASCADE,
     reason TEXT NOT NULL,
     count INTEGER NOT NULL,
     PRIMARY KEY (remote_id, reason)
   ) STRICT;`,
];

/** Opens or makes the photos' database, and brings it up to date in one transaction. */
export function openDatabase(file, migrations = MIGRATIONS) {
  const db = new Database(file);
  db.pragma('journal_mode = WAL');
  // An upload that was acknowledged must outlast a power cut too.
  db.pragma('synchronous = FULL');
  db.pragma('secure_delete = ON');

  const migrate = db.transaction(() => {
    const format = db.pragma('user_version', { simple: true });
    if (format > migrations.length) {
      throw new Error(`${file} is from a newer Tarnway. Update this one.`);
    }
    migrations.slice(format).forEach((step, index) => {
      db.exec(step).pragma(`user_version = ${format + index + 1}`);
    });
  });
  migrate.immediate();
  return db;
}
