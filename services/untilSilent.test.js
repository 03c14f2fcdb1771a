import { untilSilent } from './untilSilent';

jest.useFakeTimers();

test('a transfer that ignores its signal still ends, by a silence or by a cancel', async () => {
  const deaf = () => new Promise(() => {});
  const cancel = new AbortController();
  const outcomes = Promise.allSettled([
    untilSilent(new AbortController().signal, 1000, deaf),
    untilSilent(cancel.signal, 60_000, deaf),
  ]);
  cancel.abort();
  await jest.advanceTimersByTimeAsync(1000);
  expect((await outcomes).map(({ reason }) => reason.code)).toEqual(['offline', 'offline']);
  expect(jest.getTimerCount()).toBe(0);
});
