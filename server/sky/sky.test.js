import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { bboxRing } from '@tarnway/core/geo/bbox';
import { createClock } from '@tarnway/core/sky/clock';
import { traceHorizon } from '@tarnway/core/sky/horizon';
import { skyDayAt } from '@tarnway/core/sky/skyDay';
import { skylineOf } from '@tarnway/core/sky/skyline';
import { MINUTE_MS } from '@tarnway/core/units';
import { median } from '@tarnway/core/numbers';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { samplePath, withoutSampleData } from '../../tests/support/sampleData.mjs';
import { serveTestRegion, tempFolder } from '../../tests/support/testRegion.mjs';
import { importTerrain } from '../region/terrain/importTerrain.js';

describe('a valley between two walls, 300 m high and 1.5 km away', () => {
  const place = { lat: 47.5, lon: 11.5 };
  let server;
  before(async () => {
    server = await serveTestRegion({
      bbox: [11.49, 47.45, 11.55, 47.55],
      heightAt: (lon) => (Math.abs(lon - place.lon) > 0.0199 ? 800 : 500),
      draw(sketch) {
        const clearing = bboxRing([11.518, 47.499, 11.522, 47.501]);
        sketch.area([bboxRing([11.51, 47.48, 11.53, 47.52]), clearing], { landuse: 'forest' });
        sketch.node([11.52, 47.5], { tourism: 'viewpoint' });
      },
    });
  });
  after(() => server.close());

  test('GET /horizon tells forest from a clearing, and both from unmapped land', async () => {
    const { elevationM, horizon } = await (await server.get('/horizon?lat=47.5&lon=11.5')).json();
    assert.equal(elevationM, 500);
    assert.deepEqual(
      horizon.filter(({ azimuth }) => [60, 90, 270].includes(azimuth)),
      [
        { azimuth: 60, altitudeDeg: 10.38, bareAltitudeDeg: 9.74, distanceM: 1735, forest: true },
        { azimuth: 90, altitudeDeg: 11.21, bareAltitudeDeg: 11.21, distanceM: 1502, forest: false },
        { azimuth: 270, altitudeDeg: 11.21, bareAltitudeDeg: 11.21, distanceM: 1502, forest: null },
      ],
    );
  });

  test('POST /sunlight gives the light at each stop when it is reached', async () => {
    const stops = [0, 1, 2, 3, 13, 15].map((hours) => ({ ...place, afterS: hours * 3600 }));
    stops.push({ lat: 40, lon: 11.5, afterS: 7 * 3600 });
    const answer = await server.post('/sunlight', { startAt: '2027-03-20T05:00:00+01:00', stops });
    assert.deepEqual(await answer.json(), {
      lights: ['dark', 'twilight', 'shade', 'sun', 'shade', 'dark', 'daylight'],
    });
  });

  test('a bad request is refused with the name of its field', async () => {
    const startAt = '2027-03-20T05:00:00Z';
    const refusals = [
      ['lon', server.get('/horizon?lat=47.5')],
      ['lat', server.get('/horizon?lat=91&lon=11')],
      ['ele', server.get('/horizon?lat=47.5&lon=11.5&ele=high')],
      ['startAt', server.post('/sunlight', { startAt: '2027-03-20T05:00', stops: [] })],
      ['stops[0].afterS', server.post('/sunlight', { startAt, stops: [place] })],
      [
        'stops',
        server.post('/sunlight', { startAt, stops: Array(1001).fill({ ...place, afterS: 0 }) }),
      ],
    ];
    for (const [field, call] of refusals) {
      const response = await call;
      assert.equal(response.status, 400);
      assert.equal((await response.json()).error.message.split(':')[0], field);
    }
  });
});

test('Liechtenstein agrees with GRASS and PyEphem', { skip: withoutSampleData }, async (t) => {
  const references = JSON.parse(readFileSync(samplePath('sky', 'liechtenstein.json')));
  const { terrain } = await importTerrain({
    source: samplePath('regions', 'liechtenstein'),
    bbox: [9.47, 47.04, 9.64, 47.28],
    workDir: tempFolder(),
  });
  const bareLand = { terrain, cover: new Uint8Array(terrain.grid.heights.length) };
  const clock = createClock('Europe/Vaduz', 9.5);
  const minutesOff = (atMs, time) => Math.abs(atMs - Date.parse(time)) / MINUTE_MS;
  const terrainErrors = [];
  const plainErrors = [];

  for (const { horizonDeg, days, ...place } of references) {
    const answer = traceHorizon(bareLand, place);
    const errorDeg = median(
      answer.horizon.map((ridge, i) => Math.abs(ridge.bareAltitudeDeg - horizonDeg[i])),
    );
    t.diagnostic(`${place.name}: the horizon is ${errorDeg.toFixed(2)}° off at the median`);
    assertNear(errorDeg, 0, 0.2);

    for (const [date, expected] of Object.entries(days)) {
      const { sun } = skyDayAt({ place, clock, skyline: skylineOf(answer) }, date);
      const times = expected.sunAboveTerrain.flat();
      assert.equal(sun.terrain.spans.length, expected.sunAboveTerrain.length);
      terrainErrors.push(...sun.terrain.spans.flat().map((ms, i) => minutesOff(ms, times[i])));
      plainErrors.push(minutesOff(sun.plain.rise.atMs, expected.plainSunrise));
      plainErrors.push(minutesOff(sun.plain.set.atMs, expected.plainSunset));
    }
  }

  const limits = [
    ['terrain times at the median', median(terrainErrors), 2],
    ['terrain times at worst', Math.max(...terrainErrors), 8],
    ['plain times at worst', Math.max(...plainErrors), 1],
  ];
  for (const [name, minutes, limit] of limits) {
    t.diagnostic(`${name}: ${minutes.toFixed(2)} min off`);
    assertNear(minutes, 0, limit);
  }
});
