import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';

/**
 * A graph as one run of bytes: its format version, the size of a JSON header, the header, and then
 * each array. Reading it copies none of the arrays.
 */
const FORMAT_VERSION = 1;
const PREAMBLE_BYTES = 8;

const ARRAY_TYPES = {
  edgeWays: Uint32Array,
  edgeNames: Uint32Array,
  edgeLengthsM: Float32Array,
  edgeBoxes: Uint8Array,
  pointStarts: Uint32Array,
  lons: Int32Array,
  lats: Int32Array,
  heightsM: Float32Array,
  laneOrigins: Uint32Array,
  laneBearings: Uint8Array,
  laneAscentsM: Float32Array,
  exitStarts: Uint32Array,
  exits: Uint32Array,
  junctionHurdles: Uint8Array,
};

/** Flatbush wants its bytes to start at a multiple of 8. */
const aligned = (offset) => Math.ceil(offset / 8) * 8;

/** Where each array lies in the file, and how long the file is. */
function layOut(headerBytes, lengths) {
  let end = PREAMBLE_BYTES + headerBytes;
  const sections = Object.entries(ARRAY_TYPES).map(([name, ArrayType]) => {
    const start = aligned(end);
    end = start + lengths[name] * ArrayType.BYTES_PER_ELEMENT;
    const viewIn = (bytes) => new ArrayType(bytes.buffer, bytes.byteOffset + start, lengths[name]);
    return { name, viewIn };
  });
  return { sections, size: end };
}

/** JSON leaves undefined fields out, and engines read records of many shapes several times slower. */
function withSameFields(records) {
  const fields = [...new Set(records.flatMap(Object.keys))];
  const blank = Object.fromEntries(fields.map((field) => [field, undefined]));
  return records.map((record) => ({ ...blank, ...record }));
}

/** @type {(graph: import('./graph.js').Graph) => Uint8Array} */
export function encodeGraph(graph) {
  const { bbox, ways, hurdles, names, bans } = graph;
  const arrayNames = Object.keys(ARRAY_TYPES);
  const lengths = Object.fromEntries(arrayNames.map((name) => [name, graph[name].length]));
  const json = JSON.stringify({ lengths, bbox, ways, hurdles, names, bans });
  const header = new TextEncoder().encode(json);
  const { sections, size } = layOut(header.length, lengths);

  const bytes = new Uint8Array(size);
  new Uint32Array(bytes.buffer, 0, 2).set([FORMAT_VERSION, header.length]);
  bytes.set(header, PREAMBLE_BYTES);
  for (const { name, viewIn } of sections) viewIn(bytes).set(graph[name]);
  return bytes;
}

/**
 * @param {Uint8Array} bytes They must start at a multiple of 8 within their buffer.
 * @returns {import('./graph.js').Graph}
 */
export function decodeGraph(bytes) {
  const [version, headerBytes] = new Uint32Array(bytes.buffer, bytes.byteOffset, 2);
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `The routing graph has format ${version}, and this Tarnway reads format ${FORMAT_VERSION}.`,
    );
  }
  const header = bytes.slice(PREAMBLE_BYTES, PREAMBLE_BYTES + headerBytes);
  const { lengths, ...tables } = JSON.parse(new TextDecoder().decode(header));
  const { sections } = layOut(headerBytes, lengths);
  const arrays = sections.map(({ name, viewIn }) => [name, viewIn(bytes)]);
  return { ...tables, ways: withSameFields(tables.ways), ...Object.fromEntries(arrays) };
}
