import { QueryObserver } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { memoryDrivers } from '../tests/support/memoryDrivers.mjs';
import { createApi, TIMEOUT_MS } from './api';
import { createConnection, isOffline } from './connection';
import { createQueries } from './queries';
import { createServerOrArea, PATIENCE_MS } from './serverOrArea';
import { createKeptAnswers } from './storage/keptAnswers';

jest.useFakeTimers();

/** The area can answer `/inside`. With a weak signal, calls time out, and fail as on Android. */
function startApp() {
  const signal = { isWeak: true };
  axios.defaults.adapter = async (config) => {
    const getsThrough = !signal.isWeak || config.url === signal.letsThrough;
    if (getsThrough) return { status: 200, data: '["server"]', headers: {}, config };
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  const connection = createConnection({ watch() {} });
  const queries = createQueries(connection);
  const api = createServerOrArea({
    server: createApi({ baseUrl: 'http://localhost', connection }),
    askAreas: async (url) => (url === '/inside' ? ['area'] : null),
    connection,
    queries,
  });
  return { api, queries, signal, isOffline: () => isOffline(connection.getState()) };
}

/** What a call has come to after a while: its answer, its error's code, or `pending`. */
async function outcomeAfter(ms, call) {
  let outcome = 'pending';
  call.then(
    ([answer]) => (outcome = answer),
    ({ code }) => (outcome = code),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}

test('only the first call on a weak signal waits for its timeout', async () => {
  const { api } = startApp();
  expect(await outcomeAfter(TIMEOUT_MS, api.get('/inside'))).toBe('area');
  expect(await outcomeAfter(0, api.post('/inside', {}))).toBe('area');
  expect(await outcomeAfter(PATIENCE_MS, api.get('/outside'))).toBe('offline');
});

test('a weak signal that lets the probe through does not cost another timeout', async () => {
  const { api, signal, ...app } = startApp();
  signal.letsThrough = '/health';
  await outcomeAfter(TIMEOUT_MS + 30_000, api.get('/inside'));
  expect(app.isOffline()).toBe(false);
  expect(await outcomeAfter(PATIENCE_MS, api.get('/inside'))).toBe('area');
});

test('a call that no area can answer reaches a server that is back', async () => {
  const { api, signal } = startApp();
  await outcomeAfter(TIMEOUT_MS, api.get('/outside'));
  signal.isWeak = false;
  expect(await outcomeAfter(0, api.get('/outside'))).toBe('server');
});

test('with no screen and no call, the server is found again, and replaces the area’s answers', async () => {
  const app = startApp();
  const shown = new QueryObserver(app.queries, {
    queryKey: ['inside'],
    queryFn: () => app.api.get('/inside'),
    staleTime: Infinity,
  });
  shown.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(3600_000);
  expect([shown.getCurrentResult().data, app.isOffline()]).toEqual([['area'], true]);
  app.signal.isWeak = false;
  await jest.advanceTimersByTimeAsync(60_000);
  expect([shown.getCurrentResult().data, app.isOffline()]).toEqual([['server'], false]);
});

test('an area’s answer is never kept, nor put before one that the server gave', async () => {
  const { api, signal } = startApp();
  const { files, texts } = memoryDrivers();
  const kept = createKeptAnswers({ files, folder: 'pois', limit: 5 });
  const load = (version) =>
    outcomeAfter(
      2 * TIMEOUT_MS,
      kept.load('cell', version, () => api.get('/inside')),
    );
  expect([await load('v1'), texts.size]).toEqual(['area', 0]);
  signal.isWeak = false;
  await jest.advanceTimersByTimeAsync(60_000);
  expect([await load('v1'), texts.size]).toEqual(['server', 1]);
  signal.isWeak = true;
  expect(await load('v2')).toBe('server');
});
