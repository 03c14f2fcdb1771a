import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../services/ServicesContext';
import useHeights from './useHeights';

jest.useFakeTimers();

/** Two stretches of a kilometre, with a pause between them. */
const trackAt = (ele) => ({
  source: 'imported',
  activity: 'hike',
  distanceM: 2224,
  ascentM: 0,
  descentM: 0,
  segments: [47, 47.1].map((lat) => [lat, lat + 0.01].map((at) => ({ lat: at, lon: 9, ele }))),
});

async function climbOf(track, heights) {
  const services = { api: { post: async () => ({ heights }) } };
  const client = new QueryClient();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  const { result } = renderHook(() => useHeights(track), { wrapper });
  // One round for the track's own lines, and one for the terrain's.
  await act(() => jest.runAllTimersAsync());
  await act(() => jest.runAllTimersAsync());
  return result.current.climb;
}

test('an import with no heights shows the terrain’s as an estimate, and stays as it came', async () => {
  const track = trackAt(null);
  const climb = await climbOf(track, [500, 700, 1500, 1300]);
  expect(climb).toEqual({
    ascentM: expect.closeTo(200, -1),
    descentM: expect.closeTo(200, -1),
    isEstimate: true,
  });
  expect(track).toEqual(trackAt(null));
});

test('its own heights, a recording and a line that leaves the terrain get no estimate', async () => {
  const hill = [500, 700, 1500, 1300];
  expect(await climbOf(trackAt(400), hill)).toEqual({ ascentM: 0, descentM: 0 });
  expect(await climbOf({ ...trackAt(null), source: 'recorded' }, hill)).toBeNull();
  expect(await climbOf(trackAt(null), [500, 700, 1500, null])).toBeNull();
});
