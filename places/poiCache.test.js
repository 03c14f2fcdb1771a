import { memoryDrivers } from '../tests/support/memoryDrivers.mjs';
import { createPoiCache, MAX_STORED_CELLS } from './poiCache';

const TWO_DAYS_MS = 48 * 60 * 60_000;
const cell = (number) => ({ key: `10-${number}-0`, bbox: [number, 0, number + 1, 1] });
const [HUT, NEW_HUT] = [[{ name: 'Hut' }], [{ name: 'New hut' }]];

jest.useFakeTimers();

async function cacheWithHut() {
  const { files, texts } = memoryDrivers();
  const api = { get: jest.fn().mockResolvedValue(HUT) };
  const cache = createPoiCache({ api, files });
  await cache.load(cell(0), 'v1');
  return { api, files, texts, cache };
}

test('a saved cell needs no call, until the region is imported anew', async () => {
  const { api, texts, cache } = await cacheWithHut();
  api.get.mockResolvedValue(NEW_HUT);
  jest.advanceTimersByTime(1);
  expect(await cache.load(cell(0), 'v1')).toEqual(HUT);
  expect(api.get).toHaveBeenCalledTimes(1);
  expect(await cache.load(cell(0), 'v2')).toEqual(NEW_HUT);
  expect(texts.size).toBe(1);
});

test('an old cell shows at once, and is renewed behind the scenes', async () => {
  const { api, cache } = await cacheWithHut();
  jest.advanceTimersByTime(TWO_DAYS_MS);
  api.get.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 9000, NEW_HUT)));
  expect(await cache.load(cell(0), 'v1')).toEqual(HUT);
  await jest.runAllTimersAsync();
  expect(await cache.load(cell(0), 'v1')).toEqual(NEW_HUT);
});

test('offline, a cell of any version shows, and one never seen fails', async () => {
  const { api, cache } = await cacheWithHut();
  api.get.mockRejectedValue(new Error('offline'));
  expect(await cache.load(cell(0), 'v2')).toEqual(HUT);
  await expect(cache.load(cell(1), 'v2')).rejects.toThrow('offline');
});

test('a damaged file is fetched again', async () => {
  const { api, texts, cache } = await cacheWithHut();
  texts.forEach((text, path) => texts.set(path, text.slice(0, 20)));
  api.get.mockResolvedValue(NEW_HUT);
  expect(await cache.load(cell(0), 'v1')).toEqual(NEW_HUT);
});

test('on a full phone the answer still shows, and the saved cell stays', async () => {
  const { api, files, cache } = await cacheWithHut();
  jest.advanceTimersByTime(1);
  files.write = () => Promise.reject(new Error('No space left'));
  api.get.mockResolvedValue(NEW_HUT);
  expect(await cache.load(cell(0), 'v2')).toEqual(NEW_HUT);
  expect(await cache.load(cell(0), 'v1')).toEqual(HUT);
});

test('past the limit the oldest cell goes', async () => {
  const { api, texts, cache } = await cacheWithHut();
  for (let number = 1; number <= MAX_STORED_CELLS; number++) {
    jest.advanceTimersByTime(1);
    await cache.load(cell(number), 'v1');
  }
  api.get.mockRejectedValue(new Error('offline'));
  expect(texts.size).toBe(MAX_STORED_CELLS);
  expect(await cache.load(cell(1), 'v1')).toEqual(HUT);
  await expect(cache.load(cell(0), 'v1')).rejects.toThrow('offline');
});
