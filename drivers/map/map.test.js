import { act, fireEvent, render as renderIn, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, Text } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';
import { map } from '.';
import FeatureList from './FeatureList';
import ZoomContext from './ZoomContext';

const { Area, Line, Pin } = map;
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
