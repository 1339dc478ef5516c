// A visit on the company's wall clock, which is what the schedule draws and what people agree on.
import {
  addDays,
  dayIn,
  daysBetween,
  formatClock,
  formatDayAndClock,
  formatIn,
  instantAt,
  wallClockIn,
} from '../calendar';
import type { Day, Instant } from '../calendar';
import type { Span } from './records';

export const MINUTES_A_DAY = 24 * 60;
/** When a new visit starts, unless an hour was picked. */
export const USUAL_START = 9 * 60;

const twoDigits = (value: number) => String(value).padStart(2, '0');

export const minuteOfClock = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

/** Wall-clock minutes from the start of `day`: negative before it, and 1,440 or more after it. */
export const minutesInto = (day: Day, at: Instant, zone: string): number =>
  daysBetween(day, dayIn(at, zone)) * MINUTES_A_DAY + minuteOfClock(wallClockIn(at, zone));

/** The day and HH:mm that the wall clock shows this many minutes from the start of `day`. */
export function wallTime(day: Day, minutes: number): { day: Day; clock: string } {
  const days = Math.floor(minutes / MINUTES_A_DAY);
  const minute = minutes - days * MINUTES_A_DAY;
  return {
    day: addDays(day, days),
    clock: `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`,
  };
}

function instantInto(day: Day, minutes: number, zone: string): string {
  const time = wallTime(day, minutes);
  return instantAt(time.day, time.clock, zone).toISOString();
}

/** Moves both ends along the wall clock, so that "8 to 5" is still that across a clock change. */
export function shiftSpan(span: Span, minutes: number, zone: string): Span {
  if (minutes === 0) return { start: span.start, end: span.end };
  const day = dayIn(span.start, zone);
  const shifted = (at: string) => instantInto(day, minutesInto(day, at, zone) + minutes, zone);
  const start = shifted(span.start);
  const end = shifted(span.end);
  if (end > start) return { start, end };
  // A skipped or repeated hour left it no length on the wall clock.
  const length = Date.parse(span.end) - Date.parse(span.start);
  return { start, end: new Date(Date.parse(start) + length).toISOString() };
}

/** From the first day's start to the last day's end. */
export const spanOfDays = (first: Day, last: Day, zone: string): Span => ({
  start: instantInto(first, 0, zone),
  end: instantInto(last, MINUTES_A_DAY, zone),
});

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const byStart = (a: Span, b: Span): number =>
  a.start.localeCompare(b.start) || a.end.localeCompare(b.end);

/** "Tue, Mar 9, 9:00 am – 11:00 am". Given a day, it leaves that day's date out. */
export function describeSpan({ start, end }: Span, zone: string, seenOn?: Day): string {
  const describe = (at: string, known: Day | undefined) =>
    dayIn(at, zone) === known ? formatClock(at, zone) : formatDayAndClock(at, zone);
  const isOneDay = dayIn(start, zone) === dayIn(end, zone);
  return `${describe(start, seenOn)} – ${describe(end, isOneDay ? dayIn(end, zone) : seenOn)}`;
}

/** As short as it gets: "9 – 11:30 am", or "Mon 10 pm – Tue 6 am" for a visit that passes midnight. */
export function describeHours({ start, end }: Span, zone: string): string {
  const show = (at: string, pattern: string) => formatIn(at, zone, pattern).replace(':00', '');
  const days = daysBetween(dayIn(start, zone), dayIn(end, zone));
  if (days >= 7) return `${show(start, 'MMM D')} – ${show(end, 'MMM D')}`;
  if (days > 0) return `${show(start, 'ddd h:mm a')} – ${show(end, 'ddd h:mm a')}`;
  const isSameHalf = show(start, 'a') === show(end, 'a');
  return `${show(start, isSameHalf ? 'h:mm' : 'h:mm a')} – ${show(end, 'h:mm a')}`;
}
