import { choosePois } from './poiPins';

const poi = (osmId, lon, more) => ({ osmId, lat: 47, lon, category: 'spring', rank: 42, ...more });
const POIS = [
  poi('hut', 9.5, { category: 'shelter', rank: 67 }),
  poi('trough by the hut', 9.501),
  poi('village fountain', 9.53, { clearZoom: 15 }),
  poi('car park', 9.56, { category: 'other', rank: 18 }),
];

const shownAt = (zoom, category) =>
  choosePois(POIS, { bbox: [9.4, 46.9, 9.6, 47.1], camera: { zoom } }, category).map(
    ({ osmId }) => osmId,
  );

test('lesser places get their pins as there comes room for them', () => {
  expect(shownAt(13)).toEqual(['hut']);
  expect(shownAt(15)).toEqual(['hut', 'village fountain', 'car park']);
  expect(shownAt(18)).toHaveLength(4);
});

test('a chosen category shows whatever it covers', () => {
  expect(shownAt(13, 'spring')).toEqual(['trough by the hut', 'village fountain']);
});
