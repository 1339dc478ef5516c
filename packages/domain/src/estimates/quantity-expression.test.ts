import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as f from '../fields';
import { readQuantity } from './quantity-expression';

describe('readQuantity', () => {
  test.each([
    ['2.5', '2.5'],
    ['2.', '2'],
    ['.5', '0.5'],
    ['2,5', '2.5'],
    ['1,250.5', '1250.5'],
    ['-2', '-2'],
    ['−2', '-2'],
    ['0.1 + 0.2', '0.3'],
    ['2 × (12 + 14) × 8', '416'],
    ['2(12+14)x8', '416'],
    ['2*(12+14)*8 - 2*21', '374'],
    ['100 ÷ 3', '33.3333'],
    ['1/3*3', '1'],
    ['1 1/2', '1.5'],
    ['1-1/2', '1.5'],
    ['1 - 1/2', '0.5'],
    ['2 × 1 1/2', '3'],
    ['12 ÷ 3/4', '16'],
    ['12/3/4', '1'],
    ['¾', '0.75'],
    ['1½', '1.5'],
    ['2 + ⅜', '2.375'],
    [`12'`, '12'],
    [`12' 6"`, '12.5'],
    [`12'6`, '12.5'],
    [`12'-6"`, '12.5'],
    [`12' - 6"`, '11.5'],
    [`12'-2'`, '10'],
    ['12’ 6”', '12.5'],
    ['12′ 4½″', '12.375'],
    [`12' 4 1/2"`, '12.375'],
    ['12 ft 6 in', '12.5'],
    ['18 inches', '1.5'],
    ['¾″', '0.0625'],
    [`10'4" x 12'`, '124'],
  ])('%s is %s', (typed, value) => {
    expect(readQuantity(typed)).toEqual({ value });
  });

  test.each([
    '',
    '2 +',
    '(2',
    '2 3',
    '1.2.3',
    'two',
    '1e9',
    '5 % 2',
    '2 ** 3',
    '"5"',
    'process.exit(1)',
    '[1]',
  ])('%j is refused with an example', (typed) => {
    expect(readQuantity(typed).problem).toMatch(/^Enter a number or a sum/);
  });

  test('says what is wrong with a sum that it can read', () => {
    expect(readQuantity('4 ÷ (2 − 2)').problem).toBe('That divides by zero');
    expect(readQuantity('99999 × 99999').problem).toBe('That number is too large');
    expect(readQuantity('('.repeat(5000)).problem).toBe('Use at most 200 characters');
  });

  test('any typing gives a quantity that the server takes, or a message', () => {
    const typing = fc.string({ unit: fc.constantFrom(...`0123456789 .,+-*/()×÷'"½x`), maxLength: 24 });
    fc.assert(
      fc.property(typing, (typed) => {
        const { value, problem } = readQuantity(typed);
        return value === undefined ? problem.length > 0 : f.quantity.parse(value) === value;
      }),
      { seed: 4, numRuns: 3000 },
    );
  });
});
