import assert from 'node:assert/strict';
import test from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { METRES_PER_DEGREE } from '../geo/distance.js';
import { incidentsOnRoute } from './onRoute.js';

/** From metres east and north on the equator, such as `0,0 100,0`. */
const lineOf = (text) =>
  text.split(' ').map((pair) => pair.split(',').map((metres) => metres / METRES_PER_DEGREE));

function placeOf(text) {
  const [[lon, lat]] = lineOf(text);
  return { lat, lon };
}

const EASTWARD = lineOf('0,0 5000,0');
const spot = (where, more) => ({ id: 'x', title: 'Traffic jam', ...placeOf(where), ...more });
const stretch = (where, more) => spot(where, { line: lineOf(where), ...more });

/** Each time that the route meets it, as `from+length`. */
const met = (incident, route = EASTWARD) =>
  incidentsOnRoute(route, [incident])
    .map(({ atM, lengthM }) => `${Math.round(atM)}+${Math.round(lengthM)}`)
    .join(' ');

test('incidents come in the order of the route, with their delays in words', () => {
  const jam = stretch('2000,6 3000,6', { delayS: 300 });
  const accident = spot('500,0', { id: 'y', title: 'Accident' });
  const found = incidentsOnRoute(EASTWARD, [jam, accident]);
  assert.deepEqual(
    found.map(({ id, text, delayS }) => [id, text, delayS]),
    [
      ['y', 'Accident', 0],
      ['x', 'Traffic jam with a delay of 5 minutes', 300],
    ],
  );
  assert.equal(met(jam), '2000+1000');
});

test('the opposite carriageway counts only if both directions are affected', () => {
  const opposite = [
    [stretch('3000,12 2000,12'), '2000+1000'],
    [spot('3000,12', { end: placeOf('2000,12') }), '2000+1000'],
    [spot('2000,12', { headingDeg: 270 }), '2000+0'],
  ];
  for (const [incident, ifBothWays] of opposite) {
    assert.equal(met(incident), '');
    assert.equal(met({ ...incident, isBothWays: true }), ifBothWays);
  }
});

test('a road that crosses, forks off or runs alongside does not count', () => {
  const others = [
    stretch('2000,-500 2000,500'),
    stretch('2000,-15 2000,15'),
    stretch('1500,-290 2500,290'),
    stretch('2000,0 2060,10 2500,400'),
    stretch('1000,45 3000,45'),
    spot('2000,0', { headingDeg: 5 }),
    spot('2000,0', { end: placeOf('2100,2000') }),
  ];
  for (const incident of others) assert.equal(met({ ...incident, isBothWays: true }), '');
});

test('a closed exit counts only for those who take it', () => {
  const exit = stretch('2000,0 2250,-12 2400,-150', { isSlipRoad: true });
  assert.equal(met(exit), '');
  assert.equal(met(exit, lineOf('0,0 2000,0 2250,-12 2400,-150 2400,-900')), '2000+454');
});

test('a route that leaves a jam halfway gets half its delay', () => {
  const jam = stretch('1000,0 3000,0', { delayS: 600 });
  const [{ delayS }] = incidentsOnRoute(lineOf('0,0 2000,0 2000,900'), [jam]);
  assertNear(delayS, 300, 20);
});

test('a stretch known by its ends follows a winding road, or is met where the route enters', () => {
  const works = spot('1000,0', { end: placeOf('2000,0') });
  assert.equal(met(works, lineOf('0,0 1000,0 1000,500 2000,500 2000,0 3000,0')), '1000+2000');
  assert.equal(met(works, lineOf('0,0 1500,0')), '1000+0');
});

test('what is passed twice is listed twice, under two ids', () => {
  const thereAndBack = lineOf('0,0 3000,0 3100,0 3000,0 0,0');
  const works = stretch('1000,0 2000,0', { isBothWays: true });
  assert.equal(met(works, thereAndBack), '1000+1000 4200+1000');
  assert.equal(new Set(incidentsOnRoute(thereAndBack, [works]).map(({ id }) => id)).size, 2);
});

test('a route that touches neither end of a stretch meets it by the number of its road', () => {
  const route = lineOf('3000,-900 3000,200 6000,200 6000,900');
  const steps = [
    { name: 'D 5', atM: 0 },
    { name: 'N 164', atM: 1100 },
    { atM: 4100 },
    { atM: 4800 },
  ];
  function spans(from, to, road) {
    const found = incidentsOnRoute(route, [spot(from, { end: placeOf(to), road })], steps);
    return found.map(({ atM, lengthM }) => [atM, lengthM]);
  }
  assert.deepEqual(spans('0,0', '9000,0', 'N0164'), [[1100, 3000]]);
  assert.deepEqual(spans('9000,0', '0,0', 'N0164'), []);
  assert.deepEqual(spans('7000,0', '19000,0', 'N0164'), []);
  assert.deepEqual(spans('0,0', '9000,0', 'N1064'), []);
  assert.deepEqual(spans('0,0', '9000,0'), []);
});
