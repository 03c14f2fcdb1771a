import AsyncStorage from '@react-native-async-storage/async-storage';
import { straightRoute } from '@tarnway/core/routing/straightRoute';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Marker, Polyline } from 'react-native-maps';
import { ink } from '../../ui/theme';
import { answers } from './support/fakeNetwork';
import { launchApp, readyMap, tapMap } from './support/launchApp';

jest.useFakeTimers();

function routed({ body: { activity, waypoints } }) {
  const route = straightRoute(activity, waypoints);
  return { ...route, legs: route.legs.map(({ unrouted, ...leg }) => leg) };
}

const linesIn = (map, color) =>
  map.findAllByType(Polyline).filter((line) => line.props.strokeColor === color);

test('a plan survives a failing server, and is saved through the real storage drivers', async () => {
  await launchApp();
  fireEvent.press(screen.getByRole('button', { name: 'Plan' }));
  const map = await readyMap();
  tapMap(map, { lat: 47.1, lon: 9.5 });
  tapMap(map, { lat: 47.11, lon: 9.5 });

  await screen.findByText(/routing is unavailable/);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(map.findAllByType(Marker)).toHaveLength(2);
  expect(linesIn(map, ink.unrouted)).toHaveLength(1);

  answers['/route'] = routed;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(linesIn(map, ink.route)).toHaveLength(1));
  expect(screen.getByLabelText('Distance: 1.11 km')).toBeOnTheScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ridge walk');
  fireEvent.press(screen.getByRole('button', { name: 'Save route' }));
  await screen.findByText('Saved to your library.');

  const key = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith('tarnway/routes/'));
  expect(await AsyncStorage.getItem(key)).toMatch('Ridge walk');
  const [file] = new Directory(Paths.document, 'routes').list();
  expect(await file.text()).toMatch('[9.5,47.11,null]');
});
