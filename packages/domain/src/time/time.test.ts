import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { fallsIn, formatMinutes, minutesWorked, periodOf } from './hours';
import { endOfShift, needsReview, problemWithTimes, startOfShift, TimeProblem } from './rules';

const ZONE = 'America/Chicago';
const shift = (clockIn, clockOut = null, more = {}) => ({
  clockIn,
  clockOut,
  removed: false,
  flagged: false,
  ...more,
});
const at = (clock) => `2031-06-10T${clock.padEnd(8, ':00')}.000Z`;
const onDays = (worked, first, count) =>
  Array.from({ length: count }, (_, day) => minutesWorked([worked], periodOf(addDays(first, day), 1, ZONE)));

describe('totals', () => {
  it('count the minutes that the clock shows, and nothing open or removed', () => {
    const shifts = [
      shift(at('08:00:50'), at('16:30:10')),
      shift(at('17:00')),
      shift(at('01:00'), at('02:00'), { removed: true }),
    ];
    expect(formatMinutes(minutesWorked(shifts))).toBe('8h 30m');
  });

  it('split at the company’s midnight and at the week’s edge', () => {
    const sundayNight = shift('2031-06-08T22:00:00-05:00', '2031-06-09T03:30:00-05:00');
    expect(onDays(sundayNight, '2031-06-08', 2)).toEqual([120, 210]);
    const weeks = ['2031-06-02', '2031-06-09', '2031-06-16'].map((monday) => periodOf(monday, 7, ZONE));
    expect(weeks.map((week) => minutesWorked([sundayNight], week))).toEqual([120, 210, 0]);
    expect(weeks.map((week) => fallsIn(sundayNight, week))).toEqual([true, true, false]);
    expect(fallsIn(shift(sundayNight.clockIn, '2031-06-09T00:00:00-05:00'), weeks[1])).toBe(false);
  });

  it('count the hours that really passed on the nights that clocks change', () => {
    expect(onDays(shift('2031-03-08T22:00:00-06:00', '2031-03-09T06:00:00-05:00'), '2031-03-08', 2)).toEqual([
      120, 300,
    ]);
    expect(onDays(shift('2031-11-01T22:00:00-05:00', '2031-11-02T06:00:00-06:00'), '2031-11-01', 2)).toEqual([
      120, 420,
    ]);
  });

  it('add up, day by day, to the whole entry', () => {
    const seconds = fc.integer({ min: 0, max: 3 * 86_400 });
    fc.assert(
      fc.property(fc.constantFrom('2031-03-07', '2031-10-31'), seconds, seconds, (first, offset, length) => {
        const start = periodOf(first, 1, ZONE).start.getTime() + offset * 1000;
        const worked = shift(new Date(start).toISOString(), new Date(start + length * 1000).toISOString());
        expect(onDays(worked, first, 8).reduce((a, b) => a + b)).toBe(minutesWorked([worked]));
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('the clock', () => {
  it('refuses a second clock-in, unless the open entry was removed', () => {
    expect(() => startOfShift(at('09:00'), [shift(at('08:00'))], at('09:00'))).toThrow('Already clocked in');
    expect(startOfShift(at('09:00'), [shift(at('08:00'), null, { removed: true })], at('09:00'))).toBe(
      at('09:00'),
    );
  });

  it('forgives a device whose clock is up to five minutes off', () => {
    expect(startOfShift(at('09:05'), [], at('09:00'))).toBe(at('09:00'));
    expect(() => startOfShift(at('09:05:01'), [], at('09:00'))).toThrow('in the future');
    expect(startOfShift(at('11:57'), [shift(at('08:00'), at('12:00'))], at('12:01'))).toBe(at('12:00'));
    expect(endOfShift(shift(at('09:00')), at('08:58'), [], at('09:01')).clockOut).toBe(at('09:00'));
  });

  it('flags more than 16 hours, and not exactly 16', () => {
    const open = shift(at('04:00'));
    const times = [at('20:00'), at('20:00:01')];
    expect(times.map((now) => needsReview(open, now))).toEqual([false, true]);
    expect(times.map((now) => endOfShift(open, now, [], now).flagged)).toEqual([false, true]);
    expect(needsReview({ ...open, removed: true, flagged: true }, at('23:00'))).toBe(false);
  });

  it('never counts a minute twice, in whatever order taps and corrections arrive', () => {
    const now = at('12:00');
    const moment = fc
      .integer({ min: 0, max: 7200 })
      .map((ago) => new Date(Date.parse(now) - ago * 1000).toISOString());
    const step = fc.tuple(fc.constantFrom('in', 'out', 'add'), moment, moment);
    fc.assert(
      fc.property(fc.array(step, { minLength: 5, maxLength: 30 }), (steps) => {
        const shifts = [];
        for (const [kind, first, second] of steps) {
          const open = shifts.find(({ clockOut }) => !clockOut);
          const others = shifts.filter((other) => other !== open);
          try {
            if (kind === 'in') shifts.push(shift(startOfShift(first, shifts, now)));
            if (kind === 'out' && open) open.clockOut = endOfShift(open, first, others, now).clockOut;
            if (kind === 'add' && !problemWithTimes(shift(first, second), shifts, now))
              shifts.push(shift(first, second));
          } catch (error) {
            if (!(error instanceof TimeProblem)) throw error;
          }
        }
        const minutes = Array.from({ length: 121 }, (_, ago) => Date.parse(now) - ago * 60_000);
        const counts = minutes.map((ms) =>
          minutesWorked(shifts, { start: new Date(ms), end: new Date(ms + 60_000) }),
        );
        expect(Math.max(...counts)).toBeLessThanOrEqual(1);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

it.each([
  ['11:00', '13:00', 'clockIn', 'overlaps'],
  ['07:00', '08:01', 'clockOut', 'overlaps'],
  ['07:00', '13:00', 'clockOut', 'overlaps'],
  ['14:00', '13:00', 'clockOut', 'after clock-in'],
  ['14:00', '16:00', 'clockOut', 'still open'],
  ['14:00', '21:00', 'clockOut', 'future'],
])('refuses a correction from %s to %s beside %s', (from, to, field, words) => {
  const others = [shift(at('08:00'), at('12:00:40')), shift(at('15:00'))];
  expect(problemWithTimes(shift(at(from), at(to)), others, at('20:00'))).toMatchObject({
    field,
    message: expect.stringContaining(words),
  });
});

it('lets a correction begin in the minute that the entry before it ends', () => {
  const morning = shift(at('08:00'), at('12:00:40'));
  expect(problemWithTimes(shift(at('12:00'), at('13:00')), [morning], at('20:00'))).toBeNull();
});
