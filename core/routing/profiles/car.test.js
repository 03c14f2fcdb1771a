import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import {
  directions,
  directOrDetour,
  routingMap,
  warningKinds,
} from '../../../tests/support/routingMap.mjs';

function restrict(map, tags, from, vias, to) {
  const members = [
    { type: 'way', ref: from, role: 'from' },
    ...vias.map((via) => ({ ...via, role: 'via' })),
    { type: 'way', ref: to, role: 'to' },
  ];
  map.relation(members, `type=restriction ${tags}`);
}

/** A crossroads whose north and east arms are joined round a block. A footway crosses the north. */
function crossroads(tags, onto) {
  return routingMap((map) => {
    const street = (name, points) => map.way(points, `highway=residential name=${name}`);
    const south = street('South', '0,-300 0,0');
    const arms = { west: street('West', '0,0 -300,0'), north: street('North', '0,0 0,10 0,100') };
    street('Block', '0,100 100,100 100,0 0,0');
    map.way('-20,10 0,10 20,10', 'highway=footway');
    restrict(map, tags, south, [{ type: 'node', ref: map.node('0,0') }], arms[onto]);
  });
}

for (const [tags, onto, distanceM] of [
  ['restriction=no_left_turn', 'west', 1000],
  ['restriction:motorcar=no_left_turn', 'west', 1000],
  ['restriction=only_straight_on', 'north', 1000],
  ['restriction=no_left_turn except=psv;motorcar', 'west', 600],
  ['restriction:hgv=no_left_turn', 'west', 600],
]) {
  test(`with ${tags}, turning left takes a car ${distanceM} m`, async () => {
    const { plan } = await crossroads(tags, onto);
    assertNear(plan('car', '0,-300 -300,0').distanceM, distanceM, 1);
    assertNear(plan('car', '-300,0 0,-300').distanceM, 600, 1);
    assertNear(plan('hike', '0,-300 -300,0').distanceM, 600, 1);
  });
}

/** Two carriageways, and a side street that crosses them by two ways in a row. */
function dualCarriageway(tags, onto) {
  return routingMap((map) => {
    const carriageway = (points) => map.way(points, 'highway=primary oneway=yes');
    const from = carriageway('0,0 500,0');
    carriageway('500,0 900,0 900,40 500,40');
    const ends = {
      back: carriageway('500,40 0,40 0,0'),
      side: map.way('500,40 500,900', 'highway=residential'),
    };
    map.way('500,-900 500,0', 'highway=residential');
    const vias = ['500,0 500,20', '500,40 500,20'].map((points) => {
      return { type: 'way', ref: map.way(points, 'highway=residential') };
    });
    restrict(map, tags, from, vias, ends[onto]);
  });
}

for (const [tags, onto, turningBackM] of [
  ['restriction=no_u_turn', 'back', 1640],
  ['restriction=only_left_turn', 'side', 2560],
]) {
  test(`${tags} via ways binds only those who come from its first way`, async () => {
    const { plan } = await dualCarriageway(tags, onto);
    assertNear(plan('car', '100,0 100,40').distanceM, turningBackM, 1);
    assertNear(plan('car', '100,0 500,140').distanceM, 540, 1);
    assertNear(plan('car', '500,-100 100,40').distanceM, 540, 1);
  });
}

test('a destination-only street is entered only to stop in it', async () => {
  const direct = 'highway=residential motor_vehicle=destination';
  const { takes, plan } = await directOrDetour({ direct, detourM: 4000 });
  assert.equal(takes('car'), 'detour');
  assert.deepEqual(warningKinds(plan('car', '-100,0 300,0')), ['destinationOnly']);
});

test('speed limits choose the road and give the time', async () => {
  const roads = { direct: 'highway=primary maxspeed=30', detour: 'highway=primary maxspeed=90' };
  const { takes, plan } = await directOrDetour(roads);
  assert.equal(takes('car'), 'detour');
  const slow = plan('car', '400,0 600,0');
  const fast = plan('car', '400,500 600,500');
  assertNear(slow.estTimeS / fast.estTimeS, 90 / 30, 0.01);
  assertNear(slow.estTimeS, 27, 1);
});

test('traffic lights add to the time, and a bypass is taken to avoid them', async () => {
  const roads = { direct: 'highway=primary', detour: 'highway=primary', detourM: 10 };
  const more = (map) => map.node('500,0', 'highway=traffic_signals');
  const [free, lit] = [await directOrDetour(roads), await directOrDetour({ ...roads, more })];
  assert.deepEqual([free.takes('car'), lit.takes('car')], ['direct', 'detour']);
  const timeS = ({ plan }) => plan('car', '400,0 600,0').estTimeS;
  assertNear(timeS(lit) - timeS(free), 8, 0.1);
});

test('a firm track is driven only to a goal that lies on it', async () => {
  const { takes, plan } = await directOrDetour({ direct: 'highway=track tracktype=grade2' });
  assert.equal(takes('car'), 'detour');
  assertNear(plan('car', '-100,0 500,5').wayTypes.track, 500, 1);
  assert.equal(plan('car', '-100,0 500,-200').wayTypes.track, undefined);
});

test('a roundabout is driven one way round, and only real exits count', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,-20 14,-14 20,0 14,14 0,20 -20,0 0,-20', 'highway=tertiary junction=roundabout');
    map.way('0,-300 0,-20', 'highway=tertiary name=South');
    map.way('20,0 300,0', 'highway=tertiary name=East');
    map.way('0,20 0,300', 'highway=tertiary name=North');
    map.way('-20,0 -300,0', 'highway=tertiary name=West');
    map.way('200,200 14,14', 'highway=tertiary oneway=yes');
    map.way('14,-14 200,-200', 'highway=cycleway');
  });
  assert.deepEqual(directions(plan('car', '0,-300 -300,0')), ['roundabout 3 West']);
  assert.deepEqual(directions(plan('car', '0,-300 300,0')), ['roundabout 1 East']);
  assert.deepEqual(directions(plan('cycle', '0,-300 0,300')), ['roundabout 2 North']);
});

test('a waypoint beside a one-way road that leads nowhere moves to one with a way back', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,0 500,0 2000,0', 'highway=residential');
    map.way('500,0 600,80 800,80', 'highway=motorway_link oneway=yes');
  });
  assertNear(plan('car', '700,70 0,0').distanceM, 700, 1);
  assertNear(plan('car', '0,0 700,70').wayTypes.motorway, 228, 1);
});

test('a drive that starts within a roundabout counts the first exit that it passes', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,-30 30,0 0,30 -30,0 0,-30', 'highway=tertiary junction=roundabout');
    for (const arm of ['30,0 300,0', '0,30 0,300']) map.way(arm, 'highway=tertiary');
  });
  assert.deepEqual(directions(plan('car', '15,-15 0,300')), ['roundabout 2']);
});

test('a drive tells the time left wherever its speed changes', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,0 500,0', 'highway=residential');
    map.way('500,0 1000,0', 'highway=residential');
    map.way('1000,0 3000,0', 'highway=trunk');
  });
  const { timesLeft, estTimeS } = plan('car', '0,0 3000,0');
  assert.deepEqual(timesLeft.slice(0, -1), [{ atM: 0, leftS: estTimeS }]);
  assertNear(timesLeft[1].atM, 1000, 1);
  assertNear(timesLeft[1].leftS, plan('car', '1000,0 3000,0').estTimeS, 1);
  assert.ok(timesLeft[1].leftS < estTimeS / 2);
});
