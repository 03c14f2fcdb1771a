import { act, fireEvent, screen } from '@testing-library/react-native';
import { answerThrough } from '../support/guidedWalks.mjs';
import { fixesAlong, START_MS } from '../support/simulatedFixes.mjs';
import { launchApp, launchHeadless } from './support/launchApp';
import { readingOf, runLocationTask } from './support/locationTask';
import { nativeModule } from './support/nativeModules';

jest.useFakeTimers({ now: START_MS });

test('with no screen, the location task speaks one alert, and shares its stream', async () => {
  const create = jest.spyOn(require('../../shell/createServices'), 'createServices');
  launchHeadless();
  const { guide, recorder, fixStream } = create.mock.results[0].value;
  const location = nativeModule('ExpoLocation');
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  await Promise.all([guide.start(answerThrough('0,0 2000,0')), recorder.start()]);
  await fixStream.refresh();
  location.stopLocationUpdatesAsync.mockClear();

  const isOff = (second) => (second >= 10 && second <= 19) || second >= 30;
  for (const fix of fixesAlong(41, (second) => [1.4 * second, isOff(second) ? 45 : 0])) {
    await runLocationTask([readingOf(fix)]);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(nativeModule('ExpoSpeech').speak.mock.calls.map(([, text]) => text)).toEqual([
    'Follow the route.',
    expect.stringMatching(/^You are off route\. The route is .0 metres to the south\.$/),
  ]);

  await launchApp();
  fireEvent.press(screen.getByLabelText(/^Back to guidance\. Off route/));
  fireEvent.press(await screen.findByLabelText('End'));
  const [tag] = nativeModule('ExpoKeepAwake').activate.mock.lastCall;
  expect(tag).toMatch('tarnway');
  await act(async () => fireEvent.press(screen.getByLabelText('End guidance')));
  await act(fixStream.refresh);
  expect(nativeModule('ExpoKeepAwake').deactivate).toHaveBeenCalledWith(tag);
  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(location.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toMatchObject({
    notificationTitle: 'Recording your track',
  });
});
