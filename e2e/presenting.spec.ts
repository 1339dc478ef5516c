import type { Page } from '@playwright/test';
import { button, field, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';
import { addOffer, drawOn, topSheet } from './support/offers';

const presentedTotal = (page: Page) => page.getByTestId('presented-total');
const checkbox = (page: Page, name: RegExp) => page.getByRole('checkbox', { name });

async function expectNothingForStaff(page: Page) {
  await expect(presentedTotal(page)).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(/margin|cost|1,037\.37|Pricebook/i);
}

test('compare puts differences first, with margins for staff', async ({ page, owner, open }) => {
  await owner.api.updateCompany({ body: { marginFloorPercent: '30' } });
  const { id, options } = await addOffer(owner);
  await open(`/estimates/${id}`);
  await button(page, 'Compare').click();

  const table = page.getByRole('table');
  await expect(table.getByRole('columnheader')).toHaveText([
    /\$1,995\.40with tax/,
    /\$2,589\.40\+\$594\.00/,
    /\$4,246\.00\+\$2,250\.60/,
  ]);
  await expect(table.getByRole('rowheader')).toHaveText([
    'What differs',
    'Expansion tank',
    'Install labor · 4 hr',
    'Add-on: Leak sensor',
    'Add-on: Yearly flush plan',
    'Due on signing',
    'Margin (staff only)',
  ]);
  await expect(table.getByRole('row').last().getByRole('cell')).toHaveText([
    '48%',
    '45%',
    '26.24%under 30% floor',
  ]);
  await expectAccessible(page);
  await button(page, 'Hide margins').click();
  await expect(table).not.toContainText('%');

  await checkbox(page, /^Recommend Best/).click();
  await expect
    .poll(async () => (await owner.api.getEstimate({ params: { id } })).recommendedOptionId)
    .toBe(options[2]?.id);
  await button(table, /^Condensing tankless/).click();
  await expect(field(topSheet(page), 'Name')).toHaveValue('Condensing tankless');
});

test('the client chooses, ticks and signs on the device', async ({ page, server, owner, open }) => {
  const { id } = await addOffer(owner, { priceDisplay: 'total' });
  await open(`/estimates/${id}/present`);
  await radio(page, /Better/).click();
  await checkbox(page, /Leak sensor/).click();
  await expect(presentedTotal(page)).toHaveText('$2,863.30');
  await expectNothingForStaff(page);
  await expect(page.getByText('$1,689.00')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Review and sign').click();
  await button(page, 'Sign for $2,863.30').click();
  await expect(page.getByText('Enter the client’s full name')).toBeVisible();
  await field(page, 'Your full name').fill('Dana Whitfield');
  await expect(page.getByText('Draw your signature, or use your typed name')).toBeVisible();
  await drawOn(
    page.getByRole('img', { name: 'Signature pad' }),
    [0.1, 0.7],
    [0.3, 0.2],
    [0.5, 0.8],
    [0.9, 0.4],
  );
  await checkbox(page, /^I accept/).click();
  await expectAccessible(page);
  await button(page, 'Sign for $2,863.30').click();

  await expect(page.getByText('Thank you, Dana Whitfield')).toBeVisible();
  expect(await owner.api.getEstimate({ params: { id } })).toMatchObject({
    status: 'signed',
    total: '2863.30',
    signature: { method: 'in_person' },
  });
  await server.deliver();
  expect(server.mailbox.emails.map(({ subject }) => subject)).not.toContainEqual(
    expect.stringMatching(/^Your estimate/),
  );
  await button(page, 'Finish').click();
  await button(page, 'I’m Robin Hale').click();
  await expect(button(page, 'Open job')).toBeVisible();
});

test('offline it shows, and signing waits for a connection; a typed name can stand for the drawing', async ({
  page,
  context,
  owner,
  open,
}) => {
  const { id } = await addOffer(owner);
  await open(`/estimates/${id}/compare`);
  await button(page, 'Present').waitFor();
  await context.setOffline(true);
  await button(page, 'Present').click();
  await radio(page, /Best/).click();
  await expect(presentedTotal(page)).toHaveText('$4,246.00');
  await expect(page.getByText('Signing needs a connection.')).toBeVisible();
  await expect(button(page, 'Review and sign')).toBeDisabled();

  await context.setOffline(false);
  await button(page, 'Review and sign').click();
  await field(page, 'Your full name').fill('Dana Whitfield');
  await checkbox(page, /typed name/).click();
  await checkbox(page, /^I accept/).click();
  await button(page, 'Sign for $4,246.00').click();
  await expect(page.getByText('Thank you, Dana Whitfield')).toBeVisible();
});

test('Back, a reload and another address all stay in the presentation', async ({ page, owner, open }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const { id } = await addOffer(owner);
  await open(`/estimates/${id}`);
  await button(page, 'Compare').click();
  await button(page, 'Present').click();
  await radio(page, /Best/).click();
  await expectNothingForStaff(page);

  await page.goBack();
  await expect(page).toHaveURL(/present$/);
  await expect(radio(page, /Best/)).toBeChecked();
  await expectNothingForStaff(page);
  await page.reload();
  await expectNothingForStaff(page);
  await page.goto('/pricebook');
  await expectNothingForStaff(page);
  await button(page, 'Leave the presentation').click();
  await button(page, 'Stay here').click();

  await button(page, 'Leave the presentation').click();
  await button(page, 'I’m Robin Hale').click();
  await expect(heading(page, 'Water heater replacement')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Send')).toBeVisible();
});
