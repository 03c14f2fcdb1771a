import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import MapView, { Polygon, UrlTile } from 'react-native-maps';
import { bboxRing } from '@tarnway/core/geo/bbox';
import { pngBytes } from '../support/pngBytes.mjs';
import { answers, REGION } from './support/fakeNetwork';
import { launchApp, readyMap, tapMap } from './support/launchApp';

const mockLoaded = jest.fn();
jest.mock('opening_hours', () => mockLoaded('opening_hours'));
jest.mock('@rapideditor/country-coder', () => mockLoaded('country-coder'));
jest.mock('react-native-calendars', () => mockLoaded('calendars'));
jest.mock('react-native-sortables', () => mockLoaded('sortables'));
jest.useFakeTimers();
answers['/tiles/*'] = ({ url }) => pngBytes(url);

const served = (layer) => `http://localhost:8080/tiles/${layer}/{z}/{x}/{y}?v=v1`;
const saved = (layer) => `${Paths.cache.uri}tiles-1/${layer}/{z}/{x}/{y}.png`;
const tilesOn = (map) =>
  map
    .findAllByType(UrlTile)
    .map((tiles) => tiles.props)
    .sort((a, b) => a.zIndex - b.zIndex);
const templatesOn = (map) => tilesOn(map).map((tiles) => tiles.urlTemplate);
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const flip = (name, isOn) => fireEvent(screen.getByLabelText(name), 'valueChange', isOn);

const setNetwork = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.calls.forEach(([tell]) => tell({ isConnected })));

async function launchWithSlopes() {
  const map = await launchApp();
  press('button', 'Map layers');
  flip('Slope angle', true);
  return map;
}

test('the app starts without loading the large libraries of other screens', async () => {
  await launchApp();
  expect(mockLoaded).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('Android saves each layer in its own folder, and reads only that when offline', async () => {
    const map = await launchWithSlopes();
    const propsFor = (layer, zIndex) => ({
      urlTemplate: served(layer),
      tileCachePath: `${new URL(Paths.cache.uri).pathname}tiles-1/${layer}`,
      tileCacheMaxAge: 2 ** 31 - 1,
      tileSize: 512,
      maximumZ: 18,
      maximumNativeZ: 18,
      offlineMode: false,
      zIndex,
      style: expect.objectContaining({ position: 'static' }),
    });
    expect(tilesOn(map)).toEqual([propsFor('outdoor', -30), propsFor('slope', -20)]);

    await setNetwork(false);
    expect(tilesOn(map).map((tiles) => tiles.offlineMode)).toEqual([true, true]);
    await setNetwork(true);
    expect(tilesOn(map).map((tiles) => tiles.offlineMode)).toEqual([false, false]);
  });

  test('Android builds the map anew after another screen has covered it', async () => {
    await launchApp();
    fireEvent.press(screen.getByLabelText('Library'));
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    fireEvent.press(screen.getByLabelText('Map'));
    expect(templatesOn(await readyMap())).toContain(served('outdoor'));
  });
} else {
  test('on iOS the app saves what is in view, and hands the map those files', async () => {
    const map = await launchWithSlopes();
    const middle = new File(Paths.cache, 'tiles-1/slope/13/4313/2876.png');
    await waitFor(() => expect(middle.exists).toBe(true));
    expect(await middle.bytes()).toEqual(pngBytes('/tiles/slope/13/4313/2876?v=v1'));
    expect(templatesOn(map)).toEqual([saved('outdoor'), served('outdoor'), served('slope')]);

    await setNetwork(false);
    expect(templatesOn(map)).toEqual([saved('outdoor'), served('outdoor'), saved('slope')]);
    await setNetwork(true);
    expect(templatesOn(map)).toEqual([saved('outdoor'), served('outdoor'), served('slope')]);
  });
}

test('satellite is Google’s own, with only the chosen overlays on it', async () => {
  const map = await launchApp();
  expect(map.props).toMatchObject({ provider: 'google', mapType: 'standard', maxZoomLevel: 18 });
  press('button', 'Map layers');
  press('radio', 'Satellite');
  flip('Slope angle', false);
  flip('Roads and labels', true);
  expect(map.props.mapType).toBe('satellite');
  expect(templatesOn(map)).toEqual([served('roads')]);
});

test('a focused lake is a hole in a mask that Google can draw, above the tiles', async () => {
  const lake = { id: 'way-1', name: 'Blue lake', kind: 'lake' };
  const shore = bboxRing([9.54, 47.14, 9.56, 47.16]);
  Object.assign(answers, { '/shapes': [lake], '/shapes/way-1': { ...lake, polygons: [[shore]] } });
  const map = await launchApp();
  tapMap(map, REGION.center, 'longPress');
  fireEvent.press(await screen.findByRole('button', { name: /Blue lake/ }));
  await waitFor(() => expect(map.findAllByType(Polygon)).not.toHaveLength(0));

  const masks = map.findAllByType(Polygon).map((mask) => mask.props);
  expect(masks.flatMap((mask) => mask.holes)).toEqual([
    shore.map(([longitude, latitude]) => ({ latitude, longitude })),
  ]);
  for (const { coordinates, fillColor } of masks) {
    const longitudes = coordinates.map((corner) => corner.longitude);
    expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(180);
    expect(fillColor).toBe('rgba(0, 0, 0, 0.5)');
  }
  // Android draws a polygon at 0, whatever its zIndex.
  expect(tilesOn(map).at(-1).zIndex).toBeLessThan(0);
});
