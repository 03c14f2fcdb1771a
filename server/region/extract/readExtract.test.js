import assert from 'node:assert/strict';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { writeExtract } from '../../../dev/osm/writeExtract.mjs';
import { withoutSampleData } from '../../../tests/support/sampleData.mjs';
import { regionSources, tempFolder } from '../../../tests/support/testRegion.mjs';
import { MISSING } from './indexIds.js';
import { readExtract } from './readExtract.js';

const file = path.join(tempFolder(), 'test.osm.pbf');
const LARGE_ID = 2 ** 33 + 1;
const route = { type: 'route', route: 'hiking', name: 'Fürstensteig' };
const elements = {
  nodes: [
    { id: -5, lon: -70.1234567, lat: -33.7654321 },
    { id: 1, lon: -70.2, lat: -33.5 },
    { id: LARGE_ID, lon: -70, lat: -33.6, tags: { natural: 'peak', name: 'Cerro Ñ' } },
  ],
  ways: [{ id: 7, refs: [LARGE_ID, 99, 1, -5], tags: { highway: 'path' } }],
  relations: [{ id: 3, tags: route, members: [7, 8, 7].map((ref) => ({ type: 'way', ref })) }],
};

function bytesOf(content) {
  writeExtract(file, content);
  return readFileSync(file);
}

function readBytes(bytes) {
  writeFileSync(file, bytes);
  return readExtract(file);
}

const header = bytesOf({});
const whole = bytesOf(elements);

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

/** A block that is stored as it is, or that claims another compression. */
function rawBlock(type, payload, field = 1) {
  const blob = message((pbf) => pbf.writeBytesField(field, payload));
  const label = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, label.length), label, blob]);
}

const plainNode = message((pbf) => {
  pbf.writeSVarintField(1, 42);
  pbf.writePackedVarint(2, [1]);
  pbf.writePackedVarint(3, [2]);
  pbf.writeSVarintField(8, 500_000);
  pbf.writeSVarintField(9, 9_250_000);
});
const plainNodeBlock = message((pbf) => {
  pbf.writeMessage(1, () => ['', 'name', 'Alp'].forEach((text) => pbf.writeStringField(1, text)));
  pbf.writeMessage(2, () => pbf.writeBytesField(1, plainNode));
  pbf.writeVarintField(17, 1000);
  pbf.writeVarintField(19, 47e9);
});

test('elements come back with their tags, positions and references', async () => {
  const { nodes, ways, relations, routesOf } = await readBytes(whole);
  assert.deepEqual([nodes.lonOf(0), nodes.latOf(0)], [-70.1234567, -33.7654321]);
  assert.equal(nodes.osmIdOf(2), `node/${LARGE_ID}`);
  assert.deepEqual(nodes.tagsOf(2), elements.nodes[2].tags);
  assert.deepEqual([ways.tag(0, 'highway'), ways.tag(0, 'name')], ['path', undefined]);
  assert.deepEqual([...ways.refsOf(0)], [2, MISSING, 1, 0]);
  assert.deepEqual(relations.membersOf(0)[1], { type: 'way', index: MISSING, role: '' });
  assert.deepEqual(routesOf(0), [route]);
});

test("the box is the header's, or else the one around the nodes", async () => {
  const bbox = [-71, -34, -69, -33];
  assert.deepEqual((await readBytes(bytesOf({ bbox, ...elements }))).bbox, bbox);
  for (const bytes of [whole, bytesOf({ bbox: [-180, -90, 180, 90], ...elements })]) {
    assert.deepEqual((await readBytes(bytes)).bbox, [-70.2, -33.7654321, -70, -33.5]);
  }
});

test('ways may come before their nodes, and nodes in any order', async () => {
  const parts = [
    { ways: elements.ways },
    ...[2, 0, 1].map((i) => ({ nodes: [elements.nodes[i]] })),
  ];
  const blocks = parts.map((part) => bytesOf(part).subarray(header.length));
  const { nodes, ways } = await readBytes(Buffer.concat([header, ...blocks]));
  const ids = Array.from(ways.refsOf(0), (node) => nodes.ids[node]);
  assert.deepEqual(ids, [LARGE_ID, undefined, 1, -5]);
});

test('uncompressed blocks, plain nodes and their own granularity are read', async () => {
  const { nodes } = await readBytes(Buffer.concat([whole, rawBlock('OSMData', plainNodeBlock)]));
  assert.deepEqual([nodes.latOf(3), nodes.lonOf(3), nodes.tag(3, 'name')], [47.5, 9.25, 'Alp']);
});

const history = message((pbf) => pbf.writeStringField(4, 'HistoricalInformation'));

for (const [input, bytes, reason] of [
  ['an empty file', '', /is empty/],
  ['XML', '\ufeff<?xml version="1.0"?><osm/>', /is XML.*osmium cat/],
  ['a web page', '<!DOCTYPE html><title>Not found</title>', /web page/],
  ['bzip2', 'BZh91AY&SY', /bzip2/],
  ['gzip', gzipSync(whole, { level: 0 }), /gzip/],
  ['any other file', 'lat,lon\n47,9\n', /not an OpenStreetMap PBF/],
  ['a truncated file', whole.subarray(0, -9), /cut off/],
  ['Fiji', bytesOf({ nodes: [179, -179].map((lon) => ({ id: lon, lon, lat: -17 })) }), /180th/],
  ['a header alone', header, /no map data/],
  ['a history file', rawBlock('OSMHeader', history), /edit history/],
  ['zstd', rawBlock('OSMHeader', history, 7), /zstd/],
  ['two extracts in one file', Buffer.concat([whole, whole]), /osmium merge/],
  ['a position off the earth', bytesOf({ nodes: [{ id: 1, lat: 95, lon: 9 }] }), /damaged/],
]) {
  test(`${input} is refused with its cause`, () =>
    assert.rejects(readBytes(bytes), { name: 'RegionError', message: reason }));
}

const numbered = (length, make) => Array.from({ length }, (_, id) => ({ id, ...make(id) }));

/** Each type fills one block and starts another. */
const chain = {
  nodes: numbered(8100, () => ({ lon: 9, lat: 47 })),
  ways: numbered(8100, (id) => ({ refs: [id] })),
  relations: numbered(8100, (ref) => ({ members: [{ type: 'way', ref }] })),
};

test('a file that is cut between any two blocks is refused', async () => {
  const kept = {};
  for (const [type, all] of Object.entries(chain)) {
    if (kept.nodes) await assert.rejects(readBytes(bytesOf(kept)), /cut off/);
    await assert.rejects(readBytes(bytesOf({ ...kept, [type]: all.slice(0, 8000) })), /cut off/);
    kept[type] = all;
  }
  assert.equal((await readBytes(bytesOf(kept))).relations.count, 8100);
});

test('unused elements alone, or a full last block alone, are no sign of a cut', async () => {
  const careless = { ...chain, relations: chain.relations.slice(0, 5) };
  assert.equal((await readBytes(bytesOf(careless))).relations.count, 5);
  const full = Object.entries(chain).map(([type, all]) => [type, all.slice(0, 8000)]);
  assert.equal((await readBytes(bytesOf(Object.fromEntries(full)))).relations.count, 8000);
});

test('a file past the limit is refused before it is read', async () => {
  writeFileSync(file, whole);
  truncateSync(file, 3e9);
  await assert.rejects(readExtract(file), /3000 MB, and the limit is 2000 MB.*osmium extract/);
});

test('a missing file and a folder are refused with their cause', async () => {
  await assert.rejects(readExtract(`${file}.gone`), /no such file/);
  await assert.rejects(readExtract(path.dirname(file)), /is a folder/);
});

test('a changed byte gives a refusal or a coherent extract, never a crash or a hang', async () => {
  const original = Buffer.concat([whole, rawBlock('OSMData', plainNodeBlock)]);
  const property = fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), (at, byte) =>
    readBytes(original.with(at, byte)).then(
      ({ nodes }) => [nodes.lons, nodes.lats].every(({ length }) => length === nodes.count),
      (error) => error.name === 'RegionError',
    ),
  );
  await fc.assert(property, { seed: 1, numRuns: 400 });
});

test(
  'Heidelberg, which is cut at its box, is read whole',
  { skip: withoutSampleData },
  async () => {
    const { ways } = await readExtract(regionSources({ sample: 'heidelberg' }).extract);
    assert.equal(ways.count, 97_027);
    assert.equal(ways.refs.filter((node) => node === MISSING).length, 13_766);
  },
);
