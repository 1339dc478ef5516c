// Time counts in whole minutes of the clock, so the times, lengths and totals on a timesheet always agree.
import { addDays, instantAt } from '../calendar';
import type { Day, Instant } from '../calendar';
import type { Shift } from './records';

export const MINUTE_MS = 60_000;

export const msOf = (at: Instant): number => new Date(at).getTime();
export const minuteOf = (at: Instant): number => Math.floor(msOf(at) / MINUTE_MS);
export const minutesBetween = (from: Instant, to: Instant): number =>
  Math.max(0, minuteOf(to) - minuteOf(from));

export const isOpen = ({ clockOut, removed }: Shift): boolean => clockOut === null && !removed;

/** From a midnight up to, and without, a later one. */
export interface Period {
  start: Date;
  end: Date;
}

export const periodOf = (first: Day, days: number, zone: string): Period => ({
  start: instantAt(first, '00:00', zone),
  end: instantAt(addDays(first, days), '00:00', zone),
});

/** Open and removed entries count for nothing. With a period, only the part inside it counts. */
export function minutesWorked(shifts: readonly Shift[], period?: Period): number {
  const [start, end] = period ? [minuteOf(period.start), minuteOf(period.end)] : [-Infinity, Infinity];
  return shifts.reduce((total, { clockIn, clockOut, removed }) => {
    if (clockOut === null || removed) return total;
    return total + Math.max(0, Math.min(minuteOf(clockOut), end) - Math.max(minuteOf(clockIn), start));
  }, 0);
}

/** Whether a period lists this entry: it starts there, or has counted time there. */
export const fallsIn = (shift: Shift, period: Period): boolean =>
  msOf(shift.clockIn) < msOf(period.end) &&
  (msOf(shift.clockIn) >= msOf(period.start) || minutesWorked([shift], period) > 0);

export const formatMinutes = (minutes: number): string =>
  `${Math.floor(minutes / 60).toLocaleString('en-US')}h ${String(minutes % 60).padStart(2, '0')}m`;
