import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, PermissionsAndroid } from 'react-native';
import { Polyline } from 'react-native-maps';
import { phoneDrivers } from '../../drivers';
import { findJournals, startJournal } from '../../recording/journal';
import { readPointFile } from '../../services/storage/pointFile';
import { ink } from '../../ui/theme';
import { fixesAlong, START_MS, timeAt } from '../support/simulatedFixes.mjs';
import { launchApp, launchHeadless, readyMap } from './support/launchApp';
import { readingOf, runLocationTask } from './support/locationTask';
import { nativeModule } from './support/nativeModules';

jest.useFakeTimers({ now: START_MS });

const { files } = phoneDrivers;
const native = nativeModule('ExpoLocation');
const READINGS = fixesAlong(309, (second) => [0, 1.4 * second]).map((fix) => readingOf(fix));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function moveAppTo(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeAll(() => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  native.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  native.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
});

test('a recording has no gap after a launch with no screen and 5 min in the background', async () => {
  await startJournal(files, 'killed', { resumeMs: START_MS });
  native.startLocationUpdatesAsync.mockRejectedValue(new Error('Not from the background'));
  launchHeadless();
  await runLocationTask(READINGS.slice(0, 10));
  const [{ entries }] = (await findJournals(files)).found;
  expect(entries.filter((entry) => entry.t)).toHaveLength(10);

  // The user opens the app, which Android reports before any screen is drawn.
  native.startLocationUpdatesAsync.mockReset();
  await moveAppTo('active');
  expect(native.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  await launchApp();
  await press(/Recording/);
  const map = await readyMap();
  await moveAppTo('background');
  for (let second = 10; second < READINGS.length; second += 5) {
    jest.setSystemTime(START_MS + (second + 5) * 1000);
    await act(() => runLocationTask(READINGS.slice(second, second + 5)));
  }

  native.startLocationUpdatesAsync.mockReset();
  await moveAppTo('active');
  expect(native.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  expect(native.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Time: 0:05:10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 433 m')).toBeOnTheScreen();
  const line = map.findAllByType(Polyline).find(({ props }) => props.strokeColor === ink.track);
  expect(line.props.coordinates.at(-1).latitude).toBe(READINGS.at(-1).coords.latitude);

  await press('Stop');
  await press('Save');
  await screen.findByText('Saved to your library.');
  await waitFor(() => expect(native.stopLocationUpdatesAsync).toHaveBeenCalled());
  const [file] = await files.list('tracks');
  const { parts } = await act(() => readPointFile(files, `tracks/${file}`));
  expect(parts.map((points) => points.map(({ t }) => t))).toEqual([
    READINGS.map((_, second) => timeAt(second)),
  ]);
});
