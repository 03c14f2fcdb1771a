import { createClock } from '@tarnway/core/sky/clock';
import { quantitiesIn } from '../quantities';
import { darknessCaution, darknessText } from './darknessWords';

/** A route of 40 km that begins at 06:00, and spends the same `hours` in each light. */
function wordsFor(lights, hours, supplies) {
  const durationS = hours * 3600;
  const light = {
    runs: lights.map((name, i) => ({
      light: name,
      share: 1 / lights.length,
      afterS: i * durationS,
      durationS,
    })),
    clock: createClock('Europe/Vienna', 11),
    startMs: Date.parse('2027-03-20T06:00+01:00'),
  };
  const { distance } = quantitiesIn('metric');
  return [darknessCaution(light), darknessText({ distanceM: 40_000, supplies }, light, distance)];
}

test('a long tour names the huts on either side of its first nightfall', () => {
  const huts = [5, 18, 23, 30].map((km) => ({ name: `Hut ${km}`, kind: 'hut', atM: km * 1000 }));
  const supplies = [...huts, { name: 'Bus stop', kind: 'shelter', atM: 19_000 }];
  expect(wordsFor(['sun', 'later'], 12, supplies)).toEqual([
    'more than a day',
    'The light goes at 18:00, after 20.0 km, with 12 h 00 min to go. You pass Hut 18 at 18.0 km and Hut 23 at 23.0 km.',
  ]);
  expect(wordsFor(['sun', 'later'], 12)[1]).toMatch(/to go. Plan where to spend the night.$/);
});

test('a walk up to the sunrise needs a lamp, and does not end after dark', () => {
  expect(wordsFor(['dark', 'twilight'], 1)).toEqual([
    'starts in the dark',
    'This route starts in the dark. The light comes at 07:00. Take a lamp.',
  ]);
  expect(wordsFor(['dark'], 1)[0]).toBe('in the dark');
  expect(wordsFor(['twilight', 'sun'], 1)).toEqual([undefined, undefined]);
});
