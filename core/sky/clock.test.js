import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClock, shiftDate } from './clock.js';

const at = Date.parse;

test('a day runs from local midnight to the next, however the clocks change', () => {
  const days = [
    ['Europe/Vaduz', '2027-03-27', '2027-03-26T23:00Z', 24],
    ['Europe/Vaduz', '2027-03-28', '2027-03-27T23:00Z', 23],
    ['Europe/Vaduz', '2027-10-31', '2027-10-30T22:00Z', 25],
    // Here midnight is skipped, and there it comes twice.
    ['America/Santiago', '2024-09-08', '2024-09-08T04:00Z', 23],
    ['America/Havana', '2024-11-03', '2024-11-03T04:00Z', 25],
    ['Australia/Lord_Howe', '2024-10-06', '2024-10-05T13:30Z', 23.5],
    ['Pacific/Kiritimati', '2027-01-01', '2026-12-31T10:00Z', 24],
  ];
  for (const [zone, date, start, hours] of days) {
    const clock = createClock(zone, 0);
    const [fromMs, toMs] = clock.daySpan(date);
    assert.deepEqual([fromMs, (toMs - fromMs) / 3_600_000], [at(start), hours], zone);
    assert.deepEqual([fromMs, toMs - 1, toMs].map(clock.dateAt), [date, date, shiftDate(date, 1)]);
  }
});

test('times and offsets read as on the wall, on both sides of a change', () => {
  const { timeText, offsetText, stampText } = createClock('Europe/Vaduz', 9.5);
  const read = (time) => `${timeText(at(time))} ${offsetText(at(time))}`;
  assert.equal(read('2027-10-31T00:29:40Z'), '02:30 UTC+2');
  assert.equal(read('2027-10-31T01:30:20Z'), '02:30 UTC+1');
  assert.equal(read('2027-10-31T22:59:45Z'), '24:00 UTC+1');
  assert.equal(stampText(at('2027-10-31T23:00:05Z')), '2027-11-01 00:00:05');
  assert.equal(createClock('America/St_Johns', -53).offsetText(at('2027-01-01')), 'UTC-3:30');
});

test('a phone that lacks a zone’s name uses its former name, or else ship’s time', (t) => {
  const { DateTimeFormat } = Intl;
  t.mock.method(Intl, 'DateTimeFormat', function (locale, options) {
    if (options.timeZone !== 'Asia/Katmandu') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  assert.equal(createClock('Asia/Kathmandu', 85).offsetText(at('2027-01-01')), 'UTC+5:45');
  assert.equal(createClock('Etc/GMT+2', -31).offsetText(at('2027-01-01')), 'UTC-2');
});
