import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import { routingMap, toMetres } from '../../../tests/support/routingMap.mjs';

/** From 1,000 m at x = 0 to 1,020 m at x = 2,000, with a ridge or a gorge between. */
const across = (middleM) => (x) =>
  1000 +
  Math.min(Math.max(x, 0), 2000) / 100 +
  middleM * Math.max(1 - Math.abs(x - 1000) / 1000, 0);

function assertEvenRise(route) {
  assertNear(route.ascentM, 20, 3);
  assert.equal(route.descentM, 0);
  for (const point of route.geometry) assertNear(point[2], across(0)(toMetres(point)[0]), 0.2);
}

test('a tunnel runs straight under a ridge, with or without a waypoint inside', async () => {
  const draw = (map) => map.way('0,0 700,0 2000,0', 'highway=cycleway tunnel=yes');
  const { plan } = await routingMap(draw, across(790));
  assertEvenRise(plan('cycle', '0,0 2000,0'));
  assertEvenRise(plan('cycle', '0,0 1000,0 2000,0'));
});

for (const [structure, middleM] of [
  ['tunnel=yes', 790],
  ['bridge=viaduct', -200],
]) {
  test(`${structure} keeps an even slope though it is mapped as several ways`, async () => {
    const { plan } = await routingMap((map) => {
      map.way('-200,0 0,0', 'highway=cycleway');
      for (const points of ['0,0 300,0', '1100,0 300,0', '1100,0 2000,0']) {
        map.way(points, `highway=cycleway ${structure}`);
      }
      map.way('1100,0 1100,100', `highway=service ${structure}`);
      map.way('2000,0 2200,0', 'highway=cycleway');
    }, across(middleM));
    assertEvenRise(plan('cycle', '-200,0 2200,0'));
  });
}
