import { memoryDrivers } from '../../tests/support/memoryDrivers.mjs';
import { routeLayout } from '../savedLines';
import { createLineCollection, outlineOf } from './lineCollection';

function route(id, changes) {
  const geometry = Array.from({ length: 2500 }, (_, i) => [9 + i / 1e4, 47 + (i % 7) / 1e4, i]);
  const waypoints = [{ lat: 47, lon: 9, label: 'Hütte "A"\n' }];
  return {
    id,
    name: id,
    activity: 'hike',
    distanceM: 5,
    createdAt: '2027-01-01',
    waypoints,
    geometry,
    ...changes,
  };
}

async function start(drivers) {
  const routes = createLineCollection({ ...drivers, name: 'routes', ...routeLayout });
  await routes.load();
  return routes;
}

const idsIn = (routes) => [...routes.store.getState().records.keys()];
const diskFull = () => Promise.reject(new Error('No space left'));

test('a route opens whole after a restart, and its key holds only a small summary', async () => {
  const drivers = memoryDrivers();
  await (await start(drivers)).put([route('a')]);
  const reopened = await (await start(drivers)).open('a');
  expect(reopened).toMatchObject(route('a'));
  expect(outlineOf(reopened)[0]).toEqual([9, 47]);
  expect(drivers.values.get('tarnway/routes/a').length).toBeLessThan(600);
});

test('damaged and newer records hide no other, and keep their keys and files', async () => {
  const drivers = memoryDrivers();
  await (await start(drivers)).put([route('a'), route('b'), route('c')]);
  drivers.values.set('tarnway/routes/a', '{"format":1,"val');
  drivers.values.set('tarnway/routes/b', '{"format":99,"value":{}}');
  const routes = await start(drivers);
  expect(idsIn(routes)).toEqual(['c']);
  expect(routes.store.getState().unreadableCount).toBe(2);
  expect([drivers.values.size, drivers.texts.size]).toEqual([3, 3]);
});

test.each(['files', 'keyValue'])('when %s fail, nothing is added or replaced', async (driver) => {
  const drivers = memoryDrivers();
  const routes = await start(drivers);
  await routes.put([route('a')]);
  jest.spyOn(drivers[driver], 'write').mockImplementation(diskFull);
  await expect(routes.put([route('a', { name: 'new' }), route('b')])).rejects.toThrow('No space');
  expect(idsIn(routes)).toEqual(['a']);
  expect(await (await start(drivers)).open('a')).toMatchObject(route('a'));
  expect(drivers.texts.size).toBe(1);
});

test('a failed write that an iPhone stores later does not cost the route that it replaced', async () => {
  const drivers = memoryDrivers();
  const routes = await start(drivers);
  await routes.put([route('a')]);
  for (const [name, change] of Object.entries(drivers.keyValue)) {
    jest.spyOn(drivers.keyValue, name).mockImplementation((list) => change(list).then(diskFull));
  }
  await expect(routes.put([route('a', { name: 'new' }), route('b')])).rejects.toThrow('No space');
  jest.restoreAllMocks();
  const restarted = await start(drivers);
  expect(idsIn(restarted)).toEqual(['a']);
  expect(await restarted.open('a')).toMatchObject(route('a'));
});

test('a file that was cut short is refused, not read as a shorter route', async () => {
  const drivers = memoryDrivers();
  const routes = await start(drivers);
  await routes.put([route('a')]);
  const [[path, text]] = drivers.texts;
  drivers.texts.set(path, text.slice(0, text.lastIndexOf('\n')));
  await expect(routes.open('a')).rejects.toThrow('2000 of 2500 points');
});

test('replacing and removing leave no file behind, and a start clears what a kill left', async () => {
  const drivers = memoryDrivers();
  const routes = await start(drivers);
  await routes.put([route('a'), route('b')]);
  await routes.put([route('a')]);
  await routes.remove(['b']);
  drivers.texts.set('routes/stray.jsonl', '{"for');
  await start(drivers);
  expect([...drivers.texts.keys()]).toEqual(['routes/id3.jsonl']);
});
