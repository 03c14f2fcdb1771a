// The data blocks of https://wiki.openstreetmap.org/wiki/PBF_Format, decoded into columns.
import { PbfReader } from 'pbf';
import { NumberList } from './NumberList.js';

const BLOCK = { strings: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 };
const GROUP = { node: 1, denseNodes: 2, way: 3, relation: 4 };
const ELEMENT = { id: 1, keys: 2, values: 3 };
const NODE = { lat: 8, lon: 9, denseTags: 10 };
const WAY = { refs: 8 };
const RELATION = { roles: 8, memberIds: 9, types: 10 };

const NANODEGREES_PER_UNIT = 100;

function listFromZero() {
  const starts = new NumberList(Uint32Array);
  starts.push(0);
  return starts;
}

const taggedColumns = () => ({
  ids: new NumberList(Float64Array),
  tagStarts: listFromZero(),
  tagPairs: new NumberList(Uint32Array),
});

/** Empty columns, for `readElements` to fill. Texts are kept once, and referred to by number. */
export function createColumns() {
  return {
    textNumbers: new Map(),
    elementsInLastBlock: 0,
    nodes: {
      ...taggedColumns(),
      lons: new NumberList(Int32Array),
      lats: new NumberList(Int32Array),
    },
    ways: { ...taggedColumns(), refStarts: listFromZero(), refIds: new NumberList(Float64Array) },
    relations: {
      ...taggedColumns(),
      memberStarts: listFromZero(),
      memberIds: new NumberList(Float64Array),
      memberTypes: new NumberList(Uint8Array),
      memberRoles: new NumberList(Uint32Array),
    },
  };
}

/** Where the field ends. A damaged length must not send a loop past the block. */
function fieldEnd(pbf) {
  const end = pbf.readVarint() + pbf.pos;
  if (!(end <= pbf.length)) throw new Error('a field runs past the end of its block');
  return end;
}

function readNumbers(pbf, list = []) {
  for (const end = fieldEnd(pbf); pbf.pos < end;) list.push(pbf.readVarint());
  return list;
}

/** Reads numbers that are each stored as the step from the one before. */
function readDeltas(pbf, list = []) {
  let value = 0;
  for (const end = fieldEnd(pbf); pbf.pos < end;) list.push((value += pbf.readSVarint()));
  return list;
}

/** Maps the block's own text numbers to the extract's. */
function readTexts(pbf, textNumbers) {
  const numbers = [];
  for (const end = fieldEnd(pbf); pbf.nextField(end);) {
    const text = pbf.readString();
    if (!textNumbers.has(text)) textNumbers.set(text, textNumbers.size);
    numbers.push(textNumbers.get(text));
  }
  return numbers;
}

/** Reads one element's tags into its columns, and hands every other field to `readOwnField`. */
function readTagged(pbf, block, { tagStarts, tagPairs }, readOwnField) {
  const keys = [];
  const values = [];
  const end = fieldEnd(pbf);
  for (let field; (field = pbf.nextField(end));) {
    if (field === ELEMENT.keys) readNumbers(pbf, keys);
    else if (field === ELEMENT.values) readNumbers(pbf, values);
    else readOwnField(field);
  }
  for (let i = 0; i < keys.length; i++) {
    tagPairs.push(block.texts[keys[i]]);
    tagPairs.push(block.texts[values[i]]);
  }
  tagStarts.push(tagPairs.length);
}

const toUnits = (value, offset, { granularity }) =>
  Math.round((offset + granularity * value) / NANODEGREES_PER_UNIT);

function readNode(pbf, block, { nodes }) {
  readTagged(pbf, block, nodes, (field) => {
    if (field === ELEMENT.id) nodes.ids.push(pbf.readSVarint());
    if (field === NODE.lat) nodes.lats.push(toUnits(pbf.readSVarint(), block.latOffset, block));
    if (field === NODE.lon) nodes.lons.push(toUnits(pbf.readSVarint(), block.lonOffset, block));
  });
}

function readDenseCoordinates(pbf, block, offset, list) {
  for (const value of readDeltas(pbf)) list.push(toUnits(value, offset, block));
}

/** Keys and values take turns, and a zero ends each node. */
function readDenseTags(pbf, { texts }, { tagStarts, tagPairs }) {
  for (const end = fieldEnd(pbf); pbf.pos < end;) {
    const key = pbf.readVarint();
    if (key === 0) {
      tagStarts.push(tagPairs.length);
    } else {
      tagPairs.push(texts[key]);
      tagPairs.push(texts[pbf.readVarint()]);
    }
  }
}

function readDenseNodes(pbf, block, { nodes }) {
  const end = fieldEnd(pbf);
  for (let field; (field = pbf.nextField(end));) {
    if (field === ELEMENT.id) readDeltas(pbf, nodes.ids);
    if (field === NODE.lat) readDenseCoordinates(pbf, block, block.latOffset, nodes.lats);
    if (field === NODE.lon) readDenseCoordinates(pbf, block, block.lonOffset, nodes.lons);
    if (field === NODE.denseTags) readDenseTags(pbf, block, nodes);
  }
  // The tags are left out altogether where no node has any.
  while (nodes.tagStarts.length <= nodes.ids.length) nodes.tagStarts.push(nodes.tagPairs.length);
}

function readWay(pbf, block, { ways }) {
  readTagged(pbf, block, ways, (field) => {
    if (field === ELEMENT.id) ways.ids.push(pbf.readVarint(true));
    if (field === WAY.refs) readDeltas(pbf, ways.refIds);
  });
  ways.refStarts.push(ways.refIds.length);
}

function readRelation(pbf, block, { relations }) {
  readTagged(pbf, block, relations, (field) => {
    if (field === ELEMENT.id) relations.ids.push(pbf.readVarint(true));
    if (field === RELATION.memberIds) readDeltas(pbf, relations.memberIds);
    if (field === RELATION.types) readNumbers(pbf, relations.memberTypes);
    if (field === RELATION.roles) {
      for (const role of readNumbers(pbf)) relations.memberRoles.push(block.texts[role]);
    }
  });
  relations.memberStarts.push(relations.memberIds.length);
}

const ELEMENT_READERS = {
  [GROUP.node]: readNode,
  [GROUP.denseNodes]: readDenseNodes,
  [GROUP.way]: readWay,
  [GROUP.relation]: readRelation,
};

function readBlock(bytes, textNumbers) {
  const block = { texts: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  const pbf = new PbfReader(bytes);
  for (let field; (field = pbf.nextField());) {
    if (field === BLOCK.strings) block.texts = readTexts(pbf, textNumbers);
    if (field === BLOCK.group) block.groups.push(pbf.readBytes());
    if (field === BLOCK.granularity) block.granularity = pbf.readVarint();
    if (field === BLOCK.latOffset) block.latOffset = pbf.readVarint(true);
    if (field === BLOCK.lonOffset) block.lonOffset = pbf.readVarint(true);
  }
  return block;
}

const countOf = ({ nodes, ways, relations }) =>
  nodes.ids.length + ways.ids.length + relations.ids.length;

/** Appends the nodes, ways and relations of one data block to the columns. */
export function readElements(bytes, columns) {
  const block = readBlock(bytes, columns.textNumbers);
  const countBefore = countOf(columns);
  for (const group of block.groups) {
    const pbf = new PbfReader(group);
    for (let field; (field = pbf.nextField());) ELEMENT_READERS[field]?.(pbf, block, columns);
  }
  columns.elementsInLastBlock = countOf(columns) - countBefore;
}
