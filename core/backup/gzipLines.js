import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import crc32 from 'crc-32';
import { FlateErrorCode, Gunzip, Gzip } from 'fflate';
import { BackupError, MAX_FILE_BYTES, MAX_LINE_LENGTH } from './limits.js';

/** Each takes a phone a few milliseconds. */
const BYTES_PER_PACKING = 24_000;
const BYTES_PER_UNPACKING = 12_000;

const GZIP_SIGNATURE = [0x1f, 0x8b];
/** A gzip file ends in the checksum and the length of its content. */
const TRAILER_BYTES = 8;

/**
 * Writes lines of text as a gzip file, a piece at a time.
 *
 * @param {(bytes: Uint8Array) => void} append
 * @param {() => Promise<void>} pace Awaited between pieces.
 */
export function createLineWriter(append, pace) {
  const encoder = new TextEncoder();
  let fileBytes = 0;
  const gzip = new Gzip({ level: 1 }, (bytes) => {
    fileBytes += bytes.length;
    if (fileBytes > MAX_FILE_BYTES) throw new BackupError('fileTooLarge');
    append(bytes);
  });

  return {
    async write(line) {
      if (line.length > MAX_LINE_LENGTH) throw new BackupError('itemTooLarge');
      const bytes = encoder.encode(`${line}\n`);
      for (let start = 0; start < bytes.length; start += BYTES_PER_PACKING) {
        gzip.push(bytes.subarray(start, start + BYTES_PER_PACKING));
        await pace();
      }
    },

    end: () => gzip.push(new Uint8Array(), true),
  };
}

async function checkIsGzip(file) {
  if (file.size === 0) throw new BackupError('empty');
  const start = await file.readRange(0, GZIP_SIGNATURE.length);
  if (GZIP_SIGNATURE.some((byte, index) => start[index] !== byte)) throw new BackupError('foreign');
  if (file.size > MAX_FILE_BYTES) throw new BackupError('fileTooLarge');
  if (file.size < TRAILER_BYTES) throw new BackupError('cutOff');
}

async function statedChecksum(file) {
  const { buffer, byteOffset } = await file.readRange(file.size - TRAILER_BYTES, TRAILER_BYTES);
  return new DataView(buffer, byteOffset).getInt32(0, true);
}

/**
 * Answers a function that gives a gzip file's next line, and null after the last. Only that null
 * proves the lines before it right, since the checksum comes last.
 *
 * @param {{size: number, readRange: (start: number, length: number) => Promise<Uint8Array>}} file
 * @param {(share: number) => Promise<void>} pace Awaited between pieces.
 */
export async function openLineReader(file, pace) {
  await checkIsGzip(file);
  const decoder = new TextDecoder();
  let offset = 0;
  let checksum = 0;
  let freshText = '';
  let lineStart = '';
  let linesLastFirst = [];

  const gunzip = new Gunzip((bytes) => {
    // fflate leaves the checksum to its caller.
    checksum = crc32.buf(bytes, checksum);
    freshText += decoder.decode(bytes, { stream: true });
  });

  async function readPiece() {
    const piece = await file.readRange(offset, BYTES_PER_UNPACKING);
    offset += BYTES_PER_UNPACKING;
    try {
      gunzip.push(piece, offset >= file.size);
    } catch (error) {
      throw new BackupError(error.code === FlateErrorCode.UnexpectedEOF ? 'cutOff' : 'damaged');
    }
    const lines = freshText.split('\n');
    freshText = '';
    lines[0] = lineStart + lines[0];
    if (lines[0].length > MAX_LINE_LENGTH) throw new BackupError('itemTooLarge');
    lineStart = lines.pop();
    linesLastFirst = lines.reverse();
  }

  return async function nextLine() {
    while (linesLastFirst.length === 0 && offset < file.size) {
      await pace(offset / file.size);
      await readPiece();
    }
    if (linesLastFirst.length > 0) return linesLastFirst.pop();
    if (checksum !== (await statedChecksum(file))) {
      // fflate does not notice a cut that falls between two of its symbols.
      throw new BackupError(lineStart ? 'cutOff' : 'damaged');
    }
    if (lineStart) throw new BackupError('foreign');
    return null;
  };
}
