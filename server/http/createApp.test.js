import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { bboxRing } from '@tarnway/core/geo/bbox';
import pino from 'pino';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';

const logLines = [];
let server;

before(async () => {
  server = await serveTestRegion({
    ...VILLAGE,
    heightAt: (lon) => (lon - 9) * 1200,
    logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }),
  });
});
after(() => server.close());

async function refusal(answer) {
  const response = await answer;
  return { status: response.status, ...(await response.json()).error };
}

const postText = (body, type = 'application/json') =>
  fetch(`${server.url}/elevation`, { method: 'POST', headers: { 'Content-Type': type }, body });

test('/health answers 204', async () => {
  assert.equal((await server.get('/health')).status, 204);
});

test('/region describes the import', async () => {
  const { version, ...info } = await (await server.get('/region')).json();
  assert.match(version, /^\w+$/);
  assert.deepEqual(info, {
    name: 'Test Region',
    bbox: VILLAGE.bbox,
    outline: [[bboxRing(VILLAGE.bbox)]],
    center: { lat: 47.5, lon: 9.5 },
    attribution: '© OpenStreetMap contributors',
    terrainResolutionM: 90,
  });
});

test('/elevation interpolates, and answers null beyond the terrain', async () => {
  const points = [
    [9.5, 47.5],
    [9.50025, 47.5, 12],
    [20, 20],
  ];
  const answer = await (await server.post('/elevation', { points })).json();
  assert.deepEqual(answer, { heights: [600, 600.3, null] });
});

test('/elevation takes 10,000 points and no more', async () => {
  const points = Array(10_001).fill([9.512345678901234, 47.512345678901234]);
  const response = await server.post('/elevation', { points: points.slice(1) });
  assert.equal((await response.json()).heights.length, 10_000);
  assert.equal(response.headers.get('content-encoding'), 'gzip');
  assert.match((await refusal(server.post('/elevation', { points }))).message, /at most 10000/);
});

test('a refusal names the field at fault', async () => {
  const { status, code, message } = await refusal(postText('{"points": [[9, 47], [9, 91]]}'));
  assert.deepEqual([status, code], [400, 'invalidRequest']);
  assert.match(message, /^points\[1\]\[1\]: /);
});

for (const [fault, send, status, code] of [
  ['an unknown path', () => server.get('/nothing'), 404, 'notFound'],
  ['broken JSON', () => postText('{"points": ['), 400, 'invalidJson'],
  ['a body that is not JSON', () => postText('points', 'text/plain'), 400, 'invalidRequest'],
  ['a body over the limit', () => postText(`["${'x'.repeat(2 ** 20)}"]`), 413, 'tooLarge'],
]) {
  test(`${fault} is refused as JSON`, async () => {
    const answer = await refusal(send());
    assert.deepEqual([answer.status, answer.code], [status, code]);
  });
}

test('a page on another origin may read answers and send JSON', async () => {
  const { headers } = await server.get('/region');
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.equal(headers.get('cross-origin-resource-policy'), 'cross-origin');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  const preflight = await fetch(`${server.url}/elevation`, {
    method: 'OPTIONS',
    headers: { 'Access-Control-Request-Headers': 'content-type' },
  });
  assert.equal(preflight.headers.get('access-control-allow-headers'), 'content-type');
});

test('the log names routes, but no position or query', async () => {
  await server.get('/search?q=secret&near=9.54321,47.54321');
  await server.get('/secret/47.54321');
  await postText('{"secret": 47.54321');
  await server.get('/region');
  await server.get('/health');
  const log = logLines.join('');
  assert.match(log, /"route":"\/region","status":200/);
  assert.doesNotMatch(log, /secret|\.54321/);
});

test('each client behind a proxy has its own rate limit, which spares /health', async (t) => {
  const env = { RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES: '1' };
  const { url, close } = await serveTestRegion({ ...VILLAGE, env });
  t.after(close);
  const get = (route, client) => fetch(url + route, { headers: { 'X-Forwarded-For': client } });
  await get('/region', '192.0.2.1');
  await get('/region', '192.0.2.1');
  const third = await get('/region', '192.0.2.1');
  assert.ok(third.headers.get('retry-after') > 0);
  assert.equal((await refusal(third)).code, 'rateLimited');
  assert.equal((await get('/health', '192.0.2.1')).status, 204);
  assert.equal((await get('/region', '192.0.2.2')).status, 200);
});

test('an unexpected fault is logged, and answered without its cause', async (t) => {
  const lines = [];
  const logger = pino({}, { write: (line) => lines.push(line) });
  const broken = await serveTestRegion({ ...VILLAGE, logger });
  t.after(broken.close);
  broken.region.close();
  const { status, code, message } = await refusal(broken.get('/search?q=oberau'));
  assert.deepEqual([status, code], [500, 'internal']);
  assert.doesNotMatch(message, /database/);
  assert.match(lines.join(''), /"route":"\/search","error":"TypeError".*nameIndex\.js:\d+/);
});

test('a fault that quotes the request is logged without its words', async (t) => {
  t.mock.method(server.region.terrain, 'heightAt', (lon, lat) => {
    throw new RangeError(`No height\n    at ${lon}, ${lat}`);
  });
  assert.equal((await postText('{"points": [[9.54321, 47.54321]]}')).status, 500);
  assert.match(logLines.join(''), /"error":"RangeError".*regionRouter\.js/);
  assert.doesNotMatch(logLines.join(''), /\.54321/);
});
