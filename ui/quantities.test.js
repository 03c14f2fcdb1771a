import { bytesText, durationText, quantitiesIn } from './quantities';

test.each([
  [0, '0 m', '0 ft'],
  [222.4, '222 m', '730 ft'],
  [999.6, '1.00 km', '0.62 mi'],
  [9996, '10.0 km', '6.21 mi'],
  [1_234_500, '1,235 km', '767 mi'],
  [null, '–', '–'],
])('%s m is %s or %s', (metres, metric, imperial) => {
  expect(quantitiesIn('metric').distance(metres)).toBe(metric);
  expect(quantitiesIn('imperial').distance(metres)).toBe(imperial);
});

test('heights and speeds follow the units', () => {
  expect(quantitiesIn('metric').height(-0.2)).toBe('0 m');
  expect(quantitiesIn('imperial').height(2000)).toBe('6,562 ft');
  expect(quantitiesIn('metric').speed(1.25)).toBe('4.5 km/h');
});

test('a duration never shows 60 of a smaller unit', () => {
  expect([59.6, 3590, 7500, null].map((seconds) => durationText(seconds))).toEqual([
    '1 min',
    '1 h 00 min',
    '2 h 05 min',
    '–',
  ]);
});

test('a size has three digits at most, and only nothing is 0', () => {
  expect([0, 1, 999_001, 5e8, 999.6e6].map(bytesText).join()).toBe(
    '0 kB,1 kB,1.00 MB,500 MB,1.00 GB',
  );
});
