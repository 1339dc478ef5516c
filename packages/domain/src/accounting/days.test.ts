import { expect, it } from 'vitest';
import { orderUsedIn, readDay } from './days';

it.each([
  '2026-03-14',
  '2026/3/14',
  '20260314',
  '2026-03-14T23:30:00-06:00',
  '3/14/2026 0:00',
  '14.03.26',
  '14-Mar-26',
  'Sat, March 14th, 2026 10:30 AM',
  '14 mars 2026',
])('reads %s as one day', (text) => {
  const { month_first, day_first } = readDay(text);
  expect([...new Set([month_first, day_first].filter(Boolean))]).toEqual(['2026-03-14']);
});

it.each(['2026-02-30', '3/14', '26-03-14', '13/13/2026', 'March 2026', '14 Foo 2026', '46095', '1/2/202'])(
  'reads no day in %s',
  (text) => expect(readDay(text)).toEqual({ month_first: null, day_first: null }),
);

it.each([
  [['3/4/2026', '3/14/2026'], 'month_first'],
  [['3/4/2026', '14/3/2026'], 'day_first'],
  [['3/4/2026', '2026-03-14'], null],
  [['3/14/2026', '14/3/2026'], null],
])('takes the order of %j to be %s', (texts, order) => expect(orderUsedIn(texts.map(readDay))).toBe(order));
