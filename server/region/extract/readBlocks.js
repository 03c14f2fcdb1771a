// The outer layer of https://wiki.openstreetmap.org/wiki/PBF_Format: a run of compressed blocks.
import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { PbfReader } from 'pbf';
import { RegionError } from '../RegionError.js';
import { checkSize } from './checkSize.js';

const inflate = promisify(zlib.inflate);

const LENGTH_BYTES = 4;
const MAX_LABEL_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
/** Other threads unpack the next blocks while this one is decoded. */
const BLOCKS_AT_ONCE = 4;
const INFLATE_OPTIONS = { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 1024 * 1024 };

const LABEL = { type: 1, size: 3 };
const BLOB = { raw: 1, rawSize: 2, zlib: 3 };
const OTHER_COMPRESSIONS = { 4: 'lzma', 5: 'bzip2', 6: 'lz4', 7: 'zstd' };

const CONVERT = 'Download the .osm.pbf version, or convert it: osmium cat FILE -o region.osm.pbf';
const LOOKALIKES = [
  [/^\W*<(!doctype html|html)/i, 'it is a web page. Use the address of the .osm.pbf file itself.'],
  [/^\W*<(\?xml|osm)/, `it is XML. ${CONVERT}`],
  [/^BZh/, `it is a bzip2 archive. ${CONVERT}`],
  [/^.\x8b/, 'it is a gzip archive. Unpack it with gunzip.'],
  [/^PK/, 'it is a zip archive. Unpack it, or download the .osm.pbf version.'],
];

/** Reads exact byte counts from a file, in order. */
async function openCursor(file) {
  const handle = await open(file);
  const { size } = await handle.stat();
  let position = 0;

  async function peek(length) {
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  }

  async function take(length, limit = length) {
    if (!(length <= limit)) throw new Error(`impossible block size at byte ${position}`);
    const bytes = await peek(length);
    if (bytes.length < length) {
      throw new RegionError(`it is cut off after ${size} bytes. Download it again.`);
    }
    position += length;
    return bytes;
  }

  return { size, peek, take, shareRead: () => position / size, close: () => handle.close() };
}

function checkOpening(bytes) {
  const opening = bytes.toString('latin1');
  if (opening === '') throw new RegionError('it is empty.');
  const [, reason] = LOOKALIKES.find(([pattern]) => pattern.test(opening)) ?? [];
  if (reason) throw new RegionError(reason);
  if (!opening.includes('OSMHeader')) throw new RegionError('it is not an OpenStreetMap PBF file.');
}

function readLabel(field, label, pbf) {
  if (field === LABEL.type) label.type = pbf.readString();
  else if (field === LABEL.size) label.size = pbf.readVarint();
}

function unpack(blob) {
  const pbf = new PbfReader(blob);
  let field = pbf.nextField();
  if (field === BLOB.rawSize) field = pbf.nextField();
  if (field === BLOB.raw) return pbf.readBytes();
  if (field === BLOB.zlib) return inflate(pbf.readBytes(), INFLATE_OPTIONS);
  if (!OTHER_COMPRESSIONS[field]) throw new Error('a block holds no data');
  throw new RegionError(`it is compressed with ${OTHER_COMPRESSIONS[field]}, not zlib. ${CONVERT}`);
}

async function* readPackedBlocks(file) {
  const cursor = await openCursor(file);
  try {
    checkOpening(await cursor.peek(64));
    checkSize(cursor.size);
    while (cursor.shareRead() < 1) {
      const labelSize = (await cursor.take(LENGTH_BYTES)).readUInt32BE();
      const labelBytes = await cursor.take(labelSize, MAX_LABEL_BYTES);
      const { type, size } = new PbfReader(labelBytes).readFields(readLabel, {});
      const blob = await cursor.take(size, MAX_BLOCK_BYTES);
      yield { type, blob, shareRead: cursor.shareRead() };
    }
  } finally {
    await cursor.close();
  }
}

/** @returns {AsyncIterable<{type: string, bytes: Uint8Array, shareRead: number}>} */
export function readBlocks(file) {
  const unpacked = async ({ blob, ...block }) => ({ ...block, bytes: await unpack(blob) });
  return Readable.from(readPackedBlocks(file)).map(unpacked, { concurrency: BLOCKS_AT_ONCE });
}
