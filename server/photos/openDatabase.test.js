import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tempFolder } from '../../tests/support/testRegion.mjs';
import { openDatabase } from './openDatabase.js';
import { photoDatabaseIn } from './openPhotoStore.js';

test('each migration runs once, a failed one changes nothing, and a newer file is refused', () => {
  const file = photoDatabaseIn(tempFolder());
  const steps = [
    "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')",
    'ALTER TABLE notes ADD stars DEFAULT 3',
  ];
  openDatabase(file, [steps[0]]).close();
  assert.throws(() => openDatabase(file, [...steps, 'nonsense']), /syntax error/);
  const db = openDatabase(file, steps);
  assert.deepEqual(db.prepare('SELECT * FROM notes').all(), [{ text: 'kept', stars: 3 }]);
  assert.throws(() => openDatabase(file, [steps[0]]), /from a newer Tarnway/);
});
