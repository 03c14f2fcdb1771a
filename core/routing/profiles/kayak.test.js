import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import {
  directions,
  routingMap,
  toMetres,
  warningKinds,
} from '../../../tests/support/routingMap.mjs';

const DOWNSTREAM = '0,0 2000,0';
const LAKE = '0,0 2000,0 2000,1000 0,1000';

const onRiver = (draw) =>
  routingMap((map) => {
    map.way('0,0 800,0 1000,0 1200,0 2000,0', 'waterway=river');
    draw(map);
  });

const WEIRS = {
  'a node': (map) => map.node('1000,0', 'waterway=weir'),
  'a node just beside the line': (map) => map.node('1020,2', 'waterway=weir'),
  'a way that shares a node': (map) => map.way('1000,-30 1000,0 1000,25', 'waterway=weir'),
  'a way that shares none': (map) => map.way('1050,-30 1060,25', 'waterway=weir'),
};
for (const [mapping, drawWeir] of Object.entries(WEIRS)) {
  test(`a weir mapped as ${mapping} is carried around, with a warning`, async () => {
    const route = (await onRiver(drawWeir)).plan('kayak', DOWNSTREAM);
    assert.deepEqual(warningKinds(route), ['weir', 'portage']);
    assert.deepEqual(directions(route), ['takeOut', 'putIn']);
    assertNear(route.warnings[0].atM, 990, 35);
    assert.ok(route.geometry.some((point) => Math.abs(toMetres(point)[1]) > 15));
  });

  test(`a weir mapped as ${mapping} is passed by a side channel`, async () => {
    const { plan } = await onRiver((map) => {
      drawWeir(map);
      map.way('800,0 1000,200 1200,0', 'waterway=canal');
    });
    const route = plan('kayak', DOWNSTREAM);
    assert.deepEqual(route.warnings, []);
    assertNear(route.wayTypes.canal, 566, 1);
  });
}

for (const waypoint of ['990,0', '1000,0', '1010,0']) {
  test(`a waypoint at ${waypoint} does not lead over the weir at 1000,0`, async () => {
    const { plan } = await onRiver(WEIRS['a node']);
    assert.ok(warningKinds(plan('kayak', `0,0 ${waypoint} 2000,0`)).includes('weir'));
  });
}

test('a waterfall where the river is split in two ways is flagged too', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,0 1000,0', 'waterway=river');
    map.way('1000,0 2000,0', 'waterway=river');
    map.node('1000,0', 'waterway=waterfall');
  });
  assert.deepEqual(warningKinds(plan('kayak', DOWNSTREAM)), ['waterfall', 'portage']);
});

test('a mapped portage is preferred, though it ends on the bank', async () => {
  const { plan } = await onRiver((map) => {
    map.way('1000,-30 1000,30', 'waterway=dam');
    map.way('930,-35 1000,-45 1070,-35', 'highway=path canoe=portage name=Umtrage');
  });
  const route = plan('kayak', DOWNSTREAM);
  assert.deepEqual(warningKinds(route), ['dam', 'portage']);
  assertNear(route.wayTypes.portage, 211, 2);
});

test('a lock is flagged', async () => {
  const { plan } = await onRiver((map) => map.node('1000,0', 'waterway=lock_gate'));
  assert.deepEqual(warningKinds(plan('kayak', DOWNSTREAM)), ['lock']);
});

test('paddling upstream is flagged, and avoided where a canal leads back', async () => {
  const alone = await onRiver(() => {});
  assert.deepEqual(warningKinds(alone.plan('kayak', '2000,0 0,0')), ['upstream']);
  const { plan } = await onRiver((map) => map.way('0,0 1000,900 2000,0', 'waterway=canal'));
  const { legs, warnings } = plan('kayak', '0,0 2000,0 0,0');
  assert.deepEqual(
    [legs[0].distanceM < 2001, legs[1].distanceM > 2600, warnings],
    [true, true, []],
  );
});

for (const [tags, isOpen] of [
  ['waterway=river boat=no', false],
  ['waterway=river boat=no canoe=yes', true],
  ['waterway=canal canoe=no', false],
  ['waterway=river tunnel=culvert', false],
  ['waterway=stream', false],
  ['waterway=stream canoe=yes', true],
]) {
  test(`${tags} is ${isOpen ? 'open' : 'closed'}`, async () => {
    const { plan } = await routingMap((map) => map.way(DOWNSTREAM, tags));
    assert.equal(plan('kayak', DOWNSTREAM).legs[0].unrouted, isOpen ? undefined : 'tooFarFromWay');
  });
}

test('a lake is crossed in a straight and level line, from waypoint to waypoint', async () => {
  const bumpy = (x, y) => 400 + 10 * Math.sin(x / 90 + y / 70);
  const { plan } = await routingMap((map) => map.area([LAKE], 'natural=water'), bumpy);
  const route = plan('kayak', '111,123 1711,823');
  assertNear(route.wayTypes.lake, Math.hypot(1600, 700), 1);
  assert.deepEqual([route.ascentM, directions(route)], [0, []]);
});

test('a crossing bends around an island', async () => {
  const island = '800,200 1200,200 1200,700 800,700';
  const { plan } = await routingMap((map) => map.area([LAKE, island], 'natural=water'));
  const route = plan('kayak', '200,500 1800,500');
  const shortestM = 2 * Math.hypot(600, 200) + 400;
  assert.ok(route.distanceM > shortestM && route.distanceM < shortestM * 1.05);
});

test('a river leads through a lake and around the dam at its foot', async () => {
  const { plan } = await routingMap((map) => {
    map.area([LAKE], 'natural=water water=reservoir');
    map.way('-1000,500 -10,500', 'waterway=river');
    map.way('2000,500 3000,500', 'waterway=river');
    map.way('2000,400 2000,500 2000,600', 'waterway=dam');
  });
  const route = plan('kayak', '-1000,500 3000,500');
  assert.deepEqual(Object.keys(route.wayTypes), ['river', 'lake', 'portage']);
  assert.deepEqual(warningKinds(route), ['dam', 'portage']);
});

test('a lake that bans boats also closes the river that is drawn through it', async () => {
  const { plan } = await routingMap((map) => {
    map.area([LAKE], 'natural=water boat=no');
    map.way('-1000,500 3000,500', 'waterway=river');
  });
  assert.equal(plan('kayak', '-1000,500 3000,500').legs[0].unrouted, 'noConnection');
});

test('a river never runs uphill, whatever the terrain says', async () => {
  const draw = (map) => {
    map.way('0,0 1000,0', 'waterway=river');
    map.way('1000,0 2000,0', 'waterway=river');
  };
  const { plan } = await routingMap(draw, (x) => 430 - Math.abs(x - 900) / 30);
  assert.equal(plan('kayak', DOWNSTREAM).ascentM, 0);
});
