import { cellAt } from '@tarnway/core/areas/cells';
import { createStore } from 'zustand';
import { createAreaDisk } from '../../offline/createAreaDisk';
import { chooseTiles } from './chooseTiles';

const vehicle = { lat: 47.1, lon: 9.6 };

test.each([
  ['Android Auto', true],
  ['CarPlay', false],
])('offline, %s looks for an area’s tiles where they were written', async (_, savesTiles) => {
  const areaFiles = { uriOf: (path) => path, write: jest.fn() };
  const drivers = { areaFiles, map: { savesTiles } };
  const { writeTile, uriOfLayer } = createAreaDisk(drivers);
  await writeTile('outdoor', '14/8/5', new Uint8Array());
  const held = [{ cells: new Set([cellAt(vehicle)]), layers: ['outdoor'] }];
  const services = {
    drivers,
    areas: { uriOfLayer, store: createStore(() => ({ held })) },
    connection: createStore(() => ({ hasNetwork: false })),
  };

  const { urlTemplate } = chooseTiles(services, { vehicle });
  expect(urlTemplate.replace('{z}/{x}/{y}', '14/8/5')).toBe(areaFiles.write.mock.calls[0][0]);
});
