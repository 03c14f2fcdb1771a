import { incidentsInView } from './incidentsInView';

const VIEWPORT = { bbox: [9, 47, 9.1, 47.1], camera: { zoom: 13 } };

test('a stretch that begins out of view has its sign where it comes into view', () => {
  const line = [46.9, 47.02, 47.05].map((lat) => [9.05, lat]);
  const { signs } = incidentsInView([{ lat: 46.9, lon: 9.05, line }], VIEWPORT);
  expect(signs.map(({ place }) => place)).toEqual([{ lat: 47.02, lon: 9.05 }]);
});

test('of two signs that would overlap, the graver shows', () => {
  const incidents = [47.05, 47.0501, 47.09].map((lat) => ({ lat, lon: 9.05 }));
  const { signs } = incidentsInView(incidents, VIEWPORT);
  expect(signs.map(({ incident }) => incident)).toEqual([incidents[0], incidents[2]]);
});
