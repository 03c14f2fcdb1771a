import { memoryDrivers } from '../tests/support/memoryDrivers.mjs';
import { createKeptHorizons, MAX_KEPT_HORIZONS } from './keptHorizons';

jest.useFakeTimers();

const placeNumber = (number) => ({ lat: 47 + number / 1000, lon: -9.5 });

test('the latest horizons stay for offline use, until they are cleared', async () => {
  const { files } = memoryDrivers();
  const api = { get: jest.fn(async (_path, { params }) => ({ elevationM: params.lat })) };
  const horizons = createKeptHorizons({ api, files });
  for (let number = 0; number <= MAX_KEPT_HORIZONS; number++) {
    await horizons.load(placeNumber(number), 'v1');
    jest.advanceTimersByTime(24 * 3_600_000);
  }
  expect(await files.list('horizons')).toHaveLength(MAX_KEPT_HORIZONS);

  api.get.mockReset().mockRejectedValue(new Error('offline'));
  expect(await horizons.load(placeNumber(1), 'v1')).toEqual({ elevationM: 47.001 });
  expect(api.get).not.toHaveBeenCalled();
  await expect(horizons.load(placeNumber(0), 'v1')).rejects.toThrow('offline');

  await horizons.clear();
  await expect(horizons.load(placeNumber(1), 'v1')).rejects.toThrow('offline');
});
