import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClearZoomFinder } from './clearZoom.js';

// At 47° N and zoom 13, 0.001° is 8.5 screen points to the north and 5.8 to the east.
const place = (kind, lat, lon, rank = 50) => ({ kind, name: 'Steinegg', lat, lon, rank });
const village = place('village', 47, 9.5);
const [summit, foreSummit] = [place('peak', 47.5, 9.5, 63), place('peak', 47.504, 9.5, 60)];
const clearZoomOf = createClearZoomFinder([village, summit, foreSummit]);

test('a pin waits for the zoom at which it is off a village’s name', () => {
  assert.equal(clearZoomOf(place('spring', 47.001, 9.5)), 15);
  assert.equal(clearZoomOf(place('spring', 47.003, 9.5)), 13);
  assert.equal(clearZoomOf(place('spring', 47, 9.505)), 14);
  assert.equal(clearZoomOf(place('spring', 47.1, 9.5)), 0);
});

test('a place right on a name still gets its pin in the end', () => {
  assert.equal(clearZoomOf(place('spring', 47, 9.5)), 17);
});

test('of two landmarks only the lesser gives way', () => {
  assert.equal(clearZoomOf(summit), 0);
  assert.equal(clearZoomOf(foreSummit), 14);
});
