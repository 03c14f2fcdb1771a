import { writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

/**
 * @typedef {Record<string, string | number | undefined>} Tags An undefined value is left out.
 * @typedef {{type: 'node' | 'way' | 'relation', ref: number, role?: string}} Member
 * @typedef {object} Extract
 * @property {[number, number, number, number]} [bbox] `[west, south, east, north]`
 * @property {{id: number, lat: number, lon: number, tags?: Tags}[]} [nodes]
 * @property {{id: number, refs: number[], tags?: Tags}[]} [ways]
 * @property {{id: number, members: Member[], tags?: Tags}[]} [relations]
 */

// Field numbers of the messages in OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOB_HEADER = { type: 1, dataSize: 3 };
const BLOB = { rawSize: 2, zlibData: 3 };
const HEADER = { bbox: 1, requiredFeature: 4, optionalFeature: 5, writingProgram: 16 };
const BBOX = { west: 1, east: 2, north: 3, south: 4 };
const BLOCK = { stringTable: 1, group: 2 };
const STRING_TABLE = { text: 1 };
const GROUP = { denseNodes: 2, way: 3, relation: 4 };
const DENSE = { ids: 1, lats: 8, lons: 9, keysAndValues: 10 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const WAY = { refs: 8 };
const RELATION = { roles: 8, refs: 9, types: 10 };

const MEMBER_TYPES = ['node', 'way', 'relation'];
const ELEMENTS_PER_BLOCK = 8000;
const NODE_UNITS_PER_DEGREE = 1e7;
const BBOX_UNITS_PER_DEGREE = 1e9;
const END_OF_TAGS = 0;

/**
 * Writes an `.osm.pbf` file, sorted by type and id as published extracts are.
 * @param {string} file
 * @param {Extract} extract
 */
export function writeExtract(file, { bbox, nodes = [], ways = [], relations = [] }) {
  const blobs = [
    frameBlob('OSMHeader', encode(writeHeader, bbox)),
    ...dataBlobs(nodes, writeDenseNodes),
    ...dataBlobs(ways, writeWays),
    ...dataBlobs(relations, writeRelations),
  ];
  writeFileSync(file, Buffer.concat(blobs));
}

function encode(write, value) {
  const pbf = new PbfWriter();
  write(value, pbf);
  return pbf.finish();
}

function frameBlob(type, payload) {
  const blob = encode((raw, pbf) => {
    pbf.writeVarintField(BLOB.rawSize, raw.length);
    pbf.writeBytesField(BLOB.zlibData, deflateSync(raw));
  }, payload);
  const header = encode((size, pbf) => {
    pbf.writeStringField(BLOB_HEADER.type, type);
    pbf.writeVarintField(BLOB_HEADER.dataSize, size);
  }, blob.length);
  const headerSize = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  headerSize.writeUInt32BE(header.length);
  return Buffer.concat([headerSize, header, blob]);
}

function writeHeader(bbox, pbf) {
  if (bbox) pbf.writeMessage(HEADER.bbox, writeBbox, bbox);
  pbf.writeStringField(HEADER.requiredFeature, 'OsmSchema-V0.6');
  pbf.writeStringField(HEADER.requiredFeature, 'DenseNodes');
  pbf.writeStringField(HEADER.optionalFeature, 'Sort.Type_then_ID');
  pbf.writeStringField(HEADER.writingProgram, 'Tarnway');
}

function writeBbox([west, south, east, north], pbf) {
  for (const [side, degrees] of Object.entries({ west, east, north, south })) {
    pbf.writeSVarintField(BBOX[side], Math.round(degrees * BBOX_UNITS_PER_DEGREE));
  }
}

function* dataBlobs(elements, writeGroup) {
  const sorted = elements.toSorted((a, b) => a.id - b.id);
  for (let start = 0; start < sorted.length; start += ELEMENTS_PER_BLOCK) {
    const batch = sorted.slice(start, start + ELEMENTS_PER_BLOCK);
    yield frameBlob('OSMData', encodeBlock(batch, writeGroup));
  }
}

function encodeBlock(elements, writeGroup) {
  const textIndexes = new Map();
  const indexOfText = (text) => {
    if (!textIndexes.has(text)) textIndexes.set(text, textIndexes.size + 1);
    return textIndexes.get(text);
  };
  const group = encode((batch, pbf) => writeGroup(batch, indexOfText, pbf), elements);
  // The table's first entry stays blank, because its index is END_OF_TAGS.
  const texts = ['', ...textIndexes.keys()];
  return encode((groupBytes, pbf) => {
    pbf.writeMessage(BLOCK.stringTable, () => {
      for (const text of texts) pbf.writeStringField(STRING_TABLE.text, text);
    });
    pbf.writeBytesField(BLOCK.group, groupBytes);
  }, group);
}

const deltas = (values) => values.map((value, i) => value - (values[i - 1] ?? 0));

/** The string table's `[key, value]` indexes of each tag. */
function indexTags({ tags = {} }, indexOfText) {
  return Object.entries(tags)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [indexOfText(key), indexOfText(String(value))]);
}

function writeDenseNodes(nodes, indexOfText, pbf) {
  const units = (axis) => nodes.map((node) => Math.round(node[axis] * NODE_UNITS_PER_DEGREE));
  const tags = nodes.flatMap((node) => [...indexTags(node, indexOfText).flat(), END_OF_TAGS]);
  pbf.writeMessage(GROUP.denseNodes, () => {
    pbf.writePackedSVarint(DENSE.ids, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(DENSE.lats, deltas(units('lat')));
    pbf.writePackedSVarint(DENSE.lons, deltas(units('lon')));
    pbf.writePackedVarint(DENSE.keysAndValues, tags);
  });
}

function writeIdAndTags(element, indexOfText, pbf) {
  const tags = indexTags(element, indexOfText);
  const keys = tags.map(([key]) => key);
  const values = tags.map(([, value]) => value);
  pbf.writeVarintField(ELEMENT.id, element.id);
  pbf.writePackedVarint(ELEMENT.keys, keys);
  pbf.writePackedVarint(ELEMENT.values, values);
}

function writeWays(ways, indexOfText, pbf) {
  for (const way of ways) {
    pbf.writeMessage(GROUP.way, () => {
      writeIdAndTags(way, indexOfText, pbf);
      pbf.writePackedSVarint(WAY.refs, deltas(way.refs));
    });
  }
}

function writeRelations(relations, indexOfText, pbf) {
  for (const relation of relations) {
    const roles = relation.members.map(({ role = '' }) => indexOfText(role));
    const refs = relation.members.map(({ ref }) => ref);
    const types = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    pbf.writeMessage(GROUP.relation, () => {
      writeIdAndTags(relation, indexOfText, pbf);
      pbf.writePackedVarint(RELATION.roles, roles);
      pbf.writePackedSVarint(RELATION.refs, deltas(refs));
      pbf.writePackedVarint(RELATION.types, types);
    });
  }
}
