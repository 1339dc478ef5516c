import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import cases from '../fixtures/estimates.json';
import { sum } from '../money';
import { estimateValue, optionMargin, priceLines, priceOption } from './pricing';
import { billSchedule, splitEqually } from './schedule';

const line = (qty, unitPrice, more = {}) => ({ qty, unitPrice, taxable: true, ...more });
const tax = (ratePercent, name = 'Tax') => ({ name, ratePercent });
const percent = (value) => ({ id: value, name: 'Part', type: 'percent', value, trigger: 'manual' });

describe.each(cases)('$title', ({ options, taxes, paymentSchedule, right }) => {
  it.each(right)('$option with $addOns', ({ option: label, addOns, invoices, ...totals }) => {
    const option = options.find((candidate) => candidate.label === label);
    const withIds = { ...option, addOns: option.addOns.map((addOn) => ({ ...addOn, id: addOn.name })) };
    const pricing = priceOption(withIds, taxes, addOns);
    const byName = Object.fromEntries(pricing.taxes.map(({ name, amount }) => [name, amount]));
    expect({ ...pricing, taxes: byName }).toMatchObject(totals);
    expect(billSchedule(paymentSchedule, pricing)).toMatchObject(invoices);
  });
});

describe('rounding', () => {
  it('rounds each tax once, without compounding', () => {
    const pricing = priceLines([line('1', '140.00')], [tax('5', 'GST'), tax('9.975', 'QST')]);
    expect(pricing).toMatchObject({ taxes: [{ amount: '7.00' }, { amount: '13.97' }], total: '160.97' });
  });

  it('rounds each line, so printed lines add up', () => {
    expect(priceLines(Array(3).fill(line('0.333', '25.00')), []).total).toBe('24.99');
  });

  it('taxes the sum of the lines', () => {
    expect(priceLines(Array(3).fill(line('1', '10.10')), [tax('8.25')]).tax).toBe('2.50');
  });

  it('taxes what is left after the discount', () => {
    const pricing = priceLines([line('3', '45.00')], [tax('8')], { type: 'fixed', value: '60.00' });
    expect(pricing).toMatchObject({ tax: '6.00', total: '81.00' });
  });

  it('rounds a credit away from zero, and never prints a negative zero', () => {
    expect(priceLines([line('1', '-0.005')], []).total).toBe('-0.01');
    expect(priceLines([line('1', '-0.004')], [tax('5')])).toMatchObject({ tax: '0.00', total: '0.00' });
  });

  it('gives the odd cent to the first half', () => {
    const bills = billSchedule([percent('50'), percent('50')], { total: '12870.59', taxes: [] });
    expect(bills.map(({ total }) => total)).toEqual(['6435.30', '6435.29']);
  });
});

it('leaves lines with no cost out of the margin, and counts them', () => {
  const lines = [line('2', '100', { unitCost: '60' }), line('1', '500')];
  expect(optionMargin({ lines, addOns: [] })).toEqual({ percent: '40.00', linesWithoutCost: 1 });
});

it('values an estimate at its recommended option, else its lowest', () => {
  const options = ['900', '80', '200'].map((price) => ({ id: price, lines: [line('1', price)], addOns: [] }));
  expect(estimateValue({ options, taxes: [], recommendedOptionId: '200' })).toBe('200.00');
  expect(estimateValue({ options, taxes: [], recommendedOptionId: null })).toBe('80.00');
});

it('always bills the contract exactly, tax by tax', () => {
  const decimal = (max) => fc.integer({ min: 0, max: max * 10_000 }).map((n) => (n / 10_000).toFixed(4));
  const lines = fc.array(
    fc.record({
      qty: decimal(200),
      unitPrice: decimal(5000),
      taxable: fc.boolean(),
      taxNames: fc.option(fc.subarray(['0', '1', '2'])),
    }),
    { maxLength: 12 },
  );
  const taxes = fc
    .array(decimal(20), { maxLength: 3 })
    .map((rates) => rates.map((rate, i) => tax(rate, `${i}`)));
  const discount = fc.option(decimal(100).map((value) => ({ type: 'percent', value })));
  const schedule = fc.oneof(
    fc.integer({ min: 0, max: 9 }).map((count) => splitEqually(Array(count).fill(percent('0')))),
    fc
      .array(fc.record({ type: fc.constantFrom('percent', 'fixed'), value: decimal(20) }), { maxLength: 4 })
      .map((parts) => [...parts, { type: 'remainder' }]),
  );

  fc.assert(
    fc.property(lines, taxes, discount, schedule, (lines, taxes, discount, schedule) => {
      const pricing = priceLines(lines, taxes, discount);
      const bills = billSchedule(schedule, pricing);
      expect(sum(bills.map((bill) => bill.total))).toBe(pricing.total);
      expect(sum(bills.map((bill) => bill.subtotal))).toBe(pricing.contractValue);
      pricing.taxes.forEach(({ amount }, i) =>
        expect(sum(bills.map((bill) => bill.taxes[i].amount))).toBe(amount),
      );
    }),
    { seed: 12, numRuns: 500 },
  );
});
