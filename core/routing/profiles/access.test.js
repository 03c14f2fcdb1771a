import assert from 'node:assert/strict';
import { test } from 'node:test';
import { directOrDetour, routingMap, warningKinds } from '../../../tests/support/routingMap.mjs';

const ACTIVITIES = ['hike', 'cycle', 'car'];
const goingDirect = (choose) => ACTIVITIES.filter((one) => choose(one) === 'direct').join(' ');

const WAY_CASES = {
  'access=yes': 'hike cycle car',
  'access=private': '',
  'access=restricted': '',
  'smoothness=impassable': 'hike cycle',
  'vehicle=private': 'hike',
  'access=no bicycle=yes': 'cycle',
  'access=no foot=designated motorcar=yes': 'hike car',
  'motor_vehicle=agricultural;forestry': 'hike cycle',
  'vehicle=no bicycle=permissive': 'hike cycle',
  'access=agricultural;forestry': 'hike',
  'motorroad=yes': 'car',
  'access=constructor surface=constructor': 'hike cycle car',
};
for (const [tags, passing] of Object.entries(WAY_CASES)) {
  test(`a street with ${tags} is taken by: ${passing || 'nobody'}`, async () => {
    const { takes } = await directOrDetour({ direct: `highway=residential ${tags}` });
    assert.equal(goingDirect(takes), passing);
  });
}

const BARRIER_CASES = {
  'barrier=gate': 'hike cycle car',
  'barrier=gate access=private': '',
  'barrier=gate locked=yes': '',
  'barrier=gate access=private foot=yes bicycle=yes': 'hike cycle',
  'barrier=bollard': 'hike cycle',
  'barrier=bollard access=yes': 'hike cycle',
  'barrier=bollard motor_vehicle=yes': 'hike cycle car',
  'barrier=full-height_turnstile': 'hike',
  'barrier=fence': '',
};
for (const [tags, passing] of Object.entries(BARRIER_CASES)) {
  test(`a node with ${tags} is passed by: ${passing || 'nobody'}`, async () => {
    const more = (map) => map.node('500,0', tags);
    const { takes } = await directOrDetour({ direct: 'highway=residential', more });
    assert.equal(goingDirect(takes), passing);
  });
}

const ONEWAY_CASES = {
  'oneway=yes': ['hike cycle car', 'hike'],
  'oneway=yes oneway:bicycle=no': ['hike cycle car', 'hike cycle'],
  'oneway=-1 oneway:bicycle=no': ['hike cycle', 'hike cycle car'],
  'oneway=yes cycleway=opposite_lane': ['hike cycle car', 'hike cycle'],
  'junction=roundabout': ['hike cycle car', 'hike'],
  'vehicle:backward=no': ['hike cycle car', 'hike'],
  'vehicle:forward=no bicycle=yes': ['hike cycle', 'hike cycle car'],
  'oneway=yes bicycle:backward=yes': ['hike cycle car', 'hike cycle'],
  'oneway:motor_vehicle=yes': ['hike cycle car', 'hike cycle'],
  'oneway:foot=yes': ['hike cycle car', 'cycle car'],
};
for (const [tags, outAndBack] of Object.entries(ONEWAY_CASES)) {
  test(`a street with ${tags} is one-way for those whom it binds`, async () => {
    const { takes, returnsBy } = await directOrDetour({ direct: `highway=residential ${tags}` });
    assert.deepEqual([takes, returnsBy].map(goingDirect), outAndBack);
  });
}

test('a route may lead up to a private gate, but not through it', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,0 1000,0 2000,0', 'highway=residential');
    map.node('1000,0', 'barrier=gate access=private');
  });
  for (const activity of ACTIVITIES) {
    const reasons = plan(activity, '0,0 990,0 2000,0').legs.map((leg) => leg.unrouted);
    assert.deepEqual(reasons, [undefined, 'noConnection']);
  }
});

test('a stile is flagged to cyclists only, and a ford to everyone', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,0 300,0 600,0 900,0', 'highway=track');
    map.node('300,0', 'barrier=stile');
    map.node('600,0', 'ford=yes');
  });
  assert.deepEqual(warningKinds(plan('cycle', '0,0 900,0')), ['push', 'ford']);
  assert.deepEqual(warningKinds(plan('hike', '0,0 900,0')), ['ford']);
  assert.deepEqual(warningKinds(plan('hike', '0,0 600,0 900,0')), ['ford']);
  assert.deepEqual(warningKinds(plan('hike', '700,0 900,0')), []);
});

const CLOSURE_CASES = {
  'access:conditional=no@(Mar-Sep)': 'hike cycle car',
  'access:conditional=no@(Mar-Sep) foot=yes': 'cycle car',
  'motor_vehicle:conditional=no@(Su)': 'car',
  'access:conditional=no@(weight>7.5)': '',
};
for (const [tags, warned] of Object.entries(CLOSURE_CASES)) {
  test(`a street with ${tags} is flagged to: ${warned || 'nobody'}`, async () => {
    const { plan } = await routingMap((map) => map.way('0,0 90,0', `highway=residential ${tags}`));
    const isWarned = (one) => warningKinds(plan(one, '0,0 90,0')).includes('closedAtTimes');
    assert.equal(ACTIVITIES.filter(isWarned).join(' '), warned);
  });
}

test('a ladder is flagged to walkers and stops a bike, as a node or as a way', async () => {
  for (const mapping of [
    { direct: 'highway=path', more: (map) => map.node('500,0', 'ladder=yes') },
    { direct: 'highway=ladder' },
  ]) {
    const { route, takes } = await directOrDetour({ ...mapping, detourM: 5000 });
    assert.deepEqual(warningKinds(route('hike')), ['ladder']);
    assert.equal(takes('mtb'), 'detour');
  }
});
