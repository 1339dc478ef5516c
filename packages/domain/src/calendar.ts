// The only module that knows time zone rules. They come from a package, because the rules built into
// Node and into phones can be out of date.
import moment from 'moment-timezone';

/** A calendar day, YYYY-MM-DD. */
export type Day = string;
/** A moment in time, as a Date or its ISO text. */
export type Instant = Date | string;

const DAY = 'YYYY-MM-DD';

export const isTimeZone = (name: string): boolean => moment.tz.zone(name) !== null;
export const timeZoneNames = (): string[] => moment.tz.names();

export function deviceTimeZone(): string {
  const named = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return isTimeZone(named) ? named : moment.tz.guess();
}

/** Formats a moment as the zone's wall clock shows it, with moment's format tokens. */
export const formatIn = (at: Instant, zone: string, pattern: string): string =>
  moment.tz(at, zone).format(pattern);

export const dayIn = (at: Instant, zone: string): Day => formatIn(at, zone, DAY);
/** The wall clock as HH:mm. */
export const wallClockIn = (at: Instant, zone: string): string => formatIn(at, zone, 'HH:mm');

/** The moment at which the zone's wall clock shows this day and HH:mm. */
export const instantAt = (day: Day, clock: string, zone: string): Date =>
  moment.tz(`${day} ${clock}`, `${DAY} HH:mm`, zone).toDate();

export const showsWallTime = (at: Instant, day: Day, clock: string, zone: string): boolean =>
  dayIn(at, zone) === day && wallClockIn(at, zone) === clock;

/** For a form. A time that was left alone keeps its moment: in the hour that a clock change repeats, it names two. */
export const instantKeeping = (
  day: Day,
  clock: string,
  zone: string,
  before: string | null | undefined,
): string =>
  before && showsWallTime(before, day, clock, zone) ? before : instantAt(day, clock, zone).toISOString();

export const addDays = (day: Day, days: number): Day => moment.utc(day).add(days, 'days').format(DAY);
export const addMonths = (day: Day, months: number): Day => moment.utc(day).add(months, 'months').format(DAY);
export const daysBetween = (from: Day, to: Day): number => moment.utc(to).diff(moment.utc(from), 'days');
export const startOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;
/** Weeks start on Monday. */
export const startOfWeek = (day: Day): Day => moment.utc(day).startOf('isoWeek').format(DAY);

export const formatDay = (day: Day, pattern = 'MMM D, YYYY'): string => moment.utc(day).format(pattern);
export const formatClock = (at: Instant, zone: string): string => formatIn(at, zone, 'h:mm a');
export const formatInstant = (at: Instant, zone: string): string => formatIn(at, zone, 'MMM D, YYYY, h:mm a');

export const formatDayAndClock = (at: Instant, zone: string): string =>
  formatIn(at, zone, 'ddd, MMM D, h:mm a');
