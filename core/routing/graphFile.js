import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding.js';
import { PbfReader, PbfWriter } from 'pbf';
import { asStage } from '../jobs/runInSlices.js';
import { NUMBERED } from './graph.js';
import { readNumbers, writeNumbers } from './packNumbers.js';

/**
 * A graph as one run of bytes: its format version, a JSON header, the index of its edges, and then
 * each array. A part of a region ends with its `numbersInRegion`.
 */
const FORMAT_VERSION = 3;

const ARRAY_TYPES = {
  edgeWays: Uint32Array,
  edgeNames: Uint32Array,
  edgeLengthsCm: Uint32Array,
  pointStarts: Uint32Array,
  lons: Int32Array,
  lats: Int32Array,
  heightsDm: Int32Array,
  laneOrigins: Uint32Array,
  laneBearings: Uint8Array,
  laneAscentsCm: Uint32Array,
  exitStarts: Uint32Array,
  exits: Uint32Array,
  junctionHurdles: Uint8Array,
};
const ARRAY_NAMES = Object.keys(ARRAY_TYPES);

/** JSON leaves undefined fields out, and engines read records of many shapes several times slower. */
function withSameFields(records) {
  const fields = [...new Set(records.flatMap(Object.keys))];
  const blank = Object.fromEntries(fields.map((field) => [field, undefined]));
  return records.map((record) => ({ ...blank, ...record }));
}

/** @type {(graph: import('./graph.js').Graph) => Uint8Array} */
export function encodeGraph(graph) {
  const { bbox, ways, hurdles, names, bans, numbersInRegion } = graph;
  const writer = new PbfWriter();
  writer.writeVarint(FORMAT_VERSION);
  writer.writeBytes(new TextEncoder().encode(JSON.stringify({ bbox, ways, hurdles, names, bans })));
  writer.writeBytes(graph.edgeBoxes);
  for (const name of ARRAY_NAMES) writeNumbers(writer, graph[name]);
  if (numbersInRegion) for (const kind of NUMBERED) writeNumbers(writer, numbersInRegion[kind]);
  return writer.finish();
}

/**
 * @param {Uint8Array} bytes
 * @returns {import('../jobs/runInSlices.js').Job<import('./graph.js').Graph>}
 */
export function* decodeGraph(bytes) {
  const reader = new PbfReader(bytes);
  const version = reader.readVarint();
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `The routing graph has format ${version}, and this Tarnway reads format ${FORMAT_VERSION}.`,
    );
  }
  const graph = JSON.parse(new TextDecoder().decode(new Uint8Array(reader.readBytes())));
  graph.ways = withSameFields(graph.ways);
  graph.edgeBoxes = new Uint8Array(reader.readBytes());
  const share = 1 / ARRAY_NAMES.length;
  for (const [i, name] of ARRAY_NAMES.entries()) {
    graph[name] = yield* asStage(
      readNumbers(reader, ARRAY_TYPES[name]),
      i * share,
      (i + 1) * share,
    );
  }
  if (reader.pos < bytes.length) {
    graph.numbersInRegion = {};
    for (const kind of NUMBERED)
      graph.numbersInRegion[kind] = yield* readNumbers(reader, Uint32Array);
  }
  if (reader.pos !== bytes.length) throw new Error('The routing graph is damaged.');
  return graph;
}
