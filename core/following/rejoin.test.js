import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import {
  answerThrough,
  courseOf,
  fixesOn,
  followAll,
  lineThrough,
} from '../../tests/support/guidedWalks.mjs';
import { placeAt } from '../../tests/support/simulatedFixes.mjs';
import { placeGapM } from '../geo/distance.js';
import { finishJob } from '../jobs/runInSlices.js';
import { leftFrom } from './course.js';
import { detourRequest, withDetour } from './rejoin.js';
import { reverseRoute } from './reverseRoute.js';
import { stepText } from './words.js';

const ROUTE = {
  ...answerThrough('0,0 2000,0 2000,200 0,200'),
  legs: [
    { startIndex: 0, endIndex: 100 },
    { startIndex: 100, endIndex: 420, unrouted: 'noConnection' },
  ],
  steps: [
    { type: 'waypoint', atM: 1000 },
    { type: 'left', atM: 2000 },
  ],
  warnings: [{ kind: 'busyRoad', atM: 100, lengthM: 1400 }],
  supplies: [{ name: 'Well', atM: 1200 }],
};

function strayed(corners, route = ROUTE) {
  const course = courseOf(route);
  return [route, course, followAll(course, fixesOn(lineThrough(corners))).progress];
}

function assertTarget(situation, eastM, northM) {
  const target = detourRequest(...situation).waypoints[1];
  assertNear(placeGapM(target, placeAt(eastM, northM)), 0, 3);
}

const listSteps = (route) =>
  courseOf(route).steps.map((step) => `${Math.round(step.atM / 10) * 10} ${stepText(step)}`);

test('a detour aims ahead, but never beyond a waypoint or at the way home', () => {
  assertTarget(strayed('0,0 300,0 300,-80'), 450, 0);
  assertTarget(strayed('0,0 900,0 900,-80 1300,-80'), 1000, 0);
  assertTarget(strayed('0,0 300,0 300,130'), 450, 0);
});

test('before the start it aims at the start, and by car at the next stop', () => {
  assertTarget(strayed('900,-500 900,-490'), 0, 0);
  assertTarget(strayed('0,0 300,0 300,-80', { ...ROUTE, activity: 'car' }), 1000, 0);
});

test('the rest of the route keeps its waypoints, turns, warnings and supplies', () => {
  const route = withDetour(...strayed('0,0 300,0 300,-80'), answerThrough('300,-80 450,-80 450,0'));
  assert.deepEqual(listSteps(route), [
    '230 Turn right',
    '780 Pass waypoint 2',
    '1780 Turn left',
    '3980 Reach your destination',
  ]);
  assertNear(route.supplies[0].atM, 980, 2);
  assertNear(route.warnings[0].atM, 230, 2);
  assertNear(route.warnings[0].lengthM, 1050, 2);
  const { startIndex, endIndex } = route.legs.find((leg) => leg.unrouted);
  assert.deepEqual(route.geometry.slice(startIndex, endIndex + 1), ROUTE.geometry.slice(100));
});

test('a detour that meets the line further on does not lead back along it', () => {
  const detour = answerThrough('300,-80 700,-80 700,0 450,0');
  const route = withDetour(...strayed('0,0 300,0 300,-80'), detour);
  assert.deepEqual(listSteps(route).slice(0, 2), ['480 Turn right', '780 Pass waypoint 2']);
});

test('a drive keeps the time of each road, on a detour and after it', () => {
  const drive = (corners, ...times) => ({
    ...answerThrough(corners),
    activity: 'car',
    estTimeS: times[0].leftS,
    timesLeft: times,
  });
  const route = drive('0,0 3000,0', { atM: 0, leftS: 330 }, { atM: 2000, leftS: 30 });
  route.steps = [{ type: 'waypoint', atM: 1000 }];
  const detour = drive('300,-80 1000,-80 1000,0', { atM: 0, leftS: 78 });
  const course = courseOf(withDetour(...strayed('0,0 300,0 300,-80', route), detour));
  const leftS = (atM) => Math.round(leftFrom(course, atM).remainingS);
  assert.deepEqual([0, 780, 1780, 2280].map(leftS), [258, 180, 30, 15]);
});

test('a gap between the last way and the line is marked unrouted', () => {
  const route = withDetour(...strayed('0,0 300,0 300,-80'), answerThrough('300,-80 450,-80'));
  assert.equal(route.legs[1].unrouted, 'tooFarFromWay');
});

test('in reverse, turns swap sides and everything lies as far from the other end', () => {
  const route = finishJob(reverseRoute(ROUTE));
  assert.deepEqual(listSteps(route).slice(0, 3), [
    '2000 Turn right',
    '2200 Turn right',
    '3200 Pass waypoint 2',
  ]);
  assertNear(route.warnings[0].atM, 2700, 1);
  assert.deepEqual(route.legs[0], { startIndex: 0, endIndex: 320, unrouted: 'noConnection' });
});
