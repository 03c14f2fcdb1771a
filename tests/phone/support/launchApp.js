import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import MapView from 'react-native-maps';
import { answers, REGION } from './fakeNetwork';

// On a busy machine the first render alone outlasts the usual second.
configure({ asyncUtilTimeout: 60_000 });

/** Lays out the map in front and reports it ready, as the native view would. Returns its MapView. */
export async function readyMap() {
  const frame = await screen.findByTestId('map');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 788 } } });
  const map = frame.findByType(MapView);
  const native = map.find((node) => typeof node.type === 'string' && node.props.onMapReady);
  await act(async () => native.props.onMapReady());
  return map;
}

export function tapMap(map, { lat, lon }, event = 'press') {
  fireEvent(map, event, { nativeEvent: { coordinate: { latitude: lat, longitude: lon } } });
}

let Root;

/** Runs index.js and renders nothing, as when the system starts the app for a background task. */
export function launchHeadless() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
}

/**
 * Renders what index.js registers, with the real drivers, and returns the home screen's MapView.
 * The entry runs once for each test file, so its tests share what is stored.
 */
export async function launchApp() {
  Object.assign(answers, {
    '/region': REGION,
    '/health': null,
    '/pois': [],
    '/traffic': { countries: [], incidents: [] },
    '/photos': [],
    '/sunlight': null,
    ...answers,
  });
  if (!Root) launchHeadless();
  render(<Root />);
  await screen.findByText(REGION.attribution);
  return readyMap();
}
