import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { gzipSync } from 'fflate';
import { createLineWriter, openLineReader } from './gzipLines.js';

const pace = async () => {};
const LINES = Array.from({ length: 40 }, (_, i) => `${Math.sin(i)} Hütte 山 🏔`);
const textOf = (lines) => `${lines.join('\n')}\n`;

async function readLines(bytes) {
  const readRange = async (start, length) => bytes.subarray(start, start + length);
  const nextLine = await openLineReader({ size: bytes.length, readRange }, pace);
  const lines = [];
  for (let line = await nextLine(); line !== null; line = await nextLine()) lines.push(line);
  return lines;
}

test('what is written is a gzip file that zlib reads as we do', async () => {
  const long = Array.from({ length: 20_000 }, (_, i) => `${Math.sin(i)}🏔`).join();
  const lines = [...LINES, long, '', ...LINES];
  const chunks = [];
  const writer = createLineWriter((chunk) => chunks.push(chunk), pace);
  for (const line of lines) await writer.write(line);
  writer.end();
  assert.equal(gunzipSync(Buffer.concat(chunks)).toString(), textOf(lines));
  assert.deepEqual(await readLines(Buffer.concat(chunks)), lines);
});

test('a piece may end at any byte of the content or the checksum', async () => {
  // A long name in the gzip header pushes the content over the end of the first piece.
  for (let length = 11_400; length < 12_000; length++) {
    const bytes = gzipSync(Buffer.from(textOf(LINES)), { filename: 'a'.repeat(length), mem: 0 });
    assert.deepEqual(await readLines(bytes), LINES);
  }
});
