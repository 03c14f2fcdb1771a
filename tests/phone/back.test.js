import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { launchApp, readyMap } from './support/launchApp';

jest.useFakeTimers();

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

onAndroid('Back closes the search, then the sheet under it, and then the screen', async () => {
  await launchApp();
  fireEvent.press(screen.getByLabelText('Plan'));
  await readyMap();
  fireEvent.press(screen.getByLabelText('Map layers'));
  fireEvent.press(screen.getByLabelText('Search for a waypoint'));

  await pressBack();
  expect(screen.queryByLabelText('Close search')).toBeNull();
  expect(screen.getByText('Overlays')).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText('Overlays')).toBeNull();
  expect(screen.getByText('Plan a route')).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText('Plan a route')).toBeNull();
});
