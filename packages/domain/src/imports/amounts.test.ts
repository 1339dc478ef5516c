import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compare, formatMoney } from '../money';
import { marksUsedIn, readAmount } from './amounts';

test.each([
  ['$3,450.00', '3450'],
  ['1 234,50 $', '1234.5'],
  ['1\u202f234,5', '1234.5'],
  ['1.234,50', '1234.5'],
  ["1'234.50", '1234.5'],
  ['CA$ 12', '12'],
  ['12.00 USD', '12'],
  ['($12.00)', '-12'],
  ['-$12', '-12'],
  ['12-', '-12'],
  ['$ -', '0'],
  ['.5', '0.5'],
  ['0,875', '0.875'],
  ['1,234,567', '1234567'],
  ['1.5E+3', '1500'],
  [4.875, '4.875'],
])('%s is %s', (cell, value) => {
  expect(readAmount(cell, null)).toEqual({ value });
});

test.each(['call us', '-', '$', '10-15', '12 50', '1,2,3', '1.2.3', '15%', '45/hr', 'NaN', '--5'])(
  '%s is no number',
  (cell) => {
    expect(readAmount(cell, 'point')).toEqual({ fault: 'is not a number' });
  },
);

test('a number that reads two ways needs a decimal mark', () => {
  expect(readAmount('1,250', null)).toEqual({ fault: expect.stringContaining('could mean 1250 or 1.25') });
  expect(readAmount('1,250', 'point')).toEqual({ value: '1250' });
  expect(readAmount('1,250', 'comma')).toEqual({ value: '1.25' });
  expect(marksUsedIn(['1,250', '12', '6,20'])).toEqual(['comma']);
});

test('any amount that the product prints reads back', () => {
  const amounts = fc.integer({ min: -1e11, max: 1e11 }).map((cents) => `${cents}e-2`);
  const readsBack = (amount: string) => {
    const reading = readAmount(formatMoney(amount), null);
    return 'value' in reading && compare(reading.value, amount) === 0;
  };
  fc.assert(fc.property(amounts, readsBack), { seed: 3 });
});
