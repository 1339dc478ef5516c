import fc from 'fast-check';
import { expect, it } from 'vitest';
import { priceChoice } from './client-choice';
import { clientView } from './client-view';
import { blankContent } from './content';
import { priceOption } from './pricing';

const decimal = (min, max) => fc.integer({ min, max }).map((units) => (units / 10_000).toFixed(4));
const line = fc.record({
  id: fc.uuid(),
  name: fc.constant('Work'),
  qty: decimal(1, 500_000),
  unitPrice: decimal(-1_000_000, 90_000_000),
  taxable: fc.boolean(),
  taxNames: fc.option(fc.subarray(['GST', 'QST'])),
});
const option = fc.record({
  id: fc.uuid(),
  label: fc.constant('Good'),
  lines: fc.array(line, { minLength: 1, maxLength: 6 }),
  addOns: fc.array(line, { maxLength: 4 }),
  discount: fc.option(fc.record({ type: fc.constantFrom('percent', 'fixed'), value: decimal(0, 600_000) })),
});

it('prices any choice to the cent with every line’s price hidden', () => {
  const agrees = (offered, rate, ticks) => {
    const taxes = [
      { name: 'GST', ratePercent: rate },
      { name: 'QST', ratePercent: '9.975' },
    ];
    const view = clientView({ ...blankContent, priceDisplay: 'total', taxes, options: [offered] });
    const ticked = offered.addOns.filter((_, index) => ticks.includes(index)).map(({ id }) => id);
    const { taxes: charges, ...sums } = priceOption(offered, taxes, ticked);
    expect(priceChoice(view, view.options[0], ticked)).toMatchObject({
      ...sums,
      taxes: charges.map(({ amount }) => ({ amount })),
    });
  };
  fc.assert(fc.property(option, decimal(0, 300_000), fc.subarray([0, 1, 2, 3]), agrees), {
    seed: 4,
    numRuns: 300,
  });
});
