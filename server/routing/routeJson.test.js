import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomInt, randomLcg } from 'd3-random';
import { routeJson } from './routeJson.js';

test('every point comes back as the very same numbers', () => {
  const between = (least, most) => randomInt.source(randomLcg(most))(least, most);
  const [lon, lat, height] = [between(-180e6, 180e6), between(-90e6, 90e6), between(-4000, 88_000)];
  const geometry = Array.from({ length: 5000 }, () => [lon() / 1e6, lat() / 1e6, height() / 10]);
  geometry.push([0, -0.000001, null], [10, 0.1, -0.1], [-180, -90, -32768]);
  for (const line of [geometry, geometry.slice(-1)]) {
    const route = { geometry: line, steps: [{ name: 'Fürsten"steig' }] };
    assert.deepEqual(JSON.parse(routeJson(route)), route);
  }
});

test('a finer number is rounded, also up to a whole one', () => {
  const { geometry } = JSON.parse(
    routeJson({ steps: [], geometry: [[9.9999999, -46.9999996, 999.96]] }),
  );
  assert.deepEqual(geometry, [[10, -47, 1000]]);
});
