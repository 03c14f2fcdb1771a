import { memoryDrivers } from '../../tests/support/memoryDrivers.mjs';
import { createNotices } from '../notices';
import { settingsSchema } from '../settings';
import { createStorage } from './createStorage';

async function start(drivers, notices = createNotices()) {
  const storage = createStorage(drivers, notices);
  const settings = storage.state('settings', settingsSchema);
  await storage.statesLoaded();
  return settings;
}

test('a change survives a restart', async () => {
  const drivers = memoryDrivers();
  (await start(drivers)).setState({ units: 'imperial' });
  expect((await start(drivers)).getState()).toMatchObject({ units: 'imperial', voice: 'on' });
});

test('what cannot be read is set aside before it is replaced', async () => {
  const drivers = memoryDrivers();
  drivers.values.set('tarnway/state/settings', '{"format":99}');
  (await start(drivers)).setState({ units: 'imperial' });
  expect([...drivers.values.values()]).toContain('{"format":99}');
});

test('a failed write is shown', async () => {
  const [drivers, notices] = [memoryDrivers(), createNotices()];
  const settings = await start(drivers, notices);
  drivers.keyValue.write = () => Promise.reject(new Error('No space left'));
  settings.setState({ units: 'imperial' });
  await new Promise(notices.store.subscribe);
  expect(notices.store.getState().notice.text).toMatch('could not be saved');
});
