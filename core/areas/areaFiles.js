import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import { toHex } from '@exodus/bytes/hex.js';
import { PbfReader, PbfWriter } from 'pbf';
import { z } from 'zod';
import { inBatches } from '../jobs/runInSlices.js';

/** Of the manifest, the packs and the records. The graph and the land carry their own. */
export const AREA_FORMAT = 1;

/** What an area holds beside its tiles. */
export const AREA_FILES = ['graph', 'land', 'names', 'pois', 'shapes'];

/** A file travels in pieces, so that a lost connection costs little. */
export const PIECE_BYTES = 2 ** 20;

const byteCount = z.int().min(0);

/** What `POST /areas/manifest` answers. `tileBytes` is an estimate, by layer. */
export const manifestSchema = z.object({
  format: z.literal(AREA_FORMAT),
  version: z.string(),
  name: z.string(),
  files: z.record(z.enum(AREA_FILES), z.object({ bytes: byteCount, checksum: z.hash('sha256') })),
  tileBytes: z.record(z.string(), byteCount),
});

const BYTES_PER_BATCH = 64 * 1024;

/**
 * The SHA-256 of some bytes. In JavaScript, even a CRC would take a phone seconds for a city.
 * @param {{digest: SubtleCrypto['digest']}} platform
 */
export const checksumOf = async (bytes, platform) =>
  toHex(new Uint8Array(await platform.digest('SHA-256', bytes)));

/** @type {(parts: Uint8Array[]) => Uint8Array} Each part follows its length, as a varint. */
export function encodePack(parts) {
  const writer = new PbfWriter();
  for (const part of parts) writer.writeBytes(part);
  return writer.finish();
}

/** @type {(bytes: Uint8Array) => Uint8Array[]} */
export function decodePack(bytes) {
  const reader = new PbfReader(bytes);
  const parts = [];
  while (reader.pos < bytes.length) parts.push(new Uint8Array(reader.readBytes()));
  return parts;
}

/** A job that packs records as short JSON arrays, which a phone can read one at a time. */
export function* encodeRecords(records) {
  const batches = [];
  for (let next = 0; next < records.length;) {
    let json = JSON.stringify(records[next++]);
    while (next < records.length && json.length < BYTES_PER_BATCH) {
      json += `,${JSON.stringify(records[next++])}`;
    }
    batches.push(new TextEncoder().encode(`[${json}]`));
    yield next / records.length;
  }
  return encodePack(batches);
}

/** A job that answers the records. */
export function* decodeRecords(bytes) {
  const batches = decodePack(bytes);
  const records = [];
  yield* inBatches(batches.length, 1, (i) => {
    records.push(...JSON.parse(new TextDecoder().decode(batches[i])));
  });
  return records;
}
