// `npm run region` and `npm run server`, run as an operator runs them.
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { VILLAGE } from '../tests/support/smallVillage.mjs';
import {
  importTestRegion,
  listenOnLoopback,
  regionSources,
  tempFolder,
} from '../tests/support/testRegion.mjs';

const IMPORTER = path.join(import.meta.dirname, 'region/cli.js');
const SERVER = path.join(import.meta.dirname, 'main.js');

const run = (args, env) => spawnSync(process.execPath, args, { env, encoding: 'utf8' });

function assertRefused({ status, stderr }, reason) {
  assert.equal(status, 1);
  assert.match(stderr, reason);
  assert.doesNotMatch(stderr, /\n +at /, 'no stack is shown');
}

const { dataDir: DATA_DIR, close: closeRegion } = await importTestRegion(VILLAGE);
closeRegion();

test('the importer finds paths from where it was typed, and ends with counts and warnings', () => {
  const { dir, base } = path.parse(regionSources(VILLAGE).extract);
  const { status, stdout } = run([IMPORTER, base], { DATA_DIR: tempFolder(), INIT_CWD: dir });
  assert.equal(status, 0);
  assert.match(stdout, /Reading the extract…[^]*Imported Test Region[^]* 3 nodes/);
  assert.match(stdout, /no terrain, so there are no heights/);
});

test('the importer explains wrong use', () => {
  assertRefused(run([IMPORTER], { DATA_DIR }), /Usage: npm run region/);
  assertRefused(run([IMPORTER, 'a.pbf', '--terain', 'b'], { DATA_DIR }), /--terain[^]*Usage/);
  assertRefused(run([IMPORTER, SERVER], { DATA_DIR }), /not an OpenStreetMap[^]*is unchanged/);
});

test('the server says what keeps it from starting', async (t) => {
  assertRefused(run([SERVER], { DATA_DIR: tempFolder() }), /no region in[^]*npm run region --/);
  const wrong = { DATA_DIR, PORT: 'eighty', OVERPASS_URL: 'overpass' };
  assertRefused(run([SERVER], wrong), /Setting PORT: .*\nSetting OVERPASS_URL: /);
  const { url, close } = await listenOnLoopback();
  t.after(close);
  assertRefused(run([SERVER], { DATA_DIR, PORT: new URL(url).port }), /PORT.*already in use/);
});

test('the server refuses broken HTTP as JSON, and answers a running request before it stops', async (t) => {
  const server = spawn(process.execPath, [SERVER], { env: { DATA_DIR, PORT: '0', HOST: '' } });
  t.after(() => server.kill('SIGKILL'));
  const exit = once(server, 'exit');
  const log = createInterface(server.stdout)[Symbol.asyncIterator]();
  const nextLogLine = async () => JSON.parse((await log.next()).value);

  const { url } = await nextLogLine();
  assert.match(url, /^http:\/\/127\.0\.0\.1:/);
  const overlong = await fetch(`${url}/search?q=${'a'.repeat(20_000)}`);
  assert.deepEqual([overlong.status, (await overlong.json()).error.code], [431, 'tooLarge']);

  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const running = request(`${url}/elevation`, { method: 'POST', headers });
  await once(running, 'continue');

  server.kill('SIGTERM');
  assert.equal((await nextLogLine()).msg, 'stopping');
  const [response] = await once(running.end('{"points": [[9.5, 47.5]]}'), 'response');
  assert.deepEqual(await json(response), { heights: [null] });
  assert.deepEqual(await exit, [0, null]);
});

test('the server outlasts a log on a full disk', { skip: !existsSync('/dev/full') }, async (t) => {
  const PORT = await getPort();
  const stdio = ['ignore', openSync('/dev/full', 'w'), 'inherit'];
  const server = spawn(process.execPath, [SERVER], { env: { DATA_DIR, PORT }, stdio });
  t.after(() => server.kill('SIGKILL'));
  const signal = AbortSignal.timeout(120_000);
  const ask = () => fetch(`http://127.0.0.1:${PORT}/nothing`, { signal });
  while (!(await ask().catch(() => null))) await sleep(50, null, { signal });
  assert.equal((await ask()).status, 404);
  server.kill();
  assert.deepEqual(await once(server, 'exit', { signal }), [0, null]);
});
