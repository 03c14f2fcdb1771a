import assert from 'node:assert/strict';
import { test } from 'node:test';
import { directions, routingMap } from '../../../tests/support/routingMap.mjs';

/** Each route comes from the south to 0,0. */
const CASES = {
  'hairpins and a change of name are no decisions': {
    ways: { '0,0 200,20 0,40 200,60': 'path name=Upper' },
    to: '200,60',
    expected: [],
  },
  'going straight over a crossroads is none either': {
    ways: { '0,0 0,300': 'path', '-300,0 0,0 300,0': 'path' },
    to: '0,300',
    expected: [],
  },
  'a turn at a crossroads names the new way': {
    ways: { '0,0 0,300': 'path', '-300,0 0,0 300,0': 'path name=Querweg' },
    to: '-300,0',
    expected: ['left Querweg'],
  },
  'a sharp turn is told from a plain one': {
    ways: { '0,0 0,300': 'path', '0,0 100,-250': 'path' },
    to: '100,-250',
    expected: ['sharpRight'],
  },
  'a fork says which side to keep to': {
    ways: { '0,0 -80,300': 'path', '0,0 60,300': 'path' },
    to: '60,300',
    expected: ['keepRight'],
  },
  'a fork is announced even if its other branch is too hard to be routed': {
    ways: { '0,0 -80,300': 'path', '0,0 0,300': 'path sac_scale=alpine_hiking' },
    to: '-80,300',
    expected: ['keepLeft'],
  },
  'a jog across a street is one step': {
    ways: { '-300,0 0,0 8,0 300,0': 'residential', '8,0 8,300': 'path name=Onward' },
    to: '8,300',
    expected: ['straight Onward'],
  },
  'a road that bends past a side street needs no word': {
    from: 'secondary name=Landstrasse',
    ways: { '0,0 200,250': 'secondary name=Landstrasse', '0,0 0,300': 'residential' },
    activity: 'car',
    to: '200,250',
    expected: [],
  },
  'nor does a ramp that leaves a named way': {
    from: 'cycleway name=Damm',
    ways: { '0,0 0,900': 'cycleway name=Damm', '0,0 60,300': 'cycleway' },
    activity: 'cycle',
    to: '0,900',
    expected: [],
  },
  'a motorway exit that is passed needs no word': {
    from: 'motorway',
    ways: { '0,0 0,900': 'motorway', '0,0 100,600': 'motorway_link' },
    activity: 'car',
    to: '0,900',
    expected: [],
  },
  'a motorway exit that is taken does': {
    from: 'motorway',
    ways: { '0,0 0,900': 'motorway', '0,0 100,600': 'motorway_link destination=Vaduz;Sevelen' },
    activity: 'car',
    to: '100,600',
    expected: ['keepRight towards Vaduz, Sevelen'],
  },
};

for (const [title, { from = 'path', ways, activity = 'hike', to, expected }] of Object.entries(
  CASES,
)) {
  test(title, async () => {
    const { plan } = await routingMap((map) => {
      map.way('0,-900 0,0', `highway=${from}`);
      for (const [points, tags] of Object.entries(ways)) map.way(points, `highway=${tags}`);
    });
    const route = plan(activity, `0,-900 ${to}`);
    assert.equal(route.legs[0].unrouted, undefined);
    assert.deepEqual(directions(route), expected);
  });
}

test('a turn at a waypoint is told, and so is turning back there', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,-900 0,0 0,900', 'highway=path');
    map.way('0,0 900,0', 'highway=path');
  });
  const route = plan('hike', '0,-900 0,-400 0,0 500,0 200,0');
  assert.deepEqual(directions(route), ['waypoint', 'waypoint', 'right', 'waypoint', 'uTurn']);
});

test('doubling back is a sharp turn onto another way, and turning around on the same', async () => {
  async function directionsOnto(name) {
    const { plan } = await routingMap((map) => {
      map.way('0,-900 0,0 0,900', 'highway=residential name=Ache');
      map.way('12,-900 12,0 12,900', `highway=residential name=${name}`);
      map.way('0,0 12,0', 'highway=residential');
    });
    return directions(plan('cycle', '-5,-200 17,-200'));
  }
  assert.deepEqual(await directionsOnto('Damm'), ['sharpRight Damm']);
  assert.deepEqual(await directionsOnto('Ache'), ['uTurn Ache']);
});
