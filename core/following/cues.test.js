import assert from 'node:assert/strict';
import { test } from 'node:test';
import { courseOf, fixesOn, followAll, lineThrough } from '../../tests/support/guidedWalks.mjs';
import { fixesAlong, switchbacks, withNoise } from '../../tests/support/simulatedFixes.mjs';
import { STEP_TYPES } from '../routing/routeAnswer.js';
import { sentenceFor, spokenDistance, stepText } from './words.js';

function heardOn(route, { units = 'metric', hazards = [], ...pace } = {}) {
  const { events } = followAll({ ...courseOf(route), hazards }, fixesOn(route.geometry, pace));
  return events.map((event) => sentenceFor(event, units));
}

const typesOf = (geometry) => courseOf({ geometry }).steps.map(({ type }) => type);
const recorded = (seconds, path) =>
  fixesAlong(seconds, withNoise(path, 1, 3, 20)).map(({ lon, lat }) => [lon, lat]);

test('a walker hears each turn early and at the turn, and close turns together', () => {
  assert.deepEqual(heardOn({ geometry: lineThrough('0,0 400,0 400,40 800,40') }), [
    'Follow the route.',
    'In 100 metres, turn left, then turn right.',
    'Turn left, then turn right.',
    'Turn right.',
    'In 100 metres, reach your destination.',
    'You have arrived.',
  ]);
});

test('a driver is told much earlier, and of each hazard once', () => {
  const route = {
    activity: 'car',
    geometry: lineThrough('0,0 12000,0', 200),
    steps: [{ type: 'roundabout', atM: 8000, exit: 2, name: 'B 37' }],
  };
  const hazards = [{ id: 'a', atM: 6000, lengthM: 800, text: 'Roadworks' }];
  assert.deepEqual(heardOn(route, { speedMs: 34, hazards, units: 'imperial' }).slice(1, 4), [
    'Take care in 1.3 miles: Roadworks, for 0.5 miles.',
    'In 0.6 miles, at the roundabout, take the second exit onto B 37.',
    'At the roundabout, take the second exit onto B 37.',
  ]);
});

test('a waypoint and its turn are one instruction, whether or not the router gives the turn', () => {
  const geometry = lineThrough('0,0 600,0 0,0');
  const stop = { type: 'waypoint', atM: 600 };
  for (const steps of [[stop], [stop, { type: 'uTurn', atM: 600 }]]) {
    assert.deepEqual(heardOn({ geometry, steps }).slice(1, -2), [
      'In 100 metres, at waypoint 2, turn around.',
      'At waypoint 2, turn around.',
    ]);
  }
});

test('a recorded line has steps for its corners, and none for wobble, a rest or a wide curve', () => {
  const corner = (second) => [Math.min(second, 300), Math.min(300 - second, 0)];
  const rest = (second) => [Math.min(second, 300) + Math.max(second - 900, 0), 0];
  const curve = (second) => [150 * Math.sin(second / 150), 150 * Math.cos(second / 150)];
  assert.deepEqual(typesOf(recorded(600, corner)), ['right', 'arrive']);
  assert.deepEqual(typesOf(recorded(1200, rest)), ['arrive']);
  assert.deepEqual(typesOf(recorded(600, curve)), ['arrive']);
});

test('a dozen hairpins are announced once', () => {
  assert.deepEqual(typesOf(recorded(1300, switchbacks(1, 100))), ['switchbacks', 'arrive']);
});

test('distances are said in round figures', () => {
  const said = (units) => [3, 47, 130, 960, 1620, 23_400].map((m) => spokenDistance(m, units));
  assert.equal(
    said('metric').join(', '),
    '10 metres, 50 metres, 150 metres, 1 kilometre, 1.6 kilometres, 23 kilometres',
  );
  assert.equal(
    said('imperial').join(', '),
    '10 feet, 150 feet, 450 feet, 0.6 miles, 1 mile, 15 miles',
  );
});

test('every step that the router gives on the way has words', () => {
  for (const type of STEP_TYPES.slice(1)) {
    assert.doesNotMatch(stepText({ type, exit: 1, number: 2, name: 'Way' }), /undefined/);
  }
});

test('a slip road leads towards the places on its sign, not onto them', () => {
  assert.equal(stepText({ type: 'keepRight', name: 'towards Chur' }), 'Keep right towards Chur');
});
