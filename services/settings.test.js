import { memoryDrivers } from '../tests/support/memoryDrivers.mjs';
import { createNotices } from './notices';
import { createSettings } from './settings';
import { createStorage } from './storage/createStorage';

const start = (drivers) =>
  createSettings({ storage: createStorage(drivers, createNotices()), newId: drivers.newId });

test('the device id is made at the first start, and kept', async () => {
  const drivers = memoryDrivers();
  const first = start(drivers);
  await new Promise(setImmediate);
  expect(await start(drivers).storedDeviceId()).toBe(first.getState().deviceId);
});

test.each(['read', 'write'])('no id is handed out while the disk fails to %s', async (step) => {
  const drivers = memoryDrivers();
  drivers.keyValue[step] = () => Promise.reject(new Error('Disk error'));
  await expect(start(drivers).storedDeviceId()).rejects.toThrow('Disk error');
  expect(drivers.values.size).toBe(0);
});
