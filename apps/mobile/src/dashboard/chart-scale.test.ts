import { expect, test } from 'vitest';
import { axisLabel, chartRange } from './chart-scale';

test('the axis ends on a round figure that holds the best month', () => {
  expect(chartRange([0, 500]).top).toBe(600);
  expect(chartRange([1000]).top).toBe(1000);
  expect(chartRange([81_234.5, 3]).top).toBe(100_000);
});

test('a year without revenue still has an axis, and a month of refunds hangs below it', () => {
  expect(chartRange([0, 0])).toEqual({ top: 1000, bottom: 0 });
  expect(chartRange([300, -120])).toEqual({ top: 400, bottom: -120 });
});

test('axis labels are short', () => {
  expect([0, 500, 3000, 500_000, 2_000_000].map(axisLabel)).toEqual(['$0', '$500', '$3k', '$500k', '$2M']);
});
