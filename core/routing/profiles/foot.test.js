import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../../tests/support/assertNear.mjs';
import { directOrDetour, routingMap, warningKinds } from '../../../tests/support/routingMap.mjs';

const EASY_DETOUR = { detour: 'highway=path sac_scale=hiking', detourM: 2000 };

test('a hard trail is taken only by choice, and then with its grade', async () => {
  const direct = 'highway=path sac_scale=difficult_alpine_hiking';
  const { takes, route } = await directOrDetour({ direct, ...EASY_DETOUR });
  assert.equal(takes('hike'), 'detour');
  assert.equal(takes('hike', { maxSacScale: 5 }), 'detour');
  assert.deepEqual(route('hike').hardestGrade, { scale: 'sac', level: 1 });

  const { hardestGrade, warnings } = route('hike', { maxSacScale: 6 });
  assert.deepEqual(hardestGrade, { scale: 'sac', level: 6 });
  assert.deepEqual([warnings[0].kind, warnings[0].grade], ['difficult', hardestGrade]);
  assertNear(warnings[0].atM, 100, 1);
  assertNear(warnings[0].lengthM, 1000, 1);
});

test('hiking goes up to T3 and running to T2', async () => {
  const direct = 'highway=path sac_scale=demanding_mountain_hiking';
  const { takes } = await directOrDetour({ direct, ...EASY_DETOUR });
  assert.deepEqual([takes('hike'), takes('run')], ['direct', 'detour']);
});

for (const grade of ['T5', 'hiking;alpine_hiking']) {
  test(`a trail graded ${grade} is too hard by default`, async () => {
    const direct = `highway=path sac_scale=${grade}`;
    assert.equal((await directOrDetour({ direct, ...EASY_DETOUR })).takes('hike'), 'detour');
  });
}

for (const direct of [
  'highway=via_ferrata',
  'highway=path via_ferrata_scale=2+',
  'highway=path via_ferrata_scale=C/D',
]) {
  test(`${direct} needs its own option`, async () => {
    const { takes, route } = await directOrDetour({ direct, ...EASY_DETOUR });
    assert.equal(takes('hike', { maxSacScale: 6 }), 'detour');
    assert.deepEqual(warningKinds(route('hike', { viaFerrata: true })), ['viaFerrata']);
  });
}

test('a waymarked route is worth a small detour', async () => {
  const paths = { direct: 'highway=path', detour: 'highway=path', detourM: 100 };
  const more = (map, ref) => map.relation([{ type: 'way', ref }], 'type=route route=hiking');
  assert.equal((await directOrDetour(paths)).takes('hike'), 'direct');
  assert.equal((await directOrDetour({ ...paths, more })).takes('hike'), 'detour');
});

test('a busy road is avoided, and flagged where nothing else leads', async () => {
  const { takes } = await directOrDetour({ direct: 'highway=primary', detour: 'highway=path' });
  assert.equal(takes('hike'), 'detour');
  const { plan } = await routingMap((map) => map.way('0,0 900,0', 'highway=primary'));
  assert.deepEqual(warningKinds(plan('run', '0,0 900,0')), ['busyRoad']);
});

test('a hike goes round a hill rather than over it', async () => {
  const heightAt = (x, y) => 1000 + Math.max(250 - Math.hypot(x - 500, y), 0);
  const paths = { direct: 'highway=path', detour: 'highway=path' };
  assert.equal((await directOrDetour({ ...paths, heightAt })).takes('hike'), 'detour');
});
