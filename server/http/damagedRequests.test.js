// Every endpoint gets a sound request, and then many with a few words and signs of it changed.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { cellAt } from '@tarnway/core/areas/cells';
import fc from 'fast-check';
import { drawScene } from '../../dev/photos/drawScene.mjs';
import { damaged, damagedJson } from '../../tests/support/damagedText.mjs';
import { publication, situation } from '../../tests/support/datexText.mjs';
import { PHOTO_FIELDS, photoClient, photoForm } from '../../tests/support/photoClient.mjs';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { listenOnLoopback, serveTestRegion } from '../../tests/support/testRegion.mjs';

const RUNS = { seed: 11, numRuns: 30 };
const HANG_MS = 30_000;
const JUNK = [
  ...['%', '%00', '%ff', '%ED%A0%80', '%2e%2e%2f', '%22*', '[]', '[a]', '__proto__', 'toString'],
  ...['0', '-0', '90', '-180', '1e-320', '0x1f', '99999999999999999999', 'NaN', 'Infinity', '🏔'],
];

const feed = await listenOnLoopback((_request, response) =>
  response.end(publication(new Date().toISOString(), situation('a'))),
);
const server = await serveTestRegion({
  ...VILLAGE,
  heightAt: (lon) => (lon - 9) * 1200,
  env: { TRAFFIC_COUNTRIES: 'NL', TRAFFIC_URL_NL: feed.url },
});
after(() => Promise.all([server.close(), feed.close()]));

const JPEG = await drawScene({ width: 32, height: 24 }).jpeg().toBuffer();
const { remoteId } = await (await photoClient(server.url).upload(JPEG)).json();
const { version, center } = server.region.info;
const cells = [cellAt(center)];
const line = [[5.1, 52.1], [9.5, 47.5]]; // prettier-ignore

const PATHS = [
  '/health',
  '/region',
  '/tiles/slope/14/8624/5729',
  '/search?q=dorfstrasse+5+oberau&near=9.5,47.5',
  '/horizon?lat=47.5&lon=9.5&ele=700',
  `/pois?bbox=${VILLAGE.bbox}&category=peak,spring`,
  '/shapes?lat=47.5&lon=9.5',
  '/traffic?bbox=5,52,6,53',
  `/photos?bbox=${VILLAGE.bbox}&page=1`,
  '/photos/ID',
  '/photos/ID/thumbnail.jpg',
];

const BODIES = {
  '/route': {
    activity: 'hike',
    waypoints: [center, { lat: 47.5, lon: 9.505 }, { lat: 47.51, lon: 9.5, straight: true }],
    options: { maxSacScale: 4 },
  },
  '/elevation': { points: line },
  '/sunlight': { startAt: '2027-03-20T09:00:00+01:00', stops: [{ ...center, afterS: 60 }] },
  '/traffic': { line },
  '/areas/manifest': { cells, layers: [] },
  '/areas/file': { version, cells, name: 'graph', offset: 0 },
  '/areas/tiles': { version, layer: 'slope', tiles: ['14/8624/5729'] },
  '/photos/ID/reports': { reason: 'spam' },
};

/** Resolves to the status of an answer that is either a success or a clear refusal. */
async function send(path, request) {
  const url = `${server.url}/${path.replace('ID', remoteId).replace(/^\//, '')}`;
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(HANG_MS) });
  const text = await response.text();
  assert.ok(response.status < 500, text);
  if (response.status >= 400) assert.match(text, /^{"error":{"code":"\w+","message":".+"}}$/s);
  return response.status;
}

const post = (path, body, headers) =>
  send(path, { method: 'POST', body, headers: { 'Content-Type': 'application/json', ...headers } });

const survives = (inputs, call) =>
  fc.assert(
    fc.asyncProperty(inputs, async (input) => Boolean(await call(input))),
    RUNS,
  );

const damagedBytes = (bytes) =>
  damaged(bytes.toString('latin1')).map((text) => Buffer.from(text, 'latin1'));

for (const path of PATHS) {
  test(`GET ${path}`, async () => {
    assert.ok((await send(path)) < 300);
    await survives(damaged(path, JUNK), send);
  });
}

test('GET /shapes/:id', () => survives(damaged('way-1', JUNK), (id) => send(`/shapes/${id}`)));

for (const [path, body] of Object.entries(BODIES)) {
  test(`POST ${path}`, async () => {
    assert.ok((await post(path, JSON.stringify(body))) < 300);
    await survives(damagedJson(body), (text) => post(path, text));
  });
}

test('a packed body, and headers', async () => {
  const body = JSON.stringify(BODIES['/elevation']);
  await survives(damagedBytes(gzipSync(body)), (bytes) =>
    post('/elevation', bytes, { 'Content-Encoding': 'gzip' }),
  );
  const header = (text) => damaged(text).filter((value) => !/[\0\n]/.test(value));
  await survives(header('application/json; charset=utf-8'), (type) =>
    post('/elevation', body, { 'Content-Type': type }),
  );
  await survives(header('bytes=9999-99999'), (Range) =>
    send('/photos/ID/image.jpg', { headers: { Range } }),
  );
});

test('POST /photos, with a damaged form or image', async () => {
  const fields = { takenAt: '2026-06-01T10:00:00Z' };
  const form = new Response(photoForm('IMAGE', fields));
  const [, boundary] = form.headers.get('Content-Type').split('boundary=');
  const sound = (await form.text()).replaceAll(boundary, 'cut');
  const upload = (text, image = JPEG) =>
    post('/photos', Buffer.from(text.split('IMAGE').join(image.toString('latin1')), 'latin1'), {
      'Content-Type': 'multipart/form-data; boundary=cut',
    });
  assert.equal(await upload(sound), 200);
  await survives(damaged(sound, JUNK), upload);
  await survives(damagedBytes(JPEG), (image) => upload(sound, image));
});

test('a form whose field names ask for a vast array', async () => {
  const body = photoForm(JPEG, { 'a[4294967294]': 'x', 'a[b]': 'y' });
  assert.equal(await send('/photos', { method: 'POST', body }), 400);
});

test('DELETE /photos/:id', async () => {
  const request = { method: 'DELETE', headers: { 'X-Device-Id': PHOTO_FIELDS.deviceId } };
  await survives(damaged('photo-1', JUNK), (id) => send(`/photos/${id}`, request));
  assert.equal(await send('/photos/ID', request), 204);
});
