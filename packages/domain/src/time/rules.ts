// What a clock-in, a clock-out and a manager's correction may do. The device and the server both ask here.
// `others` are always the same member's other entries.
import type { Instant } from '../calendar';
import { isOpen, MINUTE_MS, minuteOf, msOf } from './hours';
import type { Shift, TimeEntry } from './records';

export const ALREADY_CLOCKED_IN = 'Already clocked in';

export const REVIEW_AFTER_HOURS = 16;
const REVIEW_AFTER_MS = REVIEW_AFTER_HOURS * 60 * MINUTE_MS;
/** A time this close to a bound is put down to two clocks that differ, and moved to the bound. */
const CLOCK_DRIFT_MS = 5 * MINUTE_MS;
/** How late a clock-in made offline may reach the server. */
const MAX_OFFLINE_DAYS = 45;

export class TimeProblem extends Error {
  constructor(
    message: string,
    readonly field?: 'at' | 'clockIn' | 'clockOut',
  ) {
    super(message);
  }
}

const iso = (ms: number) => new Date(ms).toISOString();
const counted = (shifts: readonly Shift[]) => shifts.filter(({ removed }) => !removed);
const endMinute = ({ clockOut }: Shift) => (clockOut === null ? Infinity : minuteOf(clockOut));
const covers = (shift: Shift, at: Instant) =>
  minuteOf(shift.clockIn) <= minuteOf(at) && minuteOf(at) < endMinute(shift);
const overlap = (a: Shift, b: Shift) =>
  Math.max(minuteOf(a.clockIn), minuteOf(b.clockIn)) < Math.min(endMinute(a), endMinute(b));

export const isTooLong = (from: Instant, to: Instant): boolean => msOf(to) - msOf(from) > REVIEW_AFTER_MS;

export const needsReview = (entry: Shift & Pick<TimeEntry, 'flagged'>, now: Instant): boolean =>
  isOpen(entry) ? isTooLong(entry.clockIn, now) : entry.flagged && !entry.removed;

function notAfterNow(at: Instant, now: Instant): number {
  if (msOf(at) - msOf(now) <= CLOCK_DRIFT_MS) return Math.min(msOf(at), msOf(now));
  throw new TimeProblem('That time is in the future. Check this device’s clock.', 'at');
}

/** The time at which a clock-in takes effect. */
export function startOfShift(at: Instant, others: readonly Shift[], now: Instant): string {
  if (others.some(isOpen)) throw new TimeProblem(ALREADY_CLOCKED_IN);
  const asked = notAfterNow(at, now);
  if (msOf(now) - asked > MAX_OFFLINE_DAYS * 24 * 60 * MINUTE_MS) {
    throw new TimeProblem(`That was over ${MAX_OFFLINE_DAYS} days ago. Ask a manager to add the time.`, 'at');
  }
  const ends = counted(others).flatMap(({ clockOut }) => (clockOut === null ? [] : [msOf(clockOut)]));
  const start = iso(Math.max(asked, ...ends.filter((end) => end - asked <= CLOCK_DRIFT_MS)));
  if (counted(others).some((other) => covers(other, start))) {
    throw new TimeProblem('Your timesheet already covers that time. Ask a manager to correct it.', 'at');
  }
  return start;
}

/**
 * How a clock-out ends an entry. One that arrives late may run into time that was recorded meanwhile. Refusing
 * it would leave the member clocked in for good, so it is cut short there and flagged.
 */
export function endOfShift(shift: Shift, at: Instant, others: readonly Shift[], now: Instant) {
  const asked = notAfterNow(at, now);
  if (msOf(shift.clockIn) - asked > CLOCK_DRIFT_MS) {
    throw new TimeProblem('That time is before you clocked in. Check this device’s clock.', 'at');
  }
  const whole = { ...shift, clockOut: iso(Math.max(asked, msOf(shift.clockIn))) };
  const clashes = counted(others).filter((other) => overlap(whole, other));
  const end = Math.min(msOf(whole.clockOut), ...clashes.map(({ clockIn }) => msOf(clockIn)));
  const clockOut = iso(Math.max(end, msOf(shift.clockIn)));
  const cutShort = clashes.length > 0;
  return { clockOut, cutShort, flagged: cutShort || isTooLong(shift.clockIn, clockOut) };
}

/** Why a manager may not give an entry these times. */
export function problemWithTimes(shift: Shift, others: readonly Shift[], now: Instant): TimeProblem | null {
  for (const field of ['clockIn', 'clockOut'] as const) {
    const at = shift[field];
    if (at !== null && minuteOf(at) > minuteOf(now)) return new TimeProblem('That is in the future', field);
  }
  if (shift.clockOut !== null && msOf(shift.clockOut) < msOf(shift.clockIn)) {
    return new TimeProblem('Clock-out must be after clock-in', 'clockOut');
  }
  const clash = counted(others).find((other) => overlap(shift, other));
  if (!clash) return null;
  return new TimeProblem(
    isOpen(clash) ? 'This runs into the entry that is still open' : 'This overlaps another of their entries',
    covers(clash, shift.clockIn) ? 'clockIn' : 'clockOut',
  );
}
