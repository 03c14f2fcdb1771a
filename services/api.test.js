import axios, { AxiosError } from 'axios';
import { createApi } from './api';
import { createConnection, isOffline } from './connection';

function apiAnswering(status, data) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    requests.push(config);
    const response = { status, data, headers: {}, config };
    if (status >= 400) throw new AxiosError('Failed', null, config, null, response);
    return response;
  };
  const connection = createConnection({ watch() {} });
  const api = createApi({ baseUrl: 'http://localhost', connection });
  return { api, requests, isOffline: () => isOffline(connection.getState()) };
}

test('every call has the 10 s timeout', async () => {
  const { api, requests } = apiAnswering(200, '[1]');
  expect([await api.get('/a'), await api.post('/b', {})]).toEqual([[1], [1]]);
  expect(requests.map((request) => request.timeout)).toEqual([10_000, 10_000]);
});

test('bad input gets the server’s reason, and is not taken for being offline', async () => {
  const client = apiAnswering(400, '{"error":{"code":"tooLong","message":"Too long."}}');
  await expect(client.api.get('/a')).rejects.toMatchObject({
    code: 'tooLong',
    message: 'Too long.',
  });
  expect(client.isOffline()).toBe(false);
});

test.each([
  ['a 5xx', 503, '{"error":{"code":"busy"}}'],
  ['a proxy’s error page', 502, '<html>'],
  ['a Wi-Fi sign-in page', 200, '<html>'],
])('%s counts as offline', async (_, status, body) => {
  const client = apiAnswering(status, body);
  await expect(client.api.get('/a')).rejects.toMatchObject({ code: 'offline' });
  expect(client.isOffline()).toBe(true);
});

test('a cancelled call says nothing about the server', async () => {
  const client = apiAnswering(503, '');
  await expect(client.api.get('/a', { signal: AbortSignal.abort() })).rejects.toThrow('canceled');
  expect(client.isOffline()).toBe(false);
});
