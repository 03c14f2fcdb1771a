import { openingState } from './openingHours';

const HEIDELBERG = { lat: 49.41, lon: 8.69 };
const YOSEMITE = { lat: 37.74, lon: -119.59 };
const KATHMANDU = { lat: 27.71, lon: 85.32 };
/** 12:00 in Heidelberg, 03:00 in Yosemite and 15:45 in Kathmandu. */
const WEDNESDAY = new Date('2026-07-01T10:00:00Z');

const open = (until) => ({ isOpen: true, until, ignoresHolidays: false });
const closed = (until) => ({ ...open(until), isOpen: false });

test.each([
  ['24/7', open(null)],
  ['Mo-Fr 08:00-18:00', open('18:00')],
  ['Mo-Fr 08:00-12:00,14:00-18:00', closed('14:00')],
  ['We 10:00-02:00', open('Thu 02:00')],
  ['Sa,Su 09:00-17:00', closed('Sat 09:00')],
  ['Dec-Mar 09:00-16:00', closed('1 Dec')],
  ['off', closed(null)],
])('%s, on a Wednesday noon in July', (rules, state) => {
  expect(openingState(rules, HEIDELBERG, WEDNESDAY)).toEqual(state);
});

test.each(['ask at the farm', '"by appointment"', 'Mo-Su 09:00-17:00 unknown "in fine weather"'])(
  '%s is neither open nor closed',
  (rules) => expect(openingState(rules, HEIDELBERG, WEDNESDAY)).toBeNull(),
);

test('the clock is the place’s own', () => {
  expect(openingState('09:00-16:00', YOSEMITE, WEDNESDAY)).toEqual(closed('09:00'));
  expect(openingState('15:40-15:50', KATHMANDU, WEDNESDAY)).toEqual(open('15:50'));
});

test('public holidays are the country’s own, and a country with no list says so', () => {
  // The library asks on the console for the missing list to be written.
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());
  const rules = 'Mo-Su 09:00-17:00; PH off';
  const unityDay = new Date('2026-10-03T10:00:00Z');
  expect(openingState(rules, HEIDELBERG, unityDay)).toEqual(closed('Sun 09:00'));
  expect(openingState(rules, KATHMANDU, unityDay)).toEqual({
    ...open('17:00'),
    ignoresHolidays: true,
  });
});
