import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import { routingMap } from '../../../tests/support/routingMap.mjs';

const { plan } = await routingMap((map) => {
  map.way('0,0 3000,0', 'highway=path');
  map.way('500,100 600,100', 'highway=path name=Stray');
  map.way('3000,0 3000,600', 'highway=path sac_scale=demanding_alpine_hiking');
  map.way('3000,600 3000,700', 'highway=path name=Summit');
  map.way('0,-3000 3000,-3000', 'highway=path name=Beyond');
  map.way('0,5000 500,5000 500,5500 0,5500 0,5000', 'highway=path name=Loop');
});
const legOf = (points, options) => plan('hike', points, options).legs[0];

function assertRouted(leg, distanceM) {
  assert.equal(leg.unrouted, undefined);
  assertNear(leg.distanceM, distanceM, 1);
}

test('two waypoints on one long way give the part between them', () => {
  assertRouted(legOf('1200,15 1500,-20'), 300);
  assertRouted(legOf('1500,15 1200,-20'), 300);
});

test('on a closed loop, the shorter way round may pass its first node', () => {
  assertRouted(legOf('100,5000 0,5100'), 200);
});

test('a tap beside a stray piece of path snaps to the nearest connected way', () => {
  assertRouted(legOf('550,95 2000,0'), 1450);
});

test('a route that lies wholly on a stray piece stays there', () => {
  assert.equal(plan('hike', '510,95 590,95').steps[0].name, 'Stray');
});

test('a goal on or beyond a trail that is too hard says so, and is not cut short', () => {
  assert.equal(legOf('0,0 3000,300').unrouted, 'tooDifficult');
  assert.equal(legOf('0,0 3000,700').unrouted, 'tooDifficult');
  assertRouted(legOf('0,0 3000,700', { maxSacScale: 5 }), 3700);
});

test('a tap at the foot of a hard trail snaps to the easy one', () => {
  assertRouted(legOf('0,0 3000,30'), 3000);
});

test('each impossible leg says why, and leaves the others routed', () => {
  const { legs } = plan('hike', '0,0 900,0 900,-3000 900,-5000 900,-50000 0,0 100,0');
  assert.deepEqual(
    legs.map((leg) => leg.unrouted),
    [undefined, 'noConnection', 'tooFarFromWay', 'outsideRegion', 'outsideRegion', undefined],
  );
});

test('a region without ways routes nothing', async () => {
  const empty = await routingMap((map) => map.node('0,0', 'natural=peak'));
  assert.equal(empty.plan('car', '0,0 10,0').legs[0].unrouted, 'tooFarFromWay');
});

test('the same waypoint twice is a line of no length', () => {
  const { geometry, distanceM } = plan('hike', '100,0 100,0');
  assert.deepEqual([geometry.length, distanceM], [2, 0]);
});

test('a route that stops well short of a waypoint says by how much', () => {
  const [warning, ...others] = plan('hike', '0,100 2000,-600').warnings;
  assert.deepEqual([warning.kind, others], ['waypointMissed', []]);
  assertNear(warning.atM, 2000, 1);
  assertNear(warning.gapM, 600, 1);
});

test('a castle above a tunnel is reached by its own street', async () => {
  const hill = await routingMap((map) => {
    map.way('0,0 2000,0', 'highway=tertiary tunnel=yes');
    map.way('0,0 0,100 1000,100', 'highway=residential');
  });
  for (const activity of ['hike', 'cycle', 'car']) {
    assert.deepEqual(Object.keys(hill.plan(activity, '0,0 1000,30').wayTypes), ['street']);
  }
});
