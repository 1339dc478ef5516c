import { wonDeal } from '@crm/testkit/deals';
import { button, field, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('a client is added with two addresses, loses one, and is deleted', async ({ page, open, owner }) => {
  const saved = async () => (await owner.api.listClients()).items;
  await open('/clients');
  await button(page, 'Add a client').click();
  await field(page, 'Name').fill('Priya Castell');
  await field(page, 'Address').fill('1 Linden Row');
  await button(page, 'Add another address').click();
  await field(page, 'Address 2').fill('9 Lake Road');
  await button(page, 'Save').click();
  await expect(heading(page, 'Client')).toBeVisible();
  await expect.poll(saved).toMatchObject([{ addresses: ['1 Linden Row', '9 Lake Road'] }]);

  await button(page, 'Edit client').click();
  await field(page, 'Address').clear();
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject([{ addresses: ['9 Lake Road'] }]);

  await button(page, 'Delete').click();
  await button(page, 'Delete client').click();
  await expect(page.getByText('No clients yet')).toBeVisible();
  expect(await saved()).toEqual([]);
});

test('a client with an invoice shows a balance and a job, and can only be archived', async ({
  page,
  open,
  owner,
}) => {
  await wonDeal(owner.api);
  await open('/clients');
  await button(page, /Dana Whitfield.*Owes \$300\.00/s).click();
  await expect(button(page, /^Invoice.*\$300\.00/s)).toBeVisible();
  await expect(button(page, /^Hallway repair.*Scheduled/s)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete').click();
  await button(page, 'Delete client').click();
  await expect(page.getByRole('alert')).toContainText('Archive the client instead');
  await button(page, 'Archive').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No clients match')).toBeVisible();
  await radio(page, /^Archived/).click();
  await expect(button(page, /Dana Whitfield/)).toBeVisible();
});

test('sales sees the client without a balance', async ({ page, open, owner }) => {
  await wonDeal(owner.api);
  await open('/clients', await owner.hire('sales'));
  await button(page, /Dana Whitfield/).click();
  await expect(heading(page, 'Jobs')).toBeVisible();
  await expect(page.getByText(/Balance|Owes|\$/)).toHaveCount(0);
});
