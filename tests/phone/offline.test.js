import NetInfo from '@react-native-community/netinfo';
import { bboxOfCell, cellAt } from '@tarnway/core/areas/cells';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { Platform, Share } from 'react-native';
import { UrlTile } from 'react-native-maps';
import { areaFiles } from '../../drivers/areaFiles';
import { keyValue } from '../../drivers/keyValue';
import { pack, storageKey } from '../../services/storage/storedValue';
import { pngBytes } from '../support/pngBytes.mjs';
import { answers, REGION } from './support/fakeNetwork';
import { launchApp } from './support/launchApp';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));
jest.useFakeTimers();
answers['/tiles/*'] = ({ url }) => pngBytes(url);

const FILE = { bytes: 1, checksum: '0'.repeat(64) };
const AREA = {
  id: 'alps',
  name: 'Alps',
  cells: [cellAt(REGION.center)],
  layers: ['topographic', 'slope'],
  createdAt: '2027-01-01',
  held: {
    version: 'v1',
    files: { graph: FILE, land: FILE, names: FILE, pois: FILE, shapes: FILE },
    bytes: 5,
    savedAt: '2027-01-01',
  },
  download: null,
};

test('an area’s files are appended to and read as bytes, outside the cache', async () => {
  await areaFiles.append('areas/a/graph', Uint8Array.of(0, 255));
  await areaFiles.append('areas/a/graph', Uint8Array.of(200));
  expect([...(await areaFiles.read('areas/a/graph'))]).toEqual([0, 255, 200]);
  expect(new File(Paths.document, 'areas/a/graph').size).toBe(3);
  expect(await areaFiles.freeBytes()).toBeGreaterThan(0);
});

test('offline, the map draws the layers of each area in view, and is never zoomed past them', async () => {
  const center = { ...REGION.center, lat: bboxOfCell(AREA.cells[0])[3] + 0.002 };
  const neighbour = { ...AREA, id: 'north', cells: [cellAt(center)], layers: ['cycling'] };
  const view = { camera: { center, zoom: 14 }, regionName: REGION.name };
  await keyValue.write([
    [storageKey('areas', AREA.id), pack(AREA)],
    [storageKey('areas', neighbour.id), pack(neighbour)],
    [storageKey('state', 'view'), pack(view)],
    [storageKey('state', 'settings'), pack({ overlays: ['slope'] })],
  ]);
  const map = await launchApp();
  expect(map.props.maxZoomLevel).toBe(18);
  await act(async () =>
    NetInfo.addEventListener.mock.calls.forEach(([tell]) => tell({ isConnected: false })),
  );

  const [slope, base, otherBase] = map
    .findAllByType(UrlTile)
    .map(({ props }) => props)
    .sort((a, b) => b.zIndex - a.zIndex);
  const folder = `${Paths.document.uri}areas/tiles`;
  expect(slope.urlTemplate).toBe(`${folder}/slope/{z}/{x}/{y}.png`);
  expect(base.urlTemplate).toBe(`${folder}/topographic/{z}/{x}/{y}.png`);
  expect(otherBase.urlTemplate).toBe(`${folder}/cycling/{z}/{x}/{y}.png`);
  expect(map.props.maxZoomLevel).toBe(Platform.OS === 'ios' ? 15 : 18);
  expect(
    screen.getByText(/A downloaded area is in use.* Part of it has no slope/),
  ).toBeOnTheScreen();
  if (Platform.OS === 'ios') return;
  expect(base).toMatchObject({
    tileCachePath: `${new URL(folder).pathname}/topographic`,
    offlineMode: true,
    maximumNativeZ: 15,
    maximumZ: 18,
  });
});

test('"Where am I" gives the height above the sea, and says when the position is old', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue();
  await launchApp();
  await act(async () => fireEvent.press(screen.getByLabelText('Where am I')));
  await screen.findByText('Finding you…');
  // Innsbruck, where the sea level lies 48 m above the ellipsoid.
  const altitude = Platform.OS === 'ios' ? 574 : 622.4;
  const coords = {
    latitude: 47.2692,
    longitude: 11.4041,
    altitude,
    altitudeAccuracy: 9,
    accuracy: 6,
  };
  const [, report] = Location.watchPositionAsync.mock.lastCall;
  await act(async () => report({ coords, timestamp: Date.now() - 600_000 }));

  expect(screen.getByLabelText('Altitude: 574 m')).toBeOnTheScreen();
  expect(screen.getByText('This position is 10 min old')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Share my position'));
  expect(share.mock.lastCall[0].message).toContain('47.26920, 11.40410');
});
