import { createStore } from 'zustand';
import { createQueries } from '../../services/queries';
import { createTrafficWatch } from '../../services/traffic';
import { trafficNote } from './trafficWords';

jest.useFakeTimers();

const MINUTE_MS = 60_000;
const BOX = { bbox: [8.601, 49.401, 8.605, 49.405] };
const ROUTE = { geometry: [[8.6, 49.4, 110], [8.65, 49.4, 120], [8.7, 49.4, 130]] }; // prettier-ignore

const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE_MS).toISOString();
const germany = (health) => ({
  name: 'Germany',
  roads: 'motorways',
  updatedAt: inMinutes(0),
  ...health,
});
const answerOf = (parts) => ({
  countries: [germany()],
  isPartial: false,
  incidents: [],
  omitted: 0,
  ...parts,
});

async function watchWith(answer, area) {
  const call = jest.fn(async () => answerOf(answer));
  const connection = createStore(() => ({ hasNetwork: true, serverAnswers: true }));
  const queries = createQueries(connection);
  const watch = createTrafficWatch({ api: { get: call, post: call }, queries, connection });
  watch.look(area);
  await jest.advanceTimersByTimeAsync(1);
  return { watch, call, note: () => trafficNote(watch.store.getState()).text };
}

afterEach(() => jest.clearAllTimers());

test.each([
  ['Nothing reported on motorways', {}],
  ['No traffic data here', { countries: [] }],
  ['Traffic data for Germany only', { isPartial: true }],
  [
    'Traffic data for Germany is not available',
    { countries: [germany({ updatedAt: null, hasGaps: true })] },
  ],
  ['Traffic data for Germany is incomplete', { countries: [germany({ hasGaps: true })] }],
  [
    'Traffic last updated 40 min ago',
    { countries: [germany({ updatedAt: inMinutes(-40), isStale: true })] },
  ],
])('an answer without incidents may mean: %s', async (text, answer) => {
  expect((await watchWith(answer, BOX)).note()).toBe(text);
});

test('a small move asks nothing, and a far one is not taken for live until it is answered', async () => {
  const { watch, call, note } = await watchWith({}, BOX);
  watch.look({ bbox: [8.602, 49.401, 8.606, 49.405] });
  expect(call).toHaveBeenCalledTimes(1);
  watch.look({ bbox: [2.1, 41.3, 2.2, 41.4] });
  expect([call.mock.calls.length, note()]).toEqual([2, 'Loading traffic…']);
});

test('a route is sent coarse, and refreshed each minute with or without timers', async () => {
  const { watch, call } = await watchWith({}, ROUTE);
  expect(call.mock.calls[0][1].line.join(' ')).toBe('8.6,49.4 8.7,49.4');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(call).toHaveBeenCalledTimes(2);

  jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
  watch.look(ROUTE);
  watch.look(ROUTE);
  expect(call).toHaveBeenCalledTimes(3);

  watch.stop();
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(call).toHaveBeenCalledTimes(3);
});

test('a failed call is offline, and keeps the incidents that have not ended', async () => {
  const incidents = [{ id: 'works' }, { id: 'closure', endsAt: inMinutes(1.5) }];
  const { watch, call, note } = await watchWith({ incidents }, ROUTE);
  call.mockRejectedValue(new Error('No way through'));
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect([note(), watch.store.getState().incidents]).toEqual([
    'Traffic is offline',
    [{ id: 'works' }],
  ]);

  call.mockResolvedValue(answerOf({}));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(note()).toBe('Nothing reported on motorways');
});
