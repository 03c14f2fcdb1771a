import { sumBy } from '@tarnway/core/numbers';
import { createStore } from 'zustand';
import { createStorage } from '../../services/storage/createStorage';
import { memoryDrivers } from '../../tests/support/memoryDrivers.mjs';
import { pngBytes } from '../../tests/support/pngBytes.mjs';
import { createTileCache } from './createTileCache';
import { tilesInView } from './tilesInView';

const MB = 1_000_000;
const pathOf = (tile) => `tiles-1/outdoor/${tile}.png`;

function memoryTileFiles(disk) {
  const under = (folder) => [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));
  const list = async (folder) => [
    ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
  ];
  return {
    describe: async (path) => disk.get(path) ?? null,
    write: async (path, { length }) => disk.set(path, { bytes: length, savedAtMs: Date.now() }),
    list,
    listFolders: list,
    sizeOf: async (folder) => sumBy(under(folder), (path) => disk.get(path).bytes),
    remove: async (path) => disk.delete(path),
    removeFolder: async (folder) => under(folder).forEach((path) => disk.delete(path)),
  };
}

async function setUp({ savesTiles = false } = {}) {
  const disk = new Map();
  const drivers = { tileFiles: memoryTileFiles(disk), map: { savesTiles } };
  const notices = { warn: jest.fn() };
  const api = { get: jest.fn(), getBytes: jest.fn(async (url) => pngBytes(url)) };
  const connection = createStore(() => ({ hasNetwork: true, serverAnswers: true }));
  const storage = createStorage(memoryDrivers(), notices);
  const cache = createTileCache({ drivers, storage, api, connection, notices });
  await storage.statesLoaded();
  const keep = (tiles, version = 'v1') => cache.keep({ layer: 'outdoor', version, tiles });
  return { disk, drivers, notices, api, connection, cache, keep };
}

/** Megabyte files in two layers, whose ages do not follow their names. */
function fill(disk, count) {
  for (let y = 0; y < count; y++) {
    const savedAtMs = (y * 7) % count;
    disk.set(`tiles-1/${y % 2 ? 'outdoor' : 'slope'}/15/1/${y}.png`, { bytes: MB, savedAtMs });
  }
}

afterEach(() => jest.restoreAllMocks());

test('a viewed tile is fetched once, and again only after a new import', async () => {
  const { disk, api, keep } = await setUp();
  await keep(['13/1/1', '13/1/2']);
  await keep(['13/1/2']);
  expect([...disk.keys()]).toEqual([pathOf('13/1/1'), pathOf('13/1/2')]);
  expect(api.getBytes).toHaveBeenCalledTimes(2);

  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 60_000);
  await keep(['13/1/2'], 'v2');
  await keep(['13/1/2'], 'v2');
  expect(api.getBytes.mock.calls.slice(2)).toEqual([['/tiles/outdoor/13/1/2?v=v2']]);
  expect(disk.has(pathOf('13/1/1'))).toBe(true);
});

test('nothing is dropped while there is room', async () => {
  const { disk, cache, keep } = await setUp();
  fill(disk, 480);
  await keep(['13/1/1']);
  expect(await cache.size()).toBeGreaterThan(480 * MB);
});

test('past 500 MB the oldest tiles of any layer go first', async () => {
  const { disk, cache, keep } = await setUp();
  fill(disk, 500);
  await keep(['13/1/1']);
  expect(await cache.size()).toBeLessThanOrEqual(450 * MB);
  expect(disk.size).toBe(450);
  expect(Math.min(...[...disk.values()].map((file) => file.savedAtMs))).toBe(51);
  expect(disk.has(pathOf('13/1/1'))).toBe(true);
});

test('a map that saves its own tiles is left to fetch them, and is kept to the limit too', async () => {
  const { disk, api, cache, keep } = await setUp({ savesTiles: true });
  fill(disk, 500);
  await keep(['13/1/1']);
  disk.set('tiles-1/outdoor/13/1/1', { bytes: MB, savedAtMs: Date.now() });
  await keep(['13/1/1']);
  expect(await cache.size()).toBe(450 * MB);
  expect(api.getBytes).not.toHaveBeenCalled();
});

test('a sign-in page is not saved as a tile, and the map redraws once the tile comes', async () => {
  const { disk, api, cache, keep } = await setUp();
  api.getBytes.mockResolvedValueOnce(Buffer.from('<html>Welcome to the hut’s Wi-Fi</html>'));
  await expect(keep(['13/1/1'])).rejects.toThrow('could not be fetched');
  expect(disk.size).toBe(0);
  await keep(['13/1/1']);
  expect(disk.size).toBe(1);
  expect(cache.store.getState().redrawCount).toBe(1);
});

test('clearing leaves nothing, not even a tile that was on its way', async () => {
  const { api, cache, keep } = await setUp();
  await keep(['13/1/1']);
  api.getBytes.mockImplementationOnce((url) => cache.clear().then(() => pngBytes(url)));
  await keep(['13/1/2']);
  expect(await cache.size()).toBe(0);
});

test('a full phone is reported once', async () => {
  const { drivers, notices, keep } = await setUp();
  drivers.tileFiles.write = () => Promise.reject(new Error('No space left'));
  await keep(['13/1/1', '13/1/2']);
  expect(notices.warn.mock.calls).toEqual([[expect.stringContaining('phone full')]]);
});

test('a view needs only the tiles that show some of the region, at zooms that exist', () => {
  const region = [9.4, 47, 9.7, 47.3];
  expect(tilesInView([0, 40, 20, 55], region, [5, 6, 6])).toEqual(['6/33/22']);
  expect(tilesInView([2, 41, 2.1, 41.1], region, [13])).toEqual([]);
});
