import { quantitiesIn } from '../ui/quantities';
import { degreesText, minutesText, positionMessage } from './positionWords';

test('coordinates name their side of the globe, and minutes never reach 60', () => {
  expect(degreesText(-33.8567844, 'NS')).toBe('33.85678° S');
  expect(minutesText(-70.1027, 'EW')).toBe('70° 06.162′ W');
  expect(minutesText(46.9999999, 'NS')).toBe('47° 00.000′ N');
});

test('the message fits one SMS, and leaves out what is unknown', () => {
  const fix = { lat: -43.59501, lon: -170.14182, ele: 3724, accuracyM: 8, timeMs: 1.8e12 };
  const message = positionMessage(fix, quantitiesIn('imperial'));
  expect(message).toMatch(/-43.59501, -170.14182\nAltitude 12,218 ft\nAccurate to 26 ft\n/);
  expect(message).toMatch(/^[\n -~]{1,160}$/);
  const bare = positionMessage({ ...fix, ele: null, accuracyM: null }, quantitiesIn('metric'));
  expect(bare).not.toMatch(/Altitude|Accurate/);
});
