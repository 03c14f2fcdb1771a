import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { createTileStore } from './createTileStore.js';

const tileOf = (x) => ({ layer: 'vector', z: 10, x, y: 500 });

/** It draws one tile at a time, so all but the first of those asked for together must wait. */
function createRig() {
  const drawn = [];
  const store = createTileStore({
    bbox: [-180, -80, 180, 80],
    limits: { cacheBytes: 1e6, drawing: 1, waiting: 6 },
    async draw({ x }) {
      drawn.push(x);
      return Uint8Array.of(x);
    },
  });
  return {
    drawn,
    show: (columns) =>
      Promise.all(columns.map((x) => store.forScreen(tileOf(x), new EventEmitter()))),
    download: (columns, response = new EventEmitter()) =>
      store.forDownload(columns.map(tileOf), response),
  };
}

test('a download gets every third draw, though screens have filled the queue', async () => {
  const { drawn, show, download } = createRig();
  await Promise.all([show([1, 2, 3, 4, 5, 6, 7]), download([21, 22])]);
  assert.deepEqual(drawn, [1, 2, 21, 3, 4, 22, 5, 6, 7]);
});

test('screens pass a long download, also for a tile that both want', async () => {
  const { drawn, show, download } = createRig();
  await Promise.all([download([21, 22, 23, 24, 25, 26, 27, 28]), show([1, 28, 2])]);
  assert.deepEqual(drawn, [21, 1, 22, 28, 2, 23, 24, 25, 26, 27]);
});

test('a download ends with its connection, and drops the tiles that no one else wants', async () => {
  const { drawn, show, download } = createRig();
  const response = new EventEmitter();
  const answers = Promise.all([download([21, 22, 23], response), show([23])]);
  response.emit('close');
  const [pictures] = await answers;
  assert.deepEqual([drawn, pictures[1]], [[21, 23], null]);
});
