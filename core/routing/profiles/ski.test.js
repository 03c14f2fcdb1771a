import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import { directions, routingMap, warningKinds } from '../../../tests/support/routingMap.mjs';

const slope = (_x, y) => 1500 + y * 0.3;

for (const [points, tags, open] of [
  ['0,0 0,1000', 'aerialway=t-bar', 'up'],
  ['0,0 0,1000', 'aerialway=drag_lift oneway=no', 'up'],
  ['0,1000 0,0', 'aerialway=platter', 'up'],
  ['0,0 0,1000', 'aerialway=chair_lift', 'up'],
  ['0,0 0,1000', 'aerialway=gondola oneway=no', 'up down'],
  ['0,0 0,1000', 'aerialway=gondola oneway=yes', 'up'],
  ['0,0 0,1000', 'aerialway=goods', ''],
  ['0,1000 0,0', 'piste:type=downhill', 'down'],
  ['0,0 0,1000', 'piste:type=downhill', 'down'],
  ['0,0 0,1000', 'piste:type=nordic', 'up down'],
]) {
  test(`${tags} drawn from ${points} leads: ${open || 'nowhere'}`, async () => {
    const { plan } = await routingMap((map) => map.way(points, tags), slope);
    const { legs } = plan('ski', '0,0 0,1000 0,0');
    assert.equal(['up', 'down'].filter((_, leg) => !legs[leg].unrouted).join(' '), open);
  });
}

test('a lift and a piste that share no node make a round trip, with no climbing', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,0 0,500 0,1000', 'aerialway=gondola name=Gipfelbahn');
    map.way('30,990 500,500 40,-10', 'piste:type=downhill piste:difficulty=advanced');
  }, slope);
  const route = plan('ski', '500,500 0,1000 500,500');
  assertNear(route.wayTypes.lift, 1000, 1);
  assertNear(route.wayTypes.piste, 1430, 40);
  assert.ok(directions(route).includes('lift Gipfelbahn'));
  assert.deepEqual(route.hardestGrade, { scale: 'piste', level: 4 });
  assert.equal(route.climbTimeS, 0);
  assert.equal(plan('ski', '0,1000 0,0').wayTypes.lift, undefined);
});

test('a piste can be left where it crosses a street', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,1000 0,500 0,0', 'piste:type=downhill');
    map.way('-300,505 300,505', 'highway=residential');
  }, slope);
  const route = plan('ski', '0,1000 300,505');
  assertNear(route.distanceM, 805, 1);
  assert.deepEqual(warningKinds(route), ['walk']);
});

test('nobody boards or leaves a lift between its stations', async () => {
  const { plan } = await routingMap((map) => map.way('0,0 0,1000', 'aerialway=chair_lift'), slope);
  assertNear(plan('ski', '0,200 0,700').distanceM, 1000, 1);
});

test('a piste that is mapped as an area is crossed downhill only', async () => {
  const outline = '-100,0 100,0 100,1000 -100,1000';
  const { plan } = await routingMap((map) => map.area([outline], 'piste:type=downhill'), slope);
  const { legs } = plan('ski', '0,950 0,50 0,950');
  assertNear(legs[0].distanceM, 900, 40);
  assert.deepEqual([legs[0].unrouted, legs[1].unrouted], [undefined, 'noConnection']);
});

test('climbing without a lift has its own time, beside the estimate', async () => {
  const { plan } = await routingMap((map) => map.way('0,0 0,2000', 'piste:type=skitour'), slope);
  const up = plan('ski', '0,0 0,2000');
  assertNear(up.climbTimeS, (600 / 400) * 3600, 30);
  assertNear(up.estTimeS, (2 / 10) * 3600, 1);
  assert.deepEqual(warningKinds(up), ['offPiste', 'climb']);
  assert.equal(plan('ski', '0,2000 0,0').climbTimeS, 0);
});
