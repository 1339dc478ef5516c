import { PASSWORD } from '@crm/testkit/company';
import { button, dialog, field, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

test('an invited field worker joins through the link and starts on Today', async ({ page, open }) => {
  await open('/team');
  await button(page, 'Invite someone').click();
  await field(page, 'Email').fill('ana@example.com');
  await radio(page, 'Field worker').click();
  await button(page, 'Create invitation').click();
  const link = await field(page, 'Invitation link').inputValue();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(button(page, 'Withdraw the invitation of ana@example.com')).toBeVisible();

  await page.goto(link);
  await expect(heading(page, 'Join Hale Plumbing')).toBeVisible();
  await field(page, 'Your name').fill('Ana Reyes');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join the team').click();
  await expect(page).toHaveURL('/today');
});

test('the owner sets an hourly cost and a role, deactivates, and cannot leave the company without an owner', async ({
  page,
  open,
  owner,
}) => {
  const worker = await owner.hire('field', 'Ana Reyes');
  const saved = async () =>
    (await owner.api.listMembers({ query: {} })).items.find(({ id }) => id === worker.memberId);
  await open('/team');
  await button(page, /^Ana Reyes/).click();
  await field(page, 'Hourly cost').pressSequentially('4x');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number, like 45.00');
  await expect(field(page, 'Hourly cost')).toHaveValue('4x');
  await field(page, 'Hourly cost').clear();
  await field(page, 'Hourly cost').pressSequentially('45.50');
  await radio(page, 'Sales').click();
  await button(page, 'Save').click();
  await expect(page.getByText('$45.50 / hr')).toBeVisible();
  expect(await saved()).toMatchObject({ hourlyCost: '45.50', role: 'sales' });
  await expectAccessible(page);

  await button(page, /^Ana Reyes/).click();
  await field(page, 'Hourly cost').click();
  await page.keyboard.type('40');
  await expect(field(page, 'Hourly cost')).toHaveValue('40');
  await button(page, 'Deactivate').click();
  await button(dialog(page, 'Deactivate Ana Reyes?'), 'Deactivate').click();
  await expect(button(page, /^Ana Reyes.*Deactivated/s)).toBeVisible();
  await expect(worker.api.getCompany()).rejects.toMatchObject({ status: 401 });

  await button(page, /^Robin Hale/).click();
  await radio(page, 'Manager').click();
  await button(page, 'Save').click();
  await expect(page.getByText('A company needs an owner')).toBeVisible();
});

test('a manager sets hourly costs but not roles', async ({ page, open, owner }) => {
  await open('/team', await owner.hire('manager'));
  await button(page, /^Robin Hale/).click();
  await expect(field(page, 'Hourly cost')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(button(page, 'Invite someone')).toHaveCount(0);
});
