import { addEstimate, anOption, newId } from '@crm/testkit/builders';
import type { Owner } from '@crm/testkit/company';
import { button, dialog, field } from './support/controls';
import {
  done,
  expectSaved,
  footerTotal,
  optionTab,
  optionTotals,
  picker,
  row,
  tapTiles,
  tile,
} from './support/editor';
import { expect, test } from './support/fixtures';

async function emptyDraft({ api }: Owner, starter?: string) {
  if (starter) await api.installStarter({ body: { starter } });
  return (await addEstimate(api, { title: '', options: [anOption({ lines: [] })] })).id;
}

test('a new item is selectable in the editor, and names the estimate', async ({ page, owner, open }) => {
  await owner.api.putItem({ params: { id: newId() }, body: { name: 'Drywall patch', price: '45.00' } });
  const id = await emptyDraft(owner);
  await open(`/estimates/${id}`);
  await tapTiles(page, 'Drywall patch', 'Drywall patch');
  await button(page, 'Done · 1 item').click();

  await expect(page.getByRole('heading', { name: 'Drywall patch' })).toBeVisible();
  await expect(footerTotal(page)).toContainText('$90.00');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectSaved(page);
  expect(await owner.api.getEstimate({ params: { id } })).toMatchObject({
    title: 'Drywall patch',
    total: '90.00',
  });
});

test('a level set fills three options, a kit scales, and suggested add-ons are offered', async ({
  page,
  owner,
  open,
}) => {
  const id = await emptyDraft(owner, 'plumbing');
  await open(`/estimates/${id}`);
  const totals = picker(page).getByRole('status').getByText(/^\$/);

  await tapTiles(page, 'Gas water heater');
  await expect(totals).toHaveText(['$1,149.00', '$1,689.00', '$3,195.00']);
  await tapTiles(page, 'Standard heater install');
  await expect(totals).toHaveText(['$2,111.00', '$2,651.00', '$4,157.00']);
  await button(page, 'Increase Standard heater install quantity').click();
  await expect(totals).toHaveText(['$3,073.00', '$3,613.00', '$5,119.00']);

  await page.getByRole('checkbox', { name: /^Leak sensor/ }).click();
  await page.getByRole('radio', { name: 'Best' }).click();
  await tapTiles(page, 'Permit and inspection');
  await expect(totals).toHaveText(['$3,073.00', '$3,613.00', '$5,259.00']);
  await done(page);

  await expect(optionTab(page, 'Better')).toHaveAttribute('aria-selected', 'true');
  await expect(row(page, 'Copper pipe, ¾″, 24 ft × $18.50, $444.00, in option 1 and 2 and 3')).toBeVisible();
  await expect(row(page, 'Leak sensor')).toContainText('+$249.00');
  await expect(row(page, 'Permit')).toHaveCount(0);
  await expectSaved(page);
  const { options } = await owner.api.getEstimate({ params: { id } });
  expect(options.map(({ totals }) => totals?.total)).toEqual(['3073.00', '3613.00', '5259.00']);
});

test('one level can be taken alone and swapped, and a room gets lines of its own', async ({
  page,
  owner,
  open,
}) => {
  await open(`/estimates/${await emptyDraft(owner, 'plumbing')}`);
  await (await tile(page, 'New toilet')).click({ delay: 800 });
  await expect(page.getByText('Which level?')).toBeVisible();
  await button(page, 'Cancel').click();
  await page.getByRole('checkbox', { name: 'One option only' }).click();
  await tapTiles(page, 'New toilet');
  await row(page, 'Comfort-height toilet').click();
  await button(page, 'Room or section').click();
  await field(page, 'Section').fill('Ensuite');
  await page.keyboard.press('Enter');
  await tapTiles(page, 'Quarter-turn shut-off valve');
  await done(page);
  await expect(page.getByRole('heading', { name: 'Ensuite' }).locator('..')).toContainText('$85.00');

  await row(page, 'Comfort-height toilet').click();
  await row(page, 'Level').click();
  await page.getByRole('radio', { name: /^One-piece/ }).click();
  await done(page);
  await expect(footerTotal(page)).toContainText('$1,030.00');
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a line is typed key by key, and saved to the pricebook on the spot', async ({ page, owner, open }) => {
  await open(`/estimates/${await emptyDraft(owner)}`);
  await expect(button(page, 'Add Plumbing starter')).toBeVisible();
  await page.getByRole('searchbox').fill('Snake a drain');
  await button(page, 'Add “Snake a drain” as a new line').click();

  const line = dialog(page, 'Line');
  await field(line, 'Unit price').pressSequentially('45.50');
  await field(line, 'Quantity').clear();
  await field(line, 'Quantity').pressSequentially('2.5');
  await expect(field(line, 'Unit price')).toHaveValue('45.50');
  await expect(field(line, 'Quantity')).toHaveValue('2.5');
  await expect(line.getByText('$113.75')).toBeVisible();

  await field(line, 'Quantity').fill('2 ÷ 0');
  await field(line, 'Your cost').fill('4o');
  await expect(line.getByRole('alert')).toHaveText(['That divides by zero', 'Enter a number, like 45.00']);
  await expect(field(line, 'Your cost')).toHaveValue('4o');
  await expect(line.getByText('$113.75')).toBeVisible();

  await button(line, 'Save to pricebook').click();
  await done(page);
  await expect(await tile(page, 'Snake a drain')).toContainText('2.5');
  await expect
    .poll(async () => (await owner.api.listItems({ query: {} })).items)
    .toMatchObject([{ price: '45.50' }]);
});

test('on a wide screen the pricebook sits beside the editor, and the keyboard builds the estimate', async ({
  page,
  owner,
  open,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await open(`/estimates/${await emptyDraft(owner, 'plumbing')}`);
  const search = page.getByRole('region', { name: 'Pricebook' }).getByRole('searchbox');
  await expect(search).toBeFocused();
  for (const words of ['gas water heater', 'haul away']) {
    await page.keyboard.type(words);
    await page.keyboard.press('Enter');
  }
  await expect(optionTotals(page)).toHaveText(['$1,224.00', '$1,764.00', '$3,270.00']);
  await page.keyboard.press('Control+z');
  await expect(optionTotals(page).first()).toHaveText('$1,149.00');
  await page.keyboard.press('Control+Shift+z');

  await page.keyboard.type('Zzz special');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Unit price')).toBeFocused();
  await page.keyboard.type('30');
  await page.keyboard.press('Escape');
  await expect(optionTotals(page).last()).toHaveText('$3,300.00');

  await row(page, 'Zzz special').focus();
  await page.keyboard.press('3');
  await expect(row(page, 'Condensing tankless heater')).toBeVisible();
  await page.keyboard.press('/');
  await expect(search).toBeFocused();
  await expect(search).toHaveValue('');
});
