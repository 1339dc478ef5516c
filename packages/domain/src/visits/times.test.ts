import { describe, expect, test } from 'vitest';
import { visitForm, wallSpanOf, withStart } from './form';
import { describeHours, describeSpan, overlaps, shiftSpan, spanOfDays } from './times';

// Chicago's clocks skip 2:00 to 3:00 on March 10, 2030, and repeat 1:00 to 2:00 on November 3.
const ZONE = 'America/Chicago';
const DAY = 24 * 60;
const iso = (time: string) => new Date(`2030-${time}`).toISOString();
const span = (start: string, end: string) => ({ start: iso(start), end: iso(end) });

test.each([
  ['03-10', 23],
  ['11-03', 25],
  ['06-01', 24],
])('%s lasts %i hours', (date, hours) => {
  const { start, end } = spanOfDays(`2030-${date}`, `2030-${date}`, ZONE);
  expect((Date.parse(end) - Date.parse(start)) / 3_600_000).toBe(hours);
});

test('a visit that ends at midnight is not on the next day', () => {
  const evening = span('03-05T22:00-06:00', '03-06T00:00-06:00');
  const isOn = (day: string) => overlaps(evening, spanOfDays(day, day, ZONE));
  expect(['2030-03-04', '2030-03-05', '2030-03-06'].map(isOn)).toEqual([false, true, false]);
});

test.each([
  [
    'keeps its hours past a change',
    ['03-08T08:00-06:00', '03-08T17:00-06:00'],
    3 * DAY,
    ['03-11T08:00-05:00', '03-11T17:00-05:00'],
  ],
  [
    'keeps them through the night of one',
    ['11-01T22:00-05:00', '11-02T06:00-05:00'],
    DAY,
    ['11-02T22:00-05:00', '11-03T06:00-06:00'],
  ],
  [
    'keeps its length in the skipped hour',
    ['03-09T02:00-06:00', '03-09T03:00-06:00'],
    DAY,
    ['03-10T03:00-05:00', '03-10T04:00-05:00'],
  ],
  [
    'goes back over midnight',
    ['03-05T00:30-06:00', '03-05T01:30-06:00'],
    -60,
    ['03-04T23:30-06:00', '03-05T00:30-06:00'],
  ],
  [
    'stays in the repeated hour',
    ['11-03T01:15-06:00', '11-03T01:45-06:00'],
    0,
    ['11-03T01:15-06:00', '11-03T01:45-06:00'],
  ],
])('a moved visit %s', (_what, before, minutes, after) => {
  expect(shiftSpan(span(...before), minutes, ZONE)).toEqual(span(...after));
});

test('times read as the company’s clock shows them', () => {
  const morning = span('03-05T15:00Z', '03-05T17:30Z');
  const night = span('03-10T04:00Z', '03-10T11:00Z');
  expect(describeSpan(morning, ZONE)).toBe('Tue, Mar 5, 9:00 am – 11:30 am');
  expect(describeSpan(morning, 'Asia/Kolkata', '2030-03-05')).toBe('8:30 pm – 11:00 pm');
  expect(describeSpan(night, ZONE, '2030-03-10')).toBe('Sat, Mar 9, 10:00 pm – 6:00 am');
  expect(describeHours(morning, ZONE)).toBe('9 – 11:30 am');
  expect(describeHours(night, ZONE)).toBe('Sat 10 pm – Sun 6 am');
  expect(describeHours({ ...morning, end: iso('03-19T17:30Z') }, ZONE)).toBe('Mar 5 – Mar 19');
});

describe('the form', () => {
  const morning = wallSpanOf(span('03-10T09:00-05:00', '03-10T11:00-05:00'), ZONE);
  const parse = (times, before?) =>
    visitForm(ZONE, before).safeParse({ subjectId: 'job', kind: 'work', memberIds: [], ...times });

  test('takes the end along with the start, over midnight too', () => {
    expect(withStart(morning, '2030-03-12', '23:00')).toMatchObject({
      endDay: '2030-03-13',
      endClock: '01:00',
    });
  });

  test.each([
    [{ startClock: '02:30' }, 'startClock', 'The clocks skip this time on that day'],
    [{ endClock: '09:00' }, 'endClock', 'The end must be after the start'],
    [{ endDay: '2030-03-09' }, 'endDay', 'The end must be after the start'],
    [{ endDay: '2032-03-10' }, 'endDay', 'A visit lasts at most 366 days'],
  ])('refuses %j beside its cause', (change, field, message) => {
    expect(parse({ ...morning, ...change }).error.issues).toMatchObject([{ path: [field], message }]);
  });

  test('leaves an untouched time in the repeated hour where it was', () => {
    const before = span('11-03T01:30-05:00', '11-03T01:15-06:00');
    expect(parse(wallSpanOf(before, ZONE), before).data).toMatchObject(before);
  });
});
