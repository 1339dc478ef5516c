import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compare } from '../money';
import { changesOf, planRepricing, repricing, roundings, undoOf } from './reprice';
import { anItem } from '../fixtures/pricebook';

test.each([
  ['165.00', 'raise', '7.5', 'none', '177.38'],
  ['0.875', 'raise', '10', 'none', '0.9625'],
  ['165.00', 'lower', '10', 'none', '148.50'],
  ['165.00', 'raise', '7.5', 'ninetyNine', '177.99'],
  ['165.00', 'raise', '7.5', 'dollar', '178.00'],
  ['165.00', 'raise', '7.5', 'five', '180.00'],
  ['100.00', 'raise', '10', 'ten', '110.00'],
  ['2.50', 'raise', '4', 'five', '2.60'],
  ['101.00', 'lower', '0.5', 'five', '100.50'],
  ['-50.00', 'raise', '10', 'ten', '-55.00'],
] as const)('%s, %s by %s%%, rounding %s, is %s', (price, method, percent, rounding, to) => {
  expect(planRepricing([anItem('A', price)], { method, percent, rounding }).changes[0]?.to).toBe(to);
});

test('a target margin skips what has no cost or is there already', () => {
  const items = [
    anItem('Low', '70.00', { cost: '60.00' }),
    anItem('There', '100.00', { cost: '60.00' }),
    anItem('Unknown', '45.00'),
    anItem('Free', '45.00', { cost: '0.00' }),
  ];
  const plan = planRepricing(items, { method: 'margin', percent: '40', rounding: 'none' });
  expect(changesOf(plan)).toEqual([{ id: 'Low', from: '70.00', to: '100.00' }]);
  expect(plan.withoutCost.map(({ name }) => name)).toEqual(['Unknown', 'Free']);
});

test('a price that would not fit is left alone', () => {
  const plan = planRepricing([anItem('A', '999999999.00')], {
    method: 'raise',
    percent: '5',
    rounding: 'none',
  });
  expect(plan).toMatchObject({ changes: [], tooLarge: [{ name: 'A' }] });
});

test('undo restores the price and its sample mark', () => {
  const plan = planRepricing([anItem('A', '10.00', { samplePrice: true })], {
    method: 'raise',
    percent: '5',
    rounding: 'none',
  });
  expect(undoOf(plan)).toEqual([{ id: 'A', from: '10.50', to: '10.00', samplePrice: true }]);
});

test.each([
  ['lower', '100', 'Lower prices by less than 100%'],
  ['margin', '120', 'Enter a margin below 100%'],
  ['raise', '0', 'Enter a number above 0'],
  ['margin', 'ten', 'Enter a number, like 2.5'],
])('%s by %s is refused', (method, percent, message) => {
  expect(repricing.safeParse({ method, percent, rounding: 'none' }).error?.issues[0]?.message).toBe(message);
});

test('a rise never lowers a price and a cut never raises one, however it is rounded', () => {
  const rules = fc.record({
    method: fc.constantFrom('raise' as const, 'lower' as const),
    percent: fc.integer({ min: 1, max: 9900 }).map((hundredths) => (hundredths / 100).toFixed(2)),
    rounding: fc.constantFrom(...roundings),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5_000_000 }), rules, (cents, rule) => {
      const item = anItem('A', (cents / 100).toFixed(2));
      const to = planRepricing([item], rule).changes[0]?.to ?? item.price;
      expect(compare(to, item.price)).not.toBe(rule.method === 'raise' ? -1 : 1);
    }),
    { seed: 6, numRuns: 500 },
  );
});
