// Reads dates as spreadsheets write them: "2027-03-04", "3/4/27", "04.03.2027", "Mar 4, 2027 10:30 AM".
import type { Day } from '../calendar';
import * as f from '../fields';
import { fold } from '../pricebook/words';
import type { DateOrder } from './records';

/** The day that a text means in each order; null where it means none. */
type DayReadings = Record<DateOrder, Day | null>;

const MAX_LENGTH = 60;
const TIME = /[\st,]+\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const MONTHS = 'jan fe[bv] mar a[pv]r ma[yi] ju(n|in) ju(l|il) a(ug|ou) sep oct nov dec'
  .split(' ')
  .map((start) => new RegExp(`^${start}`));

function dayOf(year = '', month = '', date = ''): Day | null {
  const day = `${year.length === 2 ? '20' : ''}${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return f.day.safeParse(day).success ? day : null;
}

const both = (day: Day | null): DayReadings => ({ month_first: day, day_first: day });

export function readDay(written: string): DayReadings {
  if (written.length > MAX_LENGTH) return both(null);
  const text = fold(written)
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th|er)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = text.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return both(null);

  const [first = '', second = '', third] = parts.filter((part) => /\d/.test(part));
  const monthName = parts.find((part) => /[a-z]/.test(part));
  if (monthName) {
    const month = String(MONTHS.findIndex((start) => start.test(monthName)) + 1);
    return both(first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first));
  }
  if (first.length === 4) return both(dayOf(first, second, third));
  // "27-03-04" is as likely to start with its year as to end with it.
  if (/^\d\d-\d\d-\d\d$/.test(text)) return both(null);
  return { month_first: dayOf(third, first, second), day_first: dayOf(third, second, first) };
}

/** The order that all of a file's unmistakable dates use, if there is one. */
export function orderUsedIn(readings: readonly DayReadings[]): DateOrder | null {
  const monthFirst = readings.some(({ month_first, day_first }) => month_first && !day_first);
  const dayFirst = readings.some(({ month_first, day_first }) => day_first && !month_first);
  if (monthFirst === dayFirst) return null;
  return monthFirst ? 'month_first' : 'day_first';
}
