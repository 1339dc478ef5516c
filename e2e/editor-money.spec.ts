import { addEstimate, aLine, anOption, newId } from '@crm/testkit/builders';
import cases from '../packages/domain/src/fixtures/estimates.json' with { type: 'json' };
import { button, dialog, field } from './support/controls';
import {
  addTieredEstimate,
  done,
  expectSaved,
  footerTotal,
  fromMenu,
  optionTotals,
  row,
} from './support/editor';
import { expect, test } from './support/fixtures';

test('140.00 with GST and QST is 160.97, and a line can bear one of them', async ({ page, server, open }) => {
  const quebecer = await server.newCompany({ currency: 'CAD' });
  const { id } = await addEstimate(quebecer.api, {
    options: [anOption({ lines: [aLine({ unitPrice: '140.00' })] })],
  });
  await open(`/estimates/${id}`, quebecer);
  await button(page, 'Add tax').click();
  await button(page, 'GST 5% + QST 9.975%').click();
  await button(page, 'Use for new estimates too').click();
  await done(page);
  await expect(page.getByTestId('totals').getByText(/^\$/)).toHaveText([
    '$140.00',
    '$7.00',
    '$13.97',
    '$160.97',
  ]);
  await expect.poll(async () => (await quebecer.api.getCompany()).taxes).toHaveLength(2);

  await row(page, 'Drywall patch').click();
  await page.getByRole('switch', { name: 'Charge GST' }).click();
  await done(page);
  await row(page, 'QST').click();
  await field(page, 'Tax 2 name').fill('GST');
  await expect(page.getByText('Give each tax its own name')).toBeVisible();
  await field(page, 'Tax 2 name').fill('TVQ');
  await done(page);
  await expect(footerTotal(page)).toContainText('$153.97');
});

test('a discount takes the margin under the floor, and costs can be hidden', async ({
  page,
  owner,
  open,
}) => {
  await owner.api.updateCompany({ body: { marginFloorPercent: '20' } });
  await open(`/estimates/${(await addTieredEstimate(owner)).id}`);
  await expect(footerTotal(page)).toContainText('23% margin');
  await button(page, 'Add a discount').click();
  await page.getByRole('radio', { name: 'Amount' }).click();
  await field(page, 'Amount off').fill('1600');
  await expect(page.getByText('The discount on Good is more than its subtotal')).toBeVisible();
  await page.getByRole('radio', { name: 'Percent' }).click();
  await field(page, 'Percent off').fill('10');
  await button(page, 'Give every option this discount').click();
  await done(page);
  await expect(optionTotals(page)).toHaveText(['$1,350.00', '$2,250.00', '$3,150.00']);
  await expect(page.getByText('14.81% margin. That is under your floor of 20%.')).toBeVisible();

  await button(page, 'More').click();
  await page.getByRole('switch', { name: 'Hide costs' }).click();
  await button(page, 'Close').click();
  await row(page, 'Labor').click();
  await expect(field(page, 'Unit price')).toBeVisible();
  await expect(page.getByText(/margin|cost/i)).toHaveCount(0);
});

test('the schedule shows what each option bills, and 30 + 30 + 30 blocks sending until it is mended', async ({
  page,
  owner,
  open,
}) => {
  await open(`/estimates/${(await addTieredEstimate(owner)).id}`);
  await row(page, 'Payment schedule').click();
  const schedule = dialog(page, 'Payment schedule');
  await page.getByRole('radio', { name: '30 / 40 / 30' }).click();
  await expect(schedule.getByText(/^\$\d/)).toContainText(['$450.00', '$750.00', '$1,050.00', '$600.00']);
  await field(page, 'Milestone 2 percent').fill('30');
  await expect(schedule.getByText('Milestones must total 100%')).toBeVisible();
  await done(page);

  await button(page, 'Send').click();
  await page.getByRole('button', { name: /Milestones must total 100%/ }).click();
  await button(schedule, 'Make the last one the remainder').click();
  await expect(schedule.getByRole('alert')).toHaveCount(0);
  await expect(schedule.getByText(/^\$\d/).last()).toHaveText('$1,400.00');
});

test('prices are refreshed after a preview, but not one that was set by hand', async ({
  page,
  owner,
  open,
}) => {
  const item = (name: string, price: string) =>
    owner.api.putItem({ params: { id: newId() }, body: { name, price } });
  const lines = [
    aLine({
      name: 'Valve',
      pricebookItemId: (await item('Valve', '60.00')).id,
      unitPrice: '50.00',
      bookPrice: '50.00',
    }),
    aLine({
      name: 'Trap',
      pricebookItemId: (await item('Trap', '30.00')).id,
      unitPrice: '25.00',
      bookPrice: '30.00',
    }),
  ];
  await open(`/estimates/${(await addEstimate(owner.api, { options: [anOption({ lines })] })).id}`);
  await expect(page.getByText('The pricebook has a new price for 1 line.')).toBeVisible();
  await fromMenu(page, 'Refresh prices');
  await expect(page.getByRole('checkbox', { name: 'Valve', checked: true })).toContainText('$50.00 → $60.00');
  await expect(page.getByRole('checkbox', { name: 'Trap', checked: false })).toContainText(
    'you set this price',
  );
  await expect(page.getByRole('status', { name: 'Totals' })).toContainText('$85.00');
  await expect(footerTotal(page)).toContainText('$75.00');
  await button(page, 'Update 1 line').click();
  await expect(footerTotal(page)).toContainText('$85.00');
  await expectSaved(page);
});

test('the editor shows the worked cases to the cent', async ({ page, owner, open }) => {
  for (const { title, taxes, options, right } of cases) {
    const withIds = options.map((option) =>
      anOption({ ...option, lines: option.lines.map(aLine), addOns: option.addOns.map(aLine) } as never),
    );
    await open(`/estimates/${(await addEstimate(owner.api, { title, taxes, options: withIds })).id}`);
    for (const choice of right.filter(({ addOns }) => addOns.length === 0)) {
      if (options.length > 1) await page.getByRole('tab', { name: choice.option }).click();
      await expect(footerTotal(page)).toContainText(
        Number(choice.total).toLocaleString('en-US', { minimumFractionDigits: 2 }),
      );
    }
  }
});
