import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomLcg } from 'd3-random';
import { bboxContains, growBbox } from '@tarnway/core/geo/bbox';
import { PHOTOS_PER_PAGE } from '@tarnway/core/photos/photoRules';
import { insertPhotos } from '../../tests/support/manyPhotos.mjs';
import { openDatabase } from './openDatabase.js';
import { createPhotoFinder, MAX_LISTED } from './photoFinder.js';

const random = randomLcg(7);
const SUMMIT = { lat: 0.01, lon: 0.01 };
const EDGES = [
  { lat: 90, lon: 180 },
  { lat: -90, lon: -180 },
];
const places = [
  ...EDGES,
  ...Array.from({ length: 4000 }, () => ({
    lat: (random() - 0.5) ** 3,
    lon: (random() - 0.5) ** 3,
  })),
  ...Array(700).fill(SUMMIT),
];
const db = openDatabase(':memory:');
insertPhotos(db, places);
const finder = createPhotoFinder(db);

const indexesOf = (photos) => photos.map(({ caption }) => Number(caption));
const newestIn = (bbox) =>
  [...places.keys()].filter((i) => bboxContains(bbox, places[i])).reverse();

test('a box lists all of its photos, or a spread of them that counts them all', () => {
  for (let round = 0; round < 100; round++) {
    const { lat, lon } = places[2 + Math.floor(random() * 4700)];
    const bbox = growBbox([lon, lat, lon, lat], 10 ** (random() * 6) - 1);
    const [photos, expected] = [finder.overview(bbox), newestIn(bbox)];
    if (expected.length <= MAX_LISTED) assert.deepEqual(indexesOf(photos), expected);
    assert.ok(photos.length <= MAX_LISTED && photos.every((photo) => bboxContains(bbox, photo)));
    assert.equal(
      photos.reduce((sum, { count }) => sum + count, 0),
      expected.length,
    );
    assert.deepEqual(indexesOf(finder.page(bbox, 1)), expected.slice(0, PHOTOS_PER_PAGE));
  }
});

test('a crowd of new photos hides no lone old one', () => {
  assert.deepEqual(indexesOf(finder.overview([-180, -90, 180, 90])).slice(-2), [1, 0]);
});

test('pages reach every photo of one crowded spot', () => {
  const bbox = [SUMMIT.lon, SUMMIT.lat, SUMMIT.lon, SUMMIT.lat];
  const pages = Array.from({ length: 13 }, (_, index) => finder.page(bbox, index + 1));
  assert.deepEqual(indexesOf(pages.flat()), newestIn(bbox));
});
