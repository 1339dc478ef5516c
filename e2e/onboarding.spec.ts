import { PASSWORD } from '@crm/testkit/company';
import { button, field } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('acceptance 1: a new user creates a CAD company and sees zero tiles and the first-lead prompt', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'Create an account')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Robin Hale');
  await field(page, 'Email').fill('robin@example.com');
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await field(page, 'Company name').fill('Hale Plumbing');
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await page.getByRole('radio', { name: 'CAD' }).click();
  await expect(page.getByRole('radio', { name: 'CAD' })).toBeChecked();
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('vancouver');
  await page.getByRole('radio', { name: 'America/Vancouver' }).click();
  await expectAccessible(page);
  const created = page.waitForResponse('**/api/companies');
  await button(page, 'Create company').click();
  expect(await (await created).json()).toMatchObject({
    currency: 'CAD',
    trade: 'Plumbing',
    timezone: 'America/Vancouver',
  });

  for (const tile of [
    'Active jobs: 0',
    'Open estimates: 0',
    'Unpaid: $0.00',
    'Overdue: $0.00',
    'Revenue this month: $0.00',
  ]) {
    await expect(page.getByRole('button', { name: tile })).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Add your first lead').click();
  await expect(page.getByRole('heading', { name: 'New lead' })).toBeVisible();
});

test('signing in keeps the address that was asked for, and signing out forgets it', async ({
  page,
  owner,
}) => {
  await page.goto('/leads?status=won');
  await signIn(page, { ...owner, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'Email')).toHaveValue(owner.email);
  await signIn(page, owner);
  await expect(page.getByRole('radio', { name: /^Won/ })).toBeChecked();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await signIn(page, owner);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('sign-in is disabled while the server is out of reach', async ({ page }) => {
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/sign-in');
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
  await page.unroute('**/api/**');
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign in')).toBeEnabled();
});

test('a forgotten password is replaced through the emailed link, which works once', async ({
  page,
  server,
  owner,
}) => {
  await page.goto('/sign-in');
  await button(page, 'Forgot password?').click();
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await field(page, 'Email').fill(owner.email);
  await button(page, 'Send reset link').click();
  await expect(page.getByText('the link is on its way')).toBeVisible();
  await expect.poll(() => server.mailbox.emails).toMatchObject([{ to: owner.email }]);
  const [link] = server.mailbox.emails[0].text.match(/http\S+\/reset\/[\w-]+/);

  await page.goto(link);
  await field(page, 'Password').fill('a brand new password');
  await button(page, 'Change password').click();
  await signIn(page, { ...owner, password: 'a brand new password' });
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();

  await page.goto(link);
  await field(page, 'Password').fill('yet another password');
  await button(page, 'Change password').click();
  await expect(button(page, 'Get a new link')).toBeVisible();
});

test('a wrong invitation and a wrong address each say so', async ({ page }) => {
  await page.goto('/invite/not-a-real-token');
  await expect(page.getByRole('heading', { name: 'This invitation didn’t open' })).toBeVisible();
  await page.goto('/no/such/page');
  await expect(page.getByText('This page doesn’t exist')).toBeVisible();
});
