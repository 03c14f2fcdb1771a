// The real server process and `npm run photos`, as an operator meets them.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import sharp from 'sharp';
import { drawScene } from '../../dev/photos/drawScene.mjs';
import { photoClient } from '../../tests/support/photoClient.mjs';
import { startTarnway } from '../../tests/support/servers.mjs';
import { VILLAGE } from '../../tests/support/smallVillage.mjs';
import { importTestRegion, regionSources, tempFolder } from '../../tests/support/testRegion.mjs';
import { importRegion } from '../region/importRegion.js';

const JPEG = await drawScene({ width: 320, height: 240 }).jpeg().toBuffer();
const { dataDir: DATA_DIR, close: closeRegion } = await importTestRegion(VILLAGE);
closeRegion();

const jpegCount = (folder) =>
  readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.jpg')).length;

test('kills during uploads, and a new import, lose no acknowledged photo and leave no stray file', async (t) => {
  const clientIds = Array.from({ length: 30 }, (_, index) => `photo-${index}`);
  const acknowledged = new Set();
  const sendAll = ({ url }) =>
    Promise.allSettled(
      clientIds.map(async (clientId) => {
        const response = await photoClient(url).upload(JPEG, { clientId, caption: clientId });
        acknowledged.add((await response.json()).remoteId);
      }),
    );

  for (const enough of [3, 12]) {
    const doomed = await startTarnway(DATA_DIR);
    let isOver = false;
    const sending = sendAll(doomed).then(() => (isOver = true));
    // With an odd count, some photo has its image but neither its thumbnail nor its record.
    while (!isOver && (acknowledged.size < enough || jpegCount(DATA_DIR) % 2 === 0))
      await nextTurn();
    await Promise.all([doomed.stop('SIGKILL'), sending]);
  }
  await importRegion({ ...regionSources(VILLAGE), dataDir: DATA_DIR });

  const server = await startTarnway(DATA_DIR);
  t.after(() => server.stop());
  const survivors = await photoClient(server.url).list();
  for (const id of acknowledged) assert.ok(survivors.some(({ remoteId }) => remoteId === id));
  for (const { url } of survivors)
    await sharp(await (await fetch(url)).arrayBuffer())
      .raw()
      .toBuffer();
  assert.equal(jpegCount(DATA_DIR), 2 * survivors.length);
  assert.deepEqual(readdirSync(path.join(DATA_DIR, 'photos/pending')), []);

  await sendAll(server);
  const captions = (await photoClient(server.url).list()).map(({ caption }) => caption);
  assert.deepEqual(captions.sort(), clientIds.sort());
});

test('the operator lists reports, and removes or keeps photos, beside the running server', async (t) => {
  const env = { DATA_DIR, PHOTOS_DIR: tempFolder() };
  const command = (...args) =>
    spawnSync(process.execPath, [path.join(import.meta.dirname, 'cli.js'), ...args], {
      env,
      encoding: 'utf8',
    });
  const server = await startTarnway(DATA_DIR, env);
  t.after(() => server.stop());
  const { upload, list } = photoClient(server.url);
  const publish = async (caption) => (await (await upload(JPEG, { caption })).json()).remoteId;
  async function report(id, reason) {
    const call = {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ reason }),
    };
    return (await fetch(`${server.url}/photos/${id}/reports`, call)).status;
  }

  const [fair, foul] = [await publish('Fair'), await publish('Buy\nnow\x1b[2J')];
  assert.equal(await report(fair, 'wrongPlace'), 204);
  for (const reason of ['spam', 'offensive', 'spam']) await report(foul, reason);
  assert.deepEqual([await report(fair, 'ugly'), await report('unknown', 'spam')], [400, 404]);

  const { stdout } = command('reports');
  assert.match(stdout, new RegExp(`^${foul}\n.*spam × 2, offensive × 1[^]*${fair}`));
  assert.ok(stdout.includes('"Buy\\nnow [2J"'));

  const mistyped = command('remove', fair, 'typo');
  assert.deepEqual(
    [mistyped.status, mistyped.stderr],
    [1, 'There is no photo typo. Nothing was changed.\n'],
  );
  assert.equal(command('remove', foul).status, 0);
  assert.equal(command('dismiss', fair).status, 0);
  assert.equal(command('reports').stdout, 'No photo is reported.\n');
  assert.deepEqual(
    (await list()).map(({ caption }) => caption),
    ['Fair'],
  );
  assert.equal(jpegCount(env.PHOTOS_DIR), 2);
});
