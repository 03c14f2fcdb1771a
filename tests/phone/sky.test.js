import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Polyline } from 'react-native-maps';
import { ink } from '../../ui/theme';
import { madeUpHorizon } from '../support/madeUpLand.mjs';
import { answers } from './support/fakeNetwork';
import { launchApp, readyMap, tapMap } from './support/launchApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers({ now: Date.parse('2027-03-20T11:00Z') });

test('a long press leads to sun times, which are kept, drawn on the map and shared', async () => {
  answers['/horizon'] = madeUpHorizon(() => ({ altitudeDeg: 10 }));
  tapMap(await launchApp(), { lat: 47.14, lon: 9.5105 }, 'longPress');
  fireEvent.press(await screen.findByLabelText('Sun & moon'));

  await screen.findByLabelText('Terrain sunrise: 07:29');
  expect(screen.getByText('Plain: 06:26')).toBeOnTheScreen();
  expect(new Directory(Paths.document, 'horizons').list()).toHaveLength(1);

  const chart = screen.getByLabelText(/^Horizon chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 360 } } });
  const map = await readyMap();
  const sunLon = () =>
    map.findAllByType(Polyline).find(({ props }) => props.strokeColor === ink.sky.directions.sun)
      .props.coordinates[1].longitude;
  expect(sunLon()).toBeGreaterThan(9.5105);
  fireEvent(screen.getByLabelText('Time of day'), 'valueChange', 16 * 60);
  expect(sunLon()).toBeLessThan(9.5105);
  expect(screen.getByTestId('sun-disc').props.cx).toBeGreaterThan(180);

  fireEvent.press(screen.getByLabelText(/^Date/));
  fireEvent.press(screen.getByLabelText('Sun 28 Mar 2027'));
  fireEvent.press(screen.getByLabelText('Export CSV'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toMatch(/plain_sunrise,,2027-03-28 07:\d\d:\d\d,UTC\+2/);
});
