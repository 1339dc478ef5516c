// An estimate that is ready to go out, and the steps that send it.
import type { EstimateInput } from '@crm/domain/estimates/records';
import { addEstimate, aLine, anOption, newId } from '@crm/testkit/builders';
import type { Owner } from '@crm/testkit/company';
import type { Locator, Page } from '@playwright/test';
import { button } from './controls';

export const milestones = (...percents: string[]) =>
  percents.map((value, index) => ({
    id: newId(),
    name: index === 0 ? 'Deposit' : `Payment ${index + 1}`,
    type: 'percent' as const,
    value,
    trigger: index === 0 ? ('on_sign' as const) : ('on_complete' as const),
  }));

/** Before 10% tax, Good is 1,814.00, Better 2,354.00 and Best 3,860.00. The sensor adds 249.00. */
export function addOffer({ api }: Owner, more: EstimateInput = {}) {
  const setId = newId();
  const shared = [
    aLine({ name: 'Expansion tank', unitPrice: '165.00', unitCost: '62.00' }),
    aLine({ name: 'Install labor', qty: '4', unit: 'hr', unitPrice: '125.00', unitCost: '46.25' }),
  ];
  const addOns = [
    aLine({ name: 'Leak sensor', unitPrice: '249.00' }),
    aLine({ name: 'Yearly flush plan', unitPrice: '149.00' }),
  ];
  const levels = [
    ['Good', '40 gal water heater', '6-year warranty', '1149.00', '700.00'],
    ['Better', '50 gal high-recovery heater', '12-year warranty, quicker reheat', '1689.00', '1037.37'],
    ['Best', 'Condensing tankless', 'Endless hot water, 15-year warranty', '3195.00', '2600.00'],
  ] as const;
  const options = levels.map(([label, name, description, unitPrice, unitCost], index) =>
    anOption({
      label,
      addOns,
      lines: [
        aLine({ name, description, unitPrice, unitCost, level: { setId, index, count: 3 } }),
        ...shared,
      ],
    }),
  );
  return addEstimate(api, {
    title: 'Water heater replacement',
    taxes: [{ name: 'Sales tax', ratePercent: '10' }],
    paymentSchedule: milestones('30', '70'),
    options,
    ...more,
  });
}

export const topSheet = (page: Page) => page.getByRole('dialog').last();

export async function sendInTwoTaps(page: Page) {
  await button(page, 'Send').click();
  await button(page, 'Send estimate').click();
}

/** Drags through points given in fractions of the target. */
export async function drawOn(target: Locator, ...points: [number, number][]) {
  // Hovering waits until a rising sheet stands still.
  await target.hover();
  const { x, y, width, height } = await target.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  const { mouse } = target.page();
  for (const [index, [across, down]] of points.entries()) {
    await mouse.move(x + across * width, y + down * height, { steps: 4 });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
