import assert from 'node:assert/strict';
import { test } from 'node:test';
import { directOrDetour, routingMap, warningKinds } from '../../../tests/support/routingMap.mjs';

test('cyclists leave a main road for a quiet one, and a quiet one for a cycle route', async () => {
  const busy = await directOrDetour({ direct: 'highway=primary', detourM: 500 });
  assert.equal(busy.takes('cycle'), 'detour');
  const more = (map, ref) => map.relation([{ type: 'way', ref }], 'type=route route=bicycle');
  const signposted = await directOrDetour({ direct: 'highway=residential', detourM: 150, more });
  assert.equal(signposted.takes('cycle'), 'detour');
});

test('a path that is signed for bikes counts as a cycleway', async () => {
  const { plan } = await routingMap((map) =>
    map.way('0,0 90,0', 'highway=path bicycle=designated'),
  );
  assert.deepEqual(Object.keys(plan('cycle', '0,0 90,0').wayTypes), ['cycleway']);
});

test('gravel is ridden unless it is to be avoided', async () => {
  const { takes, plan } = await directOrDetour({ direct: 'highway=track surface=gravel' });
  assert.equal(takes('cycle'), 'direct');
  assert.equal(takes('cycle', { avoidUnpaved: true }), 'detour');
  assert.deepEqual(warningKinds(plan('cycle', '0,0 400,0', { avoidUnpaved: true })), ['unpaved']);
});

test('the bike is pushed only to save a very long way, and the route says so', async () => {
  const direct = 'highway=footway';
  assert.equal((await directOrDetour({ direct, detourM: 3000 })).takes('cycle'), 'detour');
  const { route } = await directOrDetour({ direct, detourM: 10_000 });
  assert.deepEqual(warningKinds(route('cycle')), ['push']);
});

test('a mountain bike leaves the street for a track', async () => {
  const ways = { direct: 'highway=residential', detour: 'highway=track', detourM: 300 };
  const { takes } = await directOrDetour(ways);
  assert.deepEqual([takes('mtb'), takes('cycle')], ['detour', 'direct']);
});

test('a trail is ridden up to the chosen grade', async () => {
  const { takes, route } = await directOrDetour({ direct: 'highway=path mtb:scale=3+' });
  assert.deepEqual([takes('mtb'), takes('cycle')], ['detour', 'detour']);
  const bold = route('mtb', { maxMtbScale: 3 });
  assert.deepEqual(bold.hardestGrade, { scale: 'mtb', level: 3 });
  assert.deepEqual(warningKinds(bold), ['difficult']);
});

test('a mountain trail with no grade for bikes is judged by its hiking grade', async () => {
  const direct = 'highway=path sac_scale=demanding_mountain_hiking';
  const { takes, route } = await directOrDetour({ direct });
  assert.equal(takes('mtb'), 'detour');
  assert.deepEqual(route('mtb', { maxMtbScale: 4 }).warnings[0].grade, { scale: 'sac', level: 3 });
});

test('riders climb on the track and come down the trail', async () => {
  const ways = { direct: 'highway=path mtb:scale=2', detour: 'highway=track' };
  const { takes, returnsBy } = await directOrDetour({ ...ways, heightAt: (x) => 1000 + x / 8 });
  assert.deepEqual([takes('mtb'), returnsBy('mtb')], ['detour', 'direct']);
});

test('a touring bike is told that the only link is too difficult', async () => {
  const { plan } = await routingMap((map) => {
    map.way('0,0 900,0', 'highway=track');
    map.way('900,0 2000,0', 'highway=footway sac_scale=mountain_hiking');
    map.way('2000,0 2900,0', 'highway=track');
  });
  assert.equal(plan('cycle', '0,0 2900,0').legs[0].unrouted, 'tooDifficult');
});
