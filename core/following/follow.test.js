import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../tests/support/assertNear.mjs';
import { courseOf, fixesOn, followAll, lineThrough } from '../../tests/support/guidedWalks.mjs';
import { fixesAlong } from '../../tests/support/simulatedFixes.mjs';
import { beginFollowing, follow } from './follow.js';
import { outlookOf } from './outlook.js';

const courseThrough = (corners) => courseOf({ geometry: lineThrough(corners) });
const walk = (course, corners, options) =>
  followAll(course, fixesOn(lineThrough(corners), options));
const oneIn = (count, fixes) => fixes.filter((_, i) => i % count === 0);
const remainingM = (course, progress) => outlookOf(course, progress).remainingM;

const STRAIGHT = courseThrough('0,0 2000,0');
const LOOP_CORNERS = '0,0 1000,0 1000,1000 0,1000 0,8';
const LOOP = courseThrough(LOOP_CORNERS);
const OUT_AND_BACK = courseThrough('0,0 2000,0 0,0');

test('standing nearer the end of a loop than its start leaves the whole loop to go', () => {
  const { progress, news } = followAll(
    LOOP,
    fixesAlong(120, () => [0, 7]),
  );
  assert.deepEqual(news, ['started']);
  assertNear(remainingM(LOOP, progress), 3992, 10);
});

test('coming to a loop along its last stretch starts it, and going round ends it', () => {
  const { events, news } = walk(LOOP, `0,300 ${LOOP_CORNERS}`);
  assert.deepEqual(news, ['started', 'arrived']);
  assertNear(events.at(-1).fix.trueM, 4292, 25);
});

test('whoever starts guidance at the wrong end is sent to the start, and has not arrived', () => {
  const { events, news } = walk(STRAIGHT, '2000,0 1990,0');
  assert.deepEqual(news, ['away']);
  assert.equal(events[0].wayBack.goal, 'start');
});

test('a restart 500 m into the way back leaves 1.5 km', () => {
  const fixes = fixesOn(lineThrough('0,0 2000,0 1500,0'));
  const stored = JSON.parse(JSON.stringify(followAll(OUT_AND_BACK, fixes).progress));
  const later = { ...fixes.at(-1), timeMs: fixes.at(-1).timeMs + 3_600_000 };
  assertNear(remainingM(OUT_AND_BACK, follow(OUT_AND_BACK, stored, later).progress), 1500, 5);
});

test('turning early on an out-and-back is the way home, and elsewhere the wrong way', () => {
  assert.deepEqual(walk(OUT_AND_BACK, '0,0 400,0 0,0').news, ['started', 'arrived']);
  assert.deepEqual(walk(OUT_AND_BACK, '400,0 0,0').news, ['started']);
  const { news, progress } = walk(STRAIGHT, '0,0 900,0 500,0 560,0');
  assert.deepEqual(news, ['started', 'wrongWay']);
  assert.equal(outlookOf(STRAIGHT, progress).isWrongWay, false);
});

test('a 100 km loop, left at km 20 and rejoined at km 25, has 75 km to go', () => {
  const course = courseThrough('0,0 30000,0 30000,20000 0,20000 0,0');
  const ride = '19000,0 20000,0 20000,900 25000,900 25000,0';
  const { progress, news } = walk(course, ride, { speedMs: 5 });
  assert.deepEqual(news, ['started', 'offRoute', 'backOnRoute']);
  assertNear(progress.atM, 25_000, 10);
  assertNear(remainingM(course, progress), 75_000, 150);
});

test('crossing a later part of the route while lost skips nothing', () => {
  const course = courseThrough('0,0 2000,0 2000,200 0,200');
  assertNear(walk(course, '0,0 500,0 500,400').progress.atM, 500, 10);
});

test('45 m off for 9 s passes in silence, and for 11 s raises one alert', () => {
  const isOff = (second) => (second >= 100 && second <= 109) || (second >= 200 && second <= 211);
  const fixes = fixesAlong(300, (second) => [1.4 * second, isOff(second) ? 45 : 0]);
  const { events, news } = followAll(STRAIGHT, fixes);
  assert.deepEqual(news, ['started', 'offRoute', 'backOnRoute']);
  assert.equal(events[1].fix, fixes[210]);
  assertNear(events[1].wayBack.distanceM, 45, 0.5);
  assertNear(events[1].wayBack.directionDeg, 180, 1);
});

test('the 40 m and 10 s hold for every usable fix, however rare', () => {
  const path = (second) => [1.4 * second, second < 60 ? 0 : 45];
  for (const accuracyM of [5, 20, 30, undefined]) {
    const alertAfterS = (everyS) => {
      const fixes = oneIn(everyS, fixesAlong(120, path, { accuracyM }));
      return (followAll(STRAIGHT, fixes).events[1].fix.timeMs - fixes[0].timeMs) / 1000 - 60;
    };
    assert.deepEqual([1, 5, 15].map(alertAfterS), [10, 10, 15]);
  }
});

test('a cyclist with a fix every 15 s hears each turn, arrives, and may turn early', () => {
  const ride = (course, corners) =>
    followAll(course, oneIn(15, fixesOn(lineThrough(corners), { speedMs: 8, restS: 15 })));
  const { events, news } = ride(courseThrough('0,0 660,0 660,480'), '0,0 660,0 660,900');
  assert.deepEqual(news, ['started', 'arrived']);
  assert.ok(events.find(({ inM }) => inM === 0).fix.trueM < 660);
  assert.deepEqual(ride(OUT_AND_BACK, '0,0 1200,0 0,0').news, ['started', 'arrived']);
  const turnedOff = ride(STRAIGHT, '0,0 1920,0 1920,500');
  assert.deepEqual(turnedOff.news, ['started', 'offRoute']);
});

test('a last hook that is ridden between two rare fixes ends in an arrival', () => {
  const course = courseOf({
    activity: 'cycle',
    geometry: lineThrough('0,0 1060,0 1060,12 1000,12'),
  });
  const stopsShort = fixesOn(lineThrough('0,0 1000,0'), { speedMs: 6, restS: 45 });
  assert.deepEqual(followAll(course, oneIn(15, stopsShort)).news, ['started', 'arrived']);
  assert.deepEqual(followAll(course, stopsShort).news, ['started']);
});

test('poor fixes raise no alert, nor does a stray one on each side of a tunnel', () => {
  const path = (second) => [second, second < 10 ? 0 : 60];
  const fixes = fixesAlong(100, path);
  for (const accuracyM of [31, 80]) {
    const poor = fixesAlong(100, path, { accuracyM }).slice(10);
    assert.deepEqual(followAll(STRAIGHT, [fixes[0], ...poor]).news, ['started']);
  }
  assert.deepEqual(followAll(STRAIGHT, [fixes[0], fixes[10], fixes[100]]).news, ['started']);
});

test('a rest beside the end is an arrival, and one well short of it is not', () => {
  const restAt = (eastM) =>
    walk(STRAIGHT, `1500,0 ${eastM},0`, { restS: 40, accuracyM: undefined });
  assert.deepEqual(restAt(1965).news, ['started', 'arrived']);
  assert.deepEqual(restAt(1955).news, ['started']);
});

test('a repeated, late or broken fix changes nothing', () => {
  const fixes = fixesOn(lineThrough('0,0 300,0'));
  const { progress } = followAll(STRAIGHT, fixes);
  for (const fix of [fixes.at(-1), fixes[3], { lat: NaN, lon: 9, timeMs: 2e12 }]) {
    assert.equal(follow(STRAIGHT, progress, fix).progress, progress);
  }
});

test('progress never skips a leg of 200 m switchbacks 20 m apart, with 12 m of noise', () => {
  const legs = Array.from({ length: 6 }, (_, i) =>
    i % 2 ? `200,${20 * i} 0,${20 * i}` : `0,${20 * i} 200,${20 * i}`,
  ).join(' ');
  const course = courseThrough(legs);
  for (let seed = 1; seed <= 30; seed++) {
    const { trail } = walk(course, legs, { noiseM: 12, memoryS: [0, 10, 60][seed % 3], seed });
    for (const { atM, fix } of trail) assertNear(atM, fix.trueM, 150);
  }
});

test('a figure of eight and five laps are each followed in order', () => {
  const eight = '0,0 400,400 400,0 0,400 0,10';
  const laps = `${'0,0 130,0 130,70 0,70 '.repeat(5)}0,0`;
  for (const corners of [eight, laps]) {
    const { trail, news } = walk(courseThrough(corners), corners, { noiseM: 8, restS: 20 });
    assert.deepEqual(news, ['started', 'arrived']);
    for (const { atM, fix } of trail) assertNear(atM, fix.trueM, 70);
  }
});

test('nobody is off a route that they have yet to reach, unless it was planned from there', () => {
  const fixes = fixesOn(lineThrough('0,60 0,300'));
  assert.deepEqual(followAll(STRAIGHT, fixes).news, ['away']);
  const { news } = followAll(STRAIGHT, fixes, beginFollowing(STRAIGHT, 60));
  assert.deepEqual(news, ['away', 'offRoute']);
});

test('the time left counts the climb where it lies, and the delays ahead', () => {
  const geometry = lineThrough('0,0 4500,0').map((point, i) => [...point, Math.min(i * 3, 600)]);
  const course = courseOf({ geometry });
  course.hazards = [{ id: 'jam', atM: 2000, lengthM: 500, text: 'Queue', delayS: 200 }];
  assertNear(outlookOf(course, beginFollowing(course)).remainingS, 7200 + 200, 30);
  const halfWay = outlookOf(course, walk(course, '0,0 2250,0').progress);
  assertNear(halfWay.remainingS, 1800 + 100, 30);
  assertNear(halfWay.ascentLeftM, 0, 3);
  assert.equal(outlookOf(STRAIGHT, beginFollowing(STRAIGHT)).ascentLeftM, null);
});
