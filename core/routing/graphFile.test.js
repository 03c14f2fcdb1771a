import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routingMap } from '../../tests/support/routingMap.mjs';
import { finishJob } from '../jobs/runInSlices.js';
import { decodeGraph, encodeGraph } from './graphFile.js';

const { graph } = await routingMap((map) => map.way('0,0 90,0', 'highway=path name=Fürstensteig'));
const decode = (bytes) => finishJob(decodeGraph(bytes));

test('a graph comes back as it was stored', () => {
  assert.deepEqual(decode(encodeGraph(graph)), graph);
  assert.deepEqual(graph.names, ['', 'Fürstensteig']);
});

test('another format is refused in plain words', () => {
  const bytes = encodeGraph(graph);
  bytes[0] = 99;
  assert.throws(() => decode(bytes), /has format 99, and this Tarnway reads format \d/);
});

test('a file that was cut short is refused', () => {
  assert.throws(() => decode(encodeGraph(graph).subarray(0, -1)));
});
