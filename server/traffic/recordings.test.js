import assert from 'node:assert/strict';
import test from 'node:test';
import express from 'express';
import { incidentsOnRoute } from '@tarnway/core/traffic/onRoute';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { withoutSampleData } from '../../tests/support/sampleData.mjs';
import { listenOnLoopback } from '../../tests/support/testRegion.mjs';
import { RECORDINGS, serveRecordings, trafficOnceRead } from '../../tests/support/trafficFeeds.mjs';
import { COUNTRIES } from './countries.js';
import { createTrafficService } from './createTrafficService.js';

const EXPECTED = {
  DE: {
    kinds: { closure: 16, accident: 2, jam: 33, roadworks: 29 },
    known: ['INRIX--vi-avl.2026-10-25_15-33-00-000_005.de0', 48.1895, 7.7466],
  },
  NL: {
    kinds: { closure: 89, accident: 2, hazard: 122, roadworks: 212 },
    known: ['NLRWS_0005307195_1', 51.8133, 5.6789],
  },
  FR: { kinds: { hazard: 1, roadworks: 2 }, known: ['251209-001171-1', 48.2545, -3.411] },
  ES: { kinds: { closure: 1, roadworks: 3 }, known: ['5684393', 37.4341, -5.9662] },
  BE: { kinds: { closure: 1, jam: 1, roadworks: 2 }, known: ['22334494-M-LS2', 51.2423, 4.4261] },
  LU: { kinds: { closure: 1, accident: 1, roadworks: 3 }, known: ['234860-1', 49.5171, 6.2479] },
  FI: { kinds: { roadworks: 5 }, known: ['GUID50470575', 60.4653, 22.4036] },
  PL: {
    kinds: { roadworks: 6 },
    known: ['A1/18.711872/53.2814/2026-06-11T05:00:00+0200', 53.2814, 18.7119],
  },
};

/** Its line runs out on one carriageway and back on the other. */
const THERE_AND_BACK = 'NL/RWS01_M1150179_CLOSED_LANES_D2_WWA';

const options = { skip: withoutSampleData, timeout: 120_000 };

async function readRecording(t, code, at = RECORDINGS[code].at) {
  const feeds = await serveRecordings();
  const traffic = createTrafficService({
    urls: { [code]: `${feeds.url}/${code}` },
    logger: { warn: ({ reason }) => assert.fail(reason) },
    now: () => Date.parse(at),
  });
  const server = await listenOnLoopback(express().use(traffic.router));
  t.after(() => Promise.all([traffic.close(), server.close(), feeds.close()]));
  return trafficOnceRead(server.url, COUNTRIES[code].bbox);
}

for (const [code, { kinds, known }] of Object.entries(EXPECTED)) {
  test(`the recording from ${COUNTRIES[code].name} yields its incidents`, options, async (t) => {
    const { countries, incidents } = await readRecording(t, code);
    assert.deepEqual([countries[0].isStale, countries[0].hasGaps], [false, false]);

    const counted = {};
    for (const { kind } of incidents) counted[kind] = (counted[kind] ?? 0) + 1;
    assert.deepEqual(counted, kinds);
    assert.equal(new Set(incidents.map(({ id }) => id)).size, incidents.length);

    const [id, lat, lon] = known;
    const incident = incidents.find((one) => one.id === `${code}/${id}`);
    assertNear(incident.lat, lat, 1e-4);
    assertNear(incident.lon, lon, 1e-4);

    for (const one of incidents.filter((other) => other.line && other.id !== THERE_AND_BACK)) {
      const timesMet = (line) => incidentsOnRoute(line, [one]).length;
      assert.equal(timesMet(one.line), 1, `along ${one.id}`);
      assert.equal(timesMet(one.line.toReversed()), one.isBothWays ? 1 : 0, `against ${one.id}`);
    }
  });
}

test('a German tunnel is closed on the night that its description names', options, async (t) => {
  const { incidents } = await readRecording(t, 'DE', '2026-10-29T22:00Z');
  const tunnel = incidents.find(({ text }) => text.includes('Tunnelwartung Grenztunnel Füssen'));
  assert.deepEqual(
    [tunnel.kind, tunnel.startsAt, tunnel.endsAt],
    ['closure', '2026-10-29T19:00:00.000Z', '2026-10-30T04:00:00.000Z'],
  );
});
