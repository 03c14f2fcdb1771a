import { gunzipSync, gzipSync } from 'node:zlib';
import { writeRouteGpx, writeTrackGpx } from '@tarnway/core/gpx/writeGpx';
import { finishJob } from '@tarnway/core/jobs/runInSlices';
import fc from 'fast-check';
import { z } from 'zod';
import { binaryAttachment } from '../../services/dataOwners';
import { backupRig, trackNamed } from '../../tests/support/backupRig';
import { damaged } from '../../tests/support/damagedText.mjs';
import { memoryDrivers } from '../../tests/support/memoryDrivers.mjs';
import { restoreBackup } from './restoreBackup';
import { backupOutcome, restoreOutcome } from './words';
import { writeBackup } from './writeBackup';

const HUT = { id: 'hut', name: 'Hütte\n"山" 🏔', shape: 'point', coords: [[9.5, 47.1]] };

const pointsOf = (length) => Array.from({ length }, (_, i) => ({ lat: Math.sin(i), lon: i / 99 }));
const newPhone = () => backupRig(memoryDrivers());
const namesIn = ({ store }) => [...store.getState().records.values()].map(({ name }) => name);
const diskOf = ({ drivers }) => [[...drivers.values], [...drivers.texts]];
const edited = (bytes, from, to) => gzipSync(gunzipSync(bytes).toString().replace(from, to));

const routeTo = (lat, updatedAt) => ({
  id: 'tour',
  name: 'Tour',
  activity: 'hike',
  distanceM: lat,
  createdAt: '2027-01-01T08:00:00Z',
  updatedAt,
  geometry: [
    [9, 47, null],
    [9, lat, 500],
  ],
});

async function usedPhone(pointCount = 20) {
  const phone = await newPhone();
  await phone.tracks.put([
    trackNamed('Ridge', pointsOf(pointCount)),
    trackNamed('Lake', pointsOf(3)),
  ]);
  await phone.bookmarks.put([HUT]);
  phone.settings.setState({ units: 'imperial', displayName: 'Zoë' });
  return phone;
}

async function backUp(phone) {
  const chunks = [];
  const written = await writeBackup(phone, (chunk) => chunks.push(chunk));
  return { bytes: Buffer.concat(chunks), ...backupOutcome(written) };
}

async function restore(phone, bytes, { size = bytes.length, ...options } = {}) {
  const readRange = async (start, length) => bytes.subarray(start, start + length);
  return restoreOutcome(await restoreBackup(phone, { size, readRange }, options)).text;
}

// A backup holds its date, and its bytes must be the same in every run.
jest.spyOn(Date.prototype, 'toISOString').mockReturnValue('2027-06-21T08:00:00.000Z');

test('a new phone gets everything but the device id, and twice is the same as once', async () => {
  const [old, phone] = [await usedPhone(3500), await newPhone()];
  const { bytes, text } = await backUp(old);
  expect(text).toMatch('It holds 2 tracks, 1 bookmark and your settings.');
  expect(gunzipSync(bytes).toString()).not.toMatch('deviceId');

  expect(await restore(phone, bytes)).toBe('Added 2 tracks, 1 bookmark and 2 settings.');
  const restarted = await backupRig(phone.drivers);
  expect((await restarted.tracks.open('Ridge')).segments).toEqual([pointsOf(3500)]);
  expect(namesIn(restarted.bookmarks)).toEqual([HUT.name]);
  expect(restarted.settings.getState()).toMatchObject({ units: 'imperial', displayName: 'Zoë' });

  const before = diskOf(phone);
  expect(await restore(restarted, bytes)).toMatch('already here');
  expect(diskOf(phone)).toEqual(before);
});

test('work done since the backup stays, even a setting put back to its default', async () => {
  const phone = await usedPhone();
  const { bytes } = await backUp(phone);
  await phone.tracks.amend('Ridge', { name: 'North ridge' });
  await phone.tracks.remove(['Lake']);
  phone.settings.setState({ units: 'metric', displayName: undefined });

  expect(await restore(phone, bytes)).toBe('Added 1 track. Skipped 2 items that you already have.');
  expect(namesIn(phone.tracks)).toEqual(['North ridge', 'Lake']);
  expect(phone.settings.getState()).toMatchObject({ units: 'metric', displayName: undefined });
});

test('a later version of a route is added beside it, once, and an earlier one is not', async () => {
  const [stale, fresh] = [await newPhone(), await newPhone()];
  await stale.routes.put([routeTo(48, '2027-02-01T08:00:00Z')]);
  await fresh.routes.put([routeTo(49, '2027-03-01T08:00:00Z')]);
  expect(await restore(fresh, (await backUp(stale)).bytes)).toMatch('already here');

  const { bytes } = await backUp(fresh);
  expect(await restore(stale, bytes)).toMatch('a later version of 1 route, so you now have both');
  expect(await restore(stale, bytes)).toMatch('already here');
  const both = await Promise.all(
    [...stale.routes.store.getState().records.keys()].map(stale.routes.open),
  );
  expect(both.map(({ geometry }) => geometry[1][1])).toEqual([48, 49]);
  expect(await restore(fresh, (await backUp(stale)).bytes)).toMatch('already here');
});

test('damage under a right checksum is refused, or leaves only lines that can be exported', async () => {
  const old = await newPhone();
  await old.routes.put([routeTo(48, '2027-02-01T08:00:00Z')]);
  await old.tracks.put([
    trackNamed('Lake', [{ lat: 1, lon: 2, ele: 3, t: '2027-01-01T08:00:00Z' }]),
  ]);
  const files = damaged(gunzipSync((await backUp(old)).bytes).toString(), [
    '"5"',
    ',"t":5',
    ',"ele":"5"',
  ]);
  async function restoresOrRefuses(text) {
    const phone = await newPhone();
    const before = diskOf(phone);
    const error = await restore(phone, gzipSync(text)).then(
      () => null,
      (thrown) => thrown,
    );
    if (error) expect([error.name, diskOf(phone)]).toEqual(['BackupError', before]);
    for (const [lines, write] of [
      [phone.routes, writeRouteGpx],
      [phone.tracks, writeTrackGpx],
    ]) {
      for (const id of lines.store.getState().records.keys())
        finishJob(write(await lines.open(id), () => {}));
    }
  }
  await fc.assert(fc.asyncProperty(files, restoresOrRefuses), { seed: 3, numRuns: 400 });
});

test('the same track under another id is no duplicate, and a namesake is not lost', async () => {
  const phone = await newPhone();
  await phone.tracks.put([
    { ...trackNamed('Lake', pointsOf(3)), id: 'same' },
    { ...trackNamed('Ridge', pointsOf(7)), id: 'namesake' },
  ]);
  await restore(phone, (await backUp(await usedPhone())).bytes);
  expect(namesIn(phone.tracks)).toEqual(['Lake', 'Ridge', 'Ridge']);
});

test.each([
  ['an empty file', 'empty', () => Buffer.alloc(0)],
  ['a GPX file', 'foreign', () => Buffer.from('<gpx></gpx>')],
  ['another gzip file', 'foreign', () => gzipSync('<gpx>\n</gpx>')],
  ['another gzip file of one line', 'foreign', () => gzipSync('<gpx></gpx>')],
  ['half a file', 'cutOff', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['a later format', 'newer', (bytes) => edited(bytes, '"format":1', '"format":2')],
  ['an unknown kind', 'newer', (bytes) => edited(bytes, '"bookmarks"', '"caves"')],
  ['an unknown setting value', 'damaged', (bytes) => edited(bytes, 'imperial', 'cubits')],
  ['a bad date', 'damaged', (bytes) => edited(bytes, '2027-01-01T08', 'soon')],
  ['a point off the earth', 'damaged', (bytes) => edited(bytes, '"lat":0,', '"lat":91,')],
  ['a point with no latitude', 'damaged', (bytes) => edited(bytes, '"lat":0,', '"lat":null,')],
  ['a missing point', 'damaged', (bytes) => edited(bytes, '{"lat":0,"lon":0},', '')],
  ['an endless line', 'itemTooLarge', (bytes) => edited(bytes, 'Lake', 'a'.repeat(17e6))],
])('%s is refused as %s, and changes nothing', async (_, code, spoil) => {
  const phone = await newPhone();
  const before = diskOf(phone);
  const { bytes } = await backUp(await usedPhone());
  await expect(restore(phone, spoil(bytes))).rejects.toMatchObject({ code });
  expect(diskOf(phone)).toEqual(before);
});

test('a file that is cut or changed at any byte is refused, and changes nothing', async () => {
  const phone = await newPhone();
  const before = diskOf(phone);
  const { bytes } = await backUp(await usedPhone(2));
  const codeOf = (spoilt) => restore(phone, spoilt).catch((error) => error.code);
  // Gzip's own header and its last few bytes say nothing about the content.
  for (let at = 10; at < bytes.length - 20; at++) {
    expect(await codeOf(bytes.subarray(0, at))).toMatch(/^(cutOff|damaged)$/);
    const flipped = bytes.map((byte, index) => (index === at ? ~byte : byte));
    expect(['damaged', 'cutOff', 'foreign']).toContain(await codeOf(flipped));
  }
  expect(await codeOf(bytes.subarray(0, -1))).toMatch(/damaged|cutOff/);
  expect(diskOf(phone)).toEqual(before);
});

test('a file over the limit is refused by its size', async () => {
  const phone = await usedPhone();
  const restoring = restore(phone, (await backUp(phone)).bytes, { size: 1e9 + 1 });
  await expect(restoring).rejects.toThrow('at most 1 GB');
});

test.each(['cancel', 'full disk', 'full key store'])(
  'a %s leaves nothing behind',
  async (cause) => {
    const phone = await newPhone();
    const before = diskOf(phone);
    const { files, keyValue } = phone.drivers;
    const running = new AbortController();
    const { append } = files;
    let writeCount = 0;
    files.append = async (...args) => {
      await append(...args);
      if (++writeCount < 3) return;
      if (cause === 'cancel') running.abort();
      if (cause === 'full disk') throw new Error('No space left');
    };
    if (cause === 'full key store')
      keyValue.write = () => Promise.reject(new Error('No space left'));

    const { bytes } = await backUp(await usedPhone());
    const restoring = restore(phone, bytes, { signal: running.signal });
    await expect(restoring).rejects.toThrow(cause === 'cancel' ? 'Cancelled' : 'No space');
    expect(diskOf(phone)).toEqual(before);
  },
);

test('a backup cannot choose where a file is written', async () => {
  const phone = await newPhone();
  const { bytes } = await backUp(await usedPhone());
  await restore(phone, edited(bytes, /"file":"/g, '"file":"../recording/'));
  const ownName = expect.stringMatching(/^tracks\/id\d+\.jsonl$/);
  expect([...phone.drivers.texts.keys()]).toEqual([ownName, ownName]);
});

test('what cannot be read is reported by a backup, and not overwritten by a restore', async () => {
  const old = await usedPhone();
  const { bytes } = await backUp(old);
  const { values, texts } = old.drivers;
  values.set('tarnway/bookmarks/hut', '{"form');
  texts.set([...texts.keys()][0], '{"form');
  const phone = await backupRig(old.drivers);

  const gappy = await backUp(phone);
  expect(gappy.text).toMatch('It holds 1 track and your settings. It lacks 2 items');
  expect(await restore(await newPhone(), gappy.bytes)).toMatch('Added 1 track');

  await restore(phone, bytes);
  await restore(phone, bytes);
  expect(namesIn(phone.bookmarks)).toEqual([HUT.name]);
  expect(values.get('tarnway/bookmarks/hut')).toBe('{"form');
});

test('a library that failed to load is not backed up as an empty one', async () => {
  const { drivers } = await usedPhone();
  drivers.keyValue.readMany = () => Promise.reject(new Error('Locked'));
  await expect(backUp(await backupRig(drivers))).rejects.toThrow('could not be read');
});

test('an image comes back byte for byte, and a record without one comes back too', async () => {
  async function phoneWith(images) {
    const phone = await newPhone();
    const collection = phone.storage.collection('images', z.object({ id: z.string() }));
    await collection.put(Object.keys(images).map((id) => ({ id })));
    const attachment = binaryAttachment({
      read: ({ id }) => images[id],
      write(record, bytes) {
        images[record.id] = bytes;
        return record;
      },
    });
    return {
      ...phone,
      dataOwners: [{ backup: { name: 'images', noun: [], collection, attachment } }],
    };
  }
  const queued = Uint8Array.from({ length: 50_000 }, (_, i) => (i * i) % 257);
  const restored = {};
  const { bytes } = await backUp(await phoneWith({ queued, published: null }));
  await restore(await phoneWith(restored), bytes);
  expect(Buffer.compare(restored.queued, queued)).toBe(0);
  expect(restored.published).toBeNull();
});
