import { ApiError } from '../services/api';
import { startPhotos } from '../tests/phone/support/photoRig';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const ACCEPTED = {
  status: 200,
  body: '{"remoteId":"r1","url":"https://maps.example/photos/r1/image.jpg"}',
};
const standStill = (ms) => jest.advanceTimersByTimeAsync(ms);
const refusal = (status) => ({ status, body: '{"error":{"message":"Not now."}}' });

async function withUploadRunning() {
  const rig = await startPhotos();
  await rig.add();
  return rig;
}

test('a photo waits offline, shows its progress, and once published gives up its file', async () => {
  const rig = await startPhotos();
  await rig.setNetwork(false);
  await rig.add();
  await rig.clock.pass(1e9);
  expect(rig.list()).toMatchObject([{ status: 'queued', attempts: 0 }]);
  expect([...rig.phone.values.values()].join()).not.toMatch('file:');

  await rig.setNetwork(true);
  rig.uploads[0].onProgress(0.5);
  expect(rig.photos.queue.getState().sending.share).toBe(0.5);
  await rig.answer(ACCEPTED);
  expect(rig.list()).toMatchObject([{ status: 'published', remoteId: 'r1' }]);
  expect([rig.uploads.length, rig.phone.images.size]).toEqual([1, 0]);
});

test('five retries come after 30 s, doubling; then it fails until the user retries', async () => {
  const rig = await withUploadRunning();
  for (const [index, waitS] of [30, 60, 120, 240, 480].entries()) {
    await rig.answer(refusal(503));
    await rig.clock.pass(waitS * 1000 - 1);
    expect(rig.uploads).toHaveLength(index + 1);
    await rig.clock.pass(1);
    expect(rig.uploads).toHaveLength(index + 2);
  }
  await rig.answer(refusal(503));
  await rig.clock.pass(1e9);
  expect(rig.list()).toMatchObject([{ status: 'failed', attempts: 6 }]);

  await rig.retry();
  await rig.answer(ACCEPTED);
  expect(rig.list()[0].status).toBe('published');
  expect(new Set(rig.uploads.map(({ fields }) => fields.clientId)).size).toBe(1);
});

test.each([
  [refusal(415), 'failed', 'Not now.'],
  [refusal(429), 'queued', 'Not now.'],
  [refusal(507), 'queued', 'Not now.'],
  [
    { status: 200, body: '<h1>Sign in to the Wi-Fi</h1>' },
    'queued',
    'The server can’t be reached.',
  ],
])('after the answer %j a photo is %s', async (answer, status, trouble) => {
  const rig = await withUploadRunning();
  await rig.answer(answer);
  expect(rig.list()).toMatchObject([{ status, trouble, attempts: 1 }]);
  expect(rig.phone.images.size).toBe(1);
});

test('a slow upload goes on, and one that stands still for 10 s lets the next photo pass', async () => {
  const rig = await withUploadRunning();
  await rig.add();
  for (const share of [0.1, 0.2, 0.3]) {
    await standStill(9999);
    rig.uploads[0].onProgress(share);
  }
  expect(rig.uploads).toHaveLength(1);
  await standStill(10_000);
  await rig.answer(ACCEPTED);
  expect(rig.list()).toMatchObject([{ status: 'queued', attempts: 1 }, { status: 'published' }]);
});

test('an upload whose progress runs ahead of the network gets the time to catch up', async () => {
  const rig = await withUploadRunning();
  rig.uploads[0].onProgress(1, 50_000);
  await standStill(59_999);
  expect(rig.uploads[0].signal.aborted).toBe(false);
  await standStill(1);
  expect(rig.list()).toMatchObject([{ status: 'queued', attempts: 1 }]);
});

test('a new network ends the wait, and losing one uses up no attempt', async () => {
  const rig = await withUploadRunning();
  await rig.answer(refusal(503));
  for (let flaps = 0; flaps < 10; flaps++) {
    await rig.setNetwork(false);
    await rig.setNetwork(true);
  }
  expect(rig.uploads).toHaveLength(11);
  expect(rig.list()).toMatchObject([{ status: 'queued', attempts: 1 }]);
});

test('after a kill in mid-upload the same photo is sent again, and stray files go', async () => {
  const killed = await withUploadRunning();
  killed.phone.images.set('stray.jpg', []);
  const rig = await startPhotos(killed.phone);
  expect(rig.uploads[0].fields).toEqual(killed.uploads[0].fields);
  expect([...rig.phone.images.keys()]).toEqual([rig.list()[0].localUri]);
});

test('a full phone refuses a new photo whole, and loses none that is under way', async () => {
  const rig = await withUploadRunning();
  const write = jest.spyOn(rig.phone.keyValue, 'write').mockRejectedValue(new Error('Full'));
  await expect(rig.add()).rejects.toThrow('Full');
  await rig.answer(ACCEPTED);
  expect([rig.uploads.length, rig.phone.images.size]).toEqual([1, 1]);
  write.mockRestore();
  await rig.clock.pass(480_000);
  await rig.answer(ACCEPTED);
  expect(rig.list()).toMatchObject([{ status: 'published' }]);
});

test('a deletion waits for the network and is never given up, also across a restart', async () => {
  const rig = await withUploadRunning();
  await rig.answer(ACCEPTED);
  await rig.setNetwork(false);
  await rig.remove();
  rig.api.delete.mockRejectedValue(new ApiError({ code: 'notFound' }));
  await rig.setNetwork(true);
  for (let tries = 1; tries < 10; tries++) await rig.clock.pass(480_000);
  expect(rig.api.delete).toHaveBeenCalledTimes(10);

  const restarted = await startPhotos(rig.phone);
  const header = { 'X-Device-Id': rig.uploads[0].fields.deviceId };
  expect(restarted.api.delete.mock.calls).toEqual([['/photos/r1', header]]);
  expect(restarted.list()).toEqual([]);
});

test('deleting in mid-upload stops it, and tells the server in case it arrived', async () => {
  const rig = await withUploadRunning();
  const [{ signal, fields }] = rig.uploads;
  rig.api.delete.mockRejectedValue(new ApiError({ code: 'noSuchPhoto' }));
  await rig.remove();
  expect(signal.aborted).toBe(true);
  expect(rig.api.delete.mock.calls[0][0]).toBe(`/photos/${fields.clientId}`);
  expect([rig.list().length, rig.phone.images.size]).toEqual([0, 0]);
});

test('on another phone, a backup’s photos are still the user’s, and none uploads by itself', async () => {
  const old = await withUploadRunning();
  await old.answer(ACCEPTED);
  await old.add();
  const rig = await startPhotos();
  const { backup, published } = rig.photos.dataOwner;
  for (const photo of old.list()) {
    const lines = await old.photos.dataOwner.backup.attachment.read(photo);
    await backup.collection.put([await backup.attachment.write(photo, lines)]);
  }
  expect(rig.list()).toMatchObject([{ status: 'published' }, { status: 'failed' }]);
  expect([...rig.phone.images.values()].join()).toBe([...old.phone.images.values()].join());

  await rig.setNetwork(false);
  await expect(published.remove()).rejects.toThrow();
  expect(published.count()).toBe(1);
  await rig.setNetwork(true);
  await published.remove();
  expect(rig.api.delete).toHaveBeenCalledWith('/photos/r1', {
    'X-Device-Id': old.list()[0].deviceId,
  });
  expect([published.count(), rig.uploads.length]).toEqual([0, 0]);
});

test('erasing stops the upload under way, and leaves nothing', async () => {
  const rig = await withUploadRunning();
  await rig.add();
  await rig.photos.dataOwner.erase();
  await rig.answer(ACCEPTED);
  expect(rig.uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect([rig.list().length, rig.phone.images.size]).toEqual([0, 0]);
});

test('deleting all data takes back an upload that may have arrived unanswered', async () => {
  const rig = await withUploadRunning();
  await rig.photos.dataOwner.erase();
  const { clientId, deviceId } = rig.uploads[0].fields;
  expect(rig.api.delete.mock.calls).toEqual([[`/photos/${clientId}`, { 'X-Device-Id': deviceId }]]);
});
