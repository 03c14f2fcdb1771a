import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayNameSchema } from './displayName.js';

const refusalOf = (name) => displayNameSchema.safeParse(name).error.issues[0].message;

test('a name in any script is kept, and its spacing is tidied', () => {
  assert.equal(displayNameSchema.parse('  Zoë\n\u202e O’Neill '), 'Zoë O’Neill');
  assert.equal(displayNameSchema.parse('山田'), '山田');
  assert.equal(displayNameSchema.parse(` ${'a'.repeat(40)} `).length, 40);
});

test('a refusal says what is wrong', () => {
  assert.match(refusalOf(undefined), /Enter/);
  assert.match(refusalOf(' \t'), /Enter/);
  assert.match(refusalOf('\u200b'), /letter or a digit/);
  assert.match(refusalOf('a'.repeat(41)), /at most 40/);
});
