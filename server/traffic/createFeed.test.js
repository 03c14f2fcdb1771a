import assert from 'node:assert/strict';
import test from 'node:test';
import { gzipSync } from 'node:zlib';
import { publication, situation } from '../../tests/support/datexText.mjs';
import { listenOnLoopback } from '../../tests/support/testRegion.mjs';
import { createFeed } from './createFeed.js';
import { keepFresh } from './keepFresh.js';
import readDocument from './readers/readDocument.js';

const START = '2027-06-16T10:00:00.000Z';
const MINUTE_MS = 60_000;
const GOOD = publication(START, situation('a'));
const MAX_BYTES = 50_000;

const sending = (body, headers) => (_request, response) =>
  response.writeHead(200, headers).end(body);
const refusing = (status) => (_request, response) => response.writeHead(status).end();

/** A feed whose upstream answers as `rig.answer` says, on the clock `rig.nowMs`. */
async function openFeed(t, answer, code = 'NL') {
  const limits = { timeoutMs: 60_000, maxBytes: MAX_BYTES };
  const rig = { answer, limits, nowMs: Date.parse(START), requests: [] };
  const { url, close } = await listenOnLoopback((request, response) => {
    rig.requests.push(request);
    rig.answer(request, response);
  });
  t.after(close);
  const feed = createFeed({ code, url, limits, read: readDocument, now: () => rig.nowMs });
  return { rig, feed, ids: () => feed.reports().map(({ incident }) => incident.id) };
}

function withoutEnd(_request, response) {
  const pour = () => response.write(Buffer.alloc(2 ** 20));
  response.on('drain', pour);
  pour();
}

const bomb = gzipSync(Buffer.alloc(100 * MAX_BYTES));
const BAD_ANSWERS = {
  'a refusal': [refusing(503), /503/],
  'a cut connection': [(request) => request.socket.destroy(), /fetch failed/],
  'an empty answer': [sending(''), /./],
  'half a document': [sending(GOOD.slice(0, GOOD.indexOf('<x:situation>'))), /unclosed/],
  'a web page': [sending('<html><body>Back soon</body></html>'), /not a DATEX/],
  'a broken gzip file': [sending(gzipSync(GOOD).subarray(0, 60)), /unexpected end/],
  'an answer without end': [withoutEnd, /larger than/],
  'a gzip file that unpacks too large': [sending(bomb), /larger than/],
  'an encoding that unpacks too large': [sending(bomb, { 'Content-Encoding': 'gzip' }), /larger/],
  silence: [() => {}, /longer than/, 50],
  'a body that stalls': [(_request, response) => response.write('<'), /longer than/, 50],
};

for (const [name, [answer, reason, timeoutMs]] of Object.entries(BAD_ANSWERS)) {
  test(`after ${name}, a feed keeps its last good data and tells its age`, async (t) => {
    const { rig, feed, ids } = await openFeed(t, sending(gzipSync(GOOD)));
    await feed.refresh();
    Object.assign(rig, { answer, nowMs: rig.nowMs + 16 * MINUTE_MS });
    if (timeoutMs) rig.limits.timeoutMs = timeoutMs;

    const { faults, hasFailed } = await feed.refresh();
    assert.match(faults[0].message, reason);
    assert.deepEqual([hasFailed, ids()], [true, ['NL/a']]);
    assert.deepEqual(feed.health(), { updatedAt: START, isStale: true, hasGaps: false });
  });
}

test('no format takes an empty or foreign answer for clear roads', async (t) => {
  for (const code of ['DE', 'NL', 'FI', 'PL']) {
    const { rig, feed } = await openFeed(t, null, code);
    for (const body of ['', '{}', 'null', '<error/>']) {
      rig.answer = sending(body);
      await feed.refresh();
      assert.equal(feed.health().updatedAt, null, `${code} took "${body}"`);
    }
  }
});

test('a publication with no situations clears the roads', async (t) => {
  const { rig, feed, ids } = await openFeed(t, sending(GOOD));
  await feed.refresh();
  rig.answer = sending(publication(START));
  assert.deepEqual([await feed.refresh(), ids()], [{ faults: [], hasFailed: false }, []]);
});

test('an unchanged feed is not downloaded again, and goes stale if it is never renewed', async (t) => {
  const { rig, feed, ids } = await openFeed(t, sending(GOOD, { ETag: '"1"' }));
  await feed.refresh();
  Object.assign(rig, { answer: refusing(304), nowMs: rig.nowMs + 60 * MINUTE_MS });
  await feed.refresh();
  assert.equal(rig.requests[1].headers['if-none-match'], '"1"');
  assert.deepEqual([ids(), feed.health().isStale], [['NL/a'], false]);

  rig.nowMs += 61 * MINUTE_MS;
  await feed.refresh();
  assert.deepEqual(feed.health(), { updatedAt: START, isStale: true, hasGaps: false });
});

test('an unchanged feed is read afresh each day, so that its weekly hours never run out', async (t) => {
  const { rig, feed } = await openFeed(t, sending(GOOD, { ETag: '"1"' }));
  await feed.refresh();
  rig.answer = refusing(304);
  for (const hours of [23, 2]) {
    rig.nowMs += hours * 60 * MINUTE_MS;
    await feed.refresh();
  }
  const conditions = rig.requests.map(({ headers }) => headers['if-none-match']);
  assert.deepEqual(conditions, [undefined, '"1"', undefined]);
});

function motorways(roads, isDown) {
  return (request, response) => {
    const [, road, , list] = request.url.split('/');
    if (!road) return response.end(JSON.stringify({ roads }));
    if (isDown(road)) return response.writeHead(500).end();
    const coordinate = { lat: 50, long: 9 };
    const warning = { identifier: road, display_type: 'WARNING', description: [], coordinate };
    return response.end(JSON.stringify({ [list]: list === 'warning' ? [warning] : [] }));
  };
}

test('one motorway that fails hides no other, and shows as a gap', async (t) => {
  const answer = motorways(['A60', 'A60 ', 'A61'], (road) => road === 'A61');
  const { rig, feed, ids } = await openFeed(t, answer, 'DE');
  assert.equal((await feed.refresh()).hasFailed, false);
  assert.deepEqual([ids(), feed.health().hasGaps, rig.requests.length], [['DE/A60'], true, 7]);
});

test('a server in trouble is not asked for all its motorways', async (t) => {
  const roads = Array.from({ length: 100 }, (_, number) => `A${number}`);
  const { rig, feed } = await openFeed(t, motorways(roads, Boolean), 'DE');
  assert.equal((await feed.refresh()).hasFailed, true);
  assert.ok(rig.requests.length < 10);
});

test('polling slows down while a feed fails, and picks up when it is back', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const minutesAsked = [];
  let minute = 0;
  async function refresh() {
    minutesAsked.push(minute);
    return { faults: [], hasFailed: minute < 40 };
  }
  t.after(keepFresh({ refresh, close() {} }, { everyMs: 2 * MINUTE_MS }));
  while (minute < 48) {
    await new Promise(setImmediate);
    minute++;
    t.mock.timers.tick(MINUTE_MS);
  }
  assert.deepEqual(minutesAsked, [0, 2, 6, 14, 29, 44, 46, 48]);
});
