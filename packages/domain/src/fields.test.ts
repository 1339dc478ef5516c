import { expect, it } from 'vitest';
import { dayIn, instantAt, wallClockIn } from './calendar';
import * as f from './fields';
import { formatMoney, readTypedDecimal } from './money';

it('stores decimals in one form', () => {
  expect(['45', '4.875', '0.10000', '-0'].map((price) => f.unitPrice.parse(price))).toEqual([
    '45.00',
    '4.875',
    '0.10',
    '0.00',
  ]);
  expect(f.quantity.parse('2.50')).toBe('2.5');
});

it.each([
  [f.unitPrice, 'abc', 'Enter a number, like 45.00'],
  [f.unitPrice, 45, 'Enter a number, like "45.00"'],
  [f.unitPrice, '1.23456', 'Use at most 4 decimals'],
  [f.positiveAmount, '1e3', 'Enter a number, like 45.00'],
  [f.positiveAmount, '0', 'Enter an amount above 0'],
  [f.percent, '101', 'Enter a percentage from 0 to 100'],
  [f.instant, 'soon', 'Enter a date and time'],
  [f.day, '2027-02-30', 'Enter a date as YYYY-MM-DD'],
  [f.shortText, 'a\0b', 'Contains a character that cannot be stored'],
  [f.shortText, 'a\ud83d', 'Contains a character that cannot be stored'],
])('refuses bad input %# with one clear message', (schema, value, message) => {
  expect(schema.safeParse(value).error.issues.map((issue) => issue.message)).toEqual([message]);
});

it('clears an optional field on a blank, and keeps it when left out', () => {
  expect(['', ' ', null, undefined, 'A@b.co '].map((value) => f.clearable(f.email).parse(value))).toEqual([
    null,
    null,
    null,
    undefined,
    'a@b.co',
  ]);
});

it('reads numbers as people type them', () => {
  const typed = ['45.', '.5', '$1,250.00', '12,5', '0,875', '45.50', '1.2.3', '', '-'];
  expect(typed.map(readTypedDecimal)).toEqual([
    '45',
    '0.5',
    '1250',
    '12.5',
    '0.875',
    '45.5',
    null,
    null,
    null,
  ]);
});

it('formats money', () => {
  expect(['1234567.5', '-60', '0.875'].map(formatMoney)).toEqual(['$1,234,567.50', '−$60.00', '$0.875']);
});

it('knows the zones whose rules changed in 2026', () => {
  const zones = ['America/Vancouver', 'America/Edmonton', 'America/Winnipeg'];
  expect(zones.map((zone) => wallClockIn('2027-01-15T12:00:00Z', zone))).toEqual(['05:00', '06:00', '07:00']);
  expect(dayIn(instantAt('2027-03-15', '23:30', 'America/Los_Angeles'), 'UTC')).toBe('2027-03-16');
});
