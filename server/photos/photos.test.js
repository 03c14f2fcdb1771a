import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pino from 'pino';
import sharp from 'sharp';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { PHOTO_FIELDS, photoClient, photoForm } from '../../tests/support/photoClient.mjs';
import { samplePath, withoutSampleData } from '../../tests/support/sampleData.mjs';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { serveTestRegion } from '../../tests/support/testRegion.mjs';
import { openPhotoStore } from './openPhotoStore.js';

const logLines = [];
const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
const server = await serveTestRegion({ ...VILLAGE, logger });
const { upload, list, remove } = photoClient(server.url);
const folder = path.join(server.dataDir, 'photos');

const plain = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });
const JPEG = await plain(40, 30).jpeg().toBuffer();

const publish = async (image, fields) => (await upload(image, fields)).json();
const imageAt = async (url) => sharp(await (await fetch(url)).arrayBuffer());
const pendingFiles = () => readdirSync(path.join(folder, 'pending'));

async function assertRefused(call, status, reason) {
  const response = await call;
  assert.equal(response.status, status);
  assert.match((await response.json()).error.message, reason);
}

// Whatever a test did, deleting the listed photos must leave no file behind.
afterEach(async () => {
  for (const { remoteId } of await list()) assert.equal((await remove(remoteId)).status, 204);
  const jpegs = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.jpg'));
  assert.deepEqual([...jpegs, ...pendingFiles()], []);
});
after(server.close);

test('a photo is listed in its box, with its text as it was typed', async () => {
  const caption = `<b>Hütte</b> "'; --\n${'🏔'.repeat(260)}`;
  const takenAt = '2026-07-25T16:34+02:00';
  const answer = await publish(JPEG, { caption: ` ${caption}\n`, takenAt });
  const [{ createdAt, ...photo }] = await list('9.4,47.4,9.6,47.6');
  assert.deepEqual(photo, {
    ...answer,
    width: 40,
    height: 30,
    lat: 47.5,
    lon: 9.5,
    caption,
    category: 'viewpoint',
    authorName: 'Mara',
    takenAt: '2026-07-25T14:34:00.000Z',
    count: 1,
  });
  assert.equal(new Date(createdAt).toISOString(), createdAt);
  assert.deepEqual(await list('9.6,47.4,9.7,47.6'), []);
});

test('only the author can delete, and the author’s id is never listed, stored or logged', async () => {
  const { remoteId, url } = await publish(JPEG);
  await assertRefused(remove(remoteId, 'someone-else'), 403, /Only its author/);
  await assertRefused(remove(remoteId, ''), 400, /X-Device-Id header/);
  const stored = ['photos.sqlite', 'photos.sqlite-wal'].map((name) =>
    readFileSync(path.join(folder, name)),
  );
  const everything = [JSON.stringify(await list()), ...stored, ...logLines].join();
  assert.ok(everything.includes('/photos/:id') && !everything.includes(PHOTO_FIELDS.deviceId));

  assert.equal((await (await server.get(`/photos/${remoteId}`)).json()).url, url);
  assert.equal((await remove(remoteId)).status, 204);
  await assertRefused(fetch(url), 404, /no longer/);
  await assertRefused(server.get(`/photos/${remoteId}`), 404, /no longer/);
  await assertRefused(remove(remoteId), 404, /no longer/);
});

test('an image is stored upright, within 2,560 px, with no metadata and with a thumbnail', async () => {
  const tagged = plain(3000, 300)
    .withExif({ IFD0: { Artist: 'Mara Muster' } })
    .withMetadata({ orientation: 6 });
  const { url, thumbnailUrl } = await publish(await tagged.jpeg().toBuffer());
  for (const [address, size] of [
    [url, [256, 2560]],
    [thumbnailUrl, [256, 256]],
  ]) {
    const { width, height, format, exif, icc } = await (await imageAt(address)).metadata();
    assert.deepEqual([width, height, format, exif, icc], [...size, 'jpeg', undefined, undefined]);
  }
  const clear = await publish(await plain(8, 8, '#0000').png().toBuffer());
  assert.equal((await (await imageAt(clear.url)).raw().toBuffer())[0], 255);
});

test('a colour looks the same whichever profile it came with', async () => {
  const rust = { r: 200, g: 60, b: 30 };
  for (const profile of ['srgb', 'p3']) {
    const image = await plain(16, 16, rust).withIccProfile(profile).jpeg().toBuffer();
    const stored = await (await imageAt((await publish(image)).url)).raw().toBuffer();
    Object.values(rust).forEach((level, channel) => assertNear(stored[channel], level, 3));
  }
});

test('real photos come out upright and anonymous', { skip: withoutSampleData }, async () => {
  const read = (name) => readFileSync(samplePath('photos', name));
  const rotated = read('nogps-rotated6-labelled.jpg');
  const stored = await imageAt((await publish(rotated)).url);
  const { width, height } = await stored.metadata();
  assert.deepEqual([width, height], [1800, 1200]);
  const gist = (image) => image.resize(12, 8).greyscale().raw().toBuffer();
  const upright = await gist(sharp(rotated).rotate(90));
  const unmirrored = await imageAt((await publish(read('nogps-mirrored5-labelled.jpg'))).url);
  for (const ours of [await gist(stored), await gist(unmirrored)]) {
    assert.ok(ours.every((shade, index) => Math.abs(shade - upright[index]) < 8));
  }

  const owned = read('west-canon-yosemite.jpg');
  assert.ok((await sharp(owned).metadata()).exif);
  const { exif, xmp, iptc, comments } = await (
    await imageAt((await publish(owned)).url)
  ).metadata();
  assert.equal(exif ?? xmp ?? iptc ?? comments, undefined);
  for (const name of ['ne-iphone7-4032px.heic', 'west-iphone11-portrait.heic']) {
    await assertRefused(upload(read(name)), 415, /HEIC.*Convert it to JPEG/);
  }
});

test('a repeated clientId gives the same photo, even at once, but not from another device', async () => {
  const send = (fields) => publish(JPEG, { clientId: 'repeated', ...fields });
  const answers = [...(await Promise.all([send(), send(), send()])), await send()];
  assert.equal(new Set(answers.map(({ remoteId }) => remoteId)).size, 1);
  assert.equal((await list()).length, 1);
  const other = await send({ deviceId: 'other phone ' });
  assert.notEqual(other.remoteId, answers[0].remoteId);
  await remove(other.remoteId, 'other phone ');
});

test('a photo deleted by its clientId stays deleted, whichever call arrives first', async () => {
  await upload(JPEG, { clientId: 'answer-lost' });
  assert.equal((await remove('answer-lost')).status, 204);
  await remove('overtaken');
  for (const clientId of ['answer-lost', 'overtaken']) {
    await assertRefused(upload(JPEG, { clientId }), 410, /was deleted/);
  }
});

test('a wrong field is refused by its name', async () => {
  const wrong = [
    ['caption', 'x'.repeat(281)],
    ['caption', 'x'.repeat(5000)],
    ['category', 'selfie'],
    ['displayName', '  '],
    ['deviceId', undefined],
    ['lat', '91'],
    ['lon', ''],
    ['takenAt', 'yesterday'],
  ];
  for (const [name, value] of wrong) {
    await assertRefused(upload(JPEG, { [name]: value }), 400, new RegExp(`^${name}: `));
  }
  await assertRefused(upload(null), 400, /file as “image”/);
  await assertRefused(server.post('/photos', PHOTO_FIELDS), 400, /multipart/);
  await assertRefused(server.get('/photos?bbox=1,2,3,4&page=0'), 400, /^page: /);
  assert.deepEqual(await list(), []);
});

test('what is no usable image is refused with the reason', async () => {
  const whole = await plain(800, 600).jpeg().toBuffer();
  const vast = Buffer.from(whole);
  const sizeAt = vast.indexOf('ffc0', 'hex') + 5;
  vast.fill(0x40, sizeAt, sizeAt + 4);
  await assertRefused(upload(vast), 413, /25 megapixels/);
  await assertRefused(upload(whole.subarray(0, whole.length / 2)), 422, /damaged or cut short/);
  await assertRefused(upload(Buffer.alloc(0)), 415, /not a JPEG/);
  await assertRefused(upload('<svg width="1" height="1"/>'), 415, /not a JPEG/);
  await assertRefused(upload('\0\0\0\x18ftypheic'), 415, /HEIC/);
  for (const extra of [1, 2 ** 20]) {
    await assertRefused(upload(Buffer.alloc(20 * 2 ** 20 + extra)), 413, /over 20 MB/);
  }
});

test('an upload that is cut off leaves no file', { timeout: 60_000 }, async () => {
  const form = new Response(photoForm(Buffer.alloc(200_000)));
  const call = request(`${server.url}/photos`, {
    method: 'POST',
    headers: Object.fromEntries(form.headers),
  });
  call.write(Buffer.from(await form.arrayBuffer(), 0, 100_000));
  while (pendingFiles().length === 0) await sleep(5);
  await once(call.destroy(), 'error');
  while (pendingFiles().length > 0) await sleep(5);
  assert.deepEqual(await list(), []);
});

test('a second server, started by mistake, harms no upload that is being stored', async (t) => {
  const { writeFile } = fs;
  t.mock.method(fs, 'writeFile', async (...args) => {
    await writeFile(...args);
    const second = openPhotoStore(folder);
    second.recover();
    second.close();
  });
  const { url } = await publish(JPEG);
  assert.equal((await (await imageAt(url)).metadata()).width, 40);
});

test('a full disk is named, and photos can still be deleted', async (t) => {
  const { remoteId } = await publish(JPEG);
  const noSpace = Object.assign(new Error('no space'), { code: 'ENOSPC' });
  t.mock.method(fs, 'writeFile').mock.mockImplementationOnce(() => Promise.reject(noSpace), 1);
  await assertRefused(upload(JPEG), 507, /disk is full/);
  t.mock.method(fs, 'statfs', async () => ({ bavail: 100, bsize: 4096 }));
  await assertRefused(upload(JPEG), 507, /disk is full/);
  assert.equal((await remove(remoteId)).status, 204);
  assert.deepEqual(await list(), []);
});

test('of a burst, three are decoded, 64 wait, and the rest are told to come back', async (t) => {
  const decoder = new EventEmitter();
  const released = once(decoder, 'go');
  t.mock.method(sharp.prototype, 'toBuffer', async () => {
    await released;
    throw new Error('Unreadable');
  });
  const calls = Array.from({ length: 68 }, () => upload(JPEG));
  await assertRefused(Promise.race(calls), 503, /busy/);
  decoder.emit('go');
  const statuses = (await Promise.all(calls)).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(67).fill(422), 503]);
});

test('behind a trusted proxy, a photo’s address is the public one', async (t) => {
  const hidden = await serveTestRegion({ ...VILLAGE, env: { TRUSTED_PROXIES: '1' } });
  t.after(hidden.close);
  const headers = { 'X-Forwarded-Proto': 'https', 'X-Forwarded-Host': 'maps.example' };
  const answer = await fetch(`${hidden.url}/photos`, {
    method: 'POST',
    headers,
    body: photoForm(JPEG),
  });
  const { remoteId, url } = await answer.json();
  assert.equal(url, `https://maps.example/photos/${remoteId}/image.jpg`);
});

test('uploads have a tighter rate limit than other calls', async (t) => {
  const limited = await serveTestRegion({ ...VILLAGE, env: { RATE_LIMIT_PER_MINUTE: '20' } });
  t.after(limited.close);
  const client = photoClient(limited.url);
  await client.upload(JPEG);
  await assertRefused(client.upload(JPEG), 429, /Too many/);
  assert.equal((await client.list()).length, 1);
});

test('a replica takes no photo and writes nothing', async (t) => {
  const replica = await serveTestRegion({ ...VILLAGE, env: { SERVE_PHOTOS: 'false' } });
  t.after(replica.close);
  await assertRefused(photoClient(replica.url).upload(JPEG), 404, /no such endpoint/);
  assert.ok(!readdirSync(replica.dataDir).includes('photos'));
});
