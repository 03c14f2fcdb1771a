import { act, fireEvent, render as renderIn, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, Text } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { map } from '.';
import FeatureList from './FeatureList';
import ZoomContext from './ZoomContext';

const { Area, Line, Pin, Surface } = map;
const render = (element) => renderIn(element, { wrapper: FeatureList });
const propsOf = (type) => screen.UNSAFE_getByType(type).props;
const triangle = (lon) => [
  [lon, 60],
  [lon, 61],
  [lon + 1, 61],
];

jest.useFakeTimers();

test('dashes are pixels on Android and metres on iOS', () => {
  render(
    <ZoomContext value={14}>
      <Line points={triangle(9)} color="#777777" width={4} isDashed zIndex={1} />
    </ZoomContext>,
  );
  const tenPoints = Platform.select({ ios: 47.7, android: 10 * PixelRatio.get() });
  expect(propsOf(Polyline).lineDashPattern[0]).toBeCloseTo(tenPoints, 1);
  expect(propsOf(Polyline).coordinates[0]).toEqual({ latitude: 60, longitude: 9 });
});

test('an area is mounted anew when its shape changes but its corner count does not', () => {
  render(<Area outline={triangle(9)} fillColor="black" />);
  const before = screen.UNSAFE_getByType(Polygon).instance;
  screen.rerender(<Area outline={triangle(10)} fillColor="black" />);
  expect(screen.UNSAFE_getByType(Polygon).instance).not.toBe(before);
});

test('a pin is redrawn only for a moment after its look changes', () => {
  const pin = (look) => (
    <Pin place={{ lat: 47, lon: 9 }} look={look}>
      <Text>{look}</Text>
    </Pin>
  );
  render(pin(1));
  act(() => jest.runAllTimers());
  expect(propsOf(Marker).tracksViewChanges).toBe(false);
  screen.rerender(pin(2));
  expect(propsOf(Marker).tracksViewChanges).toBe(true);
});

test('a dragged pin reports where it was dropped', () => {
  const onMove = jest.fn();
  render(<Pin place={{ lat: 47, lon: 9 }} onMove={onMove} />);
  const coordinate = { latitude: 47.5, longitude: 9.5 };
  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', { nativeEvent: { coordinate } });
  expect(onMove).toHaveBeenCalledWith({ lat: 47.5, lon: 9.5 });
});

test('the map gets each new feature last, wherever it stands among the layers', () => {
  const pins = (...labels) => (
    <>
      {labels.map((label) => (
        <Pin key={label} label={label} place={{ lat: 47, lon: 9 }} />
      ))}
    </>
  );
  const order = () => screen.UNSAFE_getAllByType(Marker).map((pin) => pin.props.accessibilityLabel);
  render(pins('b', 'd'));
  screen.rerender(pins('a', 'b', 'c', 'd'));
  expect(order()).toEqual(['b', 'd', 'a', 'c']);
  screen.rerender(pins('e', 'c', 'd'));
  expect(order()).toEqual(['d', 'c', 'e']);
});

test('the logo rises above a sheet after a glide, and the picture stays where it is', async () => {
  let shown;
  const show = (camera) => (shown = camera);
  jest.spyOn(MapView.prototype, 'setCamera').mockImplementation(show);
  jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation(show);
  jest.spyOn(MapView.prototype, 'getCamera').mockImplementation(async () => shown);
  const camera = { center: { lat: 0, lon: 9 }, zoom: 12 };
  const padding = { top: 0, right: 0, bottom: 100, left: 0 };
  const props = { ref: { current: null }, padding, onReady() {}, onSettle: jest.fn() };
  const surface = (logoBottom) => (
    <Surface {...props} initialCamera={camera} logoBottom={logoBottom} />
  );
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

  renderIn(surface(0));
  act(() => propsOf(MapView).onMapReady());
  props.ref.current.moveCamera(camera, 400);
  screen.rerender(surface(300));
  await wait(399);
  expect(propsOf(MapView).mapPadding.bottom).toBe(100);
  await wait(1);
  expect(propsOf(MapView).mapPadding.bottom).toBe(300);
  // The middle of what the padding leaves is now 100 points further up the screen.
  expect(shown.center.latitude).toBeCloseTo((100 * 360) / (256 * 2 ** 12), 6);
  await act(() => propsOf(MapView).onRegionChangeComplete());
  expect(props.onSettle.mock.lastCall[0].center.lat).toBeCloseTo(0, 6);

  screen.rerender(surface(0));
  await wait(0);
  expect(propsOf(MapView).mapPadding.bottom).toBe(100);
  expect(shown.center.latitude).toBeCloseTo(0, 6);
});
